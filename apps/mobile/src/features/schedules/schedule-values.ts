import {
  amountSchema,
  dateSchema,
  DOSE_UNITS,
  flag,
  intervalDaysSchema,
  PATTERNS,
  timesSchema,
  type Schedule,
} from '@treatment-log/domain';
import { z } from 'zod';

import { choiceField, hiddenField, numberField, optionalField } from '@/hooks/field-schemas';
import { numberText } from '@/i18n/format';

export const scheduleValuesFrom = (schedule: Partial<Schedule>) => ({
  amount: numberText(schedule.amount),
  unit: String(schedule.unit),
  // None is preselected: a weekly injection saved as daily is dangerous.
  pattern: String(schedule.pattern ?? ''),
  weekdays: schedule.weekdays ?? [],
  intervalDays: numberText(schedule.intervalDays),
  times: schedule.times ?? ['08:00'],
  startDate: schedule.startDate ?? '',
  endDate: schedule.endDate ?? '',
  reminders: schedule.reminders ?? true,
});

export type ScheduleValues = ReturnType<typeof scheduleValuesFrom>;

export const scheduleFormSchema = ({ pattern, startDate }: ScheduleValues) =>
  z.object({
    amount: numberField(amountSchema),
    unit: choiceField(DOSE_UNITS),
    pattern: choiceField(PATTERNS),
    weekdays: z
      .array(z.number())
      .refine((days) => pattern !== 'weekdays' || days.length > 0, flag({ code: 'noWeekday' })),
    intervalDays: pattern === 'everyNDays' ? numberField(intervalDaysSchema) : hiddenField,
    times: timesSchema,
    startDate: dateSchema,
    endDate: optionalField(
      dateSchema.refine((date) => date >= startDate, flag({ code: 'endBeforeStart' })),
    ),
    reminders: z.boolean(),
  });

export type CheckedSchedule = z.output<ReturnType<typeof scheduleFormSchema>>;
