import type { Treatment } from './model/treatment';
import { foldName } from './names';
import { convertDose, type DoseAmount } from './units';

const UNITS_PER_ML = { 'mg/mL': 'mg', 'mcg/mL': 'mcg', 'IU/mL': 'IU' } as const;
export const CONCENTRATION_UNITS = ['mg/mL', 'mcg/mL', 'IU/mL'] as const;

const tidy = (text: string) =>
  foldName(text)
    .replace(/\bper\b/, '/')
    .replace(/\s/g, '')
    .replace(/^[µμu]g/, 'mcg');

/** The choice that stored text stands for: "MG / ml" is mg/mL. */
export const concentrationUnitNamed = (text: string | null) =>
  CONCENTRATION_UNITS.find((unit) => tidy(unit) === tidy(text ?? ''));

/** What one mL holds, if the user gave that in a unit that the app understands. */
export function concentrationIn(treatment: Treatment): DoseAmount | null {
  const unit = concentrationUnitNamed(treatment.concentrationUnit);
  const amount = treatment.concentration;
  return unit && amount !== null ? { amount, unit: UNITS_PER_ML[unit] } : null;
}

/** In mL. Null if the units do not convert: IU never becomes a mass. */
export function volumeOf(dose: DoseAmount, concentration: DoseAmount): number | null {
  const amount = convertDose(dose.amount, dose.unit, concentration.unit);
  return amount === null ? null : amount / concentration.amount;
}
