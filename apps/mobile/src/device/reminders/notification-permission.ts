import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { t } from '@/i18n';

import type { ReminderPermission } from './reminder-service';

export const CHANNEL_ID = 'doses';

/** Safe to repeat: Android keeps what the user has changed about a channel. */
export async function createChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: t('reminders.channelName'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export async function readPermission(): Promise<ReminderPermission> {
  const { status, canAskAgain, ios } = await Notifications.getPermissionsAsync();
  if (ios) {
    // The plain status calls provisional permission undetermined, though it delivers.
    if (ios.status === Notifications.IosAuthorizationStatus.NOT_DETERMINED) return 'neverAsked';
    return ios.status === Notifications.IosAuthorizationStatus.DENIED ? 'denied' : 'granted';
  }

  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  if (channel?.importance === Notifications.AndroidImportance.NONE) return 'denied';
  if (status === 'granted') return 'granted';
  // Android 13 answers the same before the prompt as after one refusal. The channel tells the two
  // apart, because it is not created until the prompt.
  return canAskAgain && !channel ? 'neverAsked' : 'denied';
}

export async function askPermission(): Promise<ReminderPermission> {
  await createChannel();
  await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  return readPermission();
}
