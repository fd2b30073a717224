import type { Records } from '@treatment-log/domain';

import { pageKey } from './key-names';
import type { Entry } from './key-value-backend';
import type { CollectionState } from './load-collection';
import { paginate } from './paginate';
import type { Page } from './read-pages';
import type { StorageKey } from './record-storage';
import { STORAGE_KEYS, type Root } from './root';

export type CollectionStates = Partial<Record<StorageKey, CollectionState>>;

/** Android would save a longer value, and then fail to read it back. */
const MAX_VALUE_BYTES = 2_000_000;
const MAX_BYTES_PER_CHARACTER = 3;

const isTooLong = (text: string) =>
  text.length * MAX_BYTES_PER_CHARACTER > MAX_VALUE_BYTES &&
  new TextEncoder().encode(text).length > MAX_VALUE_BYTES;

/** Works out the pages to write and the root that will list them, changing none of its inputs. */
export function draftCommit(
  base: { root: Root; states: CollectionStates },
  values: Partial<Records>,
  takeSerial: () => number,
) {
  const root = { ...base.root, pages: { ...base.root.pages }, aside: [...base.root.aside] };
  const states = { ...base.states };
  const entries: Entry[] = [];

  for (const key of STORAGE_KEYS) {
    const list = key === 'settings' ? values.settings && [values.settings] : values[key];
    if (!list) continue;
    const pages = paginate(list, states[key]?.pages ?? []).map((page): Page => {
      if ('seal' in page) return page;
      if (isTooLong(page.text)) throw new Error(`A record in ${key} is too large to store.`);
      const serial = takeSerial();
      entries.push([pageKey(key, serial), page.text]);
      return { seal: [serial, page.text.length, page.records.length], records: page.records };
    });
    root.pages[key] = pages.map((page) => page.seal);
    root.aside.push(...(states[key]?.failed ?? []));
    states[key] = { pages, failed: [] };
  }
  return { root, states, entries };
}
