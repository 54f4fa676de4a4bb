/** For storage that other copies of the app, such as browser tabs, write to as well. */
export interface Sharing {
  /** Runs `work` while no other copy reads or writes. */
  exclusively<T>(work: () => Promise<T>): Promise<T>;
  announceWrite(): void;
  onWriteElsewhere(listener: () => void): void;
}

/** A write or removal of several keys need not be atomic. */
export interface KeyValueStore {
  read(keys: readonly string[]): Promise<(string | null)[]>;
  write(entries: [key: string, value: string][]): Promise<void>;
  remove(keys: string[]): Promise<void>;
  keys(): Promise<readonly string[]>;
  sharing?: Sharing;
}
