import { HOUR_MS, instantOf, isAfterOnClock, type LocalDate, type LocalTime } from '../calendar';
import { coverOn } from '../cover/cover';
import { perHistory, type TreatmentHistory } from '../history/history';
import { wasTakenOffSchedule } from '../history/lookups';
import type { ScheduledDose } from '../model/dose';
import type { DoseUnit } from '../model/fields';
import type { ScheduleVersion } from '../model/schedule';
import type { Treatment } from '../model/treatment';
import { amountAtTime, amountsOn } from '../patterns/amounts';
import { isWaived, wasForeseen, type Slot } from '../patterns/slots';
import { compareText } from '../sorted';

/** One scheduled time on one date, with its amount and the dose that covers it. */
export class Occurrence implements Slot {
  readonly scheduleId: string;
  readonly date: LocalDate;
  readonly time: LocalTime;
  readonly key: string;
  readonly version: ScheduleVersion;
  readonly dose: ScheduledDose | null;
  readonly amount: number;
  readonly unit: DoseUnit;
  readonly treatment: Treatment;

  constructor({ scheduleId, date, time, key, version, dose }: Slot, treatment: Treatment) {
    this.scheduleId = scheduleId;
    this.date = date;
    this.time = time;
    this.key = key;
    this.version = version;
    this.dose = dose;
    this.amount = amountAtTime(amountsOn(version, date), time);
    this.unit = version.unit;
    this.treatment = treatment;
  }

  /** Its instant in the current zone. Never stored, as occurrences are cached and zones change. */
  get at(): Date {
    return instantOf(this.date, this.time);
  }
}

/** `whilePaused`: earlier on the day of resuming. It can be recorded, but is never asked for. */
export type OccurrenceStatus = 'upcoming' | 'due' | 'overdue' | 'whilePaused' | 'taken' | 'skipped';

export const LOOKAHEAD_DAYS = 30;
const DUE_FOR_MS = 4 * HOUR_MS;

/** Whether it falls between the day of a pause and the moment of resuming. */
const wasPaused = (occurrence: Occurrence) =>
  occurrence.treatment.pauses.some(
    ({ from, resumed }) =>
      from <= occurrence.date && !(resumed && isAfterOnClock(occurrence, resumed)),
  );

/** What is left of the day before resuming is ahead too, for someone who then flies west. */
const isAfterResuming = (occurrence: Occurrence) =>
  occurrence.treatment.pauses.every(
    ({ from, resumed }) =>
      occurrence.date < from ||
      (resumed &&
        (occurrence.date >= resumed.date || occurrence.at.getTime() >= Date.parse(resumed.at))),
  );

/** The day of resuming lists all of its occurrences, as the day of saving a schedule does. */
const isListed = (occurrence: Occurrence) =>
  occurrence.dose !== null ||
  (occurrence.treatment.status === 'active' && isAfterResuming(occurrence));

const isWhilePaused = (occurrence: Occurrence) =>
  occurrence.treatment.pauses.some(
    ({ resumed }) => resumed?.date === occurrence.date && occurrence.time < resumed.time,
  );

/** Of a listed occurrence: whether it still asks to be recorded. */
export const isOpen = (occurrence: Occurrence) => !occurrence.dose && !isWhilePaused(occurrence);

/** One date in full, pauses aside: its occurrences, and its doses that cover no occurrence. */
export const resolveDay = perHistory((history, date: LocalDate) => {
  const { slots, otherDoses } = coverOn(history, date);
  const occurrences: Occurrence[] = [];
  for (const slot of slots) {
    const isSpent = () => slot.version.countsFrom === date || wasTakenOffSchedule(history, date);
    if (!slot.dose && isWaived(slot) && isSpent()) continue;
    occurrences.push(new Occurrence(slot, history.treatment));
  }
  return { occurrences, otherDoses };
});

export function occurrencesOn(history: TreatmentHistory, date: LocalDate): readonly Occurrence[] {
  const { occurrences } = resolveDay(history, date);
  const { status, pauses } = history.treatment;
  return status === 'active' && pauses.length === 0 ? occurrences : occurrences.filter(isListed);
}

export const isPastDue = ({ at }: Pick<Occurrence, 'at'>, now: Date) =>
  now.getTime() - at.getTime() >= DUE_FOR_MS;

export function statusOf(occurrence: Occurrence, now: Date): OccurrenceStatus {
  if (occurrence.dose) return occurrence.dose.status;
  if (isWhilePaused(occurrence)) return 'whilePaused';
  if (isPastDue(occurrence, now)) return 'overdue';
  return now < occurrence.at ? 'upcoming' : 'due';
}

/** Not from before its schedule was saved, nor from a pause. */
const canBeMissed = (occurrence: Occurrence) => wasForeseen(occurrence) && !wasPaused(occurrence);

export const isMissed = (occurrence: Occurrence, now: Date) =>
  statusOf(occurrence, now) === 'overdue' && canBeMissed(occurrence);

export const inTimeOrder = (a: Occurrence, b: Occurrence) =>
  compareText(a.date, b.date) || compareText(a.time, b.time);
