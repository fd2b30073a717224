export type ReminderPermission =
  | 'granted'
  | 'denied'
  | 'neverAsked'
  /** A browser cannot show reminders. */
  | 'unavailable';

export interface ReminderService {
  /** How many reminders to plan, leaving room under the system's own cap. */
  readonly capacity: number;
  permission(): Promise<ReminderPermission>;
  requestPermission(): Promise<ReminderPermission>;
  /** Does nothing for a date that has passed. */
  schedule(id: string, date: Date, text: string): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Cancels pending reminders and dismisses delivered ones. */
  cancelAll(): Promise<void>;
  pendingIds(): Promise<string[]>;
  deliveredIds(): Promise<string[]>;
  dismiss(id: string): Promise<void>;
  /** Calls back when a reminder is tapped, also the one that launched the app. Returns a stop. */
  onTap(listener: () => void): () => void;
  /** Null where there is no such system page. */
  readonly openSystemSettings: (() => Promise<void>) | null;
  readonly openExactAlarmSettings: (() => Promise<void>) | null;
}
