import type { CollectionName, Records } from '@treatment-log/domain';

export type StorageKey = CollectionName | 'settings';

export interface Loaded<Key extends StorageKey> {
  /** What could be read, in the order it was saved. Null if nothing is stored or readable. */
  value: Records[Key] | null;
  /** Some of it could not be read. That part is set aside, and is tried again at each launch. */
  damaged: boolean;
  /** What was set aside earlier and can be read again. It stays aside until a save absorbs it. */
  returned: Records[Key] | null;
}

export type OpenResult =
  | 'ready'
  /** A newer version of the app wrote the data. Nothing may be read or written. */
  | 'newerVersion'
  /** Another browser tab holds the records. */
  | 'heldElsewhere';

/** One key per collection. Calls are made one at a time, except that loads may overlap. */
export interface RecordStorage {
  /** Called first, and again to retry. Rejects if the device's storage cannot be reached at all. */
  open(): Promise<OpenResult>;
  /** Never rejects: what cannot be read is reported as damage. */
  load<Key extends StorageKey>(key: Key): Promise<Loaded<Key>>;
  save<Key extends StorageKey>(key: Key, value: Records[Key]): Promise<void>;
  /**
   * Saves all of the values or none. With `absorbReturned`, the values include what `load` gave as
   * `returned`, so the same commit stops keeping that aside.
   */
  saveAll(values: Partial<Records>, options?: { absorbReturned: boolean }): Promise<void>;
  /** Removes everything, set-aside data too, and leaves only `keep`: all of this or none of it. */
  clearAll(keep?: Partial<Records>): Promise<void>;
}
