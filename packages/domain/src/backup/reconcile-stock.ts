import { applyChange } from '../apply-change';
import type { Context } from '../change';
import { dosesOf } from '../history/dose-index';
import type { DoseEntry } from '../model/dose';
import { findById, type Collections, type Records } from '../model/records';
import type { SupplyItem } from '../model/supply';
import { groupBy } from '../sorted';
import { moveStock } from '../supplies/ledger';
import { recountStock } from '../supplies/recount';
import { exact } from '../units';
import { ledgerTotals } from './integrity';

const ledgersOf = ({ adjustments }: Collections) => groupBy(adjustments, (one) => one.supplyId);

const dosesDrawingOn = ({ doses }: Collections, { treatmentId }: SupplyItem) =>
  treatmentId ? dosesOf(doses, treatmentId).byTime : [];

function isSameSet(a: readonly object[], b: readonly object[]) {
  if (a.length !== b.length) return false;
  const members = new Set(a);
  return b.every((item) => members.has(item));
}

interface MergeSources {
  ours: Collections;
  theirs: Collections;
  /** The doses that gave way to another for the same occurrence. */
  duplicates: readonly DoseEntry[];
}

/** Sets right each supply whose doses or adjustments came from both sides. */
export function reconcileStock(
  merged: Records,
  { ours, theirs, duplicates }: MergeSources,
  context: Context,
) {
  const ledgers = ledgersOf(merged);
  const [ourLedgers, theirLedgers] = [ledgersOf(ours), ledgersOf(theirs)];
  const totals = ledgerTotals(merged.adjustments);
  // A dose that returns after damage drew on our own ledger, even if it then gives way.
  const drawnTwice = new Set(duplicates.flatMap(({ draws }) => draws.map((d) => d.supplyId)));
  const redrawn = new Map<string, DoseEntry>();
  const settled = merged.supplies.map((supply) => {
    const ledger = ledgers.get(supply.id) ?? [];
    const doses = dosesDrawingOn(merged, supply);
    const own = findById(ours.supplies, supply.id);
    const [home, homeLedgers] = own ? [ours, ourLedgers] : [theirs, theirLedgers];
    const untouched =
      !drawnTwice.has(supply.id) &&
      ledger.length === homeLedgers.get(supply.id)?.length &&
      isSameSet(doses, dosesDrawingOn(home, supply));

    const replay = untouched ? null : recountStock(supply, ledger, doses);
    for (const dose of doses) {
      const draw = replay?.draws.get(dose.id);
      if (!draw) continue;
      const others = (redrawn.get(dose.id) ?? dose).draws.filter((d) => d.supplyId !== supply.id);
      redrawn.set(dose.id, { ...dose, draws: [...others, draw] });
    }
    const { quantity, countedAt } = replay ?? own ?? supply;
    const logged = totals.get(supply.id) ?? 0;
    const changed = quantity !== supply.quantity || countedAt !== supply.countedAt;
    return { supply: changed ? { ...supply, quantity, countedAt } : supply, logged, untouched };
  });

  const corrections = settled
    .filter(({ supply, logged, untouched }) => !untouched && supply.quantity !== logged)
    .map(({ supply, logged }) => ({
      supply,
      delta: exact(supply.quantity - logged),
      reason: 'correction' as const,
      detail: 'merge' as const,
    }));
  return applyChange(merged, {
    doses: { replace: [...redrawn.values()] },
    supplies: { replace: settled.map(({ supply }) => supply) },
    adjustments: moveStock(corrections, context).adjustments,
  });
}
