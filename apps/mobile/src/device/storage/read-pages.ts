import { RECORD_SCHEMAS, settingsSchema } from '@treatment-log/domain';

import { pageKey } from './key-names';
import { parseStored, readEach, type KeyValueBackend } from './key-value-backend';
import type { StorageKey } from './record-storage';
import type { Seal } from './root';

/** Settings are stored as a list of one, and have no id. */
export type StoredRecord = object & { id?: string };

export interface Page {
  seal: Seal;
  records: readonly StoredRecord[];
}

export interface ReadPage extends Page {
  /** If false, `records` holds only those that could be saved from it. */
  intact: boolean;
}

const SCHEMAS = { ...RECORD_SCHEMAS, settings: settingsSchema };

/**
 * Validating every record would take ten times as long as parsing it. Pages never change once
 * written, so one that still matches its seal is trusted after a check of a single record.
 */
function decode(key: StorageKey, seal: Seal, text: string | null, checkAll: boolean): ReadPage {
  const [, length, recordCount] = seal;
  const items = parseStored(text);
  if (!Array.isArray(items)) return { seal, records: [], intact: false };

  const isValid = (item: unknown) => SCHEMAS[key].safeParse(item).success;
  const complete = items.length === recordCount;
  const trusted = !checkAll && complete && text?.length === length && isValid(items[0]);
  const records = trusted ? items : items.filter(isValid);
  return { seal, records, intact: complete && records.length === recordCount };
}

/** Never rejects. With `checkAll`, every record is validated whatever the seals say. */
export async function readPages(
  backend: KeyValueBackend,
  key: StorageKey,
  seals: Seal[],
  checkAll: boolean,
) {
  if (seals.length === 0) return [];
  const names = seals.map((seal) => pageKey(key, seal[0]));
  const texts = await readEach(backend, names);
  return seals.map((seal, index) => decode(key, seal, texts[index] ?? null, checkAll));
}
