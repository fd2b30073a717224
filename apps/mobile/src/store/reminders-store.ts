import {
  dateOf,
  hasRemindersOn,
  isReminderOpen,
  planReminders,
  timeOf,
  type LocalDate,
  type PlannedReminder,
  type Records,
} from '@treatment-log/domain';
import { createStore } from 'zustand';

import { reminderService } from '@/device/reminders';
import type { ReminderPermission } from '@/device/reminders/reminder-service';
import { t } from '@/i18n';

import { createQueue } from './queue';
import { recordsStore } from './records-store';

interface RemindersState {
  /** Null until it has been read. */
  permission: ReminderPermission | null;
  reachesUntil: LocalDate | null;
  failed: boolean;
}

export const remindersStore = createStore<RemindersState>(() => ({
  permission: null,
  reachesUntil: null,
  failed: false,
}));

/** Lock screens are public, so the text names no medicine and no amount. */
const textOf = ({ at, doseCount }: PlannedReminder) =>
  doseCount > 0
    ? t('reminders.doses', { count: doseCount, time: timeOf(at) })
    : t('reminders.openApp', { time: timeOf(at) });

/** Tries every call even if one fails, since one stuck reminder must not strand the others. */
async function tryEach<Item>(items: Item[], call: (item: Item) => Promise<void>) {
  const results = await Promise.allSettled(items.map(call));
  return results.every(({ status }) => status === 'fulfilled');
}

async function applyPlan(records: Records, permitted: boolean) {
  const plan = planReminders(records, new Date(), reminderService.capacity);
  if (records.schedules.length === 0) await reminderService.cancelAll();
  const pending = await reminderService.pendingIds();
  const delivered = await reminderService.deliveredIds();

  const stale = pending.filter((id) => !plan.reminders.some((reminder) => reminder.id === id));
  const missing = permitted ? plan.reminders.filter(({ id }) => !pending.includes(id)) : [];
  const answered = delivered.filter((id) => !isReminderOpen(records, id));
  // Cancelling comes first, to stay under the system's cap.
  const done = [
    await tryEach(stale, (id) => reminderService.cancel(id)),
    await tryEach(answered, (id) => reminderService.dismiss(id)),
    await tryEach(missing, (one) => reminderService.schedule(one.id, one.at, textOf(one))),
  ].every(Boolean);
  return { failed: !done, reachesUntil: permitted && done ? plan.reachesUntil : null };
}

const inOrder = createQueue();

/** The one place that brings the system's reminders into step with the records. Never rejects. */
export const syncReminders = ({ mayAsk = false } = {}) =>
  inOrder(async () => {
    let permission = await reminderService.permission();
    const wanted = hasRemindersOn(recordsStore.getState().records, dateOf(new Date()));
    if (permission === 'neverAsked' && mayAsk && wanted) {
      permission = await reminderService.requestPermission();
    }
    remindersStore.setState({ permission });
    if (permission === 'unavailable') return;
    remindersStore.setState(
      await applyPlan(recordsStore.getState().records, permission === 'granted'),
    );
  }).catch(() => remindersStore.setState({ failed: true, reachesUntil: null }));
