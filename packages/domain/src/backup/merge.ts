import { applyChange } from '../apply-change';
import { accept, type Change, type Command, type Edits } from '../change';
import { COLLECTION_NAMES, type Collections, type Records } from '../model/records';
import { sharedRunLength } from '../sorted';
import { findDuplicateDoses } from './merge-doses';
import { reconcileStock } from './reconcile-stock';

interface Mergeable {
  id: string;
  updatedAt?: string;
}

export const byId = <Item extends { id: string }>(list: readonly Item[]) =>
  new Map(list.map((item) => [item.id, item]));

const eachCollection = (editsFor: (name: keyof Collections) => Edits<Mergeable>): Change =>
  Object.fromEntries(COLLECTION_NAMES.map((name) => [name, editsFor(name)]));

/** Matches by id: the newer record wins, and a tie keeps ours. */
function takeNewer(ours: readonly Mergeable[], theirs: readonly Mergeable[]): Edits<Mergeable> {
  const known = byId(ours);
  return {
    add: theirs.filter(({ id }) => !known.has(id)),
    replace: theirs.filter(
      ({ id, updatedAt = '' }) => updatedAt > (known.get(id)?.updatedAt ?? updatedAt),
    ),
  };
}

/** The edits that turn one list into another, by identity. */
function difference(before: readonly Mergeable[], after: readonly Mergeable[]): Edits<Mergeable> {
  if (before === after) return {};
  const unchanged = sharedRunLength(before, after);
  const [from, to] = [before.slice(unchanged), after.slice(unchanged)];
  const [old, kept] = [byId(from), byId(to)];
  return {
    add: to.filter(({ id }) => !old.has(id)),
    replace: to.filter((item) => (old.get(item.id) ?? item) !== item),
    remove: from.filter(({ id }) => !kept.has(id)),
  };
}

/** Our settings stay. Merging the same records again changes nothing. */
export const mergeRecords =
  (theirs: Collections, { replay = true } = {}): Command =>
  (ours, context) => {
    const union = applyChange(
      ours,
      eachCollection((name) => takeNewer(ours[name], theirs[name])),
    );
    const duplicates = findDuplicateDoses(union, ours, theirs);
    const single = applyChange(union, { doses: { remove: duplicates } });
    const merged = replay ? reconcileStock(single, { ours, theirs, duplicates }, context) : single;
    return accept(eachCollection((name) => difference(ours[name], merged[name])));
  };

/** The file's records and preferences take the place of ours. Facts about this device stay. */
export const replaceRecords =
  (theirs: Records): Command =>
  (ours) => {
    const { unitSystem, remindersEnabled } = theirs.settings;
    return accept({
      ...eachCollection((name) => ({ remove: ours[name], add: theirs[name] })),
      settings: { ...ours.settings, unitSystem, remindersEnabled },
    });
  };
