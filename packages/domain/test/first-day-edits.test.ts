import { clockOf } from './support/domain';
import { occurrencesInPlay } from './support/invariants';
import { afterEachSave } from './support/random-runs';
import { day, local, World } from './support/world';

const MONTHLY = { pattern: 'monthly', intervalMonths: 1 };

describe('a schedule that is corrected on the day it was added', () => {
  test.each([
    [{ pattern: 'daily' }, { pattern: 'weekdays', weekdays: [2, 4, 6] }, '01-05'],
    [{ pattern: 'weekly' }, { startDate: day('01-07') }, '01-07'],
    [MONTHLY, { startDate: day('01-18') }, '01-18'],
  ])("from %j to %j, after today's dose, still asks for that of %s", (first, corrected, next) => {
    const world = new World();
    const id = world.addSchedule(first);
    world.takeOnTime('01-04 08:00');
    world.editSchedule(id, corrected, { goOn: false });
    expect([world.rows(next), world.reminders()[0]]).toEqual([['08:00 upcoming'], `${next} 08:00`]);
  });

  test("does not take yesterday's dose for today's", () => {
    const world = new World();
    const id = world.addSchedule({ startDate: day('01-01') });
    world.take('01-03 08:00', { at: local('01-03 08:00') });
    world.editSchedule(id, { pattern: 'weekdays', weekdays: [1, 3, 5] });
    expect([world.rows(), world.reminders()[0]]).toEqual([['08:00 upcoming'], '01-04 08:00']);
  });
});

test('on one device, only a dose taken ahead of its day ever stands for another day', () => {
  afterEachSave(({ after }) => {
    const strays = occurrencesInPlay(after).filter(
      ({ dose, date }) =>
        dose && dose.occurrence.date !== date && clockOf(dose).date >= dose.occurrence.date,
    );
    expect(strays.map(({ key }) => key)).toEqual([]);
  });
});
