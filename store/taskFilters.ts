import { type PayloadAction, createSlice } from '@reduxjs/toolkit';
import { NO_FILTERS, type TaskFilters } from '@/domain/tasks/search';

/** In the store because capture takes its defaults from them. */
export const taskFiltersSlice = createSlice({
  name: 'taskFilters',
  initialState: NO_FILTERS,
  reducers: { taskFiltersSet: (_filters, { payload }: PayloadAction<TaskFilters>) => payload },
});

export const { taskFiltersSet } = taskFiltersSlice.actions;
