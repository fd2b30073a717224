import { bodyMassIndex, convertUnit, roundTo } from '@treatment-log/domain';
import { useTranslation } from 'react-i18next';

import { useRecords } from '@/hooks/use-records';

import { CalculatorPage } from './CalculatorPage';
import { OperandField } from './OperandField';
import { useOperand } from './use-operand';

export function BmiTool() {
  const { t } = useTranslation();
  const imperial = useRecords().settings.unitSystem === 'imperial';
  const weight = useOperand(['kg', 'lb'], imperial ? 'lb' : 'kg');
  const height = useOperand(['cm', 'in'], imperial ? 'in' : 'cm');
  const kg =
    weight.value && weight.unit === 'lb' ? convertUnit(weight.value, 'mass', 'base') : weight.value;
  const cm =
    height.value && height.unit === 'in'
      ? convertUnit(height.value, 'length', 'base')
      : height.value;
  const bmi = kg && cm && bodyMassIndex(kg, cm);
  // One decimal, unless that would show zero.
  const results = bmi ? [{ value: roundTo(bmi, 1) || bmi, unit: t('tools.bmiUnit') }] : null;
  return (
    <CalculatorPage tool="bmi" results={results} errors={[weight.error, height.error]}>
      <OperandField label={t('tools.weight')} unitLabel={t('tools.weightUnit')} operand={weight} />
      <OperandField label={t('tools.height')} unitLabel={t('tools.heightUnit')} operand={height} />
    </CalculatorPage>
  );
}
