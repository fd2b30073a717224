import { editsOf, KEPT, keyOfEdit } from '../edit-log';
import { listingOf } from '../merge/twins';
import { ownerIdOf } from '../merge/uses';
import type { Collections, RecordOf } from '../model/records';
import { isByHand } from '../supplies/recount';
import { SHOWN_KINDS, type ShownKind } from './import-effect';
import { idsOf } from './integrity';

type Shown = RecordOf<ShownKind>;

const isEntered = (record: Shown) => !('supplyId' in record) || isByHand(record);

const editKeysOf = (record: Shown) =>
  'createdAt' in record
    ? editsOf(record).flatMap((edit) => (edit.fields?.[0] === KEPT ? [] : keyOfEdit(edit)))
    : [];

/** The treatments and supplies that are there in spite of their own deletion or their treatment's. */
function outlastingOwners({ treatments, supplies }: Collections, deleted: ReadonlySet<string>) {
  return idsOf(
    [...treatments, ...supplies].filter(
      (owner) => deleted.has(owner.id) || deleted.has(ownerIdOf(owner) ?? ''),
    ),
  );
}

/**
 * The file's records that a merge leaves out. Of a treatment or supply that outlasts its deletion,
 * either side's count, and so do those that only lose an edit.
 */
export function countStayingDeleted(ours: Collections, file: Collections, merged: Collections) {
  const deleted = idsOf(merged.deletions);
  const owners = outlastingOwners(merged, deleted);
  const goesByOwner = (record: Shown) =>
    owners.has(record.id) || (owners.has(ownerIdOf(record) ?? '') && !deleted.has(record.id));

  function count(kind: ShownKind) {
    const parts = [...ours[kind], ...file[kind]].filter(goesByOwner).filter(isEntered);
    const wanted = kind === 'adjustments' ? parts : [...file[kind], ...parts];
    const kept = listingOf<Shown>(wanted.length > 0 ? merged[kind] : []);
    const losesAnEdit = (record: Shown) => {
      const known = new Set(editKeysOf(kept.get(record.id)?.record ?? record));
      return editKeysOf(record).some((key) => !known.has(key));
    };
    return idsOf([...wanted.filter(({ id }) => !kept.has(id)), ...parts.filter(losesAnEdit)]).size;
  }
  const counts = SHOWN_KINDS.map((kind) => [kind, count(kind)] as const);
  return Object.fromEntries(counts.filter(([, number]) => number > 0));
}
