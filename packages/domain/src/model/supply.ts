import { z } from 'zod';

import type { LocalDate } from '../calendar';
import { flag, type Problem } from '../problems';
import {
  amountSchema,
  dateSchema,
  doseUnitSchema,
  identity,
  idSchema,
  instantSchema,
  LIMITS,
  nameSchema,
  noteSchema,
  quantitySchema,
  unitNameSchema,
  wallClockSchema,
} from './fields';

export const typedQuantitySchema = z.number().min(0).max(LIMITS.typedQuantity);
export const positiveQuantitySchema = z.number().positive().min(0.000001).max(LIMITS.typedQuantity);
export const perDoseUseSchema = typedQuantitySchema.refine(
  (use) => use === 0 || use >= 0.000001,
  flag({ code: 'outOfRange', values: { min: 0.000001, max: LIMITS.typedQuantity } }),
);
export const useWithinDaysSchema = z.int().min(1).max(LIMITS.useWithinDays);

export const openedOnProblem = (openedOn: LocalDate, today: LocalDate): Problem | null =>
  openedOn > today ? { code: 'futureDate' } : null;

export const rateShape = {
  /** 0 means that doses leave the supply alone, as with spares. */
  perDoseUse: perDoseUseSchema,
  /** The dose that `perDoseUse` is for. With it, use scales with the amount taken. */
  perAmount: z.object({ amount: amountSchema, unit: doseUnitSchema }).nullable(),
};

export const supplyDraftSchema = z.object({
  name: nameSchema,
  unit: unitNameSchema,
  lowThreshold: typedQuantitySchema,
  ...rateShape,
  /** When it was opened or mixed, and the days within which its label says to use it. */
  openedOn: dateSchema.nullable(),
  useWithinDays: useWithinDaysSchema.nullable(),
});

export const supplySchema = z.object({
  ...identity,
  treatmentId: idSchema.nullable(),
  ...supplyDraftSchema.shape,
  quantity: quantitySchema,
  /** The opening stock is a count as of this: its day's start, or just after that day's doses. */
  stockedFrom: instantSchema,
  /** When the user last counted what is there. */
  countedAt: instantSchema.nullable(),
});

/** What happened to a dose after it was first recorded. */
const doseEventSchema = z.enum([
  'amount',
  'time',
  'taken',
  'skipped',
  'moved',
  'deleted',
  'restored',
  'cameOutOfRestock',
]);

export const adjustmentSchema = z.object({
  id: idSchema,
  supplyId: idSchema,
  delta: z.number().min(-LIMITS.storedQuantity).max(LIMITS.storedQuantity),
  reason: z.enum(['restock', 'dose', 'correction', 'doseEdit']),
  at: instantSchema,
  doseId: idSchema.optional(),
  /** What the user counted, on a correction that is a count. */
  counted: quantitySchema.optional(),
  /**
   * `beforeCount`: the user chose to move stock for a dose older than the latest count.
   * `discarded`, `opened` and `spareTaken` are the parts of opening a new one.
   */
  detail: z
    .enum(['opening', 'merge', 'beforeCount', 'discarded', 'opened', 'spareTaken'])
    .optional(),
  /** On a merge's balancing line: stock that no recount explains, which later merges keep too. */
  carried: z.number().min(-LIMITS.storedQuantity).max(LIMITS.storedQuantity).optional(),
  /** On a dose edit: the dose's time, which outlives the dose, and what it has drawn since. */
  edit: z
    .object({ event: doseEventSchema, doseAt: wallClockSchema, used: quantitySchema })
    .optional(),
  note: noteSchema.optional(),
});

export type SupplyDraft = z.infer<typeof supplyDraftSchema>;
export type UseRate = Pick<SupplyDraft, 'perDoseUse' | 'perAmount'>;
export type SupplyItem = z.infer<typeof supplySchema>;
export type SupplyAdjustment = z.infer<typeof adjustmentSchema>;
export type DoseEvent = z.infer<typeof doseEventSchema>;
