import { countSupply, editTreatment } from '@treatment-log/domain';
import { act } from 'expo-router/testing-library';

import { showToday } from '@/features/today/show-today';

import { choose, control, field, fill, pick, press, records, restart, wait } from '../support/app';
import { givenOneOff, givenTaken, givenTreatment } from '../support/plans';
import {
  expectRows,
  given,
  lacks,
  launchWithRoutine,
  moveClockTo,
  open,
  sees,
  stock,
  take,
} from '../support/routine';

const NIGHTLY = { schedule: { times: ['22:00'] } };
const WEEKLY = { schedule: { pattern: 'weekly' } } as const;
const instant = (local) => new Date(local).toISOString();

describe('a skipped dose that is taken after all', () => {
  beforeEach(async () => {
    await launchWithRoutine({ schedule: { times: ['20:00'] } });
    await press('Skip, Semaglutide');
    await fill('Reason', 'Nausea');
    await press('Save');
    expectRows(/Nausea.*Skipped/);
  });

  it('is timed and drawn as a new recording, without its reason', async () => {
    await moveClockTo('2027-01-04T12:00');
    await given(countSupply(records().supplies[0].id, 25));
    await moveClockTo('2027-01-04T20:05');
    await press(/^Semaglutide, .*Skipped/);
    await choose('Taken');
    await press('Save');
    expectRows(/Taken 20:05/);
    expect([records().doses[0].note, stock()]).toEqual(['', 24]);
    await press('Undo');
    expectRows(/Nausea.*Skipped/);
    expect(stock()).toBe(25);
  });

  it('has its time chosen on a later day, and keeps its reason if left skipped', async () => {
    await restart({ at: '2027-01-06T09:00', url: `/doses/${records().doses[0].id}` });
    await choose('Taken');
    await press('Save');
    sees('Choose one of the options');
    await choose('Skipped');
    expect(field('Note')).toHaveDisplayValue('Nausea');
    await choose('Taken');
    await choose('Scheduled time');
    await press('Save');
    expect(records().doses).toMatchObject([{ takenAt: instant('2027-01-04T20:00') }]);
  });
});

describe('which dose it was', () => {
  it('offers the occurrence of the date in a one-off form, not tonight’s', async () => {
    await launchWithRoutine(NIGHTLY);
    await moveClockTo('2027-01-12T19:00');
    await press('Log one-off dose');
    await pick('Date', '2027-01-08T12:00');
    await pick('Time', '2027-01-08T22:00');
    await press('Record that one instead');
    await press('Save');
    expect(records().doses).toMatchObject([
      { occurrence: { date: '2027-01-08' }, takenAt: instant('2027-01-08T22:00') },
    ]);
    expectRows(/22:00.*Upcoming/);
  });

  it('is that of the date set, when the time of day is left alone', async () => {
    await launchWithRoutine(NIGHTLY);
    await moveClockTo('2027-01-12T09:00');
    await press('Log one-off dose');
    await pick('Date', '2027-01-08T12:00');
    await press('Record that one instead');
    await press('Save');
    expect(records().doses).toMatchObject([{ occurrence: { date: '2027-01-08' } }]);
  });

  it.each([
    ['Yesterday', '2027-01-04', 0.25],
    ['Today', '2027-01-05', 0.5],
  ])('is asked when another day is set, and the answer %s holds', async (answer, date, amount) => {
    const steps = [{ from: '2027-01-05', amount: 0.5, amountAt: {} }];
    await launchWithRoutine({ schedule: { times: ['22:00'], steps } });
    await moveClockTo('2027-01-05T07:00');
    await press('Taken, Semaglutide');
    await pick('Date', '2027-01-04T12:00');
    await pick('Time', '2027-01-04T22:00');
    await press('Save');
    expect(records().doses).toEqual([]);
    await choose(`${answer} 22:00`);
    await press('Save');
    expect(records().doses).toMatchObject([{ occurrence: { date }, amount }]);
  });

  it.each([
    ['taken', ['2027-01-04 taken']],
    ['skipped', ['2027-01-04 taken', '2027-01-05 skipped']],
  ])('is asked in the form of a dose that was %s, too', async (status, entries) => {
    await launchWithRoutine(NIGHTLY);
    await moveClockTo('2027-01-05T07:00');
    await givenTaken('2027-01-05', { status }, '22:00');
    await open(`/doses/${records().doses[0].id}`);
    await choose('Taken');
    await pick('Date', '2027-01-04T12:00');
    await pick('Time', '2027-01-04T22:00');
    await choose('Yesterday 22:00');
    await press('Save');
    const recorded = records().doses.map((dose) => `${dose.occurrence.date} ${dose.status}`);
    expect([recorded, stock()]).toEqual([entries, 9]);
  });

  it('wants its time chosen once a sheet has stood open overnight', async () => {
    await launchWithRoutine();
    await press('Taken, Semaglutide');
    await moveClockTo('2027-01-05T08:05');
    await press('Save');
    sees('Choose one of the options');
    expect(records().doses).toEqual([]);
  });

  it('is today’s again for someone who comes back to a day picked earlier', async () => {
    await launchWithRoutine(NIGHTLY);
    await choose('Tuesday 5 January');
    await moveClockTo('2027-01-04T22:01');
    await take('22:00');
    expect(records().doses).toMatchObject([{ occurrence: { date: '2027-01-04' } }]);
  });

  it('is not asked for last night’s dose, whose scheduled time is one tap away', async () => {
    await launchWithRoutine(NIGHTLY);
    await moveClockTo('2027-01-05T00:30');
    sees('1 dose is due or overdue');
    await press('Taken, Semaglutide, Yesterday');
    await pick('Time', '2027-01-05T00:10');
    lacks('Which dose was it?');
    await choose('Scheduled time');
    await press('Save');
    expect(records().doses).toMatchObject([{ takenAt: instant('2027-01-04T22:00') }]);
    expectRows(/22:00.*Upcoming/);
  });
});

