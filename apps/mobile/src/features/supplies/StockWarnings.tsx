import { suppliesNearUseBy, suppliesTooLowFor, type TreatmentDose } from '@treatment-log/domain';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { useToday } from '@/hooks/use-now';
import { useRecords } from '@/hooks/use-records';

import { describeUseBy } from './forecast-words';
import { fullNameOf, showStock, showStockLeft } from './supply-words';

interface StockWarningsProps {
  doses: readonly TreatmentDose[];
}

/** What to know of the stock before these doses are recorded. It never stands in their way. */
export function StockWarnings({ doses }: StockWarningsProps) {
  const { t } = useTranslation();
  const records = useRecords();
  const today = useToday();
  const countFor = (treatmentId: string | null) =>
    doses.filter((dose) => dose.treatmentId === treatmentId).length;

  const shortages = suppliesTooLowFor(records, doses).map(({ supply, needed }) =>
    t('supplies.short', {
      count: countFor(supply.treatmentId),
      name: fullNameOf(records, supply),
      left: supply.quantity === 0 ? t('supplies.noneLeft') : showStockLeft(supply),
      needed: showStock(needed, supply),
    }),
  );
  const dates = suppliesNearUseBy(records, today)
    .filter(({ supply }) => countFor(supply.treatmentId) > 0)
    .map(({ supply, useBy }) =>
      t('supplies.about', { name: fullNameOf(records, supply), fact: describeUseBy(useBy, today) }),
    );
  const lines = [...shortages, ...dates];
  return (
    lines.length > 0 && <Notice tone="warning" icon="cube-outline" message={lines.join('\n')} />
  );
}
