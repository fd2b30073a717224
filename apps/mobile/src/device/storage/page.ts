import type { Seal } from './root';

/** Settings are stored as a list of one, and have no id. */
export type StoredRecord = object & { id?: string; at?: string; updatedAt?: string };

export interface Page {
  seal: Seal;
  /** Of its text, in characters. */
  length: number;
  records: readonly StoredRecord[];
  /**
   * Why it is to be written again. One that is `outdated` has an old format or is thinned out. One
   * that is `lost` came from the second copy, and keeps its name so that it replaces any old file.
   */
  stale?: 'outdated' | 'lost';
}
