import { changeSettings } from '@treatment-log/domain';
import { useStore } from 'zustand';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { Panel } from '@/components/Panel';
import { SwitchRow } from '@/components/fields/SwitchRow';
import { useRecords } from '@/hooks/use-records';
import { reminderService } from '@/device/reminders';
import { dispatchOrTell } from '@/features/common/feedback';
import { showDate } from '@/i18n/format';
import { remindersStore } from '@/store/reminders-store';

import { opener } from './system-page';

export function ReminderSettings() {
  const { t } = useTranslation();
  const { settings } = useRecords();
  const { permission, reachesUntil } = useStore(remindersStore);
  const openSettings = opener(reminderService.openSystemSettings);
  const openAlarms = opener(reminderService.openExactAlarmSettings);
  return (
    <Panel variant="rows" heading={t('reminders.heading')}>
      <SwitchRow
        label={t('settings.reminderDefault')}
        hint={t('settings.reminderDefaultHint')}
        value={settings.remindersEnabled}
        onChange={(remindersEnabled) => dispatchOrTell(changeSettings({ remindersEnabled }))}
      />
      <ListRow
        icon="shield-checkmark-outline"
        title={t('reminders.permission')}
        captions={[
          permission && t(`reminders.permissions.${permission}`),
          openSettings && t('reminders.openSettings'),
        ]}
        onPress={openSettings}
      />
      {openAlarms && (
        <ListRow
          icon="alarm-outline"
          title={t('reminders.exactAlarms')}
          captions={[t('reminders.exactAlarmsHint')]}
          onPress={openAlarms}
        />
      )}
      {reachesUntil && (
        <ListRow
          icon="calendar-outline"
          title={t('reminders.reach', { date: showDate(reachesUntil) })}
          captions={[t('reminders.reachHint')]}
        />
      )}
    </Panel>
  );
}
