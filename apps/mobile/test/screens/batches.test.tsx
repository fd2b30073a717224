import { countSupply } from '@treatment-log/domain';

import { choose, control, fill, pick, press, records, restart, screen } from '../support/app';
import { givenOneOff, givenSchedule, givenTreatment } from '../support/plans';
import {
  expectRows,
  given,
  lacks,
  launchWithRoutine,
  moveClockTo,
  openTreatment,
  rows,
  sees,
  stock,
} from '../support/routine';

const statuses = () => records().doses.map(({ status }) => status);

async function launchWithMorning(times = ['08:00']) {
  await launchWithRoutine({ at: '2027-01-04T07:00', schedule: { times } });
  for (const name of ['Ramipril', 'Sertraline']) {
    await givenSchedule({ treatmentId: await givenTreatment(name) });
  }
  await moveClockTo('2027-01-04T08:10');
}

describe('Record all', () => {
  it('takes a time’s doses in two taps, with one undo', async () => {
    await launchWithMorning();
    await press('Record all');
    await press('Save');
    expect([statuses(), stock()]).toEqual([['taken', 'taken', 'taken'], 9]);
    await press('Undo');
    await restart();
    expect([statuses(), stock()]).toEqual([[], 10]);
  });

  it('starts a close dose unticked, and leaves it unrecorded', async () => {
    await launchWithMorning();
    await givenOneOff();
    await press('Record all');
    expect(control('Semaglutide', 'checkbox')).not.toBeChecked();
    await choose('Scheduled time');
    await press('Save');
    expectRows(/Semaglutide.*Due/, /Taken 08:00/, /Taken 08:00/);
  });

  it('unticks a dose that the chosen time brings close to another', async () => {
    await launchWithMorning();
    await givenOneOff();
    await moveClockTo('2027-01-04T21:00');
    await press('Record all');
    expect(control('Semaglutide', 'checkbox')).toBeChecked();
    await choose('Scheduled time');
    expect(control('Semaglutide', 'checkbox')).not.toBeChecked();
  });

  it('skips the unticked ones together', async () => {
    await launchWithMorning();
    await press('Record all');
    await press('Untick all');
    expect(control('Save')).toBeDisabled();
    await press('Ramipril', 'checkbox');
    await press('Skip the 2 unticked doses', 'checkbox');
    await press('Save');
    sees('Doses recorded: 1 taken, 2 skipped');
    expect(stock()).toBe(10);
  });

  it('asks which day’s doses they were when the date is set back', async () => {
    await launchWithMorning(['22:00']);
    const weekly = { pattern: 'weekly', startDate: '2027-01-05' } as const;
    await givenSchedule({ ...weekly, treatmentId: await givenTreatment('Tuesdays only') });
    await moveClockTo('2027-01-05T07:00');
    await press('Record all');
    await pick('Date', '2027-01-04T12:00');
    await pick('Time', '2027-01-04T22:00');
    await choose('Yesterday');
    await press('Save');
    expect(records().doses.map(({ occurrence }) => occurrence.date)).toEqual(
      Array(3).fill('2027-01-04'),
    );
  });
});

it('folds a finished time once the day outgrows the screen, and opens it again', async () => {
  await launchWithMorning(['08:00', '12:00', '16:00', '20:00']);
  await press('Record all, 08:00');
  await press('Save');
  expect(rows()).toHaveLength(9);
  await press('08:00, 3 taken');
  expect(rows()).toHaveLength(12);
});

describe('a gap', () => {
  beforeEach(async () => {
    await launchWithMorning();
    await moveClockTo('2027-01-07T07:45');
    await press('9 doses unrecorded since Mon 4 Jan');
  });

  it('starts with nothing ticked, and is filled at the scheduled times', async () => {
    expect(screen.queryAllByRole('checkbox', { checked: true })).toEqual([]);
    expect(control('Taken at the scheduled times')).toBeDisabled();
    await press('Select all, all days');
    await press('Taken at the scheduled times');
    expect(records().doses.map(({ takenAt, scheduledFor }) => takenAt === scheduledFor)).toEqual(
      Array(9).fill(true),
    );
    expect(stock()).toBe(7);
    lacks(/unrecorded since/);
  });

  it('is dealt with day by day', async () => {
    await press('Select all, Mon 4 Jan');
    await press('Skipped');
    await press('Select all, Tue 5 Jan');
    await press('Leave unrecorded');
    await press('Back');
    await restart();
    sees('3 doses unrecorded since yesterday');
    expect(statuses()).toEqual(['skipped', 'skipped', 'skipped']);
  });

  it('comes back when leaving it unrecorded is undone', async () => {
    await press('Leave unrecorded');
    lacks(/unrecorded since/);
    await press('Undo');
    sees('9 doses unrecorded since Mon 4 Jan');
  });

  it('leaves a later count alone unless the box is ticked', async () => {
    await given(countSupply(records().supplies[0].id, 20));
    await press('Select all, all days');
    await press('Change the stock too', 'checkbox');
    await press('Taken at the scheduled times');
    expect(stock()).toBe(17);
  });
});

it('fills in paper history from before the schedule was saved, drawing no stock', async () => {
  await launchWithRoutine({ schedule: { startDate: '2026-05-04' }, quantity: 30 });
  await openTreatment();
  await press('Fill in past doses');
  await pick('To', '2026-05-01T12:00');
  sees('The end date cannot be before the start date');
  await pick('To', '2027-01-03T12:00');
  await press('Select all, all days');
  await press('Taken at the scheduled times');
  expect([records().doses.length, stock()]).toEqual([245, 30]);
});

it('keeps an as-needed treatment at the foot of Today, and filters Log by it', async () => {
  await launchWithRoutine();
  await givenOneOff();
  await givenTreatment('Ibuprofen', { asNeeded: true });
  await givenTreatment('Vitamin D');
  sees('Vitamin D has no schedule yet.');
  lacks('Ibuprofen has no schedule yet.');
  await press('Log dose, Ibuprofen');
  await fill('Amount', '400');
  await press('Save');
  await press('Log dose, Ibuprofen');
  await press('Save');
  sees('Last 24 hours: 800 mg');

  await press('Log', 'tab');
  await choose('Doses');
  await press('All treatments');
  await choose('Ibuprofen');
  lacks('Semaglutide');
  await moveClockTo('2027-01-05T00:01');
  expect(screen.getAllByText('Yesterday 09:00 · 400 mg')).toHaveLength(2);
});

it('titles and sums up the day that is picked', async () => {
  await launchWithRoutine();
  await moveClockTo('2027-03-10T09:00');
  await press('March 2027');
  await press('Previous month');
  await choose('Tuesday 9 February, 0 of 1 recorded');
  sees('Tuesday');
  expectRows(/Tue 9 Feb 08:00/);
  await press('Back to today');
  await choose('Thursday 11 March');
  sees('1 dose scheduled');
});

it('opens a day of a treatment’s calendar on Today, from over another tab too', async () => {
  await launchWithRoutine();
  await press('Log', 'tab');
  await openTreatment();
  await choose('Wednesday 6 January');
  await press('0.25 mg, Wed 6 Jan');
  expect(control('Today', 'tab')).toBeSelected();
  expectRows(/Wed 6 Jan 08:00/);
});
