import { datesBetween, shiftDate } from './support/domain';
import { day, World } from './support/world';
import { inEveryZone } from './support/zones';

function takeEach(world: World, from: string, to: string) {
  for (const date of datesBetween(day(from), day(to))) world.takeOnTime(`${date} 08:00`);
}

inEveryZone(() => {
  test('8 taken, 1 skipped, 1 missed, 2 one-off doses and 1 due now make 80%', () => {
    const world = new World();
    world.addSchedule();
    takeEach(world, '01-04', '01-11');
    world.at('01-12 08:00').skip('01-12 08:00');
    world.takeOneOff();
    world.takeOneOff();
    const counts = { taken: 8, skipped: 1, missed: 1, percent: 80 };
    expect(world.at('01-14 09:00').adherence()).toMatchObject(counts);
  });

  test('eleven Mondays taken stay 100% after a move to Thursdays', () => {
    const world = new World();
    const id = world.addSchedule({ pattern: 'weekdays', weekdays: [1] });
    for (let week = 0; week < 11; week++) {
      world.takeOnTime(`${shiftDate(day('01-04'), 7 * week)} 08:00`);
    }
    world.at('03-16 09:00').editSchedule(id, { weekdays: [4] });
    expect(world.adherence()).toMatchObject({ taken: 11, missed: 0, percent: 100 });
  });

  test('8 of 9 stays 8 of 9 when the time is moved', () => {
    const world = new World('06-01 07:00');
    const id = world.addSchedule();
    takeEach(world, '06-01', '06-08');
    const before = world.at('06-10 07:00').adherence();
    world.editSchedule(id, { times: ['10:00'] });
    expect(before).toMatchObject({ taken: 8, missed: 1, percent: 89 });
    expect(world.adherence()).toEqual(before);
  });

  test('a backdated start adds no misses, and says from when they count', () => {
    const world = new World();
    world.addSchedule({ startDate: '2026-12-05' });
    world.takeOnTime('01-04 08:00');
    expect(world.adherence()).toMatchObject({ percent: 100, missesCountFrom: day('01-04') });
  });
});

test('with nothing to count there is no percentage', () => {
  const world = new World('01-04 13:00');
  world.addSchedule();
  world.takeOneOff();
  expect(world.adherence()).toMatchObject({ taken: 0, missed: 0, percent: null });
});

test("a dose counts on its occurrence's date, not on the day it was recorded", () => {
  const world = new World();
  world.addSchedule({ pattern: 'weekly' });
  world.at('01-10 09:00').take('01-04 08:00');
  expect(world.adherence(7).taken).toBe(1);
  expect(world.at('01-11 07:00').adherence(7).taken).toBe(0);
});

test('an edit neither erases the miss of a time it keeps nor makes one of a time it adds', () => {
  const world = new World();
  const id = world.addSchedule();
  world.at('01-05 15:00').editSchedule(id, { times: ['08:00', '09:00'] });
  world.editSchedule(id, { amount: 2 });
  expect(world.adherence().missed).toBe(2);
});

test('the days for which a schedule was over are not missed when it is extended', () => {
  const world = new World();
  const id = world.addSchedule({ endDate: day('01-05') });
  world.at('01-20 13:00').editSchedule(id, { endDate: null });
  expect(world.at('01-21 13:00').adherence().missed).toBe(3);
});

test.each([
  ['Asia/Tokyo', 'America/New_York', '01-04 10:00', 0],
  ['America/New_York', 'Asia/Tokyo', '01-04 07:00', 1],
])('saved in %s, the past reads the same in %s', (home, away, savedAt, missed) => {
  setZone(home);
  const world = new World(savedAt);
  world.addSchedule();
  expect(world.at('01-05 07:00').adherence().missed).toBe(missed);
  setZone(away);
  expect(world.at('01-05 07:00').adherence().missed).toBe(missed);
});

test('one miss never rounds up to 100%', () => {
  const world = new World();
  world.addSchedule();
  takeEach(world, '01-05', '09-01');
  expect(world.adherence()).toMatchObject({ missed: 1, percent: 99 });
});
