import {
  daysBetween,
  laterOf,
  monthsBetween,
  shiftDate,
  shiftMonths,
  weekdayOf,
  type LocalDate,
} from '../calendar';
import type { Regimen } from '../model/schedule';

const AVERAGE_MONTH_DAYS = 365.25 / 12;

/** How a pattern repeats. Its searches take a date that is not before the start date. */
interface Rhythm {
  /** How many days it takes to repeat, and how many of those have doses. */
  periodDays: number;
  doseDays: number;
  firstFrom(date: LocalDate): LocalDate;
  /** It may fall before the start date. */
  lastUpTo(date: LocalDate): LocalDate;
}

function runOfDays(startDate: LocalDate, doseDays: number, periodDays: number): Rhythm {
  const dayInPeriod = (date: LocalDate) =>
    periodDays === 1 ? 0 : daysBetween(startDate, date) % periodDays;
  return {
    periodDays,
    doseDays,
    firstFrom(date) {
      const day = dayInPeriod(date);
      return day < doseDays ? date : shiftDate(date, periodDays - day);
    },
    lastUpTo: (date) => shiftDate(date, Math.min(0, doseDays - 1 - dayInPeriod(date))),
  };
}

function onWeekdays(weekdays: readonly number[]): Rhythm {
  const nearest = (date: LocalDate, direction: 1 | -1) => {
    const own = weekdayOf(date);
    const distances = weekdays.map((weekday) => (direction * (weekday - own) + 7) % 7);
    return shiftDate(date, direction * Math.min(...distances));
  };
  return {
    periodDays: 7,
    doseDays: weekdays.length,
    firstFrom: (date) => nearest(date, 1),
    lastUpTo: (date) => nearest(date, -1),
  };
}

function everyMonths(startDate: LocalDate, months: number): Rhythm {
  // Always counted from the start date, so that a short month does not hold the day back.
  const nth = (period: number) => shiftMonths(startDate, period * months);
  const periodOf = (date: LocalDate) => Math.floor(monthsBetween(startDate, date) / months);
  return {
    periodDays: months * AVERAGE_MONTH_DAYS,
    doseDays: 1,
    firstFrom: (date) => nth(periodOf(date) + (nth(periodOf(date)) < date ? 1 : 0)),
    lastUpTo: (date) => nth(periodOf(date) - (nth(periodOf(date)) > date ? 1 : 0)),
  };
}

function buildRhythm(regimen: Regimen): Rhythm {
  const { startDate } = regimen;
  switch (regimen.pattern) {
    case 'daily':
      return runOfDays(startDate, 1, 1);
    case 'weekdays':
      return onWeekdays(regimen.weekdays);
    case 'everyNDays':
      return runOfDays(startDate, 1, regimen.intervalDays ?? 1);
    case 'weekly':
      return runOfDays(startDate, 1, 7);
    case 'monthly':
      return everyMonths(startDate, regimen.intervalMonths ?? 1);
    case 'cycle': {
      const { onDays, offDays } = regimen.cycle ?? { onDays: 1, offDays: 0 };
      return runOfDays(startDate, onDays, onDays + offDays);
    }
  }
}

const rhythms = new WeakMap<Regimen, Rhythm>();

function rhythmOf(regimen: Regimen): Rhythm {
  let rhythm = rhythms.get(regimen);
  if (!rhythm) rhythms.set(regimen, (rhythm = buildRhythm(regimen)));
  return rhythm;
}

/** How many days the pattern takes to repeat, on average, and how many of those have doses. */
export function frequencyOf(regimen: Regimen) {
  const { periodDays, doseDays } = rhythmOf(regimen);
  return { periodDays, doseDays };
}

export const firstDateFrom = (regimen: Regimen, from: LocalDate): LocalDate =>
  rhythmOf(regimen).firstFrom(laterOf(from, regimen.startDate));

export function lastDateUpTo(regimen: Regimen, upTo: LocalDate): LocalDate | null {
  if (upTo < regimen.startDate) return null;
  const date = rhythmOf(regimen).lastUpTo(upTo);
  return date < regimen.startDate ? null : date;
}

export const fallsOn = (regimen: Regimen, date: LocalDate) => firstDateFrom(regimen, date) === date;
