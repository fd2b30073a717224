import { convertUnit, UNIT_PAIRS } from '@treatment-log/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldFrame } from '@/components/fields/FieldFrame';
import { Segments } from '@/components/fields/Segments';

import { CalculatorPage } from './CalculatorPage';
import { OperandField } from './OperandField';
import { useOperand } from './use-operand';

const CONVERSIONS = {
  mg: { pair: 'dose', to: 'other' },
  mcg: { pair: 'dose', to: 'base' },
  kg: { pair: 'mass', to: 'other' },
  lb: { pair: 'mass', to: 'base' },
  cm: { pair: 'length', to: 'other' },
  in: { pair: 'length', to: 'base' },
  mL: { pair: 'volume', to: 'other' },
  oz: { pair: 'volume', to: 'base' },
} as const;

type SourceUnit = keyof typeof CONVERSIONS;

const targetOf = (from: SourceUnit) => UNIT_PAIRS[CONVERSIONS[from].pair][CONVERSIONS[from].to];

export function ConverterTool() {
  const { t } = useTranslation();
  const [from, setFrom] = useState<SourceUnit>('mg');
  const input = useOperand();
  const { pair, to } = CONVERSIONS[from];
  const results = input.value
    ? [{ value: convertUnit(input.value, pair, to), unit: t(`units.${targetOf(from)}`) }]
    : null;
  const choices = (Object.keys(CONVERSIONS) as SourceUnit[]).map((unit) => ({
    value: unit,
    label: t('tools.fromTo', { from: t(`units.${unit}`), to: t(`units.${targetOf(unit)}`) }),
  }));

  return (
    <CalculatorPage tool="converter" results={results} errors={[input.error]}>
      <FieldFrame label={t('tools.conversion')}>
        <Segments
          label={t('tools.conversion')}
          choices={choices}
          columns={2}
          value={from}
          onChange={setFrom}
        />
      </FieldFrame>
      <OperandField label={t('tools.value')} unit={t(`units.${from}`)} operand={input} />
    </CalculatorPage>
  );
}
