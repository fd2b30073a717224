import { timeSchema } from '@treatment-log/domain';
import { useTranslation } from 'react-i18next';

import { AmountField } from '@/features/common/EntryFields';
import { showTime } from '@/i18n/format';

import type { ScheduleControl, ScheduleValues } from './schedule-values';

interface AmountsFieldsProps {
  control: ScheduleControl;
  values: ScheduleValues;
  /** The place of the step whose amounts these are, if not the schedule's own. */
  step?: number;
  autoFocus?: boolean;
}

/** One amount, or one for each time of day. */
export function AmountsFields({ control, values, step, autoFocus }: AmountsFieldsProps) {
  const { t } = useTranslation();
  const { perTime, times, unit } = values;
  const label =
    step === undefined ? t('common.amount') : t('schedules.stepAmount', { number: step + 2 });
  function labelAt(place: number) {
    const time = timeSchema.safeParse(times[place]).data;
    return perTime && time
      ? t('schedules.amountAt', { amount: label, time: showTime(time) })
      : label;
  }
  return (perTime ? times : times.slice(0, 1)).map((_, place) => (
    <AmountField
      key={place}
      control={control}
      name={step === undefined ? `amounts.${place}` : `steps.${step}.amounts.${place}`}
      label={labelAt(place)}
      unit={step === undefined && !perTime ? undefined : unit}
      autoFocus={autoFocus && place === 0}
    />
  ));
}
