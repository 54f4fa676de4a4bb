import { createStore, delMany, getMany, keys, setMany } from 'idb-keyval';
import type { KeyValueStore } from './types';

const NAME = 'planner';

/** IndexedDB, because localStorage holds only 5 MiB. */
export function createKeyValueStore(): KeyValueStore {
  const database = createStore(NAME, 'store');
  const otherTabs = new BroadcastChannel(NAME);
  return {
    read: async (wanted) =>
      (await getMany<string | undefined>([...wanted], database)).map((value) => value ?? null),
    write: (entries) => setMany(entries, database),
    remove: (unwanted) => delMany(unwanted, database),
    keys: () => keys<string>(database),
    sharing: {
      exclusively: async (work) => await navigator.locks.request(NAME, work),
      announceWrite: () => otherTabs.postMessage('written'),
      onWriteElsewhere: (listener) => otherTabs.addEventListener('message', listener),
    },
  };
}
