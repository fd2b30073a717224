import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { BlankState } from '@/components/BlankState';
import { PillButton } from '@/components/PillButton';

export function NoTreatments() {
  const { t } = useTranslation();
  return (
    <BlankState
      icon="medkit-outline"
      title={t('today.emptyTitle')}
      message={t('today.emptyMessage')}
    >
      <PillButton title={t('treatments.add')} onPress={() => router.navigate('/treatments/new')} />
    </BlankState>
  );
}
