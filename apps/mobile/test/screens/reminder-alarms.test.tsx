// Reminders against a system that is late, forgetful or in another zone.
import { Platform } from 'react-native';

import { press, records, restart, screen, wait } from '../support/app';
import { returnToApp, setPhoneZone } from '../support/device-events';
import { notifications, systemPages } from '../support/doubles';
import { addAlongside, answer, comingToday, deliverAt, doseReminders } from '../support/reminders';
import { expectRows, lacks, launchWithRoutine, moveClockTo, sees, take } from '../support/routine';

const onAndroid = Platform.OS === 'android';
const BEFORE_DOSE = { at: '2027-01-04T07:00' };
const ASKS = /^Android can delay reminders by/;
const LATE = /^A reminder was late/;

describe('an alarm that is late', () => {
  beforeEach(() => launchWithRoutine(BEFORE_DOSE));

  it('is still pending after the app is opened at 08:05', async () => {
    await restart({ at: '2027-01-04T08:05' });
    expect(comingToday()[0]).toBe('08:00 1 dose scheduled for 08:00');
    expect(await deliverAt('2027-01-04T08:12')).toEqual(['1 dose scheduled for 08:00']);
  });

  it('comes only for the doses that are still unrecorded', async () => {
    await addAlongside('Metformin');
    await restart({ at: '2027-01-04T08:05' });
    await take();
    await returnToApp();
    expect(await deliverAt('2027-01-04T08:12')).toEqual(['1 dose scheduled for 08:00']);
  });

  it('does not come once its dose is recorded', async () => {
    await restart({ at: '2027-01-04T08:05' });
    await take();
    expect(await deliverAt('2027-01-04T23:00')).toEqual([]);
  });
});

describe('after a flight', () => {
  const nextInstant = () => notifications.pending()[0].date.toISOString();

  it('keeps a dose taken in Tokyo, and moves reminders to the clock of New York', async () => {
    setPhoneZone('Asia/Tokyo');
    await launchWithRoutine({ at: '2027-02-20T07:00', schedule: { startDate: '2027-02-20' } });
    await moveClockTo('2027-02-20T08:00');
    await take();
    lacks(/follow the local clock/);
    expect(nextInstant()).toBe('2027-02-20T23:00:00.000Z');

    setPhoneZone('America/New_York');
    jest.setSystemTime(new Date('2027-02-20T07:00'));
    await returnToApp();
    expectRows(/Semaglutide.*Taken/);
    expect(comingToday()).toEqual([]);
    expect(nextInstant()).toBe('2027-02-21T13:00:00.000Z');
    expect(doseReminders().slice(0, 2)).toEqual(['2027-02-21 08:00', '2027-02-22 08:00']);

    await press(/^Dismiss/);
    await restart();
    lacks(/follow the local clock/);
  });

  it('follows the local clock unopened on iOS, and keeps the old instants on Android', async () => {
    setPhoneZone('America/New_York');
    await launchWithRoutine();
    screen.unmount();
    setPhoneZone('America/Los_Angeles');
    expect(doseReminders()[0]).toBe(onAndroid ? '2027-01-05 05:00' : '2027-01-05 08:00');
  });

  it("saves a reminder's answer before it reloads an engine that kept the old zone", async () => {
    setPhoneZone('America/New_York');
    await launchWithRoutine(BEFORE_DOSE);
    await deliverAt('2027-01-04T08:00');
    const dosesAtReload = [];
    globalThis.expo.reloadAppAsync = async () => void dosesAtReload.push(records().doses.length);

    setPhoneZone('America/Halifax');
    const stale = jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(300);
    await returnToApp();
    await answer('Taken');
    await wait(1000);
    stale.mockRestore();
    expect(dosesAtReload).toEqual([1]);
  });
});

it('sets a follow-up in the hour that the clocks repeat after its dose, not before', async () => {
  setPhoneZone('America/New_York');
  await launchWithRoutine({ at: '2027-11-06T23:00', schedule: { times: ['01:45'] } });
  expect(notifications.pending().slice(0, 2)).toMatchObject([
    { date: new Date('2027-11-07T05:45Z') },
    { date: new Date('2027-11-07T06:15Z') },
  ]);
});

if (onAndroid) {
  const onAndroid14 = { ...BEFORE_DOSE, prepare: systemPages.runAndroid14 };
  const alarms = () => new Set(notifications.pending().map(({ alarm }) => alarm));

  it('asks for exact alarms when reminders are first turned on, and then sets them again', async () => {
    await launchWithRoutine(onAndroid14);
    sees(ASKS);
    expect(alarms()).toEqual(new Set(['inexact']));
    await press('Open that setting');
    lacks(ASKS);
    expect(alarms()).toEqual(new Set(['exact']));
    await restart();
    lacks(ASKS);
  });

  it('does not ask for exact alarms without reminders, or without permission for them', async () => {
    await launchWithRoutine({ ...onAndroid14, schedule: { reminders: false } });
    lacks(ASKS);
    await launchWithRoutine({
      prepare() {
        systemPages.runAndroid14();
        notifications.answer = 'refuse';
      },
    });
    lacks(ASKS);
  });

  it('asks again after "Not now" only when a reminder has been late', async () => {
    await launchWithRoutine(onAndroid14);
    await press('Not now');
    await restart({ at: '2027-01-04T08:01' });
    lacks(ASKS);
    lacks(LATE);
    expect(await deliverAt('2027-01-04T08:12')).toHaveLength(1);
    await answer();
    await press(LATE);
    lacks(LATE);
    expect(alarms()).toEqual(new Set(['exact']));
  });

  it('sets alarms that a force stop cancelled again at the next launch', async () => {
    await launchWithRoutine(BEFORE_DOSE);
    screen.unmount();
    notifications.forceStop();
    // Only new modules forget, as a new process does, which alarms they have set.
    jest.resetModules();
    jest.requireActual('@/store/records-store').recordsStore.setState({ records: records() });
    await jest.requireActual('@/store/reminders-store').syncReminders();
    expect(alarms()).toEqual(new Set(['exact']));
  });
} else {
  it('never asks for exact alarms', async () => {
    await launchWithRoutine(BEFORE_DOSE);
    await restart({ at: '2027-01-04T08:05' });
    lacks(LATE);
  });
}
