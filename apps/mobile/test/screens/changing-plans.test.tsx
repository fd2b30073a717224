import { fireEvent } from 'expo-router/testing-library';

import { choose, field, fill, launch, pick, press, records, restart, wait } from '../support/app';
import { disk } from '../support/doubles';
import { givenSchedule, givenTaken, givenTreatment } from '../support/plans';
import {
  backToToday,
  deleteTakenDose,
  expectRows,
  lacks,
  launchWithRoutine,
  moveClockTo,
  open,
  openTreatment,
  SAVE_FAILED,
  sees,
  stock,
  take,
} from '../support/routine';

const WEEKLY = { schedule: { pattern: 'weekly' } } as const;
const edit = (place = 0) => open(`/schedules/${records().schedules[place].id}`);
const spans = () =>
  records()
    .schedules.map(({ amount, startDate, endDate }) => `${startDate} ${endDate} ${amount}`)
    .sort();

async function addWeekly(amount, start) {
  await openTreatment();
  await press('Add schedule');
  await fill('Amount', amount);
  await choose('Weekly');
  await pick('Start date', `${start}T12:00`);
  await press('Save');
}

it('adds no dose today when the start date is moved to the day of a late dose', async () => {
  await launchWithRoutine({ ...WEEKLY, at: '2027-01-04T07:00' });
  await moveClockTo('2027-01-06T19:00');
  await givenTaken('2027-01-04');
  await edit();
  await pick('Start date', '2027-01-06T12:00');
  sees(/No dose is added today/);
  await press('Save');
  expectRows();
  sees('Next: Semaglutide, Wed 13 Jan 08:00');
});

it('asks when an edit makes two schedules overlap', async () => {
  await launchWithRoutine(WEEKLY);
  await givenSchedule({ amount: 0.5, startDate: '2027-02-01' }, { endEarlier: true });
  await edit(1);
  await pick('Start date', '2027-01-18T12:00');
  await press('Save');
  sees(/two doses at the same time/);
  await press('End the other on Sun 17 Jan');
  expect(spans()).toEqual(['2027-01-04 2027-01-17 0.25', '2027-01-18 null 0.5']);
});

it.each([
  ['Keep it until then', [/0.25 mg/]],
  ['No doses until then', []],
])('asks about a later start date, and follows "%s"', async (answer, patterns) => {
  await launchWithRoutine(WEEKLY);
  await edit();
  await fill('Amount', '0.5');
  await pick('Start date', '2027-02-01T12:00');
  await press('Save');
  await press(answer);
  await restart({ at: '2027-01-18T09:00' });
  expectRows(...patterns);
  await restart({ at: '2027-02-01T09:00' });
  expectRows(/0.5 mg/);
});

it('fits a schedule between two others, and lets the earlier run on when it is deleted', async () => {
  await launchWithRoutine(WEEKLY);
  await givenSchedule({ amount: 1, startDate: '2027-03-01' }, { endEarlier: true });
  await addWeekly('0.5', '2027-02-01');
  await press('End each as the next starts');
  expect(spans()).toEqual([
    '2027-01-04 2027-01-31 0.25',
    '2027-02-01 2027-02-28 0.5',
    '2027-03-01 null 1',
  ]);
  await press('0.5 mg');
  await press('Delete');
  await press('Delete, and let the earlier one run on');
  expect(spans()).toEqual(['2027-01-04 2027-02-28 0.25', '2027-03-01 null 1']);
});

it('says how many misses a backdated replacement or a past end date removes', async () => {
  await launchWithRoutine({ ...WEEKLY, at: '2027-01-04T07:00' });
  await givenTaken('2027-01-04');
  await moveClockTo('2027-01-27T09:00');
  await addWeekly('0.5', '2027-01-11');
  sees(/This removes 3 missed doses/);
  await restart();
  await edit();
  await pick('End date (optional)', '2027-01-20T12:00');
  sees(/This removes 1 missed dose /);
});

it('shows each answer’s own doses and shortest gap', async () => {
  await launchWithRoutine(WEEKLY);
  await addWeekly('0.5', '2027-01-12');
  sees(/Mon 11 Jan 08:00 · 0.25 mg Tue 12 Jan 08:00 · 0.5 mg Tue 19 Jan .* Shortest gap: 24 h/);
  sees(/Tue 12 Jan 08:00 · 0.5 mg Mon 18 Jan 08:00 · 0.25 mg/);
});

