import { compareText } from '../sorted';
import type { Listing } from './twins';

interface Listed {
  id: string;
  at?: string;
  createdAt?: string;
  supplyId?: string;
  counted?: number;
}

/** A supply can be deleted on its own, so no side settles how its lines lie among another's. */
const inTime = (a: Listed, b: Listed) =>
  compareText(a.at ?? '', b.at ?? '') ||
  compareText(a.createdAt ?? '', b.createdAt ?? '') ||
  compareText(a.supplyId ?? '', b.supplyId ?? '');

/** A count already reflects whatever else happened at its instant. */
const countLast = (a: Listed, b: Listed) =>
  Number(a.counted !== undefined) - Number(b.counted !== undefined) || compareText(a.id, b.id);

/** Two devices can have corrected a wrong clock's time differently. */
function isAtItsTimeOn(side: Listing<Listed>, item: Listed) {
  const held = side.get(item.id)?.record;
  return held !== undefined && inTime(held, item) === 0;
}

/** In the order of their collection. Records of one instant keep the order of a side that has all. */
export function inListOrder<Item extends Listed>(
  list: readonly Item[],
  sides: readonly Listing<Item>[],
) {
  const sorted = [...list].sort(inTime);
  const runs: Item[][] = [];
  for (const item of sorted) {
    const run = runs.at(-1);
    if (run?.[0] && inTime(run[0], item) === 0) run.push(item);
    else runs.push([item]);
  }
  return runs.flatMap((run) => {
    if (run.length === 1) return run;
    const [one = run.sort(countLast), other = one] = sides
      .filter((side) => run.every((item) => isAtItsTimeOn(side, item)))
      .map((side) =>
        [...run].sort((a, b) => (side.get(a.id)?.position ?? 0) - (side.get(b.id)?.position ?? 0)),
      );
    const idsOf = (order: Item[]) => order.map(({ id }) => id).join();
    return idsOf(other) < idsOf(one) ? other : one;
  });
}
