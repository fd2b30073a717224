import type { WallClock } from '../calendar';
import type { Change, Context } from '../change';
import { clockOf } from '../entry-time';
import type { DoseEntry } from '../model/dose';
import type { Records } from '../model/records';
import type { SupplyAdjustment, SupplyItem } from '../model/supply';
import { exact } from '../units';

export type Movement = { supply: SupplyItem } & Omit<SupplyAdjustment, 'id' | 'supplyId' | 'at'>;

/**
 * The one way that a quantity changes: with an adjustment that says why. `updatedAt` stays, so
 * that in a merge a dose on one phone cannot outrank an edit of the supply on another.
 */
export function moveStock(movements: readonly Movement[], { now, newId }: Context): Change {
  const at = now.toISOString();
  const moved = new Map<string, SupplyItem>();
  for (const { supply, delta } of movements) {
    const quantity = exact((moved.get(supply.id) ?? supply).quantity + delta);
    moved.set(supply.id, { ...supply, quantity });
  }
  return {
    supplies: { replace: [...moved.values()] },
    adjustments: {
      add: movements.map(({ supply, ...why }) => ({
        id: newId(),
        supplyId: supply.id,
        at,
        ...why,
      })),
    },
  };
}

export interface LedgerLine {
  adjustment: SupplyAdjustment;
  /** What was left after it. */
  balance: number;
  /** The dose that it is about, if that still exists. */
  dose?: DoseEntry;
  /** That dose's time, which the ledger remembers if the dose has gone. */
  doseAt?: WallClock;
}

/** A supply's latest adjustments with the running count, newest first. */
export function ledgerOf(records: Records, supply: SupplyItem, count: number): LedgerLine[] {
  const lines: LedgerLine[] = [];
  let balance = supply.quantity;
  for (let index = records.adjustments.length - 1; index >= 0 && lines.length < count; index--) {
    const adjustment = records.adjustments[index];
    if (adjustment?.supplyId !== supply.id) continue;
    lines.push({ adjustment, balance });
    balance = exact(balance - adjustment.delta);
  }

  const wanted = new Set(lines.flatMap(({ adjustment }) => adjustment.doseId ?? []));
  const doses = new Map<string | undefined, DoseEntry>();
  records.doses.findLast((dose) => {
    if (wanted.has(dose.id)) doses.set(dose.id, dose);
    return doses.size === wanted.size;
  });
  return lines.map((line) => {
    const { doseId } = line.adjustment;
    const dose = doses.get(doseId);
    if (dose) return { ...line, dose, doseAt: clockOf(dose) };
    const lastEdit = lines.find(
      ({ adjustment }) => adjustment.edit && adjustment.doseId === doseId,
    );
    return { ...line, doseAt: lastEdit?.adjustment.edit?.doseAt };
  });
}
