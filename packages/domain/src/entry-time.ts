import { subYears } from 'date-fns/subYears';

import { instantOf, MINUTE_MS, utcOffsetAt, wallClockOf, type WallClock } from './calendar';
import type { Treatment } from './model/treatment';
import type { Problem } from './problems';

const CLOCK_TOLERANCE_MS = 5 * MINUTE_MS;

export const futureProblem = (at: Date, now: Date): Problem | null =>
  at.getTime() - now.getTime() > CLOCK_TOLERANCE_MS ? { code: 'futureTime' } : null;

export const earliestDoseTime = (treatment: Treatment) =>
  subYears(new Date(treatment.createdAt), 1);

export function doseTimeProblem(at: Date, treatment: Treatment | undefined, now: Date) {
  const tooOld = treatment && at < earliestDoseTime(treatment);
  return tooOld ? ({ code: 'tooLongAgo' } satisfies Problem) : futureProblem(at, now);
}

export interface EntryTime {
  at: string;
  utcOffset?: number;
}

/** What the clock showed where the entry was made. */
export const clockOf = ({ at, utcOffset }: EntryTime) => wallClockOf(new Date(at), utcOffset);

/** Whether the clock here showed another time than the entry does. */
export const isFromElsewhere = ({ at, utcOffset }: EntryTime) =>
  utcOffset !== undefined && utcOffset !== utcOffsetAt(new Date(at));

const foreignOffsetOf = (entry?: EntryTime | null) =>
  entry && isFromElsewhere(entry) ? entry.utcOffset : undefined;

/** A picked time is read on the clock that its form shows: the edited entry's, or else the local one. */
export function instantOnClock({ date, time }: WallClock, entry?: EntryTime | null): Date {
  const offset = foreignOffsetOf(entry);
  if (offset === undefined) return instantOf(date, time);
  return new Date(Date.parse(`${date}T${time}Z`) - offset * MINUTE_MS);
}

/** The time fields of a new entry, or of one whose time is corrected: that stays where it was made. */
export const entryTime = (at: Date, corrected?: EntryTime | null): EntryTime => ({
  at: at.toISOString(),
  utcOffset: foreignOffsetOf(corrected) ?? utcOffsetAt(at),
});
