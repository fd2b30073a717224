import { earlierOf, shiftDate, type LocalDate } from '../calendar';
import type { Schedule, ScheduleVersion } from '../model/schedule';
import { firstIndexWhere } from '../sorted';
import { fallsOn, firstDateFrom, lastDateUpTo } from './pattern';

export const versionsOf = (schedule: Schedule): ScheduleVersion[] => [
  ...schedule.earlierVersions,
  schedule,
];

/** The local date on which the schedule was first saved. */
export const addedOn = (schedule: Schedule) => (schedule.earlierVersions[0] ?? schedule).saved.date;

export const hasBegun = (version: ScheduleVersion, date: LocalDate) =>
  version.effectiveFrom === null || version.effectiveFrom <= date;

const versionAt = (schedule: Schedule, index: number): ScheduleVersion =>
  schedule.earlierVersions[index] ?? schedule;

function indexOn(schedule: Schedule, date: LocalDate): number {
  const { earlierVersions } = schedule;
  if (hasBegun(schedule, date)) return earlierVersions.length;
  return Math.max(0, firstIndexWhere(earlierVersions, (version) => !hasBegun(version, date)) - 1);
}

export const versionOn = (schedule: Schedule, date: LocalDate) =>
  versionAt(schedule, indexOn(schedule, date));

export const hasEnded = (schedule: Pick<Schedule, 'endDate'>, date: LocalDate) =>
  schedule.endDate !== null && schedule.endDate < date;

export const isScheduledOn = (schedule: Schedule, date: LocalDate) =>
  !hasEnded(schedule, date) && fallsOn(versionOn(schedule, date), date);

/** The first date from `from` on that has occurrences, however far away. */
export function nextDateOf(schedule: Schedule, from: LocalDate): LocalDate | null {
  const current = schedule.earlierVersions.length;
  for (let index = indexOn(schedule, from), start = from; !hasEnded(schedule, start); index++) {
    const date = firstDateFrom(versionAt(schedule, index), start);
    const handover = index < current ? versionAt(schedule, index + 1).effectiveFrom : null;
    if (handover === null || date < handover) return hasEnded(schedule, date) ? null : date;
    start = handover;
  }
  return null;
}

/** The last date up to `upTo` that has occurrences. */
export function previousDateOf(schedule: Schedule, upTo: LocalDate): LocalDate | null {
  let end = earlierOf(upTo, schedule.endDate ?? upTo);
  for (let index = indexOn(schedule, end); ; index--) {
    const version = versionAt(schedule, index);
    const date = lastDateUpTo(version, end);
    if (index === 0 || version.effectiveFrom === null) return date;
    if (date && date >= version.effectiveFrom) return date;
    end = shiftDate(version.effectiveFrom, -1);
  }
}

/** The dates from `from` on that have occurrences in any of the schedules. They may never end. */
export function* datesFrom(schedules: readonly Schedule[], from: LocalDate) {
  const firstFrom = (start: LocalDate) =>
    schedules.flatMap((schedule) => nextDateOf(schedule, start) ?? []).sort()[0];
  for (let date = firstFrom(from); date; date = firstFrom(shiftDate(date, 1))) yield date;
}

/** The dates up to `upTo` that have occurrences in any of the schedules, latest first. */
export function* datesBackFrom(schedules: readonly Schedule[], upTo: LocalDate) {
  const lastUpTo = (end: LocalDate) =>
    schedules
      .flatMap((schedule) => previousDateOf(schedule, end) ?? [])
      .sort()
      .at(-1);
  for (let date = lastUpTo(upTo); date; date = lastUpTo(shiftDate(date, -1))) yield date;
}

/** The first `count` of some dates. */
export function firstOf(dates: Iterable<LocalDate>, count: number): LocalDate[] {
  const first: LocalDate[] = [];
  for (const date of dates) if (first.push(date) >= count) break;
  return first;
}
