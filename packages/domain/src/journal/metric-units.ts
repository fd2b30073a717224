import type { MetricRange } from '../model/metric';
import type { UnitSystem } from '../model/settings';
import type { Problem } from '../problems';
import { roundTo, UNIT_PAIRS } from '../units';

const IMPERIAL_PAIRS = [UNIT_PAIRS.mass, UNIT_PAIRS.length, UNIT_PAIRS.volume];

const TYPED_DECIMALS = 5;
const FLOAT_ERROR = 1e-9;

/** A value that was typed in this unit keeps its decimals. One that was converted gets two. */
function forReading(value: number) {
  const typed = roundTo(value, TYPED_DECIMALS);
  return Math.abs(typed - value) < FLOAT_ERROR ? typed : roundTo(value, 2);
}

/** How a stored unit is shown and typed in the chosen system. */
export function displayUnit<Unit extends MetricRange['unit']>(stored: Unit, system: UnitSystem) {
  const pair = system === 'imperial' ? IMPERIAL_PAIRS.find(({ base }) => base === stored) : null;
  const factor = pair?.factor ?? 1;
  return {
    unit: pair?.other ?? stored,
    toShown: (value: number) => forReading(value / factor),
    /** Unrounded, so that what was typed reads back the same. */
    toStored: (value: number) => value * factor,
  };
}

export type ShownUnit = ReturnType<typeof displayUnit<MetricRange['unit']>>['unit'];

/** Checks a typed value. The limits that it names are in the user's units, and themselves valid. */
export function rangeProblem(
  typed: number,
  range: MetricRange,
  system: UnitSystem,
): Problem | null {
  const { unit, toStored } = displayUnit(range.unit, system);
  const stored = toStored(typed);
  if (stored >= range.min && stored <= range.max) return null;
  const inTenths = (limit: number) => (limit / toStored(1)) * 10;
  const [min, max] = [Math.ceil(inTenths(range.min)) / 10, Math.floor(inTenths(range.max)) / 10];
  return { code: 'outOfRange', values: { min, max, unit } };
}
