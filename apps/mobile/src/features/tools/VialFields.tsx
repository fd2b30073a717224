import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { choicesOf, Segments } from '@/components/fields/Segments';

import { OperandField } from './OperandField';
import { useOperand } from './use-operand';

const DRUG_UNITS = ['mg', 'mcg', 'IU'] as const;

export function useDrugAmount() {
  const [unit, setUnit] = useState<(typeof DRUG_UNITS)[number]>('mg');
  return { ...useOperand(), unit, setUnit };
}

export const useVial = () => ({ drug: useDrugAmount(), diluent: useOperand() });

interface DrugAmountFieldProps {
  label: string;
  unitLabel: string;
  amount: ReturnType<typeof useDrugAmount>;
  conflict?: string;
}

export function DrugAmountField({ label, unitLabel, amount, conflict }: DrugAmountFieldProps) {
  const { t } = useTranslation();
  return (
    <OperandField
      label={label}
      unit={t(`units.${amount.unit}`)}
      operand={amount}
      conflict={conflict}
    >
      <Segments
        label={unitLabel}
        choices={choicesOf(DRUG_UNITS, (unit) => t(`units.${unit}`))}
        value={amount.unit}
        onChange={amount.setUnit}
      />
    </OperandField>
  );
}

type VialFieldsProps = ReturnType<typeof useVial>;

export function VialFields({ drug, diluent }: VialFieldsProps) {
  const { t } = useTranslation();
  return (
    <>
      <DrugAmountField
        label={t('tools.drugAmount')}
        unitLabel={t('tools.drugUnit')}
        amount={drug}
      />
      <OperandField label={t('tools.diluent')} unit={t('units.mL')} operand={diluent} />
    </>
  );
}
