import { accept, edited, newIdentity, type Command } from '../change';
import { deletion } from '../deletion';
import { LIMITS } from '../model/fields';
import { findById, type Records } from '../model/records';
import {
  positiveQuantitySchema,
  supplyDraftSchema,
  typedQuantitySchema,
  type SupplyDraft,
} from '../model/supply';
import { refuse, refuseInvalid } from '../problems';
import { exact } from '../units';
import { moveStock } from './ledger';

export const addSupply =
  (treatmentId: string | null, draft: SupplyDraft, quantity: number): Command =>
  (records, context) => {
    const fields = supplyDraftSchema.safeParse(draft);
    if (!fields.success) return refuseInvalid(fields.error);
    if (!typedQuantitySchema.safeParse(quantity).success) return refuse('invalid', 'quantity');
    if (treatmentId && !findById(records.treatments, treatmentId)) return refuse('notFound');

    const supply = {
      ...newIdentity(context),
      treatmentId,
      ...fields.data,
      quantity: 0,
      countedAt: null,
    };
    const { supplies, adjustments } = moveStock(
      [{ supply, delta: exact(quantity), reason: 'restock', detail: 'opening' }],
      context,
    );
    return accept({ supplies: { add: supplies?.replace }, adjustments }, { id: supply.id });
  };

/** A new rate applies to later doses only: each dose remembers its own. */
export const editSupply =
  (id: string, draft: SupplyDraft): Command =>
  (records, context) => {
    const supply = findById(records.supplies, id);
    if (!supply) return refuse('notFound');
    const fields = supplyDraftSchema.safeParse(draft);
    if (!fields.success) return refuseInvalid(fields.error);
    return accept({ supplies: { replace: [edited(supply, fields.data, context)] } }, { id });
  };

export const restockSupply =
  (id: string, added: number): Command =>
  (records, context) => {
    const supply = findById(records.supplies, id);
    if (!supply) return refuse('notFound');
    if (!positiveQuantitySchema.safeParse(added).success) return refuse('invalid', 'quantity');
    if (supply.quantity + added > LIMITS.storedQuantity / 2) return refuse('tooMuchStock');
    return accept(moveStock([{ supply, delta: exact(added), reason: 'restock' }], context));
  };

/** A correction is a count: the user types what is there, and that stands. */
export const countSupply =
  (id: string, quantity: number): Command =>
  (records, context) => {
    const stored = findById(records.supplies, id);
    if (!stored) return refuse('notFound');
    if (!typedQuantitySchema.safeParse(quantity).success) return refuse('invalid', 'quantity');
    const supply = { ...stored, countedAt: context.now.toISOString() };
    const counted = exact(quantity);
    const delta = exact(counted - supply.quantity);
    return accept(moveStock([{ supply, delta, reason: 'correction', counted }], context));
  };

/** Supplies together with their adjustments, which never outlive them. */
export function withAdjustments(records: Records, supplies: Records['supplies']) {
  const ids = new Set(supplies.map((supply) => supply.id));
  return { supplies, adjustments: records.adjustments.filter(({ supplyId }) => ids.has(supplyId)) };
}

export const deleteSupply =
  (id: string): Command =>
  (records) => {
    const supply = findById(records.supplies, id);
    if (!supply) return refuse('notFound');
    return deletion(withAdjustments(records, [supply]), supply.treatmentId);
  };
