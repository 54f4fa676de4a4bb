import type { Day } from '../days';
import type { Task } from '../records';
import { type OpenGroups, dueDayOf, newestDoneFirst } from './groups';

export type GroupName = keyof OpenGroups | 'done';
export type TaskGroups = Record<GroupName, Task[]>;

export type TaskListRow =
  | { type: 'group'; key: string; group: GroupName; count: number; isOpen: boolean }
  | { type: 'day'; key: string; day: Day }
  | { type: 'task'; key: string; task: Task; group: GroupName };

export const GROUP_TITLES: Record<GroupName, string> = {
  overdue: 'Overdue',
  today: 'Today',
  upcoming: 'Upcoming',
  undated: 'No date',
  done: 'Done',
};

/** The rows of the Tasks list. Done is sorted only when it is open, since it holds most of the tasks. */
export function taskListRows(groups: TaskGroups, collapsed: readonly GroupName[]): TaskListRow[] {
  const rows: TaskListRow[] = [];
  for (const group of Object.keys(GROUP_TITLES) as GroupName[]) {
    const tasks = groups[group];
    if (tasks.length === 0) continue;
    const isOpen = !collapsed.includes(group);
    rows.push({ type: 'group', key: group, group, count: tasks.length, isOpen });
    if (!isOpen) continue;

    let lastDay: Day | null = null;
    for (const task of group === 'done' ? newestDoneFirst(tasks) : tasks) {
      const day = group === 'upcoming' ? dueDayOf(task) : null;
      if (day !== null && day !== lastDay) rows.push({ type: 'day', key: day, day });
      lastDay = day;
      rows.push({ type: 'task', key: task.id, task, group });
    }
  }
  return rows;
}

export const narrowGroups = (groups: TaskGroups, narrow: (tasks: Task[]) => Task[]): TaskGroups => ({
  overdue: narrow(groups.overdue),
  today: narrow(groups.today),
  upcoming: narrow(groups.upcoming),
  undated: narrow(groups.undated),
  done: narrow(groups.done),
});
