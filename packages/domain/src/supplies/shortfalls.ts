import { edited, type Change, type Context } from '../change';
import { dosesOfTreatment } from '../history/lookups';
import type { DoseEntry, StockDraw } from '../model/dose';
import type { Records } from '../model/records';
import type { SupplyItem } from '../model/supply';
import { exact } from '../units';
import { moveStock, type Movement } from './ledger';
import { doseMovement } from './settle-stock';
import { drawOn, isBeforeOpening, isReflectedInCount, shortfallOf, takenFrom } from './stock-rules';

interface ShortDose {
  dose: DoseEntry;
  draw: StockDraw;
}

/** The doses that found too little stock since the last restock or count, oldest first. */
export function dosesThatFellShort(records: Records, supply: SupplyItem): ShortDose[] {
  const since =
    records.adjustments.findLast(
      ({ supplyId, reason, counted }) =>
        supplyId === supply.id && (reason === 'restock' || counted !== undefined),
    )?.at ?? '';
  return dosesOfTreatment(records, supply.treatmentId ?? '').flatMap((dose) => {
    const isRecent =
      (dose.createdAt >= since || dose.at >= since) && !isReflectedInCount(dose, supply);
    const draw = isRecent && !isBeforeOpening(dose, supply) && drawOn(supply, dose);
    return draw && shortfallOf(dose, draw) > 0 ? [{ dose, draw }] : [];
  });
}

/** Makes the movements. The last brings new stock, from which the doses draw what they lacked. */
export function coveringShortfalls(
  arriving: readonly Movement[],
  short: readonly ShortDose[],
  context: Context,
): Change {
  const arrival = arriving.at(-1);
  const [movements, doses] = [[...arriving], [] as DoseEntry[]];
  let left = arrival?.delta ?? 0;
  for (const { dose, draw: old } of short) {
    const more = takenFrom(left, shortfallOf(dose, old));
    if (!arrival || more === 0) break;
    left = exact(left - more);
    const { supply } = arrival;
    // A new one is counted as it is opened. What the dose drew from the old one went with that.
    const despiteCount = isReflectedInCount(dose, supply);
    const draw = despiteCount
      ? { ...old, used: more, despiteCount: supply.countedAt ?? undefined }
      : { ...old, used: exact(old.used + more) };
    doses.push(
      edited(dose, { draws: dose.draws.map((one) => (one === old ? draw : one)) }, context),
    );
    movements.push(
      doseMovement(supply, dose, 'cameOutOfRestock', { draw, delta: -more, despiteCount }),
    );
  }
  return { ...moveStock(movements, context), doses: { replace: doses } };
}
