import type { Edits } from './change';
import { firstIndexWhere, insertSorted, withNewEnd, withoutIds, type Order } from './sorted';

/** Where the edits begin. Most concern the latest entries, so the search runs from the end. */
function firstTouched<Item extends { id: string }>(
  list: readonly Item[],
  { add, replace, remove }: Required<Edits<Item>>,
  order: Order<Item>,
) {
  const sought = new Set([...replace, ...remove].map(({ id }) => id));
  let start = list.length;
  while (start > 0 && sought.size > 0) sought.delete((list[--start] as Item).id);

  const [first, ...others] = [...add, ...replace];
  if (!first) return start;
  const earliest = others.reduce((a, b) => (order(a, b) <= 0 ? a : b), first);
  return Math.min(
    start,
    firstIndexWhere(list, (item) => order(item, earliest) > 0),
  );
}

/** A sorted list after some edits. The work depends on how far back they reach. */
export function editSorted<Item extends { id: string }>(
  list: readonly Item[],
  edits: Edits<Item> | undefined,
  order: Order<Item>,
): readonly Item[] {
  const { add = [], replace = [], remove = [] } = edits ?? {};
  if (add.length + replace.length + remove.length === 0) return list;
  const start = firstTouched(list, { add, replace, remove }, order);

  // A replacement stays where it is unless it sorts elsewhere, so that equals keep their order.
  const replacements = new Map(replace.map((item) => [item.id, item]));
  const moved: Item[] = [];
  const updated = list.slice(start).map((item) => {
    const replacement = replacements.get(item.id);
    if (replacement && order(item, replacement) !== 0) moved.push(replacement);
    return replacement ?? item;
  });
  const end = insertSorted(withoutIds(updated, [...remove, ...moved]), [...moved, ...add], order);
  return withNewEnd(list, start, end);
}

/** The list's own copies of those of the items that it holds, last first. */
export function storedOf<Item extends { id: string }>(
  list: readonly Item[],
  items: readonly { id: string }[],
) {
  const sought = new Set(items.map(({ id }) => id));
  const found: Item[] = [];
  list.findLast((item) => {
    if (sought.delete(item.id)) found.push(item);
    return sought.size === 0;
  });
  return found;
}
