import { laterOf, shiftDate, type LocalDate } from '../calendar';
import type { ScheduledDose } from '../model/dose';
import { findById } from '../model/records';
import type { Schedule } from '../model/schedule';
import {
  addedOn,
  fallsOn,
  hasBegun,
  hasEnded,
  isScheduledOn,
  nextDateOf,
  versionOn,
  versionsOf,
} from '../schedules/pattern';
import type { TreatmentHistory } from './history';
import { coverSameDay } from './same-day-cover';

/** The day of the edit that took a date out of a schedule. */
function removedOn(schedule: Schedule, date: LocalDate): LocalDate | null {
  const versions = versionsOf(schedule).filter((version) => hasBegun(version, date));
  const lastWithDate = versions.findLastIndex((version) => fallsOn(version, date));
  return versions[lastWithDate + 1]?.effectiveFrom ?? null;
}

interface Home {
  schedule: Schedule;
  from: LocalDate;
}

/** Where an early dose can go if its day has gone: its edited schedule, then the replacement. */
function newHomes(history: TreatmentHistory, dose: ScheduledDose): Home[] {
  const { date, recordedOn } = dose.occurrence;
  const homes: Home[] = [];
  const own = findById(history.schedules, dose.scheduleId);
  if (own && !fallsOn(versionOn(own, date), date)) {
    homes.push({ schedule: own, from: laterOf(recordedOn, removedOn(own, date) ?? recordedOn) });
  }
  if (own && !hasEnded(own, date)) return homes;

  const successor = history.schedules.find(
    (schedule) =>
      schedule !== own && schedule.createdAt >= dose.createdAt && addedOn(schedule) <= date,
  );
  if (successor && !isScheduledOn(successor, date)) {
    homes.push({ schedule: successor, from: laterOf(recordedOn, addedOn(successor)) });
  }
  return homes;
}

function findEarlyCover(history: TreatmentHistory) {
  const cover = new Map<string, ScheduledDose>();
  const firstOpenKey = ({ schedule, from }: Home) => {
    let date = nextDateOf(schedule, from);
    while (date) {
      const open = coverSameDay(history, date).slots.find(
        (slot) => slot.scheduleId === schedule.id && !slot.dose && !cover.has(slot.key),
      );
      if (open) return [open.key];
      date = nextDateOf(schedule, shiftDate(date, 1));
    }
    return [];
  };

  for (const dose of history.doses.recordedEarly) {
    const homes = newHomes(history, dose);
    if (homes.length === 0 || !coverSameDay(history, dose.occurrence.date).loose.includes(dose))
      continue;
    const [key] = homes.flatMap(firstOpenKey);
    if (key) cover.set(key, dose);
  }
  return cover;
}

const covers = new WeakMap<TreatmentHistory, ReadonlyMap<string, ScheduledDose>>();

/**
 * A dose recorded early, for a day that an edit then removed, covers the schedule's first open
 * occurrence from the day of that edit on. Maps those occurrences' keys to their doses.
 */
export function earlyCover(history: TreatmentHistory) {
  const cover = covers.get(history) ?? findEarlyCover(history);
  covers.set(history, cover);
  return cover;
}
