import { z } from 'zod';

import { instantSchema } from '../model/fields';
import {
  COLLECTION_NAMES,
  EMPTY_RECORDS,
  RECORD_SCHEMAS,
  type CollectionName,
  type RecordOf,
  type Records,
} from '../model/records';
import { settingsSchema } from '../model/settings';
import { FORMAT_VERSION, upgradeRecord } from '../upgrade';
import { finish, stretch, type Work } from '../work';
import { BACKUP_FORMAT, type Backup } from './backup-file';
import { checkLeniently, ownFault, type OwnFault } from './check-record';
import { findBrokenRecord, type RecordFault } from './integrity';
import { placeOf, type RecordPlace } from './record-place';
import { splitJson } from './split-json';

export type BackupFault =
  | { code: 'tooLarge' | 'tooManyRecords' | 'notUtf8' | 'notJson' | 'notABackup' }
  | { code: 'newerVersion'; version: number }
  | { code: 'badField'; issue: z.core.$ZodIssue; place?: RecordPlace }
  | { code: RecordFault | OwnFault; place: RecordPlace };

type AnyRecord = RecordOf<CollectionName>;

const BYTE_ORDER_MARK = /^\uFEFF/;
const headerSchema = z.looseObject({ format: z.literal(BACKUP_FORMAT), version: z.int().min(1) });
const batchesSchema = z.array(z.int());
const listsSchema = z.object({
  ...Object.fromEntries(COLLECTION_NAMES.map((name) => [name, batchesSchema])),
  deletions: batchesSchema.default([]),
});
const restSchema = z.object({ exportedAt: instantSchema, settings: settingsSchema });
const lacksSchema = z.array(z.enum([...COLLECTION_NAMES, 'settings'])).catch([]);

function badField({ issues: [issue] }: z.ZodError, place?: RecordPlace): BackupFault {
  return issue ? { code: 'badField', issue, place } : { code: 'notABackup' };
}

type Lists = Record<CollectionName, AnyRecord[]>;

/** Checks one record and adds it to its list. */
function admit(lists: Lists, name: CollectionName, item: unknown, version: number) {
  const place = () => placeOf(lists as unknown as Records, name, lists[name].length, item);
  const upgrade = (old: unknown) => upgradeRecord(name, old, version);
  const parsed = checkLeniently<AnyRecord>(RECORD_SCHEMAS[name], item, upgrade);
  if (!parsed.success) return badField(parsed.error, place());
  const code = ownFault(parsed.data);
  if (code) return { code, place: place() };
  lists[name].push(parsed.data);
  return null;
}

function* check(text: string): Work<Backup | BackupFault> {
  const { outline, batches, complete } = yield* stretch(0, 0.1, splitJson(text));
  const itemsOf = (batch: number): unknown[] => JSON.parse(`[${batches[batch]}]`);
  const file = headerSchema.safeParse(complete || outline ? JSON.parse(outline) : null).data;
  if (!file) return { code: complete ? 'notABackup' : 'tooManyRecords' };
  const { version } = file;
  if (version > FORMAT_VERSION) return { code: 'newerVersion', version };
  const outlined = listsSchema.safeParse(complete ? file : { ...EMPTY_RECORDS, ...file });
  if (!outlined.success) return badField(outlined.error);

  const lists = Object.fromEntries(COLLECTION_NAMES.map((name) => [name, []])) as unknown as Lists;
  let done = 0;
  for (const name of COLLECTION_NAMES) {
    for (const batch of (outlined.data as Record<CollectionName, number[]>)[name]) {
      for (const item of itemsOf(batch)) {
        const fault = admit(lists, name, item, version);
        if (fault) return fault;
      }
      yield 0.1 + (0.85 * ++done) / batches.length;
    }
  }
  if (!complete) return { code: 'tooManyRecords' };

  const settings = upgradeRecord('settings', file.settings, version);
  const rest = checkLeniently(restSchema, { exportedAt: file.exportedAt, settings });
  if (!rest.success) return badField(rest.error);
  const records = { ...lists, settings: rest.data.settings } as unknown as Records;
  const broken = findBrokenRecord(records);
  if (broken) {
    const { code, collection, index } = broken;
    return { code, place: placeOf(records, collection, index, records[collection][index]) };
  }
  const lacks = lacksSchema.parse(batchesSchema.catch([]).parse(file.lacks).flatMap(itemsOf));
  return { exportedAt: rest.data.exportedAt, records, ...(lacks.length > 0 && { lacks }) };
}

/** Checks a file up to its first fault, before anything changes. No rule depends on the clock. */
export function* checkBackup(text: string): Work<Backup | BackupFault> {
  try {
    return yield* check(text.replace(BYTE_ORDER_MARK, ''));
  } catch (error) {
    if (error instanceof SyntaxError) return { code: 'notJson' };
    throw error;
  }
}

export const readBackup = (text: string) => finish(checkBackup(text));
