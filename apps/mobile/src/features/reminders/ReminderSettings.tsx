import { changeSettings, REMINDER_INTERVALS, type Settings } from '@treatment-log/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ListRow } from '@/components/ListRow';
import { Panel } from '@/components/Panel';
import { FieldFrame } from '@/components/fields/FieldFrame';
import { choicesOf, Segments } from '@/components/fields/Segments';
import { SwitchRow } from '@/components/fields/SwitchRow';
import { reminderService } from '@/device/reminders';
import { dispatchOrTell } from '@/features/common/feedback';
import { useRecords } from '@/hooks/use-records';
import { showDate } from '@/i18n/format';
import { remindersStore } from '@/store/reminders-store';
import { SPACE } from '@/theme/tokens';

import { allowExactAlarms } from './exact-alarms';
import { openSystemPage } from './system-page';

const change = (fields: Partial<Settings>) => dispatchOrTell(changeSettings(fields));

export function ReminderSettings() {
  const { t } = useTranslation();
  const { settings } = useRecords();
  const { permission, reachesUntil } = useStore(remindersStore);
  const { openSystemSettings, exactAlarms } = reminderService;
  return (
    <Panel variant="rows" heading={t('reminders.heading')}>
      <SwitchRow
        label={t('reminders.byDefault')}
        hint={t('reminders.byDefaultHint')}
        value={settings.remindersEnabled}
        onChange={(remindersEnabled) => change({ remindersEnabled })}
      />
      <SwitchRow
        icon="eye-outline"
        label={t('reminders.names')}
        hint={t('reminders.namesHint')}
        value={settings.namesInReminders}
        onChange={(namesInReminders) => change({ namesInReminders })}
      />
      <SwitchRow
        icon="repeat-outline"
        label={t('reminders.followUp')}
        hint={t('reminders.followUpHint')}
        value={settings.followUps}
        onChange={(followUps) => change({ followUps })}
      />
      <View style={styles.interval}>
        <FieldFrame label={t('reminders.interval')}>
          <Segments
            label={t('reminders.interval')}
            choices={choicesOf(REMINDER_INTERVALS, (count) => t('common.minutes', { count }))}
            value={settings.reminderInterval}
            onChange={(reminderInterval) => change({ reminderInterval })}
          />
        </FieldFrame>
      </View>
      <ListRow
        icon="shield-checkmark-outline"
        title={t('reminders.permission')}
        captions={[
          permission && t(`reminders.permissions.${permission}`),
          openSystemSettings && t('reminders.openSettings'),
        ]}
        onPress={openSystemSettings ? () => openSystemPage(openSystemSettings) : undefined}
      />
      {exactAlarms && (
        <ListRow
          icon="alarm-outline"
          title={t('reminders.exactAlarms')}
          captions={[t('reminders.exactAlarmsHint')]}
          onPress={allowExactAlarms}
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

const styles = StyleSheet.create({ interval: { paddingVertical: SPACE.md } });
