import { dateOf, hasRemindersOn } from '@treatment-log/domain';
import { useStore } from 'zustand';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { useNow } from '@/hooks/use-now';
import { useRecords } from '@/hooks/use-records';
import { reminderService } from '@/device/reminders';
import { remindersStore, syncReminders } from '@/store/reminders-store';

import { opener } from './system-page';

/** Says why reminders that are switched on will not come. */
export function ReminderNote() {
  const { t } = useTranslation();
  const { permission, failed } = useStore(remindersStore);
  const wanted = hasRemindersOn(useRecords(), dateOf(useNow()));
  const sync = () => syncReminders({ mayAsk: true });
  if (failed)
    return (
      <Notice
        tone="warning"
        message={t('reminders.notes.failed')}
        action={{ title: t('common.retry'), onPress: sync }}
      />
    );
  if (!wanted || permission === null || permission === 'granted') return null;

  const openSettings = opener(reminderService.openSystemSettings);
  const actions = {
    neverAsked: { title: t('reminders.allow'), onPress: sync },
    denied: openSettings && { title: t('reminders.openSettings'), onPress: openSettings },
    unavailable: undefined,
  };
  return (
    <Notice
      icon="notifications-off-outline"
      message={t(`reminders.notes.${permission}`)}
      action={actions[permission]}
    />
  );
}
