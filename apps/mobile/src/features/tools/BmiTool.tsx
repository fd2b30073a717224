import {
  bodyMassIndex,
  heightOf,
  parseBodySize,
  parseFeet,
  parseInches,
  roundTo,
} from '@treatment-log/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { choicesOf, Segments } from '@/components/fields/Segments';
import { useRecords } from '@/hooks/use-records';

import { CalculatorPage } from './CalculatorPage';
import { OperandField } from './OperandField';
import { useOperand } from './use-operand';

const SYSTEMS = ['metric', 'imperial'] as const;

export function BmiTool() {
  const { t } = useTranslation();
  const { unitSystem } = useRecords().settings;
  const [weightSystem, setWeightSystem] = useState(unitSystem);
  const [heightSystem, setHeightSystem] = useState(unitSystem);
  const kg = useOperand(parseBodySize('weight', weightSystem));
  const cm = useOperand(parseBodySize('height', 'metric'));
  const feet = useOperand(parseFeet);
  const inches = useOperand(parseInches);

  const inFeet = heightSystem === 'imperial';
  const fromFeet = feet.value && inches.value !== null ? heightOf(feet.value, inches.value) : null;
  const height = inFeet ? fromFeet : cm.value;
  const bmi = kg.value && height && roundTo(bodyMassIndex(kg.value, height), 1);
  return (
    <CalculatorPage
      tool="bmi"
      results={bmi ? [{ value: bmi, unit: t('tools.bmiUnit') }] : null}
      errors={[kg.error, ...(inFeet ? [feet.error, inches.error] : [cm.error])]}
    >
      <OperandField
        label={t('tools.weight')}
        unit={t(`tools.weightUnits.${weightSystem}`)}
        operand={kg}
      >
        <Segments
          label={t('tools.weightUnit')}
          choices={choicesOf(SYSTEMS, (system) => t(`tools.weightUnits.${system}`))}
          value={weightSystem}
          onChange={setWeightSystem}
        />
      </OperandField>
      <OperandField
        label={t('tools.height')}
        unit={t(inFeet ? 'tools.feet' : 'units.cm')}
        operand={inFeet ? feet : cm}
      >
        {inFeet && (
          <OperandField label={t('tools.plusInches')} unit={t('units.in')} operand={inches} />
        )}
        <Segments
          label={t('tools.heightUnit')}
          choices={choicesOf(SYSTEMS, (system) => t(`tools.heightUnits.${system}`))}
          value={heightSystem}
          onChange={setHeightSystem}
        />
      </OperandField>
    </CalculatorPage>
  );
}
