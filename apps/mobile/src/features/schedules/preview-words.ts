import type { ScheduleDraft, SchedulePreview } from '@treatment-log/domain';

import { t } from '@/i18n';
import { showDuration } from '@/i18n/format';

import { showNextDates, showRate, showTimes } from './schedule-words';

export const showMissesRemoved = ({ missesRemoved: count }: SchedulePreview) =>
  count > 0 && t('schedules.missesRemoved', { count });

export function showLeftToday({ leftToday, waivesToday }: SchedulePreview) {
  if (leftToday.length > 0) return t('schedules.leftToday', { times: showTimes(leftToday) });
  return t(waivesToday ? 'schedules.waivedToday' : 'schedules.nothingLeftToday');
}

const showGapToNext = ({ gapMs }: SchedulePreview) =>
  gapMs !== null && t('schedules.gap', { span: showDuration(gapMs) });

/** The rate comes first, as it is what gives away a weekly dose set up as daily. */
export const showPreview = (draft: ScheduleDraft, preview: SchedulePreview) =>
  [
    showRate(draft),
    showNextDates(preview.nextDates),
    showLeftToday(preview),
    showGapToNext(preview),
  ].flatMap((line) => line || []);
