import { wholeDays } from '@treatment-log/domain';
import { useTranslation } from 'react-i18next';

import { CalculatorPage } from './CalculatorPage';
import { OperandField } from './OperandField';
import { useOperand } from './use-operand';

const DAYS_PER_WEEK = 7;

export function DaysLeftTool() {
  const { t } = useTranslation();
  const quantity = useOperand([t('tools.supplyUnits')]);
  const perDose = useOperand([t('tools.supplyUnits')]);
  const perWeek = t('tools.periods.week');
  const doses = useOperand([t('tools.periods.day'), perWeek]);
  const period = doses.unit === perWeek ? DAYS_PER_WEEK : 1;
  const count =
    quantity.value && perDose.value && doses.value
      ? wholeDays(quantity.value, (perDose.value * doses.value) / period)
      : null;
  return (
    <CalculatorPage
      tool="daysLeft"
      results={count === null ? null : [{ value: count, unit: t('tools.days', { count }) }]}
      errors={[quantity.error, perDose.error, doses.error]}
    >
      <OperandField label={t('supplies.quantity')} operand={quantity} />
      <OperandField label={t('supplies.perDoseUse')} operand={perDose} />
      <OperandField label={t('tools.doseCount')} unitLabel={t('tools.period')} operand={doses} />
    </CalculatorPage>
  );
}
