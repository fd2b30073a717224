import {
  amountSchema,
  checkWith,
  dateSchema,
  DOSE_UNITS,
  doseUnitNamed,
  impliedRate,
  isSameUnit,
  ONE_A_DOSE,
  type DoseUnit,
  nameSchema,
  openedOnProblem,
  perDoseUseSchema,
  typedQuantitySchema,
  unitNameSchema,
  useWithinDaysSchema,
  usualDose,
  usualThreshold,
  type LocalDate,
  type SupplyItem,
  type TreatmentHistory,
  type UseRate,
} from '@treatment-log/domain';
import type { Control } from 'react-hook-form';
import { z } from 'zod';

import { choiceField, hiddenField, numberField, optionalField } from '@/hooks/field-schemas';
import { t } from '@/i18n';
import { numberText } from '@/i18n/format';

import { showStockUnit } from './supply-words';

/** A field is null until the user types in it, and till then shows its suggestion. */
export interface SupplyValues {
  name: string | null;
  unit: string;
  quantity: string;
  isSpare: boolean;
  perDoseUse: string | null;
  forAmount: string | null;
  forUnit: string;
  lowThreshold: string | null;
  openedOn: string;
  useWithinDays: string;
}

export type Suggestions = Record<'name' | 'perDoseUse' | 'forAmount' | 'lowThreshold', string>;

export interface SupplyContext {
  history: TreatmentHistory | null;
  /** The supply being edited. */
  stored?: SupplyItem;
  /** The treatment has other supplies, so its own name would not tell this one apart. */
  hasOthers: boolean;
  today: LocalDate;
}

export function startingValues(
  { history, stored, today }: SupplyContext,
  unit: string,
  isSpare: boolean,
): SupplyValues {
  const inUse = stored && stored.perDoseUse > 0 ? stored : undefined;
  const doseUnit = history && (usualDose(history, today) ?? history.treatment).unit;
  return {
    name: stored?.name ?? null,
    unit: stored?.unit ?? unit,
    quantity: numberText(stored?.quantity),
    isSpare: history !== null && (stored ? !inUse : isSpare),
    perDoseUse: inUse ? numberText(inUse.perDoseUse) : null,
    forAmount: inUse ? numberText(inUse.perAmount?.amount) : null,
    forUnit: inUse?.perAmount?.unit ?? (inUse ? (doseUnit ?? '') : ''),
    lowThreshold: stored ? numberText(stored.lowThreshold) : null,
    openedOn: stored?.openedOn ?? '',
    useWithinDays: numberText(stored?.useWithinDays),
  };
}

function suggestedName({ unit, isSpare }: SupplyValues, { history, hasOthers }: SupplyContext) {
  const items = showStockUnit(2, { unit }).trim();
  if (isSpare) return items ? t('supplies.spareName', { unit: items }) : t('supplies.spares');
  if (history && !hasOthers) return history.treatment.name;
  return history && doseUnitNamed(unit)
    ? history.treatment.name
    : items.charAt(0).toUpperCase() + items.slice(1);
}

const quantityField = numberField(typedQuantitySchema);
const rateFields = {
  perDoseUse: numberField(perDoseUseSchema),
  forAmount: optionalField(numberField(amountSchema)),
  forUnit: choiceField(DOSE_UNITS),
};

export const openedOnField = (today: LocalDate) =>
  dateSchema.superRefine(checkWith((date) => openedOnProblem(date, today)));

const NO_USE: UseRate = { perDoseUse: 0, perAmount: null };

const rateOf = (perDoseUse: number, amount: number | null, unit: DoseUnit): UseRate => ({
  perDoseUse,
  perAmount: amount === null || perDoseUse === 0 ? null : { amount, unit },
});

/** What the form shows and would save: the suggestions, and the rate once it is valid. */
export function readValues(values: SupplyValues, context: SupplyContext) {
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

/** A stored quantity changes by Adjust, unless a new unit makes it meaningless. */
export const asksForQuantity = ({ unit }: SupplyValues, { stored }: SupplyContext) =>
  !stored || !isSameUnit(unit, stored.unit);

/**
 * The fields that go with a unit just entered. Figures in a stored supply's old unit mean nothing in
 * another, so they start over, and come back with that unit.
 */
export function valuesInUnit(unit: string, values: SupplyValues, context: SupplyContext) {
  const { stored, history, today } = context;
  if (!stored) return { unit };
  const { perDoseUse, forAmount, forUnit, lowThreshold } = startingValues(context, unit, false);
  if (isSameUnit(unit, stored.unit)) {
    const wasOther = asksForQuantity(values, context);
    return { unit, ...(wasOther && { perDoseUse, forAmount, forUnit, lowThreshold }) };
  }
  const isImplied =
    !history || impliedRate(unit, history.treatment, usualDose(history, today)).perAmount;
  const use = isImplied ? null : '';
  return { unit, perDoseUse: use, forAmount: null, forUnit: '', lowThreshold: null };
}

export function supplyFormSchema(values: SupplyValues, context: SupplyContext) {
  const { suggestions, rate = NO_USE } = readValues(values, context);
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

export type SupplyOutput = z.output<ReturnType<typeof supplyFormSchema>>;
export type SupplyControl = Control<SupplyValues, unknown, SupplyOutput>;
