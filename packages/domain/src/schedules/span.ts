import { earlierOf, laterOf, shiftDate, type LocalDate } from '../calendar';
import { edited, type Context } from '../change';
import { EARLIEST_DATE } from '../model/fields';
import type { Schedule } from '../model/schedule';
import { hasEnded, nextDateOf } from '../patterns/versions';
import { versionsBy } from './revise';

/** The day from which a schedule runs: its start date, or earlier if it was moved while running. */
export function beginningOf(schedule: Schedule, today: LocalDate): LocalDate {
  const { startDate } = schedule;
  if (startDate > today) return startDate;
  return earlierOf(startDate, nextDateOf(schedule, EARLIEST_DATE) ?? startDate);
}

/** Whether both run on some day, from `from` on. */
export function overlap(a: Schedule, b: Schedule, today: LocalDate, from = EARLIEST_DATE) {
  const first = laterOf(from, laterOf(beginningOf(a, today), beginningOf(b, today)));
  return !hasEnded(a, first) && !hasEnded(b, first);
}

/** Ends a schedule on the day before another starts, and remembers the end that it had. */
export function cutBefore(schedule: Schedule, start: LocalDate, context: Context): Schedule {
  const endDate = shiftDate(start, -1);
  // A later version that would start after this end goes, so that none ends before it starts.
  const versions = versionsBy(schedule, endDate);
  const last = versions.findLastIndex(({ startDate }) => startDate <= endDate);
  const rolledBack = schedule.startDate > endDate &&
    last >= 0 && { ...versions[last], earlierVersions: versions.slice(0, last) };
  const uncut = schedule.uncut ?? { endDate: schedule.endDate };
  return edited(schedule, { ...rolledBack, endDate, uncut }, context);
}

const follows = (later: Schedule, earlier: Schedule) =>
  earlier.id !== later.id && earlier.endDate === shiftDate(later.startDate, -1);

/** The schedules that end on the day before a planned one starts, and have not ended yet. */
export const replacedBy = (planned: Schedule, schedules: readonly Schedule[], today: LocalDate) =>
  planned.startDate >= today ? schedules.filter((other) => follows(planned, other)) : [];

const earlierEnd = (a: LocalDate | null, b: LocalDate | null) =>
  a && b ? earlierOf(a, b) : (a ?? b);

/** Lets a replaced schedule run on, up to `limit` or the end that it had before it was cut. */
export const runningOn = (schedule: Schedule, limit: LocalDate | null, context: Context) =>
  edited(schedule, { endDate: earlierEnd(limit, schedule.uncut?.endDate ?? null) }, context);

/** How far the schedules before a planned one could run without it. */
export function roomLeftBy(planned: Schedule, schedules: readonly Schedule[]): LocalDate | null {
  return schedules.some((other) => follows(other, planned)) ? planned.endDate : null;
}
