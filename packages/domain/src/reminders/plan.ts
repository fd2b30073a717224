import { dateOf, DAY_MS, MINUTE_MS, shiftDate, type LocalDate } from '../calendar';
import { historiesOf } from '../history/history';
import { findById, type Records } from '../model/records';
import { occurrencesOn, type Occurrence } from '../occurrences/occurrences';
import { findOccurrence } from '../occurrences/search';
import { wasForeseen } from '../patterns/slots';
import { datesFrom } from '../patterns/versions';
import {
  isSnoozedPast,
  remainderOf,
  reminderId,
  remindingSchedules,
  validSnoozes,
  wantsReminder,
  type Reminder,
} from './reminder';

/** Reaches the next dose of the slowest pattern. */
const PLAN_DAYS = 366;
const FOLLOW_UPS_FOR_MS = 2 * DAY_MS;
/** An alarm that has not come after this long never will. */
const LATE_FOR_MS = DAY_MS;

export interface ReminderPlan {
  /** Soonest first. */
  reminders: Reminder[];
  /** The last day with a reminder before any dose goes without one. */
  reachesUntil: LocalDate | null;
}

interface Prompt {
  at: Date;
  occurrence: Occurrence;
}

const soonestFirst = (a: { at: Date }, b: { at: Date }) => a.at.getTime() - b.at.getTime();

/** Doses of one minute that are prompted for at one instant share a reminder. */
function gather(kind: Reminder['kind'], prompts: Prompt[]): Reminder[] {
  const reminders = new Map<string, Reminder>();
  for (const { at, occurrence } of prompts) {
    const { scheduleId, date, time, amount, unit } = occurrence;
    const dose = { date, time, scheduleId, amount, unit };
    const reminder: Reminder = { kind, at, doses: [dose] };
    const shared = reminders.get(reminderId(reminder));
    if (shared) shared.doses.push(dose);
    else reminders.set(reminderId(reminder), reminder);
  }
  return [...reminders.values()].sort(soonestFirst);
}

/** Whole days of doses from yesterday on, until there is one more minute than the plan can hold. */
function dosesAhead(records: Records, now: Date, capacity: number, lastDay: LocalDate) {
  const yesterday = shiftDate(dateOf(now), -1);
  const schedules = remindingSchedules(records, yesterday);
  const histories = historiesOf(records).filter((history) =>
    history.schedules.some(({ id }) => findById(schedules, id)),
  );
  const prompts: Prompt[] = [];
  const minutes = new Set<number>();
  for (const date of datesFrom(schedules, yesterday)) {
    for (const occurrence of histories.flatMap((history) => occurrencesOn(history, date))) {
      if (!wantsReminder(records, occurrence)) continue;
      const { at } = occurrence;
      prompts.push({ at, occurrence });
      if (at > now) minutes.add(at.getTime());
    }
    if (minutes.size > capacity || date > lastDay) break;
  }
  return prompts;
}

/** A dose that had no reminder gets no follow-up, and a snooze takes the place of one. */
function followUpsOf(records: Records, prompts: Prompt[], now: Date): Prompt[] {
  const { followUps, reminderInterval } = records.settings;
  if (!followUps) return [];
  return prompts
    .filter(
      ({ at, occurrence }) =>
        wasForeseen(occurrence) && !isSnoozedPast(records, occurrence, at, now),
    )
    .map(({ at, occurrence }) => ({
      at: new Date(at.getTime() + reminderInterval * MINUTE_MS),
      occurrence,
    }));
}

const snoozesOf = (records: Records, now: Date): Prompt[] =>
  validSnoozes(records, now).flatMap((snooze) => {
    const occurrence = findOccurrence(records, snooze);
    const wanted = occurrence && wantsReminder(records, occurrence);
    return wanted ? { at: new Date(snooze.until), occurrence } : [];
  });

/** Android can deliver long after the time, so what is still pending then has yet to be seen. */
const stillAwaited = (records: Records, pending: readonly Reminder[], now: Date) =>
  pending
    .filter(({ at }) => at <= now && now.getTime() - at.getTime() < LATE_FOR_MS)
    .flatMap((reminder) => remainderOf(records, reminder, now) ?? []);

/**
 * The `capacity` reminders that matter most, given those that are `pending` with the system. A
 * closed app cannot add more, so the first dose left out gets one that asks for it to be opened.
 */
export function planReminders(
  records: Records,
  now: Date,
  capacity: number,
  pending: readonly Reminder[] = [],
): ReminderPlan {
  const lastDay = shiftDate(dateOf(now), PLAN_DAYS);
  const isAhead = ({ at }: Prompt) => at > now;
  const isSoon = ({ at }: { at: Date }) => at.getTime() - now.getTime() <= FOLLOW_UPS_FOR_MS;

  const prompts = dosesAhead(records, now, capacity, lastDay);
  const due = gather('due', prompts.filter(isAhead));
  const byPriority = [
    ...stillAwaited(records, pending, now),
    ...gather('snooze', snoozesOf(records, now).filter(isAhead)),
    ...due.filter(isSoon),
    ...gather('followUp', followUpsOf(records, prompts.filter(isSoon), now).filter(isAhead)),
    ...due.filter((reminder) => !isSoon(reminder) && reminder.doses[0].date <= lastDay),
  ];
  const planned = new Set(byPriority.slice(0, capacity));

  const lastCovered = due.findLast((reminder) => planned.has(reminder));
  const firstLeftOut = due.find((reminder) => !planned.has(reminder));
  if (firstLeftOut) planned.add({ ...firstLeftOut, kind: 'last' });
  return {
    reminders: [...planned].sort(soonestFirst),
    reachesUntil: lastCovered?.doses[0].date ?? null,
  };
}
