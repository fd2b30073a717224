import type { StoredRecord } from './page';
import { isLost, type AsidePage } from './root';

const changedAt = ({ updatedAt, at }: StoredRecord) => updatedAt ?? at ?? '';

/** Tells one version of one record from the others. Short, as the root holds one for each page. */
const markOf = (record: StoredRecord) =>
  record.id ? record.id.slice(-6) + Date.parse(changedAt(record)).toString(36) : '-';

/** A file that holds a page's most recently changed record was made after all the others too. */
export const markOfPage = (records: readonly StoredRecord[]) =>
  markOf(records.reduce((last, one) => (changedAt(one) >= changedAt(last) ? one : last)));

/** Notes which set-aside pages these records make up for. */
export function noteRestored(aside: readonly AsidePage[], written: (readonly StoredRecord[])[]) {
  if (!aside.some(isLost)) return aside;
  const marks = new Set(written.flat().map(markOf));
  return aside.map((entry): AsidePage =>
    isLost(entry) && marks.has(entry.seal[2]) ? { ...entry, settled: 'restored' } : entry,
  );
}
