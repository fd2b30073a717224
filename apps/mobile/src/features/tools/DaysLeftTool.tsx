import { wholeDays } from '@treatment-log/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { choicesOf, Segments } from '@/components/fields/Segments';

import { CalculatorPage } from './CalculatorPage';
import { OperandField } from './OperandField';
import { useOperand } from './use-operand';

const DAYS_IN = { day: 1, week: 7 };

export function DaysLeftTool() {
  const { t } = useTranslation();
  const quantity = useOperand();
  const perDose = useOperand();
  const doses = useOperand();
  const [period, setPeriod] = useState<keyof typeof DAYS_IN>('day');
  const count =
    quantity.value && perDose.value && doses.value
      ? wholeDays(quantity.value, (perDose.value * doses.value) / DAYS_IN[period])
      : null;
  return (
    <CalculatorPage
      tool="daysLeft"
      results={count === null ? null : [{ value: count, unit: t('tools.days', { count }) }]}
      errors={[quantity.error, perDose.error, doses.error]}
    >
      <OperandField label={t('tools.quantity')} unit={t('tools.supplyUnits')} operand={quantity} />
      <OperandField label={t('tools.perDoseUse')} unit={t('tools.supplyUnits')} operand={perDose} />
      <OperandField
        label={t('tools.doseCount')}
        unit={t(`tools.periods.${period}`)}
        operand={doses}
      >
        <Segments
          label={t('tools.period')}
          choices={choicesOf(['day', 'week'], (each) => t(`tools.periods.${each}`))}
          value={period}
          onChange={setPeriod}
        />
      </OperandField>
    </CalculatorPage>
  );
}
