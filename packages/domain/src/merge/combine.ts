import {
  changedAt,
  contentOf,
  editsOf,
  idsOfRecord,
  keyOfEdit,
  vaguelyChangedAt,
} from '../edit-log';
import { earlierOf, laterOf } from '../calendar';
import type { Tracked } from '../model/fields';
import { compareText, groupBy } from '../sorted';
import { best, copiesOf, inFixedOrder, rank } from './copies';

/** Fields that only make sense together, and so come from one copy. */
export type Linked<Item> = readonly (readonly (keyof Item & string)[])[];

/** The copy that last changed any of some fields. A known change beats one that may have been. */
export const lastToChange = <Item extends Tracked>(
  copies: readonly Item[],
  fields: readonly string[],
) =>
  best(copies, (copy) =>
    rank(
      changedAt(copy, (field) => fields.includes(field)),
      vaguelyChangedAt(copy),
    ),
  );

/** The identity of one record that stands for several, under the id of `kept`. */
export function jointIdentity<Item extends Tracked>(records: readonly Item[], kept: Item) {
  const edits = [...groupBy(records.flatMap(editsOf), keyOfEdit).values()]
    .map((same) => same.reduce((a, b) => (b.at < a.at ? b : a)))
    .sort((a, b) => compareText(a.at, b.at) || compareText(keyOfEdit(a), keyOfEdit(b)));
  const mergedIds = [...new Set(records.flatMap(idsOfRecord))]
    .filter((id) => id !== kept.id)
    .sort();
  return {
    id: kept.id,
    createdAt: records.map(({ createdAt }) => createdAt).reduce(earlierOf),
    updatedAt: [kept.createdAt, ...edits.map(({ at }) => at)].reduce(laterOf),
    edits,
    ...(mergedIds.length > 0 && { mergedIds }),
    mergedFrom: records.flatMap(copiesOf).sort(inFixedOrder),
  };
}

/** One record with each field from the copy that changed it last. The copies are in fixed order. */
export function combineFields<Item extends Tracked>(copies: readonly Item[], linked: Linked<Item>) {
  const names = new Set(copies.flatMap((copy) => Object.keys(contentOf(copy))));
  const fields = [...names].flatMap((name) => {
    const together = linked.find((group) => group.some((one) => one === name)) ?? [name];
    const value = contentOf(lastToChange(copies, together))[name];
    return value === undefined ? [] : [[name, value]];
  });
  const first = best(copies, () => '');
  return { ...Object.fromEntries(fields), ...jointIdentity(copies, first) } as Item;
}

/** One record for each id. */
export const combineById = <Item extends Tracked>(
  copies: readonly Item[],
  combine: (copies: Item[]) => Item,
) => combineGroups([...groupBy(copies, ({ id }) => id).values()], combine);

export const combineGroups = <Item extends Tracked>(
  groups: readonly Item[][],
  combine: (group: Item[]) => Item,
) => groups.map((group) => (group.length === 1 && group[0]) || combine(group.sort(inFixedOrder)));
