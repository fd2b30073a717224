import { notifications as phone, type Reminder } from './notification-centre';

const onIos = process.env.EXPO_OS === 'ios';
const IOS_CAP = 64;
const ANDROID_CAP = 500;
const IOS_STATUS = { neverAsked: 0, denied: 1, refusedOnce: 1, granted: 2, provisional: 3 };

async function getPermissionsAsync() {
  const granted = phone.permission === 'granted';
  if (onIos) {
    const ios = { status: IOS_STATUS[phone.permission] };
    const status = granted ? 'granted' : ios.status === 1 ? 'denied' : 'undetermined';
    return { status, granted, canAskAgain: status !== 'denied', ios };
  }
  // Android 13 says "denied" before it has asked.
  const status = granted ? 'granted' : 'denied';
  return { status, granted, canAskAgain: phone.permission !== 'denied', android: {} };
}

async function requestPermissionsAsync() {
  const firstTime = phone.permission === 'neverAsked';
  const prompts = onIos
    ? firstTime
    : (firstTime || phone.permission === 'refusedOnce') && phone.channels.size > 0;
  if (prompts) {
    phone.prompts++;
    const refusal = !onIos && firstTime ? 'refusedOnce' : 'denied';
    phone.permission = phone.answer === 'allow' ? 'granted' : refusal;
  }
  return getPermissionsAsync();
}

async function scheduleNotificationAsync(request: {
  identifier: string;
  content: { body: string };
  trigger: { type: string; date: Date; channelId?: string };
}) {
  const { identifier: id, content, trigger } = request;
  if (phone.failing) throw new Error('Failed to schedule the notification.');
  if (trigger.type !== 'date') throw new Error('Only date triggers are modelled.');
  if (+trigger.date <= Date.now()) throw new Error('The date has passed.');
  if (!onIos && !phone.scheduled.has(id) && phone.scheduled.size >= ANDROID_CAP) {
    throw new Error('Maximum limit of concurrent alarms 500 reached');
  }
  const { date, channelId } = trigger;
  phone.scheduled.set(id, { id, date, text: content.body, channelId, armed: true });
  // iOS keeps the soonest and says nothing about the rest.
  if (onIos)
    for (const dropped of phone.pending().slice(IOS_CAP)) phone.scheduled.delete(dropped.id);
  return id;
}

const asRequest = ({ id, date, text }: Reminder) => ({
  identifier: id,
  content: { body: text },
  trigger: onIos ? { type: 'timeInterval' } : { type: 'date', value: date.getTime() },
});

export const notificationsModule = {
  AndroidImportance: { NONE: 2, HIGH: 6 },
  IosAuthorizationStatus: { NOT_DETERMINED: 0, DENIED: 1 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  getPermissionsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  getAllScheduledNotificationsAsync: async () => phone.pending().map(asRequest),
  cancelScheduledNotificationAsync: async (id: string) => void phone.scheduled.delete(id),
  cancelAllScheduledNotificationsAsync: async () => phone.scheduled.clear(),
  getPresentedNotificationsAsync: async () =>
    phone.delivered.map((reminder) => ({ request: asRequest(reminder) })),
  async dismissNotificationAsync(id: string) {
    phone.delivered = phone.delivered.filter((reminder) => reminder.id !== id);
  },
  dismissAllNotificationsAsync: async () => void (phone.delivered = []),
  getNotificationChannelAsync: async (id: string) => phone.channels.get(id) ?? null,
  async setNotificationChannelAsync(id: string, channel: { name: string; importance: number }) {
    // Once a channel exists, its importance is the user's.
    const { importance } = phone.channels.get(id) ?? channel;
    if (!onIos) phone.channels.set(id, { ...channel, importance });
  },
  setNotificationHandler: (handler: typeof phone.handler) => void (phone.handler = handler),
  getLastNotificationResponse: () =>
    phone.lastTap && { notification: { request: { identifier: phone.lastTap } } },
  clearLastNotificationResponse: () => void (phone.lastTap = null),
  addNotificationResponseReceivedListener(listener: () => void) {
    phone.tapListeners.add(listener);
    return { remove: () => phone.tapListeners.delete(listener) };
  },
};
