import { COLLECTION_NAMES, type Records } from '../model/records';
import { FORMAT_VERSION } from '../upgrade';
import { finish, type Work } from '../work';
import { withStandIns } from './stand-ins';

export const BACKUP_FORMAT = 'treatment-log';
/** Ten years at ten doses a day make about 35 MB. */
export const BACKUP_LIMIT_MB = 200;

export interface Backup {
  exportedAt: string;
  records: Records;
  /** What could not be read in full when it was exported. */
  lacks?: (keyof Records)[];
}

const BATCH = 500;
const NOT_ASCII = /[\u0080-\uffff]/g;
const escaped = (character: string) =>
  `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;

/** Pure ASCII, so that no editor's choice of code page can alter a name or a note. */
const inner = (value: object) => JSON.stringify(value).slice(1, -1).replace(NOT_ASCII, escaped);

export function* workOutBackup(
  records: Records,
  now: Date,
  lacks: Backup['lacks'] = [],
): Work<string> {
  const header = { format: BACKUP_FORMAT, version: FORMAT_VERSION, exportedAt: now.toISOString() };
  const parts = ['{', inner({ ...header, ...(lacks.length > 0 && { lacks }) })];
  const whole = withStandIns(records);
  const total = COLLECTION_NAMES.reduce((count, name) => count + whole[name].length, 0);
  let written = 0;
  for (const name of COLLECTION_NAMES) {
    parts.push(`,"${name}":[`);
    for (let start = 0; start < whole[name].length; start += BATCH) {
      const batch = whole[name].slice(start, start + BATCH);
      parts.push(start > 0 ? ',' : '', inner(batch));
      yield (written += batch.length) / total;
    }
    parts.push(']');
  }
  parts.push(',', inner({ settings: whole.settings }), '}');
  return parts.join('');
}

export const writeBackup = (records: Records, now: Date) => finish(workOutBackup(records, now));
