import type { Changes } from '../changes';
import { type Day, dayOf, shiftDay } from '../days';
import { type Data, type Habit, type Moment, findById } from '../records';
import { toStamp } from '../stamps';
import { tidyLine, titleProblem, weekdaysProblem } from '../validation';
import { isOpenToChecks } from './streaks';

export type HabitDraft = Pick<Habit, 'name' | 'days' | 'reminderTime' | 'colour' | 'archived'>;

export const habitProblems = ({ name, days }: HabitDraft) => ({
  name: titleProblem(name, 'name'),
  days: weekdaysProblem(days),
});

const checkOn = ({ habitChecks }: Data, habitId: string, day: Day) =>
  habitChecks.find((check) => check.date === day && check.habitId === habitId);

/** New days apply from today, or from tomorrow once today is checked, so the past streak stands. */
function schedulesBefore(data: Data, habit: Habit, days: number[], today: Day): Habit['pastSchedules'] {
  const until = checkOn(data, habit.id, today) ? today : shiftDay(today, -1);
  const isUnchanged = days.join() === [...habit.days].sort().join();
  const isRecorded = habit.pastSchedules.some((past) => past.until >= until);
  return isUnchanged || isRecorded
    ? habit.pastSchedules
    : [...habit.pastSchedules, { days: habit.days, until }];
}

export function saveHabit(
  data: Data,
  id: string | undefined,
  draft: HabitDraft,
  { now, newId }: Moment,
): Changes {
  const fields = { ...draft, name: tidyLine(draft.name), days: [...draft.days].sort() };
  const habit = findById(data.habits, id);
  if (habit) {
    const pastSchedules = schedulesBefore(data, habit, fields.days, dayOf(now));
    return { habits: { patch: [{ id: habit.id, ...fields, pastSchedules }] } };
  }
  return {
    habits: {
      put: [{ id: newId(), ...fields, pastSchedules: [], createdAt: toStamp(now) }],
    },
  };
}

export function toggleHabitCheck(data: Data, habitId: string, date: Day, { now, newId }: Moment): Changes {
  if (!isOpenToChecks(date, dayOf(now))) return {};
  const check = checkOn(data, habitId, date);
  return { habitChecks: check ? { remove: [check.id] } : { put: [{ id: newId(), habitId, date }] } };
}

export const deleteHabit = ({ habitChecks }: Data, id: string): Changes => ({
  habits: { remove: [id] },
  habitChecks: { remove: habitChecks.filter((check) => check.habitId === id).map((check) => check.id) },
});
