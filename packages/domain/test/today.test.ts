import { gapsOf, lastTakenDose, markOf, pauseTreatment, tallyOf } from './support/domain';
import { day, local, World } from './support/world';
import { inEveryZone } from './support/zones';

inEveryZone(() => {
  test.each([
    ['07:59:59', 'upcoming'],
    ['08:00', 'due'],
    ['11:59:59', 'due'],
    ['12:00', 'overdue'],
  ])('at %s an 08:00 dose is %s', (time, status) => {
    const world = new World();
    world.addSchedule();
    expect(world.at(`01-04 ${time}`).rows()).toEqual([`08:00 ${status}`]);
  });

  test('lists all of today in time order, even from before the schedule was saved', () => {
    const world = new World('01-04 15:00');
    world.addSchedule({ times: ['20:00', '08:00'] });
    world.addSchedule({ treatmentId: world.addTreatment(), times: ['14:00'] });
    expect(world.rows()).toEqual(['08:00 overdue', '14:00 due', '20:00 upcoming']);
  });

  test("last night's dose is under Earlier after midnight, and recording it leaves tonight's", () => {
    const world = new World();
    world.addSchedule({ times: ['22:00'] });
    expect(world.at('01-06 00:30').earlier()).toEqual(['01-05 22:00 due']);
    world.take('01-05 22:00');
    expect(world.earlier()).toEqual([]);
    expect(world.rows()).toEqual(['22:00 upcoming']);
    expect(world.reminders()[0]).toBe('01-06 22:00');
  });

  test('a missed weekly dose is under Earlier from Tuesday through Sunday', () => {
    const world = new World();
    world.addSchedule({ pattern: 'weekly' });
    const moments = ['01-11 23:59', '01-12 00:00', '01-17 23:59', '01-18 00:00'];
    const missed = ['01-11 08:00 overdue'];
    expect(moments.map((moment) => world.at(moment).earlier())).toEqual([[], missed, missed, []]);
  });

  test("yesterday's missed daily dose is on its own day only", () => {
    const world = new World();
    world.addSchedule();
    expect(world.at('01-05 07:45').earlier()).toEqual([]);
    expect(world.rows()).toEqual(['08:00 upcoming']);
    expect(world.rows('01-04')).toEqual(['08:00 overdue']);
    expect(gapsOf(world.records, world.now)).toMatchObject([{ date: day('01-04') }]);
  });

  test('next morning shows the new day, and a one-off dose defaults to that moment', () => {
    const world = new World('01-04 20:30');
    world.addSchedule();
    const id = world.at('01-05 08:55').takeOneOff();
    expect(world.rows()).toEqual(['08:00 due']);
    expect(world.dose(id).takenAt).toBe(local('01-05 08:55').toISOString());
    expect(world.agenda().otherDoses).toEqual([world.dose(id)]);
    expect(world.agenda('01-04').otherDoses).toEqual([]);
  });

  test('a missed last dose leaves after 7 days, before a replacement comes due beside it', () => {
    const world = new World();
    world.addSchedule({ pattern: 'weekly' });
    world.addSchedule({ pattern: 'weekly', startDate: day('01-11') }, { endEarlier: true });
    expect(world.at('01-10 23:59').earlier()).toEqual(['01-04 08:00 overdue']);
    expect(world.at('01-11 07:00').earlier()).toEqual([]);
  });
});

describe('a missed row', () => {
  function missedMonday() {
    const world = new World();
    world.addSchedule({ pattern: 'weekly' });
    return world.at('01-13 10:00');
  }

  test('leaves once a later dose is recorded, a one-off too', () => {
    const world = missedMonday();
    world.takeOneOff();
    expect(world.earlier()).toEqual([]);
  });

  test('stays when an older gap is filled', () => {
    const world = missedMonday();
    world.skip('01-04 08:00');
    world.takeOneOff({ at: local('01-06 08:00') });
    expect(world.earlier()).toEqual(['01-11 08:00 overdue']);
  });

  test('is not shown while the treatment is paused', () => {
    const world = missedMonday();
    world.run(pauseTreatment(world.treatmentId));
    expect(world.earlier()).toEqual([]);
  });

  test('does not come from a backdated start', () => {
    const world = new World('01-13 10:00');
    world.addSchedule({ pattern: 'weekly', startDate: day('01-04') });
    expect(world.earlier()).toEqual([]);
  });

  test('stays until the next dose even a year later', () => {
    const world = new World();
    world.addSchedule({ pattern: 'everyNDays', intervalDays: 365 });
    expect(world.at('2028-01-03 12:00').earlier()).toEqual(['01-04 08:00 overdue']);
  });
});

test('complete, partly recorded, missed, future and empty days have different marks', () => {
  const world = new World();
  world.addSchedule({ times: ['08:00', '20:00'], endDate: day('01-08') });
  world.at('01-07 07:00').take('01-04 08:00');
  world.skip('01-04 20:00');
  world.take('01-05 08:00');
  const marks = ['01-04', '01-05', '01-06', '01-08', '01-09'].map((date) =>
    markOf(world.agenda(date).occurrences, world.now),
  );
  expect(marks).toEqual(['complete', 'partial', 'missed', 'ahead', 'none']);
});

test('a day from before the schedule was saved is not marked as missed', () => {
  const world = new World();
  world.addSchedule({ startDate: day('01-01') });
  expect(markOf(world.agenda('01-02').occurrences, world.now)).toBe('ahead');
});

test("yesterday is not marked as missed while last night's dose is still due", () => {
  const world = new World();
  world.addSchedule({ times: ['22:00'] });
  const markAt = (moment) => markOf(world.agenda('01-04').occurrences, world.at(moment).now);
  expect(['01-05 00:30', '01-05 02:00'].map(markAt)).toEqual(['ahead', 'missed']);
});

test("at 00:30 the summary can count last night's dose as waiting", () => {
  const world = new World();
  world.addSchedule({ times: ['22:00'] });
  world.at('01-05 00:30');
  const shown = [world.occurrence('01-04 22:00'), ...world.agenda().occurrences];
  expect(tallyOf(shown, world.now)).toEqual({ recorded: 0, total: 2, waiting: 1 });
});

test('a day lists the doses taken on it for another day, early or late, but no skips', () => {
  const world = new World();
  world.addSchedule({ pattern: 'weekly' });
  const late = world.at('01-06 19:00').take('01-04 08:00');
  world.at('01-10 19:00').skip('01-11 08:00');
  const early = world.at('01-17 19:00').take('01-18 08:00');
  const listed = ['01-06', '01-10', '01-17'].map((date) => world.agenda(date).otherDoses);
  expect(listed).toMatchObject([
    [{ id: late, occurrence: { date: day('01-04') } }],
    [],
    [{ id: early, occurrence: { date: day('01-18') } }],
  ]);
});

test('"last taken" includes one-off doses and leaves out skipped ones', () => {
  const world = new World();
  world.addSchedule();
  world.takeOnTime('01-04 08:00');
  const oneOff = world.at('01-04 19:00').takeOneOff();
  world.at('01-05 09:00').skip('01-05 08:00');
  expect(lastTakenDose(world.records, world.treatmentId)?.id).toBe(oneOff);
});

test('with no dose today, the next one is that of any treatment', () => {
  const world = new World();
  world.addSchedule({ startDate: day('01-09') });
  world.addSchedule({ treatmentId: world.addTreatment(), startDate: day('01-07') });
  expect([world.rows(), world.next()]).toEqual([[], '01-07 08:00']);
});
