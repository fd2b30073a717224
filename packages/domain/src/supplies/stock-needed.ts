import type { DoseDetails } from '../model/dose';
import { LIMITS } from '../model/fields';
import type { SupplyItem, UseRate } from '../model/supply';
import { convertDose, exact } from '../units';

/** How much of a supply a dose needs. Flat, unless the rate names an amount that converts. */
export function stockNeeded(rate: UseRate, dose: Pick<DoseDetails, 'amount' | 'unit'>): number {
  const { perDoseUse, perAmount } = rate;
  const amount = perAmount && convertDose(dose.amount, dose.unit, perAmount.unit);
  const needed = perAmount && amount ? (perDoseUse * amount) / perAmount.amount : perDoseUse;
  return exact(Math.min(needed, LIMITS.storedQuantity));
}

/** A count already reflects every dose from before it. */
export const isBeforeCount = (dose: { at: string }, { countedAt }: Pick<SupplyItem, 'countedAt'>) =>
  countedAt !== null && dose.at < countedAt;
