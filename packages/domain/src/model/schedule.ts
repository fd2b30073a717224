import { z } from 'zod';

import type { LocalDate } from '../calendar';
import { checkWith, flag, type Problem } from '../problems';
import {
  amountSchema,
  clockDateSchema,
  dateSchema,
  doseUnitSchema,
  identity,
  idSchema,
  LIMITS,
  timeSchema,
  wallClockSchema,
} from './fields';

export const PATTERNS = ['daily', 'weekdays', 'everyNDays', 'weekly', 'monthly', 'cycle'] as const;
export type Pattern = (typeof PATTERNS)[number];

export const dayCountSchema = z.int().min(1).max(LIMITS.intervalDays);
export const intervalDaysSchema = z
  .number()
  .refine((days) => days !== 3.5, flag({ code: 'halfWeek' }))
  .pipe(dayCountSchema);
export const intervalMonthsSchema = z.int().min(1).max(LIMITS.intervalMonths);
const weekdaysSchema = z.array(z.int().min(0).max(6)).max(7);
export const chosenWeekdaysSchema = weekdaysSchema.superRefine(
  checkWith((days) => (days.length === 0 ? { code: 'noWeekday' } : null)),
);
export const timesSchema = z
  .array(timeSchema)
  .min(1)
  .max(LIMITS.timesPerDay)
  .refine((times) => new Set(times).size === times.length, flag({ code: 'repeatedTime' }));

const amountsSchema = z.object({
  amount: amountSchema,
  /** The times of day whose amount is another. */
  amountAt: z.record(timeSchema, amountSchema),
});
const stepSchema = amountsSchema.extend({ from: dateSchema });

/** What an edit can change without touching earlier days. */
const regimenSchema = z.object({
  ...amountsSchema.shape,
  unit: doseUnitSchema,
  pattern: z.enum(PATTERNS),
  weekdays: weekdaysSchema,
  intervalDays: intervalDaysSchema.nullable(),
  intervalMonths: intervalMonthsSchema.nullable(),
  cycle: z.object({ onDays: dayCountSchema, offDays: dayCountSchema }).nullable(),
  times: timesSchema,
  startDate: dateSchema,
  /** Later amounts, in the order of their dates. */
  steps: z.array(stepSchema).max(LIMITS.steps),
});

export type Amounts = z.infer<typeof amountsSchema>;
export type Step = z.infer<typeof stepSchema>;
export type Regimen = z.infer<typeof regimenSchema>;

export const endDateProblem = (endDate: LocalDate | null, startDate: LocalDate): Problem | null =>
  endDate !== null && endDate < startDate ? { code: 'endBeforeStart' } : null;

/** `before` is the start date, or the date of the step before. */
export const stepDateProblem = (from: LocalDate, before: LocalDate): Problem | null =>
  from > before ? null : { code: 'stepOutOfOrder' };

const FIELD_NEEDED_BY: Record<Pattern, keyof Regimen | null> = {
  daily: null,
  weekdays: null,
  everyNDays: 'intervalDays',
  weekly: null,
  monthly: 'intervalMonths',
  cycle: 'cycle',
};

function checkRegimen(regimen: Regimen, context: z.RefinementCtx) {
  const report = (problem: Problem | null, field: string) =>
    problem && context.addIssue({ code: 'custom', ...flag(problem, field) });
  if (regimen.pattern === 'weekdays' && !chosenWeekdaysSchema.safeParse(regimen.weekdays).success) {
    report({ code: 'noWeekday' }, 'weekdays');
  }
  const needed = FIELD_NEEDED_BY[regimen.pattern];
  if (needed && regimen[needed] === null) report({ code: 'required' }, needed);
  regimen.steps.forEach(({ from }, index) =>
    report(stepDateProblem(from, regimen.steps[index - 1]?.from ?? regimen.startDate), 'steps'),
  );
}

const versionShape = {
  ...regimenSchema.shape,
  /** The first day that this version governs; null for the first version. */
  effectiveFrom: clockDateSchema.nullable(),
  /** On the local clock, so that travel cannot change what counts as missed. */
  saved: wallClockSchema,
  /** Occurrences before `saved` that an older version added, and so can still be missed. */
  inherited: z.array(wallClockSchema),
  /** A day on which this version asks for nothing, as long as the dose already taken on it stays. */
  waivedOn: dateSchema.nullable(),
  /** The day of a late dose that it counts from. That dose has its own day, even once it is deleted. */
  countsFrom: dateSchema.optional(),
};
const versionSchema = z.object(versionShape).superRefine(checkRegimen);

const wholeScheduleShape = {
  treatmentId: idSchema,
  endDate: dateSchema.nullable(),
  reminders: z.boolean(),
};

export const scheduleDraftSchema = z
  .object({ ...wholeScheduleShape, ...regimenSchema.shape })
  .superRefine(checkRegimen);

/** The current version lies flat on the schedule; earlier ones follow, oldest first. */
export const scheduleSchema = z
  .object({
    ...identity,
    ...wholeScheduleShape,
    ...versionShape,
    earlierVersions: z.array(versionSchema),
    /** What it had before it was ended to make way for another schedule. */
    uncut: z.object({ endDate: dateSchema.nullable() }).nullable(),
    /** The schedules beside which it was saved. Version 1 kept none. */
    apartFrom: z.array(idSchema).optional(),
  })
  .superRefine(checkRegimen);

export type ScheduleVersion = z.infer<typeof versionSchema>;
export type ScheduleDraft = z.infer<typeof scheduleDraftSchema>;
export type Schedule = z.infer<typeof scheduleSchema>;
