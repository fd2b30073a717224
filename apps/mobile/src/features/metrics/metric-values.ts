import {
  checkWith,
  displayUnit,
  futureProblem,
  METRIC_RANGES,
  METRIC_TYPES,
  noteSchema,
  parseTypedNumber,
  PRESSURE_RANGES,
  pressureProblem,
  rangeProblem,
  type MetricEntry,
  type MetricRange,
  type MetricType,
  type UnitSystem,
  type WallClock,
} from '@treatment-log/domain';
import { z } from 'zod';

import { entryTimeField, hiddenField, numberField, optionalField } from '@/hooks/field-schemas';
import { decimalMark, numberText } from '@/i18n/format';

/** An entry's value as a field shows it. It is empty for a range in another unit. */
function valueText(entry: MetricEntry | undefined, { unit }: MetricRange, system: UnitSystem) {
  if (entry?.unit !== unit || entry.value === null) return '';
  return numberText(displayUnit(unit, system).toShown(entry.value));
}

export function metricValuesFrom(
  entry: MetricEntry | undefined,
  system: UnitSystem,
  initialType: MetricType = 'weight',
) {
  return {
    type: entry?.type ?? initialType,
    /** A text for each unit, so that a change of type neither carries a number over nor loses it. */
    value: Object.fromEntries(
      Object.values(METRIC_RANGES).map((range) => [range.unit, valueText(entry, range, system)]),
    ),
    systolic: numberText(entry?.systolic),
    diastolic: numberText(entry?.diastolic),
    pulse: numberText(entry?.pulse),
    at: null as WallClock | null,
    note: entry?.note ?? '',
  };
}

export type MetricValues = ReturnType<typeof metricValuesFrom>;

/** Typed in the user's units, and stored in metric. */
function rangedField(range: MetricRange, system: UnitSystem) {
  const inRange = checkWith((typed: number) => rangeProblem(typed, range, system));
  return numberField((range.whole ? z.int() : z.number()).superRefine(inRange)).transform(
    displayUnit(range.unit, system).toStored,
  );
}

function valueField(
  { type, value }: MetricValues,
  entry: MetricEntry | undefined,
  system: UnitSystem,
) {
  if (type === 'bloodPressure') return z.record(z.string(), z.string()).transform(() => null);
  const range = METRIC_RANGES[type];
  // The field shows a rounded value, which must not replace the stored one.
  const untouched =
    entry?.unit === range.unit && value[range.unit] === valueText(entry, range, system);
  const field = untouched ? z.string().transform(() => entry.value) : rangedField(range, system);
  return z.object({ [range.unit]: field }).transform((checked) => checked[range.unit] ?? null);
}

function pressureFields(values: MetricValues, system: UnitSystem) {
  if (values.type !== 'bloodPressure') {
    return { systolic: hiddenField, diastolic: hiddenField, pulse: hiddenField };
  }
  const diastolic = parseTypedNumber(values.diastolic, decimalMark);
  const aboveDiastolic = checkWith((systolic: number) =>
    typeof diastolic === 'number' ? pressureProblem(systolic, diastolic) : null,
  );
  return {
    systolic: rangedField(PRESSURE_RANGES.systolic, system).superRefine(aboveDiastolic),
    diastolic: rangedField(PRESSURE_RANGES.diastolic, system),
    pulse: optionalField(rangedField(PRESSURE_RANGES.pulse, system)),
  };
}

export const metricFormSchema = (
  values: MetricValues,
  entry: MetricEntry | undefined,
  system: UnitSystem,
) =>
  z.object({
    type: z.enum(METRIC_TYPES),
    value: valueField(values, entry, system),
    ...pressureFields(values, system),
    at: entryTimeField((at) => futureProblem(at, new Date()), entry),
    note: noteSchema,
  });

export type CheckedMetric = z.output<ReturnType<typeof metricFormSchema>>;
