import type { Change, Context } from '../change';
import type { DoseEntry, StockDraw } from '../model/dose';
import { findById, type Records } from '../model/records';
import type { SupplyItem } from '../model/supply';
import { exact } from '../units';
import { moveStock, type Movement } from './ledger';
import { isBeforeCount, stockNeeded } from './stock-needed';

interface Settlement {
  draw?: StockDraw;
  /** What the supply gains; negative if it is drawn on. */
  delta: number;
  /** The count would have stopped this movement. */
  despiteCount?: boolean;
}

export const emptyDraw = ({ id, perDoseUse, perAmount }: SupplyItem): StockDraw => ({
  supplyId: id,
  used: 0,
  perDoseUse,
  perAmount,
});

/** What one supply gains or loses when a taken dose goes from `was` to `is`. Either may be absent. */
function settleSupply(
  supply: SupplyItem,
  was: DoseEntry | null,
  is: DoseEntry | null,
  overrideCount: boolean,
): Settlement {
  const old = was?.draws.find((draw) => draw.supplyId === supply.id);
  const wasCounted = was !== null && isBeforeCount(was, supply);
  if (!is) {
    return { delta: wasCounted && !overrideCount ? 0 : (old?.used ?? 0), despiteCount: wasCounted };
  }

  const isCounted = isBeforeCount(is, supply);
  const { despiteCount: drawnOver, ...draw } = old ?? emptyDraw(supply);
  if (was && !wasCounted && isCounted) return { draw: { ...draw, used: 0 }, delta: draw.used };
  if (isCounted && !overrideCount) return { draw: old ?? draw, delta: 0 };

  const needed = stockNeeded(draw, is);
  const leavesCount = wasCounted && !isCounted && drawnOver !== supply.countedAt;
  if (!was || leavesCount) {
    const used = Math.min(needed, supply.quantity);
    const mark = isCounted && supply.countedAt ? { despiteCount: supply.countedAt } : {};
    return { draw: { ...draw, used, ...mark }, delta: -used, despiteCount: isCounted };
  }

  // The supply is newer than the dose, which therefore never drew on it.
  if (!old) return { delta: 0 };
  const difference = exact(needed - stockNeeded(draw, was));
  const delta =
    difference > 0
      ? -Math.min(difference, supply.quantity)
      : Math.min(-difference, Math.max(0, exact(draw.used - needed)));
  return { draw: { ...old, used: exact(old.used - delta) }, delta, despiteCount: isCounted };
}

/** The stock side of adding (no `before`), editing or deleting (no `after`) a dose. */
export function settleStock(
  records: Records,
  before: DoseEntry | null,
  after: DoseEntry | null,
  overrideCount: boolean,
  context: Context,
): { draws: StockDraw[]; change: Change } {
  const draws: StockDraw[] = [];
  const movements: Movement[] = [];
  for (const supply of records.supplies) {
    const ifDrawing = (dose: DoseEntry | null) =>
      dose?.status === 'taken' && dose.treatmentId === supply.treatmentId ? dose : null;
    const [was, is] = [ifDrawing(before), ifDrawing(after)];
    const doseId = (is ?? was)?.id;
    if (!doseId) continue;

    const { draw, delta, despiteCount } = settleSupply(supply, was, is, overrideCount);
    if (draw) draws.push(draw);
    if (delta === 0) continue;
    const detail = despiteCount ? { detail: 'beforeCount' as const } : {};
    movements.push({ supply, delta, reason: before ? 'doseEdit' : 'dose', doseId, ...detail });
  }
  return { draws, change: moveStock(movements, context) };
}

/** The stock side of undoing a delete: takes back what it returned, as far as that is there. */
export function redrawStock(records: Records, dose: DoseEntry, returned: Change, context: Context) {
  const movements: Movement[] = [];
  const draws = dose.draws.map((draw) => {
    const supply = findById(records.supplies, draw.supplyId);
    const refund = returned.adjustments?.add?.find(({ supplyId }) => supplyId === draw.supplyId);
    if (!refund) return draw;
    if (!supply) return { ...draw, used: 0 };

    const countedSince =
      supply.countedAt !== findById(returned.supplies?.replace ?? [], supply.id)?.countedAt;
    const used = countedSince ? 0 : Math.min(refund.delta, supply.quantity);
    if (used > 0) {
      const detail = refund.detail ? { detail: refund.detail } : {};
      movements.push({ supply, delta: -used, reason: 'doseEdit', doseId: dose.id, ...detail });
    }
    return { ...draw, used };
  });
  return { draws, change: moveStock(movements, context) };
}
