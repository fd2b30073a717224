import { z } from 'zod';

import {
  amountSchema,
  doseUnitSchema,
  identity,
  idSchema,
  instantSchema,
  LIMITS,
  nameSchema,
  quantitySchema,
  unitNameSchema,
} from './fields';

export const typedQuantitySchema = z.number().min(0).max(LIMITS.typedQuantity);
export const positiveQuantitySchema = z.number().positive().min(0.000001).max(LIMITS.typedQuantity);

export const rateShape = {
  perDoseUse: positiveQuantitySchema,
  /** The dose that `perDoseUse` is for. With it, use scales with the amount taken. */
  perAmount: z.object({ amount: amountSchema, unit: doseUnitSchema }).nullable(),
};

export const supplyDraftSchema = z.object({
  name: nameSchema,
  unit: unitNameSchema,
  lowThreshold: typedQuantitySchema,
  ...rateShape,
});

export const supplySchema = z.object({
  ...identity,
  treatmentId: idSchema.nullable(),
  ...supplyDraftSchema.shape,
  quantity: quantitySchema,
  /** When the user last counted what is there. */
  countedAt: instantSchema.nullable(),
});

export const adjustmentSchema = z.object({
  id: idSchema,
  supplyId: idSchema,
  delta: z.number().min(-LIMITS.storedQuantity).max(LIMITS.storedQuantity),
  reason: z.enum(['restock', 'dose', 'correction', 'doseEdit']),
  at: instantSchema,
  doseId: idSchema.optional(),
  /** What the user counted, on a correction that is a count. */
  counted: quantitySchema.optional(),
  /** `beforeCount`: the user chose to move stock for a dose older than the latest count. */
  detail: z.enum(['opening', 'merge', 'beforeCount']).optional(),
});

export type SupplyDraft = z.infer<typeof supplyDraftSchema>;
export type UseRate = Pick<SupplyDraft, 'perDoseUse' | 'perAmount'>;
export type SupplyItem = z.infer<typeof supplySchema>;
export type SupplyAdjustment = z.infer<typeof adjustmentSchema>;
