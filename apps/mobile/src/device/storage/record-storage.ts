import type { CollectionName, Records } from '@treatment-log/domain';

export type StorageKey = CollectionName | 'settings';

export interface Loaded<Key extends StorageKey> {
  /** What could be read, in the order it was saved. Null if nothing is stored or readable. */
  value: Records[Key] | null;
  /** Some of it could not be read. That part is set aside, and is tried again at each launch. */
  damaged: boolean;
  /** What was found outside the listed pages. It stays aside until `absorb` and the next save. */
  returned: Records[Key] | null;
}

/** Records that could not be read, and that nothing has made up for. */
export interface Loss {
  key: StorageKey;
  /** Null if even that is lost. */
  count: number | null;
  dismissed: boolean;
}

export type OpenResult =
  | 'ready'
  /** A newer version of the app wrote the data. Nothing may be read or written. */
  | 'newerVersion'
  /** Another browser tab holds the records. */
  | 'heldElsewhere';

/** A write is refused because another browser tab has opened the records since. */
export class TakenOver extends Error {}

export interface SaveOptions {
  /** If storage is full, the room held back for deletions may be used. */
  mayUseReserve?: boolean;
  /** What becomes of the set-aside pages. By default they stay as they are. */
  aside?: 'dismiss' | 'retire' | 'revive';
}

/** One key per collection. Calls are made one at a time. */
export interface RecordStorage {
  /**
   * Called first, and again to retry. It rejects if the root or the settings fail to read, as that
   * is seldom lasting; with `insist`, only if nothing at all can be read.
   */
  open(options?: { insist: boolean }): Promise<OpenResult>;
  /** From memory, since `open` has read everything. */
  load<Key extends StorageKey>(key: Key): Promise<Loaded<Key>>;
  /** Takes values that include all that `load` gave as `returned`. They go with the next write. */
  absorb(values: Partial<Records>): void;
  /** Writes a little of what `open` found old or had to mend. False once nothing is left. */
  renew(): Promise<boolean>;
  losses(): Loss[];
  save<Key extends StorageKey>(key: Key, value: Records[Key]): Promise<void>;
  /** Saves all of the values or none. */
  saveAll(values: Partial<Records>, options?: SaveOptions): Promise<void>;
  /** Removes everything, set-aside data and the second copy too, and leaves only `keep`. */
  clearAll(keep?: Partial<Records>): Promise<void>;
  /** Gives up the second copy and the reserve, so that an export fits on a full phone. */
  makeRoom(): Promise<void>;
}
