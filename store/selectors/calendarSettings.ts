import { createSelector } from '@reduxjs/toolkit';
import { selectToday, selectWeekStart } from './data';

/** What every date picker needs. */
export const selectCalendarSettings = createSelector([selectToday, selectWeekStart], (today, weekStart) => ({
  today,
  weekStart,
}));
