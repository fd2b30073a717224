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

async function schedule(id: string, date: Date, followsClock = true) {
  await service.prepare();
  await service.schedule(id, date, 'Due', { payload: `about ${id}`, followsClock });
}

async function deliver(id: string) {
  notifications.permission = 'granted';
  await schedule(id, new Date(Date.now() + 60_000));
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

test('a full plan and its closing reminder fit under the system cap', async () => {
  for (let index = 0; index <= service.capacity; index++) {
    await schedule(`r${index}`, inMinutes(index + 1));
  }
  expect(await service.pending()).toHaveLength(onAndroid ? 401 : 61);
});

test('a date that has passed, or is about to, still gets its reminder', async () => {
  await schedule('past', inMinutes(-5));
  await schedule('near', new Date(NOW + 300));
  expect(notifications.pending().map(({ date }) => +date - NOW)).toEqual([2000, 60_000]);
});

test('reminders can be cancelled and dismissed, singly or all at once', async () => {
  await deliver('a');
  await deliver('b');
  await schedule('c', inMinutes(10));
  await schedule('d', inMinutes(20));
  await service.dismiss('a');
  await service.cancel('c');
  expect(await service.delivered()).toEqual([
    { id: 'b', payload: 'about b', shownAt: inMinutes(2) },
  ]);
  expect(await service.pending()).toEqual([
    { id: 'd', text: 'Due', payload: 'about d', mayBeLost: false },
  ]);

  await service.cancelAll();
  expect([await service.delivered(), await service.pending()]).toEqual([[], []]);
});

test('a reminder shows while the app is open', async () => {
  expect(await notifications.handler?.handleNotification()).toMatchObject({
    shouldShowBanner: true,
  });
});

test('each of the three buttons opens the app', async () => {
  await deliver('a');
  expect(notifications.buttonsOf(notifications.delivered[0])).toMatchObject(
    ['Taken', 'Snooze', 'Skip'].map((buttonTitle) => ({
      buttonTitle,
      options: { opensAppToForeground: true },
    })),
  );
});

test('the answer that launched the app is heard once, and later ones until stopped', async () => {
  const listener = jest.fn(async () => true);
  await deliver('a');
  const sendAgain = notifications.tap('Taken');
  let stop = service.onAnswer(listener);
  sendAgain();
  await jest.advanceTimersByTimeAsync(0);
  expect(notifications.delivered).toEqual([]);
  stop();

  restart();
  stop = service.onAnswer(listener);
  await deliver('b');
  notifications.tap();
  stop();
  await deliver('c');
  notifications.tap();
  expect(listener.mock.calls).toEqual([
    [{ id: 'a', payload: 'about a', button: 'take', shownAt: inMinutes(1) }],
    [{ id: 'b', payload: 'about b', button: null, shownAt: inMinutes(2) }],
  ]);
});

test("opens the app's page in the system settings", async () => {
  await service.openSystemSettings?.();
  expect(systemPages.opened).toEqual(['app']);
});

if (onAndroid) {
  const oldChannel = (importance: number) =>
    notifications.channels.set('doses', {
      id: 'doses',
      name: 'Old',
      importance,
      enableVibrate: false,
    });

  test('reminders use a named channel that vibrates, and blocking it counts as denied', async () => {
    notifications.permission = 'granted';
    await schedule('a', inMinutes(1));
    const channel = notifications.channels.get(notifications.pending()[0].channelId);
    expect(channel).toMatchObject({ name: 'Dose reminders', importance: 6, enableVibrate: true });
    channel.importance = 2;
    expect(await service.permission()).toBe('denied');
  });

  test("an earlier channel is replaced, keeping the user's importance", async () => {
    oldChannel(4);
    await service.prepare();
    expect([...notifications.channels.values()]).toMatchObject([
      { importance: 4, enableVibrate: true },
    ]);
  });

  test('a refusal from before the channel was replaced is still a refusal', async () => {
    oldChannel(6);
    notifications.permission = 'refusedOnce';
    expect(await service.permission()).toBe('denied');
  });

  test('alarms from before a launch may be lost', async () => {
    await schedule('a', inMinutes(5));
    restart();
    expect(await service.pending()).toMatchObject([{ mayBeLost: true }]);
  });

  test("opens this app's exact-alarm page, or its general one where there is none", async () => {
    await service.exactAlarms.openSettings();
    systemPages.lacksAlarmsPage = true;
    await service.exactAlarms.openSettings();
    expect(systemPages.opened).toEqual([
      'android.settings.REQUEST_SCHEDULE_EXACT_ALARM package:app.treatmentlog.tracker',
      'android.settings.APPLICATION_DETAILS_SETTINGS package:app.treatmentlog.tracker',
    ]);
  });
} else {
  test('provisional permission counts as granted', async () => {
    notifications.permission = 'provisional';
    expect(await service.permission()).toBe('granted');
  });

  test('there is no exact-alarm page', () => expect(service.exactAlarms).toBeNull());
}
