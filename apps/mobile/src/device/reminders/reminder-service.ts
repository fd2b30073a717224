export type ReminderPermission =
  | 'granted'
  | 'denied'
  | 'neverAsked'
  /** A browser cannot show reminders. */
  | 'unavailable';

export interface ScheduleOptions {
  /** Kept with the reminder and handed back with it. The user never sees it. */
  payload: string;
  /** Where the system allows, it keeps its time on the clock after travel, and not its instant. */
  followsClock: boolean;
}

export interface PendingReminder {
  id: string;
  text: string;
  payload: string;
  /** The system may have dropped its alarm, so it has to be set again. */
  mayBeLost: boolean;
}

export interface DeliveredReminder {
  id: string;
  payload: string;
  shownAt: Date;
}

export const REMINDER_BUTTONS = ['take', 'snooze', 'skip'] as const;

export interface ReminderAnswer extends DeliveredReminder {
  /** Null for a tap on the reminder itself. */
  button: (typeof REMINDER_BUTTONS)[number] | null;
}

/** Android's permission to be on time. The app cannot read whether it has it. */
export interface ExactAlarms {
  offByDefault: boolean;
  /** Resolves when the user comes back. */
  openSettings(): Promise<void>;
}

export interface ReminderService {
  /** How many reminders to plan, leaving room under the system's own cap. */
  readonly capacity: number;
  permission(): Promise<ReminderPermission>;
  requestPermission(): Promise<ReminderPermission>;
  /** Sets up what scheduled reminders need: their buttons, and Android's channel. */
  prepare(): Promise<void>;
  /** Replaces any reminder of the same id. One whose date has passed comes a minute from now. */
  schedule(id: string, date: Date, text: string, options: ScheduleOptions): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Cancels pending reminders and dismisses delivered ones. */
  cancelAll(): Promise<void>;
  pending(): Promise<PendingReminder[]>;
  delivered(): Promise<DeliveredReminder[]>;
  dismiss(id: string): Promise<void>;
  /**
   * Calls back once for each answer, also the one that launched the app. If the listener resolves
   * to false, the reminder can be answered again. Returns a stop.
   */
  onAnswer(listener: (answer: ReminderAnswer) => Promise<boolean>): () => void;
  /** Null where there is no such system page. */
  readonly openSystemSettings: (() => Promise<void>) | null;
  readonly exactAlarms: ExactAlarms | null;
}
