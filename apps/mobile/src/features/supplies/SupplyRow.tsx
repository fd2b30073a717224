import { dateOf, supplyOutlook, type SupplyItem } from '@treatment-log/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { useNow } from '@/hooks/use-now';
import { useRecords } from '@/hooks/use-records';
import { dotted } from '@/i18n/format';

import { showStockLeft, stockBadges } from './supply-words';

interface SupplyRowProps {
  supply: SupplyItem;
}

export function SupplyRow({ supply }: SupplyRowProps) {
  const { t } = useTranslation();
  const outlook = supplyOutlook(useRecords(), supply, dateOf(useNow()));
  return (
    <ListRow
      icon="cube-outline"
      title={supply.name}
      captions={[
        dotted(
          showStockLeft(supply),
          outlook && t('supplies.daysLeft', { count: outlook.daysLeft }),
        ),
      ]}
      badges={stockBadges(supply)}
      onPress={() => router.navigate(`/supplies/${supply.id}`)}
    />
  );
}
