import {
  deleteSchedule,
  endSchedule,
  HOUR_MS,
  previewSchedule,
  saveSchedule,
} from './support/domain';
import { day, local, World } from './support/world';
import { inEveryZone } from './support/zones';

const timesIn = (hours: string) => hours.match(/\d\d/g)?.map((hour) => `${hour}:00`) ?? [];

/** A daily schedule of these hours, on 5 January at 08:30, with the starred ones taken. */
function withDay(hours: string, createdOn = '01-04') {
  const world = new World(`${createdOn} 07:00`);
  const id = world.addSchedule({ times: timesIn(hours) });
  world.at('01-05 08:30');
  for (const starred of hours.match(/\d\d\*/g) ?? []) world.take(`01-05 ${timesIn(starred)}`);
  return { world, id };
}

const MOVES = [
  ['08*', '20', ''],
  ['08* 20', '09 21', '21'],
  ['08* 14 20', '14 20', '14 20'],
  ['08* 20', '08', ''],
  ['08*', '08 20', '20'],
  ['08* 14 20', '14 21', '14 21'],
  ['08* 20', '20 then 09 20', '20'],
  ['08* 14 20', '09 14 21', '14 21'],
  ['08* 20*', '09 21', ''],
  ['08 20*', '09 21', '09'],
];

describe.each(['01-04', '01-05'])('today, on a schedule created on %s', (createdOn) => {
  test.each(MOVES)('%s saved as %s leaves "%s"', (hours, saves, left) => {
    const { world, id } = withDay(hours, createdOn);
    const { doses } = world.records;
    for (const save of saves.split('then')) world.editSchedule(id, { times: timesIn(save) });
    expect(world.unrecorded()).toEqual(timesIn(left));
    expect(world.records.doses).toBe(doses);
  });

  test('08* saved as 20, then 08 and 20, leaves one of the two', () => {
    const { world, id } = withDay('08*', createdOn);
    world.editSchedule(id, { times: timesIn('20') });
    world.editSchedule(id, { times: timesIn('08 20') });
    expect(world.unrecorded()).toHaveLength(1);
  });

  describe.each([
    ['08*', '09', ''],
    ['08* 20', '08 20', '20'],
    ['08* 20', '09 21', '21'],
    ['08* 14 20', '14 20', '14 20'],
  ])('%s replaced by %s leaves "%s"', (hours, replacement, left) => {
    test('after deleting the schedule', () => {
      const { world, id } = withDay(hours, createdOn);
      world.run(deleteSchedule(id));
      world.addSchedule({ times: timesIn(replacement) });
      expect(world.unrecorded()).toEqual(timesIn(left));
    });

    test('after ending the schedule', () => {
      const { world } = withDay(hours, createdOn);
      world.addSchedule({ times: timesIn(replacement) }, { endEarlier: true });
      expect(world.unrecorded()).toEqual(timesIn(left));
    });
  });
});

describe('of two schedules, with the morning one taken and then deleted', () => {
  function withEveningSchedule() {
    const world = new World();
    const [morning, evening] = [world.addSchedule(), world.addSchedule({ times: ['20:00'] })];
    world.takeOnTime('01-05 08:00');
    world.run(deleteSchedule(morning));
    return { world, evening };
  }

  test('the evening dose is still asked for, moved or not', () => {
    const { world, evening } = withEveningSchedule();
    expect(world.unrecorded()).toEqual(['20:00']);
    expect(world.agenda().otherDoses).toHaveLength(1);
    world.editSchedule(evening, { times: ['21:00'] });
    expect(world.unrecorded()).toEqual(['21:00']);
  });

  test('folding the morning time into the other does not ask for it again', () => {
    const { world, evening } = withEveningSchedule();
    world.editSchedule(evening, { times: ['08:00', '20:00'] });
    expect(world.unrecorded()).toEqual(['20:00']);
  });
});

