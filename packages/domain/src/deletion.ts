import { accept, type Accepted, type Change, type Command } from './change';
import { COLLECTION_NAMES, findById, type Collections } from './model/records';
import { refuse } from './problems';
import { withoutIds } from './sorted';

type Items = readonly { id: string }[];

const anyIn = (list: Items, items: Items = []) => withoutIds(list, items).length < list.length;

function changeFor(removed: Partial<Collections>, editsFor: (items: Items) => object): Change {
  const names = COLLECTION_NAMES.filter((name) => removed[name]);
  return Object.fromEntries(names.map((name) => [name, editsFor(removed[name] ?? [])]));
}

/** Removes records, with an undo that needs only their treatment, if any, to be there still. */
export function deletion(removed: Partial<Collections>, treatmentId?: string | null): Accepted {
  const undo: Command = (records) => {
    if (treatmentId && !findById(records.treatments, treatmentId)) return refuse('notFound');
    // An import may have brought back other versions of them, which these would contradict.
    if (COLLECTION_NAMES.some((name) => anyIn(records[name], removed[name])))
      return refuse('alreadyLogged');
    return accept(changeFor(removed, (items) => ({ add: items })));
  };
  return accept(
    changeFor(removed, (items) => ({ remove: items })),
    { undo },
  );
}
