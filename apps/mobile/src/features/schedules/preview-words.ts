import { changeoverAt, type LocalDate, type SchedulePreview } from '@treatment-log/domain';

import { t } from '@/i18n';
import { asLines, dotted, showAmount, showDayTime, showDuration } from '@/i18n/format';

import { showTimes } from './schedule-words';

export const showMissesRemoved = ({ missesRemoved: count }: SchedulePreview) =>
  count > 0 && t('schedules.missesRemoved', { count });

export function showLeftToday({ leftToday, waivesToday }: SchedulePreview) {
  if (leftToday.length > 0) return t('schedules.leftToday', { times: showTimes(leftToday) });
  return t(waivesToday ? 'schedules.waivedToday' : 'schedules.nothingLeftToday');
}

export const showGapToNext = ({ gapMs }: SchedulePreview) =>
  gapMs !== null && t('schedules.gap', { span: showDuration(gapMs) });

/** All of the treatment's doses around a date, with the shortest gap between two of them. */
export function showChangeover({ after }: SchedulePreview, date: LocalDate, today: LocalDate) {
  const { doses, shortestGapMs: gap } = changeoverAt(after, date);
  return asLines(
    ...doses.map((one) =>
      dotted(
        showDayTime(one, today),
        showAmount(one.dose ?? one),
        one.dose && t(`doses.status.${one.dose.status}`),
      ),
    ),
    gap === 0
      ? t('schedules.noGap')
      : !!gap && t('schedules.shortestGap', { span: showDuration(gap) }),
  );
}
