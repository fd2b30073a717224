import { dateOf, daysBetween, shiftDate } from '../calendar';
import { historiesOf, type TreatmentHistory } from '../history/history';
import type { Records } from '../model/records';
import type { Schedule } from '../model/schedule';
import { nextDateOf, previousDateOf } from '../patterns/versions';
import { inTimeOrder, isMissed, occurrencesOn, statusOf, type Occurrence } from './occurrences';
import { occurrencesBetween } from './search';

const DAYS_KEPT_AFTER_LAST = 7;
export const GAP_DAYS = 30;

function latestIfMissed(history: TreatmentHistory, schedule: Schedule, now: Date): Occurrence[] {
  const today = dateOf(now);
  const date = previousDateOf(schedule, today);
  if (!date || date === today) return [];
  if (!nextDateOf(schedule, today) && daysBetween(date, today) >= DAYS_KEPT_AFTER_LAST) return [];
  const latest = occurrencesOn(history, date).findLast((one) => one.scheduleId === schedule.id);
  if (!latest || !isMissed(latest, now)) return [];

  const lastEntry = history.doses.byTime.findLast(({ at }) => dateOf(at) <= today);
  return lastEntry && new Date(lastEntry.at) > latest.at ? [] : [latest];
}

function earlierIn(history: TreatmentHistory, now: Date): Occurrence[] {
  const stillDue = occurrencesOn(history, shiftDate(dateOf(now), -1)).filter(
    (occurrence) => statusOf(occurrence, now) === 'due',
  );
  const missed = history.schedules.flatMap((schedule) => latestIfMissed(history, schedule, now));
  return [...missed, ...stillDue];
}

/** Unrecorded occurrences of earlier days that Today still shows. */
export const earlierOccurrences = (records: Records, now: Date) =>
  historiesOf(records)
    .flatMap((history) => earlierIn(history, now))
    .sort(inTimeOrder);

/** The last 30 days' missed doses, but for those under Earlier and those left unrecorded. */
export function gapsOf(records: Records, now: Date): Occurrence[] {
  const today = dateOf(now);
  const [from, to] = [shiftDate(today, -GAP_DAYS), shiftDate(today, -1)];
  const missed = historiesOf(records)
    .flatMap((history) => occurrencesBetween(history, from, to))
    .filter((occurrence) => !occurrence.dose && isMissed(occurrence, now));
  if (missed.length === 0) return missed;
  const shown = earlierOccurrences(records, now).map(({ key }) => key);
  const passedOver = new Set([...shown, ...records.settings.leftUnrecorded]);
  return missed.filter(({ key }) => !passedOver.has(key)).sort(inTimeOrder);
}
