import {
  dateOf,
  dateSchema,
  datesFrom,
  earliestDoseTime,
  endDateProblem,
  fillableBetween,
  firstOf,
  historyOf,
  laterOf,
  shiftDate,
  shiftMonths,
  type Treatment,
} from '@treatment-log/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DateTimeField } from '@/components/fields/DateTimeField';
import { Panel } from '@/components/Panel';
import { useNow, useToday } from '@/hooks/use-now';
import { useRecords } from '@/hooks/use-records';
import { showFullDate } from '@/i18n/format';
import { describeProblem } from '@/i18n/problems';

import { UnrecordedList } from './UnrecordedList';

const MONTHS_AT_FIRST = 12;

interface FillInPageProps {
  treatment: Treatment;
}

/** A treatment's unrecorded past between two dates, as kept on paper or in another app. */
export function FillInPage({ treatment }: FillInPageProps) {
  const { t } = useTranslation();
  const [now, today] = [useNow(), useToday()];
  const history = historyOf(useRecords(), treatment);
  const earliest = dateOf(earliestDoseTime(treatment));
  const [range, setRange] = useState(() => {
    const since = laterOf(earliest, shiftMonths(today, -MONTHS_AT_FIRST));
    const [first = today] = firstOf(datesFrom(history.schedules, since), 1);
    const yesterday = shiftDate(today, -1);
    return { from: first < today ? first : yesterday, to: yesterday };
  });
  const { from, to } = range;
  const dateError = (date: string) =>
    dateSchema.safeParse(date).success ? undefined : t('problems.notADate');
  const reversed = !dateError(from) && endDateProblem(to, from);
  const errors = {
    from: dateError(from),
    to: dateError(to) ?? (reversed ? describeProblem(reversed) : undefined),
  };
  const occurrences = errors.from || errors.to ? [] : fillableBetween(history, from, to, now);

  return (
    <UnrecordedList title={t('gaps.fillIn')} occurrences={occurrences}>
      <Panel heading={treatment.name}>
        <DateTimeField
          mode="date"
          label={t('gaps.from')}
          hint={
            from < earliest
              ? t('gaps.earliest', { date: showFullDate(earliest) })
              : t('gaps.fromHint')
          }
          error={errors.from}
          value={from}
          onChange={(date) => setRange({ from: date, to })}
        />
        <DateTimeField
          mode="date"
          label={t('gaps.to')}
          error={errors.to}
          value={to}
          onChange={(date) => setRange({ from, to: date })}
        />
      </Panel>
    </UnrecordedList>
  );
}
