import type { Change, Edits } from './change';
import { carryDoseIndex } from './history/dose-index';
import type { Records } from './model/records';
import {
  byEntryTime,
  compareText,
  firstIndexWhere,
  insertSorted,
  withNewEnd,
  withoutIds,
  type Order,
} from './sorted';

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

function editSorted<Item extends { id: string }>(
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

const byCreation: Order<{ createdAt: string }> = (a, b) => compareText(a.createdAt, b.createdAt);
const byTime: Order<{ at: string }> = (a, b) => compareText(a.at, b.at);

/** Collections that the change leaves alone keep their identity, which is how a save skips them. */
export function applyChange(records: Records, change: Change): Records {
  const doses = editSorted(records.doses, change.doses, byEntryTime);
  if (change.doses) carryDoseIndex(records.doses, doses, change.doses);
  return {
    treatments: editSorted(records.treatments, change.treatments, byCreation),
    schedules: editSorted(records.schedules, change.schedules, byCreation),
    doses,
    supplies: editSorted(records.supplies, change.supplies, byCreation),
    adjustments: editSorted(records.adjustments, change.adjustments, byTime),
    symptoms: editSorted(records.symptoms, change.symptoms, byEntryTime),
    metrics: editSorted(records.metrics, change.metrics, byEntryTime),
    deletions: editSorted(records.deletions, change.deletions, byTime),
    settings: change.settings ?? records.settings,
  };
}