it('names the next dose ahead after resuming, and restores what was archived as paused', async () => {
  await launchWithRoutine({ at: '2027-01-04T07:00' });
  await openTreatment();
  await press('Pause');
  await press('Archive');
  await press('Restore');
  await moveClockTo('2027-01-06T15:00');
  await press('Resume');
  sees('Next dose: Tomorrow 08:00 · 0.25 mg');
  await backToToday();
  expectRows(/While paused/);
});

it('takes an amount for each time, with its stock, and keeps them apart through edits', async () => {
  await launch({ at: '2027-01-04T07:00' });
  await open(`/schedules/new?treatmentId=${await givenTreatment('Tablets', { unit: 'tablet' })}`);
  await fill('Amount', '2');
  await choose('Daily');
  lacks('A different amount for each time');
  await press('Add time');
  await press('Add time');
  await press('A different amount for each time', 'checkbox');
  await fill('Amount at 20:00', '3');
  await fill('Amount at 12:00', '1');
  await press('A different amount for each time', 'checkbox');
  await press('A different amount for each time', 'checkbox');
  await press('Remove time 2');
  await fill('Quantity on hand', '60');
  await press('Save');
  expectRows(/08:00 · 2 tablets/, /12:00 · 1 tablet/);

  await edit();
  await pick('Time 1', '2027-01-04T21:00');
  await press('Save');
  expectRows(/12:00 · 1 tablet/, /21:00 · 2 tablets/);
  for (const time of ['12:00', '21:00']) {
    await press(`Taken, Tablets, ${time}`);
    await press('Save');
  }
  expect(stock()).toBe(57);
});

describe('steps', () => {
  const steps = [
    { from: '2027-02-01', amount: 0.5, amountAt: {} },
    { from: '2027-03-01', amount: 1, amountAt: {} },
  ];
  beforeEach(() => launchWithRoutine({ schedule: { pattern: 'weekly', steps } }));

  it('stay where they are when the time is edited, and start from the one in force', async () => {
    await moveClockTo('2027-02-09T09:00');
    await edit();
    expect(field('Amount')).toHaveDisplayValue('0.5');
    await pick('Time 1', '2027-02-09T20:00');
    await press('Add step');
    await fill('Step 3 amount', '2');
    await fill('Weeks until step 3', '2');
    await press('Save');
    await openTreatment();
    sees('Then 1 mg from Mon 1 Mar');
    sees('Then 2 mg from Mon 15 Mar');
    await choose('Monday 1 February');
    sees('Mon 1 Feb 08:00');
  });

  it('are refused out of order, beside their own field', async () => {
    await edit();
    await pick('Date of step 3', '2027-01-20T12:00');
    await press('Save');
    sees(/A step must begin after/);
    await press('Remove step 2');
    await press('Save');
    expect(records().schedules[0].steps).toEqual([{ ...steps[1], from: '2027-01-20' }]);
  });

  it('can be removed straight after typing in them', async () => {
    await edit();
    await press('Add step');
    await fill('Step 4 amount', '2');
    fireEvent(field('Step 4 amount'), 'blur');
    await press('Remove step 4');
    await wait(500);
    await fill('Amount', '0.3');
    await press('Save');
    expect(records().schedules).toMatchObject([{ amount: 0.3, steps }]);
  });

  it('keep their own amounts for each time when an earlier one is removed', async () => {
    const togglePerTime = () => press('A different amount for each time', 'checkbox');
    await edit();
    await press('Add time');
    await togglePerTime();
    await fill('Step 2 amount at 20:00', '7');
    await fill('Step 3 amount at 20:00', '2');
    await togglePerTime();
    await press('Remove step 2');
    await togglePerTime();
    await press('Save');
    expect(records().schedules[0].steps).toEqual([{ ...steps[1], amountAt: { '20:00': 2 } }]);
  });

  it('have one amount again once the box is unticked, whatever the others held', async () => {
    await edit();
    await press('Add time');
    await press('A different amount for each time', 'checkbox');
    await fill('Amount at 20:00', '7');
    await fill('Step 2 amount at 20:00', 'x');
    await press('Save');
    sees(/^Enter a number/);
    await press('A different amount for each time', 'checkbox');
    await press('Save');
    const [{ times, amountAt, steps: saved }] = records().schedules;
    expect([times, amountAt, saved]).toEqual([['08:00', '20:00'], {}, steps]);
  });

  it('keep their one amount when the first time is removed', async () => {
    await edit();
    await press('Add time');
    await press('Remove time 1');
    await press('Save');
    expect(records().schedules).toMatchObject([{ amount: 0.25, times: ['20:00'], steps }]);
  });

  it('follow a postponed start if the user asks', async () => {
    await edit();
    await pick('Start date', '2027-01-06T12:00');
    await press('Move them by 2 days too');
    lacks('Move them by 2 days too');
    await press('Save');
    await press('No doses until then');
    expect(records().schedules[0].steps.map(({ from }) => from)).toEqual([
      '2027-02-03',
      '2027-03-03',
    ]);
  });

  it('are not offered to follow a start that has passed', async () => {
    await moveClockTo('2027-01-12T09:00');
    await edit();
    await pick('Start date', '2027-01-14T12:00');
    lacks(/^Move them/);
  });

  it('cannot be dated in the past by an edit', async () => {
    await moveClockTo('2027-01-20T09:00');
    await edit();
    await pick('Date of step 2', '2027-01-11T12:00');
    await press('Save');
    expect(records().schedules[0].steps).toEqual(steps);
  });

  it('move with the day only when the user asks', async () => {
    await take();
    await moveClockTo('2027-01-13T19:00');
    await givenTaken('2027-01-11');
    await openTreatment();
    await press('Count from this dose');
    await press('Leave the schedule as it is');
    sees('Next dose: Mon 18 Jan 08:00 · 0.25 mg');
    await press('Count from this dose');
    await press('Count from this dose');
    sees('Next dose: Wed 20 Jan 08:00 · 0.25 mg');
    sees('Then 0.5 mg from Wed 3 Feb');
    lacks('Count from this dose');
  });
});

