import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { asDelivered, CATEGORY_ID, createButtons, onAnswer, payloadOf } from './answers';
import { createChannel } from './channel';
import { askPermission, readPermission } from './notification-permission';
import type { ReminderService } from './reminder-service';
import { triggerFor } from './trigger';

const ANDROID_12 = 31;
const ANDROID_14 = 34;

// Without a handler, a reminder that comes due while the app is open is hidden.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/**
 * On Android the pending list is the library's own record, not the system's. A force stop cancels
 * the alarms and leaves the list, and alarms set before exact ones were allowed stay inexact.
 */
const surelySet = new Set<string>();

async function openExactAlarmSettings() {
  const data = `package:${Constants.expoConfig?.android?.package}`;
  try {
    await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, { data });
  } catch {
    // Some makers leave that page out. The app's own page has the same switch.
    await startActivityAsync(ActivityAction.APPLICATION_DETAILS_SETTINGS, { data });
  }
  surelySet.clear();
}

export const reminderService: ReminderService = {
  // iOS keeps 64 and drops the rest; Android throws above 500.
  capacity: Platform.OS === 'ios' ? 60 : 400,
  permission: readPermission,
  requestPermission: askPermission,
  async prepare() {
    await Promise.all([createChannel(), createButtons()]);
  },
  async schedule(id, date, text, { payload, followsClock }) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { body: text, sound: true, categoryIdentifier: CATEGORY_ID, data: { payload } },
      trigger: triggerFor(date, followsClock),
    });
    surelySet.add(id);
  },
  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
  async cancelAll() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },
  pending: async () =>
    (await Notifications.getAllScheduledNotificationsAsync()).map((request) => ({
      id: request.identifier,
      text: request.content.body ?? '',
      payload: payloadOf(request),
      mayBeLost: Platform.OS === 'android' && !surelySet.has(request.identifier),
    })),
  delivered: async () => (await Notifications.getPresentedNotificationsAsync()).map(asDelivered),
  dismiss: (id) => Notifications.dismissNotificationAsync(id),
  onAnswer,
  openSystemSettings: () => openSettings(),
  get exactAlarms() {
    if (Platform.OS !== 'android' || Platform.Version < ANDROID_12) return null;
    return { offByDefault: Platform.Version >= ANDROID_14, openSettings: openExactAlarmSettings };
  },
};
