import { StockWarnings } from '@/features/supplies/StockWarnings';

import { typedAmount, type DoseValues } from './dose-values';

interface DoseStockWarningsProps {
  values: DoseValues;
}

/** The warnings for the dose as it stands in its form. */
export function DoseStockWarnings({ values }: DoseStockWarningsProps) {
  const dose = typedAmount(values);
  return dose && <StockWarnings doses={[{ treatmentId: values.treatmentId, ...dose }]} />;
}
