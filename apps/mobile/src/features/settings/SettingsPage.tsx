import { changeSettings, UNIT_SYSTEMS } from '@treatment-log/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Typography } from '@/components/Typography';
import { ListRow } from '@/components/ListRow';
import { Panel } from '@/components/Panel';
import { StackPage } from '@/components/StackPage';
import { Segments, choicesOf } from '@/components/fields/Segments';
import { useRecords } from '@/hooks/use-records';
import { dispatchOrTell } from '@/features/common/feedback';
import { ReminderSettings } from '@/features/reminders/ReminderSettings';

import { DataSettings } from './DataSettings';
import { ReminderNote } from './ReminderNote';

export function SettingsPage() {
  const { t } = useTranslation();
  const { settings } = useRecords();
  return (
    <StackPage title={t('settings.title')}>
      <ReminderNote inFull />
      <Panel variant="rows">
        <ListRow
          icon="medkit-outline"
          title={t('treatments.title')}
          onPress={() => router.navigate('/treatments')}
        />
      </Panel>
      <Panel heading={t('settings.units')}>
        <Segments
          label={t('settings.units')}
          choices={choicesOf(UNIT_SYSTEMS, (system) => t(`settings.unitSystems.${system}`))}
          value={settings.unitSystem}
          onChange={(unitSystem) => dispatchOrTell(changeSettings({ unitSystem }))}
        />
      </Panel>
      <ReminderSettings />
      <DataSettings />
      <Panel heading={t('settings.about')}>
        <Typography variant="caption">{t('common.disclaimer')}</Typography>
        <Typography variant="caption">{`${t('common.localStorage')} ${t('settings.noCloud')}`}</Typography>
      </Panel>
    </StackPage>
  );
}
