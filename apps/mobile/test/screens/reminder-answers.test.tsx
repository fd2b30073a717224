import { changeSettings, recordOneOff, saveSchedule } from '@treatment-log/domain';
import { act } from 'expo-router/testing-library';

import { fill, press, records, restart, screen, wait } from '../support/app';
import { disk, notifications } from '../support/doubles';
import {
  addAlongside,
  answer,
  answerFromClosed,
  comingToday,
  deliverAt,
} from '../support/reminders';
import {
  given,
  lacks,
  launchWithRoutine,
  moveClockTo,
  open,
  openTreatment,
  SAVE_FAILED,
  sees,
  stock,
  take,
  TAKEN,
} from '../support/routine';

const BEFORE_DOSE = { at: '2027-01-04T07:00' };

/** Such as "2027-01-04 08:00 taken". */
const entries = () =>
  records().doses.map(
    ({ occurrence, status }) => `${occurrence?.date} ${occurrence?.time} ${status}`,
  );

async function withDelivered(...others: string[]) {
  await launchWithRoutine(BEFORE_DOSE);
  await addAlongside(...others);
  await deliverAt('2027-01-04T08:00');
}

describe('Taken', () => {
  it('records the dose at the time of the tap, with Undo', async () => {
    await withDelivered();
    await moveClockTo('2027-01-04T08:07');
    const tappedAt = new Date().toISOString();
    await answer('Taken');
    expect(records().doses).toMatchObject([{ takenAt: tappedAt, amount: 0.25, unit: 'mg' }]);
    expect([stock(), notifications.delivered, comingToday()]).toEqual([9, [], []]);

    await press('Undo');
    expect([entries(), stock()]).toEqual([[], 10]);
    expect(comingToday()).toEqual(['08:30 Not recorded yet: 1 dose scheduled for 08:00']);
  });

  it('on a follow-up records the two of three doses that were left', async () => {
    await withDelivered('Metformin', 'Vitamin D');
    await moveClockTo('2027-01-04T08:10');
    await take();
    const [first] = records().doses;
    expect(await deliverAt('2027-01-04T08:30')).toEqual([
      'Not recorded yet: 2 doses scheduled for 08:00',
    ]);
    await answer('Taken');
    expect(entries()).toEqual(Array(3).fill('2027-01-04 08:00 taken'));
    expect([records().doses[0], stock(), notifications.delivered]).toEqual([first, 9, []]);
  });

  it("at 00:20 records last night's dose from a closed app, and tonight's keeps its reminder", async () => {
    await launchWithRoutine({ schedule: { times: ['22:00'] } });
    await given(changeSettings({ followUps: false }));
    await answerFromClosed('Taken', '2027-01-05T00:20');
    expect(entries()).toEqual(['2027-01-04 22:00 taken']);
    expect(comingToday()).toEqual(['22:00 1 dose scheduled for 22:00']);
    expect(screen.getByRole('button', { name: 'Undo' })).toBeTruthy();
    expect(notifications.lastResponse).toBeNull();
  });

  it('changes nothing more when its response arrives again, even after Undo', async () => {
    await launchWithRoutine(BEFORE_DOSE);
    const sendAgain = await answerFromClosed('Taken', '2027-01-04T08:01');
    act(sendAgain);
    await wait();
    expect([entries().length, stock()]).toEqual([1, 9]);
    lacks(/Already logged/);
    await press('Undo');
    act(sendAgain);
    await wait();
    expect(entries()).toEqual([]);
  });

  it('says "Already logged" when the response comes again after a restart', async () => {
    await withDelivered();
    const sendAgain = await answer('Taken');
    await restart();
    act(sendAgain);
    await wait();
    sees(/Already logged/);
    expect([entries().length, stock()]).toEqual([1, 9]);
  });

  it('says that it could not be saved, and keeps the follow-up', async () => {
    await withDelivered();
    disk.failAt(1);
    const sendAgain = await answer('Taken');
    sees(SAVE_FAILED);
    expect([entries(), comingToday().length]).toEqual([[], 1]);
    act(sendAgain);
    await wait();
    expect(entries()).toHaveLength(1);
  });

  it('is saved while a form is being edited, and does not drop what was typed', async () => {
    await withDelivered();
    await open('/symptoms/new');
    await fill('Symptom name', 'Headache');
    await answer('Taken');
    expect(entries()).toHaveLength(1);
    expect(screen.getByDisplayValue('Headache', { includeHiddenElements: true })).toBeTruthy();
  });

  const edit = (fields) =>
    saveSchedule(records().schedules[0].id, { ...records().schedules[0], ...fields });

  it.each([
    ['a close dose', () => given(recordOneOff(records().treatments[0].id, TAKEN)), 0.25],
    ['a changed amount', () => given(edit({ amount: 0.5 })), 0.5],
    ['a reminder over four hours old', () => moveClockTo('2027-01-04T12:01'), 0.25],
  ])('opens the sheet for %s', async (_case, arrange, amount) => {
    await withDelivered();
    await arrange();
    const scheduled = () => records().doses.filter(({ oneOff }) => !oneOff);
    await answer('Taken');
    expect(scheduled()).toEqual([]);
    await press('Save');
    expect(scheduled()).toMatchObject([{ status: 'taken', amount }]);
  });
});

