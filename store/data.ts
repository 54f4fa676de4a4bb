import { type Reducer, createAction } from '@reduxjs/toolkit';
import { type Data, EMPTY_DATA } from '@/domain/records';

/** Only the saver dispatches this; everything else calls one of the thunks in `saving.ts`. */
export const dataShown = createAction<Data>('data/shown');
/** A write has landed or been taken back, here or in another tab. */
export const dataSettled = createAction('data/settled');

// Not a slice, because Immer would walk and freeze every record.
export const dataReducer: Reducer<Data> = (data = EMPTY_DATA, action) =>
  dataShown.match(action) ? action.payload : data;
