import {
  COLLECTIONS,
  type CollectionName,
  type Data,
  type DeviceFacts,
  type RecordTypes,
  type Settings,
} from './records';

interface Identified {
  id: string;
}
export type Patch<T> = Partial<T> & Identified;

export interface CollectionChange<T> {
  /** Adds records, or replaces those with the same id. */
  put?: T[];
  /** Sets fields of records that still exist. */
  patch?: Patch<T>[];
  remove?: string[];
}

/** One edit, saved whole or not at all. Being plain data, it can be replayed and inverted. */
export type Changes = { [Name in CollectionName]?: CollectionChange<RecordTypes[Name]> } & {
  settings?: Partial<Settings>;
  device?: Partial<DeviceFacts>;
  replace?: Partial<Data>;
};

const byId = <T extends Identified>(records: readonly T[] = []) =>
  new Map(records.map((one) => [one.id, one]));

function applyToCollection<T extends Identified>(records: T[], change: CollectionChange<T>): T[] {
  const additions = byId(change.put);
  const patches = byId(change.patch);
  const removed = new Set(change.remove);
  const touched = new Set([...additions.keys(), ...patches.keys(), ...removed]);
  if (touched.size === 0) return records;

  const result: T[] = [];
  for (const record of records) {
    if (!touched.has(record.id)) result.push(record);
    else if (!removed.has(record.id)) {
      result.push({ ...(additions.get(record.id) ?? record), ...patches.get(record.id) });
      additions.delete(record.id);
    }
  }
  return result.concat([...additions.values()]);
}

export function applyChanges(data: Data, changes: Changes): Data {
  const result = { ...data, ...changes.replace };
  for (const name of COLLECTIONS) {
    const change = changes[name];
    if (change) Object.assign(result, { [name]: applyToCollection<Identified>(result[name], change) });
  }
  if (changes.settings) result.settings = { ...result.settings, ...changes.settings };
  if (changes.device) result.device = { ...result.device, ...changes.device };
  return result;
}

/** The values that `source` has for the fields named in `fields`. */
function sameFieldsOf<T extends object>(source: T, fields: Partial<T>): Partial<T> {
  return Object.fromEntries(Object.keys(fields).map((key) => [key, source[key as keyof T]])) as Partial<T>;
}

function invertCollection<T extends Identified>(
  records: T[],
  change: CollectionChange<T>,
): CollectionChange<T> {
  const { put = [], patch = [], remove = [] } = change;
  const putIds = put.map(({ id }) => id);
  const touched = new Set([...putIds, ...patch.map(({ id }) => id), ...remove]);
  const before = byId(records.filter(({ id }) => touched.has(id)));
  return {
    put: [...remove, ...putIds].flatMap((id) => before.get(id) ?? []),
    patch: patch.flatMap((fields) => {
      const record = before.get(fields.id);
      return record ? { ...sameFieldsOf(record, fields), id: fields.id } : [];
    }),
    remove: putIds.filter((id) => !before.has(id)),
  };
}

/** The edit that takes back `changes` to records, and leaves alone what was edited since. */
export function invertChanges(before: Data, changes: Changes): Changes {
  const inverse: Changes = {};
  for (const name of COLLECTIONS) {
    const change = changes[name];
    if (change) Object.assign(inverse, { [name]: invertCollection<Identified>(before[name], change) });
  }
  return inverse;
}

/** For small, plain values whose keys are in the same order. */
export const isSameValue = (a: unknown, b: unknown) => JSON.stringify(a) === JSON.stringify(b);

/** The fields of `after` that differ from `before`, so that a form saves only what the user changed. */
export function changedFields<T extends object>(before: T, after: Partial<T>): Partial<T> {
  const differs = ([key, value]: [string, unknown]) => !isSameValue(value, before[key as keyof T]);
  return Object.fromEntries(Object.entries(after).filter(differs)) as Partial<T>;
}

/** Clears `field` on every record that points at `id`. */
export function unlink<T extends Identified>(
  records: readonly T[],
  field: keyof T,
  id: string,
): CollectionChange<T> {
  const linked = records.filter((record) => record[field] === id);
  return { patch: linked.map((record) => ({ id: record.id, [field]: null }) as Patch<T>) };
}
