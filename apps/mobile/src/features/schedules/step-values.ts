import {
  checkWith,
  dateSchema,
  dayCountSchema,
  shiftDate,
  stepDateProblem,
  type LocalDate,
} from '@treatment-log/domain';
import { z } from 'zod';

import { amountField } from '@/features/doses/dose-values';
import { numberField } from '@/hooks/field-schemas';

export const STEP_STARTS = ['days', 'weeks', 'date'] as const;

export interface StepValues {
  amounts: string[];
  /** One of `STEP_STARTS`: whether `after` or `from` says when it begins. */
  by: string;
  after: string;
  from: string;
}

const waitField = numberField(dayCountSchema);

/** The date of each step, or null where that cannot be told yet. */
export function datesOfSteps(steps: StepValues[], countFrom: LocalDate) {
  const dates: (LocalDate | null)[] = [dateSchema.safeParse(countFrom).data ?? null];
  for (const { by, after, from } of steps) {
    const [before, wait] = [dates.at(-1), waitField.safeParse(after).data];
    const counted = before && wait && shiftDate(before, wait * (by === 'weeks' ? 7 : 1));
    dates.push(dateSchema.safeParse(by === 'date' ? from : counted).data ?? null);
  }
  return dates.slice(1);
}

/** Each step has its own rules, since they depend on the step before it. */
export function stepsField(steps: StepValues[], startDate: LocalDate, countFrom: LocalDate) {
  const dates = datesOfSteps(steps, countFrom);
  const fields = steps.map(({ by }, place) => {
    const before = place === 0 ? startDate : (dates[place - 1] ?? '');
    const inOrder = dateSchema.superRefine(checkWith((from) => stepDateProblem(from, before)));
    return z
      .object({
        amounts: z.array(amountField),
        by: z.string(),
        after: by === 'date' ? z.string() : waitField,
        from: by === 'date' ? inOrder : z.string(),
      })
      .transform(({ amounts }) => ({ amounts, from: dates[place] ?? '' }));
  });
  return z.tuple(fields as []) as unknown as z.ZodType<
    z.output<(typeof fields)[number]>[],
    StepValues[]
  >;
}
