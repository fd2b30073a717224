import {
  amountSchema,
  checkWith,
  instantOnClock,
  typedNumberSchema,
  wallClockSchema,
  type EntryTime,
  type Problem,
} from '@treatment-log/domain';
import { z } from 'zod';

import { decimalMark } from '@/i18n/format';

export const numberField = (rules: z.ZodType<number, number>) =>
  typedNumberSchema(decimalMark).pipe(rules);

export const amountField = numberField(amountSchema);

/** Left blank, the field is null. */
export const optionalField = <Output>(field: z.ZodType<Output, string>) =>
  z
    .string()
    .transform((text) => (text.trim() === '' ? null : text))
    .pipe(field.nullable());

/** A field that the form is not showing: whatever it holds is dropped. */
export const hiddenField = z.string().transform(() => null);

/** A choice that starts with nothing chosen. */
export const choiceField = <const Choices extends readonly string[]>(choices: Choices) =>
  z.string().pipe(z.enum(choices));

/** Null until the user picks something, which leaves the time to the moment of saving. */
export const entryTimeField = (rule: (at: Date) => Problem | null, stored?: EntryTime) =>
  wallClockSchema
    .transform((clock) => instantOnClock(clock, stored))
    .superRefine(checkWith(rule))
    .nullable()
    .transform((at) => at ?? undefined);
