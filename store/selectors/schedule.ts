import { createSelector } from '@reduxjs/toolkit';
import { occurrencesIn } from '@/domain/blocks/recurrence';
import { slicesOn } from '@/domain/blocks/slices';
import { checksByHabit, isScheduled } from '@/domain/habits/streaks';
import { selectBlocks, selectHabitChecks, selectHabits, selectToday } from './data';

export const selectTodaySlices = createSelector([selectBlocks, selectToday], (blocks, today) =>
  slicesOn(occurrencesIn(blocks, { first: today, last: today }), today),
);

export const selectChecksByHabit = createSelector([selectHabitChecks], checksByHabit);

export const selectTodayHabits = createSelector(
  [selectHabits, selectHabitChecks, selectToday],
  (habits, checks, today) => {
    const checkedToday = checks.filter(({ date }) => date === today);
    return habits
      .filter((habit) => !habit.archived && isScheduled(habit, today))
      .map((habit) => ({ habit, isChecked: checkedToday.some(({ habitId }) => habitId === habit.id) }));
  },
);