describe('splitting a schedule in two, to give the parts different amounts', () => {
  test("into morning and evening does not ask for this morning's dose again", () => {
    const { world, id } = withDay('08* 20');
    world.editSchedule(id, { times: ['20:00'] });
    world.addSchedule({ times: ['08:00'], amount: 2 });
    expect(world.unrecorded()).toEqual(['20:00']);
  });

  test("into alternate days does not ask for today's dose again", () => {
    const { world, id } = withDay('08*');
    world.editSchedule(id, { pattern: 'weekdays', weekdays: [1, 3, 5] });
    world.addSchedule({ pattern: 'weekdays', weekdays: [2, 4, 6], amount: 2 });
    expect([world.unrecorded(), world.unrecorded('01-07')]).toEqual([[], ['08:00']]);
  });
});

test('a dose of a replaced schedule and one of its replacement both follow an edit', () => {
  const { world } = withDay('08* 20');
  const id = world.addSchedule({ times: timesIn('08 20') }, { endEarlier: true });
  world.take('01-05 20:00');
  world.editSchedule(id, { times: timesIn('06 08') });
  expect(world.unrecorded()).toEqual([]);
});

test('when two schedules swap times, a dose stays with its own', () => {
  const world = new World();
  const [morning, evening] = [world.addSchedule(), world.addSchedule({ times: ['20:00'] })];
  world.takeOnTime('01-04 08:00');
  world.editSchedule(morning, { times: ['20:00'] });
  world.editSchedule(evening, { times: ['08:00'] });
  expect(world.rows()).toEqual(['08:00 due', '20:00 taken']);
});

inEveryZone(() => {
  test('an earlier day keeps its amount after a step up', () => {
    const world = new World();
    const id = world.addSchedule({ pattern: 'weekly', amount: 0.25 });
    world.takeOnTime('01-18 08:00');
    world.at('02-01 07:00').editSchedule(id, { amount: 0.5 });
    world.at('03-01 07:00').editSchedule(id, { amount: 1 });
    const amountOn = (date: string) => world.occurrence(`${date} 08:00`).amount;
    expect(['01-25', '02-01', '02-22', '03-01'].map(amountOn)).toEqual([0.25, 0.5, 0.5, 1]);
  });

  test("Monday's dose recorded on Sunday covers Sunday once the schedule moves to Sundays", () => {
    const { world, id } = withMondayTakenOnSunday();
    world.editSchedule(id, { startDate: day('01-17') });
    expect([world.unrecorded(), world.next()]).toEqual([[], '01-24 08:00']);
    expect(world.at('01-25 12:00').rows('01-17')).toEqual(['08:00 taken']);
    expect(world.agenda('01-18')).toEqual({ occurrences: [], otherDoses: [] });
  });
});

function withMondayTakenOnSunday() {
  const world = new World();
  const id = world.addSchedule({ pattern: 'weekly' });
  world.at('01-17 19:00').take('01-18 08:00');
  return { world, id };
}

