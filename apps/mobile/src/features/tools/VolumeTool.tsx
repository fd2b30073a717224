import { convertDose, volumeFor } from '@treatment-log/domain';
import { useTranslation } from 'react-i18next';

import { CalculatorPage } from './CalculatorPage';
import { OperandField } from './OperandField';
import { useOperand } from './use-operand';
import { DRUG_UNITS, useVial, VialFields } from './VialFields';

export function VolumeTool() {
  const { t } = useTranslation();
  const { drug, diluent } = useVial();
  const entered = useOperand(DRUG_UNITS);
  const converts = convertDose(1, entered.unit, drug.unit) !== null;
  const conflict = converts ? undefined : t('problems.unitsDoNotConvert');
  const volume =
    drug.value && diluent.value && entered.value
      ? volumeFor(
          { amount: entered.value, unit: entered.unit },
          { amount: drug.value, unit: drug.unit },
          diluent.value,
        )
      : null;
  const results = volume && [
    { value: volume.ml, unit: t('units.mL') },
    { value: volume.syringeUnits, unit: t('tools.syringeUnits'), note: t('tools.syringeNote') },
  ];
  return (
    <CalculatorPage
      tool="volume"
      results={results}
      errors={[drug.error, diluent.error, entered.error, conflict]}
    >
      <VialFields drug={drug} diluent={diluent} />
      <OperandField
        label={t('tools.enteredAmount')}
        unitLabel={t('tools.enteredUnit')}
        operand={entered}
        conflict={conflict}
      />
    </CalculatorPage>
  );
}
