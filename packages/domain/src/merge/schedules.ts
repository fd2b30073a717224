import { apartFromAll, areNamedApart, changedAt, idsOfRecord } from '../edit-log';
import type { Schedule } from '../model/schedule';
import { hasEnded } from '../patterns/versions';
import { plansOf, shareAPlan } from '../schedules/keep-apart';
import { combineById, combineFields, combineGroups, lastToChange } from './combine';
import { copiesOf, inFixedOrder } from './copies';
import { combinePlans } from './plans';
import { areBothMeant, twinFinder, type Listing } from './twins';

const END = ['endDate', 'uncut'] as const;

/** If one side moved the start past the end that another set, the later of the two edits stands. */
function settleSpan(combined: Schedule, copies: readonly Schedule[]): Partial<Schedule> {
  if (!hasEnded(combined, combined.startDate)) return {};
  const fittingEnd = copies.filter((copy) => !hasEnded(combined, copy.startDate));
  const fittingStart = copies.filter((copy) => !hasEnded(copy, combined.startDate));
  // Version 1 could end a schedule before its start on one device.
  if (fittingEnd.length === 0 || fittingStart.length === 0) return {};
  const endedLast = fittingEnd.includes(lastToChange(copies, [...END, 'days']));
  // An end that makes way for a replacement stands in any case, or doses would double.
  if (endedLast || combined.uncut) return combinePlans(fittingEnd);
  const { endDate, uncut } = lastToChange(fittingStart, END);
  return { endDate, uncut };
}

export function combineSchedules(schedules: readonly Schedule[]): Schedule {
  const copies = schedules.flatMap(copiesOf).sort(inFixedOrder);
  const combined = {
    ...combineFields(copies, [END]),
    ...combinePlans(copies),
    ...apartFromAll(copies),
  };
  return { ...combined, ...settleSpan(combined, copies) };
}

const keptItsEnd = (schedule: Schedule) => !changedAt(schedule, (field) => field === 'endDate');

const endApart = (a: Schedule, b: Schedule) => a.endDate !== b.endDate && [a, b].every(keptItsEnd);

/** Schedules say themselves that both were meant, unless version 1 last saved them. */
const lookAlike = (a: Schedule, b: Schedule) =>
  !a.apartFrom && !b.apartFrom && !endApart(a, b) && shareAPlan(a, b);

/** One schedule for each id, and one for those that both sides added alike. */
export function mergeSchedules(copies: readonly Schedule[], sides: readonly Listing<Schedule>[]) {
  const twins = twinFinder(combineById(copies, combineSchedules));
  twins.uniteBy(idsOfRecord);
  twins.uniteAlike(
    plansOf,
    (a, b) => endApart(a, b) || areNamedApart(a, b) || areBothMeant(sides, [a, b], lookAlike),
  );
  return combineGroups(twins.groups(), combineSchedules);
}
