import {
  FORMAT_VERSION,
  RECORD_SCHEMAS,
  settingsSchema,
  upgradeRecord,
} from '@treatment-log/domain';

import { parseChecked } from './checksum';
import { pageKey } from './key-names';
import { readEach, type KeyValueBackend } from './key-value-backend';
import type { Page, StoredRecord } from './page';
import type { StorageKey } from './record-storage';
import type { Seal } from './root';
import type { SecondCopy } from './second-copy';
import { keptBy } from './thin-out';
import { parseVersion1Page } from './version-1';

export interface ReadPage extends Page {
  /** If false, `records` holds only those that could be saved from it. */
  intact: boolean;
  /** The read itself failed, which says nothing about the page. */
  unread?: boolean;
}

interface StoredPage {
  format: number;
  name: string;
  records: unknown[];
}

const SCHEMAS = { ...RECORD_SCHEMAS, settings: settingsSchema };

/** A page whose checksum fails gives nothing, since a changed amount is still a valid amount. */
async function decode(
  backend: KeyValueBackend,
  key: StorageKey,
  seal: Seal,
  text: string | null | undefined,
): Promise<ReadPage> {
  const [serial, recordCount, mark, mask] = seal;
  const length = text?.length ?? 0;
  const unchecked = mark === '' ? parseVersion1Page(text) : undefined;
  const checked = unchecked ? undefined : await parseChecked<StoredPage>(backend, text);
  const page = checked?.name === pageKey(key, serial) ? checked : unchecked;
  if (!page || page.format > FORMAT_VERSION) {
    return { seal, length, records: [], intact: false, unread: text === undefined };
  }
  const kept = keptBy(mask, page.records);
  if (page.format === FORMAT_VERSION) {
    const stale = mask ? 'outdated' : undefined;
    return { seal, length, records: kept as StoredRecord[], intact: true, stale };
  }

  const records = kept
    .map((record) => upgradeRecord(key, record, page.format))
    .filter((record): record is StoredRecord => SCHEMAS[key].safeParse(record).success);
  const intact = records.length === kept.length && page.records.length >= recordCount;
  return { seal, length, records, intact, stale: 'outdated' };
}

/** Reads pages in the current format, turning to the second copy for any that is damaged. */
export async function readPages(
  backend: KeyValueBackend,
  copy: SecondCopy,
  key: StorageKey,
  seals: Seal[],
) {
  const names = seals.map((seal) => pageKey(key, seal[0]));
  const texts = await readEach(backend, names);
  return Promise.all(
    seals.map(async (seal, index): Promise<ReadPage> => {
      const page = await decode(backend, key, seal, texts[index]);
      if (page.intact) return page;
      const copied = await decode(backend, key, seal, await copy.read(pageKey(key, seal[0])));
      return copied.intact ? { ...copied, stale: copied.stale ?? 'lost' } : page;
    }),
  );
}
