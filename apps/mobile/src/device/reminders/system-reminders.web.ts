import type { ReminderService } from './reminder-service';

const nothing = async () => {};

/** A browser cannot show a reminder once its tab has closed. */
export const reminderService: ReminderService = {
  capacity: 0,
  permission: async () => 'unavailable',
  requestPermission: async () => 'unavailable',
  prepare: nothing,
  schedule: nothing,
  cancel: nothing,
  cancelAll: nothing,
  pending: async () => [],
  delivered: async () => [],
  dismiss: nothing,
  onAnswer: () => () => {},
  openSystemSettings: null,
  exactAlarms: null,
};
