export type Order<Item> = (a: Item, b: Item) => number;

export const compareText = (a: string, b: string) => (a < b ? -1 : a > b ? 1 : 0);

/** Oldest first; entries of the same time sort by creation. */
export const byEntryTime: Order<{ at: string; createdAt: string }> = (a, b) =>
  compareText(a.at, b.at) || compareText(a.createdAt, b.createdAt);

/** The index of the first item that passes, in a list where all later items pass too. */
export function firstIndexWhere<Item>(list: readonly Item[], passes: (item: Item) => boolean) {
  let low = 0;
  let high = list.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (passes(list[middle] as Item)) high = middle;
    else low = middle + 1;
  }
  return low;
}

const FEW = 16;

/** A copy of a sorted list with more items in it, each after its equals. */
export function insertSorted<Item>(
  list: readonly Item[],
  items: readonly Item[],
  order: Order<Item>,
) {
  if (items.length > FEW) return list.concat(items).sort(order);
  const [last, only] = [list.at(-1), items.length === 1 ? items[0] : undefined];
  // The usual case, a new latest entry, needs one copy instead of two.
  if (last && only && order(last, only) <= 0) return list.concat(items);
  const result = list.slice();
  for (const item of items) {
    result.splice(
      firstIndexWhere(result, (other) => order(other, item) > 0),
      0,
      item,
    );
  }
  return result;
}

export function groupBy<Item>(list: readonly Item[], keyOf: (item: Item) => string) {
  const groups = new Map<string, Item[]>();
  for (const item of list) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function withoutIds<Item extends { id: string }>(
  list: readonly Item[],
  leaving: readonly { id: string }[],
): readonly Item[] {
  if (leaving.length === 0) return list;
  const ids = new Set(leaving.map((item) => item.id));
  return list.filter((item) => !ids.has(item.id));
}

/** The entries from one instant up to another, out of a list that runs oldest first. */
export function entriesFrom<Item extends { at: string }>(
  list: readonly Item[],
  from: Date,
  to: Date,
) {
  const indexOf = (instant: Date) => {
    const stamp = instant.toISOString();
    return firstIndexWhere(list, (entry) => entry.at >= stamp);
  };
  return list.slice(indexOf(from), indexOf(to));
}

/** How many of `run`'s first items are the very same objects in `list` from `start` on. */
export function sharedRunLength(run: readonly object[], list: readonly object[], start = 0) {
  const { length } = run;
  let shared = 0;
  while (shared < length && run[shared] === list[start + shared]) shared++;
  return shared;
}

const sharedStarts = new WeakMap<readonly object[], WeakMap<readonly object[], number>>();

/** A list with the same items up to `start`, and then `end`. It remembers that for `sharedStart`. */
export function withNewEnd<Item extends object>(
  list: readonly Item[],
  start: number,
  end: readonly Item[],
) {
  const next = (start === list.length ? list : list.slice(0, start)).concat(end);
  sharedStarts.set(next, new WeakMap([[list, start]]));
  return next;
}

/** How many first items two lists are known to share, so that a save need not compare them. */
export const sharedStart = (before: readonly object[], after: readonly object[]) =>
  before === after ? before.length : (sharedStarts.get(after)?.get(before) ?? 0);
