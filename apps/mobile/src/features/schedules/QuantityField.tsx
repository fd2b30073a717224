import { usualUse, type Treatment } from '@treatment-log/domain';
import { useTranslation } from 'react-i18next';

import { FormText } from '@/components/form/FormText';
import { typedAmount } from '@/features/doses/dose-values';
import { describeUse, showStockUnit } from '@/features/supplies/supply-words';

import type { ScheduleControl, ScheduleValues } from './schedule-values';

interface QuantityFieldProps {
  control: ScheduleControl;
  values: ScheduleValues;
  treatment: Treatment;
}

/** A first schedule can set up the supply that its amount implies. */
export function QuantityField({ control, values, treatment }: QuantityFieldProps) {
  const { t } = useTranslation();
  const dose = typedAmount({ amount: values.amounts[0] ?? '', unit: values.unit });
  const use = usualUse(treatment, dose ?? null);
  return (
    <FormText
      control={control}
      name="quantity"
      inputMode="decimal"
      label={t('schedules.quantity', { unit: showStockUnit(2, use) })}
      hint={dose && describeUse(use, dose)}
    />
  );
}
