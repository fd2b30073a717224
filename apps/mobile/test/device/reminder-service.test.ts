import { Platform } from 'react-native';

import type { ReminderService } from '@/device/reminders';

import { notifications, resetPhone, systemPages } from '../support/doubles';

const onAndroid = Platform.OS === 'android';
const NOW = Date.UTC(2026, 2, 1, 7);
const inMinutes = (minutes: number) => new Date(NOW + minutes * 60_000);

let service: ReminderService;
function restart() {
  jest.resetModules();
  service = jest.requireActual('@/device/reminders').reminderService;
}

async function deliver(id: string) {
  notifications.permission = 'granted';
  await service.schedule(id, new Date(Date.now() + 60_000), 'Due');
  jest.advanceTimersByTime(60_000);
  notifications.deliverDue();
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  resetPhone();
  restart();
});
afterEach(() => jest.useRealTimers());

test('reading the permission does not ask for it, and asking gets it', async () => {
  expect(await service.permission()).toBe('neverAsked');
  expect(await service.permission()).toBe('neverAsked');
  expect(notifications.prompts).toBe(0);
  expect(await service.requestPermission()).toBe('granted');
});

test('a refusal is still a refusal after a restart', async () => {
  notifications.answer = 'refuse';
  expect(await service.requestPermission()).toBe('denied');
  restart();
  expect(await service.permission()).toBe('denied');
});

test('notifications turned off in the system are denied', async () => {
  notifications.permission = 'denied';
  expect(await service.permission()).toBe('denied');
});

test('a full plan fits under the system cap', async () => {
  for (let index = 1; index <= service.capacity; index++) {
    await service.schedule(`r${index}`, inMinutes(index), 'Due');
  }
  expect(await service.pendingIds()).toHaveLength(onAndroid ? 400 : 60);
});

test('a past date is skipped, and a real failure is reported', async () => {
  await service.schedule('past', inMinutes(-1), 'Due');
  await service.schedule('now', inMinutes(0), 'Due');
  expect(notifications.pending()).toEqual([]);
  notifications.failing = true;
  await expect(service.schedule('soon', inMinutes(1), 'Due')).rejects.toThrow();
});

test('reminders can be cancelled and dismissed, singly or all at once', async () => {
  await deliver('a');
  await deliver('b');
  await service.schedule('c', inMinutes(10), 'Due');
  await service.schedule('d', inMinutes(20), '2 doses');
  await service.dismiss('a');
  await service.cancel('c');
  expect(await service.deliveredIds()).toEqual(['b']);
  expect(notifications.pending()).toMatchObject([
    { id: 'd', date: inMinutes(20), text: '2 doses' },
  ]);

  await service.cancelAll();
  expect([await service.deliveredIds(), await service.pendingIds()]).toEqual([[], []]);
});

test('a reminder shows while the app is open', async () => {
  expect(await notifications.handler?.handleNotification()).toMatchObject({
    shouldShowBanner: true,
  });
});

test('a tap that launched the app is reported once, and later taps until stopped', async () => {
  const listener = jest.fn();
  await deliver('a');
  notifications.tap();
  service.onTap(listener)();
  expect(listener).toHaveBeenCalledTimes(1);

  restart();
  const stop = service.onTap(listener);
  expect(listener).toHaveBeenCalledTimes(1);
  await deliver('b');
  notifications.tap();
  stop();
  await deliver('c');
  notifications.tap();
  expect(listener).toHaveBeenCalledTimes(2);
});

test("opens the app's page in the system settings", async () => {
  await service.openSystemSettings?.();
  expect(systemPages.opened).toEqual(['app']);
});

if (onAndroid) {
  test('reminders use a named channel, and blocking it counts as denied', async () => {
    notifications.permission = 'granted';
    await service.schedule('a', inMinutes(1), 'Due');
    const channel = notifications.channels.get(notifications.pending()[0]!.channelId!)!;
    expect(channel.name).toMatch(/reminders$/i);
    channel.importance = 2;
    expect(await service.permission()).toBe('denied');
  });

  test('alarms lost to a force stop are set again at the next launch', async () => {
    await service.schedule('a', inMinutes(5), 'Due');
    notifications.forceStop();
    restart();
    await service.pendingIds();
    expect(notifications.pending()).toMatchObject([
      { date: inMinutes(5), text: 'Due', armed: true },
    ]);
  });

  test("opens the exact-alarm page, or the app's own where there is none", async () => {
    await service.openExactAlarmSettings?.();
    systemPages.lacksIntents = true;
    await service.openExactAlarmSettings?.();
    expect(systemPages.opened).toEqual(['android.settings.REQUEST_SCHEDULE_EXACT_ALARM', 'app']);
  });
} else {
  test('provisional permission counts as granted', async () => {
    notifications.permission = 'provisional';
    expect(await service.permission()).toBe('granted');
  });

  test('there is no exact-alarm page', () => expect(service.openExactAlarmSettings).toBeNull());
}
