import { z } from 'zod';

import { idSchema, instantSchema, mergeable, nameSchema, wallClockSchema } from './fields';
import { scheduleSchema } from './schedule';
import { treatmentSchema } from './treatment';

export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export const REMINDER_INTERVALS = [10, 15, 30, 60] as const;

/** An occurrence, and when its reminder comes again. */
const snoozeSchema = wallClockSchema.extend({ scheduleId: idSchema, until: instantSchema });

/** What a correction of the clock changed, in case it is the earlier time that proves wrong. */
const setBackSchema = z.object({
  /** What the clock showed, and the latest stamp that lay ahead of it. */
  at: instantSchema,
  until: instantSchema,
  /** Each stamp as it was, by its record's id and what it became. */
  stamps: z.record(z.string(), instantSchema),
  treatments: z.array(mergeable(treatmentSchema)),
  schedules: z.array(mergeable(scheduleSchema)),
  /** A merge has worked stock out from the corrected stamps. */
  merged: z.boolean(),
});
export type SetBack = z.infer<typeof setBackSchema>;

export const settingsSchema = z.object({
  acceptedWelcome: z.boolean(),
  acceptedAt: instantSchema.nullable(),
  unitSystem: z.enum(UNIT_SYSTEMS),
  /** Whether a new schedule starts with its reminder on. */
  remindersEnabled: z.boolean(),
  followUps: z.boolean(),
  /** Minutes from a reminder to its follow-up, and the length of a snooze. */
  reminderInterval: z.literal(REMINDER_INTERVALS),
  namesInReminders: z.boolean(),
  snoozes: z.array(snoozeSchema),
  /** When the user last answered the request to allow Android's exact alarms. */
  exactAlarmsAskedAt: instantSchema.nullable(),
  /** Whether the note that reminders need the phone app was dismissed from Today. */
  browserNoteDismissed: z.boolean(),
  lastExportAt: instantSchema.nullable(),
  /** When Today's line about a long time with no export was last dismissed. */
  exportLineDismissedAt: instantSchema.nullable(),
  /** The time zone that the user last acknowledged. */
  knownZone: nameSchema.nullable(),
  /** The keys of recent missed occurrences that the user chose to leave unrecorded. */
  leftUnrecorded: z.array(z.string()),
  /** The schedules whose end the user last acknowledged. */
  endsSeen: z.array(z.string()),
  setBack: setBackSchema.optional(),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  acceptedWelcome: false,
  acceptedAt: null,
  unitSystem: 'metric',
  remindersEnabled: true,
  followUps: true,
  reminderInterval: 30,
  namesInReminders: false,
  snoozes: [],
  exactAlarmsAskedAt: null,
  browserNoteDismissed: false,
  lastExportAt: null,
  exportLineDismissedAt: null,
  knownZone: null,
  leftUnrecorded: [],
  endsSeen: [],
};

/** The user's choices, which an import can bring. The rest describes this device. */
export function preferencesOf(settings: Settings) {
  const { unitSystem, remindersEnabled, followUps, reminderInterval, namesInReminders } = settings;
  return { unitSystem, remindersEnabled, followUps, reminderInterval, namesInReminders };
}
