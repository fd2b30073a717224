import { dateOf, type Trend, type TrendLine, type TrendSubject } from '@treatment-log/domain';

import { t } from '@/i18n';
import { showDate, showNumber } from '@/i18n/format';

export const subjectName = (subject: TrendSubject) =>
  'symptom' in subject ? subject.symptom : t(`metrics.types.${subject.metric}`);

export const lineName = ({ name }: TrendLine, subject: string) =>
  name === 'value' ? subject : t(`metrics.${name}`);

export const showAxisDate = (time: number) => showDate(dateOf(new Date(time)), 'short');

/** What a screen reader says in place of the chart. */
export function describeTrend({ from, to, unit, lines }: Trend, subject: string) {
  const reading = (value = 0) => `${showNumber(value)} ${t(`units.${unit}`)}`;
  const sentences = lines.map((line) =>
    t('progress.chartLine', {
      name: lineName(line, subject),
      points: showNumber(line.points.length),
      first: reading(line.points[0]?.value),
      last: reading(line.points.at(-1)?.value),
    }),
  );
  return t('progress.chart', {
    name: subject,
    from: showAxisDate(from),
    to: showAxisDate(to - 1),
    lines: sentences.join(' '),
  });
}
