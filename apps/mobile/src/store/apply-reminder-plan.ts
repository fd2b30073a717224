import {
  planReminders,
  readReminder,
  remainderOf,
  reminderId,
  type Records,
  type Reminder,
} from '@treatment-log/domain';

import { reminderService, type PendingReminder } from '@/device/reminders';

import { reminderWriter } from './reminder-text';

/** Tries every call even if one fails, since one stuck reminder must not strand the others. */
async function tryEach<Item>(items: Item[], call: (item: Item) => Promise<void>) {
  const results = await Promise.allSettled(items.map(call));
  return results.every(({ status }) => status === 'fulfilled');
}

function requestsFor(records: Records, reminders: Reminder[]) {
  const textOf = reminderWriter(records);
  return reminders.map((reminder) => ({
    id: reminderId(reminder),
    at: reminder.at,
    text: textOf(reminder),
    payload: JSON.stringify(reminder),
    // A snooze is a length of time, whatever the clock says.
    followsClock: reminder.kind !== 'snooze',
  }));
}

type Request = ReturnType<typeof requestsFor>[number];

/** A late alarm is not set again, which would make it later still. */
const isSet = ({ at, text, payload }: Request, now: Date, pending?: PendingReminder) =>
  pending?.text === text && pending.payload === payload && (at <= now || !pending.mayBeLost);

/** Makes only the calls that turn what the system holds into what the records call for. */
export async function applyReminderPlan(latestRecords: () => Records, permitted: boolean) {
  if (latestRecords().schedules.length === 0) await reminderService.cancelAll();
  const delivered = await reminderService.delivered();
  const pending = await reminderService.pending();
  // Read after the lists, so that a reminder that has just come is not planned again.
  const [records, now] = [latestRecords(), new Date()];

  const awaited = pending.flatMap(({ payload }) => readReminder(payload) ?? []);
  const plan = planReminders(records, now, reminderService.capacity, awaited);
  const requests = requestsFor(records, plan.reminders);
  const planned = new Set(requests.map(({ id }) => id));
  const pendingById = new Map(pending.map((one) => [one.id, one]));
  const shown = delivered.map((one) => ({ ...one, reminder: readReminder(one.payload) }));

  const stale = pending.filter(({ id }) => !planned.has(id));
  const answered = shown.filter(
    ({ reminder }) => !reminder || !remainderOf(records, reminder, now),
  );
  const missing = permitted
    ? requests.filter((one) => !isSet(one, now, pendingById.get(one.id)))
    : [];
  if (missing.length > 0) await reminderService.prepare();
  // Cancelling comes first, to stay under the system's cap.
  const done = [
    await tryEach(stale, ({ id }) => reminderService.cancel(id)),
    await tryEach(answered, ({ id }) => reminderService.dismiss(id)),
    await tryEach(missing, (one) => reminderService.schedule(one.id, one.at, one.text, one)),
  ].every(Boolean);

  return {
    done,
    reachesUntil: permitted && done ? plan.reachesUntil : null,
    /** Each reminder that was met, and the earliest that it came or can still come. */
    arrivals: [
      ...awaited.map((reminder) => ({ reminder, shownAt: now })),
      ...shown.flatMap(({ reminder, shownAt }) => (reminder ? { reminder, shownAt } : [])),
    ],
  };
}