describe('a dose recorded early', () => {
  test('covers Sunday on a schedule that replaces its own', () => {
    const { world } = withMondayTakenOnSunday();
    world.addSchedule({ pattern: 'weekly' }, { endEarlier: true });
    expect([world.unrecorded(), world.next()]).toEqual([[], '01-24 08:00']);
  });

  test('covers its own day on a stepped-up schedule that starts then', () => {
    const { world } = withMondayTakenOnSunday();
    const stepUp = { pattern: 'weekly', amount: 2, startDate: day('01-18') } as const;
    world.addSchedule(stepUp, { endEarlier: true });
    expect(world.next()).toBe('01-25 08:00');
  });

  test('is left out of the next dates that the form shows', () => {
    const { world, id } = withMondayTakenOnSunday();
    const save = saveSchedule(id, world.draftOf(id, { startDate: day('01-17') }));
    expect(previewSchedule(world.records, save, world.now).nextDates[0]).toBe(day('01-24'));
  });

  test('is not moved again by an edit made after its day', () => {
    const { world, id } = withMondayTakenOnSunday();
    world.editSchedule(id, { startDate: day('01-17') });
    world.at('01-19 07:00').editSchedule(id, { startDate: day('01-21') });
    expect([world.rows('01-17'), world.next()]).toEqual([['08:00 taken'], '01-21 08:00']);
  });

  test('still covers Sunday when the moved schedule is then ended', () => {
    const { world, id } = withMondayTakenOnSunday();
    world.editSchedule(id, { startDate: day('01-17') });
    world.run(endSchedule(id));
    expect(world.rows()).toEqual(['08:00 taken']);
  });

  test('covers nothing of a schedule added weeks after its own ended', () => {
    const { world, id } = withMondayTakenOnSunday();
    world.run(endSchedule(id));
    world.at('02-10 07:00').addSchedule({ pattern: 'weekly' });
    expect(world.unrecorded()).toEqual(['08:00']);
  });
});

test("skipping Saturday's on Friday and changing to weekdays leaves Friday to record", () => {
  const world = new World();
  const id = world.addSchedule();
  world.at('01-08 07:00').skip('01-09 08:00');
  world.editSchedule(id, { pattern: 'weekdays', weekdays: [1, 2, 3, 4, 5] });
  expect([world.rows(), world.reminders().slice(0, 2)]).toEqual([
    ['08:00 upcoming'],
    ['01-08 08:00', '01-11 08:00'],
  ]);
});

describe("Monday's weekly dose, taken on Wednesday at 19:00", () => {
  const wednesday = { pattern: 'weekly', startDate: day('01-13') } as const;
  function takenLate() {
    const world = new World();
    const id = world.addSchedule({ pattern: 'weekly' });
    return { world, id, dose: world.at('01-13 19:00').take('01-11 08:00') };
  }

  test.each([
    ['the start date is set to today', (world, id) => world.editSchedule(id, wednesday)],
    ['it is replaced', (world) => world.addSchedule(wednesday, { endEarlier: true })],
    [
      'it is deleted and added anew',
      (world, id) => [world.run(deleteSchedule(id)), world.addSchedule(wednesday)],
    ],
    [
      'it is edited twice',
      (world, id) => [world.editSchedule(id, wednesday), world.editSchedule(id, { amount: 2 })],
    ],
  ])('leaves nothing today when %s, and the next is in 7 days', (_how, save) => {
    const { world, id } = takenLate();
    save(world, id);
    expect([world.rows(), world.next()]).toEqual([[], '01-20 08:00']);
    expect([world.at('01-14 13:00').rows('01-13'), world.earlier()]).toEqual([[], []]);
  });

  test('is previewed as adding none today', () => {
    const { world, id } = takenLate();
    const save = saveSchedule(id, world.draftOf(id, wednesday));
    const preview = previewSchedule(world.records, save, world.now);
    expect(preview).toMatchObject({ waivesToday: true, leftToday: [], gapMs: 157 * HOUR_MS });
    expect(preview.nextDates[0]).toBe(day('01-20'));
  });

  test('does not keep today from a schedule added alongside', () => {
    const { world } = takenLate();
    world.addSchedule({ times: ['21:00'] }, { endEarlier: false });
    expect(world.unrecorded()).toEqual(['21:00']);
  });

  test('hides today no longer once it is deleted, and again once that is undone', () => {
    const { world, id, dose } = takenLate();
    world.editSchedule(id, wednesday);
    const undo = world.deleteDose(dose);
    expect(world.unrecorded()).toEqual(['08:00']);
    world.run(undo);
    expect(world.unrecorded()).toEqual([]);
  });

  test('is not asked for again when its time is corrected to the evening before', () => {
    const { world, id, dose } = takenLate();
    world.editSchedule(id, wednesday);
    world.editDose(dose, { at: local('01-12 22:00') });
    expect(world.unrecorded()).toEqual([]);
  });
});

