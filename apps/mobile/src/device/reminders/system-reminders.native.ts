import { openSettings, sendIntent } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import {
  askPermission,
  CHANNEL_ID,
  createChannel,
  readPermission,
} from './notification-permission';
import type { ReminderService } from './reminder-service';

const ANDROID_12 = 31;

// Without a handler, a reminder that comes due while the app is open is hidden.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

let channelExists = false;

/** iOS drops the milliseconds before it compares. */
const hasPassed = (date: Date) => Math.floor(date.getTime() / 1000) * 1000 <= Date.now();

async function schedule(id: string, date: Date, text: string) {
  if (hasPassed(date)) return;
  if (!channelExists) await createChannel();
  channelExists = true;
  try {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { body: text, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date,
        channelId: CHANNEL_ID,
      },
    });
  } catch (error) {
    // The moment can pass on the way to the system, which then refuses it.
    if (!hasPassed(date)) throw error;
  }
}

/**
 * On Android the pending list is the library's own record, not the system's. A force stop cancels
 * the alarms and leaves the list, and alarms set before exact ones were allowed stay inexact.
 */
let alarmsNeedSetting = Platform.OS === 'android';

async function pendingIds() {
  const pending = await Notifications.getAllScheduledNotificationsAsync();
  if (alarmsNeedSetting) {
    for (const { identifier, content, trigger } of pending) {
      if (trigger && 'value' in trigger && typeof trigger.value === 'number') {
        await schedule(identifier, new Date(trigger.value), content.body ?? '');
      }
    }
    alarmsNeedSetting = false;
  }
  return pending.map((request) => request.identifier);
}

async function openExactAlarmSettings() {
  // Some makers leave that page out. The app's own page has the same switch.
  await sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM').catch(() => openSettings());
  alarmsNeedSetting = true;
}

function onTap(listener: () => void) {
  const handle = () => {
    // The library would otherwise report the same tap to the next listener.
    Notifications.clearLastNotificationResponse();
    listener();
  };
  const subscription = Notifications.addNotificationResponseReceivedListener(handle);
  if (Notifications.getLastNotificationResponse()) handle();
  return () => subscription.remove();
}

export const reminderService: ReminderService = {
  // iOS keeps 64 and drops the rest; Android throws above 500.
  capacity: Platform.OS === 'ios' ? 60 : 400,
  permission: readPermission,
  requestPermission: askPermission,
  schedule,
  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
  async cancelAll() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },
  pendingIds,
  async deliveredIds() {
    const delivered = await Notifications.getPresentedNotificationsAsync();
    return delivered.map((notification) => notification.request.identifier);
  },
  dismiss: (id) => Notifications.dismissNotificationAsync(id),
  onTap,
  openSystemSettings: () => openSettings(),
  openExactAlarmSettings:
    Platform.OS !== 'android' || Platform.Version < ANDROID_12 ? null : openExactAlarmSettings,
};
