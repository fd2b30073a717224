import { coveredKeyOf } from '../cover/cover';
import { idsOfRecord } from '../edit-log';
import { dosesOf } from '../history/dose-index';
import { isScheduled, type DoseEntry, type ScheduledDose } from '../model/dose';
import type { Collections } from '../model/records';
import type { Schedule } from '../model/schedule';
import { recordedKeyOf, slotsOf } from '../patterns/slots';
import { isSame } from '../same';
import { groupBy } from '../sorted';
import { mapInSteps, stretch, type Work } from '../work';
import { areKeptApart } from '../cover/keep-apart';
import { combineById, combineGroups } from './combine';
import { shownAs } from './copies';
import { combineDoseCopies, combineDoseTwins } from './dose-entries';
import { areBothMeant, holdsJust, twinFinder, type Listing } from './twins';

type SchedulesById = ReadonlyMap<string, Schedule>;

/** A dose for a schedule that became one with another belongs to that one. */
function followingSchedule(dose: DoseEntry, schedules: SchedulesById): DoseEntry {
  if (!isScheduled(dose)) return dose;
  const { id: scheduleId, treatmentId } = schedules.get(dose.scheduleId) ?? {
    id: dose.scheduleId,
    treatmentId: dose.treatmentId,
  };
  const alongside = dose.occurrence.alongside.map((other) => ({
    ...other,
    scheduleId: schedules.get(other.scheduleId)?.id ?? other.scheduleId,
  }));
  const isInPlace =
    scheduleId === dose.scheduleId &&
    treatmentId === dose.treatmentId &&
    isSame(alongside, dose.occurrence.alongside);
  if (isInPlace) return dose;
  return shownAs(dose, { scheduleId, treatmentId, occurrence: { ...dose.occurrence, alongside } });
}

type Plans = Pick<Collections, 'treatments' | 'schedules'>;

/** Gives what a dose stands for: the occurrence that it would cover alone, or else its minute. */
function placeFinder({ treatments, schedules }: Plans, byId: SchedulesById) {
  const schedulesOf = groupBy(schedules, ({ treatmentId }) => treatmentId);
  const treatmentOf = new Map(treatments.map((treatment) => [treatment.id, treatment]));

  function coveredBy(dose: ScheduledDose) {
    const [schedule, treatment] = [byId.get(dose.scheduleId), treatmentOf.get(dose.treatmentId)];
    const { date, time } = dose.occurrence;
    const hasOwnSlot = schedule && slotsOf(schedule, date).some((slot) => slot.time === time);
    if (hasOwnSlot || !treatment) return recordedKeyOf(dose);
    const own = schedulesOf.get(treatment.id) ?? [];
    return coveredKeyOf({ treatment, schedules: own, doses: dosesOf([dose], treatment.id) }, dose);
  }

  return (dose: DoseEntry) =>
    isScheduled(dose)
      ? coveredBy(dose)
      : [dose.treatmentId, dose.at.slice(0, 16), dose.amount, dose.unit].join(' ');
}

/** One entry for each dose, whichever sides recorded it. */
export function* mergeDoses(
  copies: readonly DoseEntry[],
  plans: Plans,
  sides: readonly Listing<DoseEntry>[],
  sidePlans: readonly Listing<Schedule>[],
): Work<DoseEntry[]> {
  const schedules = new Map(
    plans.schedules.flatMap((one) => idsOfRecord(one).map((id) => [id, one] as const)),
  );
  const doses = yield* stretch(
    0,
    0.3,
    mapInSteps(combineById(copies, combineDoseCopies), (one) => followingSchedule(one, schedules)),
  );
  const twins = twinFinder(doses);
  twins.uniteBy(idsOfRecord);
  yield 0.4;
  twins.uniteBy((dose) => (isScheduled(dose) ? [recordedKeyOf(dose)] : []));

  // Nothing is new to such a side, so what it shows as one dose or two stays so.
  const whole = sides.filter(
    (side, at) => holdsJust(sidePlans[at], plans.schedules) && holdsJust(side, doses),
  );
  for (const side of whole) twins.uniteBy(({ id }) => [side.get(id)?.record.id ?? id]);
  if (whole.length > 0) return combineGroups(twins.groups(), combineDoseTwins);

  const placeOf = placeFinder(plans, schedules);
  const placed = mapInSteps(doses, (dose) => [dose, placeOf(dose)] as const, 20);
  const places = new Map(yield* stretch(0.5, 0.9, placed));
  // Scheduled doses say themselves that both were meant, unless version 1 recorded them.
  const lookAlike = (a: DoseEntry, b: DoseEntry) =>
    isScheduled(a) && isScheduled(b) ? !a.apartFrom || !b.apartFrom : placeOf(a) === placeOf(b);
  twins.uniteAlike(
    (dose) => [places.get(dose) ?? dose.id],
    (a, b) => areKeptApart(a, b) || areBothMeant(sides, [a, b], lookAlike),
  );
  yield 1;
  return combineGroups(twins.groups(), combineDoseTwins);
}
