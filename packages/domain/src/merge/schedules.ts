import { changedAt, idsOfRecord } from '../edit-log';
import type { Schedule } from '../model/schedule';
import { regimenOf } from '../schedules/revise';
import { combineById, combineFields, combineGroups } from './combine';
import { copiesOf, inFixedOrder } from './copies';
import { combinePlans } from './plans';
import { areBothMeant, twinFinder, type Listing } from './twins';

export function combineSchedules(schedules: readonly Schedule[]): Schedule {
  const copies = schedules.flatMap(copiesOf).sort(inFixedOrder);
  return { ...combineFields(copies, [['endDate', 'uncut']]), ...combinePlans(copies) };
}

/** The first plan counts too, so that a later edit on one side does not part twins again. */
const plansOf = (schedule: Schedule) => [
  ...new Set(
    [schedule.earlierVersions[0] ?? schedule, schedule].map((version) =>
      JSON.stringify([schedule.treatmentId, regimenOf(version)]),
    ),
  ),
];

const keptItsEnd = (schedule: Schedule) => !changedAt(schedule, (field) => field === 'endDate');

const endApart = (a: Schedule, b: Schedule) => a.endDate !== b.endDate && [a, b].every(keptItsEnd);

const lookAlike = (a: Schedule, b: Schedule) =>
  !endApart(a, b) && plansOf(a).some((plan) => plansOf(b).includes(plan));

/** One schedule for each id, and one for those that both sides added alike. */
export function mergeSchedules(copies: readonly Schedule[], sides: readonly Listing<Schedule>[]) {
  const twins = twinFinder(combineById(copies, combineSchedules));
  twins.uniteBy(idsOfRecord);
  twins.uniteAlike(plansOf, (a, b) => endApart(a, b) || areBothMeant(sides, [a, b], lookAlike));
  return combineGroups(twins.groups(), combineSchedules);
}
