import type { SagaIterator } from 'redux-saga';
import { all, call, take } from 'redux-saga/effects';
import { loadSucceeded } from '../loading';
import type { Context } from '../state';
import { watchAlerts } from './alerts';
import { watchClock, watchForeground } from './clock';
import { watchPermissionRequests } from './permission';
import { watchResponses } from './responses';
import { watchTimer } from './timer';

export function* rootSaga(context: Context): SagaIterator {
  // Against a store that has not loaded, the reconciler would cancel every alert.
  yield take(loadSucceeded);
  const watchers = [
    watchClock,
    watchForeground,
    watchTimer,
    watchPermissionRequests,
    watchAlerts,
    watchResponses,
  ];
  yield all(watchers.map((watcher) => call(watcher, context)));
}
