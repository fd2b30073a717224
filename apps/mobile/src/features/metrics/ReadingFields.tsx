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

import type { CheckedMetric, MetricValues } from './metric-values';

const SCORES = choicesOf<string>(['1', '2', '3', '4', '5']);

interface ReadingFieldsProps {
  control: Control<MetricValues, unknown, CheckedMetric>;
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

  const stored = METRIC_RANGES[type].unit;
  const { unit } = displayUnit(stored, system);
  const field = { control, name: `value.${stored}` } as const;
  const name = t(`metrics.types.${type}`);
  return unit === 'score' ? (
    <FormChoice {...field} label={withUnit(name, t('metrics.scoreRange'))} choices={SCORES} />
  ) : (
    <FormText {...field} label={withUnit(name, t(`units.${unit}`))} inputMode="decimal" />
  );
}
