import { z } from 'zod/v3';
import { minutesOfBlock } from '../blocks/draft';
import { labelKey } from '../labels';
import { USER_COLLECTIONS, type UserData } from '../records';
import * as schemas from '../schemas';
import { type Problem, blockLengthProblem } from '../validation';
import { EXPORT_VERSION } from './writeExport';

export type ReadResult = { data: UserData } | { problem: string };

const NOT_AN_EXPORT = 'This file is not an export from this planner.';

const headerSchema = z.object({ version: z.number().int().positive(), exportedAt: z.string() });
const contentSchema = z.object({
  tasks: z.array(schemas.taskSchema),
  blocks: z.array(schemas.blockSchema),
  goals: z.array(schemas.goalSchema),
  habits: z.array(schemas.habitSchema),
  habitChecks: z.array(schemas.habitCheckSchema),
  focusSessions: z.array(schemas.focusSessionSchema),
  categories: z.array(schemas.categorySchema),
  tags: z.array(schemas.tagSchema),
  settings: schemas.settingsSchema,
});

function faultAt(path: (string | number)[], message: string): string {
  const place = path.map((step) => (typeof step === 'number' ? `item ${step + 1}` : step)).join(', ');
  return `This export has a fault in ${place}: ${message === 'Required' ? 'it is missing' : message}.`;
}

function repeatIn<T>(collection: string, records: T[], what: string, keyOf: (record: T) => string): Problem {
  const seen = new Set<string>();
  const index = records.findIndex((record) => seen.size === seen.add(keyOf(record)).size);
  return index === -1 ? null : faultAt([collection, index], `an earlier item has the same ${what}`);
}

/** The rules that span several fields or records. */
function consistencyProblem(data: UserData): Problem {
  const problems = [
    ...USER_COLLECTIONS.map((name) => repeatIn<{ id: string }>(name, data[name], 'id', ({ id }) => id)),
    repeatIn('categories', data.categories, 'name', ({ name }) => labelKey(name)),
    repeatIn('tags', data.tags, 'name', ({ name }) => labelKey(name)),
    repeatIn('habitChecks', data.habitChecks, 'habit and date', ({ habitId, date }) => `${habitId} ${date}`),
    ...data.blocks.map((block, index) => {
      const problem = blockLengthProblem(minutesOfBlock(block));
      return problem && faultAt(['blocks', index], problem);
    }),
  ];
  return problems.find(Boolean) ?? null;
}

function syntaxProblem(text: string): string {
  if (text === '') return 'This file is empty.';
  if (!text.startsWith('{')) return `${NOT_AN_EXPORT} An export is JSON text, saved as UTF-8.`;
  return 'This file is cut off or damaged: it is not complete JSON.';
}

/** Checks the whole of an export. It gives all of the data or none. */
export function readExport(fileText: string): ReadResult {
  // Trimming also drops a byte-order mark.
  const text = fileText.trim();
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    return { problem: syntaxProblem(text) };
  }

  const header = headerSchema.safeParse(json);
  if (!header.success) return { problem: NOT_AN_EXPORT };
  if (header.data.version > EXPORT_VERSION) {
    return {
      problem: 'This export comes from a newer version of the planner. Update the app, then restore it.',
    };
  }

  const content = contentSchema.safeParse(json);
  if (!content.success) {
    const [issue] = content.error.issues;
    return { problem: issue ? faultAt(issue.path, issue.message) : NOT_AN_EXPORT };
  }
  const problem = consistencyProblem(content.data);
  return problem ? { problem } : { data: content.data };
}
