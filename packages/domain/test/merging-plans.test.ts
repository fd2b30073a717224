import { countFromDose, deleteSchedule } from './support/domain';
import { afterMerging, ORDERS, sharedPartOf } from './support/devices';
import { merged, mergedInAnyOrder, twoPhones } from './support/two-phones';

describe('a dose taken early', () => {
  test('covers the day taken, when one side had removed its day and another ends the plan', () => {
    const { a, b, schedule } = twoPhones();
    const c = a.copy('c');
    b.editSchedule(schedule, { pattern: 'weekly' });
    c.at('01-04 07:30').take('01-05 08:00');
    a.at('01-05 07:00').editSchedule(schedule, { times: ['09:00'], endDate: '2027-01-05' });
    expect(mergedInAnyOrder([a, b, c], '01-05 10:00').rows('01-04')).toEqual(['08:00 taken']);
  });

  test("covers the replacement, although the other side's later entry for it is the one kept", () => {
    const { a, b } = twoPhones();
    a.take('01-05 08:00');
    a.addSchedule({ pattern: 'weekly', times: ['09:00'] }, { endEarlier: true });
    b.editDose(b.at('01-04 07:30').take('01-05 08:00'), { amount: 2 });
    expect(merged(a, b, '01-04 10:00').rows()).toEqual(['09:00 taken']);
  });

  test('covers the replacement, although other sides bring its schedule back without its day', () => {
    const { a, b, schedule } = twoPhones();
    const c = a.copy('c');
    a.take('01-05 08:00');
    a.addSchedule({ pattern: 'weekly', times: ['09:00'] }, { endEarlier: true });
    b.at('01-04 10:00').editSchedule(schedule, { pattern: 'weekly', startDate: '2027-01-03' });
    c.at('01-04 11:00').editSchedule(schedule, { endDate: '2027-01-05' });
    expect(mergedInAnyOrder([a, b, c], '01-04 12:00').rows()).toEqual(['09:00 taken']);
  });

  test('keeps the day that it covered, when the merged plan has no later one', () => {
    const { a, schedule } = twoPhones();
    a.take('01-05 08:00');
    const b = a.copy();
    a.editSchedule(schedule, { pattern: 'weekly' });
    b.at('01-04 10:00').editSchedule(schedule, { startDate: '2027-01-02', endDate: '2027-01-08' });
    a.at('01-05 07:00').editSchedule(schedule, { startDate: '2027-01-03' });
    expect(merged(a, b, '01-05 09:00').rows('01-04')).toEqual(['08:00 taken']);
  });

  test('covers the replacement, although the other side added a schedule first', () => {
    const { a, schedule } = twoPhones({ times: ['08:00', '20:00'] });
    a.at('01-04 21:00').take('01-05 08:00');
    const b = a.copy();
    b.addSchedule({ times: ['20:00'] }, { endEarlier: false });
    a.at('01-04 22:00').run(deleteSchedule(schedule));
    a.addSchedule({ pattern: 'weekly', startDate: '2027-01-06', times: ['09:00'] });
    expect(a.unrecorded('01-06')).toEqual([]);
    expect(merged(a, b, '01-04 23:00').unrecorded('01-06')).toEqual(['20:00']);
  });

  test('keeps its place when the other side brings its day back without its time', () => {
    const { a, b, schedule } = twoPhones({ pattern: 'weekly', times: ['08:00', '20:00'] });
    a.at('01-09 07:00').take('01-11 08:00');
    a.editSchedule(schedule, { startDate: '2027-01-10' });
    b.at('01-11 07:00').editSchedule(schedule, { pattern: 'daily', times: ['20:00'] });
    expect(a.unrecorded('01-10')).toEqual(['20:00']);
    expect(merged(a, b, '01-11 08:00').unrecorded('01-10')).toEqual(['20:00']);
  });

  test('is not asked for again when the winning plan keeps its day with fewer times', () => {
    const { a, b, schedule } = twoPhones({ startDate: '2027-01-05', times: ['08:00', '20:00'] });
    a.editSchedule(schedule, { times: ['00:00', '08:00', '09:00'] });
    a.at('01-04 14:00').take('01-05 00:00');
    a.editSchedule(schedule, { startDate: '2027-01-07' });
    expect(a.unrecorded('01-07')).toEqual(['08:00', '09:00']);
    b.at('01-04 15:00').editSchedule(schedule, { pattern: 'weekly' });
    const phone = merged(a, b, '01-04 16:00');
    const [first] = phone.plan('01-04', '01-12');
    expect(phone.unrecorded(first.slice(0, 5))).toEqual(['20:00']);
  });

  test('covers a dose whichever of the two edits changed the dates', () => {
    const { a, b, schedule } = twoPhones({ startDate: '2027-01-05', times: ['00:00', '21:00'] });
    a.at('01-04 14:00').take('01-05 00:00');
    a.editSchedule(schedule, { times: ['14:00'] });
    b.at('01-04 15:00').editSchedule(schedule, { startDate: '2027-01-03' });
    const phone = merged(a, b, '01-04 16:00');
    expect([...phone.unrecorded('01-04'), ...phone.unrecorded('01-05')]).toEqual(['14:00']);
  });
});

