import { dateSchema, daysBetween, shiftDate, type LocalDate } from '@treatment-log/domain';
import { useState } from 'react';
import type { UseFormSetValue } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormDate } from '@/components/form/FormDate';
import { Notice } from '@/components/Notice';

import type { ScheduleControl, ScheduleValues } from './schedule-values';
import { showStartHint } from './schedule-words';

interface StartDateFieldProps {
  control: ScheduleControl;
  values: ScheduleValues;
  setValue: UseFormSetValue<ScheduleValues>;
  /** The start date of a saved course that has not got going yet. */
  plannedStart?: LocalDate;
}

const isDate = (text: string) => dateSchema.safeParse(text).success;

/** Postponing a course would shorten it, so this offers to take its later dates along. */
export function StartDateField({ control, values, setValue, plannedStart }: StartDateFieldProps) {
  const { t } = useTranslation();
  const [datesFitStart, setDatesFitStart] = useState(plannedStart);
  const { startDate, endDate, steps } = values;
  const days = datesFitStart && isDate(startDate) ? daysBetween(datesFitStart, startDate) : 0;
  const hasLaterDates = endDate !== '' || steps.some(({ by }) => by === 'date');

  function moveLaterDates() {
    const moved = (date: string) => (isDate(date) ? shiftDate(date, days) : date);
    setValue('endDate', moved(endDate));
    steps.forEach(({ from }, step) => setValue(`steps.${step}.from`, moved(from)));
    setDatesFitStart(startDate);
  }
  return (
    <>
      <FormDate
        control={control}
        name="startDate"
        label={t('schedules.startDate')}
        hint={showStartHint(values)}
      />
      {days !== 0 && hasLaterDates && (
        <Notice
          message={t('schedules.stepsStay')}
          action={{
            title: t('schedules.moveSteps', { count: Math.abs(days) }),
            onPress: moveLaterDates,
          }}
        />
      )}
    </>
  );
}
