import { useTranslation } from 'react-i18next';

import { OperandField } from './OperandField';
import { useOperand } from './use-operand';

export const DRUG_UNITS = ['mg', 'mcg', 'IU'] as const;

export const useVial = () => ({ drug: useOperand(DRUG_UNITS), diluent: useOperand(['mL']) });

type VialFieldsProps = ReturnType<typeof useVial>;

export function VialFields({ drug, diluent }: VialFieldsProps) {
  const { t } = useTranslation();
  return (
    <>
      <OperandField label={t('tools.drugAmount')} unitLabel={t('tools.drugUnit')} operand={drug} />
      <OperandField label={t('tools.diluent')} operand={diluent} />
    </>
  );
}
