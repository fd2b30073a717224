import type { Problem } from '../problems';
import { parseTypedNumber, type DecimalMark } from '../typed-number';
import { convertDose, UNIT_PAIRS, type DoseAmount, type UnitPair } from '../units';

const LARGEST_INPUT = 1_000_000_000;
const SMALLEST_INPUT = 0.000000001;
const SYRINGE_UNITS_PER_ML = 100;
const SYRINGE_ML = 1;

/** Turns a calculator field's text into its number, or says what is wrong with it. */
export type OperandParser = (typed: string, mark: DecimalMark) => number | Problem;

/** A calculator's input must be a number above zero. */
export const parseCalculatorInput: OperandParser = (typed, mark) => {
  const value = parseTypedNumber(typed, mark);
  if (value === 0 || typed.trim() === '') return { code: 'aboveZero' };
  if (typeof value === 'number' && (value < SMALLEST_INPUT || value > LARGEST_INPUT)) {
    return { code: 'outOfRange', values: { min: SMALLEST_INPUT, max: LARGEST_INPUT } };
  }
  return value;
};

/** Six significant digits, or all whole ones, so a small result is never rounded to zero. */
export const roundResult = (value: number) =>
  value >= 1e6 ? Math.round(value) : Number(value.toPrecision(6));

export const concentrationOf = (amount: number, volumeMl: number) => amount / volumeMl;

/** Null if the two amounts' units do not convert. */
export function volumeFor(entered: DoseAmount, inVial: DoseAmount, volumeMl: number) {
  const amount = convertDose(entered.amount, entered.unit, inVial.unit);
  if (amount === null) return null;
  const ml = amount / concentrationOf(inVial.amount, volumeMl);
  const isOver = (limitMl: number) => roundResult(ml) > roundResult(limitMl);
  return {
    ml,
    syringeUnits: ml * SYRINGE_UNITS_PER_ML,
    overVial: isOver(volumeMl),
    overSyringe: isOver(SYRINGE_ML),
  };
}

export function convertUnit(value: number, pair: UnitPair, to: 'base' | 'other') {
  const { factor } = UNIT_PAIRS[pair];
  return to === 'base' ? value * factor : value / factor;
}
