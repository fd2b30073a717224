// What one dose does to one supply. Recording, undoing and merging all go through these rules.
import { laterOf } from '../calendar';
import { futureProblem } from '../entry-time';
import type { DoseEntry, StockDraw } from '../model/dose';
import type { SupplyItem } from '../model/supply';
import { exact } from '../units';
import { stockNeeded } from './rate';

/** A dose that was timed by a clock that was ahead counts from the earliest that it can have been. */
export function inTrueTime(dose: DoseEntry): DoseEntry {
  const { at, createdAt, updatedAt, draws } = dose;
  if (at <= updatedAt || !futureProblem(new Date(at), new Date(updatedAt))) return dose;
  return {
    ...dose,
    at: draws.flatMap(({ afterCount }) => afterCount ?? []).reduce(laterOf, createdAt),
  };
}

/** The draw of a dose whose time lies after the latest count, although its entry is older. */
export function placedAfterCount({ countedAt }: SupplyItem, dose: DoseEntry, draw: StockDraw) {
  const hasCrossed = countedAt && dose.createdAt < countedAt && countedAt <= inTrueTime(dose).at;
  return hasCrossed && draw.afterCount !== countedAt ? { ...draw, afterCount: countedAt } : draw;
}

/** The opening stock is a count too. For a dose already taken, it is one as of its entry. */
const openingFor = ({ createdAt, stockedFrom }: SupplyItem, taken: DoseEntry | null) =>
  taken && taken.createdAt < createdAt ? createdAt : stockedFrom;

const latestCountFor = (supply: SupplyItem, taken: DoseEntry | null) =>
  supply.countedAt ?? openingFor(supply, taken);

export const isBeforeOpening = (dose: DoseEntry, supply: SupplyItem) =>
  inTrueTime(dose).at < openingFor(supply, dose);

export const drawOn = ({ id }: SupplyItem, dose: DoseEntry | null) =>
  dose?.draws.find(({ supplyId }) => supplyId === id);

/** A count reflects every dose from before it, except one that has drawn on top of it. */
export function isReflectedInCount(dose: DoseEntry, supply: SupplyItem): boolean {
  if (inTrueTime(dose).at >= latestCountFor(supply, dose)) return false;
  const draw = drawOn(supply, dose);
  // Nothing can have been drawn before the opening stock was there.
  return supply.countedAt ? draw?.despiteCount !== supply.countedAt : !draw?.used;
}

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

export interface Settlement {
  draw?: StockDraw;
  /** What the supply gains; negative if it is drawn on. */
  delta: number;
  /** The count would have stopped this movement. */
  despiteCount?: boolean;
}

/** What one supply gains or loses when a taken dose is added (no `before`), edited or removed. */
export function settleSupply(
  supply: SupplyItem,
  before: DoseEntry | null,
  after: DoseEntry | null,
  despiteCount = false,
): Settlement {
  const [was, is] = [before && inTrueTime(before), after && inTrueTime(after)];
  const old = drawOn(supply, was);
  const wasCounted = was !== null && isReflectedInCount(was, supply);
  if (!is) {
    return { delta: wasCounted && !despiteCount ? 0 : (old?.used ?? 0), despiteCount: wasCounted };
  }

  const { id: supplyId, quantity, countedAt } = supply;
  const { perDoseUse, perAmount } = old ?? supply;
  const undrawn: StockDraw = { supplyId, used: 0, perDoseUse, perAmount };
  const isBefore = is.at < latestCountFor(supply, was);
  const counts = [latestCountFor(supply, was), latestCountFor(supply, null)];
  if (was && counts.some((count) => is.at < count && count <= was.at)) {
    return { draw: undrawn, delta: old?.used ?? 0 };
  }
  const isCounted = isBefore && (!was || wasCounted);
  if (isCounted && !despiteCount) return { draw: old ?? undrawn, delta: 0 };

  const needed = stockNeeded(undrawn, is);
  if (!was || (wasCounted && !isCounted)) {
    const used = takenFrom(quantity, needed);
    const mark = isCounted && countedAt ? { despiteCount: countedAt } : {};
    const draw = placedAfterCount(supply, is, { ...undrawn, used, ...mark });
    return { draw, delta: -used, despiteCount: isCounted };
  }

  // The supply is newer than the dose, which therefore never drew on it.
  if (!old && !isCounted) return { delta: 0 };
  const { used } = old ?? undrawn;
  const difference = exact(needed - stockNeeded(undrawn, was));
  // What a dose from before the count did not draw is in that count, and is no shortfall.
  const returnable = isBefore ? used : Math.max(0, exact(used - needed));
  const delta =
    difference > 0 ? -takenFrom(quantity, difference) : Math.min(-difference, returnable);
  const draw = { ...(old ?? undrawn), used: exact(used - delta) };
  return { draw, delta, despiteCount: isCounted };
}

/** Draws again what a dose remembers having taken, as far as that is there. */
export function redraw(
  { quantity }: SupplyItem,
  draw: StockDraw,
): Required<Omit<Settlement, 'despiteCount'>> {
  const used = Math.min(draw.used, quantity);
  return { draw: used === draw.used ? draw : { ...draw, used }, delta: -used };
}
