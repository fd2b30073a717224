import { DOSE_UNITS, LIMITS, type DoseUnit } from '../model/fields';
import type { SupplyItem, UseRate } from '../model/supply';
import type { Treatment } from '../model/treatment';
import { foldName } from '../names';
import { concentrationIn, volumeOf } from '../concentration';
import { convertDose, exact, type DoseAmount } from '../units';

/** How much of a supply a dose needs. Flat, unless the rate names an amount that converts. */
export function stockNeeded(rate: UseRate, dose: DoseAmount): number {
  const { perDoseUse, perAmount } = rate;
  const amount = perAmount && convertDose(dose.amount, dose.unit, perAmount.unit);
  const needed = perAmount && amount ? (perDoseUse * amount) / perAmount.amount : perDoseUse;
  return exact(Math.min(needed, LIMITS.storedQuantity));
}

/** Whether a supply's own unit is this one, in any case, singular or plural. */
export const spellsUnit = (supplyUnit: string, singular: string) =>
  ['', 's', 'es'].some((ending) => foldName(singular) + ending === foldName(supplyUnit));

export const isSameUnit = (a: string, b: string) => spellsUnit(a, b) || spellsUnit(b, a);

export const doseUnitNamed = (supplyUnit: string): DoseUnit | undefined =>
  DOSE_UNITS.find((unit) => spellsUnit(supplyUnit, unit));

/** An amount in another unit: directly, or through the treatment's concentration. */
function amountIn(unit: DoseUnit, dose: DoseAmount, treatment: Treatment): number | null {
  const concentration = concentrationIn(treatment);
  const direct = convertDose(dose.amount, dose.unit, unit);
  if (direct !== null || !concentration) return direct;
  if (unit === 'mL') return volumeOf(dose, concentration);
  if (dose.unit !== 'mL') return null;
  return convertDose(dose.amount * concentration.amount, concentration.unit, unit);
}

export const ONE_A_DOSE: UseRate = { perDoseUse: 1, perAmount: null };

function rateFor(dose: DoseAmount, unit: DoseUnit, treatment: Treatment): UseRate | null {
  const use = exact(amountIn(unit, dose, treatment) ?? 0);
  const storable = use > 0 && use <= LIMITS.typedQuantity && dose.amount <= LIMITS.amount;
  return storable ? { perDoseUse: use, perAmount: { amount: dose.amount, unit: dose.unit } } : null;
}

/** What the user's own entries imply. `usual` is the treatment's dose, if it has one yet. */
export function impliedRate(
  supplyUnit: string,
  treatment: Treatment,
  usual: DoseAmount | null,
): UseRate {
  const unit = doseUnitNamed(supplyUnit);
  if (!unit) return ONE_A_DOSE;
  if (usual) return rateFor(usual, unit, treatment) ?? ONE_A_DOSE;

  // With no dose yet, any amount that a later schedule's converts to will do. Whole ones divide
  // without rounding.
  const samples = [
    { amount: 1, unit },
    concentrationIn(treatment),
    { amount: 1, unit: 'mL' as const },
  ];
  const sample = samples.find(
    (one) => one && convertDose(1, treatment.unit, one.unit) && rateFor(one, unit, treatment),
  );
  return rateFor(sample ?? { amount: 1, unit }, unit, treatment) ?? ONE_A_DOSE;
}

/** The rate to offer where a stored one disagrees with units that match. It is never imposed. */
export function rateCorrection(
  supply: UseRate & Pick<SupplyItem, 'unit'>,
  treatment: Treatment,
  doses: readonly DoseAmount[],
): UseRate | null {
  if (supply.perDoseUse === 0) return null;
  for (const dose of doses) {
    const implied = impliedRate(supply.unit, treatment, dose);
    const difference = Math.abs(stockNeeded(supply, dose) - implied.perDoseUse);
    if (implied.perAmount && difference > implied.perDoseUse / 1000) return implied;
  }
  return null;
}
