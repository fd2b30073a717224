import {
  amountAtTime,
  dateSchema,
  frequencyOf,
  hasEnded,
  weekdayOf,
  type Amounts,
  type LocalDate,
  type LocalTime,
  type Regimen,
  type Schedule,
} from '@treatment-log/domain';

import { t } from '@/i18n';
import {
  dotted,
  showAmount,
  showDate,
  showTime,
  showWeekday,
  unbroken,
  WEEKDAYS,
} from '@/i18n/format';

function showPattern(regimen: Regimen): string {
  const { weekdays, startDate, cycle } = regimen;
  switch (regimen.pattern) {
    case 'daily':
    case 'everyNDays':
      return t('schedules.everyDays', { count: frequencyOf(regimen).periodDays });
    case 'weekdays':
      return WEEKDAYS.filter((day) => weekdays.includes(day))
        .map((day) => showWeekday(day))
        .join(', ');
    case 'weekly':
      return t('schedules.weeklyOn', { weekday: showWeekday(weekdayOf(startDate), 'long') });
    case 'monthly':
      return t('schedules.everyMonths', {
        count: regimen.intervalMonths ?? 1,
        day: Number(startDate.slice(8)),
      });
    case 'cycle':
      return t('schedules.onAndOff', { count: cycle?.onDays, off: cycle?.offDays });
  }
}

export const showTimes = (times: LocalTime[]) => times.map(showTime).map(unbroken).join(', ');

export const showRegimen = (regimen: Regimen) =>
  dotted(showPattern(regimen), showTimes(regimen.times));

/** "5 mg", or "2 tablets at 08:00, 1 tablet at 21:00". */
export function showAmounts(amounts: Amounts, { times, unit }: Regimen) {
  const at = (time: LocalTime) => showAmount({ amount: amountAtTime(amounts, time), unit });
  if (Object.keys(amounts.amountAt).length === 0) return showAmount({ ...amounts, unit });
  return times
    .map((time) => t('schedules.amountAt', { amount: at(time), time: showTime(time) }))
    .join(', ');
}

export const showStep = (amounts: Amounts, from: LocalDate, plan: Regimen) =>
  t('schedules.stepFrom', { amount: showAmounts(amounts, plan), date: showDate(from) });

/** A line for each step to come. */
export const showSteps = (plan: Regimen & Pick<Schedule, 'endDate'>) =>
  plan.steps
    .filter(({ from }) => !hasEnded(plan, from))
    .map((step) => showStep(step, step.from, plan));

export function showRate(regimen: Regimen) {
  const { periodDays, doseDays } = frequencyOf(regimen);
  const count = doseDays * regimen.times.length;
  const months = regimen.pattern === 'monthly' && regimen.intervalMonths;
  if (months)
    return t(months === 1 ? 'schedules.perMonth' : 'schedules.perMonths', { count, months });
  // A weekly figure makes a daily pattern, chosen by mistake, stand out.
  if (7 % periodDays === 0) return t('schedules.perWeek', { count: (count * 7) / periodDays });
  return t('schedules.perCycle', { count, days: periodDays });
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

export const showNextDates = (dates: LocalDate[]) =>
  dates.length > 0
    ? t('schedules.nextDates', { dates: dotted(...dates.map((date) => unbroken(showDate(date)))) })
    : t('schedules.noDates');

/** What the start date decides for a pattern. */
export function showStartHint({ pattern, startDate }: { pattern: string; startDate: string }) {
  if (!dateSchema.safeParse(startDate).success) return false;
  if (pattern === 'monthly') return t('schedules.monthlyHint');
  if (pattern === 'everyNDays' || pattern === 'cycle') return t('schedules.intervalHint');
  const weekday = showWeekday(weekdayOf(startDate), 'long');
  return pattern === 'weekly' && t('schedules.weeklyHint', { weekday });
}
