// A merge makes one schedule of two that look alike, unless one of them says that both were meant.
import { dateOf, earlierOf } from '../calendar';
import { edited, followedBy, type Change, type Command, type Context } from '../change';
import { keepingEntries } from '../cover/keep-entries';
import { idsOfRecord, namesAsApart } from '../edit-log';
import { findById, type Records } from '../model/records';
import type { Schedule } from '../model/schedule';
import { hasEnded } from '../patterns/versions';
import { withoutIds } from '../sorted';
import { isNew, regimenOf } from './revise';

/** The first plan counts too, so that a later edit on one side does not part twins again. */
export const plansOf = (schedule: Schedule) => [
  ...new Set(
    [schedule.earlierVersions[0] ?? schedule, schedule].map((version) =>
      JSON.stringify([schedule.treatmentId, regimenOf(version)]),
    ),
  ),
];

export function shareAPlan(a: Schedule, b: Schedule) {
  const plans = plansOf(b);
  return plansOf(a).some((plan) => plans.includes(plan));
}

/** Has each schedule that a change saves name those beside it that had not ended, or look alike. */
function withOthersNamed(before: Records, change: Change, context: Context): Change {
  const { add = [], replace = [], remove = [] } = change.schedules ?? {};
  const after = [...withoutIds(before.schedules, [...replace, ...remove]), ...replace, ...add];
  const hadEnded = (other: Schedule) =>
    hasEnded(findById(before.schedules, other.id) ?? other, dateOf(context.now));

  function withNames(schedule: Schedule): Schedule {
    const ids = after
      .filter((other) => other !== schedule && other.treatmentId === schedule.treatmentId)
      .filter((other) => !namesAsApart(schedule, other))
      .filter((other) => !hadEnded(other) || shareAPlan(schedule, other))
      .flatMap(idsOfRecord);
    if (ids.length === 0) return schedule;
    const apartFrom = [...(schedule.apartFrom ?? []), ...ids].sort();
    const isSavedNow = schedule.updatedAt >= context.now.toISOString();
    return isSavedNow ? { ...schedule, apartFrom } : edited(schedule, { apartFrom }, context);
  }
  const schedules = { add: add.map(withNames), replace: replace.map(withNames), remove };
  return { ...change, schedules };
}

function withEntriesKept(before: Records, change: Change, context: Context): Change {
  const { add = [], replace = [], remove = [] } = change.schedules ?? {};
  const [saved, today] = [[...add, ...replace], dateOf(context.now)];
  const [first] = [...saved, ...remove];
  if (!first) return change;
  const from = saved
    .flatMap((schedule) => (isNew(schedule, today) ? schedule.startDate : []))
    .reduce(earlierOf, today);
  return followedBy(change, keepingEntries(before, first.treatmentId, from, context));
}

/**
 * Every command that changes a schedule goes through this, so that the schedules and doses which
 * the user sees as one, or as two, stay so in the next merge.
 */
export const keepingAsShown =
  (command: Command): Command =>
  (records, context) => {
    const outcome = command(records, context);
    if (!outcome.ok || !outcome.change.schedules) return outcome;
    const change = withEntriesKept(
      records,
      withOthersNamed(records, outcome.change, context),
      context,
    );
    return { ...outcome, change, undo: outcome.undo && keepingAsShown(outcome.undo) };
  };
