// Prepares two sides' ledgers and doses for `recountStock`, which holds the rules of stock.
import { changedAt, vaguelyChangedAt } from '../edit-log';
import { futureProblem } from '../entry-time';
import type { DoseEntry, StockDraw } from '../model/dose';
import type { SupplyAdjustment, SupplyItem } from '../model/supply';
import { firstIndexWhere } from '../sorted';
import { recountStock, type Recount } from '../supplies/recount';
import { drawOn, shortfallOf } from '../supplies/stock-rules';
import { exact, sum } from '../units';

export const withDraw = (dose: DoseEntry, draw: StockDraw): StockDraw[] =>
  dose.draws.some(({ supplyId }) => supplyId === draw.supplyId)
    ? dose.draws.map((old) => (old.supplyId === draw.supplyId ? draw : old))
    : [...dose.draws, draw];

const isAsRecorded = (dose: DoseEntry) =>
  !changedAt(dose, (field) => !['note', 'site', 'apartFrom'].includes(field)) &&
  !vaguelyChangedAt(dose);

/** A dose that found too little on its side draws the rest, if the other side had it by then. */
function toppedUp(
  supply: SupplyItem,
  ledger: readonly SupplyAdjustment[],
  doses: readonly DoseEntry[],
) {
  let balance = 0;
  const balances = ledger.map(
    ({ counted, delta }) => (balance = counted ?? exact(balance + delta)),
  );
  const draws = new Map<string, StockDraw>();
  let given = 0;
  for (const dose of doses) {
    const draw = drawOn(supply, dose);
    const lacking =
      draw && dose.at >= (supply.countedAt ?? supply.stockedFrom) && shortfallOf(dose, draw);
    if (!draw || !lacking || !isAsRecorded(dose)) continue;
    const then = balances[firstIndexWhere(ledger, ({ at }) => at > dose.createdAt) - 1] ?? 0;
    const more = Math.min(lacking, exact(then - given));
    if (more <= 0) continue;
    given += more;
    draws.set(dose.id, { ...draw, used: exact(draw.used + more) });
  }
  return draws;
}

/** What doses that damage has cost drew since stock was last set right. They were taken all the same. */
function drawnByLostDoses(ledger: readonly SupplyAdjustment[], isKnown: (id: string) => boolean) {
  // A merge line that is still here comes from a merge that kept no trace of the doses it dropped.
  const since = ledger.findLastIndex(
    ({ counted, detail }) => counted !== undefined || detail === 'merge',
  );
  const lost = ledger
    .slice(since + 1)
    .filter(({ doseId, detail }) => doseId && !detail && !isKnown(doseId));
  return Math.min(0, sum(lost.map(({ delta }) => delta)));
}

/** A dose that was entered under a clock that was ahead counts from when it was entered. */
const inTrueTime = (dose: DoseEntry) =>
  dose.at > dose.updatedAt && futureProblem(new Date(dose.at), new Date(dose.updatedAt))
    ? { ...dose, at: dose.createdAt }
    : dose;

const withExtra = (ledger: readonly SupplyAdjustment[], { id }: SupplyItem, delta: number) => [
  ...ledger,
  { id: '', supplyId: id, at: '', reason: 'correction', delta } as const,
];

/**
 * How much more one side has than a recount of its own records gives. Version 1 kept too little to
 * explain every movement, and the user has lived with the quantity since, so a merge keeps it.
 */
export function unexplainedStock(
  supply: SupplyItem,
  ledger: readonly SupplyAdjustment[],
  doses: readonly DoseEntry[],
  isKnownDose: (id: string) => boolean,
): number {
  const drawn = doses.filter((dose) => drawOn(supply, dose)).map(inTrueTime);
  // With ample stock nothing stops at zero, which would hide a part of the difference.
  const ample = sum([
    ...ledger.map(({ delta }) => Math.abs(delta)),
    ...drawn.map((dose) => drawOn(supply, dose)?.used ?? 0),
  ]);
  const extra = ample + drawnByLostDoses(ledger, isKnownDose);
  const recount = recountStock(supply, withExtra(ledger, supply, extra), drawn);
  return recount ? exact(supply.quantity + ample - recount.quantity) : 0;
}

export function replayStock(
  supply: SupplyItem,
  ledger: readonly SupplyAdjustment[],
  doses: readonly DoseEntry[],
  isKnownDose: (id: string) => boolean,
  carried: number,
): Recount | null {
  const countedAt = ledger.findLast(({ counted }) => counted !== undefined)?.at ?? null;
  const inTime = doses.map(inTrueTime);
  const topUps = toppedUp({ ...supply, countedAt }, ledger, inTime);
  const drawing = inTime.map((dose) => {
    const draw = topUps.get(dose.id);
    return draw ? { ...dose, draws: withDraw(dose, draw) } : dose;
  });
  const extra = carried + drawnByLostDoses(ledger, isKnownDose);
  const recount = recountStock(supply, withExtra(ledger, supply, extra), drawing);
  return recount && { ...recount, draws: new Map([...topUps, ...recount.draws]) };
}
