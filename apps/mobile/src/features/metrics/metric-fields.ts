import {
  checkWith,
  displayUnit,
  futureProblem,
  METRIC_RANGES,
  METRIC_TYPES,
  noteSchema,
  parseTypedNumber,
  PRESSURE_RANGES,
  rangeProblem,
  storedUnitOf,
  type MetricEntry,
  type MetricRange,
  type MetricType,
  type UnitSystem,
  type WallClock,
} from '@treatment-log/domain';
import { z } from 'zod';

import { entryTimeField, hiddenField, numberField, optionalField } from '@/hooks/field-schemas';
import { decimalMark, numberText } from '@/i18n/format';

export function metricDefaults(
  entry: MetricEntry | undefined,
  system: UnitSystem,
  initialType: MetricType = 'weight',
) {
  const type = entry?.type ?? initialType;
  const stored = entry?.value ?? null;
  const { toShown } = displayUnit(storedUnitOf(type), system);
  return {
    type,
    value: stored === null ? '' : numberText(toShown(stored)),
    systolic: numberText(entry?.systolic),
    diastolic: numberText(entry?.diastolic),
    pulse: numberText(entry?.pulse),
    at: null as WallClock | null,
    note: entry?.note ?? '',
  };
}

export type MetricValues = ReturnType<typeof metricDefaults>;

/** Typed in the user's units, and stored in metric. */
function rangedField(range: MetricRange, system: UnitSystem) {
  const inRange = checkWith((typed: number) => rangeProblem(typed, range, system));
  return numberField((range.whole ? z.int() : z.number()).superRefine(inRange)).transform(
    displayUnit(range.unit, system).toStored,
  );
}

function valueField(values: MetricValues, entry: MetricEntry | undefined, system: UnitSystem) {
  if (values.type === 'bloodPressure') return hiddenField;
  // The field shows a rounded value, which must not replace the stored one.
  const untouched =
    entry?.type === values.type && values.value === metricDefaults(entry, system).value;
  return untouched
    ? z.string().transform(() => entry.value)
    : rangedField(METRIC_RANGES[values.type], system);
}

function pressureFields(values: MetricValues, system: UnitSystem) {
  if (values.type !== 'bloodPressure') {
    return { systolic: hiddenField, diastolic: hiddenField, pulse: hiddenField };
  }
  const diastolic = parseTypedNumber(values.diastolic, decimalMark);
  const aboveDiastolic = checkWith((systolic: number) =>
    typeof diastolic === 'number' && systolic <= diastolic ? { code: 'systolicNotHigher' } : null,
  );
  return {
    systolic: rangedField(PRESSURE_RANGES.systolic, system).superRefine(aboveDiastolic),
    diastolic: rangedField(PRESSURE_RANGES.diastolic, system),
    pulse: optionalField(rangedField(PRESSURE_RANGES.pulse, system)),
  };
}

export const metricFields = (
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

export type MetricInput = z.output<ReturnType<typeof metricFields>>;
