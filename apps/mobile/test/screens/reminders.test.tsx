import { dateOf } from '@treatment-log/domain';
import { act, fireEvent } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { dispatch } from '@/store/records-store';

import { choose, press, records, restart, screen, wait } from '../support/app';
import { returnToApp, setAppState } from '../support/device-events';
import { notifications, systemPages } from '../support/doubles';
import { addAlongside, comingToday, deliverAt, doseReminders } from '../support/reminders';
import {
  deleteTakenDose,
  expectRows,
  given,
  lacks,
  launchWithRoutine,
  moveClockTo,
  sees,
  take,
  takeCommand,
} from '../support/routine';

const DENIED = /^Notification permission is denied/;
const FAILED = /^Reminders could not be updated/;
const BEFORE_DOSE = { at: '2027-01-04T07:00' };
const FIRST = '08:00 1 dose scheduled for 08:00';
const FOLLOW_UP = 'Not recorded yet: 1 dose scheduled for 08:00';

async function toggle(name: string, value: boolean) {
  const control = screen.getByLabelText(name);
  expect(control.props.accessibilityLabel).toBe(name);
  fireEvent(control, 'change', { nativeEvent: { value } });
  await wait();
}

it('sets the soonest reminders for three doses a day, and extends them on day 29', async () => {
  const times = ['08:00', '14:00', '20:00'];
  const expectSoonestFrom = (day: number) => {
    // Six places go to follow-ups, and the closing reminder is extra.
    const length = (Platform.OS === 'ios' ? 60 : 400) - 6 + 1;
    const slotOf = (_, index: number) =>
      `${dateOf(new Date(2027, 0, day + Math.floor(index / 3)))} ${times[index % 3]}`;
    expect(doseReminders()).toEqual(Array.from({ length }, slotOf));
    expect(notifications.pending().at(-1).text).toMatch(/Open the app/);
  };
  await launchWithRoutine({ ...BEFORE_DOSE, schedule: { times } });
  expectSoonestFrom(4);
  expect(notifications.prompts).toBe(1);

  await deliverAt('2027-02-01T07:00');
  await restart();
  expectSoonestFrom(32);
  await press('Settings');
  sees(Platform.OS === 'ios' ? /^Reminders reach.*18 Feb/ : /^Reminders reach.*12 Jun/);
});

it('cancels the reminder of a dose recorded early, and restores it on delete', async () => {
  await launchWithRoutine({ at: '2027-01-04T19:00', schedule: { times: ['20:00'] } });
  expect(doseReminders()[0]).toBe('2027-01-04 20:00');
  await take('20:00');
  expect(comingToday()).toEqual([]);
  await moveClockTo('2027-01-04T19:30');
  await deleteTakenDose();
  expect(doseReminders()[0]).toBe('2027-01-04 20:00');
  await press('Undo');
  expect(comingToday()).toEqual([]);
});

it("shows a save before it touches reminders, and then only that dose's", async () => {
  await launchWithRoutine(BEFORE_DOSE);
  notifications.calls = 0;
  await act(() => dispatch(takeCommand()));
  await wait(0);
  expectRows(/Taken/);
  expect([notifications.calls, comingToday().length]).toEqual([0, 2]);
  await wait();
  expect(comingToday()).toEqual([]);
  // A full plan also moves on by the two places that were freed.
  expect(notifications.calls).toBe(Platform.OS === 'ios' ? 6 : 2);
});

it('does not wait for a timer once the user has left the app', async () => {
  await launchWithRoutine(BEFORE_DOSE);
  await act(() => dispatch(takeCommand()));
  setAppState('background');
  await wait(0);
  expect(comingToday()).toEqual([]);
  await returnToApp();
});

it('leaves a delivered reminder up until all of its doses are recorded', async () => {
  await launchWithRoutine(BEFORE_DOSE);
  await addAlongside('Metformin');
  expect(await deliverAt('2027-01-04T08:00')).toEqual(['2 doses scheduled for 08:00']);
  await take();
  await restart();
  expect(notifications.delivered).toHaveLength(1);
  await press('Taken, Metformin');
  await press('Save');
  expect(notifications.delivered).toEqual([]);
});

it('keeps reminders through a restart of the phone, with the app closed', async () => {
  await launchWithRoutine(BEFORE_DOSE);
  screen.unmount();
  notifications.restartPhone();
  expect(await deliverAt('2027-01-04T09:00')).toEqual(['1 dose scheduled for 08:00', FOLLOW_UP]);
});

it("replaces version 1's reminders", async () => {
  await launchWithRoutine(BEFORE_DOSE);
  notifications.scheduled.clear();
  const date = new Date('2027-01-04T08:00');
  const id = `${date.getTime()}-08:00-1`;
  notifications.scheduled.set(id, { id, date, text: '1 dose scheduled for 08:00', alarm: 'exact' });
  await restart();
  expect(comingToday()).toEqual([FIRST, `08:30 ${FOLLOW_UP}`]);
  expect(notifications.buttonsOf(notifications.pending()[0])).toHaveLength(3);
});

describe('Settings', () => {
  beforeEach(async () => {
    await launchWithRoutine(BEFORE_DOSE);
    await press('Settings');
  });

  it('changes the interval of follow-ups, and turns them off', async () => {
    await choose('15 min');
    expect(comingToday()).toEqual([FIRST, `08:15 ${FOLLOW_UP}`]);
    await toggle('Follow-up', false);
    await restart();
    expect(comingToday()).toEqual([FIRST]);
  });

  it('names medicines only while that is turned on', async () => {
    const named = () =>
      notifications.pending().filter((one) => /Sema|Metf/.test(one.text + one.data));
    await addAlongside('Metformin');
    expect(named()).toEqual([]);
    await toggle('Medicine names', true);
    expect(comingToday()[0]).toBe('08:00 2 doses scheduled for 08:00 (Semaglutide, Metformin)');
    await toggle('Medicine names', false);
    expect(named()).toEqual([]);
  });
});

it('lists doses with a note when permission is denied, until it is granted', async () => {
  await launchWithRoutine({ prepare: () => (notifications.permission = 'denied') });
  await press(DENIED);
  expectRows(/Semaglutide/);
  expect(notifications.pending()).toEqual([]);
  await press('Settings');
  sees(DENIED);
  await press('Open system settings');
  expect(systemPages.opened).toEqual(['app', 'app']);

  notifications.permission = 'granted';
  await returnToApp();
  lacks(DENIED);
  expect(doseReminders()[0]).toBe('2027-01-05 08:00');
});

it('keeps the save when reminders cannot be set, and tries again', async () => {
  await launchWithRoutine({ prepare: () => (notifications.failing = true) });
  await given(takeCommand());
  sees(FAILED);
  await restart();
  expect(records().doses).toHaveLength(1);
  notifications.failing = false;
  await press('Try again');
  lacks(FAILED);
  expect(doseReminders()[0]).toBe('2027-01-05 08:00');
});
