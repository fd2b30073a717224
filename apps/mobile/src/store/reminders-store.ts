import {
  cameLate,
  dateOf,
  hasRemindersOn,
  type Arrival,
  type LocalDate,
} from '@treatment-log/domain';
import { createStore } from 'zustand';

import { reminderService, type ReminderPermission } from '@/device/reminders';

import { applyReminderPlan } from './apply-reminder-plan';
import { createQueue } from './queue';
import { recordsStore } from './records-store';

interface RemindersState {
  /** Null until it has been read. */
  permission: ReminderPermission | null;
  reachesUntil: LocalDate | null;
  failed: boolean;
  /** The time of the latest reminder that was seen to be late. */
  lateAt: Date | null;
}

export const remindersStore = createStore<RemindersState>(() => ({
  permission: null,
  reachesUntil: null,
  failed: false,
  lateAt: null,
}));

/** Lateness is the only sign that Android does not allow exact alarms. */
export function noteArrival(arrival: Arrival) {
  const { lateAt } = remindersStore.getState();
  const { at } = arrival.reminder;
  if (cameLate(arrival) && (!lateAt || lateAt < at)) remindersStore.setState({ lateAt: at });
}

const inOrder = createQueue();
const latestRecords = () => recordsStore.getState().records;

/** The one place that brings the system's reminders into step with the records. Never rejects. */
export const syncReminders = ({ mayAsk = false } = {}) =>
  inOrder(async () => {
    let permission = await reminderService.permission();
    if (
      permission === 'neverAsked' &&
      mayAsk &&
      hasRemindersOn(latestRecords(), dateOf(new Date()))
    ) {
      permission = await reminderService.requestPermission();
    }
    remindersStore.setState({ permission });
    if (permission === 'unavailable') return;

    const result = await applyReminderPlan(latestRecords, permission === 'granted');
    result.arrivals.forEach(noteArrival);
    remindersStore.setState({ failed: !result.done, reachesUntil: result.reachesUntil });
  }).catch(() => remindersStore.setState({ failed: true, reachesUntil: null }));
