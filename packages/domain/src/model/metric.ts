import { z } from 'zod';

import { flag, type Problem } from '../problems';
import { entryTimeShape, identity, noteSchema } from './fields';

const girth = { unit: 'cm', min: 10, max: 300, whole: false } as const;
const rating = { unit: 'score', min: 1, max: 5, whole: true } as const;

/** The types with a single value, in the metric units in which they are stored. */
export const METRIC_RANGES = {
  weight: { unit: 'kg', min: 20, max: 400, whole: false },
  waist: girth,
  hip: girth,
  chest: girth,
  arm: girth,
  thigh: girth,
  hydration: { unit: 'mL', min: 0, max: 10_000, whole: false },
  mood: rating,
  energy: rating,
  sleep: { unit: 'h', min: 0, max: 24, whole: false },
} as const;

export const PRESSURE_RANGES = {
  systolic: { unit: 'mmHg', min: 60, max: 260, whole: true },
  diastolic: { unit: 'mmHg', min: 30, max: 160, whole: true },
  pulse: { unit: 'bpm', min: 30, max: 220, whole: true },
} as const;

export type SingleMetric = keyof typeof METRIC_RANGES;
export type MetricType = SingleMetric | 'bloodPressure';
export type MetricRange =
  (typeof METRIC_RANGES)[SingleMetric] | (typeof PRESSURE_RANGES)[keyof typeof PRESSURE_RANGES];

export const METRIC_TYPES: MetricType[] = [
  ...(Object.keys(METRIC_RANGES) as SingleMetric[]),
  'bloodPressure',
];

export const storedUnitOf = (type: MetricType) =>
  type === 'bloodPressure' ? PRESSURE_RANGES.systolic.unit : METRIC_RANGES[type].unit;

const rangeSchema = ({ min, max, whole }: MetricRange) =>
  (whole ? z.int() : z.number()).min(min).max(max);

export const pressureProblem = (systolic: number, diastolic: number): Problem | null =>
  systolic > diastolic ? null : { code: 'systolicNotHigher' };

export const metricSchema = z
  .object({
    ...identity,
    type: z.enum(METRIC_TYPES),
    value: z.number().nullable(),
    systolic: rangeSchema(PRESSURE_RANGES.systolic).nullable(),
    diastolic: rangeSchema(PRESSURE_RANGES.diastolic).nullable(),
    pulse: rangeSchema(PRESSURE_RANGES.pulse).nullable(),
    unit: z.string(),
    ...entryTimeShape,
    note: noteSchema,
  })
  .superRefine(({ type, value, systolic, diastolic, unit }, context) => {
    const report = (...problem: Parameters<typeof flag>) =>
      context.addIssue({ code: 'custom', ...flag(...problem) });
    if (unit !== storedUnitOf(type)) report({ code: 'inconsistent' }, 'unit');
    if (type === 'bloodPressure') {
      if (systolic === null) return report({ code: 'required' }, 'systolic');
      if (diastolic === null) return report({ code: 'required' }, 'diastolic');
      const problem = pressureProblem(systolic, diastolic);
      if (problem) report(problem, 'systolic');
      return;
    }
    const { min, max, whole } = METRIC_RANGES[type];
    if (value === null) report({ code: 'required' }, 'value');
    else if (value < min || value > max || (whole && !Number.isInteger(value))) {
      report({ code: 'outOfRange', values: { min, max, unit } }, 'value');
    }
  });

export type MetricEntry = z.infer<typeof metricSchema>;
