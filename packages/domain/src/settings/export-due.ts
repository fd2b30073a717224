import { dateOf, laterOf, shiftDate, type LocalDate } from '../calendar';
import { compareText } from '../sorted';
import type { Records } from '../model/records';

export const EXPORT_DUE_DAYS = 60;

/** Whether records have gone 60 days on this device with no export, and no dismissal of that line. */
export function isExportDue(records: Records, today: LocalDate) {
  const { treatments, supplies, symptoms, metrics, settings } = records;
  const [firstRecord] = [treatments, supplies, symptoms, metrics]
    .flatMap((list) => list[0]?.createdAt ?? [])
    .sort(compareText);
  if (!firstRecord) return false;

  const since = [settings.acceptedAt, settings.lastExportAt, settings.exportLineDismissedAt]
    .flatMap((at) => (at ? dateOf(at) : []))
    // What a clock that was ahead has stamped must not keep the line away.
    .filter((date) => date <= today)
    .reduce(laterOf, dateOf(firstRecord));
  return since <= shiftDate(today, -EXPORT_DUE_DAYS);
}
