import { dateOf, laterOf, wallClockOf } from '../calendar';
import { changedAt, PLAN } from '../edit-log';
import { recombine } from '../merge/merge-lists';
import type { DoseEntry } from '../model/dose';
import type { Tracked } from '../model/fields';
import { findById, type Collections } from '../model/records';
import type { Schedule } from '../model/schedule';
import type { SetBack } from '../model/settings';
import type { SupplyItem } from '../model/supply';
import type { Treatment } from '../model/treatment';
import { newVersion, reviseVersions, versionsBy } from '../schedules/revise';
import { finish } from '../work';
import { stampKeyOf } from './pull-back';
import { restamped, type Restamp } from './restamp';
import { eachStamp } from './stamps';

const changedAfter = (until: Date, record: Tracked, name: string) =>
  changedAt(record, (field) => field === name) > until.toISOString();

function withPausesAsOf(until: Date, treatment: Treatment, old?: Treatment): Treatment {
  const pauses = old?.pauses ?? [];
  const resumed = { ...wallClockOf(until), at: until.toISOString() };
  if (treatment.status === 'active') {
    return { ...treatment, pauses: pauses.map((one) => (one.resumed ? one : { ...one, resumed })) };
  }
  const opened = pauses.every((one) => one.resumed) ? [{ from: resumed.date, resumed: null }] : [];
  return { ...treatment, pauses: [...pauses, ...opened] };
}

function withPlanAsOf(until: Date, schedule: Schedule, old?: Schedule): Schedule {
  if (!old) return { ...schedule, ...newVersion(schedule, null, until), earlierVersions: [] };
  const startDate = changedAfter(until, schedule, 'days') ? schedule.startDate : old.startDate;
  const steps = schedule.steps.filter(({ from }) => from > startDate);
  const endDate = changedAfter(until, schedule, 'endDate')
    ? schedule.endDate && laterOf(schedule.endDate, laterOf(startDate, dateOf(until)))
    : old.endDate;
  const revised =
    changedAfter(until, schedule, PLAN) &&
    reviseVersions(old, { ...schedule, startDate, steps, endDate }, until);
  const { countsFrom, ...rest } = schedule;
  const unrevised = {
    ...versionsBy(old, '9999-12-31').at(-1),
    earlierVersions: old.earlierVersions,
  };
  return { ...rest, ...(revised || unrevised), endDate };
}

const statusSetAt = (dose: DoseEntry) =>
  changedAt(dose, (field) => field === 'status') || dose.createdAt;

/** A dose that drew on top of a count still has, although its time now lies before that count. */
function onTopOfCounts(dose: DoseEntry, supplies: readonly SupplyItem[]): DoseEntry {
  const draws = dose.draws.map((draw) => {
    const count = findById(supplies, draw.supplyId)?.countedAt;
    const isOnTop = count && draw.used > 0 && dose.at < count && count < statusSetAt(dose);
    return isOnTop ? { ...draw, despiteCount: count } : draw;
  });
  return { ...dose, draws };
}

/** Takes a correction back. What was changed since then applies from the latest true stamp. */
export function putForward(records: Collections, setBack: SetBack): Collections {
  const until = new Date(setBack.until);
  const since = new Set<string>();
  eachStamp(records, (stamp) => stamp >= setBack.at && stamp <= setBack.until && since.add(stamp));
  const pushed = new Map(
    [...since].sort().map((stamp, at) => [stamp, new Date(+until + 1 + at).toISOString()]),
  );
  const push: Restamp = (stamp, id) =>
    setBack.stamps[stampKeyOf(id, stamp)] ?? pushed.get(stamp) ?? stamp;
  const lists = restamped(records, push, {
    supplies: ({ id, stockedFrom }) => ({
      stockedFrom: setBack.stamps[stampKeyOf(id, stockedFrom)] ?? stockedFrom,
    }),
  });

  const asBefore = <Item extends Tracked>(
    list: readonly Item[],
    olds: readonly Item[],
    redo: (until: Date, record: Item, old?: Item) => Item,
  ) =>
    list.map((record) => {
      const old = findById(olds, record.id);
      if (record.updatedAt <= setBack.until) return old ?? record;
      return old || record.createdAt > setBack.until ? redo(until, record, old) : record;
    });
  const restored = {
    ...lists,
    treatments: asBefore(lists.treatments, setBack.treatments, withPausesAsOf),
    schedules: asBefore(lists.schedules, setBack.schedules, withPlanAsOf),
    doses: lists.doses.map((dose) =>
      statusSetAt(dose) > setBack.until ? onTopOfCounts(dose, lists.supplies) : dose,
    ),
  };
  return setBack.merged ? finish(recombine(restored)) : restored;
}