describe('an edit', () => {
  test("saved twice on one day replaces that day's version and leaves yesterday", () => {
    const { world, id } = withDay('08');
    world.editSchedule(id, { times: ['09:00'] });
    world.editSchedule(id, { times: ['10:00'] });
    expect(world.schedule(id).earlierVersions).toHaveLength(1);
    expect([world.unrecorded('01-04'), world.unrecorded()]).toEqual([['08:00'], ['10:00']]);
  });

  test('replaces a schedule created today outright', () => {
    const world = new World();
    const id = world.addSchedule({ startDate: day('01-01') });
    world.editSchedule(id, { times: ['09:00'] });
    expect(world.unrecorded('01-02')).toEqual(['09:00']);
  });

  test('leaves the first day alone even if, abroad, its creation falls on today', () => {
    setZone('America/New_York');
    const world = new World('01-04 19:00');
    const id = world.addSchedule({ times: ['20:00'] });
    setZone('Asia/Tokyo');
    world.at('01-05 23:30').editSchedule(id, { times: ['09:00'] });
    expect(world.unrecorded('01-04')).toEqual(['20:00']);
  });

  test('of the end date applies to every version', () => {
    const { world, id } = withDay('08');
    world.at('01-10 07:00').editSchedule(id, { amount: 2 });
    world.editSchedule(id, { endDate: day('01-06') });
    expect([world.unrecorded('01-06'), world.unrecorded('01-07')]).toEqual([['08:00'], []]);
  });

  test('is previewed with what is left today and the gap to the next dose', () => {
    const { world, id } = withDay('08* 20');
    const save = saveSchedule(id, world.draftOf(id, { times: timesIn('09 21') }));
    expect(previewSchedule(world.records, save, world.now)).toMatchObject({
      nextDates: ['01-05', '01-06', '01-07', '01-08'].map(day),
      leftToday: ['21:00'],
      gapMs: 12.5 * HOUR_MS,
    });
  });
});

test("a dose taken early, for a day that an end then removes, covers today's", () => {
  const world = new World();
  const id = world.addSchedule();
  world.at('01-05 07:00').take('01-06 08:00');
  world.run(endSchedule(id));
  expect(world.rows()).toEqual(['08:00 taken']);
});

test('the preview counts a miss that an early dose would move to', () => {
  const world = new World();
  const old = world.addSchedule({ pattern: 'weekly' });
  world.take('01-11 08:00');
  world.run(endSchedule(old));
  const id = world.addSchedule({ times: ['09:00'] });
  world.take('01-04 09:00');
  const ended = world.at('01-05 07:00').draftOf(id, { endDate: day('01-04') });
  expect(previewSchedule(world.records, saveSchedule(id, ended), world.now).missesRemoved).toBe(1);
});

test('of two early doses, the second keeps its day when a later edit removes that of the first', () => {
  const world = new World('01-01 07:00');
  const id = world.addSchedule();
  world.at('01-02 09:00').take('01-03 08:00');
  world.take('01-04 08:00');
  world.editSchedule(id, { pattern: 'weekdays', weekdays: [2, 4] });
  expect([world.rows('01-05'), world.rows('01-07')]).toEqual([['08:00 taken'], ['08:00 taken']]);
  world.at('01-05 07:00').editSchedule(id, { weekdays: [4] });
  expect(world.rows('01-07')).toEqual(['08:00 taken']);
});

test('an early dose whose day an end date removed covers the same dose after travel', () => {
  setZone('UTC');
  const world = new World('01-01 07:00');
  const id = world.addSchedule();
  world.at('01-04 07:00').take('01-05 08:00');
  world.at('01-04 20:00').editSchedule(id, { endDate: '2027-01-04' });
  setZone('Pacific/Auckland');
  expect(world.copy().rows('01-04')).toEqual(['08:00 taken']);
});
