import { FORMAT_VERSION, mapInSteps, type Records } from '@treatment-log/domain';

import { pageKey } from './key-names';
import type { Entry } from './key-value-backend';
import type { CollectionState } from './load-collection';
import { markOfPage, noteRestored } from './marks';
import type { Page } from './page';
import { paginate, type UnwrittenPage } from './paginate';
import type { StorageKey } from './record-storage';
import { STORAGE_KEYS, type Root } from './root';
import { thinOut } from './thin-out';

export type CollectionStates = Partial<Record<StorageKey, CollectionState>>;

export interface DraftOptions {
  /** Up to so many stale pages are written again too. */
  renewals?: number;
  /** Collections that only lose records keep their pages. */
  thin?: boolean;
}

const EMPTY_STATE: CollectionState = { pages: [], saved: [], aside: [] };

/** Android would save a longer value, and then fail to read it back. */
const MAX_VALUE_BYTES = 2_000_000;
const MAX_BYTES_PER_CHARACTER = 3;

const isTooLong = (text: string) =>
  text.length * MAX_BYTES_PER_CHARACTER > MAX_VALUE_BYTES &&
  new TextEncoder().encode(text).length > MAX_VALUE_BYTES;

/**
 * Works out the pages to write, still without checksums, and what the root will list. It changes
 * none of its inputs.
 */
export function* draftCommit(
  before: CollectionStates,
  values: Partial<Records>,
  takeSerial: () => number,
  { renewals = 0, thin }: DraftOptions,
) {
  const listing: Omit<Root, 'nextSerial'> = { pages: {}, aside: [] };
  const states: CollectionStates = {};
  const entries: Entry[] = [];

  for (const key of STORAGE_KEYS) {
    const state = before[key] ?? EMPTY_STATE;
    const list = (key === 'settings' ? values.settings && [values.settings] : values[key]) ?? null;
    const written: Page['records'][] = [];

    function write({ text, records }: UnwrittenPage, serial = takeSerial()): Page {
      if (isTooLong(text)) throw new Error(`A record in ${key} is too large to store.`);
      const name = pageKey(key, serial);
      entries.push([name, `{"format":${FORMAT_VERSION},"name":"${name}","records":${text}}`]);
      written.push(records);
      return { seal: [serial, records.length, markOfPage(records)], length: text.length, records };
    }

    const laidOut = list
      ? (thin && thinOut(list, state.pages)) || (yield* paginate(list, state))
      : state.pages;
    const pages = yield* mapInSteps(laidOut, (page) => {
      if (!('seal' in page)) return write(page);
      const { stale, seal, records } = page;
      if (!stale || renewals-- <= 0) return page;
      return write(
        { text: JSON.stringify(records), records },
        stale === 'lost' ? seal[0] : undefined,
      );
    });
    const aside = noteRestored(state.aside, written);
    states[key] = { pages, saved: list ?? state.saved, aside };
    listing.pages[key] = pages.map((page) => page.seal);
    listing.aside.push(...aside);
  }
  return { listing, states, entries };
}