it('refuses every 3.5 days, and says what does that', async () => {
  await launchWithRoutine();
  await edit();
  await choose('Every N days');
  await fill('Number of days', '3.5');
  await press('Save');
  sees(/two weekly schedules/);
});

it('sets no end date until one is picked', async () => {
  await launchWithRoutine();
  await edit();
  await press('End date');
  await press('Save');
  expect(records().schedules[0].endDate).toBeNull();
});

describe('a late dose', () => {
  async function takeLate(date, at) {
    await moveClockTo(at);
    await givenTaken(date);
    await openTreatment();
    await press('Count from this dose');
  }
  beforeEach(() => launchWithRoutine({ ...WEEKLY, at: '2027-01-04T07:00' }));

  it('is asked for once if it is deleted after the schedule was counted from it', async () => {
    await takeLate('2027-01-04', '2027-01-06T19:00');
    await press('Count from this dose');
    await deleteTakenDose();
    await restart();
    expectRows();
    sees('1 dose unrecorded since Mon 4 Jan');
    await openTreatment();
    sees('Next dose: Wed 13 Jan 08:00 · 0.25 mg');
  });

  it('keeps its sheet open during the save, to show a failure', async () => {
    await takeLate('2027-01-04', '2027-01-06T19:00');
    const release = disk.holdWrites();
    disk.failAt(1);
    await press('Count from this dose');
    await press('Close');
    release();
    await wait();
    sees(SAVE_FAILED);
  });

  it('shows the doses of a schedule that would not move with it', async () => {
    await givenSchedule({ startDate: '2027-01-07', times: ['20:00'] });
    await takeLate('2027-01-04', '2027-01-06T08:00');
    sees(/Tomorrow 20:00.*Wed 13 Jan 08:00.*Shortest gap: 36 h/);
  });

  it('moves the planned schedule that follows it', async () => {
    await givenSchedule({ amount: 0.5, startDate: '2027-02-01' }, { endEarlier: true });
    await takeLate('2027-01-25', '2027-01-29T19:00');
    await press('Count from this dose');
    sees('Next dose: Fri 5 Feb 08:00 · 0.5 mg');
  });
});

it.each([
  ['2026-12-21', 2],
  ['2026-12-22', 0],
])('lists paper history from an earlier start of %s, with no misses', async (start, added) => {
  await launchWithRoutine(WEEKLY);
  await take();
  await moveClockTo('2027-01-06T09:00');
  await edit();
  await pick('Start date', `${start}T12:00`);
  await press('Save');
  expectRows();
  lacks(/unrecorded since/);
  await openTreatment();
  await press('Fill in past doses');
  sees(added ? `0 of ${added} ticked` : 'Nothing to fill in');
});

it('undoes a pause, so that the dose is due again, and else names it on Today', async () => {
  await launchWithRoutine();
  await openTreatment();
  await press('Pause');
  await backToToday();
  sees('Paused: Semaglutide');
  await press('Undo');
  expectRows(/Due/);
});
