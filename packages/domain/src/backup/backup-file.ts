import { z } from 'zod';

import { instantSchema } from '../model/fields';
import {
  COLLECTION_NAMES,
  RECORD_SCHEMAS,
  type CollectionName,
  type Records,
} from '../model/records';
import { settingsSchema } from '../model/settings';
import { FORMAT_VERSION, upgradeRecord } from '../upgrade';
import { findBrokenRecord, type RecordFault } from './integrity';
import { withStandIns } from './stand-ins';

const FORMAT = 'treatment-log';
/** Ten years at ten doses a day make about 35 MB. */
export const BACKUP_LIMIT_MB = 200;

export interface Backup {
  exportedAt: string;
  records: Records;
}

export interface RecordPlace {
  collection: CollectionName;
  /** Counted from 1. */
  position: number;
  /** Its name or id, if it has a readable one. */
  label: string | null;
}

export type BackupFault =
  | { code: 'tooLarge' | 'notJson' | 'notABackup' }
  | { code: 'newerVersion'; version: number }
  | { code: 'badField'; issue: z.core.$ZodIssue; place?: RecordPlace }
  | { code: RecordFault; place: RecordPlace };

const NOT_ASCII = /[\u0080-\uffff]/g;
const escaped = (character: string) =>
  `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;

/** Pure ASCII, so that no editor's choice of code page can alter a name or a note. */
export function writeBackup(records: Records, now: Date): string {
  const header = { format: FORMAT, version: FORMAT_VERSION, exportedAt: now.toISOString() };
  return JSON.stringify({ ...header, ...withStandIns(records) }).replace(NOT_ASCII, escaped);
}

const BYTE_ORDER_MARK = /^\uFEFF/;
const headerSchema = z.object({ format: z.literal(FORMAT), version: z.int().min(1) });
const outlineSchema = (version: number) =>
  z.object({
    exportedAt: instantSchema,
    settings: z.preprocess((old) => upgradeRecord('settings', old, version), settingsSchema),
    ...Object.fromEntries(COLLECTION_NAMES.map((name) => [name, z.array(z.unknown())])),
    deletions: z.array(z.unknown()).default([]),
  });
const labelSchema = z.union([
  z.object({ name: z.string().min(1) }).transform(({ name }) => name),
  z.object({ id: z.string().min(1) }).transform(({ id }) => id),
]);
const LABEL_LENGTH = 40;

const placeOf = (collection: CollectionName, index: number, record: unknown): RecordPlace => ({
  collection,
  position: index + 1,
  label: labelSchema.safeParse(record).data?.slice(0, LABEL_LENGTH) ?? null,
});

function badField({ issues: [issue] }: z.ZodError, place?: RecordPlace): BackupFault {
  return issue ? { code: 'badField', issue, place } : { code: 'notABackup' };
}

/** Checks a file whole, before anything changes. No rule here depends on the clock. */
export function readBackup(text: string): Backup | BackupFault {
  let json: unknown;
  try {
    json = JSON.parse(text.replace(BYTE_ORDER_MARK, ''));
  } catch {
    return { code: 'notJson' };
  }
  const version = headerSchema.safeParse(json).data?.version;
  if (!version) return { code: 'notABackup' };
  if (version > FORMAT_VERSION) return { code: 'newerVersion', version };
  const outline = outlineSchema(version).safeParse(json);
  if (!outline.success) return badField(outline.error);

  // One record at a time, so that the first bad one ends the work.
  const { exportedAt, ...parts } = outline.data;
  for (const name of COLLECTION_NAMES) {
    const items = (parts as Record<string, unknown>)[name] as unknown[];
    for (const [index, item] of items.entries()) {
      const parsed = RECORD_SCHEMAS[name].safeParse(upgradeRecord(name, item, version));
      if (!parsed.success) return badField(parsed.error, placeOf(name, index, item));
      items[index] = parsed.data;
    }
  }

  const records = parts as unknown as Records;
  const broken = findBrokenRecord(records);
  if (!broken) return { exportedAt, records };
  const { code, collection, index } = broken;
  return { code, place: placeOf(collection, index, records[collection][index]) };
}