describe('a close dose', () => {
  beforeEach(async () => {
    await launchWithRoutine(WEEKLY);
    await take();
    await moveClockTo('2027-01-10T19:00');
    await givenOneOff();
    await moveClockTo('2027-01-11T08:30');
  });

  it('is named on the row and the sheet, and can be made this dose', async () => {
    expectRows(/already taken close to this one: Yesterday 19:00/);
    await press('Taken, Semaglutide');
    expect(control('Save another dose')).toBeEnabled();
    await press('Left thigh', 'checkbox');
    await press('That was this dose');
    expectRows(/Taken Yesterday 19:00 · Left thigh/);
    expect([records().doses.length, stock()]).toEqual([2, 8]);
    await press('Undo');
    expectRows(/Due/);
  });

  it('can be made the scheduled dose from its own form', async () => {
    await restart({ url: `/doses/${records().doses[1].id}` });
    await press('This was that dose');
    expectRows(/Taken Yesterday 19:00/);
    expect(stock()).toBe(8);
  });
});

it('lists Monday’s dose on the Sunday on which it was taken, in Log too', async () => {
  await launchWithRoutine(WEEKLY);
  await take();
  await moveClockTo('2027-01-10T19:00');
  await givenTaken('2027-01-11');
  sees('1 dose recorded');
  sees('For Tomorrow 08:00');
  await press('Log', 'tab');
  await choose('Doses');
  sees('For Tomorrow 08:00');
});

