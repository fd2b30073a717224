import { convertDose, roundResult, volumeFor } from '@treatment-log/domain';
import { useTranslation } from 'react-i18next';

import { CalculatorPage } from './CalculatorPage';
import { DrugAmountField, useDrugAmount, useVial, VialFields } from './VialFields';

export function VolumeTool() {
  const { t } = useTranslation();
  const { drug, diluent } = useVial();
  const entered = useDrugAmount();
  const converts = convertDose(1, entered.unit, drug.unit) !== null;
  const conflict = converts ? undefined : t('tools.unitsDoNotConvert');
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
    {
      value: volume.syringeUnits,
      unit: t('tools.syringeUnits', { count: roundResult(volume.syringeUnits) }),
      note: t('tools.syringeNote'),
    },
  ];
  const excesses = (['overVial', 'overSyringe'] as const).filter((excess) => volume?.[excess]);
  const warning = excesses.map((excess) => t(`tools.${excess}`)).join(' ');
  return (
    <CalculatorPage
      tool="volume"
      results={results}
      warning={excesses.length > 0 && t('tools.checkAmounts', { warning })}
      errors={[drug.error, diluent.error, entered.error, conflict]}
    >
      <VialFields drug={drug} diluent={diluent} />
      <DrugAmountField
        label={t('tools.enteredAmount')}
        unitLabel={t('tools.enteredUnit')}
        amount={entered}
        conflict={conflict}
      />
    </CalculatorPage>
  );
}
