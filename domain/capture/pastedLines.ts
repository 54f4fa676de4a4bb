export const MAX_PASTED_LINES = 200;

const LINE_BREAK = /[\n\r\v\f\u0085\u2028\u2029]/;
const EDGE_INVISIBLES = /^[\s\u200b\u200e\u200f\u2060]+/;

// Signs that also begin real content ("-5 degrees", "1.5 kg") are markers only before a space.
const BULLET = /[-*+–—>](?:\s+|$)|-(?=[A-Za-z[])|[•◦▪▫‣⁃●○■□·∙➤►\uf0a7\uf0b7]\ufe0f?\s*/;
const NUMBERING = /(?:\d{1,3}[.)]|\(\d{1,3}\)|[a-z]\))(?:\s+|$)|\d{1,3}[.)](?=[A-Z][a-z])/;
const CHECKBOX = /\[[ xX✓✔]?\](?!\()\s*|[☐☑☒✓✔✅⬜◻]\ufe0f?\s*/;
const MARKERS = new RegExp(`^(?:${BULLET.source}){0,3}(?:${NUMBERING.source})?(?:${CHECKBOX.source})?`);
const RULE = /^[-*_=]{3,}$/;

/** One entry for each line that says something, without its bullet, number or checkbox. */
export function splitPastedLines(text: string): string[] {
  return text
    .split(LINE_BREAK)
    .map((line) => line.replace(EDGE_INVISIBLES, '').replace(MARKERS, '').trim())
    .filter((line) => line !== '' && !RULE.test(line));
}
