// The schedule form's values: how they start, how they are checked, and the draft that they make.
import {
  amountAtTime,
  checkWith,
  chosenWeekdaysSchema,
  dateSchema,
  dayCountSchema,
  DOSE_UNITS,
  endDateProblem,
  intervalDaysSchema,
  intervalMonthsSchema,
  PATTERNS,
  timesSchema,
  typedQuantitySchema,
  type Amounts,
  type LocalDate,
  type LocalTime,
  type Pattern,
  type ScheduleDraft,
} from '@treatment-log/domain';
import type { Control } from 'react-hook-form';
import { z } from 'zod';

import { choiceField, hiddenField, numberField, optionalField } from '@/hooks/field-schemas';
import { numberText } from '@/i18n/format';

import { amountsField, stepsField, type StepValues } from './step-values';

export function scheduleValuesFrom(schedule: Partial<ScheduleDraft>) {
  const { amount, amountAt = {}, steps = [], times = ['08:00'] } = schedule;
  const perTime = [{ amountAt }, ...steps].some((one) => Object.keys(one.amountAt).length > 0);
  const textsOf = (amounts: Amounts) =>
    times.map((time, place) =>
      perTime || place === 0 ? numberText(amountAtTime(amounts, time)) : '',
    );
  return {
    /** One for each time, here and in each step. Without `perTime`, only the first is shown. */
    amounts: amount === undefined ? times.map(() => '') : textsOf({ amount, amountAt }),
    perTime,
    unit: String(schedule.unit),
    // None is preselected: a weekly injection saved as daily is dangerous.
    pattern: String(schedule.pattern ?? ''),
    weekdays: schedule.weekdays ?? [],
    intervalDays: numberText(schedule.intervalDays),
    intervalMonths: numberText(schedule.intervalMonths ?? 1),
    onDays: numberText(schedule.cycle?.onDays),
    offDays: numberText(schedule.cycle?.offDays),
    times,
    startDate: schedule.startDate ?? '',
    endDate: schedule.endDate ?? '',
    steps: steps.map((step): StepValues => ({
      amounts: textsOf(step),
      by: 'date',
      from: step.from,
      after: '',
    })),
    quantity: '',
    reminders: schedule.reminders ?? true,
  };
}

export type ScheduleValues = ReturnType<typeof scheduleValuesFrom>;

/** `countFrom` is the date from which a first step's "after N days" counts. */
export function scheduleFormSchema(values: ScheduleValues, countFrom: LocalDate) {
  const { pattern, perTime, startDate } = values;
  const onlyFor = (owner: Pattern, rules: z.ZodType<number, number>) =>
    pattern === owner ? numberField(rules) : hiddenField;
  return z.object({
    amounts: amountsField(perTime),
    perTime: z.boolean(),
    unit: choiceField(DOSE_UNITS),
    pattern: choiceField(PATTERNS),
    weekdays: pattern === 'weekdays' ? chosenWeekdaysSchema : z.array(z.number()),
    intervalDays: onlyFor('everyNDays', intervalDaysSchema),
    intervalMonths: onlyFor('monthly', intervalMonthsSchema),
    onDays: onlyFor('cycle', dayCountSchema),
    offDays: onlyFor('cycle', dayCountSchema),
    times: timesSchema,
    startDate: dateSchema,
    endDate: optionalField(
      dateSchema.superRefine(checkWith((date) => endDateProblem(date, startDate))),
    ),
    steps: stepsField(values.steps, perTime, countFrom),
    quantity: optionalField(numberField(typedQuantitySchema)),
    reminders: z.boolean(),
  });
}

export type CheckedSchedule = z.output<ReturnType<typeof scheduleFormSchema>>;
export type ScheduleControl = Control<ScheduleValues, unknown, CheckedSchedule>;

function amountsFrom([amount = 0, ...others]: number[], times: LocalTime[]): Amounts {
  const later = times.slice(1).map((time, place) => [time, others[place] ?? amount]);
  return { amount, amountAt: Object.fromEntries(later) };
}

export function draftFrom(checked: CheckedSchedule, treatmentId: string): ScheduleDraft {
  const { amounts, onDays, offDays, steps, perTime, quantity, ...fields } = checked;
  return {
    ...fields,
    ...amountsFrom(amounts, fields.times),
    treatmentId,
    cycle: onDays && offDays ? { onDays, offDays } : null,
    steps: steps.map((step) => ({ ...amountsFrom(step.amounts, fields.times), from: step.from })),
  };
}
