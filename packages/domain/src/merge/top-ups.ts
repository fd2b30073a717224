import { laterOf } from '../calendar';
import { changedAt, vaguelyChangedAt } from '../edit-log';
import type { DoseEntry, StockDraw } from '../model/dose';
import type { SupplyAdjustment, SupplyItem } from '../model/supply';
import { compareText, firstIndexWhere, groupBy } from '../sorted';
import { stockNeeded } from '../supplies/rate';
import { sinceLatestCount, withoutEchoes } from '../supplies/recount';
import { drawOn, inTrueTime, shortfallOf } from '../supplies/stock-rules';
import { exact, sum } from '../units';

type Movement = Pick<SupplyAdjustment, 'at' | 'delta'>;

/** An edit, or a wrong clock, can have left a dose undrawn for another reason than a lack of stock. */
const isAsRecorded = (dose: DoseEntry) =>
  inTrueTime(dose) === dose &&
  !changedAt(dose, (field) => !['note', 'site', 'apartFrom'].includes(field)) &&
  !vaguelyChangedAt(dose);

const drewAt = (dose: DoseEntry) => laterOf(inTrueTime(dose).at, dose.createdAt);

/** Gives the least that some movements leave from an instant on. */
function lowestFrom(movements: readonly Movement[]) {
  const inTime = [...movements].sort((a, b) => compareText(a.at, b.at));
  let [balance, least] = [0, Infinity];
  const lowest = inTime
    .map(({ delta }) => (balance = exact(balance + delta)))
    .reverse()
    .map((left) => (least = Math.min(least, left)))
    .reverse();
  return (instant: string) => lowest[firstIndexWhere(inTime, ({ at }) => at > instant) - 1] ?? 0;
}

/** When a dose drew what it now holds, going by its lines. With no `drawn`, it holds nothing. */
function movementsOf(lines: readonly SupplyAdjustment[], drawn?: Movement): Movement[] {
  const edits = withoutEchoes(lines.filter(({ reason }) => reason === 'doseEdit'));
  const atFirst = (drawn?.delta ?? 0) - sum(edits.map(({ delta }) => delta));
  const at = (drawn ?? lines.find(({ reason }) => reason === 'dose'))?.at ?? '';
  return [{ at, delta: atFirst }, ...edits];
}

/**
 * A dose that found too little on its side draws the rest, out of what another side had by then and
 * no other dose has needed since. Gives the new draws by the ids of their doses.
 */
export function topUps(
  supply: SupplyItem,
  ledger: readonly SupplyAdjustment[],
  doses: readonly DoseEntry[],
): Map<string, StockDraw> {
  const { count, lines, moved, drawing } = sinceLatestCount(supply, ledger, doses);
  const short = drawing.flatMap((dose) => {
    const draw = dose.at >= (count?.at ?? supply.stockedFrom) && drawOn(supply, dose);
    return draw && shortfallOf(dose, draw) > 0 && isAsRecorded(dose) ? { dose, draw } : [];
  });
  const draws = new Map<string, StockDraw>();
  if (short.length === 0) return draws;

  const linesOf = groupBy(
    lines.filter(({ doseId, detail }) => doseId && !detail),
    ({ doseId }) => doseId ?? '',
  );
  const drawnBy = new Map(
    drawing.map((dose) => {
      const delta = -(drawOn(supply, dose)?.used ?? stockNeeded(supply, dose));
      return [dose.id, { at: drewAt(dose), delta }];
    }),
  );
  const spareFrom = lowestFrom([
    { at: '', delta: count?.counted ?? 0 },
    ...moved,
    ...[...new Set([...linesOf.keys(), ...drawnBy.keys()])].flatMap((id) =>
      movementsOf(linesOf.get(id) ?? [], drawnBy.get(id)),
    ),
  ]);
  let given = 0;
  for (const { dose, draw } of short.sort((a, b) => compareText(drewAt(a.dose), drewAt(b.dose)))) {
    const spare = exact(spareFrom(drewAt(dose)) - given);
    const more = Math.min(shortfallOf(dose, draw), spare);
    if (more <= 0) continue;
    given += more;
    draws.set(dose.id, { ...draw, used: exact(draw.used + more) });
  }
  return draws;
}
