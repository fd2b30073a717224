import { contentOf, idsOfRecord } from '../edit-log';
import { isBalancing } from '../merge/stock';
import { listingOf } from '../merge/twins';
import type { Tracked } from '../model/fields';
import type { CollectionName, Collections, RecordOf } from '../model/records';
import { isSame } from '../same';
import { mapInSteps, stretch, type Work } from '../work';

export const SHOWN_KINDS = [
  'treatments',
  'schedules',
  'doses',
  'supplies',
  'adjustments',
  'symptoms',
  'metrics',
] as const satisfies CollectionName[];
export type ShownKind = (typeof SHOWN_KINDS)[number];

export interface KindEffect<Item> {
  added: Item[];
  changed: { before: Item; after: Item }[];
  lost: Item[];
}

export type ImportEffect = { [Kind in ShownKind]: KindEffect<RecordOf<Kind>> };

/** What a user sees of a record. Its draws show in the stock, and its occurrence in the plan. */
function seenOf(record: object) {
  const { apartFrom, draws, occurrence, scheduleId, saved, inherited, ...seen } = contentOf(
    record as Tracked,
  );
  return seen;
}

const shownOf = (records: Collections, kind: ShownKind): readonly { id: string }[] =>
  kind === 'adjustments' ? records.adjustments.filter((line) => !isBalancing(line)) : records[kind];

function* effectOn<Item extends { id: string }>(before: readonly Item[], after: readonly Item[]) {
  const effect: KindEffect<Item> = { added: [], changed: [], lost: [] };
  const [listing, matched] = [listingOf(after), new Set<Item>()];
  yield* mapInSteps(before, (old) => {
    const now = idsOfRecord(old).flatMap((id) => listing.get(id)?.record ?? [])[0];
    if (!now) return effect.lost.push(old);
    matched.add(now);
    const isChanged = now !== old && !isSame(seenOf(old), seenOf(now));
    return isChanged && effect.changed.push({ before: old, after: now });
  });
  return { ...effect, added: after.filter((record) => !matched.has(record)) };
}

/** What going from some records to others adds, changes and loses. */
export function* workOutEffect(before: Collections, after: Collections): Work<ImportEffect> {
  const effects = [];
  for (const [index, kind] of SHOWN_KINDS.entries()) {
    const work = effectOn(shownOf(before, kind), shownOf(after, kind));
    const { length } = SHOWN_KINDS;
    effects.push([kind, yield* stretch(index / length, (index + 1) / length, work)]);
  }
  return Object.fromEntries(effects);
}

export const costsAnything = (effect: ImportEffect) =>
  SHOWN_KINDS.some((kind) => effect[kind].lost.length + effect[kind].changed.length > 0);
