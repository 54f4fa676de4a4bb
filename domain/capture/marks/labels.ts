import type { Finding } from '../believe';
import { foldLine } from '../text/foldLine';
import { isWholeWords, scan } from '../text/spans';

export interface Label extends Finding {
  name: string;
}

const MAX_TAG_LENGTH = 50;
const TAG = /#(\p{L}[\p{L}\p{M}\p{N}]*(?:[-_/\u200c\u200d][\p{L}\p{M}\p{N}]+)*)/gu;

// Names come from `cased`, which has their letters; `text` says whether they are quoted or in a link.

export function findTags(text: string, cased: string): Label[] {
  if (!text.includes('#')) return [];
  return scan(cased, TAG, ([, name = ''], span) =>
    text[span.start] === '#' && name.length <= MAX_TAG_LENGTH && isWholeWords(text, span) ? { name } : null,
  );
}

export function findCategories(text: string, cased: string, categories: readonly string[]): Label[] {
  return scan(text, /@/g, (_, { start }) => {
    const matches = categories.flatMap((name) => {
      const spelling = foldLine(name).cased.trim();
      const end = start + 1 + spelling.length;
      const isNamed = spelling !== '' && cased.slice(start + 1, end).toLowerCase() === spelling.toLowerCase();
      return isNamed && isWholeWords(text, { start, end }) ? [{ name, end }] : [];
    });
    // "@Side Project" beats "@Side".
    return matches.sort((a, b) => b.end - a.end)[0] ?? null;
  });
}

/** Each tag once, as it was first spelled. */
export function distinctNames(tags: readonly Label[]): string[] {
  const names = tags.map(({ name }) => name);
  const keys = names.map((name) => name.toLowerCase());
  return names.filter((name, index) => keys.indexOf(name.toLowerCase()) === index);
}
