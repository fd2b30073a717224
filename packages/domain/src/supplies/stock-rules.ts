// What one dose does to one supply. Recording, undoing and merging all go through these rules.
import type { DoseEntry, StockDraw } from '../model/dose';
import type { SupplyItem } from '../model/supply';
import { exact } from '../units';
import { stockNeeded } from './rate';

/** The opening stock is a count too, as of the start of its day. */
const latestCountOf = ({ countedAt, stockedFrom }: SupplyItem) => countedAt ?? stockedFrom;

/** A count already reflects every dose from before it. */
export const isBeforeCount = (dose: { at: string }, supply: SupplyItem) =>
  dose.at < latestCountOf(supply);

/** What rounding to six decimals can add up to over a thousand doses. */
const roundingSlack = (needed: number) => Math.min(0.0005, needed / 100);

export const isEnoughFor = (needed: number, quantity: number) =>
  quantity >= needed - roundingSlack(needed);

/** Stock stops at zero, and a remainder that only rounding left goes with the dose. */
export const takenFrom = (quantity: number, needed: number) =>
  quantity - needed <= roundingSlack(needed) ? quantity : needed;

/** What a dose needed and did not find. */
export function shortfallOf(dose: DoseEntry, draw: StockDraw): number {
  const needed = stockNeeded(draw, dose);
  return isEnoughFor(needed, draw.used) ? 0 : exact(needed - draw.used);
}

export const drawOn = ({ id }: SupplyItem, dose: DoseEntry | null) =>
  dose?.draws.find(({ supplyId }) => supplyId === id);

export interface Settlement {
  draw?: StockDraw;
  /** What the supply gains; negative if it is drawn on. */
  delta: number;
  /** The count would have stopped this movement. */
  despiteCount?: boolean;
}

/** What one supply gains or loses when a taken dose goes from `was` to `is`. Either may be absent. */
export function settleSupply(
  supply: SupplyItem,
  was: DoseEntry | null,
  is: DoseEntry | null,
  despiteCount = false,
): Settlement {
  const old = drawOn(supply, was);
  const wasCounted = was !== null && isBeforeCount(was, supply);
  if (!is) {
    return { delta: wasCounted && !despiteCount ? 0 : (old?.used ?? 0), despiteCount: wasCounted };
  }

  const { id: supplyId, perDoseUse, perAmount, quantity } = supply;
  const { despiteCount: drawnOver, ...draw }: StockDraw = old ?? {
    supplyId,
    used: 0,
    perDoseUse,
    perAmount,
  };
  const isCounted = isBeforeCount(is, supply);
  const count = latestCountOf(supply);
  if (was && !wasCounted && isCounted) {
    return { draw: { ...draw, used: 0 }, delta: draw.used, despiteCount: drawnOver === count };
  }
  if (isCounted && !despiteCount) return { draw: old ?? draw, delta: 0 };

  const needed = stockNeeded(draw, is);
  const leavesCount = wasCounted && !isCounted && drawnOver !== count;
  if (!was || leavesCount) {
    const used = takenFrom(quantity, needed);
    const mark = isCounted ? { despiteCount: count } : {};
    return { draw: { ...draw, used, ...mark }, delta: -used, despiteCount: isCounted };
  }

  // The supply is newer than the dose, which therefore never drew on it.
  if (!old) return { delta: 0 };
  const difference = exact(needed - stockNeeded(draw, was));
  const delta =
    difference > 0
      ? -takenFrom(quantity, difference)
      : Math.min(-difference, Math.max(0, exact(draw.used - needed)));
  return { draw: { ...old, used: exact(old.used - delta) }, delta, despiteCount: isCounted };
}

/** Draws again what a dose remembers having taken, as far as that is there. */
export function redraw(
  { quantity }: SupplyItem,
  draw: StockDraw,
): Required<Omit<Settlement, 'despiteCount'>> {
  const used = Math.min(draw.used, quantity);
  return { draw: used === draw.used ? draw : { ...draw, used }, delta: -used };
}
