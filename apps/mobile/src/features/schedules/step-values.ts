import {
  dateSchema,
  dayCountSchema,
  shiftDate,
  stepDateProblem,
  type LocalDate,
} from '@treatment-log/domain';
import { z } from 'zod';

import { amountField, numberField } from '@/hooks/field-schemas';

export const STEP_STARTS = ['days', 'weeks', 'date'] as const;

const waitField = numberField(dayCountSchema);

/** One amount for each time of day. Unless they are given per time, the first stands for all. */
export const amountsField = (perTime: boolean) =>
  z
    .array(z.string())
    .transform((texts) => (perTime ? texts : texts.slice(0, 1)))
    .pipe(z.array(amountField));

function stepField(perTime: boolean) {
  const amounts = amountsField(perTime);
  return z.discriminatedUnion('by', [
    z.object({ amounts, by: z.literal('date'), after: z.string(), from: dateSchema }),
    z.object({ amounts, by: z.enum(['days', 'weeks']), after: waitField, from: z.string() }),
  ]);
}

export type StepValues = z.input<ReturnType<typeof stepField>>;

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

export function stepsField(steps: StepValues[], perTime: boolean, countFrom: LocalDate) {
  const dates = datesOfSteps(steps, countFrom);
  function checkOrder(_: unknown, context: z.RefinementCtx) {
    dates.forEach((date, place) => {
      const problem = date && stepDateProblem(date, [countFrom, ...dates][place] ?? '');
      if (problem) context.addIssue({ code: 'custom', params: problem, path: [place, 'from'] });
    });
  }
  return (
    z
      .array(stepField(perTime))
      // A date's error shows while an amount is still empty too.
      .superRefine(checkOrder, { when: () => true })
      .transform((checked) =>
        checked.map((step, place) => ({ amounts: step.amounts, from: dates[place] ?? '' })),
      )
  );
}
