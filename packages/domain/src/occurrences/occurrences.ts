import { HOUR_MS, shiftDate, type LocalDate } from '../calendar';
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

/** The pauses that an occurrence falls in: from the day of pausing to the moment of resuming. */
const pausesOver = ({ treatment, date, at }: Occurrence) =>
  treatment.pauses.filter(
    ({ from, resumed }) => from <= date && (!resumed || at.getTime() < Date.parse(resumed.at)),
  );

/** The day of resuming lists all of its occurrences, as the day of saving a schedule does. */
export const isListed = (occurrence: Occurrence) =>
  occurrence.dose !== null ||
  (occurrence.treatment.status === 'active' &&
    pausesOver(occurrence).every(({ resumed }) => resumed && resumed.date <= occurrence.date));

export const occurrencesOn = (history: TreatmentHistory, date: LocalDate) =>
  resolveDay(history, date).occurrences.filter(isListed);

export function statusOf({ dose, at }: Occurrence, now: Date): OccurrenceStatus {
  if (dose) return dose.status;
  if (now < at) return 'upcoming';
  return now.getTime() - at.getTime() < DUE_FOR_MS ? 'due' : 'overdue';
}

export const isMissed = (occurrence: Occurrence, now: Date) =>
  statusOf(occurrence, now) === 'overdue' &&
  wasForeseen(occurrence) &&
  pausesOver(occurrence).length === 0;

export const inTimeOrder = (a: Occurrence, b: Occurrence) =>
  compareText(a.date, b.date) || compareText(a.time, b.time);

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
  while (date) {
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
