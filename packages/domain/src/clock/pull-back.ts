import { dateOf, DAY_MS, instantOf } from '../calendar';
import { changedAt } from '../edit-log';
import { recombine } from '../merge/merge-lists';
import { combineSchedules } from '../merge/schedules';
import { isBalancing } from '../merge/stock';
import type { Collections } from '../model/records';
import type { SetBack } from '../model/settings';
import { finish } from '../work';
import { pullPauses, pullVersions } from './pull-dates';
import { restamped, type Restamp } from './restamp';
import { findIsland, NEVER_RIGHT, type Stamped } from './stamps';

export const stampKeyOf = (id: string, stamp: string) => `${id} ${stamp}`;

interface Pulled {
  lists: Collections;
  /** What it takes to put them forward again, if they moved by more than a day. */
  setBack?: SetBack;
  /** History runs on past the present, and has been left as it is. */
  isBehind: boolean;
}

/**
 * The records as if no clock had been ahead. Its changes keep their order, and whatever has
 * happened since outranks them.
 */
export function pullBack(records: Stamped, now: Date): Pulled {
  const { stamps, after, isBehind } = findIsland(records, now);
  if (stamps.length === 0) return { lists: records, isBehind };

  const pulled = new Map(
    stamps.map((stamp, at) => [stamp, new Date(after + 1 + at).toISOString()]),
  );
  const originals: SetBack['stamps'] = {};
  function noted(id: string, was: string, is: string) {
    if (is !== was && was < NEVER_RIGHT) originals[stampKeyOf(id, is)] = was;
    return is;
  }
  const pull: Restamp = (stamp, id) => noted(id, stamp, pulled.get(stamp) ?? stamp);

  const moved = restamped(records, pull, {
    treatments: (treatment, move) => ({ pauses: pullPauses(treatment, move, now) }),
    schedules: (schedule, move) => {
      const endSetAt = changedAt(schedule, (field) => field === 'endDate');
      return pullVersions(schedule, move(endSetAt) === endSetAt ? null : dateOf(endSetAt), now);
    },
    supplies: ({ id, createdAt, stockedFrom }, move) => {
      if (move(createdAt) === createdAt) return {};
      const dayStart = instantOf(dateOf(move(createdAt)), '00:00').toISOString();
      return dayStart < stockedFrom ? { stockedFrom: noted(id, stockedFrom, dayStart) } : {};
    },
  });

  // A merged plan follows from its copies, in which a step may no longer have passed.
  const schedules = moved.schedules.map((one, at) =>
    one.mergedFrom && one !== records.schedules[at] ? combineSchedules([one]) : one,
  );
  // So does stock that a merge worked out, as a dose may now lie on the other side of a count.
  const merged = moved.adjustments.some(isBalancing) || moved.doses.some((one) => one.mergedFrom);
  const lists = merged ? finish(recombine(moved, [moved])) : { ...moved, schedules };

  const until = stamps.findLast((stamp) => stamp < NEVER_RIGHT);
  if (!until || Date.parse(until) - now.getTime() <= DAY_MS) return { lists, isBehind };
  const plans = { treatments: [...records.treatments], schedules: [...records.schedules] };
  const setBack = { at: now.toISOString(), until, stamps: originals, ...plans, merged };
  return { lists, setBack, isBehind };
}
