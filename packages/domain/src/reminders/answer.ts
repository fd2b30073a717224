// What a reminder's buttons do.
import { startOfSecond } from 'date-fns/startOfSecond';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../calendar';
import { accept, type Command } from '../change';
import { closeDoseTo } from '../doses/guards';
import { futureProblem } from '../entry-time';
import type { Records } from '../model/records';
import type { Occurrence } from '../occurrences/occurrences';
import { findOccurrence } from '../occurrences/search';
import { keyOf, type OccurrenceRef } from '../patterns/slots';
import { isSnoozedPast, validSnoozes, type Reminder } from './reminder';

const FRESH_FOR_MS = 4 * HOUR_MS;
const ON_TIME_MS = 3 * MINUTE_MS;

export interface Arrival {
  reminder: Reminder;
  shownAt: Date;
}

export const cameLate = ({ reminder, shownAt }: Arrival) =>
  shownAt.getTime() - reminder.at.getTime() > ON_TIME_MS;

/** The occurrences that a reminder stands for, recorded or not, less any that are no longer scheduled. */
export const occurrencesOfReminder = (records: Records, { doses }: Reminder) =>
  doses.flatMap((dose) => findOccurrence(records, dose) ?? []);

/** Whether Taken has to open the sheet, as recording these doses unseen could book them wrongly. */
export function needsSheet(
  records: Records,
  { reminder, shownAt }: Arrival,
  unrecorded: readonly Occurrence[],
  now: Date,
): boolean {
  // The two differ for a late alarm, and after travel.
  const since = Math.min(reminder.at.getTime(), shownAt.getTime());
  const isAsReminded = ({ key, amount, unit }: Occurrence) =>
    reminder.doses.some(
      (dose) => keyOf(dose) === key && dose.amount === amount && dose.unit === unit,
    );
  return (
    now.getTime() - since > FRESH_FOR_MS ||
    unrecorded.some(
      (one) => !isAsReminded(one) || futureProblem(one.at, now) || closeDoseTo(records, one, now),
    )
  );
}

/** Moves no dose and changes no status. A snooze that is running is left as it is. */
export const snoozeDoses =
  (refs: readonly OccurrenceRef[]): Command =>
  (records, { now }) => {
    const { settings } = records;
    // In whole seconds, which is all that iOS keeps of a time.
    const until = startOfSecond(
      now.getTime() + settings.reminderInterval * MINUTE_MS,
    ).toISOString();
    const added = refs
      .filter((ref) => !isSnoozedPast(records, ref, now, now))
      .map(({ date, time, scheduleId }) => ({ date, time, scheduleId, until }));
    // One that has run out is kept for a day, since it stood in for its dose's follow-up.
    const kept = validSnoozes(records, now).filter(
      (old) =>
        now.getTime() - Date.parse(old.until) < DAY_MS &&
        !added.some((snooze) => keyOf(snooze) === keyOf(old)),
    );
    return accept({ settings: { ...settings, snoozes: [...kept, ...added] } });
  };
