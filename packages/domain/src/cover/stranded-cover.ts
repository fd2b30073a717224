import { daysBetween, shiftDate, type LocalDate } from '../calendar';
import { clockOf } from '../entry-time';
import { perHistory, type TreatmentHistory } from '../history/history';
import type { ScheduledDose } from '../model/dose';
import { findById } from '../model/records';
import type { Schedule, ScheduleVersion } from '../model/schedule';
import { fallsOn } from '../patterns/pattern';
import type { Slot } from '../patterns/slots';
import { datesFrom, firstOf, versionOn, versionsOf } from '../patterns/versions';
import { sharedStart } from '../sorted';
import { asOf } from './displaced-doses';
import { earlyCover, type EarlyCover } from './early-cover';
import { coverSameDay } from './same-day-cover';

const knownFrom = (version: ScheduleVersion) => version.effectiveFrom ?? version.saved.date;

const hasDaysOff = (version: ScheduleVersion) =>
  version.pattern !== 'daily' || version.startDate > shiftDate(knownFrom(version), 1);

/** Its day had left the plan before it came, so the device that recorded it had not seen that. */
function isStranded(schedules: readonly Schedule[], dose: ScheduledDose) {
  const schedule = findById(schedules, dose.scheduleId);
  if (!schedule || dose.status !== 'taken') return false;
  const { date, recordedOn } = dose.occurrence;
  const version = versionOn(schedule, date);
  const from = knownFrom(version);
  return from < date && from < recordedOn && !fallsOn(version, date) && clockOf(dose).date >= date;
}

type Doses = readonly ScheduledDose[];
const lastSearches = new WeakMap<readonly Schedule[], { among: Doses; found: Doses }>();

/** After a save, only the doses that it changed are looked at. */
function strandedDoses({ schedules, doses: { byOccurrence: among } }: TreatmentHistory) {
  // Most doses are daily ones, which a launch then need not look at.
  if (!schedules.flatMap(versionsOf).some(hasDaysOff)) return [];
  const last = lastSearches.get(schedules) ?? { among: [], found: [] };
  const known = sharedStart(last.among, among);
  const changed = new Set(last.among.slice(known));
  const found = [
    ...last.found.filter((dose) => !changed.has(dose)),
    ...among.slice(known).filter((dose) => isStranded(schedules, dose)),
  ];
  lastSearches.set(schedules, { among, found });
  return found;
}

const daysApart = (a: LocalDate, b: LocalDate) => Math.abs(daysBetween(a, b));

/** The schedule's dates within half a period of a day, nearest first. */
function datesNear(schedule: Schedule, day: LocalDate) {
  const [next, following] = firstOf(datesFrom([schedule], day), 2);
  if (!next) return [];
  const reach = Math.floor(daysApart(following ?? day, next) / (following ? 2 : 1));
  return firstOf(datesFrom([schedule], shiftDate(day, -reach)), 3)
    .filter((date) => daysApart(date, day) <= reach)
    .sort((a, b) => daysApart(a, day) - daysApart(b, day));
}

/** A dose taken for a day that another device had removed covers the nearest open occurrence. */
export const strandedCover = perHistory<void, EarlyCover>((history) => {
  const doseByKey = new Map<string, ScheduledDose>();
  const slotByDoseId = new Map<string, Slot>();
  const early = earlyCover(history);
  const isOpen = ({ dose, key }: Slot) => !dose && !doseByKey.has(key) && !early.doseByKey.has(key);

  for (const dose of strandedDoses(history)) {
    const { date } = dose.occurrence;
    const schedule = findById(history.schedules, dose.scheduleId);
    if (!schedule || early.slotByDoseId.has(dose.id)) continue;
    if (!coverSameDay(history, date).otherDoses.includes(dose)) continue;
    const slot = datesNear(asOf(schedule, date), clockOf(dose).date)
      .flatMap((near) => coverSameDay(history, near).slots)
      .find((one) => one.scheduleId === schedule.id && isOpen(one));
    if (!slot) continue;
    doseByKey.set(slot.key, dose);
    slotByDoseId.set(dose.id, { ...slot, dose });
  }
  return { doseByKey, slotByDoseId };
});
