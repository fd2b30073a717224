import {
  isSameUnit,
  usualDose,
  type LocalDate,
  type SupplyItem,
  type TreatmentHistory,
} from '@treatment-log/domain';

import { numberText } from '@/i18n/format';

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

export interface SupplyContext {
  history: TreatmentHistory | null;
  /** The supply being edited. */
  stored?: SupplyItem;
  /** The treatment has other supplies, so its own name would not tell this one apart. */
  hasOthers: boolean;
  today: LocalDate;
}

export function supplyValuesFrom(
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

/** A stored quantity changes by Adjust, unless a new unit makes it meaningless. */
export const asksForQuantity = ({ unit }: SupplyValues, { stored }: SupplyContext) =>
  !stored || !isSameUnit(unit, stored.unit);
