import { previewSchedule, type Command, type Regimen } from '@treatment-log/domain';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { useRecords } from '@/hooks/use-records';
import { dotted, showDate, showDuration } from '@/i18n/format';

import { showLeftToday, showRate } from './schedule-words';

const NO_BREAK = '\u00a0';

interface ScheduleOutlookProps {
  /** With it, the rate and the next dates are shown too. */
  regimen?: Regimen;
  save: Command;
}

/** What saving would lead to. */
export function ScheduleOutlook({ regimen, save }: ScheduleOutlookProps) {
  const { t } = useTranslation();
  const preview = previewSchedule(useRecords(), save, new Date());
  if (!preview) return null;
  const { nextDates, leftToday, gapMs } = preview;
  const lines = [
    regimen && showRate(regimen),
    regimen &&
      (nextDates.length > 0
        ? t('schedules.nextDates', {
            dates: dotted(...nextDates.map((date) => showDate(date).replaceAll(' ', NO_BREAK))),
          })
        : t('schedules.noDates')),
    showLeftToday(leftToday),
    gapMs !== null && t('schedules.gap', { span: showDuration(gapMs) }),
  ];
  return <Notice icon="calendar-outline" message={lines.filter(Boolean).join('\n')} />;
}
