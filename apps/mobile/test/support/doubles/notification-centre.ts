import { lasting } from './lasting';

export interface Reminder {
  id: string;
  date: Date;
  text: string;
  channelId?: string;
  /** False once Android has dropped the alarm, though the library still lists it. */
  armed: boolean;
}

/** `refusedOnce` is Android's: it would prompt again. `provisional` is iOS's. */
type Permission = 'neverAsked' | 'granted' | 'denied' | 'refusedOnce' | 'provisional';
type Handler = { handleNotification(): Promise<{ shouldShowBanner: boolean }> };

const blank = () => ({
  permission: 'neverAsked' as Permission,
  /** What the user will choose at the prompt. */
  answer: 'allow' as 'allow' | 'refuse',
  prompts: 0,
  /** Scheduling rejects. */
  failing: false,
  scheduled: new Map<string, Reminder>(),
  delivered: [] as Reminder[],
  channels: new Map<string, { name: string; importance: number }>(),
  lastTap: null as string | null,
  tapListeners: new Set<() => void>(),
});

/** The phone's side of notifications. */
export const notifications = lasting('notifications', () => ({
  ...blank(),
  /** Set when the app's module loads, so a reset leaves it. */
  handler: null as Handler | null,
  reset: () => void Object.assign(notifications, blank()),

  /** Soonest first. */
  pending: (): Reminder[] =>
    [...notifications.scheduled.values()].sort((a, b) => a.date.getTime() - b.date.getTime()),

  /** Fires what is due by the (fake) clock, and returns what the user was shown. */
  deliverDue(): Reminder[] {
    const due = notifications.pending().filter((one) => one.armed && +one.date <= Date.now());
    for (const { id } of due) notifications.scheduled.delete(id);
    const shown = ['granted', 'provisional'].includes(notifications.permission) ? due : [];
    notifications.delivered.push(...shown);
    return shown;
  },

  /** Taps a delivered reminder, the latest by default. Before the app starts, it is a cold start. */
  tap(id: string | undefined = notifications.delivered.at(-1)?.id) {
    if (!id || !notifications.delivered.some((one) => one.id === id)) {
      throw new Error('There is no such delivered reminder to tap.');
    }
    notifications.delivered = notifications.delivered.filter((one) => one.id !== id);
    notifications.lastTap = id;
    notifications.tapListeners.forEach((listener) => listener());
  },

  /** Android's "Force stop", which cancels the alarms. */
  forceStop() {
    for (const reminder of notifications.scheduled.values()) reminder.armed = false;
  },
}));
