import { concentrationOf } from '@treatment-log/domain';
import { useTranslation } from 'react-i18next';

import { CalculatorPage } from './CalculatorPage';
import { useVial, VialFields } from './VialFields';

export function ConcentrationTool() {
  const { t } = useTranslation();
  const { drug, diluent } = useVial();
  const unit = t('tools.perMl', { unit: t(`units.${drug.unit}`) });
  const results =
    drug.value && diluent.value
      ? [{ value: concentrationOf(drug.value, diluent.value), unit }]
      : null;
  return (
    <CalculatorPage tool="concentration" results={results} errors={[drug.error, diluent.error]}>
      <VialFields drug={drug} diluent={diluent} />
    </CalculatorPage>
  );
}
