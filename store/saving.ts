import { type Changes, invertChanges } from '@/domain/changes';
import type { Data, Moment } from '@/domain/records';
import { type UndoStep, noticesCleared, saveFailed, undoOffered, undoWithdrawn } from './notices';
import type { AppThunk } from './state';

/** Changes, or a rule that works them out from the data as it is at the moment of saving. */
export type Edit = Changes | ((data: Data, moment: Moment) => Changes);
export type Saving = AppThunk<Promise<boolean>>;

const changesOf =
  (edit: Edit): AppThunk<Changes> =>
  (_dispatch, getState, { now, newId }) =>
    typeof edit === 'function' ? edit(getState().data, { now: now(), newId }) : edit;

/** Tells nobody of a failure. */
export const saveQuietly =
  (edit: Edit): Saving =>
  (dispatch, _getState, { saver }) =>
    saver.save(dispatch(changesOf(edit)));

/** For forms and dialogs, which show a failure themselves. Earlier undo steps may no longer fit, so they go. */
export const saveForm =
  (edit: Edit): Saving =>
  (dispatch) => {
    dispatch(noticesCleared());
    return dispatch(saveQuietly(edit));
  };

/** For a tap or a drag: it shows at once, and is taken back with a message if the write fails. */
export const saveTap =
  (edit: Edit): Saving =>
  async (dispatch) => {
    const isSaved = await dispatch(saveQuietly(edit));
    if (!isSaved) dispatch(saveFailed());
    return isSaved;
  };

interface UndoOptions extends Pick<UndoStep, 'label' | 'goalId'> {
  /** Holds the bar back until the write has landed, where the bar is the only sign of success. */
  waitsForWrite?: boolean;
}

export const saveUndoable =
  (edit: Edit, { waitsForWrite = false, ...about }: UndoOptions): Saving =>
  async (dispatch, getState, { newId }) => {
    const changes = dispatch(changesOf(edit));
    const step = { id: newId(), ...about, inverse: invertChanges(getState().data, changes) };
    const saving = dispatch(saveQuietly(changes));
    if (!waitsForWrite) dispatch(undoOffered(step));
    const isSaved = await saving;
    if (isSaved && waitsForWrite) dispatch(undoOffered(step));
    if (!isSaved) {
      dispatch(undoWithdrawn(step.id));
      dispatch(saveFailed());
    }
    return isSaved;
  };

export const undoLast = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const step = getState().notices.undoSteps.at(-1);
  if (!step) return;
  dispatch(undoWithdrawn(step.id));
  if (await dispatch(saveQuietly(step.inverse))) return;
  dispatch(undoOffered(step));
  dispatch(saveFailed());
};
