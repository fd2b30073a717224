// What keeps a dose from being booked twice, or against the wrong occurrence.
import { dateOf, shiftDate, type LocalDate } from '../calendar';
import { futureProblem } from '../entry-time';
import { historyOf } from '../history/history';
import type { DoseEntry } from '../model/dose';
import type { Records } from '../model/records';
import type { Treatment } from '../model/treatment';
import { gapBeside } from '../occurrences/neighbours';
import { occurrencesOn, resolveDay, type Occurrence } from '../occurrences/occurrences';
import { isRecordable } from '../occurrences/search';
import { hasEnded, nextDateOf, previousDateOf } from '../patterns/versions';
import { entriesFrom } from '../sorted';

const distanceTo = (at: Date) => (other: { at: Date | string }) =>
  Math.abs(new Date(other.at).getTime() - at.getTime());

function nearestTo<Item extends { at: Date | string }>(at: Date, items: Item[]): Item | null {
  const distance = distanceTo(at);
  return items.sort((a, b) => distance(a) - distance(b))[0] ?? null;
}

/** A taken dose nearer to `at` than half the gap between this occurrence and the one before it. */
export function closeDoseTo(records: Records, occurrence: Occurrence, at: Date): DoseEntry | null {
  const history = historyOf(records, occurrence.treatment);
  // After a schedule that has ended, this is a first dose again, which goes by the gap after it.
  const running = history.schedules.filter((schedule) => !hasEnded(schedule, occurrence.date));
  const reach = gapBeside(history, occurrence, 'before', running) / 2;
  const [from, to] = [new Date(at.getTime() - reach + 1), new Date(at.getTime() + reach)];
  // Another schedule's dose of the same minute is meant to be taken with this one.
  const together = resolveDay(history, occurrence.date)
    .occurrences.filter(({ time }) => time === occurrence.time)
    .map(({ dose }) => dose?.id);
  const close = entriesFrom(history.doses.byTime, from, to).filter(
    ({ id, status }) => status === 'taken' && !together.includes(id),
  );
  return nearestTo(at, close);
}

/** The other unrecorded occurrence that a dose could be for, once the user has set another date. */
export function rivalOn(
  records: Records,
  occurrence: Occurrence,
  { date, at }: { date: LocalDate; at: Date },
): Occurrence | null {
  if (date === occurrence.date) return null;
  const rivals = occurrencesOn(historyOf(records, occurrence.treatment), date).filter(
    ({ scheduleId, dose }) => scheduleId === occurrence.scheduleId && !dose,
  );
  return nearestTo(at, rivals);
}

/**
 * The unrecorded occurrence that a one-off dose at `at` may really be for. With `dateOnly`, nobody
 * chose the time of day, so on another day than today it says nothing against that day's own doses.
 */
export function occurrenceToOffer(
  records: Records,
  treatment: Treatment,
  at: Date,
  now: Date,
  { dateOnly = false } = {},
): Occurrence | null {
  if (futureProblem(at, now)) return null;
  const history = historyOf(records, treatment);
  const day = dateOf(at);
  const candidates = history.schedules.flatMap((schedule) => {
    const [before, after] = [shiftDate(day, -1), shiftDate(day, 1)];
    const isNear = (one: Occurrence) =>
      one.date === day ||
      distanceTo(at)(one) <=
        gapBeside(history, one, at < one.at ? 'before' : 'after', [schedule]) / 2;
    return [previousDateOf(schedule, before), day, nextDateOf(schedule, after)]
      .flatMap((date) => (date ? occurrencesOn(history, date) : []))
      .filter((one) => one.scheduleId === schedule.id && !one.dose)
      .filter((one) => isNear(one) && isRecordable(records, one, now));
  });
  const preferred = candidates.filter(({ date }) => dateOnly && date === day && day < dateOf(now));
  return nearestTo(at, preferred) ?? nearestTo(at, candidates);
}
