import { z } from 'zod';

import { identity, instantSchema, nameSchema, noteSchema } from './fields';

export const symptomSchema = z.object({
  ...identity,
  name: nameSchema,
  severity: z.int().min(0).max(10),
  at: instantSchema,
  notes: noteSchema,
});

export type SymptomEntry = z.infer<typeof symptomSchema>;
