import { changeoverAt, type LocalDate, type TreatmentHistory } from '@treatment-log/domain';

import { t } from '@/i18n';
import { dotted, showAmount, showDayTime, showDuration } from '@/i18n/format';

/** A line for each dose around a changeover, and one for the shortest gap between them. */
export function showChangeover(history: TreatmentHistory, date: LocalDate, today: LocalDate) {
  const { doses, shortestGapMs: gap } = changeoverAt(history, date);
  const lines = doses.map((one) =>
    dotted(
      showDayTime(one, today),
      showAmount(one.dose ?? one),
      one.dose && t(`doses.status.${one.dose.status}`),
    ),
  );
  if (gap === null) return lines;
  return [
    ...lines,
    gap === 0 ? t('schedules.noGap') : t('schedules.shortestGap', { span: showDuration(gap) }),
  ];
}
