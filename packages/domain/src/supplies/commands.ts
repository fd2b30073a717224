import { dateOf, instantOf } from '../calendar';
import { accept, edited, newIdentity, type Command } from '../change';
import { deletion } from '../deletion';
import { findById, type Records } from '../model/records';
import { supplyDraftSchema, typedQuantitySchema, type SupplyDraft } from '../model/supply';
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
      stockedFrom: instantOf(dateOf(context.now), '00:00').toISOString(),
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
  (id: string, draft: Partial<SupplyDraft>): Command =>
  (records, context) => {
    const supply = findById(records.supplies, id);
    if (!supply) return refuse('notFound');
    const fields = supplyDraftSchema.safeParse({ ...supply, ...draft });
    if (!fields.success) return refuseInvalid(fields.error);
    return accept({ supplies: { replace: [edited(supply, fields.data, context)] } }, { id });
  };

/** Supplies together with their adjustments, which never outlive them. */
export function withAdjustments(records: Records, supplies: Records['supplies']) {
  const ids = new Set(supplies.map((supply) => supply.id));
  return { supplies, adjustments: records.adjustments.filter(({ supplyId }) => ids.has(supplyId)) };
}

export const deleteSupply =
  (id: string): Command =>
  (records, context) => {
    const supply = findById(records.supplies, id);
    if (!supply) return refuse('notFound');
    return deletion(withAdjustments(records, [supply]), context, supply.treatmentId);
  };
