import type { UnknownAction } from '@reduxjs/toolkit';
import { type SagaIterator, buffers, eventChannel } from 'redux-saga';
import { call, putResolve, take } from 'redux-saga/effects';
import type { AppThunk } from '../state';

/** Dispatches a thunk and waits for its result. */
export const run = (thunk: AppThunk<unknown>) => putResolve(thunk as unknown as UnknownAction);

/** Handles a service's events one at a time, until cancelled. */
export function* forEachEvent<Event extends object>(
  subscribe: (listener: (event: Event) => void) => () => void,
  handle: (event: Event) => SagaIterator,
): SagaIterator {
  const events = eventChannel<Event>(subscribe, buffers.expanding());
  try {
    while (true) yield call(handle, yield take(events));
  } finally {
    events.close();
  }
}
