import {
  checkWith,
  dateSchema,
  nameSchema,
  openedOnProblem,
  unitNameSchema,
  useWithinDaysSchema,
  type LocalDate,
} from '@treatment-log/domain';
import type { Control } from 'react-hook-form';
import { z } from 'zod';

import { hiddenField, numberField, optionalField } from '@/hooks/field-schemas';

import {
  NO_USE,
  quantityField,
  rateFields,
  suggestFor,
  type Suggestions,
} from './supply-suggestions';
import { asksForQuantity, type SupplyContext, type SupplyValues } from './supply-values';

export const openedOnField = (today: LocalDate) =>
  dateSchema.superRefine(checkWith((date) => openedOnProblem(date, today)));

export function supplyFormSchema(values: SupplyValues, context: SupplyContext) {
  const { suggestions, rate = NO_USE } = suggestFor(values, context);
  const following = <Output>(name: keyof Suggestions, field: z.ZodType<Output, string>) =>
    z
      .string()
      .nullable()
      .transform((text) => text ?? suggestions[name])
      .pipe(field);
  const unlessSpare = (field: z.ZodType<unknown, string>) => (values.isSpare ? hiddenField : field);
  return z
    .object({
      name: following('name', nameSchema),
      unit: unitNameSchema,
      quantity: asksForQuantity(values, context) ? quantityField : hiddenField,
      isSpare: z.boolean(),
      perDoseUse: following('perDoseUse', unlessSpare(rateFields.perDoseUse)),
      forAmount: following('forAmount', unlessSpare(rateFields.forAmount)),
      forUnit: z.string(),
      lowThreshold: following('lowThreshold', optionalField(quantityField)),
      openedOn: optionalField(openedOnField(context.today)),
      useWithinDays: optionalField(numberField(useWithinDaysSchema)),
    })
    .transform(({ name, unit, quantity, lowThreshold, openedOn, useWithinDays }) => ({
      quantity,
      draft: { name, unit, ...rate, lowThreshold: lowThreshold ?? 0, openedOn, useWithinDays },
    }));
}

export type CheckedSupply = z.output<ReturnType<typeof supplyFormSchema>>;
export type SupplyControl = Control<SupplyValues, unknown, CheckedSupply>;

/** What each part of the supply form is given. */
export interface SupplyFieldsProps {
  control: SupplyControl;
  values: SupplyValues;
  context: SupplyContext;
  onSet: (values: Partial<SupplyValues>) => void;
}
