import type { Priority, Task } from '../records';

export interface TaskFilters {
  priorities: Priority[];
  categoryIds: string[];
  tagIds: string[];
}

export const NO_FILTERS: TaskFilters = { priorities: [], categoryIds: [], tagIds: [] };

export const hasFilters = (filters: TaskFilters) =>
  Object.values(filters).some((chosen) => chosen.length > 0);

// Letters that Unicode does not split into a base and an accent.
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};
const PUNCTUATION = /[!-/:-@[-`{-~¡«·»¿\u2010-\u2027\u3001\u3002\u3008-\u3011]/g;

function fold(text: string): string {
  if (/^[ -~]*$/.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036F\uFE0F]/g, '')
    .replace(/[ßæœøłđıς]/g, (letter) => PLAIN_LETTERS[letter] ?? letter);
}

export const searchable = (text: string) => fold(text).replace(PUNCTUATION, '');

const searchWords = (query: string) => fold(query).replace(PUNCTUATION, ' ').split(/\s+/).filter(Boolean);

const searchableTitles = new WeakMap<Task, string>();

function searchableTitle(task: Task): string {
  let text = searchableTitles.get(task);
  if (text === undefined) searchableTitles.set(task, (text = searchable(task.title)));
  return text;
}

/** Case, accents, punctuation and word order do not matter. */
export function searchTasks(tasks: Task[], query: string): Task[] {
  const typed = query.trim();
  if (typed === '') return tasks;
  const words = searchWords(typed);
  if (words.length === 0) return tasks.filter((task) => task.title.includes(typed));
  return words.reduce((found, word) => found.filter((task) => searchableTitle(task).includes(word)), tasks);
}

/** A task needs one of the priorities, one of the categories, and all of the tags. */
export function filterTasks(tasks: Task[], filters: TaskFilters): Task[] {
  if (!hasFilters(filters)) return tasks;
  const { priorities, categoryIds, tagIds } = filters;
  return tasks.filter(
    (task) =>
      (priorities.length === 0 || priorities.includes(task.priority)) &&
      (categoryIds.length === 0 || categoryIds.includes(task.categoryId ?? '')) &&
      tagIds.every((id) => task.tagIds.includes(id)),
  );
}
