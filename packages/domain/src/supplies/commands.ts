import { dateOf, earlierOf, instantOf, laterOf } from '../calendar';
import { accept, edited, newIdentity, type Command } from '../change';
import { deletion } from '../deletion';
import { dosesOfTreatment } from '../history/lookups';
import { findById, type Records } from '../model/records';
import { supplyDraftSchema, typedQuantitySchema, type SupplyDraft } from '../model/supply';
import { refuse, refuseInvalid } from '../problems';
import { isSame } from '../same';
import { sequence } from '../sequence';
import { entriesFrom } from '../sorted';
import { exact } from '../units';
import { keepingDraws } from './keep-draws';
import { moveStock } from './ledger';
import { settleLate } from './settle-stock';

/** The opening stock reflects the doses that its day already has, and none still to be recorded. */
function openingInstant(records: Records, treatmentId: string | null, now: Date): string {
  const [midnight, entered] = [instantOf(dateOf(now), '00:00'), now.toISOString()];
  const afterEach = entriesFrom(dosesOfTreatment(records, treatmentId ?? ''), midnight, now)
    .filter(({ status }) => status === 'taken')
    // One taken a little early may be entered again at its scheduled time.
    .map(({ at, scheduledFor: due }) => (due && due < entered ? laterOf(at, due) : at))
    .map((at) => new Date(Date.parse(at) + 1).toISOString());
  return earlierOf(afterEach.reduce(laterOf, midnight.toISOString()), entered);
}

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
      stockedFrom: openingInstant(records, treatmentId, context.now),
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
    const supplies = { replace: [edited(supply, fields.data, context)] };
    return accept(keepingDraws(records, { supplies }, context), { id });
  };

/** Supplies together with their adjustments, which never outlive them. */
export function withAdjustments(records: Records, supplies: Records['supplies']) {
  const ids = new Set(supplies.map((supply) => supply.id));
  return { supplies, adjustments: records.adjustments.filter(({ supplyId }) => ids.has(supplyId)) };
}

/** Each dose of a treatment that was added, edited or deleted between two states, as in each. */
function changedDoses(then: Records, now: Records, treatmentId: string) {
  const byId = (records: Records) =>
    new Map(dosesOfTreatment(records, treatmentId).map((dose) => [dose.id, dose]));
  const [before, after] = [byId(then), byId(now)];
  return [...new Set([...before.keys(), ...after.keys()])]
    .map(
      (id) => [before.get(id) ?? null, after.get(id) ?? findById(now.doses, id) ?? null] as const,
    )
    .filter(([was, is]) => !isSame(was, is));
}

/** Its undo catches up with the doses since, as a merge would. */
export const deleteSupply =
  (id: string): Command =>
  (records, context) => {
    const supply = findById(records.supplies, id);
    if (!supply) return refuse('notFound');
    const outcome = deletion(withAdjustments(records, [supply]), context, supply.treatmentId);
    const restore = outcome.undo;
    if (!restore) return outcome;
    const undo: Command = (now, undoContext) => {
      const missed = changedDoses(records, now, supply.treatmentId ?? '');
      const catchingUp = missed.map(([before, after]) => settleLate(id, before, after));
      return sequence(restore, ...catchingUp)(now, undoContext);
    };
    return { ...outcome, undo };
  };
