// Treatments and supplies are owners: other records are their parts, and are deleted with them.
import { laterOf } from '../calendar';
import { lastChangeOf } from '../edit-log';
import type { Use } from '../model/fields';
import type { CollectionName, Collections, RecordOf } from '../model/records';
import { isByHand } from '../supplies/recount';
import { copiesOf, LONG_AGO } from './copies';

export const OWNERS_AND_PARTS = [
  'treatments',
  'schedules',
  'doses',
  'supplies',
  'adjustments',
] as const;
export type OwnerOrPart = RecordOf<(typeof OWNERS_AND_PARTS)[number]>;

export const isOwner = (record: OwnerOrPart) => 'name' in record;

export function ownerIdOf(record: RecordOf<CollectionName>): string | null {
  if ('supplyId' in record) return record.supplyId;
  return 'treatmentId' in record ? record.treatmentId : null;
}

/** Damage has cost it a treatment or supply, so it cannot tell when that was last used. */
export function lacksAnOwner(side: Collections) {
  const owners = [...side.treatments, ...side.supplies].filter((one) => one.createdAt !== LONG_AGO);
  const known = new Set([null, ...owners.map(({ id }) => id)]);
  return OWNERS_AND_PARTS.some((name) => side[name].some((one) => !known.has(ownerIdOf(one))));
}

/** When the user last changed each owner or a part of it. A dose's draw is no use of a supply. */
export function lastUses(sides: readonly Collections[]): ReadonlyMap<string, string> {
  const times = new Map<string, string>();
  const note = (id: string | null, at = '') =>
    id && at > (times.get(id) ?? '') && times.set(id, at);

  for (const { treatments, schedules, doses, supplies, adjustments } of sides) {
    for (const line of adjustments) if (isByHand(line)) note(line.supplyId, line.at);
    for (const list of [treatments, supplies, schedules, doses]) {
      for (const record of list) {
        for (const copy of copiesOf(record)) {
          const at = lastChangeOf(copy);
          if (isOwner(copy)) note(copy.id, at);
          note(ownerIdOf(copy), isOwner(copy) ? times.get(copy.id) : at);
        }
      }
    }
  }
  return times;
}

export const latestUseIn = (times: ReadonlyMap<string, string>) =>
  [...times.values()].reduce(laterOf, '');

/** Whether `use` outlasts every deletion that `other` does. */
export const lastsAsLong = (use: Use, other: Use) =>
  use === other || use.every(({ id, at }) => other.some((one) => one.id === id && one.at <= at));
