import type { LocalDate } from '../calendar';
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

export interface Home {
  schedule: Schedule;
  from: LocalDate | null;
}

/** Where an early dose can go if its day has gone: its edited schedule, then the replacement. */
function newHomes(schedules: readonly Schedule[], dose: ScheduledDose): Home[] {
  const { date } = dose.occurrence;
  const homes: Home[] = [];
  const own = findById(schedules, dose.scheduleId);
  if (own && !fallsOn(versionOn(own, date), date)) {
    homes.push({ schedule: own, from: removedOn(own, date) });
  }
  if (own && !hasEnded(own, date)) return homes;

  const successor = schedules.find(
    (schedule) =>
      schedule !== own && schedule.createdAt >= dose.createdAt && addedOn(schedule) <= date,
  );
  if (successor && !isScheduledOn(successor, date)) {
    homes.push({ schedule: successor, from: addedOn(successor) });
  }
  return homes;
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
