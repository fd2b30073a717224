import { COLLECTION_NAMES, FORMAT_VERSION } from '@treatment-log/domain';

import { withChecksum } from './checksum';
import { isPageOf, pageKey, serialOf } from './key-names';
import type { KeyValueBackend } from './key-value-backend';
import type { StorageKey } from './record-storage';

/** iOS moves a value of 1,024 characters or fewer out of its file in a way that a crash can lose. */
const MIN_ROOT_LENGTH = 1025;

export const STORAGE_KEYS: readonly StorageKey[] = [...COLLECTION_NAMES, 'settings'];

/**
 * Names a page, and says what would be lost with it: how many records, and the mark of the one
 * changed last. Where they are unknown, the count is 0 and the mark is empty. A page that is
 * thinned out has a mask too.
 */
export type Seal = [serial: number, recordCount: number, mark: string, mask?: string];

/** A page that could not be read in full. It is never swept, and is tried again at each launch. */
export interface AsidePage {
  key: StorageKey;
  seal: Seal;
  /** Ids already handed to the app. They may since have been edited or deleted, so never return. */
  salvaged: string[];
  /** The user dismissed the notice, or an import brought the records back. */
  settled?: 'dismissed' | 'restored';
  /** A Replace has made it void. It is kept until the next launch, in case that is undone. */
  retired?: boolean;
}

export const isLost = ({ settled, retired }: AsidePage) => settled !== 'restored' && !retired;

export interface Root {
  /** It rises with every commit, so it also tells which of two roots is the later. */
  nextSerial: number;
  pages: Partial<Record<StorageKey, Seal[]>>;
  aside: AsidePage[];
}

export const rootText = (backend: KeyValueBackend, { nextSerial, pages, aside }: Root) =>
  withChecksum(
    backend,
    JSON.stringify({ format: FORMAT_VERSION, nextSerial, pages, aside }).padEnd(MIN_ROOT_LENGTH),
  );

/** Sets aside the pages among keys that no root accounts for, so that their records return. */
export const strayPages = (names: readonly string[]) =>
  STORAGE_KEYS.flatMap((key) =>
    names
      .filter((name) => isPageOf(key, name))
      .map((name): AsidePage => ({ key, seal: [serialOf(name), 0, ''], salvaged: [] })),
  );

export const listedNames = ({ pages }: Root) =>
  STORAGE_KEYS.flatMap((key) => (pages[key] ?? []).map((seal) => pageKey(key, seal[0])));

export const asideNames = ({ aside }: Root) => aside.map(({ key, seal }) => pageKey(key, seal[0]));
