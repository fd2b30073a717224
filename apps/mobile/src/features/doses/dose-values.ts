import {
  DOSE_STATUSES,
  DOSE_UNITS,
  nameSchema,
  noteSchema,
  type DoseEntry,
} from '@treatment-log/domain';
import type { Control } from 'react-hook-form';
import { z } from 'zod';

import { amountField, choiceField, optionalField } from '@/hooks/field-schemas';
import { numberText } from '@/i18n/format';

import { NO_TIME_CHOSEN, timeChoiceField, type TimeChoice, type TimeRules } from './time-choice';

const detailsSchema = z.object({
  treatmentId: z.string().min(1),
  status: choiceField(DOSE_STATUSES),
  amount: amountField,
  unit: choiceField(DOSE_UNITS),
  site: optionalField(nameSchema),
  note: noteSchema,
  despiteCount: z.boolean(),
});

/** One set of rules for the confirm sheet and the dose forms. */
export const doseFormSchema = (rules: TimeRules) =>
  detailsSchema.extend({ time: timeChoiceField(rules) });

export type DoseValues = z.input<typeof detailsSchema> & { time: TimeChoice };
export type CheckedDose = z.output<ReturnType<typeof doseFormSchema>>;
export type DoseControl = Control<DoseValues, unknown, CheckedDose>;

export const doseValuesFrom = (dose: Partial<DoseEntry>): DoseValues => ({
  treatmentId: dose.treatmentId ?? '',
  status: dose.status ?? 'taken',
  time: NO_TIME_CHOSEN,
  amount: numberText(dose.amount),
  unit: dose.unit ?? 'mg',
  site: dose.site ?? '',
  note: dose.note ?? '',
  despiteCount: false,
});

const amountAloneSchema = detailsSchema.pick({ amount: true, unit: true });

/** The amount in the form, once it can be read. */
export const typedAmount = (values: Pick<DoseValues, 'amount' | 'unit'>) =>
  amountAloneSchema.safeParse(values).data;
