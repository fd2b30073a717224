import {
  countSupply,
  deleteSchedule,
  deleteTreatment,
  editTreatment,
  pauseTreatment,
  recordOneOff,
  resumeTreatment,
} from './support/domain';
import { doseInput, step, treatmentDraft } from './support/drafts';
import { asVersion1, merged, twoPhones } from './support/two-phones';
import { local, type World } from './support/world';

const same = (world: World) => world;

describe.each([
  ['this version', same, same],
  ['version 1 on the later side', same, asVersion1],
  ['version 1 on both sides', asVersion1, asVersion1],
])('with files of %s', (_which, first, second) => {
  test("switching a reminder off does not undo the other side's new plan", () => {
    const { a, b, schedule } = twoPhones({ amount: 10 });
    a.at('01-11 07:00').editSchedule(schedule, { amount: 5, pattern: 'weekly' });
    a.takeOnTime('01-11 08:00');
    b.at('01-18 07:00').editSchedule(schedule, { reminders: false });
    const phone = merged(first(a), second(b), '01-18 07:30');
    expect(phone.schedule(schedule)).toMatchObject({
      amount: 5,
      pattern: 'weekly',
      reminders: false,
    });
    expect(phone.adherence()).toEqual(a.at('01-18 07:30').adherence());
  });

  test("editing the notes does not undo the other side's pause", () => {
    const { a, b } = twoPhones();
    a.run(pauseTreatment(a.treatmentId));
    b.at('01-09 12:00').run(editTreatment(b.treatmentId, treatmentDraft({ notes: 'With food' })));
    const phone = merged(first(a), second(b), '01-10 12:00');
    expect(phone.history.treatment).toMatchObject({ status: 'paused', notes: 'With food' });
    expect(phone.adherence().missed).toBe(0);
  });

  test("moving the time keeps the other side's amount", () => {
    const { a, b, schedule } = twoPhones({ amount: 10 });
    a.at('01-06 07:00').editSchedule(schedule, { amount: 5 });
    b.at('01-08 07:00').editSchedule(schedule, { times: ['09:00'] });
    const phone = merged(first(a), second(b), '01-08 07:30');
    expect(phone.plan('01-05', '01-08')).toEqual(['01-05 10', '01-06 5', '01-07 5', '01-08 5']);
    expect(phone.unrecorded()).toEqual(['09:00']);
  });
});

describe('a plan that both sides changed', () => {
  test('has the steps that each added, and not one that either removed', () => {
    const { a, b, schedule } = twoPhones({ pattern: 'weekly', steps: [step('01-18', 9)] });
    a.at('01-05 07:00').editSchedule(schedule, { steps: [step('01-25', 2)] });
    b.at('01-06 07:00').editSchedule(schedule, { steps: [step('01-18', 9), step('02-01', 3)] });
    expect(merged(a, b, '01-07 07:00').plan('01-18', '02-01')).toEqual([
      '01-18 1',
      '01-25 2',
      '02-01 3',
    ]);
  });

  test('keeps a changed step that had passed when the other side moved the time', () => {
    const { a, b, schedule } = twoPhones({ steps: [step('01-10', 5)] });
    a.at('01-06 07:00').editSchedule(schedule, { steps: [step('01-10', 4)] });
    b.at('01-12 07:00').editSchedule(schedule, { times: ['09:00'] });
    expect(merged(a, b, '01-13 07:00').plan('01-13', '01-13')).toEqual(['01-13 4']);
  });

  test("keeps each time's own amount when the other side moves that time", () => {
    const { a, b, schedule } = twoPhones({ times: ['08:00', '20:00'] });
    a.at('01-05 07:00').editSchedule(schedule, { amountAt: { '20:00': 3 } });
    b.at('01-06 07:00').editSchedule(schedule, { times: ['08:00', '21:00'] });
    expect(merged(a, b, '01-06 07:30').occurrence('01-06 21:00').amount).toBe(3);
  });

  test("never gives one side's weekly amount at the other's frequency", () => {
    const { a, b, schedule } = twoPhones({ amount: 10 });
    a.at('01-05 07:00').editSchedule(schedule, {
      amount: 70,
      pattern: 'weekly',
      steps: [step('02-01', 80)],
    });
    b.at('01-06 07:00').editSchedule(schedule, { pattern: 'everyNDays', intervalDays: 2 });
    const plan = merged(a, b, '01-06 07:30').schedule(schedule);
    expect(plan).toMatchObject({ amount: 10, pattern: 'everyNDays', steps: [] });
  });
});

