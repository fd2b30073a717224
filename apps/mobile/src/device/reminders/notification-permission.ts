import * as Notifications from 'expo-notifications';

import { createChannel, findChannel } from './channel';
import type { ReminderPermission } from './reminder-service';

export async function readPermission(): Promise<ReminderPermission> {
  const { status, canAskAgain, ios } = await Notifications.getPermissionsAsync();
  if (ios) {
    // The plain status calls provisional permission undetermined, though it delivers.
    if (ios.status === Notifications.IosAuthorizationStatus.NOT_DETERMINED) return 'neverAsked';
    return ios.status === Notifications.IosAuthorizationStatus.DENIED ? 'denied' : 'granted';
  }

  const channel = await findChannel();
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
