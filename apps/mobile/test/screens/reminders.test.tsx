import { changeSettings, dateOf, editSchedule, timeOf } from '@treatment-log/domain';
import { act } from 'expo-router/testing-library';
import { AppState, Platform } from 'react-native';

import { press, records, restart, wait } from '../support/app';
import { notifications, systemPages } from '../support/doubles';
import {
  deleteTakenDose,
  expectRows,
  given,
  lacks,
  launchWithRoutine,
  moveClockTo,
  openTreatment,
  sees,
  take,
} from '../support/routine';

const DENIED = /^Notification permission is denied/;
const FAILED = /^Reminders could not be updated/;

const doseReminders = () =>
  notifications
    .pending()
    .filter(({ text }) => /^\d+ doses? scheduled/.test(text))
    .map(({ date }) => `${dateOf(date)} ${timeOf(date)}`);

it('sets the soonest reminders for three doses a day, and extends them on day 29', async () => {
  const times = ['08:00', '14:00', '20:00'];
  const slotsFrom = (day: number) =>
    Array.from({ length: 40 }, (_, later) => dateOf(new Date(2027, 0, day + later))).flatMap(
      (date) => times.map((time) => `${date} ${time}`),
    );
  const expectSoonestFrom = (day: number) => {
    const set = doseReminders();
    expect(set.length).toBeGreaterThanOrEqual(Platform.OS === 'ios' ? 60 : 90);
    expect(set).toEqual(slotsFrom(day).slice(0, set.length));
    expect(notifications.pending().at(-1).text).toMatch(/Open the app/);
  };
  await launchWithRoutine({ at: '2027-01-04T07:00', schedule: { times } });
  expectSoonestFrom(4);
  expect(notifications.prompts).toBe(1);
  expect(notifications.pending()[0].text).toBe('1 dose scheduled for 08:00');

  await restart({ at: '2027-02-01T07:00' });
  expectSoonestFrom(32);
  await press('Settings');
  sees(/^Reminders reach/);
});

it('sets a reminder for a dose 84 days away', async () => {
  await launchWithRoutine({ schedule: { pattern: 'everyNDays', intervalDays: 84 } });
  expect(doseReminders()).toEqual(['2027-03-29 08:00']);
});

it('cancels the reminder of a dose recorded early, and restores it on delete', async () => {
  await launchWithRoutine({ at: '2027-01-04T19:00', schedule: { times: ['20:00'] } });
  expect(doseReminders()[0]).toBe('2027-01-04 20:00');
  await take('20:00');
  expect(doseReminders()[0]).toBe('2027-01-05 20:00');
  await moveClockTo('2027-01-04T19:30');
  await deleteTakenDose();
  expect(doseReminders()[0]).toBe('2027-01-04 20:00');
  await press('Undo');
  expect(doseReminders()[0]).toBe('2027-01-05 20:00');
});

it('has no reminders during a pause', async () => {
  await launchWithRoutine();
  const before = doseReminders();
  expect(before[0]).toBe('2027-01-05 08:00');
  await openTreatment();
  await press('Pause');
  expect(notifications.pending()).toEqual([]);
  await press('Resume');
  expect(doseReminders()).toEqual(before);
});

describe('a delivered reminder', () => {
  beforeEach(async () => {
    await launchWithRoutine({ at: '2027-01-04T07:00' });
    await moveClockTo('2027-01-04T08:00');
    notifications.deliverDue();
  });

  it('stays until its dose is recorded', async () => {
    await restart();
    expect(notifications.delivered).toHaveLength(1);
    await take();
    expect(notifications.delivered).toEqual([]);
  });

  it('opens Today from another screen', async () => {
    await press('Log', 'tab');
    await press('Settings');
    act(() => notifications.tap());
    await wait();
    expectRows(/Due/);
  });

  it('opens Today from a closed app', async () => {
    notifications.tapListeners.clear();
    notifications.tap();
    await restart();
    expectRows(/Due/);
    expect(notifications.lastTap).toBeNull();
  });
});

it('lists doses with a note when permission is denied, until it is granted', async () => {
  const listen = jest.mocked(AppState.addEventListener);
  listen.mockClear();
  await launchWithRoutine({ prepare: () => (notifications.permission = 'denied') });
  sees(DENIED);
  expectRows(/08:00.*Due/);
  expect(notifications.pending()).toEqual([]);
  await press('Settings');
  sees(DENIED);
  await press('Open system settings');
  expect(systemPages.opened).toEqual(['app']);

  notifications.permission = 'granted';
  act(() => listen.mock.calls.forEach(([event, tell]) => event === 'change' && tell('active')));
  await wait();
  lacks(DENIED);
  expect(doseReminders()[0]).toBe('2027-01-05 08:00');
});

it('keeps the save when reminders cannot be set, and tries again', async () => {
  await launchWithRoutine({ prepare: () => (notifications.failing = true) });
  await take();
  sees(FAILED);
  await restart();
  expect(records().doses).toHaveLength(1);
  notifications.failing = false;
  await press('Try again');
  lacks(FAILED);
  expect(doseReminders()[0]).toBe('2027-01-05 08:00');
});

it('moves reminders with an edited time, except for a dose already taken', async () => {
  await launchWithRoutine({ schedule: { times: ['08:00', '20:00'] } });
  await take();
  const [schedule] = records().schedules;
  await given(editSchedule(schedule.id, { ...schedule, times: ['10:00', '21:00'] }));
  expect(doseReminders().slice(0, 2)).toEqual(['2027-01-04 21:00', '2027-01-05 10:00']);
});

it('says that times follow the local clock after travel, until dismissed', async () => {
  await launchWithRoutine();
  lacks(/follow the local clock/);
  await given(changeSettings({ knownZone: 'Pacific/Chatham' }));
  sees(/follow the local clock/);
  await press('Dismiss');
  await restart();
  lacks(/follow the local clock/);
});
