// Twins are records that two devices made of the same thing, under different ids.
import { idsOfRecord } from '../edit-log';
import type { Tracked } from '../model/fields';
import { inFixedOrder } from './copies';

/** One side's records and their places in its list, by any of their ids. */
export type Listing<Item> = ReadonlyMap<string, { record: Item; position: number }>;

export function listingOf<Item extends Pick<Tracked, 'id' | 'mergedIds'>>(
  list: readonly Item[],
): Listing<Item> {
  const listing = new Map<string, { record: Item; position: number }>();
  list.forEach((record, position) => {
    for (const id of idsOfRecord(record)) listing.set(id, { record, position });
  });
  return listing;
}

/** Two that one side keeps apart, although they look alike there too, were both meant. */
export const areBothMeant = <Item extends Tracked>(
  sides: readonly Listing<Item>[],
  pair: [Item, Item],
  lookAlike: (a: Item, b: Item) => boolean,
) =>
  sides.some((side) => {
    const [a, b] = pair.map(({ id }) => side.get(id)?.record);
    return a && b && a !== b && lookAlike(a, b);
  });

/** More look-alikes than this were not entered by hand, and comparing them all would not end. */
const MOST_ALIKE = 50;

/** Sorts records into groups of twins. Each starts alone. */
export function twinFinder<Item extends Tracked>(records: readonly Item[]) {
  const groups = new Map<Item, Item[]>();
  const groupOf = (record: Item) => groups.get(record) ?? [record];

  function unite(a: Item, b: Item) {
    if (groupOf(a).includes(b)) return;
    const united = [...groupOf(a), ...groupOf(b)];
    for (const record of united) groups.set(record, united);
  }

  // Nearly every key has one record, so a list is made only for a second.
  function sharingKeys(keysOf: (record: Item) => readonly string[]) {
    const [firsts, shared] = [new Map<string, Item>(), new Map<string, Item[]>()];
    for (const record of records) {
      for (const key of keysOf(record)) {
        const first = firsts.get(key);
        if (!first) firsts.set(key, record);
        else if (!shared.get(key)?.push(record)) shared.set(key, [first, record]);
      }
    }
    return [...shared.values()].map((same) => same.sort(inFixedOrder));
  }

  return {
    /** Records with a key in common are one. */
    uniteBy(keysOf: (record: Item) => readonly string[]) {
      for (const same of sharingKeys(keysOf)) same.reduce((a, b) => (unite(a, b), a));
    },

    /** Records with a key in common are one, unless that would join two that differ. */
    uniteAlike(keysOf: (record: Item) => readonly string[], differ: (a: Item, b: Item) => boolean) {
      const pairs = sharingKeys(keysOf)
        .filter((same) => same.length <= MOST_ALIKE)
        .flatMap((same) => same.flatMap((b, at) => same.slice(0, at).map((a) => [a, b] as const)))
        .sort((x, y) => inFixedOrder(x[1], y[1]) || inFixedOrder(x[0], y[0]));
      for (const [a, b] of pairs) {
        if (!groupOf(a).some((x) => groupOf(b).some((y) => x !== y && differ(x, y)))) unite(a, b);
      }
    },

    groups: () =>
      records.filter((record) => (groups.get(record)?.[0] ?? record) === record).map(groupOf),
  };
}
