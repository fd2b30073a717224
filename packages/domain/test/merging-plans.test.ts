import { countFromDose, deleteSchedule } from '../src';
import { merged, twoPhones } from './support/two-phones';

describe('a dose taken early', () => {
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
