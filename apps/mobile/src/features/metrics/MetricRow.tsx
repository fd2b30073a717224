import { displayUnit, storedUnitOf, type MetricEntry } from '@treatment-log/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { useToday } from '@/hooks/use-now';
import { useRecords } from '@/hooks/use-records';
import { showEntryTime, showNumber } from '@/i18n/format';

import { METRIC_ICONS } from './metric-icons';

interface MetricRowProps {
  entry: MetricEntry;
}

export function MetricRow({ entry }: MetricRowProps) {
  const { t } = useTranslation();
  const today = useToday();
  const { id, type, value, systolic, diastolic, pulse } = entry;
  const { unit, toShown } = displayUnit(storedUnitOf(type), useRecords().settings.unitSystem);
  const reading =
    type === 'bloodPressure' ? `${systolic}/${diastolic}` : showNumber(toShown(value ?? 0));
  return (
    <ListRow
      icon={METRIC_ICONS[type]}
      title={t(`metrics.types.${type}`)}
      captions={[
        showEntryTime(entry, today),
        pulse !== null && t('metrics.pulseOf', { pulse: showNumber(pulse) }),
      ]}
      excerpt={entry.note}
      value={`${reading} ${t(`units.${unit}`)}`}
      onPress={() => router.navigate({ pathname: '/metrics/[id]', params: { id } })}
    />
  );
}
