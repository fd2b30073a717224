import { dateOf } from '@treatment-log/domain';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { reminderService } from '@/device/reminders';
import { reloadIfZoneIsStale } from '@/device/zone';
import { useNow } from '@/hooks/use-now';
import { recordsStore } from '@/store/records-store';
import { syncReminders } from '@/store/reminders-store';

/** Brings reminders into step at launch, on each new day or zone, on return and after each change. */
export function ReminderKeeper() {
  const now = useNow();
  const localDay = `${dateOf(now)} ${now.getTimezoneOffset()}`;
  useEffect(() => void syncReminders(), [localDay]);

  useEffect(() => {
    const stopWatching = recordsStore.subscribe(({ records }, before) => {
      if (records !== before.records) void syncReminders({ mayAsk: true });
    });
    const stopListening = reminderService.onTap(() => router.dismissTo('/'));
    const foreground = AppState.addEventListener('change', (state) => {
      if (state === 'active') void reloadIfZoneIsStale().finally(syncReminders);
    });
    return () => {
      stopWatching();
      stopListening();
      foreground.remove();
    };
  }, []);
  return null;
}
