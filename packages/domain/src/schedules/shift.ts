import { daysBetween, earlierOf, laterOf, shiftDate, type LocalDate } from '../calendar';
import type { Regimen, Schedule } from '../model/schedule';
import { amountsOn } from '../patterns/amounts';
import { firstDateFrom } from '../patterns/pattern';
import { hasEnded } from '../patterns/versions';

/** The plan from one of its dates on, with its steps and its end, shifted by some days. */
export function shifted(schedule: Schedule, ownDate: LocalDate, days: number): Schedule {
  const { amount, amountAt } = amountsOn(schedule, ownDate);
  const moved = { ...schedule, amount, amountAt, startDate: shiftDate(ownDate, days) };

  // Months differ in length, so a shifted date is held between the same two doses as before.
  function shift(date: LocalDate): LocalDate {
    if (schedule.pattern !== 'monthly') return shiftDate(date, days);
    const after = (plan: Regimen, dose: LocalDate) => firstDateFrom(plan, shiftDate(dose, 1));
    let [was, is] = [ownDate, moved.startDate];
    while (after(schedule, was) < date) [was, is] = [after(schedule, was), after(moved, is)];
    return earlierOf(laterOf(shiftDate(date, days), shiftDate(is, 1)), after(moved, is));
  }
  const steps = schedule.steps
    .filter(({ from }) => from > ownDate)
    .map((step) => ({ ...step, from: shift(step.from) }))
    .filter(({ from }, index, all) => from !== all[index + 1]?.from);
  const endDate = schedule.endDate && shiftDate(shift(shiftDate(schedule.endDate, 1)), -1);
  return { ...moved, steps, endDate };
}

/**
 * The schedules that take over from a shifted one, in turn, each shifted to begin as that one ends.
 * Null if one cannot follow, and would be run into.
 */
export function shiftedFollowers(
  was: Schedule,
  { endDate }: Schedule,
  schedules: readonly Schedule[],
): Schedule[] | null {
  if (!was.endDate || !endDate) return [];
  const days = daysBetween(was.endDate, endDate);
  const handover = shiftDate(was.endDate, 1);
  const followers: Schedule[] = [];
  for (const later of schedules.filter(({ startDate }) => hasEnded(was, startDate))) {
    // Named weekdays do not count from the start date, so they cannot be shifted.
    if (later.startDate === handover && later.pattern !== 'weekdays') {
      const moved = shifted(later, later.startDate, days);
      const rest = shiftedFollowers(later, moved, schedules);
      if (!rest) return null;
      followers.push(moved, ...rest);
    }
  }
  const isRunInto = ({ id, startDate }: Schedule) =>
    handover <= startDate && startDate <= endDate && !followers.some((one) => one.id === id);
  return schedules.some(isRunInto) ? null : followers;
}
