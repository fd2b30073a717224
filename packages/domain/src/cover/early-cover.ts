import { laterOf, type LocalDate } from '../calendar';
import { clockOf } from '../entry-time';
import { perHistory, type TreatmentHistory } from '../history/history';
import type { ScheduledDose } from '../model/dose';
import { findById } from '../model/records';
import type { Schedule } from '../model/schedule';
import { fallsOn } from '../patterns/pattern';
import type { Slot } from '../patterns/slots';
import {
  addedOn,
  datesFrom,
  firstOf,
  hasBegun,
  hasEnded,
  isScheduledOn,
  versionOn,
  versionsOf,
} from '../patterns/versions';
import { coverSameDay } from './same-day-cover';

/** Nobody takes more days' doses ahead than this, and it bounds the work for an edited file. */
const MOST_DATES_TRIED = 14;

/** The schedule as it stood on a date, before any later edit. */
function asOf(schedule: Schedule, date: LocalDate): Schedule {
  const begun = versionsOf(schedule).filter((version) => hasBegun(version, date));
  const last = begun.pop();
  return last === schedule ? schedule : { ...schedule, ...last, earlierVersions: begun };
}

/** The day of the edit that took a date out of a schedule. */
function removedOn(schedule: Schedule, date: LocalDate): LocalDate | null {
  const versions = versionsOf(asOf(schedule, date));
  const lastWithDate = versions.findLastIndex((version) => fallsOn(version, date));
  return versions[lastWithDate + 1]?.effectiveFrom ?? null;
}

interface Home {
  schedule: Schedule;
  from: LocalDate | null;
}

/** Where an early dose can go if its day has gone: its edited schedule, then the replacement. */
function newHomes(history: TreatmentHistory, dose: ScheduledDose): Home[] {
  const { date } = dose.occurrence;
  const homes: Home[] = [];
  const own = findById(history.schedules, dose.scheduleId);
  if (own && !fallsOn(versionOn(own, date), date)) {
    homes.push({ schedule: own, from: removedOn(own, date) });
  }
  if (own && !hasEnded(own, date)) return homes;

  const successor = history.schedules.find(
    (schedule) =>
      schedule !== own && schedule.createdAt >= dose.createdAt && addedOn(schedule) <= date,
  );
  if (successor && !isScheduledOn(successor, date)) {
    homes.push({ schedule: successor, from: addedOn(successor) });
  }
  return homes;
}

export interface EarlyCover {
  doseByKey: ReadonlyMap<string, ScheduledDose>;
  slotByDoseId: ReadonlyMap<string, Slot>;
}

/**
 * A dose taken early, for a day that an edit then removed, covers the schedule's first open
 * occurrence from the day of that edit on. Edits made after the dose's own day do not move it.
 */
export const earlyCover = perHistory<void, EarlyCover>((history) => {
  const doseByKey = new Map<string, ScheduledDose>();
  const slotByDoseId = new Map<string, Slot>();

  function firstOpenSlot(dose: ScheduledDose, { schedule, from }: Home) {
    const takenOn = clockOf(dose).date;
    const dates = datesFrom([asOf(schedule, dose.occurrence.date)], laterOf(takenOn, from ?? ''));
    for (const date of firstOf(dates, MOST_DATES_TRIED)) {
      const slots = coverSameDay(history, date).slots.filter((s) => s.scheduleId === schedule.id);
      const open = slots.find((slot) => !slot.dose && !doseByKey.has(slot.key));
      if (open || slots.length === 0) return open ?? [];
    }
    return [];
  }

  for (const dose of history.doses.takenEarly) {
    const homes = newHomes(history, dose);
    if (homes.length === 0) continue;
    if (!coverSameDay(history, dose.occurrence.date).otherDoses.includes(dose)) continue;
    const [slot] = homes.flatMap((home) => firstOpenSlot(dose, home));
    if (!slot) continue;
    doseByKey.set(slot.key, dose);
    slotByDoseId.set(dose.id, { ...slot, dose });
  }
  return { doseByKey, slotByDoseId };
});
