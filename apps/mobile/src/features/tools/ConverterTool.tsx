import { convertUnit, UNIT_PAIRS } from '@treatment-log/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldFrame } from '@/components/fields/FieldFrame';
import { Segments } from '@/components/fields/Segments';

import { CalculatorPage } from './CalculatorPage';
import { OperandField } from './OperandField';
import { useOperand } from './use-operand';

const CONVERSIONS = (['dose', 'mass', 'length', 'volume'] as const).flatMap((pair) => [
  { pair, from: 'base', to: 'other' } as const,
  { pair, from: 'other', to: 'base' } as const,
]);

type Conversion = (typeof CONVERSIONS)[number];

export function ConverterTool() {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState<Conversion>({ pair: 'dose', from: 'base', to: 'other' });
  const unitsOf = ({ pair, from, to }: Conversion) => ({
    from: t(`units.${UNIT_PAIRS[pair][from]}`),
    to: t(`units.${UNIT_PAIRS[pair][to]}`),
  });
  const nameOf = (conversion: Conversion): string => t('tools.fromTo', unitsOf(conversion));
  const units = unitsOf(chosen);
  const input = useOperand<string>([units.from]);
  const results = input.value
    ? [{ value: convertUnit(input.value, chosen.pair, chosen.to), unit: units.to }]
    : null;

  return (
    <CalculatorPage tool="converter" results={results} errors={[input.error]}>
      <FieldFrame label={t('tools.conversion')}>
        <Segments
          label={t('tools.conversion')}
          choices={CONVERSIONS.map(nameOf).map((name) => ({ value: name, label: name }))}
          columns={2}
          value={nameOf(chosen)}
          onChange={(name) =>
            setChosen(CONVERSIONS.find((each) => nameOf(each) === name) ?? chosen)
          }
        />
      </FieldFrame>
      <OperandField label={t('tools.value')} operand={{ ...input, unit: units.from }} />
    </CalculatorPage>
  );
}
