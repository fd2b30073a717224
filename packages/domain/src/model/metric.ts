import { z } from 'zod';

import { identity, instantSchema, noteSchema, unitNameSchema } from './fields';

export const METRIC_TYPES = [
  'weight',
  'waist',
  'hip',
  'chest',
  'arm',
  'thigh',
  'hydration',
  'mood',
  'energy',
  'sleep',
  'bloodPressure',
] as const;

export const metricSchema = z.object({
  ...identity,
  type: z.enum(METRIC_TYPES),
  value: z.number().nullable(),
  systolic: z.int().nullable(),
  diastolic: z.int().nullable(),
  pulse: z.int().nullable(),
  unit: unitNameSchema,
  at: instantSchema,
  note: noteSchema,
});

export type MetricEntry = z.infer<typeof metricSchema>;
