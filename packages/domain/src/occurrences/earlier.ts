import { dateOf, laterOf, shiftDate, type LocalDate } from '../calendar';
import { LIMITS } from '../model/fields';
import type { Records } from '../model/records';
import type { Schedule } from '../model/schedule';
import { addedOn, isScheduledOn, nextDateOf } from '../schedules/pattern';
import { historiesOf, type TreatmentHistory } from './history';
import { inTimeOrder, isMissed, occurrencesOn, statusOf, type Occurrence } from './occurrences';

const DAYS_KEPT_AFTER_LAST = 7;

/** The schedule's latest date up to today, as far back as a missed one would still be shown. */
function latestDateOf(schedule: Schedule, today: LocalDate): LocalDate | null {
  const daysKept = nextDateOf(schedule, today) ? LIMITS.intervalDays : DAYS_KEPT_AFTER_LAST;
  const earliest = laterOf(addedOn(schedule), shiftDate(today, 1 - daysKept));
  for (let date = today; date >= earliest; date = shiftDate(date, -1)) {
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
  return lastEntry && new Date(lastEntry.at) > latest.at ? [] : [latest];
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
