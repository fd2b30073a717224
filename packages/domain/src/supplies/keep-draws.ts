// A merge works a dose's draw out from the stock and the rate that it finds. Before either changes,
// an edit settles that draw, or the next merge would arrive at another.
import { edited, followedBy, type Change, type Context } from '../change';
import { dosesOfTreatment } from '../history/lookups';
import { findById, type RecordOf, type Records } from '../model/records';
import type { SupplyItem } from '../model/supply';
import { isSame } from '../same';
import { withoutIds } from '../sorted';
import { drawOn, isReflectedInCount, shortfallOf } from './stock-rules';

function dosesAffected(records: Records, was: SupplyItem, is: SupplyItem) {
  const isRefilled = was.quantity === 0 && is.quantity > 0;
  const hasNewRate = was.perDoseUse !== is.perDoseUse || !isSame(was.perAmount, is.perAmount);
  if (!isRefilled && !hasNewRate) return [];
  return dosesOfTreatment(records, was.treatmentId ?? '').filter((dose: RecordOf<'doses'>) => {
    const draw = dose.mergedFrom && !isReflectedInCount(dose, was) && drawOn(was, dose);
    if (!draw) return false;
    return isRefilled
      ? shortfallOf(dose, draw) > 0
      : dose.mergedFrom?.some((copy) => !isSame(drawOn(was, copy), draw));
  });
}

/** Adds those edits to a change that refills an empty supply or sets another rate. */
export function keepingDraws(before: Records, change: Change, context: Context): Change {
  const affected = (change.supplies?.replace ?? []).flatMap((supply) =>
    dosesAffected(before, findById(before.supplies, supply.id) ?? supply, supply),
  );
  const { replace = [], remove = [] } = change.doses ?? {};
  const settled = withoutIds([...new Set(affected)], [...replace, ...remove]).map((dose) =>
    edited(dose, {}, context),
  );
  return settled.length === 0 ? change : followedBy(change, { doses: { replace: settled } });
}
