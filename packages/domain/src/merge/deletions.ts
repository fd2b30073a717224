import { laterOf } from '../calendar';
import { stampAfter } from '../change';
import { editsOf, idsOfRecord, KEPT, lastChangeOf } from '../edit-log';
import type { Tracked } from '../model/fields';
import type { Collections } from '../model/records';

type Deletions = ReadonlyMap<string, string>;

/** When each id was last deleted, on any side. */
export function deletionTimes(entries: Collections['deletions']): Deletions {
  const times = new Map<string, string>();
  for (const { id, at } of entries) times.set(id, laterOf(at, times.get(id) ?? ''));
  return times;
}

/** A copy that outlasts a deletion from now on, on every device. */
export function keptDespite<Item extends Tracked>(copy: Item, deletedAt: string): Item {
  const at = stampAfter(laterOf(deletedAt, copy.updatedAt), new Date(0));
  return { ...copy, updatedAt: at, edits: [...editsOf(copy), { at, fields: [KEPT] }] };
}

/**
 * The copies that no deletion covers. A treatment or supply that one side went on using after the
 * other deleted it counts as changed then, so that no record made since is lost with it.
 */
export function withoutDeleted(all: Collections, deleted: Deletions): Collections {
  const lastUse = new Map<string | null, string>();
  const noteUse = (id: string | null, at: string) =>
    lastUse.set(id, laterOf(at, lastUse.get(id) ?? ''));

  const surviving = <Item extends Tracked>(copies: readonly Item[]) =>
    copies.flatMap((copy) => {
      const at = deleted.get(copy.id);
      if (!at || lastChangeOf(copy) > at) return [copy];
      return (lastUse.get(copy.id) ?? '') > at ? [keptDespite(copy, at)] : [];
    });

  const lines = all.adjustments.filter(({ id }) => !deleted.has(id));
  for (const { supplyId, doseId, detail, at } of lines) {
    if (!doseId && detail !== 'merge') noteUse(supplyId, at);
  }
  const [schedules, doses] = [surviving(all.schedules), surviving(all.doses)];
  const supplies = surviving(all.supplies);
  for (const part of [...schedules, ...doses, ...supplies]) {
    noteUse(part.treatmentId, laterOf(lastChangeOf(part), lastUse.get(part.id) ?? ''));
  }
  const treatments = surviving(all.treatments);

  // An owner that is missing but not deleted was lost to damage, and may yet return.
  const isGone = (owners: readonly Tracked[]) => {
    const present = new Set(owners.flatMap(idsOfRecord));
    return (id: string | null) => id !== null && deleted.has(id) && !present.has(id);
  };
  const isTreatmentGone = isGone(treatments);
  const hasTreatment = (part: { treatmentId: string | null }) => !isTreatmentGone(part.treatmentId);
  const goneWithTreatment = new Set(supplies.flatMap((one) => (hasTreatment(one) ? [] : one.id)));
  const isSupplyGone = isGone(supplies);
  return {
    treatments,
    schedules: schedules.filter(hasTreatment),
    doses: doses.filter(hasTreatment),
    supplies: supplies.filter(hasTreatment),
    adjustments: lines.filter(
      ({ supplyId: id }) => !isSupplyGone(id) && !goneWithTreatment.has(id),
    ),
    symptoms: surviving(all.symptoms),
    metrics: surviving(all.metrics),
    deletions: [...deleted].map(([id, at]) => ({ id, at })),
  };
}
