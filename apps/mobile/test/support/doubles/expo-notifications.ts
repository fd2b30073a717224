import { asNotification, asRequest, newAlarm, notifications as phone } from './notification-centre';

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

/** When a trigger fires, by the phone's zone at the time of asking. */
function timingOf({ type, date, year, month, day, hour, minute, timezone }) {
  if (type === 'date') return () => new Date(onIos ? Math.floor(+date / 1000) * 1000 : +date);
  if (!onIos) throw new Error(`Trigger of type: ${type} is not supported on Android.`);
  if (type !== 'calendar' || timezone) throw new Error('This trigger is not modelled.');
  return () => new Date(year, month - 1, day, hour, minute);
}

async function scheduleNotificationAsync({ identifier: id, content, trigger }) {
  phone.calls++;
  if (phone.failing) throw new Error('Failed to schedule the notification.');
  const timing = timingOf(trigger);
  if (+timing() <= Date.now()) {
    if (onIos && trigger.type === 'date') throw new Error('time interval must be greater than 0');
    phone.scheduled.delete(id);
    return id;
  }
  if (!onIos && !phone.scheduled.has(id) && phone.scheduled.size >= ANDROID_CAP) {
    throw new Error('Maximum limit of concurrent alarms 500 reached');
  }
  phone.scheduled.set(id, {
    id,
    get date() {
      return timing();
    },
    text: content.body,
    data: JSON.stringify(content.data),
    category: content.categoryIdentifier,
    channelId: trigger.channelId,
    alarm: newAlarm(),
  });
  // iOS keeps the soonest and says nothing about the rest.
  if (onIos && phone.scheduled.size > IOS_CAP) phone.scheduled.delete(phone.pending().at(-1).id);
  return id;
}

export const notificationsModule = {
  AndroidImportance: { NONE: 2, HIGH: 6 },
  IosAuthorizationStatus: { NOT_DETERMINED: 0, DENIED: 1 },
  SchedulableTriggerInputTypes: { CALENDAR: 'calendar', DATE: 'date' },
  getPermissionsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  getAllScheduledNotificationsAsync: async () => phone.pending().map(asRequest),
  async cancelScheduledNotificationAsync(id: string) {
    phone.calls++;
    phone.scheduled.delete(id);
  },
  cancelAllScheduledNotificationsAsync: async () => phone.scheduled.clear(),
  getPresentedNotificationsAsync: async () => phone.delivered.map(asNotification),
  dismissNotificationAsync: async (id: string) => phone.remove(id),
  dismissAllNotificationsAsync: async () => void (phone.delivered = []),
  getNotificationChannelsAsync: async () => [...phone.channels.values()],
  async setNotificationChannelAsync(id: string, { name, importance, enableVibrate = false }) {
    // Once a channel exists, all but its name is the user's.
    const kept = phone.channels.get(id) ?? { id, importance, enableVibrate };
    if (!onIos) phone.channels.set(id, { ...kept, name });
  },
  deleteNotificationChannelAsync: async (id: string) => void phone.channels.delete(id),
  setNotificationCategoryAsync: async (id: string, buttons) =>
    void phone.categories.set(id, buttons),
  setNotificationHandler: (handler: typeof phone.handler) => void (phone.handler = handler),
  getLastNotificationResponse: () => phone.lastResponse,
  clearLastNotificationResponse: () => void (phone.lastResponse = null),
  addNotificationResponseReceivedListener(listener: () => void) {
    phone.responseListeners.add(listener);
    return { remove: () => phone.responseListeners.delete(listener) };
  },
};
