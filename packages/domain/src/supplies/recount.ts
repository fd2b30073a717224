import type { DoseEntry, StockDraw } from '../model/dose';
import type { SupplyAdjustment, SupplyItem } from '../model/supply';
import { groupBy } from '../sorted';
import { exact, sum } from '../units';
import { drawOn, isBeforeCount, redraw, settleSupply } from './stock-rules';

export interface Recount {
  quantity: number;
  countedAt: string | null;
  /** The doses whose draw on this supply turns out different, with that draw. */
  draws: Map<string, StockDraw>;
}

/** Two copies that make the same edit log it twice. The second leaves the draw as it was. */
const withoutEchoes = (lines: readonly SupplyAdjustment[]) =>
  lines.filter(({ edit }, index) => !edit || edit.used !== lines[index - 1]?.edit?.used);

/**
 * Works a supply's stock out again from its latest count, so that each taken dose since has drawn
 * once and any other not at all. On records that were never merged it changes nothing. Null if
 * damage has cost the count and the opening stock.
 */
export function recountStock(
  supply: SupplyItem,
  ledger: readonly SupplyAdjustment[],
  doses: readonly DoseEntry[],
): Recount | null {
  const countIndex = ledger.findLastIndex(({ counted }) => counted !== undefined);
  const count = ledger[countIndex];
  if (!count && !ledger.some(({ detail }) => detail === 'opening')) return null;
  const stock = { ...supply, countedAt: count?.at ?? null };
  const sinceCount = ledger.slice(countIndex + 1);

  const taken = doses.filter(({ status }) => status === 'taken');
  const drawing = taken.filter((dose) => !isBeforeCount(dose, stock));
  const counted = new Set(taken.filter((dose) => isBeforeCount(dose, stock)).map(({ id }) => id));
  const drawingIds = new Set(drawing.map(({ id }) => id));

  const byHand = sinceCount.filter(({ doseId, detail }) => !doseId && detail !== 'merge');
  // Every copy knows of the opening stock, so whatever moved despite it was meant.
  const meant = sinceCount.filter(
    ({ doseId, detail }) =>
      doseId && !drawingIds.has(doseId) && (detail === 'beforeCount' || !count),
  );
  const byChoice = [...groupBy(meant, ({ doseId }) => doseId ?? '')].map(([doseId, lines]) => {
    const net = sum(withoutEchoes(lines).map(({ delta }) => delta));
    if (counted.has(doseId)) return net;
    return count ? Math.max(0, net) : 0;
  });
  const moved = sum([...byHand.map(({ delta }) => delta), ...byChoice]);
  stock.quantity = Math.max(0, exact((count?.counted ?? 0) + moved));

  const draws = new Map<string, StockDraw>();
  for (const dose of drawing) {
    const remembered = drawOn(supply, dose);
    // A dose recorded before the supply existed never drew on it.
    if (!remembered && dose.createdAt <= supply.createdAt) continue;
    const { draw, delta } = remembered
      ? redraw(stock, remembered)
      : settleSupply(stock, null, dose);
    stock.quantity = exact(stock.quantity + delta);
    if (draw && draw !== remembered) draws.set(dose.id, draw);
  }
  return { quantity: stock.quantity, countedAt: stock.countedAt, draws };
}
