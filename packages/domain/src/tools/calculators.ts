import type { DoseUnit } from '../model/fields';
import type { Problem } from '../problems';
import { parseTypedNumber, type DecimalMark } from '../typed-number';
import { convertDose, UNIT_PAIRS, type UnitPair } from '../units';

const LARGEST_INPUT = 1_000_000_000;
const SMALLEST_INPUT = 0.000000001;
const SYRINGE_UNITS_PER_ML = 100;

/** Every calculator input must be a number above zero. */
export function parseCalculatorInput(typed: string, mark: DecimalMark): number | Problem {
  const value = parseTypedNumber(typed, mark);
  if (value === 0 || typed.trim() === '') return { code: 'aboveZero' };
  if (typeof value === 'number' && (value < SMALLEST_INPUT || value > LARGEST_INPUT)) {
    return { code: 'outOfRange', values: { min: SMALLEST_INPUT, max: LARGEST_INPUT } };
  }
  return value;
}

/** Six significant digits, or all whole ones, so a small result is never rounded to zero. */
export const roundResult = (value: number) =>
  value >= 1e6 ? Math.round(value) : Number(value.toPrecision(6));

export const concentrationOf = (amount: number, volumeMl: number) => amount / volumeMl;

interface Amount {
  amount: number;
  unit: DoseUnit;
}

/** Null if the two amounts' units do not convert. */
export function volumeFor(entered: Amount, inVial: Amount, volumeMl: number) {
  const amount = convertDose(entered.amount, entered.unit, inVial.unit);
  if (amount === null) return null;
  const ml = amount / concentrationOf(inVial.amount, volumeMl);
  return { ml, syringeUnits: ml * SYRINGE_UNITS_PER_ML };
}

export function convertUnit(value: number, pair: UnitPair, to: 'base' | 'other') {
  const { factor } = UNIT_PAIRS[pair];
  return to === 'base' ? value * factor : value / factor;
}

export const bodyMassIndex = (kg: number, cm: number) => kg / (cm / 100) ** 2;
