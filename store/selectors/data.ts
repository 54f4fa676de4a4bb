import type { RootState } from '../state';

export const selectNow = (state: RootState) => state.clock.now;
export const selectToday = (state: RootState) => state.clock.today;

export const selectSettings = (state: RootState) => state.data.settings;
export const selectWeekStart = (state: RootState) => state.data.settings.weekStart;
export const selectTasks = (state: RootState) => state.data.tasks;
export const selectBlocks = (state: RootState) => state.data.blocks;
export const selectGoals = (state: RootState) => state.data.goals;
export const selectHabits = (state: RootState) => state.data.habits;
export const selectHabitChecks = (state: RootState) => state.data.habitChecks;
export const selectCategories = (state: RootState) => state.data.categories;
export const selectTags = (state: RootState) => state.data.tags;
