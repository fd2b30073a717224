import { z } from 'zod';

import {
  clockDateSchema,
  doseUnitSchema,
  identity,
  instantSchema,
  LIMITS,
  nameSchema,
  noteSchema,
  unitNameSchema,
  wallClockSchema,
} from './fields';

export const TREATMENT_FORMS = [
  'injection',
  'tablet',
  'capsule',
  'topical',
  'liquid',
  'other',
] as const;

export const concentrationSchema = z.number().positive().max(LIMITS.typedQuantity);

export const treatmentDraftSchema = z.object({
  name: nameSchema,
  form: z.enum(TREATMENT_FORMS),
  unit: doseUnitSchema,
  concentration: concentrationSchema.nullable(),
  concentrationUnit: unitNameSchema.nullable(),
  notes: noteSchema,
  /** Taken when needed, so it wants no schedule. */
  asNeeded: z.boolean(),
});

const pauseSchema = z.object({
  from: clockDateSchema,
  resumed: wallClockSchema.extend({ at: instantSchema }).nullable(),
});

export const treatmentSchema = z.object({
  ...identity,
  ...treatmentDraftSchema.shape,
  status: z.enum(['active', 'paused', 'archived']),
  /** The status that restoring it from the archive gives back. */
  restoresTo: z.enum(['active', 'paused']),
  /** Time spent archived is a pause too. */
  pauses: z.array(pauseSchema),
});

export type TreatmentDraft = z.infer<typeof treatmentDraftSchema>;
export type Treatment = z.infer<typeof treatmentSchema>;
