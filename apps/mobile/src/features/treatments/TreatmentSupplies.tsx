import { suppliesOf, wantsSchedule, type TreatmentHistory } from '@treatment-log/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Panel } from '@/components/Panel';
import { PillButton } from '@/components/PillButton';
import { Typography } from '@/components/Typography';
import { SupplyRow } from '@/features/supplies/SupplyRow';
import { useRecords } from '@/hooks/use-records';

interface TreatmentSuppliesProps {
  history: TreatmentHistory;
}

export function TreatmentSupplies({ history }: TreatmentSuppliesProps) {
  const { t } = useTranslation();
  const { id } = history.treatment;
  const supplies = suppliesOf(useRecords(), id);
  return (
    <Panel heading={t('supplies.heading')}>
      {supplies.length === 0 ? (
        <Typography tone="neutral">{t('supplies.emptyHint')}</Typography>
      ) : (
        <View>
          {supplies.map((supply) => (
            <SupplyRow key={supply.id} supply={supply} />
          ))}
        </View>
      )}
      <PillButton
        variant={supplies.length === 0 && !wantsSchedule(history) ? 'filled' : 'outlined'}
        title={t('supplies.add')}
        onPress={() => router.navigate(`/supplies/new?treatmentId=${id}`)}
      />
    </Panel>
  );
}
