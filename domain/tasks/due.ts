import {
  type ClockTime,
  type Day,
  MINUTE_MS,
  clockTimeOf,
  dayOf,
  instantAt,
  minutesOf,
  shiftDay,
  weekdayFrom,
} from '../days';
import type { Format } from '../format';
import type { Task } from '../records';
import { instantOf, toStamp } from '../stamps';

/** `instant` is null for an all-day task. */
export interface Due {
  day: Day;
  instant: number | null;
}

export const ALL_DAY_REMINDER_MINUTE = 9 * 60;

export const isAllDay = ({ dueAt }: Pick<Task, 'dueAt'>) => dueAt?.length === 10;

export function dueOf({ dueAt }: Pick<Task, 'dueAt'>): Due | null {
  if (dueAt === null) return null;
  if (isAllDay({ dueAt })) return { day: dueAt as Day, instant: null };
  const instant = instantOf(dueAt);
  return { day: dayOf(instant), instant };
}

export const dueTimeOf = (due: Due | null) => (due?.instant == null ? null : clockTimeOf(due.instant));

export function toDueAt(day: Day | null, time: ClockTime | null): Task['dueAt'] {
  return day !== null && time !== null ? toStamp(instantAt(day, minutesOf(time))) : day;
}

export function isLate(due: Due, now: number): boolean {
  // The minute in which a task is due is not late yet.
  return due.instant === null ? due.day < dayOf(now) : due.instant + MINUTE_MS <= now;
}

export function reminderInstant(task: Task): number | null {
  if (task.snoozedUntil !== null) return instantOf(task.snoozedUntil);
  const due = task.reminderOffsetMin === null ? null : dueOf(task);
  if (due === null) return null;
  const offset = task.reminderOffsetMin ?? 0;
  return due.instant === null
    ? instantAt(due.day, ALL_DAY_REMINDER_MINUTE - offset)
    : due.instant - offset * MINUTE_MS;
}

export function describeDue(due: Due, today: Day, format: Format): string {
  const day = format.relativeDay(due.day, today);
  return due.instant === null ? day : `${day}${day.includes(' ') ? ',' : ''} ${format.timeAt(due.instant)}`;
}

export function quickDays(today: Day): { label: string; day: Day }[] {
  const tomorrow = shiftDay(today, 1);
  return [
    { label: 'Today', day: today },
    { label: 'Tomorrow', day: tomorrow },
    { label: 'This weekend', day: weekdayFrom(today, 6) },
    { label: 'Next week', day: weekdayFrom(tomorrow, 1) },
  ];
}
