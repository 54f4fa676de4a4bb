import type { Day } from '../days';
import type { Task } from '../records';
import { dayWithin, mayFallIn } from '../stamps';
import { type OpenGroups, dueDayOf, newestDoneFirst } from './groups';

export interface DayProgress {
  done: number;
  total: number;
  minutesLeft: number;
}

/** Done tasks that would otherwise be on Today: those due today, and overdue ones finished today. */
export function doneForToday(tasks: readonly Task[], today: Day): Task[] {
  const range = { first: today, last: today };
  const isNearToday = mayFallIn(range);
  const onToday = dayWithin(range);
  const counts = (task: Task) => {
    if (task.status !== 'done' || task.dueAt === null) return false;
    if (onToday(task.completedAt)) return (dueDayOf(task) ?? today) <= today;
    return isNearToday(task.dueAt) && dueDayOf(task) === today;
  };
  return newestDoneFirst(tasks.filter(counts));
}

export function dayProgress({ overdue, today }: OpenGroups, done: number): DayProgress {
  const open = overdue.concat(today);
  return {
    done,
    total: done + open.length,
    minutesLeft: open.reduce((sum, task) => sum + (task.estimateMin ?? 0), 0),
  };
}
