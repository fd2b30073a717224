// For the type checker. Metro picks the .native or .web file.
export { reminderService } from './system-reminders.native';
