import { daysBetween, shiftDate, type LocalDate } from '../calendar';
import { historyOf, type TreatmentHistory } from '../history/history';
import { findById, type Records } from '../model/records';
import type { Schedule } from '../model/schedule';
import type { SupplyItem } from '../model/supply';
import type { Occurrence } from '../occurrences/occurrences';
import { openFrom } from '../occurrences/search';
import { amountAtTime, amountsOn } from '../patterns/amounts';
import { frequencyOf } from '../patterns/pattern';
import { hasEnded, nextDateOf } from '../patterns/versions';
import { exact, sum } from '../units';
import { lastUsableDay } from './levels';
import { stockNeeded } from './rate';
import { isEnoughFor, takenFrom } from './stock-rules';

/** The walk goes no further than this, however large the stock. */
const HORIZON_DAYS = 730;
const FOR_EVER = '9999-12-31';

export interface Forecast {
  /** How many doses the stock covers, and the date of the last. */
  doses: number;
  through: LocalDate | null;
  /** What ends the walk: the stock, its use-by date, the schedules, or two years having passed. */
  limit: 'stock' | 'useBy' | 'course' | 'horizon';
  /** Null if the stock outlasts the course, or outlasts the walk at a changing rate. */
  daysLeft: number | null;
}

/** Rounds off binary noise first, so that 0.3 at 0.1 a day is 3 days and not 2. */
export const wholeDays = (quantity: number, dailyUse: number) =>
  Math.floor(Number((quantity / dailyUse).toPrecision(13)));

function dailyUseOf(supply: SupplyItem, schedule: Schedule, today: LocalDate) {
  const amounts = amountsOn(schedule, today);
  const { periodDays, doseDays } = frequencyOf(schedule);
  const uses = schedule.times.map((time) =>
    stockNeeded(supply, { amount: amountAtTime(amounts, time), unit: schedule.unit }),
  );
  return (sum(uses) * doseDays) / periodDays;
}

/** A Thursday schedule that starts in a Monday one's first week is part of one steady rate. */
function startsWithinAPeriod(schedule: Schedule, today: LocalDate) {
  const { periodDays, doseDays } = frequencyOf(schedule);
  return daysBetween(today, schedule.startDate) < (doseDays === 1 ? periodDays : 1);
}

/** The spec's formula, if one steady rate lies ahead up to a date. */
function steadyDaysLeft(
  supply: SupplyItem,
  schedules: readonly Schedule[],
  today: LocalDate,
  until: LocalDate,
): number | null {
  const ahead = schedules.filter((one) => nextDateOf(one, today) && one.startDate <= until);
  const isSteady = (schedule: Schedule) =>
    schedule.pattern !== 'cycle' &&
    startsWithinAPeriod(schedule, today) &&
    !hasEnded(schedule, until) &&
    !schedule.steps.some(({ from }) => from > today && from <= until);
  const hasBegun = ahead.some(({ startDate }) => startDate <= today);
  const dailyUse = sum(ahead.map((schedule) => dailyUseOf(supply, schedule, today)));
  if (dailyUse === 0 || !hasBegun || !ahead.every(isSteady)) return null;
  // A use such as a third was rounded, and three of them are still one whole.
  return wholeDays(supply.quantity + Math.min(0.000005, dailyUse / 100), dailyUse);
}

function walk(history: TreatmentHistory, supply: SupplyItem, today: LocalDate) {
  const [useBy, horizon] = [lastUsableDay(supply), shiftDate(today, HORIZON_DAYS)];
  let { quantity } = supply;
  let doses = 0;
  let through: LocalDate | null = null;
  const stop = (limit: Forecast['limit'], uncovered?: Occurrence) => ({
    doses,
    through,
    limit,
    uncovered,
  });

  for (const occurrence of openFrom(history, today)) {
    const needed = stockNeeded(supply, occurrence);
    if (!isEnoughFor(needed, quantity)) return stop('stock', occurrence);
    if (useBy && occurrence.date > useBy) return stop('useBy', occurrence);
    if (occurrence.date > horizon && doses > 0) return stop('horizon', occurrence);
    quantity = exact(quantity - takenFrom(quantity, needed));
    doses++;
    through = occurrence.date;
  }
  return stop('course');
}

/** Walks the open occurrences from today on. Null with none, or for a supply that doses leave alone. */
export function forecastOf(
  records: Records,
  supply: SupplyItem,
  today: LocalDate,
): Forecast | null {
  const treatment = findById(records.treatments, supply.treatmentId);
  if (!treatment || supply.perDoseUse === 0) return null;
  const history = historyOf(records, treatment);
  const { uncovered, ...reach } = walk(history, supply, today);
  if (!uncovered) return reach.doses > 0 ? { ...reach, daysLeft: null } : null;
  if (reach.doses === 0) return { ...reach, daysLeft: 0 };

  const walked = daysBetween(today, uncovered.date);
  if (reach.limit === 'useBy') return { ...reach, daysLeft: walked };
  // Past the horizon nothing was walked, so the rate must never change or end.
  const [until, unsteady] = reach.limit === 'horizon' ? [FOR_EVER, null] : [uncovered.date, walked];
  return {
    ...reach,
    daysLeft: steadyDaysLeft(supply, history.schedules, today, until) ?? unsteady,
  };
}
