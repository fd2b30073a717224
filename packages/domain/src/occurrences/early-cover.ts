import { dateOf, laterOf, shiftDate, type LocalDate } from '../calendar';
import type { ScheduledDose } from '../model/dose';
import type { Schedule } from '../model/schedule';
import { fallsOn, hasBegun, isScheduledOn, nextDateOf, versionsOf } from '../schedules/pattern';
import type { TreatmentHistory } from './history';
import { coverSameDay, survivingSchedule } from './same-day-cover';

/** The day of the edit that took a date out of a schedule. */
function removedOn(schedule: Schedule, date: LocalDate): LocalDate | null {
  const versions = versionsOf(schedule).filter((version) => hasBegun(version, date));
  const lastWithDate = versions.findLastIndex((version) => fallsOn(version, date));
  return versions[lastWithDate + 1]?.effectiveFrom ?? null;
}

/** Where an early dose belongs now that its day has gone: which schedule, and from when. */
function newHome(history: TreatmentHistory, dose: ScheduledDose) {
  const { date, recordedOn } = dose.occurrence;
  const own = survivingSchedule(history, dose);
  if (own) {
    if (isScheduledOn(own, date)) return null;
    return { schedule: own, from: laterOf(recordedOn, removedOn(own, date) ?? recordedOn) };
  }
  const successor = history.schedules.find(
    ({ id, createdAt }) =>
      id !== dose.scheduleId &&
      !dose.occurrence.alongside.includes(id) &&
      createdAt >= dose.createdAt &&
      dateOf(createdAt) <= date,
  );
  if (!successor || isScheduledOn(successor, date)) return null;
  return { schedule: successor, from: laterOf(recordedOn, dateOf(successor.createdAt)) };
}

function findEarlyCover(history: TreatmentHistory) {
  const cover = new Map<string, ScheduledDose>();
  for (const dose of history.doses.byOccurrence) {
    if (dose.occurrence.recordedOn >= dose.occurrence.date) continue;
    const home = newHome(history, dose);
    if (!home || !coverSameDay(history, dose.occurrence.date).loose.includes(dose)) continue;

    let date = nextDateOf(home.schedule, home.from);
    while (date) {
      const open = coverSameDay(history, date).slots.find(
        (slot) => slot.scheduleId === home.schedule.id && !slot.dose && !cover.has(slot.key),
      );
      if (open) cover.set(open.key, dose);
      date = open ? null : nextDateOf(home.schedule, shiftDate(date, 1));
    }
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
