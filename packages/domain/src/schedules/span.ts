// The days over which a schedule runs, and how they are cut short or given back.
import { earlierOf, laterOf, shiftDate, type LocalDate } from '../calendar';
import { edited, type Context } from '../change';
import { EARLIEST_DATE } from '../model/fields';
import type { Schedule } from '../model/schedule';
import { hasEnded, versionOn, versionsOf } from '../patterns/versions';
import { versionsBy } from './revise';

/** For each version that ran by `lastDay`, the first and last day on which it did. */
function runsUpTo(schedule: Schedule, lastDay: LocalDate) {
  const runs = versionsOf(schedule).map((version, index, versions) => {
    const handover = versions[index + 1]?.effectiveFrom;
    return {
      index,
      from: laterOf(version.startDate, version.effectiveFrom ?? EARLIEST_DATE),
      to: handover ? earlierOf(shiftDate(handover, -1), lastDay) : lastDay,
    };
  });
  return runs.filter(({ from, to }) => from <= to);
}

/** The day from which a schedule runs: its start date, or earlier if it was moved while running. */
export function beginningOf(schedule: Schedule, today: LocalDate): LocalDate {
  const { startDate } = versionOn(schedule, today);
  return startDate > today ? startDate : (runsUpTo(schedule, today)[0]?.from ?? startDate);
}

export const hasRunBy = (schedule: Schedule, date: LocalDate) =>
  runsUpTo(schedule, date).length > 0;

/** Ends a schedule before a date, and remembers the end that it had. Null if it never ran by then. */
export function cutBefore(schedule: Schedule, date: LocalDate, context: Context): Schedule | null {
  const last = runsUpTo(schedule, shiftDate(date, -1)).at(-1);
  if (!last) return null;
  // Later versions that would start after this end go, so that none ends before it starts.
  const versions = versionsBy(schedule, last.to);
  const rolledBack = schedule.startDate > last.to && {
    ...versions[last.index],
    earlierVersions: versions.slice(0, last.index),
  };
  const uncut = schedule.uncut ?? { endDate: schedule.endDate };
  return edited(schedule, { ...rolledBack, endDate: last.to, uncut }, context);
}

/** The schedules that end on the day before a planned one starts. */
export function replacedBy(planned: Schedule, schedules: readonly Schedule[], today: LocalDate) {
  if (planned.startDate < today) return [];
  const eve = shiftDate(planned.startDate, -1);
  return schedules.filter(({ id, endDate }) => id !== planned.id && endDate === eve);
}

const earlierEnd = (a: LocalDate | null, b: LocalDate | null) =>
  a && b ? earlierOf(a, b) : (a ?? b);

/** Lets a replaced schedule run on, up to `limit` or the end that it had before it was cut. */
export const runningOn = (schedule: Schedule, limit: LocalDate | null, context: Context) =>
  edited(schedule, { endDate: earlierEnd(limit, schedule.uncut?.endDate ?? null) }, context);

/** How far the schedules before a planned one could run without it: up to any that follows it. */
export const roomLeftBy = (planned: Schedule, schedules: readonly Schedule[]): LocalDate | null =>
  schedules
    .filter(({ startDate }) => hasEnded(planned, startDate))
    .map(({ startDate }) => shiftDate(startDate, -1))
    .sort()[0] ?? null;
