import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { t } from '@/i18n';

import { REMINDER_BUTTONS, type DeliveredReminder, type ReminderService } from './reminder-service';

export const CATEGORY_ID = 'dose';

/** Each opens the app, since iOS can lose a button's answer when the app is closed and stays so. */
export const createButtons = () =>
  Notifications.setNotificationCategoryAsync(
    CATEGORY_ID,
    REMINDER_BUTTONS.map((button) => ({
      identifier: button,
      buttonTitle: t(`reminders.buttons.${button}`),
      options: { opensAppToForeground: true },
    })),
  );

export const payloadOf = ({ content }: Notifications.NotificationRequest) =>
  String(content.data?.payload ?? '');

export const asDelivered = ({ request, date }: Notifications.Notification): DeliveredReminder => ({
  id: request.identifier,
  payload: payloadOf(request),
  // iOS counts seconds, and Android milliseconds.
  shownAt: new Date(Platform.OS === 'ios' ? date * 1000 : date),
});

export const onAnswer: ReminderService['onAnswer'] = (listener) => {
  // One answer can arrive both as an event and as the last response.
  const heard = new Set<string>();

  async function hear({ notification, actionIdentifier }: Notifications.NotificationResponse) {
    const delivered = asDelivered(notification);
    const key = `${delivered.id} ${notification.date} ${actionIdentifier}`;
    if (heard.has(key)) return;
    heard.add(key);

    const button = REMINDER_BUTTONS.find((one) => one === actionIdentifier) ?? null;
    const handled = await listener({ ...delivered, button });
    Notifications.clearLastNotificationResponse();
    if (!handled) return void heard.delete(key);
    // Android leaves a reminder up after a button. If this fails, the next sync tries again.
    await Notifications.dismissNotificationAsync(delivered.id).catch(() => undefined);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(hear);
  const launchedBy = Notifications.getLastNotificationResponse();
  if (launchedBy) void hear(launchedBy);
  return () => subscription.remove();
};
