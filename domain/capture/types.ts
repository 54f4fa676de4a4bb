export type PartKind = 'date' | 'time' | 'priority' | 'category' | 'tag' | 'estimate' | 'reminder';

/** Words of the line that were read as a part, with their connectors ("due on Friday"). */
export interface CapturePart {
  kind: PartKind;
  /** Exactly `line.slice(start, end)`. */
  text: string;
  start: number;
  end: number;
}

export interface CaptureContext {
  now: Date;
  /** A BCP 47 tag. It decides the order of numeric dates. */
  locale: string;
  categories: readonly string[];
  /** The words of parts that the user dismissed. Nothing that overlaps them is read again. */
  literal?: readonly string[];
}

export interface Capture {
  title: string;
  /** `YYYY-MM-DD`, local. Always set when `time` is. */
  date: string | null;
  /** `HH:mm`, local. */
  time: string | null;
  priority: 0 | 1 | 2 | 3;
  category: string | null;
  tags: string[];
  estimateMin: number | null;
  reminderOffsetMin: number | null;
  /** In line order. Words that set two things ("tonight", "2-4pm") appear once for each. */
  parts: CapturePart[];
}
