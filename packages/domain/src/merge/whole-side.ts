import { COLLECTION_NAMES, type CollectionName, type Collections } from '../model/records';
import { isSame } from '../same';
import { groupBy } from '../sorted';
import { mapInSteps, stretch, type Work } from '../work';
import { plainCopiesOf, type AnyRecord } from './holdings';

function* inEveryList(passes: (name: CollectionName) => Work<boolean>): Work<boolean> {
  for (const name of COLLECTION_NAMES) if (!(yield* stretch(0, 0, passes(name)))) return false;
  return true;
}

const holdsJust = (side: Collections, copies: Collections) =>
  inEveryList(function* (name) {
    const held = (yield* mapInSteps<AnyRecord, readonly AnyRecord[]>(
      side[name],
      plainCopiesOf,
    )).flat();
    if (held.length !== copies[name].length) return false;
    const wanted = groupBy<AnyRecord>(copies[name], ({ id }) => id);
    const isWanted = (copy: AnyRecord) => wanted.get(copy.id)?.some((one) => isSame(one, copy));
    return (yield* mapInSteps(held, isWanted)).every(Boolean);
  });

const showAlike = (side: Collections, other: Collections) =>
  inEveryList(function* (name) {
    if (side[name].length !== other[name].length) return false;
    const isAlike = (at: number) => isSame(side[name][at], other[name][at]);
    return (yield* mapInSteps([...side[name].keys()], isAlike)).every(Boolean);
  });

/** The side to which no copy and no deletion is new, unless another such side shows them otherwise. */
export function* wholeSide(
  sides: readonly Collections[],
  copies: Collections,
): Work<Collections | null> {
  let whole: Collections | null = null;
  for (const side of sides) {
    if (whole && (yield* showAlike(whole, side))) continue;
    if (!(yield* holdsJust(side, copies))) continue;
    if (whole) return null;
    whole = side;
  }
  return whole;
}
