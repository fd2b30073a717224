import { laterOf } from '../calendar';
import { stampAfter } from '../change';
import { editsOf, idsOfRecord, KEPT, lastChangeOf } from '../edit-log';
import type { Tracked } from '../model/fields';
import type { Collections } from '../model/records';
import type { Holding } from './holdings';
import { isOwner } from './uses';

export type Deletions = ReadonlyMap<string, string>;

/** When each id was last deleted, on any side. */
export function deletionTimes(entries: Collections['deletions']): Deletions {
  const times = new Map<string, string>();
  for (const { id, at } of entries) times.set(id, laterOf(at, times.get(id) ?? ''));
  return times;
}

/** A copy that outlasts a deletion from now on, on every device. */
export function keptDespite<Item extends Tracked>(copy: Item, deletedAt: string): Item {
  const at = stampAfter(laterOf(deletedAt, copy.updatedAt), new Date(0));
  const edits = editsOf(copy).filter(({ fields }) => fields?.[0] !== KEPT);
  return { ...copy, updatedAt: at, edits: [...edits, { at, fields: [KEPT] }] };
}

/** Whoever deleted one of two twins, not knowing the other, left that other. */
export const isDeleted = (copy: Tracked, deleted: Deletions) =>
  deleted.has(copy.id) &&
  idsOfRecord(copy).every((id) => lastChangeOf(copy) <= (deleted.get(id) ?? ''));

/**
 * A holding that no deletion covers, or else null. A treatment or supply counts as changed whenever
 * a part of it is, so a device that has used it since its deletion keeps it whole.
 */
export function outlasting(holding: Holding, deleted: Deletions): Holding | null {
  const { copy, use } = holding;
  if (use.some(({ id, at }) => at <= (deleted.get(id) ?? ''))) return null;
  const deletedAt = deleted.get(copy.id);
  if (!deletedAt || ('createdAt' in copy && !isDeleted(copy, deleted))) return holding;
  return isOwner(copy) ? { copy: keptDespite(copy, deletedAt), use } : null;
}
