import { accept, type Change, type Command } from '../change';
import { onOneClock } from '../clock/one-clock';
import { withSetBack } from '../clock/set-back';
import { COLLECTION_NAMES, type Collections, type Records } from '../model/records';
import { preferencesOf, type Settings } from '../model/settings';
import { isSame } from '../same';
import { finish, stretch, type Work } from '../work';
import { difference } from '../difference';
import { mergeLists, type MergeRules } from '../merge/merge-lists';

export interface MergeOptions extends MergeRules {
  /** Changes what arrives, once its clock has been corrected. */
  amend?: (theirs: Collections) => Collections;
}

type Arriving = Collections & { settings?: Settings };

export const hasNoRecords = (records: Collections) =>
  COLLECTION_NAMES.every((name) => name === 'deletions' || records[name].length === 0);

/** Our settings stay, unless we have no records yet. */
export function* workOutMerge(
  ours: Records,
  theirs: Arriving,
  now: Date,
  { amend = (side) => side, ...rules }: MergeOptions = {},
): Work<Change> {
  const { own, other, setBack } = onOneClock(ours, theirs, now);
  yield 0.05;
  const merged = yield* stretch(0.1, 0.9, mergeLists([own, amend(other)], rules));
  const change = yield* stretch(0.9, 1, difference(ours, merged));
  const preferences = theirs.settings && hasNoRecords(ours) && preferencesOf(theirs.settings);
  const settings = withSetBack({ ...ours.settings, ...preferences }, setBack);
  return isSame(settings, ours.settings) ? change : { ...change, settings };
}

/** Merging the same records again changes nothing. */
export const mergeRecords =
  (theirs: Arriving, options?: MergeOptions): Command =>
  (ours, { now }) =>
    accept(finish(workOutMerge(ours, theirs, now, options)));
