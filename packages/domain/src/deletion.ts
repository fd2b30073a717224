import { accept, type Accepted, type Change, type Command } from './change';
import { COLLECTION_NAMES, findById, type Collections } from './model/records';
import { refuse } from './problems';
import { withoutIds } from './sorted';

function changeFor(
  removed: Partial<Collections>,
  editsFor: (items: readonly { id: string }[], name: keyof Collections) => object,
): Change {
  const names = COLLECTION_NAMES.filter((name) => removed[name]);
  return Object.fromEntries(names.map((name) => [name, editsFor(removed[name] ?? [], name)]));
}

/** Removes records, with an undo that needs only their treatment, if any, to be there still. */
export function deletion(removed: Partial<Collections>, treatmentId?: string | null): Accepted {
  const undo: Command = (records) => {
    if (treatmentId && !findById(records.treatments, treatmentId)) return refuse('notFound');
    // An import may have brought some of them back already.
    return accept(changeFor(removed, (items, name) => ({ add: withoutIds(items, records[name]) })));
  };
  return accept(
    changeFor(removed, (items) => ({ remove: items })),
    { undo },
  );
}
