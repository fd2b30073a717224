// Which supplies are worth a warning away from their own screen.
import { daysBetween, type LocalDate } from '../calendar';
import { historyOf } from '../history/history';
import { findById, type Records } from '../model/records';
import type { SupplyItem } from '../model/supply';
import { nextUnrecorded } from '../occurrences/search';
import { hasEnded } from '../patterns/versions';
import { forecastOf } from './forecast';
import { lastUsableDay, stockLevel, suppliesOf } from './levels';

const USE_BY_NOTICE_DAYS = 3;

/** An archived treatment needs no supplies. */
const suppliesInUse = (records: Records) =>
  records.supplies.filter(
    ({ treatmentId }) => findById(records.treatments, treatmentId)?.status !== 'archived',
  );

/** The history of a supply's treatment, if its schedules all have an end and it has no other use. */
function courseOf(records: Records, { treatmentId }: SupplyItem) {
  const treatment = findById(records.treatments, treatmentId);
  if (!treatment || treatment.asNeeded) return null;
  const history = historyOf(records, treatment);
  const { schedules } = history;
  return schedules.length > 0 && schedules.every(({ endDate }) => endDate) ? history : null;
}

/** A course is over once its last dose is recorded, or its last day has passed. */
function isCourseOver(records: Records, supply: SupplyItem, today: LocalDate) {
  const course = courseOf(records, supply);
  if (!course) return false;
  return course.treatment.status === 'paused'
    ? course.schedules.every((schedule) => hasEnded(schedule, today))
    : !nextUnrecorded(course, today);
}

/** Spares are not needed while everything that doses draw on lasts. */
function lastsTheCourse(records: Records, supply: SupplyItem, today: LocalDate) {
  const drawnOn = (
    supply.perDoseUse > 0 ? [supply] : suppliesOf(records, supply.treatmentId)
  ).filter(({ perDoseUse }) => perDoseUse > 0);
  return (
    courseOf(records, supply) !== null &&
    drawnOn.length > 0 &&
    drawnOn.every((one) => forecastOf(records, one, today)?.limit === 'course')
  );
}

/** The low supplies of which more will be needed. */
export const lowSupplies = (records: Records, today: LocalDate) =>
  suppliesInUse(records).filter(
    (supply) =>
      stockLevel(records, supply, today) !== 'enough' &&
      !isCourseOver(records, supply, today) &&
      !lastsTheCourse(records, supply, today),
  );

/** The supplies with stock left whose use-by date is at most three days off, or has passed. */
export const suppliesNearUseBy = (records: Records, today: LocalDate) =>
  suppliesInUse(records).flatMap((supply) => {
    const useBy = supply.quantity > 0 && lastUsableDay(supply);
    return useBy && daysBetween(today, useBy) <= USE_BY_NOTICE_DAYS ? [{ supply, useBy }] : [];
  });

/** Those of them on which doses are still to draw. */
export const neededNearUseBy = (records: Records, today: LocalDate) =>
  suppliesNearUseBy(records, today).filter(({ supply }) => !isCourseOver(records, supply, today));
