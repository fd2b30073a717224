import { concentrationOf } from '@treatment-log/domain';

import { CalculatorPage } from './CalculatorPage';
import { useVial, VialFields } from './VialFields';

export function ConcentrationTool() {
  const { drug, diluent } = useVial();
  const results =
    drug.value && diluent.value
      ? [
          {
            value: concentrationOf(drug.value, diluent.value),
            unit: `${drug.unit}/${diluent.unit}`,
          },
        ]
      : null;
  return (
    <CalculatorPage tool="concentration" results={results} errors={[drug.error, diluent.error]}>
      <VialFields drug={drug} diluent={diluent} />
    </CalculatorPage>
  );
}
