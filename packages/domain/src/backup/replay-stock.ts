import type { DoseEntry, StockDraw } from '../model/dose';
import type { SupplyAdjustment, SupplyItem } from '../model/supply';
import { compareText, groupBy } from '../sorted';
import { emptyDraw } from '../supplies/settle-stock';
import { isBeforeCount, stockNeeded } from '../supplies/stock-needed';
import { exact, sum } from '../units';

export interface Replay {
  quantity: number;
  countedAt: string | null;
  /** The doses whose draw on this supply turns out different, with that draw. */
  draws: Map<string, StockDraw>;
}

type StockEvent = { at: string } & ({ delta: number } | { dose: DoseEntry; draw: StockDraw });

/** What the user moved by choice for doses from before the count, as far as it still applies. */
function chosenMovements(sinceCount: SupplyAdjustment[], taken: Map<string, DoseEntry>) {
  const chosen = sinceCount.filter(({ detail }) => detail === 'beforeCount');
  return [...groupBy(chosen, ({ doseId }) => doseId ?? '')].map(([doseId, movements]) => {
    const dose = taken.get(doseId);
    const standing = dose ? movements.filter(({ at }) => at <= dose.updatedAt) : movements;
    const net = sum(standing.map(({ delta }) => delta));
    return { doseId, at: movements[0]?.at ?? '', delta: dose ? net : Math.max(0, net) };
  });
}

/**
 * Works a supply's stock out again from its latest count, or else its opening stock, so that each
 * surviving taken dose has drawn once and any other not at all. Null if neither survives.
 */
export function replayStock(
  supply: SupplyItem,
  ledger: readonly SupplyAdjustment[],
  doses: readonly DoseEntry[],
): Replay | null {
  const countIndex = ledger.findLastIndex(({ counted }) => counted !== undefined);
  const count = ledger[countIndex];
  if (!count && !ledger.some(({ detail }) => detail === 'opening')) return null;
  const countedAt = count?.at ?? null;
  const sinceCount = ledger.slice(countIndex + 1);

  const taken = new Map(doses.filter((d) => d.status === 'taken').map((dose) => [dose.id, dose]));
  const drawnAt = new Map(sinceCount.filter((a) => a.delta < 0).map((a) => [a.doseId, a.at]));
  const events: StockEvent[] = sinceCount.filter(({ reason }) => reason === 'restock');
  for (const movement of chosenMovements(sinceCount, taken)) {
    const dose = taken.get(movement.doseId);
    if (!dose || isBeforeCount(dose, { countedAt })) events.push(movement);
  }
  for (const dose of taken.values()) {
    if (isBeforeCount(dose, { countedAt })) continue;
    const draw = dose.draws.find(({ supplyId }) => supplyId === supply.id);
    // A dose recorded before the supply existed never drew on it.
    if (!draw && dose.createdAt <= supply.createdAt) continue;
    const at = drawnAt.get(dose.id) ?? dose.createdAt;
    events.push({ at, dose, draw: draw ?? emptyDraw(supply) });
  }

  let quantity = count?.counted ?? 0;
  const draws = new Map<string, StockDraw>();
  for (const event of events.sort((a, b) => compareText(a.at, b.at))) {
    if ('delta' in event) {
      quantity = Math.max(0, exact(quantity + event.delta));
      continue;
    }
    const used = Math.min(stockNeeded(event.draw, event.dose), quantity);
    quantity = exact(quantity - used);
    if (used !== event.draw.used) draws.set(event.dose.id, { ...event.draw, used });
  }
  return { quantity, countedAt, draws };
}
