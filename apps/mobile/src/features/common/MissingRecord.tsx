import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { BlankState } from '@/components/BlankState';
import { PillButton } from '@/components/PillButton';
import { StackPage } from '@/components/StackPage';

export function MissingRecord() {
  const { t } = useTranslation();
  return (
    <StackPage title={t('common.appName')}>
      <BlankState
        icon="help-outline"
        title={t('common.notFoundTitle')}
        message={t('common.notFoundMessage')}
      >
        <PillButton title={t('common.goToToday')} onPress={() => router.dismissTo('/')} />
      </BlankState>
    </StackPage>
  );
}
