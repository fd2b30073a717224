import type { CollectionName, RecordOf, Records } from './model/records';
import type { Settings } from './model/settings';
import type { Refusal } from './problems';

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
  /** Puts back what a delete removed, whatever has happened since. */
  undo?: Command;
}

export type Outcome = Accepted | Refusal;

/** One thing that a user does. It runs against the records as they stand when its turn comes. */
export type Command = (records: Records, context: Context) => Outcome;

export const accept = (change: Change, extras?: Pick<Accepted, 'id' | 'undo'>): Accepted => ({
  ok: true,
  change,
  ...extras,
});

export function newIdentity({ now, newId }: Context) {
  const stamp = now.toISOString();
  return { id: newId(), createdAt: stamp, updatedAt: stamp };
}

/** `updatedAt` always moves forward, even if the clock went back, since merging trusts it. */
export function edited<Item extends { updatedAt: string }>(
  item: Item,
  fields: Partial<Item>,
  { now }: Context,
): Item {
  const stamp = Math.max(now.getTime(), Date.parse(item.updatedAt) + 1);
  return { ...item, ...fields, updatedAt: new Date(stamp).toISOString() };
}
