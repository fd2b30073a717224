// Prepares two sides' ledgers and doses for `recountStock`, which holds the rules of stock.
import type { DoseEntry, StockDraw } from '../model/dose';
import type { SupplyAdjustment, SupplyItem } from '../model/supply';
import { recountStock, type Recount } from '../supplies/recount';
import { drawOn } from '../supplies/stock-rules';
import { exact, sum } from '../units';
import { topUps } from './top-ups';

export const withDraw = (dose: DoseEntry, draw: StockDraw): StockDraw[] =>
  dose.draws.some(({ supplyId }) => supplyId === draw.supplyId)
    ? dose.draws.map((old) => (old.supplyId === draw.supplyId ? draw : old))
    : [...dose.draws, draw];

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
  const drawn = doses.filter((dose) => drawOn(supply, dose));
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
  const lines = withExtra(ledger, supply, carried + drawnByLostDoses(ledger, isKnownDose));
  const toppedUp = topUps(supply, lines, doses);
  const drawing = doses.map((dose) => {
    const draw = toppedUp.get(dose.id);
    return draw ? { ...dose, draws: withDraw(dose, draw) } : dose;
  });
  const recount = recountStock(supply, lines, drawing);
  return recount && { ...recount, draws: new Map([...toppedUp, ...recount.draws]) };
}
