import { format } from 'date-fns-tz/format';
import { type Day, type DayRange, dayOf, shiftDay } from './days';

/** A stored instant: ISO 8601 in local time with its offset. Compare stamps as numbers, never as strings. */
export type Stamp = string;

export function toStamp(instant: number): Stamp {
  return format(instant, instant % 1000 === 0 ? "yyyy-MM-dd'T'HH:mm:ssxxx" : "yyyy-MM-dd'T'HH:mm:ss.SSSxxx");
}

export const instantOf = (stamp: Stamp) => Date.parse(stamp);

/** The day and time as they were written, whatever the device's zone is now. */
export const wallClockOf = (stamp: Stamp) => ({ day: stamp.slice(0, 10) as Day, time: stamp.slice(11, 16) });

/**
 * A cheap test that rules out most stamps without parsing them: zones differ by 26 hours at most,
 * so a stamp's written day is within two days of its local one.
 */
export function mayFallIn({ first, last }: DayRange): (stamp: Stamp) => boolean {
  const earliest = shiftDay(first, -2);
  const tooLate = shiftDay(last, 3);
  return (stamp) => stamp >= earliest && stamp < tooLate;
}

/** Gives a stamp's local day if it lies in the range, and null otherwise. */
export function dayWithin(range: DayRange): (stamp: Stamp | null) => Day | null {
  const isNear = mayFallIn(range);
  return (stamp) => {
    if (stamp === null || !isNear(stamp)) return null;
    const day = dayOf(instantOf(stamp));
    return day >= range.first && day <= range.last ? day : null;
  };
}
