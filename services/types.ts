import type { Format } from '@/domain/format';
import type { AlertScheduler } from './alerts/types';
import type { KeyValueStore } from './storage/types';

/** What the store needs of the device. */
export interface Services {
  storage: KeyValueStore;
  alerts: AlertScheduler;
  format: Format;
  haptics: { success(): void };
  now(): number;
  newId(): string;
  timeZone(): string | null;
  restartApp(): void;
  /** Returns the way to stop listening. */
  onForeground(listener: () => void): () => void;
}

export interface PickedFile {
  size: number;
  text(): Promise<string>;
}
