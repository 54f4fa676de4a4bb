import { type PayloadAction, createSlice } from '@reduxjs/toolkit';
import type { Changes } from '@/domain/changes';

export interface UndoStep {
  id: string;
  /** Names the task and what happened to it. */
  label: string;
  inverse: Changes;
  /** The goal of a task that was just completed. */
  goalId?: string | null;
}

interface Notices {
  /** Newest last. They go when the bar does. */
  undoSteps: UndoStep[];
  hasSaveFailed: boolean;
}

const NO_NOTICES: Notices = { undoSteps: [], hasSaveFailed: false };

export const noticesSlice = createSlice({
  name: 'notices',
  initialState: NO_NOTICES,
  reducers: {
    undoOffered: ({ undoSteps }, { payload }: PayloadAction<UndoStep>) => ({
      undoSteps: [...undoSteps, payload],
      hasSaveFailed: false,
    }),
    undoWithdrawn: ({ undoSteps }, { payload }: PayloadAction<string>) => ({
      undoSteps: undoSteps.filter(({ id }) => id !== payload),
      hasSaveFailed: false,
    }),
    saveFailed: (notices) => ({ ...notices, hasSaveFailed: true }),
    noticeClosed: (notices) => (notices.hasSaveFailed ? { ...notices, hasSaveFailed: false } : NO_NOTICES),
    noticesCleared: () => NO_NOTICES,
  },
});

export const { undoOffered, undoWithdrawn, saveFailed, noticeClosed, noticesCleared } = noticesSlice.actions;
