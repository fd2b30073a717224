import { dateOf, DAY_MS, shiftDate, type LocalDate } from '../calendar';
import type { Records } from '../model/records';
import type { Schedule } from '../model/schedule';
import { hasEnded, isScheduledOn, nextDateOf } from '../schedules/pattern';
import { historiesOf, type TreatmentHistory } from './history';
import { inTimeOrder, isMissed, occurrencesOn, statusOf, type Occurrence } from './occurrences';

const DAYS_KEPT_AFTER_LAST = 7;

/** The schedule's latest date up to today. Nothing from before it was saved can be missed. */
function latestDateOf(schedule: Schedule, today: LocalDate): LocalDate | null {
  if (hasEnded(schedule, shiftDate(today, -DAYS_KEPT_AFTER_LAST))) return null;
  const savedOn = dateOf(schedule.createdAt);
  for (let date = today; date >= savedOn; date = shiftDate(date, -1)) {
    if (isScheduledOn(schedule, date)) return date;
  }
  return null;
}

function latestIfMissed(history: TreatmentHistory, schedule: Schedule, now: Date): Occurrence[] {
  const today = dateOf(now);
  const date = latestDateOf(schedule, today);
  if (!date || date === today) return [];
  const latest = occurrencesOn(history, date).findLast((one) => one.scheduleId === schedule.id);
  if (!latest || !isMissed(latest, now)) return [];

  const lastEntry = history.doses.byTime.at(-1);
  const movedOn = lastEntry && new Date(lastEntry.at) > latest.at;
  const lapsed =
    !nextDateOf(schedule, today) &&
    now.getTime() - latest.at.getTime() >= DAYS_KEPT_AFTER_LAST * DAY_MS;
  return movedOn || lapsed ? [] : [latest];
}

/** Unrecorded occurrences of earlier days that Today still shows. */
export function earlierOf(history: TreatmentHistory, now: Date): Occurrence[] {
  const stillDue = occurrencesOn(history, shiftDate(dateOf(now), -1)).filter(
    (occurrence) => statusOf(occurrence, now) === 'due',
  );
  const missed = history.schedules.flatMap((schedule) => latestIfMissed(history, schedule, now));
  return [...missed, ...stillDue].sort(inTimeOrder);
}

export const earlierOccurrences = (records: Records, now: Date) =>
  historiesOf(records)
    .flatMap((history) => earlierOf(history, now))
    .sort(inTimeOrder);
