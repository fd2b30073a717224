import { z } from 'zod';

import { MINUTE_MS, type LocalDate } from '../calendar';
import { amountSchema, doseUnitSchema, idSchema, wallClockSchema } from '../model/fields';
import { findById, type Records } from '../model/records';
import { REMINDER_INTERVALS } from '../model/settings';
import { isOpen, type Occurrence } from '../occurrences/occurrences';
import { findOccurrence } from '../occurrences/search';
import { keyOf, type OccurrenceRef } from '../patterns/slots';
import { hasEnded } from '../patterns/versions';

const LONGEST_SNOOZE_MS = Math.max(...REMINDER_INTERVALS) * MINUTE_MS;

const remindedDoseSchema = wallClockSchema.extend({
  scheduleId: idSchema,
  amount: amountSchema,
  unit: doseUnitSchema,
});

const reminderSchema = z.object({
  /** `last` ends a plan that could not hold every dose, and asks for the app to be opened. */
  kind: z.enum(['due', 'followUp', 'snooze', 'last']),
  at: z.coerce.date(),
  /** Occurrences of one minute, with their amounts as they stood when the reminder was set. */
  doses: z.tuple([remindedDoseSchema], remindedDoseSchema),
});

export type Reminder = z.infer<typeof reminderSchema>;

/** Setting a reminder replaces any other of the same id. */
export const reminderId = ({ kind, at, doses: [{ date, time }] }: Reminder) =>
  `${kind}-${at.getTime()}-${date}T${time}`;

/** Reads back a reminder that was given to the system as JSON. Null for any other notification. */
export function readReminder(json: string): Reminder | null {
  try {
    return reminderSchema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

/** The schedules that can still come due and have their reminder on. */
export const remindingSchedules = (records: Records, from: LocalDate) =>
  records.schedules.filter(
    (schedule) =>
      schedule.reminders &&
      !hasEnded(schedule, from) &&
      findById(records.treatments, schedule.treatmentId)?.status === 'active',
  );

export const hasRemindersOn = (records: Records, today: LocalDate) =>
  remindingSchedules(records, today).length > 0;

export const wantsReminder = ({ schedules }: Records, occurrence: Occurrence) =>
  isOpen(occurrence) && findById(schedules, occurrence.scheduleId)?.reminders === true;

/** A snooze that ends later than any can was set by a wrong clock. */
export const validSnoozes = ({ settings }: Records, now: Date) =>
  settings.snoozes.filter(({ until }) => Date.parse(until) - now.getTime() <= LONGEST_SNOOZE_MS);

export const isSnoozedPast = (records: Records, ref: OccurrenceRef, at: Date, now: Date) =>
  validSnoozes(records, now).some((one) => keyOf(one) === keyOf(ref) && new Date(one.until) > at);

/** A reminder whose time has come, with only the doses that it should still prompt for. */
export function remainderOf(records: Records, reminder: Reminder, now: Date): Reminder | null {
  const [first, ...rest] = reminder.doses.filter((dose) => {
    const occurrence = findOccurrence(records, dose);
    // After a flight west the dose lies ahead again, and has a new reminder.
    if (!occurrence || occurrence.at > now) return false;
    return wantsReminder(records, occurrence) && !isSnoozedPast(records, dose, reminder.at, now);
  });
  return first ? { ...reminder, doses: [first, ...rest] } : null;
}
