import { type DaySlice } from './blocks/slices';
import { minuteOfDay } from './days';
import type { Task } from './records';
import { dueOf } from './tasks/due';

type Entry = { type: 'task'; task: Task } | { type: 'block'; slice: DaySlice } | { type: 'now' };

/** `hour` is set on the row that carries that hour's label on the rail. */
export type TimelineRow = { key: string; hour: number | null } & (
  Entry | { type: 'emptyHour' } | { type: 'fold'; from: number; to: number }
);

const DAY_STARTS = 6;
const NIGHT_STARTS = 23;
const SHORTEST_FOLD = 3;

interface TimelineInput {
  tasks: readonly Task[];
  slices: readonly DaySlice[];
  nowMinute: number;
  /** Hours that the user has unfolded. */
  unfolded: readonly number[];
}

function entriesInOrder({ tasks, slices, nowMinute }: TimelineInput) {
  const entries: { minute: number; key: string; entry: Entry }[] = [
    ...slices.map((slice) => ({
      minute: slice.from,
      key: slice.key,
      entry: { type: 'block', slice } as const,
    })),
    { minute: nowMinute, key: 'now', entry: { type: 'now' } },
  ];
  for (const task of tasks) {
    const instant = dueOf(task)?.instant;
    if (instant != null)
      entries.push({ minute: minuteOfDay(instant), key: task.id, entry: { type: 'task', task } });
  }
  return entries.sort((a, b) => a.minute - b.minute);
}

/** Today's hour rail: what each hour holds, with runs of empty hours folded and the night folded apart. */
export function timelineRows(input: TimelineInput): TimelineRow[] {
  const entries = entriesInOrder(input);
  const rows: TimelineRow[] = [];
  let emptyRun: number[] = [];

  function endEmptyRun(to: number) {
    if (emptyRun.length >= SHORTEST_FOLD && !emptyRun.every((hour) => input.unfolded.includes(hour))) {
      const from = to - emptyRun.length;
      rows.push({ type: 'fold', key: `fold ${from}`, hour: null, from, to });
    } else {
      rows.push(...emptyRun.map((hour) => ({ type: 'emptyHour', key: `hour ${hour}`, hour }) as const));
    }
    emptyRun = [];
  }

  for (let hour = 0; hour < 24; hour += 1) {
    const held = entries.filter(({ minute }) => Math.floor(minute / 60) === hour);
    const isInsideBlock = input.slices.some(({ from, to }) => from < hour * 60 && to > hour * 60);
    const isEmpty = held.length === 0 && !isInsideBlock;
    if (!isEmpty || hour === DAY_STARTS || hour === NIGHT_STARTS) endEmptyRun(hour);
    if (isEmpty) emptyRun.push(hour);
    else if (held.length === 0) rows.push({ type: 'emptyHour', key: `hour ${hour}`, hour });

    // The now line shows its own time, so the hour's label goes to the first task or block.
    const labelled = held.find(({ entry }) => entry.type !== 'now');
    for (const one of held) rows.push({ ...one.entry, key: one.key, hour: one === labelled ? hour : null });
  }
  endEmptyRun(24);
  return rows;
}