describe('Skip', () => {
  it('opens the skip sheet, from a closed app too', async () => {
    await launchWithRoutine(BEFORE_DOSE);
    await answerFromClosed('Skip', '2027-01-04T08:01');
    expect(entries()).toEqual([]);
    await press('Save');
    expect([entries(), stock(), comingToday()]).toEqual([['2027-01-04 08:00 skipped'], 10, []]);
  });

  it('skips several doses together', async () => {
    await withDelivered('Metformin');
    await answer('Skip');
    await press('Save');
    expect(entries()).toEqual(Array(2).fill('2027-01-04 08:00 skipped'));
  });
});

describe('Snooze', () => {
  const SNOOZED = 'Snoozed: 1 dose scheduled for 08:00';

  it('comes once, after a restart of the app and the phone, and can be answered', async () => {
    await launchWithRoutine(BEFORE_DOSE);
    await answerFromClosed('Snooze', '2027-01-04T08:05');
    sees('Snoozed until 08:35');
    expect([entries(), notifications.delivered]).toEqual([[], []]);

    notifications.scheduled.clear();
    await restart({ at: '2027-01-04T08:10' });
    notifications.restartPhone();
    expect(await deliverAt('2027-01-04T08:34')).toEqual([]);
    expect(await deliverAt('2027-01-04T11:00')).toEqual([SNOOZED]);
    await answer('Taken');
    expect(entries()).toEqual(['2027-01-04 08:00 taken']);
  });

  it('does not come once the treatment is paused', async () => {
    await withDelivered();
    await answer('Snooze');
    expect(comingToday()).toEqual([`08:30 ${SNOOZED}`]);
    await moveClockTo('2027-01-04T08:10');
    await openTreatment();
    await press('Pause');
    expect(notifications.pending()).toEqual([]);
  });

  it('loses a dose that is then recorded', async () => {
    await withDelivered('Metformin');
    await answer('Snooze');
    await take();
    expect(comingToday()).toEqual([`08:30 ${SNOOZED}`]);
  });
});

describe('a tap on the reminder itself', () => {
  async function expectTodayOnOffer() {
    expect(screen).toHavePathname('/');
    await take();
    expect(entries()).toEqual(['2027-01-04 08:00 taken']);
  }

  it.each([
    ['another tab', []],
    ['a page over another tab', ['Settings']],
  ])('opens Today from %s', async (_place, buttons) => {
    await withDelivered();
    await press('Log', 'tab');
    for (const name of buttons) await press(name);
    await answer();
    await expectTodayOnOffer();
  });

  it("offers today's dose though another day was picked", async () => {
    await withDelivered();
    await press(/^Tuesday,? 5 January/, 'radio');
    await answer();
    await expectTodayOnOffer();
  });

  it('opens Today from a closed app', async () => {
    await launchWithRoutine(BEFORE_DOSE);
    await answerFromClosed(undefined, '2027-01-04T08:00');
    await expectTodayOnOffer();
  });
});
