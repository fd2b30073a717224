import { changeSettings, dateOf, hasRemindersOn } from '@treatment-log/domain';
import { useStore } from 'zustand';

import { reminderService } from '@/device/reminders';
import { dispatchOrTell } from '@/features/common/feedback';
import { recordsStore } from '@/store/records-store';
import { remindersStore } from '@/store/reminders-store';

import { openSystemPage } from './system-page';

export const settleExactAlarms = () =>
  dispatchOrTell(changeSettings({ exactAlarmsAskedAt: new Date().toISOString() }));

export async function allowExactAlarms() {
  await settleExactAlarms();
  if (reminderService.exactAlarms) await openSystemPage(reminderService.exactAlarms.openSettings);
}

/** Why to ask for exact alarms now, if at all. */
export function useExactAlarmsRequest(): 'first' | 'late' | null {
  const askedAt = useStore(recordsStore, ({ records }) => records.settings.exactAlarmsAskedAt);
  const wanted = useStore(recordsStore, ({ records }) =>
    hasRemindersOn(records, dateOf(new Date())),
  );
  const { permission, lateAt } = useStore(remindersStore);
  const { exactAlarms } = reminderService;
  if (!exactAlarms || !wanted || permission !== 'granted') return null;
  if (!askedAt && exactAlarms.offByDefault) return 'first';
  return lateAt && (!askedAt || lateAt > new Date(askedAt)) ? 'late' : null;
}
