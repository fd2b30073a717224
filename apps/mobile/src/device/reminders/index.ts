export type * from './reminder-service';
export { reminderService } from './system-reminders';
