// Runs the app's capture parser over JSON lines on standard input. See docs/capture.md.
import { createInterface } from 'node:readline';

import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod/v3';

import { parseCapture } from '@/domain/capture/parseCapture';

const requestSchema = z.object({
  text: z.string(),
  now: z
    .string()
    .transform((now) => parseISO(now))
    .refine(isValid, 'Expected a local time such as 2027-01-06T10:00'),
  locale: z.string().default('en-US'),
  categories: z.array(z.string()).default([]),
});

function answer(line: string): string {
  const request = requestSchema.safeParse(JSON.parse(line));
  if (!request.success) {
    const faults = request.error.issues.map(({ path, message }) => [...path, message].join(': '));
    throw new Error(faults.join('; '));
  }
  const { text, ...context } = request.data;
  const { parts, ...fields } = parseCapture(text, context);
  return JSON.stringify(fields);
}

async function main() {
  let lineNumber = 0;
  for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    lineNumber += 1;
    if (line.trim() === '') continue;
    try {
      console.log(answer(line));
    } catch (error) {
      console.error(`Line ${lineNumber}: ${error instanceof Error ? error.message : String(error)}`);
      process.exitCode = 1;
    }
  }
}

void main();
