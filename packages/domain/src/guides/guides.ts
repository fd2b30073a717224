import { z } from 'zod';

import { dateSchema, idSchema, nameSchema } from '../model/fields';

export const GUIDE_CATEGORIES = [
  'glp1',
  'peptides',
  'trt_hrt',
  'supplements',
  'injection_safety',
] as const;

const NOT_APPROVED = ['investigational', 'unapproved', 'research_only'] as const;

export const guideSchema = z.object({
  id: idSchema,
  title: nameSchema,
  category: z.enum(GUIDE_CATEGORIES),
  evidence: z.enum(['strong', 'moderate', 'limited', 'preliminary']),
  regulatory: z.enum([
    'approved',
    'approved_elsewhere',
    ...NOT_APPROVED,
    'supplement',
    'not_applicable',
  ]),
  body: z.string().min(1),
  references: z.array(z.string().min(1)).min(1),
  reviewedAt: dateSchema,
});

export type Guide = z.infer<typeof guideSchema>;

export const needsRedBadge = ({ regulatory }: Guide) =>
  NOT_APPROVED.some((status) => status === regulatory);
