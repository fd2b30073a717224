import { slotMeantBy } from '../cover/cover';
import { idsOfRecord } from '../edit-log';
import { dosesOf } from '../history/dose-index';
import { isScheduled, type DoseEntry, type ScheduledDose } from '../model/dose';
import type { Collections } from '../model/records';
import type { Schedule } from '../model/schedule';
import { recordedKeyOf, slotsOf } from '../patterns/slots';
import { isSame } from '../same';
import { groupBy } from '../sorted';
import { mapInSteps, stretch, type Work } from '../work';
import { areKeptApart, likenessOf } from '../cover/keep-apart';
import { combineById, combineGroups } from './combine';
import { shownAs } from './copies';
import { combineDoseCopies, combineDoseTwins } from './dose-entries';
import { makingWay } from './make-way';
import { areBothMeant, twinFinder, type Listing } from './twins';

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

/** Which of its day's times a dose was for, such as the first of two. That outlasts its schedule. */
function placeInItsDay({ treatmentId, occurrence }: ScheduledDose) {
  const times = [...occurrence.dayTimes, ...occurrence.alongside.map(({ time }) => time)].sort();
  return [treatmentId, occurrence.date, times.indexOf(occurrence.time), times.length].join(' ');
}

/** Gives what a dose stands for: the occurrence that it would cover alone, if there is one. */
function placeFinder({ treatments, schedules }: Plans, byId: SchedulesById) {
  const schedulesOf = groupBy(schedules, ({ treatmentId }) => treatmentId);
  const treatmentOf = new Map(treatments.map((treatment) => [treatment.id, treatment]));

  function coveredBy(dose: ScheduledDose) {
    const [schedule, treatment] = [byId.get(dose.scheduleId), treatmentOf.get(dose.treatmentId)];
    const { date, time } = dose.occurrence;
    const hasOwnSlot = schedule && slotsOf(schedule, date).some((slot) => slot.time === time);
    if (hasOwnSlot || !treatment) return recordedKeyOf(dose);
    const own = schedulesOf.get(treatment.id) ?? [];
    const alone = { treatment, schedules: own, doses: dosesOf([dose], treatment.id) };
    return slotMeantBy(alone, dose)?.key ?? placeInItsDay(dose);
  }

  return (dose: DoseEntry) => (isScheduled(dose) ? coveredBy(dose) : likenessOf(dose));
}

/** One entry for each dose, whichever sides recorded it. */
export function* mergeDoses(
  copies: readonly DoseEntry[],
  plans: Plans,
  sides: readonly Listing<DoseEntry>[],
): Work<DoseEntry[]> {
  const schedules = new Map(
    plans.schedules.flatMap((one) => idsOfRecord(one).map((id) => [id, one] as const)),
  );
  const combined = makingWay(combineById(copies, combineDoseCopies));
  const doses = yield* stretch(
    0,
    0.3,
    mapInSteps(combined, (one) => followingSchedule(one, schedules)),
  );
  const twins = twinFinder(doses);
  twins.uniteBy(idsOfRecord);
  yield 0.4;
  twins.uniteBy((dose) => (isScheduled(dose) ? [recordedKeyOf(dose)] : []));

  const placeOf = placeFinder(plans, schedules);
  const placed = mapInSteps(doses, (dose) => [dose, placeOf(dose)] as const, 20);
  const places = new Map(yield* stretch(0.5, 0.9, placed));
  // Doses say themselves that both were meant, unless version 1 recorded them.
  const lookAlike = (a: DoseEntry, b: DoseEntry) =>
    (!a.apartFrom || !b.apartFrom) &&
    ((isScheduled(a) && isScheduled(b)) || placeOf(a) === placeOf(b));
  twins.uniteAlike(
    (dose) => [places.get(dose) ?? dose.id],
    (a, b) => areKeptApart(a, b) || areBothMeant(sides, [a, b], lookAlike),
  );
  yield 1;
  return combineGroups(twins.groups(), combineDoseTwins);
}
