import { DAY_MS, isAfterOnClock, shiftDate, type LocalDate } from '../calendar';
import type { TreatmentHistory } from '../history/history';
import type { Schedule } from '../model/schedule';
import { datesBackFrom, datesFrom, firstOf, hasEnded, previousDateOf } from '../patterns/versions';
import type { DoseAmount } from '../units';
import { resolveDay, type Occurrence } from './occurrences';

/** A date and the one beyond it, with one to spare for a waived day. */
const DATES_SEARCHED = 3;

function occurrencesOnDates(
  history: TreatmentHistory,
  schedules: readonly Schedule[],
  dates: Iterable<LocalDate>,
) {
  return firstOf(dates, DATES_SEARCHED)
    .sort()
    .flatMap((date) => resolveDay(history, date).occurrences)
    .filter(({ scheduleId }) => schedules.some(({ id }) => id === scheduleId));
}

/** The time to the occurrence on one side, or else to that on the other. A lone one counts a day. */
export function gapBeside(
  history: TreatmentHistory,
  occurrence: Occurrence,
  side: 'before' | 'after',
  schedules: readonly Schedule[],
): number {
  const before = () =>
    occurrencesOnDates(history, schedules, datesBackFrom(schedules, occurrence.date)).findLast(
      (other) => isAfterOnClock(occurrence, other),
    );
  const after = () =>
    occurrencesOnDates(history, schedules, datesFrom(schedules, occurrence.date)).find((other) =>
      isAfterOnClock(other, occurrence),
    );
  const neighbour = side === 'before' ? (before() ?? after()) : (after() ?? before());
  return neighbour ? Math.abs(neighbour.at.getTime() - occurrence.at.getTime()) : DAY_MS;
}

/** The schedule's occurrences on its date before, or else those of a schedule that it follows. */
function dayBefore(history: TreatmentHistory, { scheduleId, date }: Occurrence) {
  const upTo = shiftDate(date, -1);
  const own = history.schedules.filter(({ id }) => id === scheduleId);
  const schedules = own.some((schedule) => previousDateOf(schedule, upTo))
    ? own
    : history.schedules.filter((schedule) => hasEnded(schedule, date));
  const earlier = occurrencesOnDates(history, schedules, datesBackFrom(schedules, upTo));
  return earlier.filter((other) => other.date === earlier.at(-1)?.date);
}

/** For the first dose of a new amount, the amount that it was before. */
export function amountBefore(history: TreatmentHistory, occurrence: Occurrence): DoseAmount | null {
  const before = dayBefore(history, occurrence);
  const day = resolveDay(history, occurrence.date).occurrences.filter(
    ({ scheduleId }) => scheduleId === occurrence.scheduleId,
  );
  const changeAt = (one: Occurrence, index: number) => {
    const old = before.find(({ time }) => time === one.time) ?? before[index] ?? before.at(-1);
    return old && (old.amount !== one.amount || old.unit !== one.unit) ? old : null;
  };
  const index = day.findIndex(({ key }) => key === occurrence.key);
  const old = changeAt(occurrence, index);
  const alreadySaid = day
    .slice(0, index)
    .some(
      (one, at) => one.amount === occurrence.amount && changeAt(one, at)?.amount === old?.amount,
    );
  return old && !alreadySaid ? { amount: old.amount, unit: old.unit } : null;
}
