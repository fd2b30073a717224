import { z } from 'zod';

import { entryTimeShape, identity, nameSchema, noteSchema } from './fields';

export const SEVERITY_RANGE = { min: 0, max: 10 } as const;

export const symptomSchema = z.object({
  ...identity,
  name: nameSchema,
  severity: z.int().min(SEVERITY_RANGE.min).max(SEVERITY_RANGE.max),
  ...entryTimeShape,
  notes: noteSchema,
});

export type SymptomEntry = z.infer<typeof symptomSchema>;
