import {
  amountSchema,
  DOSE_STATUSES,
  DOSE_UNITS,
  doseTimeProblem,
  nameSchema,
  noteSchema,
  type DoseEntry,
  type Treatment,
} from '@treatment-log/domain';
import { z } from 'zod';

import { choiceField, entryTimeField, numberField, optionalField } from '@/hooks/field-schemas';
import { numberText } from '@/i18n/format';

export const WHEN_CHOICES = ['now', 'scheduled', 'other'] as const;

/** One set of rules for the confirm sheet and the Dose form. */
export const doseFormSchema = (treatment: Treatment | undefined) =>
  z.object({
    treatmentId: z.string().min(1),
    status: choiceField(DOSE_STATUSES),
    when: choiceField(WHEN_CHOICES),
    at: entryTimeField((at) => doseTimeProblem(at, treatment, new Date())),
    amount: numberField(amountSchema),
    unit: choiceField(DOSE_UNITS),
    site: optionalField(nameSchema),
    note: noteSchema,
    despiteCount: z.boolean(),
  });

export type DoseValues = z.input<ReturnType<typeof doseFormSchema>>;
export type CheckedDose = z.output<ReturnType<typeof doseFormSchema>>;

export const doseValuesFrom = (dose: Partial<DoseEntry>): DoseValues => ({
  treatmentId: dose.treatmentId ?? '',
  status: dose.status ?? 'taken',
  when: 'other',
  at: null,
  amount: numberText(dose.amount),
  unit: dose.unit ?? 'mg',
  site: dose.site ?? '',
  note: dose.note ?? '',
  despiteCount: false,
});
