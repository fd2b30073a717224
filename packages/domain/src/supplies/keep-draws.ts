import { edited, followedBy, type Change, type Context } from '../change';
import { isMerged } from '../edit-log';
import { dosesOfTreatment } from '../history/lookups';
import { findById, type Records } from '../model/records';
import { withoutIds } from '../sorted';
import { drawOn, isReflectedInCount, shortfallOf } from './stock-rules';

/**
 * A merge gives a dose only what an empty supply had left. When a change puts stock back, an edit
 * settles that, or the next merge would let the dose draw the rest.
 */
export function keepingDraws(before: Records, change: Change, context: Context): Change {
  const refilled = before.supplies.filter(
    ({ id, quantity }) => quantity === 0 && findById(change.supplies?.replace ?? [], id)?.quantity,
  );
  const short = refilled.flatMap((supply) =>
    dosesOfTreatment(before, supply.treatmentId ?? '').filter((dose) => {
      const draw = isMerged(dose) && !isReflectedInCount(dose, supply) && drawOn(supply, dose);
      return draw && shortfallOf(dose, draw) > 0;
    }),
  );
  const { replace = [], remove = [] } = change.doses ?? {};
  const settled = withoutIds([...new Set(short)], [...replace, ...remove]).map((dose) =>
    edited(dose, {}, context),
  );
  return settled.length === 0 ? change : followedBy(change, { doses: { replace: settled } });
}
