import { laterOf } from './calendar';
import {
  accept,
  stampAfter,
  type Accepted,
  type Change,
  type Command,
  type Context,
} from './change';
import { idsOfRecord } from './edit-log';
import type { Tracked } from './model/fields';
import { COLLECTION_NAMES, findById, type Collections } from './model/records';
import { refuse } from './problems';
import { withoutIds } from './sorted';

type Items = readonly { id: string }[];

/**
 * Adds to a change the id and time of what it removes. What goes with its treatment or supply
 * needs no entry of its own.
 */
export function withDeletions(change: Change, { now }: Context): Change {
  const { treatments, schedules, doses, supplies, symptoms, metrics, adjustments } = change;
  const [owners = [], ...others] = [treatments, schedules, doses, supplies, symptoms, metrics].map(
    (edits): readonly Tracked[] => edits?.remove ?? [],
  );
  const removed = owners.concat(...others);
  if (removed.length === 0) return change;

  const stamps = removed.map(({ updatedAt }) => updatedAt);
  const latest = stamps.concat(adjustments?.remove?.map(({ at }) => at) ?? []).reduce(laterOf);
  const at = stampAfter(latest, now);
  const ids = (owners.length > 0 ? owners : removed).flatMap(idsOfRecord);
  const entries = ids.map((id) => ({ id, at }));
  // A record that was brought back has an older entry, which this one replaces.
  return { ...change, deletions: { remove: entries, add: entries } };
}

/** The part of an undo that forgets what a change deleted. */
export const forgetting = ({ deletions }: Change): Change => ({
  deletions: { remove: deletions?.add },
});

const anyIn = (list: Items, items: Items = []) => withoutIds(list, items).length < list.length;

function changeFor(removed: Partial<Collections>, editsFor: (items: Items) => object): Change {
  const names = COLLECTION_NAMES.filter((name) => removed[name]);
  return Object.fromEntries(names.map((name) => [name, editsFor(removed[name] ?? [])]));
}

/** Removes records, with an undo that needs only their treatment, if any, to be there still. */
export function deletion(
  removed: Partial<Collections>,
  context: Context,
  treatmentId?: string | null,
): Accepted {
  const removal = changeFor(removed, (items) => ({ remove: items }));
  const change = withDeletions(removal, context);
  const undo: Command = (records) => {
    if (treatmentId && !findById(records.treatments, treatmentId)) return refuse('notFound');
    // An import may have brought back other versions of them, which these would contradict.
    if (COLLECTION_NAMES.some((name) => anyIn(records[name], removed[name])))
      return refuse('alreadyLogged');
    // It may have brought another device's deletion of some of them, too.
    const ids = new Set(Object.values<Items>(removed).flat().flatMap(idsOfRecord));
    const deletions = { remove: records.deletions.filter(({ id }) => ids.has(id)) };
    return accept({ ...changeFor(removed, (items) => ({ add: items })), deletions });
  };
  return accept(change, { undo });
}
