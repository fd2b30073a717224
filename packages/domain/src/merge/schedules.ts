import { apartFromAll, changedAt, idsOfRecord, namesAsApart } from '../edit-log';
import type { Schedule } from '../model/schedule';
import { plansOf, shareAPlan } from '../schedules/keep-apart';
import { combineById, combineFields, combineGroups } from './combine';
import { copiesOf, inFixedOrder } from './copies';
import { combinePlans } from './plans';
import { areBothMeant, twinFinder, type Listing } from './twins';

export function combineSchedules(schedules: readonly Schedule[]): Schedule {
  const copies = schedules.flatMap(copiesOf).sort(inFixedOrder);
  return {
    ...combineFields(copies, [['endDate', 'uncut']]),
    ...combinePlans(copies),
    ...apartFromAll(copies),
  };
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
    (a, b) =>
      endApart(a, b) ||
      namesAsApart(a, b) ||
      namesAsApart(b, a) ||
      areBothMeant(sides, [a, b], lookAlike),
  );
  return combineGroups(twins.groups(), combineSchedules);
}
