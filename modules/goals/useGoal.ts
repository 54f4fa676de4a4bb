import { NO_PROGRESS } from '@/domain/goals';
import { findById } from '@/domain/records';
import { useAppSelector } from '@/store/hooks';
import { selectGoals } from '@/store/selectors/data';
import { selectGoalProgress } from '@/store/selectors/tasks';

export function useGoal(goalId: string) {
  const goal = findById(useAppSelector(selectGoals), goalId);
  return { goal, progress: useAppSelector(selectGoalProgress).get(goalId) ?? NO_PROGRESS };
}
