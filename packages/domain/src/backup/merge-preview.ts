import { applyChange } from '../apply-change';
import { dateOf } from '../calendar';
import { accept, type Change, type Command } from '../change';
import { coveredKeyOf } from '../cover/cover';
import { idsOfRecord } from '../edit-log';
import { dosesOf } from '../history/dose-index';
import { isScheduled, type DoseEntry } from '../model/dose';
import { recordedKeyOf } from '../patterns/slots';
import { deletionTimes, keptDespite } from '../merge/deletions';
import { workOutMerge, type MergeOptions } from './merge-records';
import type { Tracked } from '../model/fields';
import { COLLECTION_NAMES, findById, type Collections, type Records } from '../model/records';
import type { SupplyAdjustment } from '../model/supply';
import { groupBy, withoutIds } from '../sorted';
import { finish, stretch, type Work } from '../work';
import { SHOWN_KINDS, workOutEffect, type ImportEffect, type ShownKind } from './import-effect';
import { countStayingDeleted } from './stay-deleted';

export interface MergeChoices extends MergeOptions {
  /** The records that would stay deleted come back. */
  bringBack?: boolean;
  /** Restocks that look like the same one count once. */
  restocksOnce?: boolean;
}

export interface MergePreview {
  /** Saves what the preview shows. If the records have changed meanwhile, it merges anew. */
  command: Command;
  merged: Records;
  effect: ImportEffect;
  /** How many records a deletion leaves out that `bringBack` would keep. */
  stayDeleted: Partial<Record<ShownKind, number>>;
  /** Names of the treatments that we deleted, which return as the other side has used them since. */
  returning: string[];
  /** The later of each two restocks that look like the same one. */
  repeatedRestocks: SupplyAdjustment[];
}

const DELETABLE = SHOWN_KINDS.filter((kind) => kind !== 'adjustments');

/** The file's doses, less those that we deleted and whose occurrence we have recorded anew. */
function withoutSuperseded(theirs: Collections, ours: Collections) {
  const deleted = deletionTimes(ours.deletions);
  const held = new Set(ours.doses.flatMap(idsOfRecord));
  const plans = [...ours.schedules, ...withoutIds(theirs.schedules, ours.schedules)];
  const plansOf = groupBy(plans, ({ treatmentId }) => treatmentId);
  const keysOf = (dose: DoseEntry) => {
    if (!isScheduled(dose)) return [];
    const treatment = findById(ours.treatments, dose.treatmentId);
    if (!treatment) return [];
    const schedules = plansOf.get(treatment.id) ?? [];
    const alone = { treatment, schedules, doses: dosesOf([dose], treatment.id) };
    return [recordedKeyOf(dose), coveredKeyOf(alone, dose)];
  };
  const recorded = new Set(withoutIds(ours.doses, theirs.doses).flatMap(keysOf));
  return theirs.doses.filter(
    (dose) =>
      held.has(dose.id) || !deleted.has(dose.id) || !keysOf(dose).some((key) => recorded.has(key)),
  );
}

function returningNames(ours: Collections, merged: Collections) {
  const deleted = deletionTimes(ours.deletions);
  const arriving = withoutIds(merged.treatments, ours.treatments);
  return arriving.filter(({ id }) => deleted.has(id)).map(({ name }) => name);
}

function broughtBack(theirs: Records, ours: Collections): Records {
  const deleted = deletionTimes(ours.deletions);
  const keep = ({ mergedFrom, ...record }: Tracked) => {
    const times = idsOfRecord(record).flatMap((id) => deleted.get(id) ?? []);
    return times.length > 0 && keptDespite(record, times.sort().at(-1) ?? '');
  };
  const wanted = { ...theirs, doses: withoutSuperseded(theirs, ours) };
  const lists = DELETABLE.map((kind) => [kind, wanted[kind].map((one) => keep(one) || one)]);
  return { ...theirs, ...Object.fromEntries(lists) };
}

/** Restocks of one supply, day and quantity, each known to one side only. */
function findRepeatedRestocks(ours: Collections, theirs: Collections) {
  const deleted = [...ours.deletions, ...theirs.deletions];
  const restocksOf = ({ adjustments }: Collections) =>
    withoutIds(
      adjustments.filter(({ reason }) => reason === 'restock'),
      deleted,
    );
  const [own, arriving] = [restocksOf(ours), restocksOf(theirs)];
  const keyOf = ({ supplyId, at, delta }: SupplyAdjustment) => `${supplyId} ${dateOf(at)} ${delta}`;
  const unmatched = groupBy(withoutIds(own, arriving), keyOf);
  return withoutIds(arriving, own).flatMap((line) => {
    const twin = unmatched.get(keyOf(line))?.shift();
    return twin ? [twin.at + twin.id > line.at + line.id ? twin : line] : [];
  });
}

function* mergeAsChosen(
  ours: Records,
  file: Records,
  now: Date,
  choices: MergeChoices,
): Work<Change> {
  const amend = (arriving: Collections) => {
    const theirs = choices.bringBack ? broughtBack({ ...file, ...arriving }, ours) : arriving;
    const repeats = choices.restocksOnce ? findRepeatedRestocks(ours, theirs) : [];
    const deletions = [...theirs.deletions, ...repeats.map(({ id, at }) => ({ id, at }))];
    return { ...theirs, deletions };
  };
  return yield* workOutMerge(ours, file, now, {
    ...choices,
    amend,
    ...(choices.bringBack && { asOneDevice: true }),
  });
}

/** What merging a file would do, found by doing it. */
export function* previewMerge(
  ours: Records,
  file: Records,
  now: Date,
  choices: MergeChoices = {},
): Work<MergePreview> {
  const change = yield* stretch(0, 0.8, mergeAsChosen(ours, file, now, choices));
  const merged = applyChange(ours, change);
  yield 0.85;
  const effect = yield* stretch(0.85, 1, workOutEffect(ours, merged));

  const command: Command = (records, context) => {
    const isAsPreviewed =
      COLLECTION_NAMES.every((name) => records[name] === ours[name]) &&
      (!change.settings || records.settings === ours.settings);
    return accept(
      isAsPreviewed ? change : finish(mergeAsChosen(records, file, context.now, choices)),
    );
  };
  return {
    command,
    merged,
    effect,
    stayDeleted: countStayingDeleted(ours, file, merged),
    returning: choices.bringBack ? [] : returningNames(ours, merged),
    repeatedRestocks: findRepeatedRestocks(ours, file),
  };
}
