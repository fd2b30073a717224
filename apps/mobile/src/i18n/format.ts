import {
  dateOf,
  DAY_MS,
  daysBetween,
  HOUR_MS,
  MINUTE_MS,
  noonOf,
  timeOf,
  writeNumber,
  type DecimalMark,
  type DoseUnit,
  type LocalDate,
  type LocalTime,
} from '@treatment-log/domain';
import { format } from 'date-fns/format';
import { getLocales } from 'expo-localization';

import { t } from '.';

export const decimalMark: DecimalMark = getLocales()[0].decimalSeparator === ',' ? ',' : '.';

export const showNumber = (value: number) => writeNumber(value, decimalMark);

/** For a field, which is empty without a value. */
export const numberText = (value: number | null | undefined) =>
  typeof value === 'number' ? showNumber(value) : '';

export const showSigned = (value: number) =>
  `${value < 0 ? '−' : value > 0 ? '+' : ''}${showNumber(Math.abs(value))}`;

export const showAmount = ({ amount, unit }: { amount: number; unit: DoseUnit }) =>
  `${showNumber(amount)} ${unit === 'tablet' ? t('units.tablets', { count: amount }) : unit}`;

/** Joins the parts of a caption, leaving out the empty ones. */
export const dotted = (...parts: (string | false | null | undefined)[]) =>
  parts.filter(Boolean).join(' · ');

/** Joins the parts of an accessible name. */
export const spoken = (...parts: (string | false | null | undefined)[]) =>
  parts.filter(Boolean).join(', ');

const DATE_STYLES = {
  short: 'd MMM',
  weekday: 'EEE d MMM',
  long: 'EEEE d MMMM',
} as const;

/** The year is named unless it is this one. */
export function showDate(date: LocalDate, style: keyof typeof DATE_STYLES = 'weekday') {
  const year = date.slice(0, 4) === dateOf(new Date()).slice(0, 4) ? '' : ' yyyy';
  return format(noonOf(date), DATE_STYLES[style] + year);
}

export const showFullDate = (date: LocalDate) => format(noonOf(date), 'd MMMM yyyy');

export const showMonth = (date: LocalDate) => format(noonOf(date), 'MMMM yyyy');

/** 0 is Sunday, as 7 January 2024 was. */
export const showWeekday = (weekday: number, width: 'EEE' | 'EEEE' | 'EEEEE' = 'EEE') =>
  format(new Date(2024, 0, 7 + weekday, 12), width);

export function showDay(date: LocalDate) {
  const nearby = [t('common.yesterday'), t('common.today'), t('common.tomorrow')];
  return nearby[daysBetween(dateOf(new Date()), date) + 1] ?? showDate(date);
}

/** Times are 24-hour everywhere, so that morning and evening cannot be confused. */
export const showDayTime = ({ date, time }: { date: LocalDate; time: LocalTime }) =>
  `${showDay(date)} ${time}`;

export const showInstant = (at: string) => showDayTime({ date: dateOf(at), time: timeOf(at) });

export function showDuration(ms: number) {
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
