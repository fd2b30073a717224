import {
  amountSchema,
  DOSE_UNITS,
  doseUnitNamed,
  impliedRate,
  ONE_A_DOSE,
  perDoseUseSchema,
  typedQuantitySchema,
  usualDose,
  usualThreshold,
  type DoseUnit,
  type UseRate,
} from '@treatment-log/domain';
import { z } from 'zod';

import { choiceField, numberField, optionalField } from '@/hooks/field-schemas';
import { t } from '@/i18n';
import { numberText } from '@/i18n/format';

import type { SupplyContext, SupplyValues } from './supply-values';
import { showStockUnit } from './supply-words';

export type Suggestions = Record<'name' | 'perDoseUse' | 'forAmount' | 'lowThreshold', string>;

export const quantityField = numberField(typedQuantitySchema);
export const rateFields = {
  perDoseUse: numberField(perDoseUseSchema),
  forAmount: optionalField(numberField(amountSchema)),
  forUnit: choiceField(DOSE_UNITS),
};

export const NO_USE: UseRate = { perDoseUse: 0, perAmount: null };

const rateOf = (perDoseUse: number, amount: number | null, unit: DoseUnit): UseRate => ({
  perDoseUse,
  perAmount: amount === null || perDoseUse === 0 ? null : { amount, unit },
});

function suggestedName({ unit, isSpare }: SupplyValues, { history, hasOthers }: SupplyContext) {
  if (isSpare && unit.trim() === '') return t('supplies.spares');
  const items = showStockUnit(2, { unit }).trim();
  if (isSpare) return t('supplies.spareName', { unit: items });
  if (history && (!hasOthers || doseUnitNamed(unit))) return history.treatment.name;
  return items.charAt(0).toUpperCase() + items.slice(1);
}

/** What the form shows and would save: the suggestions, and the rate once it is valid. */
export function suggestFor(values: SupplyValues, context: SupplyContext) {
  const { history, today } = context;
  const usual = history && usualDose(history, today);
  const implied = history ? impliedRate(values.unit, history.treatment, usual) : ONE_A_DOSE;
  // With no dose yet the implied amount is only a sample, and not what a typed use is for.
  const perAmount = usual || values.perDoseUse === null ? implied.perAmount : null;
  const forUnit = values.forUnit || ((perAmount ?? usual ?? history?.treatment)?.unit ?? 'mg');
  const suggested = {
    name: suggestedName(values, context),
    perDoseUse: numberText(implied.perDoseUse),
    forAmount: numberText(perAmount?.amount),
  };
  const typed = z.object(rateFields).safeParse({
    perDoseUse: values.perDoseUse ?? suggested.perDoseUse,
    forAmount: values.forAmount ?? suggested.forAmount,
    forUnit,
  }).data;
  const rate = values.isSpare
    ? NO_USE
    : typed && rateOf(typed.perDoseUse, typed.forAmount, typed.forUnit);
  const quantity = quantityField.safeParse(values.quantity).data ?? Infinity;
  const threshold = history && rate ? usualThreshold(history, rate, quantity, today) : 0;
  const suggestions: Suggestions = { ...suggested, lowThreshold: numberText(threshold || null) };
  return { usual, rate, forUnit, suggestions };
}
