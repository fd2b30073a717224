import { idsOfRecord } from '../edit-log';
import type { DoseEntry } from '../model/dose';
import { findById, type Collections } from '../model/records';
import type { SupplyAdjustment, SupplyItem } from '../model/supply';
import { isSame } from '../same';
import { compareText, groupBy } from '../sorted';
import type { Recount } from '../supplies/recount';
import { drawOn, isReflectedInCount } from '../supplies/stock-rules';
import { exact, sum } from '../units';
import { mapInSteps, type Work } from '../work';
import { LONG_AGO, shownAs } from './copies';
import { replayStock, unexplainedStock, withDraw } from './replay';

const balancingIdOf = (supplyId: string) => `merge-${supplyId}`.slice(0, 100);

/** Each supply has at most one line that makes its ledger add up. Every merge works it out anew. */
export const isBalancing = ({ id, supplyId, detail }: SupplyAdjustment) =>
  detail === 'merge' && id === balancingIdOf(supplyId);

export function balancingLines(
  { id, quantity, createdAt }: SupplyItem,
  ledger: readonly SupplyAdjustment[],
  carried = 0,
): SupplyAdjustment[] {
  const delta = ledger.reduce((left, line) => exact(left - line.delta), quantity);
  const at = ledger.at(-1)?.at ?? createdAt;
  const line = {
    id: balancingIdOf(id),
    supplyId: id,
    delta,
    at,
    ...(carried !== 0 && { carried }),
  };
  return delta === 0 ? [] : [{ ...line, reason: 'correction', detail: 'merge' }];
}

function stockView({ supplies, adjustments, doses, deletions }: Collections) {
  let known: Set<string> | undefined;
  const isKnownDose = (id: string) =>
    (known ??= new Set([...doses, ...deletions].flatMap(idsOfRecord))).has(id);
  const ledgers = groupBy(adjustments, ({ supplyId }) => supplyId);
  const taken = groupBy(doses, ({ treatmentId }) => treatmentId);
  return ({ id, treatmentId }: SupplyItem) => ({
    supply: findById(supplies, id),
    ledger: ledgers.get(id)?.filter((line) => !isBalancing(line)) ?? [],
    balancing: ledgers.get(id)?.filter(isBalancing) ?? [],
    doses: taken.get(treatmentId ?? '') ?? [],
    isKnownDose,
  });
}

type Stock = ReturnType<ReturnType<typeof stockView>>;

const latestCountIn = ({ ledger }: Stock) =>
  ledger.findLast(({ counted }) => counted !== undefined);

function carriedBy(side: Stock, merged: Stock): number {
  const { supply, ledger, balancing, doses, isKnownDose } = side;
  const [line] = balancing;
  if (line) return line.at < (latestCountIn(side)?.at ?? '') ? 0 : (line.carried ?? 0);
  // A ledger that does not add up has lost lines, which the other side may bring.
  const addsUp = supply?.quantity === sum(ledger.map(({ delta }) => delta));
  if (!supply || (!addsUp && merged.ledger.length > ledger.length)) return 0;
  return unexplainedStock(supply, ledger, doses, isKnownDose);
}

/** Sides share their past, so it is carried once. A later count ends it. */
const carriedInto = (merged: Stock, sides: readonly Stock[]) =>
  sides
    .filter((side) => latestCountIn(side)?.id === latestCountIn(merged)?.id)
    .map((side) => carriedBy(side, merged))
    .sort((a, b) => Math.abs(b) - Math.abs(a) || b - a)[0] ?? 0;

/** A taken dose that left a supply alone on a side that had both goes on doing so. */
function dosesToReplay(merged: Stock, sides: readonly Stock[], supply: SupplyItem) {
  const isUndrawn = (dose: DoseEntry) => dose.status === 'taken' && !drawOn(supply, dose);
  const undrawnOn = ({ doses, supply: own = supply }: Stock) =>
    own.createdAt === LONG_AGO
      ? []
      : doses.filter(
          (one) => one.createdAt > own.createdAt && isUndrawn(one) && !isReflectedInCount(one, own),
        );
  const leftAlone = new Set(sides.flatMap(undrawnOn).map(({ id }) => id));
  return merged.doses.filter((dose) => !(leftAlone.has(dose.id) && isUndrawn(dose)));
}

/** The stock as one side has it. */
function asOn({ doses }: Stock, supply: SupplyItem): Recount {
  const draws = doses.flatMap((dose) => {
    const draw = dose.mergedFrom && drawOn(supply, dose);
    return draw ? [[dose.id, draw] as const] : [];
  });
  return { quantity: supply.quantity, countedAt: supply.countedAt, draws: new Map(draws) };
}

/** Sets each supply right. Without `replay` the first side's stock stands, as it lacks lines. */
export function* mergeStock(
  merged: Collections,
  sides: readonly Collections[],
  replay: boolean,
): Work<Collections> {
  const [view, sideViews] = [stockView(merged), sides.map(stockView)];
  yield 0;
  const doses = new Map(merged.doses.map((dose) => [dose.id, dose]));
  const lines: SupplyAdjustment[] = [];

  function settle(supply: SupplyItem): SupplyItem {
    const stock = view(supply);
    const holders = sideViews.map((side) => side(supply)).filter((side) => side.supply);
    const carried = replay ? carriedInto(stock, holders) : 0;
    const drawing = dosesToReplay(stock, holders, supply);
    const replayed = replay
      ? replayStock(supply, stock.ledger, drawing, stock.isKnownDose, carried)
      : null;
    const side = holders[0] ?? stock;
    const { draws, ...level } = replayed ?? asOn(side, side.supply ?? supply);

    for (const [id, draw] of draws) {
      const dose: DoseEntry | undefined = doses.get(id);
      if (!dose || isSame(drawOn(supply, dose), draw)) continue;
      doses.set(id, shownAs(dose, { draws: withDraw(dose, draw) }));
    }
    const settled = { ...supply, ...level };
    lines.push(...(replayed ? balancingLines(settled, stock.ledger, carried) : side.balancing));
    return settled;
  }

  const supplies = yield* mapInSteps(merged.supplies, settle, 1);
  const adjustments = merged.adjustments.concat(lines).sort((a, b) => compareText(a.at, b.at));
  return { ...merged, supplies, adjustments, doses: [...doses.values()] };
}
