import { daysBetween, laterOf, shiftDate, weekdayOf, type LocalDate } from '../calendar';
import type { Regimen, Schedule, ScheduleVersion } from '../model/schedule';

/** How many days the pattern takes to repeat. */
export function cycleDays({ pattern, intervalDays }: Regimen): number {
  if (pattern === 'everyNDays') return intervalDays ?? 1;
  return pattern === 'daily' ? 1 : 7;
}

export const dosesPerCycle = ({ pattern, times, weekdays }: Regimen) =>
  times.length * (pattern === 'weekdays' ? weekdays.length : 1);

export function fallsOn(regimen: Regimen, date: LocalDate): boolean {
  if (date < regimen.startDate) return false;
  if (regimen.pattern === 'daily') return true;
  if (regimen.pattern === 'weekdays') return regimen.weekdays.includes(weekdayOf(date));
  return daysBetween(regimen.startDate, date) % cycleDays(regimen) === 0;
}

function firstDateFrom(regimen: Regimen, from: LocalDate): LocalDate {
  const date = laterOf(from, regimen.startDate);
  if (regimen.pattern === 'weekdays') {
    const waits = regimen.weekdays.map((weekday) => (weekday - weekdayOf(date) + 7) % 7);
    return shiftDate(date, Math.min(...waits));
  }
  const cycle = cycleDays(regimen);
  return shiftDate(date, (cycle - (daysBetween(regimen.startDate, date) % cycle)) % cycle);
}

export const versionsOf = (schedule: Schedule): ScheduleVersion[] => [
  ...schedule.earlierVersions,
  schedule,
];

/** The local date on which the schedule was first saved. */
export const addedOn = (schedule: Schedule) => (schedule.earlierVersions[0] ?? schedule).saved.date;

export const hasBegun = (version: ScheduleVersion, date: LocalDate) =>
  version.effectiveFrom === null || version.effectiveFrom <= date;

export function versionOn(schedule: Schedule, date: LocalDate): ScheduleVersion {
  if (hasBegun(schedule, date)) return schedule;
  return schedule.earlierVersions.findLast((version) => hasBegun(version, date)) ?? schedule;
}

export const hasEnded = (schedule: Pick<Schedule, 'endDate'>, date: LocalDate) =>
  schedule.endDate !== null && schedule.endDate < date;

export const isScheduledOn = (schedule: Schedule, date: LocalDate) =>
  !hasEnded(schedule, date) && fallsOn(versionOn(schedule, date), date);

/** The first date from `from` on that has occurrences, however far away. */
export function nextDateOf(schedule: Schedule, from: LocalDate): LocalDate | null {
  if (hasEnded(schedule, from)) return null;
  const date = firstDateFrom(versionOn(schedule, from), from);
  const handover = versionsOf(schedule).find((version) => !hasBegun(version, from))?.effectiveFrom;
  if (handover && date >= handover) return nextDateOf(schedule, handover);
  return hasEnded(schedule, date) ? null : date;
}

/** The first `count` dates from `from` on that have occurrences. */
export function nextDatesOf(schedule: Schedule, from: LocalDate, count: number): LocalDate[] {
  const date = count > 0 ? nextDateOf(schedule, from) : null;
  return date ? [date, ...nextDatesOf(schedule, shiftDate(date, 1), count - 1)] : [];
}
