import {
  frequencyOf,
  hasEnded,
  weekdayOf,
  type LocalDate,
  type Regimen,
  type Schedule,
} from '@treatment-log/domain';

import { t } from '@/i18n';
import { dotted, showDate, showWeekday } from '@/i18n/format';

export const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0];

export function showPattern(regimen: Regimen) {
  const { pattern, weekdays, startDate } = regimen;
  if (pattern === 'weekly')
    return t('schedules.weeklyOn', { weekday: showWeekday(weekdayOf(startDate), 'long') });
  if (pattern !== 'weekdays')
    return t('schedules.everyDays', { count: frequencyOf(regimen).periodDays });
  return MONDAY_FIRST.filter((day) => weekdays.includes(day))
    .map((day) => showWeekday(day))
    .join(', ');
}

export const showRegimen = (regimen: Regimen) =>
  dotted(showPattern(regimen), regimen.times.join(', '));

export function showRate(regimen: Regimen) {
  const [count, days] = [
    frequencyOf(regimen).doseDays * regimen.times.length,
    frequencyOf(regimen).periodDays,
  ];
  // A weekly figure makes a daily pattern, chosen by mistake, stand out.
  if (7 % days === 0) return t('schedules.perWeek', { count: (count * 7) / days });
  return t('schedules.perCycle', { count, days });
}

export function showSpan(schedule: Schedule, today: LocalDate) {
  const { startDate, endDate } = schedule;
  if (endDate && hasEnded(schedule, today))
    return t('schedules.ended', { date: showDate(endDate) });
  return dotted(
    startDate > today && t('schedules.from', { date: showDate(startDate) }),
    endDate && t('schedules.until', { date: showDate(endDate) }),
  );
}

export const showLeftToday = (times: string[]) =>
  times.length > 0
    ? t('schedules.leftToday', { times: times.join(', ') })
    : t('schedules.nothingLeftToday');
