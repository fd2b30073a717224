// A record's copies are the states of it that no later state includes. Usually there is one.
import { editsOf, evidentEdits, idsOfRecord, KEPT, keyOfEdit, lastChangeOf } from '../edit-log';
import type { LoggedEdit, Tracked } from '../model/fields';
import type { SupplyAdjustment } from '../model/supply';
import { canonicalText, isSame } from '../same';
import { compareText, groupBy, type Order } from '../sorted';
import { mapInSteps, type Work } from '../work';

/** What a record was merged from, or else the record itself. */
export const copiesOf = <Item extends Tracked>(record: Item) =>
  (record.mergedFrom ?? [record]) as readonly Item[];

/** A record as a merge has to show it. Its copies stay as they were. */
export const shownAs = <Item extends Tracked>(record: Item, fields: Partial<Item>): Item => ({
  ...record,
  ...fields,
  mergedFrom: copiesOf(record),
});

const datedOf = (copy: Tracked) => evidentEdits(copy).at(-1)?.stampedAt ?? '';

/** Oldest first, and the same on every device. A copy whose clock was corrected comes first too. */
export const inFixedOrder: Order<Tracked> = (a, b) =>
  compareText(a.createdAt, b.createdAt) ||
  compareText(a.id, b.id) ||
  compareText(datedOf(a), datedOf(b)) ||
  compareText(a.updatedAt, b.updatedAt) ||
  compareText(canonicalText(a), canonicalText(b));

/** The item with the greatest rank, or the first of several. */
export function best<Item>(items: readonly Item[], rankOf: (item: Item) => string): Item {
  const ranked = items.map((item) => ({ item, rank: rankOf(item) }));
  return ranked.reduce((kept, next) => (next.rank > kept.rank ? next : kept)).item;
}

/** Ranks by the first stamp, then by the next. An empty one comes last. */
export const rank = (...stamps: string[]) => stamps.join(' ');

type LogOf = (copy: Tracked) => LoggedEdit[];

function includes(copy: Tracked, other: Tracked, logOf: LogOf) {
  const known = new Set(logOf(copy).map(keyOfEdit));
  const isNeedless = ({ at, fields }: LoggedEdit) =>
    fields?.[0] === KEPT && at <= lastChangeOf(copy);
  return logOf(other).every((edit) => known.has(keyOfEdit(edit)) || isNeedless(edit));
}

/** Drops each copy whose edits another has too. Of equals, the first stays. */
export const withoutOlder = <Item extends Tracked>(
  copies: readonly Item[],
  logOf: LogOf = editsOf,
) =>
  copies.filter(
    (copy, index) =>
      !copies.some(
        (other, at) =>
          at !== index &&
          includes(other, copy, logOf) &&
          (at < index || !includes(copy, other, logOf)),
      ),
  );

/** Older than any real record, so a stand-in is known by it. */
export const LONG_AGO = new Date(0).toISOString();

/** A line never changes, except that a wrong clock's time is pulled back. */
const earlierLine = (a: SupplyAdjustment, b: SupplyAdjustment) =>
  (compareText(a.at, b.at) || compareText(canonicalText(a), canonicalText(b))) < 0 ? a : b;

type Copy = Tracked | SupplyAdjustment;

const isTracked = (copy: Copy) => 'createdAt' in copy;

function latestOf(copies: Copy[]): Copy[] {
  const [first] = copies;
  if (first && copies.every((copy) => isSame(copy, first))) return [first];
  if (!copies.every(isTracked)) return [(copies as SupplyAdjustment[]).reduce(earlierLine)];
  const real = copies.filter(({ createdAt }) => createdAt !== LONG_AGO);
  return withoutOlder((real.length > 0 ? real : copies).sort(inFixedOrder));
}

/** The copies that count, out of all that the sides hold. */
export function* latestCopies<Item extends Copy>(all: readonly Item[]): Work<Item[]> {
  const byId = groupBy<Copy>(all, ({ id }) => id);
  const copies = (yield* mapInSteps([...byId.values()], latestOf)).flat();

  // An edit of a merged entry takes in its twins as they were then.
  const takenIn = new Set<Copy>();
  for (const entry of copies.filter(isTracked).filter(({ mergedIds }) => mergedIds)) {
    const twins = idsOfRecord(entry).flatMap((id) => byId.get(id)?.filter(isTracked) ?? []);
    for (const twin of twins) {
      if (includes(entry, twin, editsOf) && !includes(twin, entry, editsOf)) takenIn.add(twin);
    }
  }
  return copies.filter((copy) => !takenIn.has(copy)) as Item[];
}
