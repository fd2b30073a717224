import { dateOf, datesBetween, instantOf, shiftDate, type LocalDate } from '../calendar';
import type { DoseEntry } from '../model/dose';
import { dateSchema } from '../model/fields';
import { findById, type Records } from '../model/records';
import { byEntryTime, entriesFrom } from '../sorted';
import { earlierOf } from './earlier';
import { historiesOf, historyOf, type TreatmentHistory } from './history';
import {
  inTimeOrder,
  isListed,
  LOOKAHEAD_DAYS,
  nextUnrecorded,
  nextUnrecordedOf,
  occurrencesOn,
  resolveDay,
  type Occurrence,
} from './occurrences';
import { keyOf, type OccurrenceRef } from './slots';

export interface DayAgenda {
  occurrences: Occurrence[];
  /** One-off doses, and doses whose occurrence is no longer scheduled. */
  otherDoses: DoseEntry[];
}

export function agendaFor(records: Records, date: LocalDate): DayAgenda {
  const days = historiesOf(records).map((history) => resolveDay(history, date));
  const midnight = (day: LocalDate) => instantOf(day, '00:00');
  const entries = entriesFrom(records.doses, midnight(date), midnight(shiftDate(date, 1)));
  return {
    occurrences: days.flatMap((day) => day.occurrences.filter(isListed)).sort(inTimeOrder),
    otherDoses: [
      ...entries.filter((dose) => dose.oneOff),
      ...days.flatMap((day) => day.loose),
    ].sort(byEntryTime),
  };
}

/** The first unrecorded occurrence of any treatment from a date on. */
export const nextOnAgenda = (records: Records, from: LocalDate) =>
  historiesOf(records)
    .flatMap((history) => nextUnrecorded(history, from) ?? [])
    .sort(inTimeOrder)[0] ?? null;

/** Today and the 30 days after it. */
export const lookAhead = (history: TreatmentHistory, today: LocalDate) =>
  datesBetween(today, shiftDate(today, LOOKAHEAD_DAYS)).flatMap((date) =>
    occurrencesOn(history, date),
  );

export function findOccurrence(records: Records, ref: OccurrenceRef): Occurrence | null {
  const schedule = findById(records.schedules, ref.scheduleId);
  const treatment = findById(records.treatments, schedule?.treatmentId);
  // A ref can come from a link, and whatever is found here can end up stored on a dose.
  if (!treatment || !dateSchema.safeParse(ref.date).success) return null;
  const key = keyOf(ref);
  return occurrencesOn(historyOf(records, treatment), ref.date).find((o) => o.key === key) ?? null;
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

/** The unrecorded occurrence, on Today or tomorrow, that a one-off dose may really be for. */
export function occurrenceToOffer(history: TreatmentHistory, now: Date): Occurrence | null {
  const today = dateOf(now);
  const distance = ({ at }: Occurrence) => Math.abs(at.getTime() - now.getTime());
  const nearest = (list: Occurrence[]) =>
    list.filter(({ dose }) => !dose).sort((a, b) => distance(a) - distance(b))[0];
  return (
    nearest([...earlierOf(history, now), ...occurrencesOn(history, today)]) ??
    nearest(occurrencesOn(history, shiftDate(today, 1))) ??
    null
  );
}
