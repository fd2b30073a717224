import { forecastOf, type SupplyItem } from '@treatment-log/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { useToday } from '@/hooks/use-now';
import { useRecords } from '@/hooks/use-records';
import { dotted } from '@/i18n/format';

import { showStockLeft, stockBadges } from './supply-words';

interface SupplyRowProps {
  supply: SupplyItem;
}

export function SupplyRow({ supply }: SupplyRowProps) {
  const { t } = useTranslation();
  const today = useToday();
  const records = useRecords();
  const forecast = forecastOf(records, supply, today);
  return (
    <ListRow
      icon="cube-outline"
      title={supply.name}
      captions={[
        dotted(
          showStockLeft(supply),
          forecast && t('supplies.daysLeft', { count: forecast.daysLeft ?? 0 }),
        ),
      ]}
      badges={stockBadges(records, supply, today)}
      onPress={() => router.navigate(`/supplies/${supply.id}`)}
    />
  );
}
