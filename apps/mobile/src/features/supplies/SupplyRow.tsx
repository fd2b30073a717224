import { forecastOf, lastUsableDay, offeredRate, type SupplyItem } from '@treatment-log/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { useToday } from '@/hooks/use-now';
import { useRecords } from '@/hooks/use-records';
import { dotted } from '@/i18n/format';

import { describeDaysLeft, describeReach, describeUseBy, stockBadges } from './forecast-words';
import { showStockLeft } from './supply-words';

interface SupplyRowProps {
  supply: SupplyItem;
  title?: string;
}

export function SupplyRow({ supply, title }: SupplyRowProps) {
  const { t } = useTranslation();
  const today = useToday();
  const records = useRecords();
  const forecast = supply.quantity > 0 && forecastOf(records, supply, today);
  const useBy = supply.quantity > 0 && lastUsableDay(supply);
  const doubts = offeredRate(records, supply, today) ? [{ label: t('supplies.checkUse') }] : [];
  return (
    <ListRow
      icon="cube-outline"
      title={title ?? supply.name}
      captions={[
        dotted(showStockLeft(supply), forecast && describeDaysLeft(forecast)),
        forecast && describeReach(forecast),
        useBy && describeUseBy(useBy, today),
      ]}
      badges={[...stockBadges(records, supply, today), ...doubts]}
      onPress={() => router.navigate(`/supplies/${supply.id}`)}
    />
  );
}
