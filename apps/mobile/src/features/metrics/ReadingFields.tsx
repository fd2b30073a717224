import {
  displayUnit,
  METRIC_RANGES,
  PRESSURE_RANGES,
  type MetricType,
  type UnitSystem,
} from '@treatment-log/domain';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { choicesOf } from '@/components/fields/Segments';
import { FormChoice } from '@/components/form/FormChoice';
import { FormText } from '@/components/form/FormText';
import { AmountField } from '@/features/common/EntryFields';

import type { MetricInput, MetricValues } from './metric-fields';

const SCORES = choicesOf<string>(['1', '2', '3', '4', '5']);

interface ReadingFieldsProps {
  control: Control<MetricValues, unknown, MetricInput>;
  type: MetricType;
  system: UnitSystem;
}

/** The value fields of one type of metric. */
export function ReadingFields({ control, type, system }: ReadingFieldsProps) {
  const { t } = useTranslation();
  const withUnit = (label: string, unit: string) => t('common.withUnit', { label, unit });

  if (type === 'bloodPressure') {
    return (['systolic', 'diastolic', 'pulse'] as const).map((name) => {
      const label = withUnit(t(`metrics.${name}`), t(`units.${PRESSURE_RANGES[name].unit}`));
      return (
        <FormText
          key={name}
          control={control}
          name={name}
          label={name === 'pulse' ? t('common.optional', { label }) : label}
          inputMode="numeric"
        />
      );
    });
  }

  const { unit } = displayUnit(METRIC_RANGES[type].unit, system);
  const name = t(`metrics.types.${type}`);
  return unit === 'score' ? (
    <FormChoice
      control={control}
      name="value"
      label={withUnit(name, t('metrics.scoreRange'))}
      choices={SCORES}
    />
  ) : (
    <AmountField control={control} name="value" label={name} unit={t(`units.${unit}`)} />
  );
}
