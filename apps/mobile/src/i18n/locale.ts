// How the device writes numbers, dates and times.
import type { DecimalMark } from '@treatment-log/domain';
import { getCalendars, getLocales } from 'expo-localization';
import { Platform } from 'react-native';

const [{ languageTag, decimalSeparator }] = getLocales();
const [calendar] = getCalendars();

export const decimalMark: DecimalMark = decimalSeparator === ',' ? ',' : '.';

// In a browser the library knows neither the clock nor the week, and the language decides them.
export const uses24HourClock =
  calendar.uses24hourClock ??
  !new Intl.DateTimeFormat(languageTag, { hour: 'numeric' }).resolvedOptions().hour12;

type LocaleWithWeek = Intl.Locale & { getWeekInfo?: () => { firstDay: number } };
const MONDAY = 1;

/** 0 is Sunday, which is 1 on a phone and 7 in a browser. */
export const firstWeekday =
  Platform.OS === 'web'
    ? ((new Intl.Locale(languageTag) as LocaleWithWeek).getWeekInfo?.().firstDay ?? MONDAY) % 7
    : (calendar.firstWeekday ?? MONDAY + 1) - 1;

/**
 * Writes an ISO date or time as it stands, in no zone. Each result is kept, since `Intl` is slow on
 * phones and the same few dates and times fill every screen.
 */
export function writerOf(options: Intl.DateTimeFormatOptions) {
  const written = new Map<string, string>();
  let format: Intl.DateTimeFormat | undefined;
  return (iso: string) => {
    format ??= new Intl.DateTimeFormat(languageTag, {
      ...options,
      calendar: 'gregory',
      timeZone: 'UTC',
    });
    const text = written.get(iso) ?? format.format(new Date(iso));
    written.set(iso, text);
    return text;
  };
}
