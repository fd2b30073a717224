import { dateOf, type LocalDate, type WallClock } from '../calendar';
import { instantOnClock } from '../entry-time';
import type { Records } from '../model/records';
import type { Occurrence } from '../occurrences/occurrences';
import { occurrenceToOffer, rivalOn } from './guards';

interface Answers {
  /** The date and time that the user has set, if any. */
  set: WallClock | undefined;
  /** The date that the form began with. Leaving that as it is raises no question. */
  dateAtFirst: LocalDate | undefined;
  /** The date of the dose that the user says it was, once asked. */
  doseDate: LocalDate;
}

/**
 * Which occurrences a recording is for. If the date that was set has unrecorded ones of its own,
 * `rival` is one of them, and the user must say which day's doses were meant. A treatment with none
 * on the day meant is left out, as null, so that its own day's dose stays open.
 */
export function whichDoses(
  records: Records,
  tapped: readonly Occurrence[],
  { set, dateAtFirst, doseDate }: Answers,
) {
  const moment = set && set.date !== dateAtFirst && { date: set.date, at: instantOnClock(set) };
  const rivals = tapped.map((one) => (moment ? rivalOn(records, one, moment) : null));
  const rival = rivals.find(Boolean) ?? null;
  return { rival, meant: rival?.date === doseDate ? rivals : tapped };
}

/** Another unrecorded dose of the day that lies nearer to `at`, in case the wrong row was tapped. */
export function nearerOpenDose(records: Records, occurrence: Occurrence, at: Date, now: Date) {
  const nearest = occurrenceToOffer(records, occurrence.treatment, at, now);
  const distanceOf = (one: Occurrence) => Math.abs(one.at.getTime() - at.getTime());
  return nearest?.date === dateOf(at) && distanceOf(nearest) < distanceOf(occurrence)
    ? nearest
    : null;
}
