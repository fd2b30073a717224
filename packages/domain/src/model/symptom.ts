import { z } from 'zod';

import { entryTimeShape, identity, nameSchema, noteSchema } from './fields';

export const symptomSchema = z.object({
  ...identity,
  name: nameSchema,
  severity: z.int().min(0).max(10),
  ...entryTimeShape,
  notes: noteSchema,
});

export type SymptomEntry = z.infer<typeof symptomSchema>;
