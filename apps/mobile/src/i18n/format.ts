import {
  clockOf,
  DAY_MS,
  daysBetween,
  HOUR_MS,
  isFromElsewhere,
  MINUTE_MS,
  shiftDate,
  writeNumber,
  type DoseAmount,
  type DoseUnit,
  type EntryTime,
  type LocalDate,
  type LocalTime,
  type WallClock,
} from '@treatment-log/domain';

import { t } from '.';
import { decimalMark, firstWeekday, uses24HourClock, writerOf } from './locale';

export { decimalMark, firstWeekday, uses24HourClock };

export const showNumber = (value: number) => writeNumber(value, decimalMark);

/** For a field, which is empty without a value. */
export const numberText = (value: number | null | undefined) =>
  typeof value === 'number' ? showNumber(value) : '';

export const showSigned = (value: number) =>
  `${value < 0 ? '−' : value > 0 ? '+' : ''}${showNumber(Math.abs(value))}`;

export const showUnit = (unit: DoseUnit, count: number) => t(`units.${unit}`, { count });

export const showAmount = ({ amount, unit }: DoseAmount) =>
  `${showNumber(amount)} ${showUnit(unit, amount)}`;

/** Joins the parts of a caption, leaving out the empty ones. */
export const dotted = (...parts: (string | false | null | undefined)[]) =>
  parts.filter(Boolean).join(' · ');

export const asLines = (...lines: (string | false | null)[]) => lines.filter(Boolean).join('\n');

/** Joins the parts of an accessible name. */
export const spoken = (...parts: (string | false | null | undefined)[]) =>
  parts.filter(Boolean).join(', ');

function dateStyle(options: Intl.DateTimeFormatOptions) {
  return { thisYear: writerOf(options), withYear: writerOf({ ...options, year: 'numeric' }) };
}

const DATE_STYLES = {
  short: dateStyle({ day: 'numeric', month: 'short' }),
  weekday: dateStyle({ weekday: 'short', day: 'numeric', month: 'short' }),
  long: dateStyle({ weekday: 'long', day: 'numeric', month: 'long' }),
};

/** The year is named unless it is this one. */
export function showDate(date: LocalDate, style: keyof typeof DATE_STYLES = 'weekday') {
  const isThisYear = Number(date.slice(0, 4)) === new Date().getFullYear();
  return DATE_STYLES[style][isThisYear ? 'thisYear' : 'withYear'](date);
}

export const showFullDate = writerOf({ day: 'numeric', month: 'long', year: 'numeric' });

export const showMonth = writerOf({ month: 'long', year: 'numeric' });

const A_SUNDAY = '2024-01-07';
const WEEKDAY_WIDTHS = {
  narrow: writerOf({ weekday: 'narrow' }),
  short: writerOf({ weekday: 'short' }),
  long: writerOf({ weekday: 'long' }),
};

/** 0 is Sunday. */
export const showWeekday = (weekday: number, width: keyof typeof WEEKDAY_WIDTHS = 'short') =>
  WEEKDAY_WIDTHS[width](shiftDate(A_SUNDAY, weekday));

/** In the order in which the device's calendar shows them. */
export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6].map((place) => (firstWeekday + place) % 7);

const writeTime = writerOf({
  hour: uses24HourClock ? '2-digit' : 'numeric',
  minute: '2-digit',
  hourCycle: uses24HourClock ? 'h23' : 'h12',
});

/** Keeps words on one line. */
export const unbroken = (text: string) => text.replace(/\s/g, '\u00a0');

export const showTime = (time: LocalTime) => writeTime(`${A_SUNDAY}T${time}Z`).replace(/\s/g, ' ');

const NEARBY_DAYS = ['yesterday', 'today', 'tomorrow'] as const;

/** `today` comes from `useToday`, so that the words move on at midnight. */
export function showDay(date: LocalDate, today: LocalDate) {
  const nearby = NEARBY_DAYS[daysBetween(today, date) + 1];
  return nearby ? t(`common.${nearby}`) : showDate(date);
}

export function showDayTime({ date, time }: WallClock, today: LocalDate) {
  const day = showDay(date, today);
  // "Jan 11 8:00" would read as one number.
  return `${day}${/\d$/.test(day) ? ',' : ''} ${showTime(time)}`;
}

/** "UTC−5", "UTC+5:30". */
export function showUtcOffset(minutes: number) {
  const [hours, rest] = [Math.floor(Math.abs(minutes) / 60), Math.abs(minutes) % 60];
  return `UTC${minutes < 0 ? '−' : '+'}${hours}${rest ? `:${rest}` : ''}`;
}

/** The time where the entry was made, marked if that is elsewhere. `dayShown` goes without saying. */
export function showEntryTime(entry: EntryTime, today: LocalDate, dayShown?: LocalDate) {
  const clock = clockOf(entry);
  const time = clock.date === dayShown ? showTime(clock.time) : showDayTime(clock, today);
  if (!isFromElsewhere(entry)) return time;
  return t('common.inZone', { time, zone: showUtcOffset(entry.utcOffset ?? 0) });
}

export const showInstant = (at: string, today: LocalDate) => showEntryTime({ at }, today);

export function showDuration(exactMs: number) {
  // A second short of 36 hours is not 35.
  const ms = Math.round(exactMs / MINUTE_MS) * MINUTE_MS;
  if (ms < HOUR_MS) return t('common.minutes', { count: Math.floor(ms / MINUTE_MS) });
  if (ms < 2 * DAY_MS) return t('common.hours', { count: Math.floor(ms / HOUR_MS) });
  return t('common.days', { count: Math.round(ms / DAY_MS) });
}

export function showAgo(at: string, now: Date) {
  const elapsed = now.getTime() - Date.parse(at);
  return elapsed < MINUTE_MS
    ? t('common.justNow')
    : t('common.ago', { span: showDuration(elapsed) });
}