describe('a one-off dose', () => {
  beforeEach(async () => {
    await launchWithRoutine();
    await givenTreatment('Vitamin D', { unit: 'IU' });
  });

  it('takes the unit of the treatment chosen after the amount', async () => {
    await press('Log one-off dose');
    await fill('Amount', '1000');
    await choose('Vitamin D');
    await press('Save');
    expect(records().doses).toMatchObject([{ amount: 1000, unit: 'IU' }]);
  });

  it('keeps a unit that the user picked, without the amount of another unit', async () => {
    await take();
    await press('Log one-off dose');
    await choose('mcg');
    await choose('Semaglutide');
    expect(control('mcg', 'radio')).toBeChecked();
    expect(field('Amount')).toHaveDisplayValue('');
  });

  it('counts a tap on the unit already shown as a pick', async () => {
    await press('Log one-off dose');
    await choose('mg');
    await choose('Vitamin D');
    expect(control('mg', 'radio')).toBeChecked();
  });

  it('hands the offered dose what was typed, even if that equals the default', async () => {
    await givenOneOff({ amount: 2, at: new Date('2027-01-01T09:00') });
    await press('Log one-off dose');
    await choose('Semaglutide');
    await fill('Amount', '2');
    await press('Record that one instead');
    await press('Save');
    expectRows(/2 mg.*Taken/);
  });

  it('does not hand it a time that nobody chose', async () => {
    await moveClockTo('2027-01-06T09:00');
    await choose('Tuesday 5 January');
    await press('Log one-off dose');
    await choose('Semaglutide');
    await press('Record that one instead');
    await press('Save');
    sees('Choose one of the options');
  });

  it('is dated the day that Today shows', async () => {
    await press('Previous week');
    await press('Log one-off dose');
    await choose('Vitamin D');
    await fill('Amount', '1');
    await press('Save');
    expect(records().doses).toMatchObject([{ takenAt: instant('2026-12-28T09:00') }]);
  });
});

describe('the confirm sheet', () => {
  const openSheet = async (fields) => {
    await launchWithRoutine();
    const [treatment] = records().treatments;
    await given(editTreatment(treatment.id, { ...treatment, ...fields }));
    await press('Taken, Semaglutide');
  };

  it('converts the amount in the field at the user’s concentration, and shows the notes', async () => {
    await openSheet({
      concentration: 2.5,
      concentrationUnit: 'MG/ML',
      notes: 'Kept in the fridge',
    });
    sees('0.1 mL, or 10 units on a 100-unit syringe, at your 2.5 mg/mL');
    sees('Kept in the fridge');
    await fill('Amount', '0,5');
    sees(/^0.2 mL, or 20 units/);
  });

  it('names syringe units for injections only, and turns no mass into IU', async () => {
    await openSheet({ form: 'liquid', concentration: 2.5, concentrationUnit: 'mg/ml' });
    sees('0.1 mL, at your 2.5 mg/mL');
    await openSheet({ concentration: 100, concentrationUnit: 'IU/mL' });
    lacks(/at your/);
  });

  it('offers sites for a patch, and marks the one last used', async () => {
    await openSheet({ form: 'topical' });
    await press('Left shoulder', 'checkbox');
    await press('Save');
    await givenOneOff({ site: 'Lower back' });
    await moveClockTo('2027-01-05T09:30');
    await press('Taken, Semaglutide');
    expect(control('Lower back, Last used, 24 h ago', 'checkbox')).not.toBeChecked();
    expect(control('Left shoulder, Used 24 h ago', 'checkbox')).not.toBeChecked();
  });
});

describe('a sheet that a reminder asks for', () => {
  async function remind() {
    const refs = [{ scheduleId: records().schedules[0].id, date: '2027-01-04', time: '08:00' }];
    act(() => showToday({ how: 'take', refs }));
    await wait();
  }
  beforeEach(() => launchWithRoutine());

  it('waits for an edited form, and starts from what that saved', async () => {
    await open(`/schedules/${records().schedules[0].id}`);
    await fill('Amount', '0.5');
    await remind();
    await press('Keep editing');
    await press('Save');
    expect(field('Amount')).toHaveDisplayValue('0.5');
  });

  it('asks before it takes the place of an edited sheet', async () => {
    await press('Skip, Semaglutide');
    await fill('Reason', 'Nausea');
    await remind();
    await press('Discard');
    await press('Save');
    expectRows(/Taken 09:00/);
  });
});

it('points to a nearer unrecorded dose when a later row is tapped', async () => {
  await launchWithRoutine({ schedule: { times: ['08:00', '20:00'] } });
  await press('Taken, Semaglutide, 08:00');
  lacks(/is nearer/);
  await press('Close');
  await press('Taken, Semaglutide, 20:00');
  sees('Another unrecorded dose is nearer to this time: Today 08:00.');
});

it('withdraws a recording’s Undo when that dose’s form opens', async () => {
  await launchWithRoutine();
  await take();
  sees('Undo');
  await press(/^Semaglutide, .*Taken/);
  lacks('Undo');
});
