import type { Dispatch } from '@reduxjs/toolkit';
import { type Changes, applyChanges } from '@/domain/changes';
import type { Data } from '@/domain/records';
import type { KeyValueStore } from '@/services/storage/types';
import { dataSettled, dataShown } from '../data';
import { loadFailed, loadStarted, loadSucceeded } from '../loading';
import { createDisk } from './disk';
import { faultOf } from './loadError';

interface Unsaved {
  changes: Changes;
  resolve(isSaved: boolean): void;
}

/**
 * Keeps the store and the disk in step. The store always shows what is on disk with the unsaved changes on top,
 * so a failed write or another tab's write is handled by laying those changes on the disk's data again.
 */
export function createSaver(keyValues: KeyValueStore, dispatch: Dispatch) {
  const disk = createDisk(keyValues);
  const { sharing } = keyValues;
  /** Null until a load has succeeded. Nothing is written before that. */
  let onDisk: Data | null = null;
  let shown: Data | null = null;
  let unsaved: Unsaved[] = [];
  let lastJob: Promise<unknown> = Promise.resolve();

  function inTurn<T>(job: () => Promise<T>): Promise<T> {
    const result = lastJob.then(() => (sharing ? sharing.exclusively(job) : job()));
    lastJob = result.catch(() => undefined);
    return result;
  }

  function show(data: Data) {
    shown = data;
    dispatch(dataShown(data));
  }

  function rebaseOn(data: Data) {
    onDisk = data;
    show(unsaved.reduce((sum, { changes }) => applyChanges(sum, changes), data));
  }

  function stop(error: unknown) {
    onDisk = null;
    dispatch(loadFailed(faultOf(error)));
  }

  async function takeWritesFromElsewhere() {
    if (onDisk === null || !sharing || !(await disk.hasChangedElsewhere())) return;
    await disk.read().then(rebaseOn, stop);
    dispatch(dataSettled());
  }

  function settle(batch: Unsaved[], isSaved: boolean) {
    unsaved = unsaved.filter((one) => !batch.includes(one));
    if (!isSaved && onDisk) rebaseOn(onDisk);
    batch.forEach(({ resolve }) => resolve(isSaved));
    // The record of scheduled alerts follows from the rest, so saving it starts nothing new.
    if (batch.some(({ changes }) => !changes.scheduledAlerts)) dispatch(dataSettled());
  }

  async function writeUnsaved() {
    if (unsaved.length === 0) return;
    await takeWritesFromElsewhere();
    const [batch, data] = [unsaved, shown];
    if (onDisk === null || data === null) return settle(batch, false);
    try {
      await disk.write(data);
    } catch {
      return settle(batch, false);
    }
    onDisk = data;
    sharing?.announceWrite();
    settle(batch, true);
  }

  async function load() {
    dispatch(loadStarted());
    try {
      await inTurn(async () => rebaseOn(await disk.read()));
    } catch (error) {
      return stop(error);
    }
    dispatch(loadSucceeded());
    await inTurn(async () => {
      await takeWritesFromElsewhere();
      if (onDisk) await disk.sweep();
    }).catch(() => undefined);
  }

  // If the check fails now, the next write makes it again.
  sharing?.onWriteElsewhere(() => void inTurn(takeWritesFromElsewhere).catch(() => undefined));

  return {
    load,
    /** Shows the change at once. Resolves with whether it landed; if not, it has been taken back. */
    save(changes: Changes): Promise<boolean> {
      if (onDisk === null || shown === null) return Promise.resolve(false);
      const landed = new Promise<boolean>((resolve) => (unsaved = [...unsaved, { changes, resolve }]));
      show(applyChanges(shown, changes));
      inTurn(writeUnsaved).catch(() => settle(unsaved, false));
      return landed;
    },
    idle: () => lastJob,
    dump: () => inTurn(disk.dump),
    async startOver() {
      await inTurn(disk.erase);
      await load();
    },
  };
}

export type Saver = ReturnType<typeof createSaver>;
