import { DAY_MINUTES, type Day, MINUTE_MS, instantAt, minuteOfDay } from '../days';
import type { Occurrence } from './recurrence';

/** The part of an occurrence that lies in one day. `from` and `to` are wall-clock minutes. */
export interface DaySlice {
  key: string;
  occurrence: Occurrence;
  from: number;
  to: number;
  /** Time that really passes, which differs from `to - from` across a clock change. */
  minutes: number;
}

export function slicesOn(occurrences: readonly Occurrence[], day: Day): DaySlice[] {
  const opens = instantAt(day);
  const closes = instantAt(day, DAY_MINUTES);
  return occurrences
    .filter(({ start, end }) => start < closes && end > opens)
    .map((occurrence) => {
      const { block, start, end } = occurrence;
      const from = start < opens ? 0 : minuteOfDay(start);
      const to = end >= closes ? DAY_MINUTES : minuteOfDay(end);
      const minutes = Math.round((Math.min(end, closes) - Math.max(start, opens)) / MINUTE_MS);
      return {
        key: `${block.id} ${occurrence.day}`,
        occurrence,
        from,
        to: to > from ? to : from + minutes,
        minutes,
      };
    });
}

export interface PlacedSlice extends DaySlice {
  lane: number;
  lanes: number;
}

/** Sets overlapping slices side by side. Short ones take the room of `shortest` minutes, as they are drawn. */
export function placeSideBySide(slices: readonly DaySlice[], shortest = 0): PlacedSlice[] {
  const placed: PlacedSlice[] = [];
  let cluster: PlacedSlice[] = [];
  let laneEnds: number[] = [];
  for (const slice of [...slices].sort((a, b) => a.from - b.from)) {
    if (laneEnds.every((end) => end <= slice.from)) [cluster, laneEnds] = [[], []];
    const free = laneEnds.findIndex((end) => end <= slice.from);
    const lane = free === -1 ? laneEnds.length : free;
    laneEnds[lane] = Math.max(slice.to, slice.from + shortest);
    const one = { ...slice, lane, lanes: 1 };
    cluster.push(one);
    placed.push(one);
    for (const member of cluster) member.lanes = laneEnds.length;
  }
  return placed;
}
