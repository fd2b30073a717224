import { assignDose, deleteSchedule, endSchedule } from './support/domain';
import { merged, mergedInAnyOrder, twoPhones } from './support/two-phones';
import { local, type World } from './support/world';

/** A phone after merging a copy of itself that has recorded one more dose. */
function afterAnotherMerge(phone: World, moment: string) {
  const other = phone.copy('other').at(moment);
  other.takeOneOff();
  phone.at(moment).addTreatment();
  return merged(phone, other, moment);
}

describe('a dose that one side recorded for 08:00, and the other for the 09:00 it moved to,', () => {
  function recordedTwice() {
    const { a, b, schedule } = twoPhones();
    a.takeOnTime('01-05 08:00');
    b.at('01-05 07:00').editSchedule(schedule, { times: ['09:00'] });
    b.takeOnTime('01-05 09:00');
    return { a, b, schedule };
  }

  test('is one although the schedule has been deleted', () => {
    const { a, b, schedule } = recordedTwice();
    a.at('01-06 07:00').run(deleteSchedule(schedule));
    const phone = merged(a, b, '01-06 08:00');
    expect([phone.records.doses.length, phone.stock()]).toEqual([1, 9]);
  });

  test('stays one when the user then gives the day both times', () => {
    const { a, b, schedule } = recordedTwice();
    const phone = merged(a, b, '01-05 10:00');
    phone.editSchedule(schedule, { times: ['08:00', '09:00'] });
    const again = afterAnotherMerge(phone, '01-05 11:00');
    expect([again.records.doses.length, again.stock()]).toEqual([2, 8]);
  });
});

test("two sides' doses that the user has seen as two stay two after an edit gives both one place", () => {
  const { a, b, schedule } = twoPhones();
  a.takeOnTime('01-05 08:00');
  b.at('01-05 20:00').take('01-06 08:00');
  const phone = merged(a, b, '01-05 21:00');
  phone.editSchedule(schedule, { pattern: 'weekly', startDate: '2027-01-05' });
  const again = afterAnotherMerge(phone, '01-05 22:00');
  expect([again.records.doses.length, again.stock()]).toEqual([3, 7]);
});

test("an edited entry for two sides' morning dose does not take in one side's evening dose", () => {
  const { a, b, schedule } = twoPhones({ times: ['08:00', '20:00'] });
  const morning = a.take('01-05 08:00');
  b.editSchedule(schedule, { times: ['09:00', '21:00'] });
  b.take('01-05 09:00');
  const phone = merged(a, b, '01-04 10:00');
  phone.editDose(morning, { note: 'Sore' });
  b.take('01-05 21:00');
  b.editSchedule(schedule, { pattern: 'weekly' });
  const again = merged(phone, b, '01-04 22:00');
  expect([again.records.doses.length, again.stock()]).toEqual([2, 8]);
});

test('two one-off doses of one minute stay two when one is deleted, and then edited elsewhere', () => {
  const { a } = twoPhones();
  const first = a.takeOneOff({ at: local('01-04 07:00') });
  const [b, c] = [a.copy('b'), a.copy('c')];
  a.takeOneOff({ at: local('01-04 07:00') });
  b.at('01-04 09:00').deleteDose(first);
  c.at('01-04 10:00').editDose(first, { note: 'Sore' });
  expect(mergedInAnyOrder([a, b, c], '01-04 11:00').stock()).toBe(8);
});

describe('a schedule', () => {
  test('does not become the one that it ended, when the other side edits that one alike', () => {
    const { a, b, schedule } = twoPhones();
    const plan = { amount: 2, startDate: '2027-01-06' };
    a.at('01-06 07:00').addSchedule(plan, { endEarlier: true });
    b.at('01-06 07:10').editSchedule(schedule, plan);
    expect(merged(a, b, '01-06 07:30').plan('01-05', '01-07')).toEqual([
      '01-05 1',
      '01-06 2',
      '01-07 2',
    ]);
  });

  test("runs on when the user ends the other side's look-alike", () => {
    const { a, b } = twoPhones();
    a.addSchedule({ times: ['20:00'] });
    const shorter = b.addSchedule({ times: ['20:00'], endDate: '2027-02-01' });
    const phone = merged(a, b, '01-05 07:00');
    phone.run(endSchedule(shorter));
    expect(afterAnotherMerge(phone, '01-06 07:00').unrecorded()).toEqual(['08:00', '20:00']);
  });
});

test('an early dose stays apart from one whose day the other side corrects', () => {
  const { a, schedule } = twoPhones();
  const first = a.take('01-05 08:00');
  const b = a.copy();
  b.at('01-05 10:00').editDose(first, { at: local('01-05 09:00') });
  a.at('01-05 18:00').take('01-06 08:00');
  a.editSchedule(schedule, { endDate: '2027-01-05' });
  expect(merged(a, b, '01-05 19:00').stock()).toBe(8);
});

test('a one-off that each side gives another occurrence takes the one that is free', () => {
  const { a } = twoPhones({ times: ['08:00', '20:00'] });
  const dose = a.at('01-04 14:00').takeOneOff();
  const b = a.copy();
  a.run(assignDose(dose, a.occurrence('01-04 08:00')));
  a.takeOnTime('01-04 20:00');
  b.at('01-04 21:00').run(assignDose(dose, b.occurrence('01-04 20:00')));
  const phone = merged(a, b, '01-04 22:00');
  expect([phone.rows(), phone.stock()]).toEqual([['08:00 taken', '20:00 taken'], 8]);
});

test("an early dose that kept its cover makes way for the other side's dose of that day", () => {
  const { a, schedule } = twoPhones({ startDate: '2027-01-05' });
  const [first] = [a.take('01-05 08:00'), a.take('01-06 08:00')];
  const b = a.copy();
  b.editSchedule(schedule, { startDate: '2027-01-07' }, { goOn: false });
  b.deleteDose(first);
  a.takeOnTime('01-08 08:00');
  const phone = merged(a, b, '01-08 09:00');
  expect(phone.records.doses.map(({ oneOff }) => oneOff)).toEqual([true, false]);
  expect([phone.rows(), phone.stock()]).toEqual([['08:00 taken'], 8]);
});
