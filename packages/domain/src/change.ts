import { changedFields, editsOf } from './edit-log';
import type { Tracked } from './model/fields';
import {
  COLLECTION_NAMES,
  type CollectionName,
  type RecordOf,
  type Records,
} from './model/records';
import type { Settings } from './model/settings';
import type { Refusal } from './problems';
import { withoutIds } from './sorted';

export interface Edits<Item> {
  add?: readonly Item[];
  replace?: readonly Item[];
  remove?: readonly Item[];
}

/** The records to add, replace and remove. It is saved whole or not at all. */
export type Change = { [Name in CollectionName]?: Edits<RecordOf<Name>> } & { settings?: Settings };

/** What the rules need from the outside world. */
export interface Context {
  now: Date;
  newId: () => string;
}

export interface Accepted {
  ok: true;
  change: Change;
  /** The record that was added or edited. */
  id?: string;
  /** Takes back this change alone, whatever has happened since. */
  undo?: Command;
  /** The records start afresh, so none that storage set aside may return. False takes that back. */
  startsOver?: boolean;
}

export type Outcome = Accepted | Refusal;

/** One thing that a user does. It runs against the records as they stand when its turn comes. */
export type Command = (records: Records, context: Context) => Outcome;

export const accept = (change: Change, extras?: Omit<Accepted, 'ok' | 'change'>): Accepted => ({
  ok: true,
  change,
  ...extras,
});

export function newIdentity({ now, newId }: Context) {
  const stamp = now.toISOString();
  return { id: newId(), createdAt: stamp, updatedAt: stamp };
}

const LAST_INSTANT = Date.parse('9999-12-31T23:59:59.999Z');

/** Now, or just after an earlier stamp if the clock has gone back, since merging trusts the order. */
export const stampAfter = (earlier: string, now: Date) =>
  new Date(Math.min(LAST_INSTANT, Math.max(now.getTime(), Date.parse(earlier) + 1))).toISOString();

/** The one way that a record is edited. It logs which fields changed, for merges to come. */
export function edited<Item extends Tracked>(
  item: Item,
  fields: Partial<Item>,
  { now }: Pick<Context, 'now'>,
): Item {
  const { mergedFrom, sources, ...after } = { ...item, ...fields };
  const at = stampAfter(item.updatedAt, now);
  const edits = [...editsOf(item), { at, fields: changedFields(item, after) }];
  return { ...after, updatedAt: at, edits } as Item;
}

type AnyEdits = Edits<{ id: string }>;

function combineEdits(first: AnyEdits, second: AnyEdits): AnyEdits {
  const { add = [], replace = [], remove = [] } = first;
  const [replaced, removed] = [second.replace ?? [], second.remove ?? []];
  const superseded = [...replaced, ...removed];
  const replacingStored = withoutIds(replaced, add);
  return {
    add: [
      ...withoutIds(add, superseded),
      ...withoutIds(replaced, replacingStored),
      ...(second.add ?? []),
    ],
    replace: [...withoutIds(replace, superseded), ...replacingStored],
    remove: [...remove, ...withoutIds(removed, add)],
  };
}

/** One change that does what two do in turn. */
export function followedBy(first: Change, second: Change): Change {
  const shared = COLLECTION_NAMES.filter((name) => first[name] && second[name]);
  const combined = shared.map((name) => [
    name,
    combineEdits(first[name] ?? {}, second[name] ?? {}),
  ]);
  return { ...first, ...second, ...Object.fromEntries(combined) };
}
