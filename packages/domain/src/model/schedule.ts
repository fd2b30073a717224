import { z } from 'zod';

import { flag } from '../problems';
import {
  amountSchema,
  dateSchema,
  doseUnitSchema,
  identity,
  idSchema,
  LIMITS,
  timeSchema,
  wallClockSchema,
} from './fields';

export const PATTERNS = ['daily', 'weekdays', 'everyNDays', 'weekly'] as const;

export const intervalDaysSchema = z.int().min(1).max(LIMITS.intervalDays);
export const weekdaysSchema = z.array(z.int().min(0).max(6)).max(7);
export const timesSchema = z
  .array(timeSchema)
  .min(1)
  .max(LIMITS.timesPerDay)
  .refine((times) => new Set(times).size === times.length, flag({ code: 'repeatedTime' }));

/** What an edit can change without touching earlier days. */
const regimenSchema = z.object({
  amount: amountSchema,
  unit: doseUnitSchema,
  pattern: z.enum(PATTERNS),
  weekdays: weekdaysSchema,
  intervalDays: intervalDaysSchema.nullable(),
  times: timesSchema,
  startDate: dateSchema,
});
export type Regimen = z.infer<typeof regimenSchema>;

function checkPattern(regimen: Regimen, context: z.RefinementCtx) {
  if (regimen.pattern === 'weekdays' && regimen.weekdays.length === 0) {
    context.addIssue({ code: 'custom', ...flag({ code: 'noWeekday' }, 'weekdays') });
  }
  if (regimen.pattern === 'everyNDays' && regimen.intervalDays === null) {
    context.addIssue({ code: 'custom', ...flag({ code: 'required' }, 'intervalDays') });
  }
}

const versionShape = {
  ...regimenSchema.shape,
  /** The first day that this version governs; null for the first version. */
  effectiveFrom: dateSchema.nullable(),
  /** On the local clock, so that travel cannot change what counts as missed. */
  saved: wallClockSchema,
  /** Occurrences before `saved` that an older version added, and so can still be missed. */
  inherited: z.array(wallClockSchema),
};
const versionSchema = z.object(versionShape).superRefine(checkPattern);

const wholeScheduleShape = {
  treatmentId: idSchema,
  endDate: dateSchema.nullable(),
  reminders: z.boolean(),
};

export const scheduleDraftSchema = z
  .object({ ...wholeScheduleShape, ...regimenSchema.shape })
  .superRefine(checkPattern);

/** The current version lies flat on the schedule; earlier ones follow, oldest first. */
export const scheduleSchema = z
  .object({
    ...identity,
    ...wholeScheduleShape,
    ...versionShape,
    earlierVersions: z.array(versionSchema),
  })
  .superRefine(checkPattern);

export type ScheduleVersion = z.infer<typeof versionSchema>;
export type ScheduleDraft = z.infer<typeof scheduleDraftSchema>;
export type Schedule = z.infer<typeof scheduleSchema>;
