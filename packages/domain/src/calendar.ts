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
export const instantOf = (date: LocalDate, time: LocalTime) => new Date(`${date}T${time}`);

/** Clocks never change at noon, so it stands safely for a whole day. */
export const noonOf = (date: LocalDate) => instantOf(date, '12:00');

/** A moment as a clock showed it, which reads the same after travel. */
export interface WallClock {
  date: LocalDate;
  time: LocalTime;
}

/** Minutes east of UTC in the current zone. Subtracting from zero avoids -0. */
export const utcOffsetAt = (instant: Date) => 0 - instant.getTimezoneOffset();

export function wallClockOf(instant: Date, utcOffset = utcOffsetAt(instant)): WallClock {
  const text = new Date(instant.getTime() + utcOffset * MINUTE_MS).toISOString();
  return { date: text.slice(0, 10), time: text.slice(11, 16) };
}

export const dateOf = (instant: Date | string): LocalDate => wallClockOf(new Date(instant)).date;

export const timeOf = (instant: Date | string): LocalTime => wallClockOf(new Date(instant)).time;

export const isAfterOnClock = (a: WallClock, b: WallClock) =>
  a.date === b.date ? a.time > b.time : a.date > b.date;

// Dates are counted on the UTC calendar, whose days are all as long, so no zone is ever consulted.
const dayNumberOf = (date: LocalDate) => Date.parse(date) / DAY_MS;
const dateAt = (dayNumber: number) => new Date(dayNumber * DAY_MS).toISOString().slice(0, 10);

export function shiftDate(date: LocalDate, days: number): LocalDate {
  if (days === 0) return date;
  // Most steps stay within the days that every month has, and those need no calendar.
  const day = Number(date.slice(8)) + days;
  if (day < 1 || day > 28) return dateAt(dayNumberOf(date) + days);
  return `${date.slice(0, 8)}${day < 10 ? '0' : ''}${day}`;
}

export const daysBetween = (from: LocalDate, to: LocalDate) => dayNumberOf(to) - dayNumberOf(from);

/** 0 is Sunday. */
export const weekdayOf = (date: LocalDate) => new Date(date).getUTCDay();

const monthNumberOf = (date: LocalDate) =>
  Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7)) - 1;

/** Counts months by their names: 31 January to 1 February is one. */
export const monthsBetween = (from: LocalDate, to: LocalDate) =>
  monthNumberOf(to) - monthNumberOf(from);

/** The same day of another month, or the last day of a shorter one. */
export function shiftMonths(date: LocalDate, months: number): LocalDate {
  const [year, month] = [Number(date.slice(0, 4)), Number(date.slice(5, 7)) - 1 + months];
  const sameDay = Date.UTC(year, month, Number(date.slice(8)));
  return dateAt(Math.min(sameDay, Date.UTC(year, month + 1, 0)) / DAY_MS);
}

export const laterOf = (a: string, b: string) => (a > b ? a : b);
export const earlierOf = (a: string, b: string) => (a < b ? a : b);

/** Every date from `from` through `to`. */
export function datesBetween(from: LocalDate, to: LocalDate): LocalDate[] {
  const dates: LocalDate[] = [];
  for (let date = from, left = daysBetween(from, to); left >= 0; left--) {
    dates.push(date);
    date = shiftDate(date, 1);
  }
  return dates;
}
