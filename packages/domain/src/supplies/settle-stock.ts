import { accept, edited, type Change, type Command, type Context } from '../change';
import { clockOf } from '../entry-time';
import type { DoseEntry, StockDraw } from '../model/dose';
import { findById } from '../model/records';
import type { DoseEvent, SupplyItem } from '../model/supply';
import { isSame } from '../same';
import { moveStock, type Movement } from './ledger';
import { isReflectedInCount, redraw, settleSupply, type Settlement } from './stock-rules';

/** The ledger line for a dose. With no event, the dose is new. */
export function doseMovement(
  supply: SupplyItem,
  dose: DoseEntry,
  event: DoseEvent | null,
  { draw, delta, despiteCount }: Settlement,
): Movement {
  return {
    supply,
    delta,
    reason: event ? 'doseEdit' : 'dose',
    doseId: dose.id,
    ...(despiteCount && { detail: 'beforeCount' }),
    ...(event && { edit: { event, doseAt: clockOf(dose), used: draw?.used ?? 0 } }),
  };
}

function eventOf(before: DoseEntry | null, after: DoseEntry | null): DoseEvent | null {
  if (!before) return null;
  if (!after) return 'deleted';
  if (before.status !== after.status) return after.status;
  if (before.treatmentId !== after.treatmentId) return 'moved';
  return before.amount === after.amount && before.unit === after.unit ? 'time' : 'amount';
}

interface StockEffect {
  draws: StockDraw[];
  change: Change;
}

/** The stock side of adding (no `before`), editing or deleting (no `after`) a dose. */
export function settleStock(
  supplies: readonly SupplyItem[],
  before: DoseEntry | null,
  after: DoseEntry | null,
  despiteCount: boolean,
  context: Context,
): StockEffect {
  const draws: StockDraw[] = [];
  const movements: Movement[] = [];
  for (const supply of supplies) {
    const ifDrawing = (dose: DoseEntry | null) =>
      dose?.status === 'taken' && dose.treatmentId === supply.treatmentId ? dose : null;
    const [was, is] = [ifDrawing(before), ifDrawing(after)];
    const dose = is ?? was;
    if (!dose) continue;

    const settlement = settleSupply(supply, was, is, despiteCount);
    if (settlement.draw) draws.push(settlement.draw);
    if (settlement.delta !== 0) {
      movements.push(doseMovement(supply, dose, eventOf(before, after), settlement));
    }
  }
  return { draws, change: moveStock(movements, context) };
}

/** Does to one supply what a dose's change would have done, had the supply been there. */
export const settleLate =
  (supplyId: string, before: DoseEntry | null, after: DoseEntry | null): Command =>
  (records, context) => {
    const supplies = records.supplies.filter(({ id }) => id === supplyId);
    const settled = settleStock(supplies, before, after, false, context);
    if (!after) return accept(settled.change);
    const draws = [...after.draws.filter((draw) => draw.supplyId !== supplyId), ...settled.draws];
    const replace = isSame(draws, after.draws) ? [] : [edited(after, { draws }, context)];
    return accept({ ...settled.change, doses: { replace } });
  };

/** The stock side of undoing a delete: takes back what it returned, as far as that is there. */
export function redrawStock(
  supplies: readonly SupplyItem[],
  dose: DoseEntry,
  returned: Change,
  context: Context,
): StockEffect {
  const movements: Movement[] = [];
  const draws = dose.draws.map((old) => {
    const supply = findById(supplies, old.supplyId);
    const refund = returned.adjustments?.add?.find(({ supplyId }) => supplyId === old.supplyId);
    // With no refund, it may still have been returned since, when a deleted supply came back.
    if (!refund && (!supply || isReflectedInCount(dose, supply))) return old;
    const then = findById(returned.supplies?.replace ?? [], old.supplyId);
    if (!supply || (refund && supply.countedAt !== then?.countedAt)) return { ...old, used: 0 };

    const { draw, delta } = redraw(supply, old);
    const despiteCount = refund?.detail === 'beforeCount';
    if (delta !== 0) {
      movements.push(doseMovement(supply, dose, 'restored', { draw, delta, despiteCount }));
    }
    return draw;
  });
  return { draws, change: moveStock(movements, context) };
}
