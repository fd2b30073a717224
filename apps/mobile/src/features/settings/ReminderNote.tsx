import { changeSettings, dateOf, hasRemindersOn } from '@treatment-log/domain';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Notice } from '@/components/Notice';
import { reminderService } from '@/device/reminders';
import { dispatchOrTell } from '@/features/common/feedback';
import {
  allowExactAlarms,
  settleExactAlarms,
  useExactAlarmsRequest,
} from '@/features/reminders/exact-alarms';
import { openSystemPage } from '@/features/reminders/system-page';
import { useNow } from '@/hooks/use-now';
import { useRecords } from '@/hooks/use-records';
import { remindersStore, syncReminders } from '@/store/reminders-store';

interface ReminderNoteProps {
  /** Today's note is short of room, and can be dismissed. This one spells out its button and stays. */
  inFull?: boolean;
}

const sync = () => void syncReminders({ mayAsk: true });
const dismiss = () => dispatchOrTell(changeSettings({ browserNoteDismissed: true }));

/** Says why reminders that are switched on will not come, or not on time. */
export function ReminderNote({ inFull }: ReminderNoteProps) {
  const { t } = useTranslation();
  const { permission, failed } = useStore(remindersStore);
  const records = useRecords();
  const wanted = hasRemindersOn(records, dateOf(useNow()));
  const late = useExactAlarmsRequest() === 'late';
  const action = (title: string, onPress: () => void) => ({
    title: inFull ? title : undefined,
    onPress,
  });

  if (failed) {
    const retry = { title: t('common.retry'), onPress: sync };
    return <Notice tone="warning" message={t('reminders.notes.failed')} action={retry} />;
  }
  if (late) {
    return (
      <Notice
        icon="alarm-outline"
        message={t('reminders.notes.late')}
        action={{ onPress: allowExactAlarms }}
        onDismiss={settleExactAlarms}
      />
    );
  }
  if (!wanted || permission === null || permission === 'granted') return null;

  const note = {
    icon: 'notifications-off-outline',
    message: t(`reminders.notes.${permission}`),
  } as const;
  const { openSystemSettings } = reminderService;
  if (permission === 'neverAsked')
    return <Notice {...note} action={action(t('reminders.allow'), sync)} />;
  if (openSystemSettings) {
    const open = () => openSystemPage(openSystemSettings);
    return <Notice {...note} action={action(t('reminders.openSettings'), open)} />;
  }
  if (inFull) return <Notice {...note} />;
  return records.settings.browserNoteDismissed ? null : <Notice {...note} onDismiss={dismiss} />;
}
