import { lasting } from './lasting';
import { systemPages } from './system-pages';

const onIos = process.env.EXPO_OS === 'ios';
const DEFAULT_ACTION = 'expo.modules.notifications.actions.DEFAULT';
/** How long this Android holds back an alarm that is not exact. */
const INEXACT_DELAY_MS = 12 * 60_000;

export interface Reminder {
  id: string;
  /** For iOS's calendar trigger, it moves with the phone's zone. */
  readonly date: Date;
  text: string;
  /** As JSON, which is how Android keeps it. */
  data?: string;
  category?: string;
  channelId?: string;
  /** `lost` once Android has dropped the alarm, though the library still lists it. */
  alarm: 'exact' | 'inexact' | 'lost';
  shownAt?: number;
}

/** `refusedOnce` is Android's: it would prompt again. `provisional` is iOS's. */
type Permission = 'neverAsked' | 'granted' | 'denied' | 'refusedOnce' | 'provisional';
type Handler = { handleNotification(): Promise<{ shouldShowBanner: boolean }> };
type Button = {
  identifier: string;
  buttonTitle: string;
  options?: { opensAppToForeground?: boolean };
};
type Channel = { id: string; name: string; importance: number; enableVibrate: boolean };

export const asRequest = ({ id, text, data, category }: Reminder) => ({
  identifier: id,
  content: { body: text, categoryIdentifier: category, data: data ? JSON.parse(data) : undefined },
});

export const asNotification = (reminder: Reminder) => ({
  request: asRequest(reminder),
  date: onIos ? reminder.shownAt / 1000 : reminder.shownAt,
});

export const newAlarm = () => (onIos || systemPages.exactAlarmsAllowed ? 'exact' : 'inexact');

const blank = () => ({
  permission: 'neverAsked' as Permission,
  /** What the user will choose at the prompt. */
  answer: 'allow' as 'allow' | 'refuse',
  prompts: 0,
  /** Scheduling rejects. */
  failing: false,
  /** How often a reminder has been scheduled or cancelled. */
  calls: 0,
  scheduled: new Map<string, Reminder>(),
  delivered: [] as Reminder[],
  channels: new Map<string, Channel>(),
  categories: new Map<string, Button[]>(),
  lastResponse: null,
  responseListeners: new Set<(response) => void>(),
});

/** The phone's side of notifications. */
export const notifications = lasting('notifications', () => ({
  ...blank(),
  /** Set when the app's module loads, so a reset leaves it. */
  handler: null as Handler | null,
  reset: () => void Object.assign(notifications, blank()),

  /** Soonest first. */
  pending: (): Reminder[] =>
    [...notifications.scheduled.values()].sort((a, b) => +a.date - +b.date),

  /** Fires what is due by the (fake) clock, and returns what the user was shown. */
  deliverDue(): Reminder[] {
    const delays = { exact: 0, inexact: INEXACT_DELAY_MS, lost: Infinity };
    const due = notifications
      .pending()
      .map((one) => ({ ...one, shownAt: +one.date + delays[one.alarm] }))
      .filter(({ shownAt }) => shownAt <= Date.now());
    for (const { id } of due) notifications.scheduled.delete(id);
    const shown = ['granted', 'provisional'].includes(notifications.permission) ? due : [];
    for (const { id } of shown) notifications.remove(id);
    notifications.delivered.push(...shown);
    return shown;
  },

  remove(id: string) {
    notifications.delivered = notifications.delivered.filter((one) => one.id !== id);
  },

  buttonsOf: ({ category }: Reminder): Button[] => notifications.categories.get(category) ?? [],

  /**
   * Taps a delivered reminder, the latest by default, or its button of this title. Before the app
   * has a listener, it is a cold start. Returns a way to send the same response again.
   */
  tap(title?: string, reminder: Reminder = notifications.delivered.at(-1)) {
    if (!reminder) throw new Error('There is no delivered reminder to tap.');
    const button = notifications.buttonsOf(reminder).find((one) => one.buttonTitle === title);
    if (title && !button) throw new Error(`The reminder has no button "${title}".`);
    // Android takes a reminder down only for a tap on its body.
    if (onIos || !button) notifications.remove(reminder.id);

    const actionIdentifier = button?.identifier ?? DEFAULT_ACTION;
    const send = () => {
      const isClosed = notifications.responseListeners.size === 0;
      if (isClosed && button?.options?.opensAppToForeground === false) return;
      notifications.lastResponse = { actionIdentifier, notification: asNotification(reminder) };
      notifications.responseListeners.forEach((listener) => listener(notifications.lastResponse));
    };
    send();
    return send;
  },

  /** Android's "Force stop", which cancels the alarms. */
  forceStop() {
    for (const reminder of notifications.scheduled.values()) reminder.alarm = 'lost';
  },

  /** Android empties the shade, and the library sets its alarms again, less those now past. */
  restartPhone() {
    notifications.lastResponse = null;
    if (onIos) return;
    notifications.delivered = [];
    for (const reminder of notifications.pending()) {
      if (+reminder.date < Date.now()) notifications.scheduled.delete(reminder.id);
      else reminder.alarm = newAlarm();
    }
  },
}));
