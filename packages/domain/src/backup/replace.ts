import { applyChange } from '../apply-change';
import { accept, type Change, type Command } from '../change';
import { pullBack } from '../clock/pull-back';
import { withSetBack } from '../clock/set-back';
import { mergeRecords } from './merge-records';
import { COLLECTION_NAMES, EMPTY_RECORDS, type Collections, type Records } from '../model/records';
import { preferencesOf } from '../model/settings';

function replacing(ours: Records, theirs: Records): Change {
  const lists = COLLECTION_NAMES.map((name) => [name, { remove: ours[name], add: theirs[name] }]);
  const settings = { ...ours.settings, ...preferencesOf(theirs.settings) };
  return { ...Object.fromEntries(lists), settings: withSetBack(settings, theirs.settings.setBack) };
}

/** What was recorded or edited since a replace, as far as it has a place among the old records. */
function madeSince(old: Records, replaced: Records, now: Records): Collections {
  const owners = new Set([...old.treatments, ...old.supplies].map(({ id }) => id));
  const fresh = COLLECTION_NAMES.map((name) => {
    const known = new Set<object>(replaced[name]);
    const list: readonly { id: string; treatmentId?: string | null; supplyId?: string }[] =
      now[name];
    const fitting = list.filter(({ treatmentId, supplyId }) =>
      [treatmentId, supplyId].every((id) => !id || owners.has(id)),
    );
    return [name, fitting.filter((record) => !known.has(record))];
  });
  return Object.fromEntries(fresh);
}

/** The file's records and preferences take the place of ours. Facts about this device stay. */
export const replaceRecords =
  (file: Records): Command =>
  (ours, { now }) => {
    const { lists, setBack } = pullBack(file, now);
    const theirs = { ...lists, settings: withSetBack(file.settings, setBack) };
    const undo: Command = (records, context) => {
      const since = {
        ...EMPTY_RECORDS,
        ...madeSince(ours, theirs, records),
        settings: ours.settings,
      };
      const isIdle = COLLECTION_NAMES.every((name) => since[name].length === 0);
      const kept = isIdle ? accept({}) : mergeRecords(since, { asOneDevice: true })(ours, context);
      if (!kept.ok) return kept;
      return accept(replacing(records, applyChange(ours, kept.change)), { startsOver: false });
    };
    return accept(replacing(ours, theirs), { undo, startsOver: true });
  };
