import type { DoseEntry, StockDraw } from '../model/dose';
import type { DoseEvent, SupplyAdjustment, SupplyItem } from '../model/supply';
import { groupBy } from '../sorted';
import { exact, sum } from '../units';
import { drawOn, isReflectedInCount, placedAfterCount, redraw, settleSupply } from './stock-rules';

export interface Recount {
  quantity: number;
  countedAt: string | null;
  /** The doses whose draw on this supply turns out different, with that draw. */
  draws: Map<string, StockDraw>;
}

/** Two copies that make the same edit log it twice. The second leaves the draw as it was. */
export const withoutEchoes = (lines: readonly SupplyAdjustment[]) =>
  lines.filter(({ edit }, index) => !edit || edit.used !== lines[index - 1]?.edit?.used);

export const isByHand = ({ doseId, detail }: SupplyAdjustment) => !doseId && detail !== 'merge';

const STARTS_A_DRAW: readonly DoseEvent[] = ['taken', 'moved', 'cameOutOfRestock'];

/**
 * The user moved stock for a dose that the count reflects, so the line stands as a correction does.
 * A line that starts a draw on top of the count does not: its dose answers for that.
 */
const isByChoice = ({ detail, reason, edit, delta }: SupplyAdjustment) =>
  detail === 'beforeCount' &&
  reason === 'doseEdit' &&
  !(edit && delta < 0 && STARTS_A_DRAW.includes(edit.event));

/** The latest count, the lines since, those of them that the user made, and the doses that draw. */
export function sinceLatestCount(
  supply: SupplyItem,
  ledger: readonly SupplyAdjustment[],
  doses: readonly DoseEntry[],
) {
  const countIndex = ledger.findLastIndex(({ counted }) => counted !== undefined);
  const count = ledger[countIndex];
  const counted = { ...supply, countedAt: count?.at ?? null };
  const drawing = doses.filter(
    (dose) =>
      dose.status === 'taken' &&
      !isReflectedInCount(dose, counted) &&
      // A dose recorded before the supply existed never drew on it.
      (drawOn(supply, dose) || dose.createdAt > supply.createdAt),
  );

  const lines = ledger.slice(countIndex + 1);
  const byHand = lines.filter(isByHand);
  // Without a count, each dose's own draw already holds whatever it has moved.
  const chosen = groupBy(count ? lines.filter(isByChoice) : [], ({ doseId }) => doseId ?? '');
  return {
    count,
    lines,
    drawing,
    moved: [...byHand, ...[...chosen.values()].flatMap(withoutEchoes)],
  };
}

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
  const { count, moved, drawing } = sinceLatestCount(supply, ledger, doses);
  if (!count && !ledger.some(({ detail }) => detail === 'opening')) return null;
  const quantity = Math.max(0, exact((count?.counted ?? 0) + sum(moved.map(({ delta }) => delta))));
  const stock = { ...supply, countedAt: count?.at ?? null, quantity };

  const draws = new Map<string, StockDraw>();
  for (const dose of drawing) {
    const remembered = drawOn(supply, dose);
    const { draw, delta } = remembered
      ? redraw(stock, remembered)
      : settleSupply(stock, null, dose);
    stock.quantity = exact(stock.quantity + delta);
    const placed = draw && placedAfterCount(stock, dose, draw);
    if (placed && placed !== remembered) draws.set(dose.id, placed);
  }
  return { quantity: stock.quantity, countedAt: stock.countedAt, draws };
}
