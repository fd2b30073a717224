import { dateOf, datesBetween, shiftDate, type LocalDate } from '../calendar';
import { slotCoveredBy } from '../cover/cover';
import { historyOf, type TreatmentHistory } from '../history/history';
import { isScheduled, type DoseEntry } from '../model/dose';
import { dateSchema } from '../model/fields';
import { findById, type Records } from '../model/records';
import type { Schedule } from '../model/schedule';
import { keyOf, type OccurrenceRef } from '../patterns/slots';
import { datesFrom } from '../patterns/versions';
import { isOpen, occurrencesOn, type Occurrence } from './occurrences';

/** Ends a search that a wrong clock or an edited file would otherwise make endless. */
const MOST_DATES_SEARCHED = 1000;

/** The open occurrences from a date on, in time order, of some schedules or all. */
export function* openFrom(
  history: TreatmentHistory,
  from: LocalDate,
  schedules = history.schedules,
): Generator<Occurrence> {
  if (history.treatment.status !== 'active') return;
  let searched = 0;
  for (const date of datesFrom(schedules, from)) {
    if (++searched > MOST_DATES_SEARCHED) return;
    for (const occurrence of occurrencesOn(history, date)) {
      if (isOpen(occurrence) && findById(schedules, occurrence.scheduleId)) yield occurrence;
    }
  }
}

type Filter = (occurrence: Occurrence) => boolean;

function firstPassing(occurrences: Iterable<Occurrence>, passes: Filter = () => true) {
  for (const occurrence of occurrences) if (passes(occurrence)) return occurrence;
  return null;
}

/** A schedule's first open occurrence from a date on, however far away. */
export const nextUnrecordedOf = (
  history: TreatmentHistory,
  schedule: Schedule,
  from: LocalDate,
  passes?: Filter,
) => firstPassing(openFrom(history, from, [schedule]), passes);

/** The treatment's first open occurrence from a date on. */
export const nextUnrecorded = (history: TreatmentHistory, from: LocalDate, passes?: Filter) =>
  firstPassing(openFrom(history, from), passes);

export function occurrencesBetween(history: TreatmentHistory, from: LocalDate, to: LocalDate) {
  const occurrences: Occurrence[] = [];
  for (const date of datesBetween(from, to)) occurrences.push(...occurrencesOn(history, date));
  return occurrences;
}

export function findOccurrence(records: Records, ref: OccurrenceRef): Occurrence | null {
  const schedule = findById(records.schedules, ref.scheduleId);
  const treatment = findById(records.treatments, schedule?.treatmentId);
  // A ref can come from a link, and whatever is found here can end up stored on a dose.
  if (!treatment || !dateSchema.safeParse(ref.date).success) return null;
  const key = keyOf(ref);
  return occurrencesOn(historyOf(records, treatment), ref.date).find((o) => o.key === key) ?? null;
}

/** The occurrence that a dose stands for now, which an edit may have moved from its own. */
export function occurrenceCoveredBy(records: Records, dose: DoseEntry): Occurrence | null {
  const treatment = findById(records.treatments, dose.treatmentId);
  const slot = treatment && isScheduled(dose) && slotCoveredBy(historyOf(records, treatment), dose);
  return slot ? findOccurrence(records, slot) : null;
}

/** Past days, today and each schedule's next occurrence can be recorded; later ones not yet. */
export function isRecordable(records: Records, occurrence: Occurrence, now: Date): boolean {
  const today = dateOf(now);
  if (occurrence.date <= today || occurrence.dose) return true;
  const schedule = findById(records.schedules, occurrence.scheduleId);
  const history = historyOf(records, occurrence.treatment);
  const next = schedule && nextUnrecordedOf(history, schedule, shiftDate(today, 1));
  return next?.key === occurrence.key;
}
