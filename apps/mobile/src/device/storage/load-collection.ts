import type { KeyValueBackend } from './key-value-backend';
import type { Page, StoredRecord } from './page';
import { readPages, type ReadPage } from './read-pages';
import type { StorageKey } from './record-storage';
import type { AsidePage, Root } from './root';
import type { SecondCopy } from './second-copy';

/** What a save needs to know about a collection. */
export interface CollectionState {
  /** The intact pages, with the very objects that the app holds. */
  pages: readonly Page[];
  /** The list that those pages hold. */
  saved: readonly StoredRecord[];
  aside: readonly AsidePage[];
}

/** What the set-aside pages give back, and what stays aside once the app has taken that in. */
export interface Salvage {
  returned: StoredRecord[];
  stillAside: AsidePage[];
}

const idsOf = (records: readonly StoredRecord[]) => records.flatMap((record) => record.id ?? []);

function salvage(tried: [AsidePage, ReadPage][]): Salvage {
  const returned = new Map<string | undefined, StoredRecord>();
  const stillAside: AsidePage[] = [];
  // Where two pages hold one record, the later page has the later version.
  for (const [entry, page] of tried.sort(([a], [b]) => a.seal[0] - b.seal[0])) {
    const records = page.records.filter(({ id = '' }) => !entry.salvaged.includes(id));
    for (const record of records) returned.set(record.id, record);
    if (!page.intact)
      stillAside.push({ ...entry, salvaged: [...entry.salvaged, ...idsOf(records)] });
  }
  return { returned: [...returned.values()], stillAside };
}

/** Reads one collection and tries its set-aside pages again. It writes nothing. */
export async function loadCollection(
  backend: KeyValueBackend,
  copy: SecondCopy,
  root: Root,
  key: StorageKey,
) {
  const listed = root.pages[key] ?? [];
  const earlier = root.aside.filter((entry) => entry.key === key && !entry.retired);
  const read = await readPages(backend, copy, key, [...listed, ...earlier.map(({ seal }) => seal)]);

  const pages: Page[] = [];
  const tried: [AsidePage, ReadPage][] = [];
  for (const [index, page] of read.entries()) {
    const entry = earlier[index - listed.length];
    if (page.intact && !entry) pages.push(page);
    else tried.push([entry ?? { key, seal: page.seal, salvaged: [] }, page]);
  }
  // `concat` copies whole arrays natively; `flatMap` would visit each record.
  const saved = ([] as StoredRecord[]).concat(...pages.map((page) => page.records));
  const state: CollectionState = { pages, saved, aside: tried.map(([entry]) => entry) };
  return { state, salvage: salvage(tried), unread: read.some((page) => page.unread) };
}