describe('two doses to which a later plan gives one place', () => {
  function threePhones() {
    const { a, b, schedule } = twoPhones({ times: ['08:00', '20:00'] });
    const c = a.copy('c');
    c.at('01-04 07:10').take('01-04 20:00');
    a.at('01-04 07:20').editSchedule(schedule, { times: ['09:00'] });
    a.take('01-04 09:00');
    b.at('01-04 07:30').editSchedule(schedule, { times: ['21:00'] });
    return { phones: [a, b, c].map((phone) => phone.at('01-04 07:40')), schedule };
  }

  test.each(ORDERS)('are one, drawn once, if two phones recorded them: %i %i %i', (...order) => {
    const { phones } = threePhones();
    const [first, ...files] = order.map((at) => phones[at]);
    const phone = afterMerging(first, files);
    expect([phone.records.doses.length, phone.rows(), phone.stock()]).toEqual([
      1,
      ['21:00 taken'],
      9,
    ]);
  });

  test('stay as they are shown when nothing new is merged', () => {
    const {
      phones: [a, , c],
      schedule,
    } = threePhones();
    a.merge(c);
    a.editSchedule(schedule, { times: ['21:00'] });
    expect(sharedPartOf(afterMerging(a, [a]))).toEqual(sharedPartOf(a));
  });

  test('stay two if one phone recorded them', () => {
    const { a, b, schedule } = twoPhones({ pattern: 'weekly' });
    a.takeOnTime('01-04 08:00');
    a.at('01-09 07:00').take('01-11 08:00');
    a.take('01-18 08:00');
    b.at('01-09 08:00').editSchedule(schedule, { startDate: '2027-01-10' });
    const phone = merged(a, b, '01-09 09:00');
    expect([phone.records.doses.length, phone.stock()]).toEqual([3, 7]);
  });
});

const OTHER_EDITS = [
  ['a reminder', { reminders: false }],
  ['an amount', { amount: 2 }],
  ['a time', { times: ['09:00'] }],
] as const;

describe.each(OTHER_EDITS)("through the other side's edit of %s", (_what, fields) => {
  describe.each(['01-12 07:00', '01-13 07:00', '01-13 21:00', '01-14 07:00'])('at %s', (moment) => {
    test('the day that a schedule counts from asks for nothing, even without its dose', () => {
      const { a, b, schedule } = twoPhones({ pattern: 'weekly' });
      const dose = a.at('01-13 19:00').take('01-11 08:00');
      a.run(countFromDose(dose));
      b.at(moment).editSchedule(schedule, fields);
      const phone = merged(a, b, '01-14 08:00');
      phone.deleteDose(dose);
      expect([phone.unrecorded('01-13'), phone.next().slice(0, 5)]).toEqual([[], '01-20']);
      expect(phone.schedule(schedule)).toMatchObject(fields);
    });

    test('a backdated start keeps its days and their doses', () => {
      const { a, b, schedule } = twoPhones();
      a.at('01-13 19:00').editSchedule(schedule, { startDate: '2027-01-01' });
      a.take('01-02 08:00');
      b.at(moment).editSchedule(schedule, fields);
      const phone = merged(a, b, '01-14 08:00');
      expect(phone.plan('2026-12-31', '01-03')).toEqual(['01-01 1', '01-02 1', '01-03 1']);
      expect([phone.rows('01-02'), phone.schedule(schedule)]).toMatchObject([
        ['08:00 taken'],
        { ...fields, startDate: '2027-01-01' },
      ]);
    });
  });
});

test.each([
  ['end', '01-06', '2027-02-01', '2027-02-10'],
  ['start', '01-08', '2027-03-01', null],
])(
  'of a start moved past the other side’s end, a later %s stands',
  (_, movedOn, startDate, endDate) => {
    const { a, b, schedule } = twoPhones({ startDate: '2027-02-01' });
    a.at('01-07 09:00').editSchedule(schedule, { endDate: '2027-02-10' });
    b.at(`${movedOn} 09:00`).editSchedule(schedule, { startDate: '2027-03-01' });
    expect(merged(a, b, '01-09 09:00').schedule(schedule)).toMatchObject({ startDate, endDate });
  },
);
