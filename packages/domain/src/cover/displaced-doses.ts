import { laterOf, shiftDate, type LocalDate } from '../calendar';
import { editsOf } from '../edit-log';
import { clockOf } from '../entry-time';
import type { TreatmentHistory } from '../history/history';
import type { ScheduledDose } from '../model/dose';
import { findById } from '../model/records';
import type { Schedule } from '../model/schedule';
import { fallsOn } from '../patterns/pattern';
import {
  addedOn,
  hasBegun,
  hasEnded,
  isScheduledOn,
  versionOn,
  versionsOf,
} from '../patterns/versions';
import { sharedStart } from '../sorted';

/** The schedule as it stood on a date, before any later edit. */
export function asOf(schedule: Schedule, date: LocalDate): Schedule {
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

/** An edit's day by the dose's own clock, so that travel never changes what the dose covers. */
const dayWhereTaken = ({ utcOffset }: ScheduledDose, at: string) => clockOf({ at, utcOffset }).date;

export interface Home {
  schedule: Schedule;
  from: LocalDate | null;
}

/** The last day, since a dose was taken, whose plan lacked the dose's date. */
function lastDayWithout(schedule: Schedule, dose: ScheduledDose): LocalDate | null {
  const { date } = dose.occurrence;
  for (let day = date; ;) {
    const version = versionOn(schedule, day);
    if (!fallsOn(version, date)) return day;
    if (!version.effectiveFrom || version.effectiveFrom <= clockOf(dose).date) return null;
    if (version.effectiveFrom > day) return null;
    day = shiftDate(version.effectiveFrom, -1);
  }
}

/**
 * The day of an edit of the dates, between a dose and its day, that met another edit of the plan.
 * A version may be gone since, so only the log tells that the dose can have lost its day to it.
 */
function overruledOn(schedule: Schedule, dose: ScheduledDose): LocalDate | null {
  const since = editsOf(schedule).filter(
    ({ at, fields }) =>
      at > dose.createdAt && fields?.some((one) => one === 'dates' || one === 'dosage'),
  );
  const moved = since.find(({ fields }) => fields?.includes('dates'));
  const other = since.find((edit) => edit !== moved);
  if (!moved || !other || dayWhereTaken(dose, laterOf(moved.at, other.at)) > dose.occurrence.date)
    return null;
  return dayWhereTaken(dose, moved.at);
}

/**
 * An end that was set between a dose and its day leaves it the days before: from that edit on if the
 * end took its day, and else from the day taken, as a merge can misdate the edit that did.
 */
function firstDayBeforeEnd(schedule: Schedule, dose: ScheduledDose): LocalDate | null {
  const { date } = dose.occurrence;
  const edit = editsOf(schedule).find(
    ({ at, fields }) => at > dose.createdAt && fields?.includes('endDate'),
  );
  if (!edit || dayWhereTaken(dose, edit.at) > date) return null;
  return hasEnded(schedule, date) ? dayWhereTaken(dose, edit.at) : clockOf(dose).date;
}

const homeFrom = (schedule: Schedule, from: LocalDate | null) => (from ? [{ schedule, from }] : []);

function homesAfterEdit(schedule: Schedule, dose: ScheduledDose): Home[] {
  const lastDay = lastDayWithout(schedule, dose);
  const overruled = homeFrom(schedule, overruledOn(schedule, dose));
  if (!lastDay) return overruled;
  return [
    { schedule, from: removedOn(asOf(schedule, lastDay), dose.occurrence.date) },
    ...overruled,
  ];
}

/**
 * Where an early dose can go that covers nothing on its day, best first: its edited schedule, those
 * that replace it, and what is left of it before its end. A merge can close any of these, so all are
 * listed. It can also bring the day back, with no place for the dose.
 */
function newHomes(schedules: readonly Schedule[], dose: ScheduledDose): Home[] {
  const { date } = dose.occurrence;
  const own = findById(schedules, dose.scheduleId);
  const homes = own ? homesAfterEdit(own, dose) : [];
  if (own && !own.endDate) return homes;

  const hasLostDay = !own || hasEnded(own, date) || homes.length > 0;
  const successors = schedules.filter(
    (schedule) =>
      schedule !== own &&
      (hasLostDay || hasEnded(own, schedule.startDate)) &&
      schedule.createdAt >= dose.createdAt &&
      addedOn(schedule) <= date &&
      !isScheduledOn(schedule, date),
  );
  return [
    ...homes,
    ...successors.flatMap((schedule) => homeFrom(schedule, addedOn(schedule))),
    ...(own && hasLostDay ? homeFrom(own, firstDayBeforeEnd(own, dose)) : []),
  ];
}

interface Search {
  among: readonly ScheduledDose[];
  displaced: { dose: ScheduledDose; homes: Home[] }[];
}
const lastSearches = new WeakMap<readonly Schedule[], Search>();

/** The early doses whose day has gone. After a save, only those that it changed are looked at. */
export function displacedDoses({ schedules, doses: { takenEarly } }: TreatmentHistory) {
  const last = lastSearches.get(schedules) ?? { among: [], displaced: [] };
  const known = sharedStart(last.among, takenEarly);
  const changed = new Set(last.among.slice(known));
  const displaced = takenEarly
    .slice(known)
    .map((dose) => ({ dose, homes: newHomes(schedules, dose) }))
    .filter(({ homes }) => homes.length > 0);
  const kept = last.displaced.filter(({ dose }) => !changed.has(dose));
  const search = { among: takenEarly, displaced: [...kept, ...displaced] };
  lastSearches.set(schedules, search);
  return search.displaced;
}
