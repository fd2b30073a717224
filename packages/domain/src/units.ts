import type { DoseUnit } from './model/fields';

export interface DoseAmount {
  amount: number;
  unit: DoseUnit;
}

const MICROGRAMS: Partial<Record<DoseUnit, number>> = { g: 1_000_000, mg: 1000, mcg: 1 };

/** Only g, mg and mcg convert. IU measures activity, not mass. */
export function convertDose(amount: number, from: DoseUnit, to: DoseUnit): number | null {
  if (from === to) return amount;
  const [fromSize, toSize] = [MICROGRAMS[from], MICROGRAMS[to]];
  return fromSize && toSize ? (amount * fromSize) / toSize : null;
}

/** Each pair's `factor` is how many of its metric `base` make one `other`. */
export const UNIT_PAIRS = {
  dose: { base: 'mg', other: 'mcg', factor: 0.001 },
  mass: { base: 'kg', other: 'lb', factor: 0.45359237 },
  length: { base: 'cm', other: 'in', factor: 2.54 },
  /** The US fluid ounce. */
  volume: { base: 'mL', other: 'oz', factor: 29.5735295625 },
} as const;

export type UnitPair = keyof typeof UNIT_PAIRS;

export function roundTo(value: number, decimals: number) {
  const scale = 10 ** decimals;
  // Adding zero turns -0 into 0.
  return Math.round(value * scale) / scale + 0;
}

/** Quantities are exact to six decimals. */
export const exact = (quantity: number) => roundTo(quantity, 6);

export const sum = (values: readonly number[]) => values.reduce((total, value) => total + value, 0);