test("each side's pause is kept, and the later resume ends both", () => {
  const { a, b } = twoPhones();
  a.at('01-05 07:00').run(pauseTreatment(a.treatmentId));
  b.at('01-07 07:00').run(pauseTreatment(b.treatmentId));
  b.at('01-09 07:00').run(resumeTreatment(b.treatmentId));
  const phone = merged(a, b, '01-09 07:30');
  expect([phone.rows(), phone.adherence().missed]).toEqual([['08:00 upcoming'], 1]);
});

describe('a deletion', () => {
  test('of a schedule stands against an older export', () => {
    const { a, b, schedule } = twoPhones();
    a.run(deleteSchedule(schedule));
    a.addSchedule({ times: ['09:00'] });
    for (let day = 4; day < 14; day++) a.takeOnTime(`01-${String(day).padStart(2, '0')} 09:00`);
    const phone = merged(a, b, '01-13 20:00');
    expect([phone.records.schedules.length, phone.unrecorded()]).toEqual([1, []]);
    expect(phone.adherence().percent).toBe(100);
  });

  test('of a dose leaves the skip that took its place', () => {
    const { a } = twoPhones();
    const dose = a.takeOnTime('01-04 08:00');
    const file = a.copy();
    a.deleteDose(dose);
    a.take('01-04 08:00', { status: 'skipped', note: 'Unwell' });
    const phone = merged(a, file, '01-04 09:00');
    expect(phone.records.doses).toMatchObject([{ status: 'skipped', note: 'Unwell' }]);
    expect(phone.stock()).toBe(10);
  });

  test('on both sides, from before a count of 7 and changing the stock, leaves 8', () => {
    const { a, supply } = twoPhones();
    const dose = a.takeOnTime('01-04 08:00');
    a.at('01-04 12:00').run(countSupply(supply, 7));
    const b = a.copy();
    a.at('01-04 13:00').deleteDose(dose, { despiteCount: true });
    b.at('01-04 14:00').deleteDose(dose, { despiteCount: true });
    expect(merged(a, b, '01-04 15:00').stock()).toBe(8);
  });

  test.each([
    ['08:30', 0],
    ['09:30', 1],
  ])('at 09:00, against an edit at %s, leaves %i doses', (time, count) => {
    const { a } = twoPhones();
    const dose = a.takeOnTime('01-04 08:00');
    const b = a.copy();
    a.at('01-04 09:00').deleteDose(dose);
    b.at(`01-04 ${time}`).editDose(dose, { note: 'Edited' });
    const phone = merged(a, b, '01-04 10:00');
    expect([phone.records.doses.length, phone.stock()]).toEqual([count, 10 - count]);
  });

  test('leaves only an id and a time, and nothing once undone', () => {
    const { a } = twoPhones();
    const id = a.takeOnTime('01-04 08:00');
    const undo = a.at('01-04 09:00').deleteDose(id);
    expect(a.records.deletions).toEqual([{ id, at: local('01-04 09:00').toISOString() }]);
    a.run(undo);
    expect(a.records.deletions).toEqual([]);
  });

  test.each([
    ['08:00', 0, 0],
    ['20:00', 1, 1],
  ])(
    "of a treatment at noon, against the other side's dose at %s, leaves %i",
    (time, ...counts) => {
      const { a, b } = twoPhones({ times: ['08:00', '20:00'] });
      a.at('01-04 12:00').run(deleteTreatment(a.treatmentId));
      b.takeOnTime(`01-04 ${time}`);
      const { treatments, doses, schedules } = merged(a, b, '01-04 21:00').records;
      expect([treatments.length, doses.length, schedules.length]).toEqual([...counts, counts[0]]);
    },
  );
});

