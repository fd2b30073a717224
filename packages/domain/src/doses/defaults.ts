// What a form for recording starts with.
import { dateOf, instantOf, timeOf, type LocalDate, type WallClock } from '../calendar';
import { lastTakenDose } from '../history/lookups';
import { COMMON_DOSE_UNITS, type DoseUnit } from '../model/fields';
import type { Records } from '../model/records';
import type { Treatment } from '../model/treatment';
import { isPastDue, type Occurrence } from '../occurrences/occurrences';

/** For a missed dose of an earlier day, "now" is no safe guess, so the user chooses the time. */
export const needsTimeChosen = ({ date, time }: WallClock, now: Date) =>
  date < dateOf(now) && isPastDue({ at: instantOf(date, time) }, now);

/** When an unrecorded row's dose would most likely be said to have been taken. */
export const likelyTimeOf = (occurrence: Occurrence, now: Date) =>
  occurrence.at > now || needsTimeChosen(occurrence, now) ? occurrence.at : now;

/** The amount and unit of the treatment's latest taken dose. */
export function oneOffAmount(records: Records, treatment: Treatment) {
  const last = lastTakenDose(records, treatment.id);
  return { amount: last?.amount ?? null, unit: (last ?? treatment).unit };
}

/** A one-off dose starts on the day that Today is showing. Null stands for the instant of saving. */
export const oneOffTime = (shown: LocalDate | undefined, now: Date): WallClock | null =>
  shown && shown < dateOf(now) ? { date: shown, time: timeOf(now) } : null;

const MORE_UNITS: Record<Treatment['form'], DoseUnit[]> = {
  injection: [],
  tablet: [],
  capsule: ['capsule'],
  topical: ['patch', 'pump', 'g'],
  liquid: ['drop'],
  other: ['capsule', 'patch', 'pump', 'drop', 'g'],
};

/** The spec's five, those that fit the treatment's form, and the one already chosen. */
export const doseUnitsFor = (
  form: Treatment['form'] | undefined,
  chosen?: DoseUnit,
): DoseUnit[] => [
  ...new Set([
    ...COMMON_DOSE_UNITS,
    ...(form ? MORE_UNITS[form] : []),
    ...(chosen ? [chosen] : []),
  ]),
];

export const takesSites = (form: Treatment['form'] | undefined): form is 'injection' | 'topical' =>
  form === 'injection' || form === 'topical';
