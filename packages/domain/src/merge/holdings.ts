// See "A deleted treatment or supply" in README.md in this folder.
import { idsOfRecord, lastChangeOf } from '../edit-log';
import type { Tracked, Use } from '../model/fields';
import {
  COLLECTION_NAMES,
  type CollectionName,
  type Collections,
  type RecordOf,
} from '../model/records';
import { canonicalText, isSame } from '../same';
import { compareText } from '../sorted';
import { finish } from '../work';
import { copiesOf, latestCopies, LONG_AGO } from './copies';
import { isBalancing } from './stock';
import { isOwner, lastsAsLong, latestUseIn, ownerIdOf, type OwnerOrPart } from './uses';

/** A copy, and when a device that held it had last used its owners. */
export interface Holding<Item = OwnerOrPart> {
  copy: Item;
  use: Use;
}

export type AnyRecord = RecordOf<CollectionName>;

function unsourced<Item extends AnyRecord>(record: Item): Item {
  if (!('sources' in record)) return record;
  const { sources, ...rest } = record;
  return rest as Item;
}

export function withoutSources(side: Collections): Collections {
  const lists = COLLECTION_NAMES.map((name) => [name, side[name].map(unsourced)]);
  return Object.fromEntries(lists);
}

/** Stock follows from the ledger, so a supply's is no part of its copies, nor is its balancing line. */
export function plainCopiesOf<Item extends AnyRecord>(record: Item): readonly Item[] {
  if ('supplyId' in record && isBalancing(record)) return [];
  if (!('createdAt' in record)) return [unsourced(record)];
  const copies = copiesOf(unsourced(record as Item & Tracked));
  return 'quantity' in record
    ? copies.map((one) => ({ ...one, quantity: 0, countedAt: null }))
    : copies;
}

/** Each once and in a fixed order, less those that another outlasts. */
const longestLasting = (uses: readonly Use[]) =>
  [...new Map(uses.map((use) => [canonicalText(use), use]))]
    .sort(([a], [b]) => compareText(a, b))
    .map(([, use]) => use)
    .filter((use, _at, all) => !all.some((other) => other !== use && lastsAsLong(other, use)));

const areAlike = (some: readonly Holding[], others: readonly Holding[]) =>
  some.length === others.length && some.every((one) => others.some((other) => isSame(one, other)));

const changeOf = (copy: OwnerOrPart) => ('createdAt' in copy ? lastChangeOf(copy) : '');

/** Whether one copy takes the place of another, whatever a deletion leaves of the two. */
const replaces = (later: Holding, { copy, use }: Holding) =>
  later.copy !== copy &&
  lastsAsLong(later.use, use) &&
  changeOf(later.copy) >= changeOf(copy) &&
  !finish(latestCopies([later.copy, copy])).includes(copy);

const ownersIn = (use: Use) => use.map(({ id }) => id).join();

/** Reads and writes holdings on a side with these last uses. An owner comes before its parts. */
export function holdingsOn(times: ReadonlyMap<string, string>) {
  const latestUseAt = latestUseIn(times);
  const ownerUses = new Map<string | null, readonly Use[]>([[null, [[]]]]);
  const lastUseOf = (id: string) => ({ id, at: times.get(id) ?? LONG_AGO });

  /** What goes without saying: a part is held wherever its owner is. */
  function usualHoldings(copy: OwnerOrPart): Holding[] {
    const ownerId = ownerIdOf(copy);
    const uses = ownerUses.get(ownerId) ?? [[lastUseOf(ownerId ?? '')]];
    return uses.map((use) => ({ copy, use: isOwner(copy) ? [...use, lastUseOf(copy.id)] : use }));
  }

  /** A file that was edited by hand can say anything. */
  const fits = ({ copy, use }: Holding, record: OwnerOrPart) =>
    idsOfRecord(record).includes(copy.id) &&
    usualHoldings(copy).some((usual) => ownersIn(usual.use) === ownersIn(use));

  function passOn(record: OwnerOrPart, holdings: readonly Holding[]) {
    if (isOwner(record)) ownerUses.set(record.id, longestLasting(holdings.map(({ use }) => use)));
  }

  return {
    read(record: OwnerOrPart): Holding[] {
      const copies = plainCopiesOf(record);
      const noted = record.sources?.latestUseAt === latestUseAt ? record.sources.copies : [];
      const holdings = noted.flatMap(({ copy: placeOrCopy, use }) => {
        const copy = typeof placeOrCopy === 'number' ? copies[placeOrCopy] : placeOrCopy;
        return copy && fits({ copy, use }, record) ? { copy, use } : [];
      });
      for (const copy of copies) {
        if (!holdings.some((one) => one.copy === copy)) holdings.push(...usualHoldings(copy));
      }
      passOn(record, holdings);
      return holdings;
    },

    /** The record, with its sources if they are other than usual. */
    write(record: OwnerOrPart, all: readonly Holding[]): OwnerOrPart {
      const copies = plainCopiesOf(record);
      const holdings = all.filter((one) => !all.some((other) => replaces(other, one)));
      passOn(record, holdings);
      if (all.length === 0 || areAlike(holdings, copies.flatMap(usualHoldings))) return record;
      const noted = holdings
        .map(({ copy, use }) => {
          const place = copies.findIndex((one) => isSame(one, copy));
          return { copy: place < 0 ? copy : place, use };
        })
        .sort((a, b) => compareText(canonicalText(a), canonicalText(b)));
      return { ...record, sources: { latestUseAt, copies: noted } } as OwnerOrPart;
    },
  };
}
