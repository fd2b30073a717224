import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';

/** A calendar date, "2027-01-04". It belongs to no zone, and dates compare as text. */
export type LocalDate = string;
/** A wall-clock time, "08:00". */
export type LocalTime = string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const minutesOf = (time: LocalTime) =>
  Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));

/**
 * The instant of a wall-clock time in the current zone. A time that the clocks skip falls just
 * after the gap, and one that they repeat is its first passing.
 */
export function instantOf(date: LocalDate, time: LocalTime): Date {
  const [year, month, day] = date.split('-');
  return new Date(Number(year), Number(month) - 1, Number(day), 0, minutesOf(time));
}

/** Clocks never change at noon, so it stands safely for a whole day. */
export const noonOf = (date: LocalDate) => instantOf(date, '12:00');

export const dateOf = (instant: Date | string): LocalDate =>
  formatISO(new Date(instant), { representation: 'date' });

export const timeOf = (instant: Date | string): LocalTime =>
  formatISO(new Date(instant), { representation: 'time' }).slice(0, 5);

/** A moment as the local clock showed it, which reads the same after travel. */
export interface WallClock {
  date: LocalDate;
  time: LocalTime;
}

export const wallClockOf = (instant: Date): WallClock => ({
  date: dateOf(instant),
  time: timeOf(instant),
});

export const isAfterOnClock = (a: WallClock, b: WallClock) =>
  a.date === b.date ? a.time > b.time : a.date > b.date;

export const shiftDate = (date: LocalDate, days: number) => dateOf(addDays(noonOf(date), days));

export const daysBetween = (from: LocalDate, to: LocalDate) =>
  differenceInCalendarDays(noonOf(to), noonOf(from));

/** 0 is Sunday. */
export const weekdayOf = (date: LocalDate) => noonOf(date).getDay();

export const laterOf = (a: string, b: string) => (a > b ? a : b);

/** Every date from `from` through `to`. */
export function datesBetween(from: LocalDate, to: LocalDate): LocalDate[] {
  const first = noonOf(from);
  return Array.from({ length: daysBetween(from, to) + 1 }, (_, day) => dateOf(addDays(first, day)));
}
