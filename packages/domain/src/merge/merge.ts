import { accept, type Change, type Command } from '../change';
import { withTrueClock } from '../clock/correct-clock';
import { COLLECTION_NAMES, type Collections, type Records } from '../model/records';
import { preferencesOf, type Settings } from '../model/settings';
import { finish, stretch, type Work } from '../work';
import { difference } from '../difference';
import { mergeLists } from './merge-lists';

export interface MergeOptions {
  /** Off while part of our ledger cannot be read, as stock could not be worked out from it. */
  replay?: boolean;
}

type Arriving = Collections & { settings?: Settings };

export const hasNoRecords = (records: Collections) =>
  COLLECTION_NAMES.every((name) => name === 'deletions' || records[name].length === 0);

/** Our settings stay, unless we have no records yet. */
export function* workOutMerge(
  ours: Records,
  theirs: Arriving,
  now: Date,
  { replay = true }: MergeOptions = {},
): Work<Change> {
  const own = withTrueClock(ours, now);
  yield 0.05;
  const merged = yield* stretch(0.1, 0.9, mergeLists([own, withTrueClock(theirs, now)], replay));
  const change = yield* stretch(0.9, 1, difference(ours, merged));
  if (!theirs.settings || !hasNoRecords(ours)) return change;
  return { ...change, settings: { ...ours.settings, ...preferencesOf(theirs.settings) } };
}

/** Merging the same records again changes nothing. */
export const mergeRecords =
  (theirs: Arriving, options?: MergeOptions): Command =>
  (ours, { now }) =>
    accept(finish(workOutMerge(ours, theirs, now, options)));
