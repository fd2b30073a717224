import {
  asScheduled,
  fillableBetween,
  gapsOf,
  leaveUnrecorded,
  pauseTreatment,
  recordMany,
  resumeTreatment,
  type Occurrence,
} from './support/domain';
import { day, local, World } from './support/world';

const takingNow = (all: Occurrence[]) => recordMany(all.map((one) => asScheduled(one, 'taken')));
const takingOnTime = (all: Occurrence[]) =>
  recordMany(all.map((one) => asScheduled(one, 'taken', one.at)));
const gapsIn = (world: World) => gapsOf(world.records, world.now);
const datesOf = (all: Occurrence[]) => all.map(({ date }) => date.slice(5));

describe('eight doses at 08:00, two of them drawing on one supply of 10', () => {
  function morning() {
    const world = new World();
    world.addSupply(10);
    world.addSchedule();
    world.addSchedule();
    for (let n = 0; n < 6; n++) world.addSchedule({ treatmentId: world.addTreatment() });
    return { world, due: world.at('01-04 08:10').agenda().occurrences };
  }
  const state = (world: World) => [world.records.doses.length, world.stock()];

  test('make eight entries and stock 8, and one undo gives none and 10', () => {
    const { world, due } = morning();
    const { undo } = world.run(takingNow(due));
    expect([state(world), state(world.copy())]).toEqual([
      [8, 8],
      [8, 8],
    ]);
    world.run(undo);
    expect(state(world)).toEqual([0, 10]);
  });

  test('leave one that was recorded meanwhile as it is, through the undo too', () => {
    const { world, due } = morning();
    const skipped = world.dose(world.skip('01-04 08:00'));
    const { undo } = world.run(takingNow(due));
    expect(state(world)).toEqual([8, 9]);
    world.run(undo);
    expect([world.records.doses, world.stock()]).toEqual([[skipped], 10]);
  });

  test('keep their order through an edit', () => {
    const { world, due } = morning();
    world.run(takingNow(due));
    const ids = () => world.history.doses.byTime.map(({ id }) => id);
    const before = ids();
    world.editDose(before[0], { note: 'With food' });
    expect(ids()).toEqual(before);
  });

  test('are recorded once, however often they are sent', () => {
    const { world, due } = morning();
    const twice = takingNow([...due, ...due]);
    expect([world.refusal(twice), world.refusal(twice)]).toEqual([null, 'alreadyLogged']);
    expect(state(world)).toEqual([8, 8]);
  });

  test('are saved whole or not at all', () => {
    const { world, due } = morning();
    const times = due.map((one, n) =>
      asScheduled(one, 'taken', n === 7 ? local('01-04 09:00') : one.at),
    );
    expect([world.refusal(recordMany(times)), state(world)]).toEqual(['futureTime', [0, 10]]);
  });

  test('can be part taken and part skipped', () => {
    const { world, due } = morning();
    world.run(recordMany(due.map((one, n) => asScheduled(one, n % 2 ? 'taken' : 'skipped'))));
    expect([state(world), world.adherence().percent]).toEqual([[8, 9], 50]);
  });
});

describe('gaps', () => {
  test('of six days at twelve doses a day are all recorded, each on its own day', () => {
    const world = new World();
    for (let n = 0; n < 4; n++) {
      world.addSchedule({ treatmentId: world.addTreatment(), times: ['08:00', '14:00', '20:00'] });
    }
    world.run(takingOnTime(gapsIn(world.at('01-10 07:00'))));
    expect([world.records.doses.length, gapsIn(world)]).toEqual([72, []]);
    expect(world.records.doses.filter((dose) => dose.takenAt !== dose.scheduledFor)).toEqual([]);
  });

  test('reach back 30 days', () => {
    const world = new World();
    world.addSchedule();
    const dates = datesOf(gapsIn(world.at('03-01 13:00')));
    expect([dates.length, dates[0], dates.at(-1)]).toEqual([30, '01-30', '02-28']);
  });

  test('leave out what is under Earlier, was paused, or lay before the schedule was saved', () => {
    const world = new World('01-06 07:00');
    world.addSchedule({ pattern: 'everyNDays', intervalDays: 2, startDate: day('01-04') });
    world.at('01-08 07:00').run(pauseTreatment(world.treatmentId));
    world.at('01-10 15:00').run(resumeTreatment(world.treatmentId));
    expect(datesOf(gapsIn(world.at('01-15 07:00')))).toEqual(['01-06', '01-12']);
  });

  test('left unrecorded fall silent, still count as missed, and silence no later one', () => {
    const world = new World();
    world.addSchedule();
    world.run(leaveUnrecorded(gapsIn(world.at('01-07 07:00'))));
    expect([gapsIn(world), world.adherence().missed]).toEqual([[], 3]);
    expect(datesOf(gapsIn(world.at('01-08 07:00')))).toEqual(['01-07']);
  });
});

describe('filling in past doses', () => {
  const fillable = (world: World, from: string, to: string) =>
    fillableBetween(world.history, day(from), day(to), world.now);

  test('since 4 May 2026, with 30 on hand, gives 245 entries and stock 30', () => {
    const world = new World();
    world.addSupply(30);
    world.addSchedule({ startDate: '2026-05-04' });
    const { undo } = world.run(takingOnTime(fillable(world, '2026-05-04', '01-04')));
    expect([world.records.doses.length, world.stock()]).toEqual([245, 30]);
    world.run(undo);
    expect([world.records.doses.length, world.stock()]).toEqual([0, 30]);
  });

  test('lists only what can be saved: nothing recorded, ahead or too long ago', () => {
    const world = new World('01-04 09:00');
    world.addSchedule({ startDate: '2020-01-01' });
    world.skip('01-02 08:00');
    const all = fillable(world, '1970-01-01', '12-31');
    expect([all[0].date, all.length]).toEqual(['2026-01-05', 364]);
    expect(world.refusal(takingOnTime(all))).toBeNull();
  });
});
