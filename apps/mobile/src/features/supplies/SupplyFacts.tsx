import {
  findById,
  historyOf,
  usualDose,
  lastUsableDay,
  type SupplyItem,
} from '@treatment-log/domain';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { Panel } from '@/components/Panel';
import { useToday } from '@/hooks/use-now';
import { useRecords } from '@/hooks/use-records';
import { dotted, showDate } from '@/i18n/format';

import { describeUseBy } from './forecast-words';
import { describeUse, showStock } from './supply-words';

interface SupplyFactsProps {
  supply: SupplyItem;
}

/** What the supply's form holds, in words. */
export function SupplyFacts({ supply }: SupplyFactsProps) {
  const { t } = useTranslation();
  const today = useToday();
  const records = useRecords();
  const treatment = findById(records.treatments, supply.treatmentId);
  const { openedOn, useWithinDays } = supply;
  const useBy = lastUsableDay(supply);
  const period = useWithinDays !== null && t('supplies.useWithin', { count: useWithinDays });
  return (
    <Panel variant="rows">
      {treatment && (
        <ListRow
          title={t('supplies.perDoseUse')}
          captions={[describeUse(supply, usualDose(historyOf(records, treatment), today))]}
        />
      )}
      <ListRow
        title={t('supplies.lowThreshold')}
        captions={[showStock(supply.lowThreshold, supply)]}
      />
      {(openedOn !== null || period) && (
        <ListRow
          title={t('supplies.openedOn')}
          captions={[
            dotted(
              openedOn ? showDate(openedOn) : t('common.notSet'),
              useBy ? describeUseBy(useBy, today) : period,
            ),
          ]}
        />
      )}
    </Panel>
  );
}
