import type { Change, Edits } from './change';
import { carryDoseIndex } from './history/dose-index';
import type { Records } from './model/records';
import { byEntryTime, compareText, insertSorted, withoutIds, type Order } from './sorted';

function editSorted<Item extends { id: string }>(
  list: readonly Item[],
  edits: Edits<Item> | undefined,
  order: Order<Item>,
): readonly Item[] {
  const { add = [], replace = [], remove = [] } = edits ?? {};
  if (add.length + replace.length + remove.length === 0) return list;

  // A replacement stays where it is unless it sorts elsewhere, so that equals keep their order.
  const replacements = new Map(replace.map((item) => [item.id, item]));
  const moved: Item[] = [];
  const updated =
    replace.length === 0
      ? list
      : list.map((item) => {
          const replacement = replacements.get(item.id);
          if (replacement && order(item, replacement) !== 0) moved.push(replacement);
          return replacement ?? item;
        });
  return insertSorted(withoutIds(updated, [...remove, ...moved]), [...moved, ...add], order);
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
