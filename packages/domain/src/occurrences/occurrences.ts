import { HOUR_MS, isAfterOnClock, shiftDate, type LocalDate } from '../calendar';
import type { ScheduledDose } from '../model/dose';
import type { Schedule } from '../model/schedule';
import type { Treatment } from '../model/treatment';
import { nextDateOf } from '../schedules/pattern';
import { compareText } from '../sorted';
import { earlyCover } from './early-cover';
import type { TreatmentHistory } from './history';
import { coverSameDay, type CoveredSlot } from './same-day-cover';
import { recordedKeyOf, wasForeseen } from './slots';

export interface Occurrence extends CoveredSlot {
  treatment: Treatment;
}

export type OccurrenceStatus = 'upcoming' | 'due' | 'overdue' | 'taken' | 'skipped';

export const LOOKAHEAD_DAYS = 30;
const DUE_FOR_MS = 4 * HOUR_MS;

/** One date in full, pauses aside: its occurrences, and its doses that cover no occurrence. */
export function resolveDay(history: TreatmentHistory, date: LocalDate) {
  const { slots, loose } = coverSameDay(history, date);
  const early = earlyCover(history);
  const { treatment } = history;
  return {
    occurrences: slots.map((slot): Occurrence => ({
      ...slot,
      treatment,
      dose: slot.dose ?? early.get(slot.key) ?? null,
    })),
    loose: loose.filter((dose) => ![...early.values()].includes(dose)),
  };
}

/** The key of the occurrence that a dose covers now, or of its own if it covers none. */
export function coveredKeyOf(history: TreatmentHistory, dose: ScheduledDose): string {
  const sameDay = coverSameDay(history, dose.occurrence.date).slots;
  return (
    sameDay.find((slot) => slot.dose?.id === dose.id)?.key ??
    [...earlyCover(history)].find(([, early]) => early.id === dose.id)?.[0] ??
    recordedKeyOf(dose)
  );
}

/** Whether it falls between the day of a pause and the moment of resuming. */
const wasPaused = (occurrence: Occurrence) =>
  occurrence.treatment.pauses.some(
    ({ from, resumed }) =>
      from <= occurrence.date && !(resumed && isAfterOnClock(occurrence, resumed)),
  );

/**
 * The day of resuming lists all of its occurrences, as the day of saving a schedule does. So does
 * what is left of the day before, for someone who resumes and then flies west.
 */
export const isListed = ({ dose, treatment, date, at }: Occurrence) =>
  dose !== null ||
  (treatment.status === 'active' &&
    treatment.pauses.every(
      ({ from, resumed }) =>
        date < from ||
        (resumed && (date >= resumed.date || at.getTime() >= Date.parse(resumed.at))),
    ));

export const occurrencesOn = (history: TreatmentHistory, date: LocalDate) =>
  resolveDay(history, date).occurrences.filter(isListed);

export function statusOf({ dose, at }: Occurrence, now: Date): OccurrenceStatus {
  if (dose) return dose.status;
  if (now < at) return 'upcoming';
  return now.getTime() - at.getTime() < DUE_FOR_MS ? 'due' : 'overdue';
}

export const isMissed = (occurrence: Occurrence, now: Date) =>
  statusOf(occurrence, now) === 'overdue' && wasForeseen(occurrence) && !wasPaused(occurrence);

export const inTimeOrder = (a: Occurrence, b: Occurrence) =>
  compareText(a.date, b.date) || compareText(a.time, b.time);

/** Ends a search that a wrong clock or an edited file would otherwise make endless. */
const MOST_DATES_SEARCHED = 1000;

type Filter = (occurrence: Occurrence) => boolean;

/** A schedule's first unrecorded occurrence from a date on, however far away. */
export function nextUnrecordedOf(
  history: TreatmentHistory,
  schedule: Schedule,
  from: LocalDate,
  passes: Filter = () => true,
): Occurrence | null {
  if (history.treatment.status !== 'active') return null;
  let date = nextDateOf(schedule, from);
  for (let searched = 0; date && searched < MOST_DATES_SEARCHED; searched++) {
    const found = occurrencesOn(history, date).find(
      (occurrence) =>
        occurrence.scheduleId === schedule.id && !occurrence.dose && passes(occurrence),
    );
    if (found) return found;
    date = nextDateOf(schedule, shiftDate(date, 1));
  }
  return null;
}

/** The treatment's first unrecorded occurrence from a date on. */
export const nextUnrecorded = (history: TreatmentHistory, from: LocalDate, passes?: Filter) =>
  history.schedules
    .flatMap((schedule) => nextUnrecordedOf(history, schedule, from, passes) ?? [])
    .sort(inTimeOrder)[0] ?? null;
