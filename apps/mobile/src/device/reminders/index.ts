export type { ReminderPermission, ReminderService } from './reminder-service';
export { reminderService } from './system-reminders';
