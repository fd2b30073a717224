import { changeSettings, findById, lowSupplies, type Records } from '@treatment-log/domain';
import { router } from 'expo-router';
import { useStore } from 'zustand';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { currentZone } from '@/device/zone';
import { dispatchOrTell } from '@/features/common/feedback';
import { ReminderNote } from '@/features/settings/ReminderNote';
import { showStock } from '@/features/supplies/supply-words';
import { useToday } from '@/hooks/use-now';
import { recordsStore } from '@/store/records-store';

interface TodayNoticesProps {
  records: Records;
}

export function TodayNotices({ records }: TodayNoticesProps) {
  const { t } = useTranslation();
  const today = useToday();
  const damaged = useStore(recordsStore, (state) => state.damaged);
  const kinds = damaged.map((key) => t(`backup.kinds.${key}`, { count: 2 })).join(', ');
  const zone = currentZone();
  const travelled = records.settings.knownZone !== zone;
  return (
    <>
      {kinds !== '' && (
        <Notice
          tone="danger"
          icon="alert-circle-outline"
          message={`${t('today.damaged', { kinds })} ${damaged.includes('doses') ? t('today.damagedDoses') : ''}`}
        />
      )}
      {lowSupplies(records, today).map((supply) => {
        const owner = findById(records.treatments, supply.treatmentId)?.name ?? supply.name;
        const name = owner === supply.name ? owner : `${supply.name} (${owner})`;
        return (
          <Notice
            key={supply.id}
            tone="warning"
            icon="cube-outline"
            message={
              supply.quantity === 0
                ? t('supplies.emptyBanner', { name })
                : t('supplies.lowBanner', { name, quantity: showStock(supply.quantity, supply) })
            }
            action={{ onPress: () => router.navigate(`/supplies/${supply.id}`) }}
          />
        );
      })}
      {travelled && (
        <Notice
          icon="globe-outline"
          message={t('today.zoneChanged')}
          action={{
            title: t('common.dismiss'),
            onPress: () => dispatchOrTell(changeSettings({ knownZone: zone })),
          }}
        />
      )}
      <ReminderNote />
    </>
  );
}
