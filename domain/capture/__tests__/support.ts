import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { parseCapture } from '../parseCapture';

export const CATEGORIES = ['Work', 'Study', 'Home', 'Side Project'];

/** Parses on Wednesday 6 January 2027 at 10:00, unless told otherwise. */
export const parse = (line, { now = '2027-01-06T10:00', ...context } = {}) =>
  parseCapture(line, { now: new Date(now), locale: 'en-US', categories: CATEGORIES, ...context });

export const readCases = (name) =>
  readFileSync(join(__dirname, 'fixtures', name), 'utf8')
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
