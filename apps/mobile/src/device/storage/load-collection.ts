import { isPageOf } from './key-names';
import type { KeyValueBackend } from './key-value-backend';
import { readPages, type Page, type StoredRecord } from './read-pages';
import type { StorageKey } from './record-storage';
import type { AsidePage, Root } from './root';

/** What a later save needs to know about a collection. */
export interface CollectionState {
  /** The intact pages, with the very objects that the app holds. */
  pages: readonly Page[];
  /** Listed pages that are damaged. They go aside when this collection is next saved. */
  failed: AsidePage[];
}

/** A set-aside page, and what is left of its entry once its returned records have been saved. */
export type Absorption = [before: AsidePage, after: AsidePage | null];

const idsOf = (records: readonly StoredRecord[]) => records.flatMap((record) => record.id ?? []);

async function retryAside(backend: KeyValueBackend, root: Root, key: StorageKey) {
  const returned: StoredRecord[] = [];
  const absorptions: Absorption[] = [];
  for (const entry of root.aside.filter((aside) => aside.key === key)) {
    for (const page of await readPages(backend, key, [entry.seal], true)) {
      const records = page.records.filter(({ id = '' }) => !entry.salvaged.includes(id));
      const salvaged = [...entry.salvaged, ...idsOf(records)];
      returned.push(...records);
      absorptions.push([entry, page.intact ? null : { ...entry, salvaged }]);
    }
  }
  return { returned, absorptions };
}

/** Reads one collection and tries its set-aside pages again. It writes nothing and never rejects. */
export async function loadCollection(backend: KeyValueBackend, root: Root, key: StorageKey) {
  const seals = root.pages[key] ?? [];
  // A collection of one page, as treatments and schedules are, is cheap to validate in full.
  const pages = await readPages(backend, key, seals, seals.length === 1);
  const { returned, absorptions } = await retryAside(backend, root, key);

  const state: CollectionState = {
    pages: pages.filter((page) => page.intact),
    failed: pages
      .filter((page) => !page.intact)
      .map(({ seal, records }) => ({ key, seal, salvaged: idsOf(records) })),
  };
  const damaged =
    state.failed.length > 0 ||
    absorptions.some(([, after]) => after !== null) ||
    root.orphans.some(({ names }) => names.some((name) => isPageOf(key, name)));
  // `concat` copies whole arrays natively; `flatMap` would visit each record.
  const records = ([] as StoredRecord[]).concat(...pages.map((page) => page.records));
  return { records, returned, damaged, state, absorptions };
}
