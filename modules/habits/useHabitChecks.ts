import type { Day } from '@/domain/days';
import { toggleHabitCheck } from '@/domain/habits/edits';
import { NO_CHECKS } from '@/domain/habits/streaks';
import { haptics } from '@/services/haptics';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { saveTap } from '@/store/saving';
import { selectChecksByHabit } from '@/store/selectors/schedule';

export const useCheckedDays = (habitId: string) =>
  useAppSelector(selectChecksByHabit).get(habitId) ?? NO_CHECKS;

export function useToggleCheck() {
  const dispatch = useAppDispatch();
  return (habitId: string, day: Day) => {
    haptics.tick();
    void dispatch(saveTap((data, moment) => toggleHabitCheck(data, habitId, day, moment)));
  };
}
