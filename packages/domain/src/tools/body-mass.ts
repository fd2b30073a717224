import { displayUnit, rangeProblem } from '../journal/metric-units';
import { METRIC_RANGES } from '../model/metric';
import type { UnitSystem } from '../model/settings';
import { parseTypedNumber } from '../typed-number';
import { convertUnit, parseCalculatorInput, type OperandParser } from './calculators';

/** A height has the range of the other body measurements. */
const RANGES = { weight: METRIC_RANGES.weight, height: METRIC_RANGES.waist };
const INCHES_PER_FOOT = 12;
const FEET = { min: 1, max: 8 };
const INCHES = { min: 0, max: 11.99 };

/** Reads into kg or cm, and refuses what the Metric form would. */
export const parseBodySize =
  (size: keyof typeof RANGES, system: UnitSystem): OperandParser =>
  (typed, mark) => {
    const value = parseCalculatorInput(typed, mark);
    if (typeof value !== 'number') return value;
    const range = RANGES[size];
    return rangeProblem(value, range, system) ?? displayUnit(range.unit, system).toStored(value);
  };

/** Whole feet only, since "5.10" is meant as 5 ft 10 in. */
export const parseFeet: OperandParser = (typed, mark) => {
  const feet = parseCalculatorInput(typed, mark);
  if (typeof feet !== 'number') return feet;
  if (!Number.isInteger(feet)) return { code: 'notWhole' };
  return feet > FEET.max ? { code: 'outOfRange', values: FEET } : feet;
};

/** The inches over the whole feet, which may be left blank. */
export const parseInches: OperandParser = (typed, mark) => {
  const inches = parseTypedNumber(typed.trim() || '0', mark);
  return typeof inches === 'number' && inches > INCHES.max
    ? { code: 'outOfRange', values: INCHES }
    : inches;
};

/** In cm. */
export const heightOf = (feet: number, inches: number) =>
  convertUnit(feet * INCHES_PER_FOOT + inches, 'length', 'base');

export const bodyMassIndex = (kg: number, cm: number) => kg / (cm / 100) ** 2;