describe('a dose that both sides recorded', () => {
  test('is the earlier one, and is not drawn again after a count', () => {
    const { a, b, supply } = twoPhones();
    a.at('01-04 08:05').take('01-04 08:00');
    a.at('01-04 08:30').run(countSupply(supply, 9));
    b.at('01-04 09:00').take('01-04 08:00', { site: 'Left thigh' });
    const phone = merged(a, b, '01-04 10:00');
    const at = local('01-04 08:05').toISOString();
    expect(phone.records.doses).toMatchObject([{ at, site: 'Left thigh' }]);
    expect(phone.stock()).toBe(9);
  });

  test.each(['08:05', '09:05'])('is the one that was corrected, recorded at %s', (time) => {
    const { a, b } = twoPhones();
    a.editDose(a.at(`01-04 ${time}`).take('01-04 08:00'), { amount: 0.5, note: 'Half' });
    b.at('01-04 09:00').take('01-04 08:00');
    expect(merged(a, b, '01-04 10:00').records.doses).toMatchObject([
      { amount: 0.5, note: 'Half' },
    ]);
  });

  test.each([
    [
      'edited',
      (phone: World, id) => phone.editDose(id, { note: '', at: local('01-04 07:30') }),
      [''],
      9,
    ],
    ['deleted', (phone: World, id) => phone.deleteDose(id), [], 10],
  ])('does not come back from the other file once it is %s', (_how, change, notes, stock) => {
    const { a, b } = twoPhones();
    a.at('01-04 08:05').takeOneOff();
    b.at('01-04 08:05').takeOneOff({ note: 'Theirs' });
    const phone = merged(a, b, '01-04 10:00');
    expect(phone.records.doses).toMatchObject([{ note: 'Theirs' }]);
    change(phone, phone.records.doses[0].id);
    const again = merged(phone, b, '01-04 11:00');
    expect([again.records.doses.map(({ note }) => note), again.stock()]).toEqual([notes, stock]);
  });

  test('is not two one-off doses that one side recorded in the same minute', () => {
    const { a, b } = twoPhones();
    const oneOff = recordOneOff(a.treatmentId, doseInput({ at: local('01-04 07:00') }));
    [a, a, b].forEach((phone) => phone.run(oneOff));
    expect(merged(a, b, '01-04 10:00').stock()).toBe(8);
  });

  test('is not the morning and the evening dose, after an edit leaves one time', () => {
    const { a, b, schedule } = twoPhones({ times: ['08:00', '20:00'] });
    a.takeOnTime('01-04 08:00');
    b.takeOnTime('01-04 20:00');
    b.editSchedule(schedule, { times: ['14:00'] });
    expect(merged(a, b, '01-04 21:00').records.doses).toHaveLength(2);
  });
});

test("a skip that one side then took stays taken when the other corrects the skip's time", () => {
  const { a } = twoPhones();
  const dose = a.skip('01-04 08:00');
  const b = a.copy();
  a.at('01-04 09:00').take('01-04 08:00');
  b.at('01-04 10:00').editDose(dose, { at: local('01-04 08:00') });
  const takenAt = local('01-04 09:00').toISOString();
  expect(merged(a, b, '01-04 11:00').records.doses).toMatchObject([{ status: 'taken', takenAt }]);
});

test('doses for two days stay two when an edit gives both the same place', () => {
  const { a, b } = twoPhones();
  a.at('01-04 20:00').take('01-05 08:00');
  b.at('01-05 07:00').take('01-06 08:00');
  b.addSchedule({ pattern: 'weekly', times: ['09:00'] }, { endEarlier: true });
  expect(merged(a, b, '01-05 10:00').records.doses).toHaveLength(2);
});

describe('a schedule that both sides added', () => {
  function bothStepUp() {
    const { a, b } = twoPhones({ amount: 0.25 });
    const ids = [a.at('01-06 07:00'), b.at('01-06 07:10')].map((phone) => {
      const id = phone.addSchedule({ amount: 0.5 }, { endEarlier: true });
      phone.takeOnTime('01-06 08:00');
      return id;
    });
    return { phone: merged(a, b, '01-06 09:00'), b, ids };
  }

  test('gives one row a day, and one dose drawn once', () => {
    const { phone } = bothStepUp();
    expect(phone.plan('01-05', '01-07')).toEqual(['01-05 0.25', '01-06 0.5', '01-07 0.5']);
    expect([phone.rows(), phone.records.doses.length, phone.stock()]).toEqual([
      ['08:00 taken'],
      1,
      9,
    ]);
  });

  test.each([0, 1])('stays one when side %i then edits it', (side) => {
    const { phone, b, ids } = bothStepUp();
    [phone, b][side].at('01-07 07:00').editSchedule(ids[side], { amount: 1 });
    b.takeOnTime('01-07 08:00');
    const again = merged(phone, b, '01-07 09:00');
    expect([again.rows(), again.plan('01-08', '01-08')]).toEqual([['08:00 taken'], ['01-08 1']]);
  });
});
