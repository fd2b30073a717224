import type { Change } from './change';
import { COLLECTION_NAMES, type CollectionName, type Collections } from './model/records';
import { isSame } from './same';
import { sharedRunLength } from './sorted';
import { mapInSteps, stretch, type Work } from './work';

type Items = readonly { id: string }[];

const byId = <Item extends { id: string }>(list: readonly Item[]) =>
  new Map(list.map((item) => [item.id, item]));

/**
 * The change that turns some records into others, in their very order. A record that stays the
 * same keeps its object, so its page is not written again.
 */
export function* difference(before: Collections, after: Collections): Work<Change> {
  const change: Partial<Record<CollectionName, object>> = {};
  for (const [index, name] of COLLECTION_NAMES.entries()) {
    const [old, wanted]: [Items, Items] = [before[name], after[name]];
    const known = byId(old);
    const reusing = mapInSteps(wanted, (item) => {
      const own = known.get(item.id);
      return own && isSame(own, item) ? own : item;
    });
    const { length } = COLLECTION_NAMES;
    const list = yield* stretch(index / length, (index + 1) / length, reusing);
    const shared = sharedRunLength(old, list);
    if (shared === old.length && shared === list.length) continue;
    change[name] = { remove: old.slice(shared), add: list.slice(shared) };
  }
  return change;
}
