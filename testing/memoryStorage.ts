const ROW_LIMIT = 2 * 1024 * 1024;
const DATABASE_LIMIT = 256 * 1024 * 1024;

/**
 * Storage with Android's limits and iOS's lack of atomicity: a row over 2 MB is written but cannot be read,
 * the database has a cap, and several keys are written one by one.
 */
export function memoryStorage(rows = new Map<string, string>()) {
  const storage = {
    rows,
    bytesWritten: 0,
    /** Runs before each row is touched. It may throw, or wait. */
    before: (_operation: string, _key?: string): unknown => undefined,
    async read(keys) {
      await storage.before('read');
      return keys.map((key) => {
        if (Buffer.byteLength(rows.get(key) ?? '') > ROW_LIMIT)
          throw new Error('Row too big to fit into CursorWindow');
        return rows.get(key) ?? null;
      });
    },
    async write(entries) {
      for (const [key, value] of entries) {
        await storage.before('write', key);
        const size = [...rows.values()].reduce((sum, row) => sum + row.length, value.length);
        if (size > DATABASE_LIMIT) throw new Error('database or disk is full');
        rows.set(key, value);
        storage.bytesWritten += Buffer.byteLength(value);
        await storage.before('written', key);
      }
    },
    async remove(keys) {
      for (const key of keys) {
        await storage.before('remove', key);
        rows.delete(key);
      }
    },
    async keys() {
      await storage.before('keys');
      return [...rows.keys()];
    },
  };
  return storage;
}

export const failing = (wanted: string) => (operation: string) => {
  if (operation === wanted) throw new Error(`${operation} failed`);
};

/** Makes storages over the same rows that behave as browser tabs do. */
export function sharedRows(rows = new Map<string, string>()) {
  const listeners = new Map();
  let lock: Promise<unknown> = Promise.resolve();
  return ({ hearsOthers = true } = {}) => {
    const sharing = {
      exclusively(work) {
        const result = lock.then(work);
        lock = result.catch(() => undefined);
        return result;
      },
      announceWrite: () => listeners.forEach((listener, tab) => tab !== sharing && listener()),
      onWriteElsewhere: (listener) => hearsOthers && listeners.set(sharing, listener),
    };
    return Object.assign(memoryStorage(rows), { sharing });
  };
}
