import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { t } from '@/i18n';

/** Android fixes a channel's sound and vibration when it is made, so a change needs a new id. */
export const CHANNEL_ID = 'dose-reminders';

/** The app's one channel, which an earlier release may have made under another id. */
export async function findChannel() {
  const channels = await Notifications.getNotificationChannelsAsync();
  return channels.find(({ id }) => id === CHANNEL_ID) ?? channels[0];
}

/** Safe to repeat. It takes over from an earlier channel, with the importance that the user gave that. */
export async function createChannel() {
  if (Platform.OS !== 'android') return;
  const earlier = await findChannel();
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: t('reminders.channelName'),
    importance: earlier?.importance ?? Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
  });
  if (earlier && earlier.id !== CHANNEL_ID) {
    await Notifications.deleteNotificationChannelAsync(earlier.id);
  }
}
