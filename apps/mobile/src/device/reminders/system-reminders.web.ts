import type { ReminderService } from './reminder-service';

const nothing = async () => {};

/** A browser cannot show a reminder once its tab has closed. */
export const reminderService: ReminderService = {
  capacity: 0,
  permission: async () => 'unavailable',
  requestPermission: async () => 'unavailable',
  schedule: nothing,
  cancel: nothing,
  cancelAll: nothing,
  pendingIds: async () => [],
  deliveredIds: async () => [],
  dismiss: nothing,
  onTap: () => () => {},
  openSystemSettings: null,
  openExactAlarmSettings: null,
};
