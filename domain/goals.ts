import { type Changes, unlink } from './changes';
import type { Day } from './days';
import { type Data, type Goal, type Moment, type Task, findById } from './records';
import { toStamp } from './stamps';
import { notesProblem, tidyLine, titleProblem } from './validation';

export interface GoalDraft {
  title: string;
  description: string;
  targetDate: Day | null;
  status: Goal['status'];
}

export interface GoalProgress {
  done: number;
  total: number;
}

export const NO_PROGRESS: GoalProgress = { done: 0, total: 0 };

export function progressByGoal(tasks: readonly Task[]): Map<string, GoalProgress> {
  const byGoal = new Map<string, GoalProgress>();
  for (const { goalId, status } of tasks) {
    if (goalId === null) continue;
    const progress = byGoal.get(goalId) ?? { ...NO_PROGRESS };
    progress.total += 1;
    if (status === 'done') progress.done += 1;
    byGoal.set(goalId, progress);
  }
  return byGoal;
}

export const awaitsAchieving = (goal: Goal, { done, total }: GoalProgress) =>
  goal.status === 'active' && total > 0 && done === total;

export const goalProblems = ({ title, description }: GoalDraft) => ({
  title: titleProblem(title),
  description: notesProblem(description, 'A description'),
});

export function saveGoal(
  { goals }: Data,
  id: string | undefined,
  draft: GoalDraft,
  { now, newId }: Moment,
): Changes {
  const fields = { ...draft, title: tidyLine(draft.title), description: draft.description.trim() || null };
  const goal = findById(goals, id);
  if (goal) return { goals: { patch: [{ id: goal.id, ...fields }] } };
  return { goals: { put: [{ id: newId(), ...fields, createdAt: toStamp(now) }] } };
}

export const setGoalStatus = (id: string, status: Goal['status']): Changes => ({
  goals: { patch: [{ id, status }] },
});

export const deleteGoal = ({ tasks }: Data, id: string): Changes => ({
  goals: { remove: [id] },
  tasks: unlink(tasks, 'goalId', id),
});
