import { fireEvent } from 'expo-router/testing-library';

import {
  choose,
  control,
  field,
  fill,
  launch,
  pick,
  press,
  records,
  restart,
  screen,
  wait,
} from '../support/app';
import { disk } from '../support/doubles';
import {
  backToToday,
  deleteTakenDose,
  expectRows,
  lacks,
  launchWithRoutine,
  moveClockTo,
  openTreatment,
  SAVE_FAILED,
  sees,
  stock,
  take,
} from '../support/routine';

describe('Welcome', () => {
  it('continues only once the box is ticked, and is not shown again', async () => {
    await launch({ accept: false });
    expect(control('Continue')).toBeDisabled();
    await press('I am 18 or older', 'checkbox');
    await press('Continue');
    sees('No treatments yet');
    await restart();
    sees('No treatments yet');
  });

  it.each(['/settings', '/treatments/new', '/log', '/nowhere'])('stands before %s', async (url) => {
    await launch({ url, accept: false });
    expect(control('Continue')).toBeDisabled();
  });
});

it.each(['/doses/gone', '/treatments/gone', '/schedules/gone', '/supplies/gone', '/nowhere'])(
  'says that %s is not found',
  async (url) => {
    await launch();
    await restart({ url });
    sees('Not found');
    await press('Go to Today');
    sees('No treatments yet');
  },
);

describe('recording', () => {
  it('refuses a one-off dose dated tomorrow, and saves one dated yesterday', async () => {
    await launchWithRoutine();
    await press('Log one-off dose');
    await fill('Amount', '1');
    await pick('Date', '2027-01-05T12:00');
    await press('Save');
    sees(/more than 5 minutes in the future/);
    expect(records().doses).toEqual([]);

    await pick('Date', '2027-01-03T12:00');
    await press('Save');
    expect(records().doses).toMatchObject([{ oneOff: true, amount: 1 }]);
  });

  it('takes stock from 10 to 9, and returns it when the dose is deleted', async () => {
    await launchWithRoutine();
    await take();
    expectRows(/Taken 09:00/);
    await openTreatment();
    sees(/9 pens left/);
    await deleteTakenDose();
    sees(/10 pens left/);
    await restart();
    expectRows(/Due/);
    expect(stock()).toBe(10);
  });

  it('shows the banner once a dose brings the supply to its threshold', async () => {
    await launchWithRoutine({ quantity: 3, lowThreshold: 2 });
    lacks(/^Low supply/);
    await take();
    sees(/^Low supply: Pens \(Semaglutide\), 2 pens left/);
  });

  it('draws no stock for a skip until it is edited to taken', async () => {
    await launchWithRoutine();
    await press('Skip, Semaglutide');
    await fill('Reason', 'Nausea');
    await press('Save');
    expect(records().doses).toMatchObject([{ status: 'skipped', note: 'Nausea' }]);
    expect(stock()).toBe(10);

    await press(/^Semaglutide, .*Skipped/);
    await choose('Taken');
    await press('Save');
    expectRows(/Taken/);
    expect(stock()).toBe(9);
  });

  it('shows a failed write, keeps what was typed, and saves on the next try', async () => {
    await launchWithRoutine();
    await press('Taken, Semaglutide');
    await fill('Note', 'After breakfast');
    disk.failAt(1);
    await press('Save');
    sees(SAVE_FAILED);
    expect(field('Note')).toHaveDisplayValue('After breakfast');
    expect([records().doses, stock()]).toEqual([[], 10]);

    await press('Save');
    await restart();
    expect(records().doses).toMatchObject([{ note: 'After breakfast' }]);
    expect(stock()).toBe(9);
  });

  it('saves once on a double tap, and loses no dose to slow storage', async () => {
    await launchWithRoutine({ quantity: 100 });
    disk.delayMs = 400;
    const doubleTapSave = async () => {
      const save = control('Save');
      fireEvent.press(save);
      fireEvent.press(save);
      await wait();
      fireEvent.press(save);
      await wait(3000);
    };
    await press('Taken, Semaglutide');
    await doubleTapSave();
    await press('Log one-off dose');
    await doubleTapSave();

    disk.delayMs = 0;
    await restart();
    expect(records().doses).toHaveLength(2);
    expect(stock()).toBe(98);
  });
});

describe('undo', () => {
  beforeEach(async () => {
    await launchWithRoutine();
    await take();
    await deleteTakenDose();
  });

  it('puts the dose and its stock back within five seconds', async () => {
    await wait(4800);
    await press('Undo');
    await restart();
    expectRows(/Taken 09:00/);
    expect(stock()).toBe(9);
  });

  it('is gone after five seconds', async () => {
    await wait(5000);
    expect(screen.queryByRole('button', { name: /^Undo/ })).toBeNull();
    expect(stock()).toBe(10);
  });

  it('is offered again if it could not be saved', async () => {
    disk.failAt(1);
    await press('Undo');
    sees(SAVE_FAILED);
    await press('Undo');
    expect(stock()).toBe(9);
  });
});

it('follows the clock and the day while it stays open', async () => {
  await launchWithRoutine({ at: '2027-01-04T07:59' });
  expectRows(/Upcoming/);
  await moveClockTo('2027-01-04T08:00');
  expectRows(/Due/);
  await moveClockTo('2027-01-04T12:01');
  expectRows(/Overdue/);
  await openTreatment();
  await moveClockTo('2027-01-05T00:00');
  await backToToday();
  sees('Tuesday 5 January');
  expectRows(/08:00.*Upcoming/);
});

it('records last night’s dose from a sheet that was open over midnight', async () => {
  await launchWithRoutine({ at: '2027-01-04T23:59', schedule: { times: ['22:00'] } });
  await press('Taken, Semaglutide');
  await moveClockTo('2027-01-05T00:30');
  await press('Save');
  expect(records().doses).toMatchObject([{ occurrence: { date: '2027-01-04' } }]);
  expect(new Date(records().doses[0].takenAt).getDate()).toBe(5);
  expectRows(/22:00.*Upcoming/);
});
