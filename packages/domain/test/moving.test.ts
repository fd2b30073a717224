import { countFromDose, movesOnOffer, pauseTreatment } from './support/domain';
import { step } from './support/drafts';
import { day, local, World } from './support/world';
import { inEveryZone } from './support/zones';

const offered = (world: World) => movesOnOffer(world.history, world.today).map(({ days }) => days);

/** Weekly in three steps until 29 March, with 25 January's dose taken at `moment`. */
function takenAt(moment: string) {
  const world = new World();
  const steps = [step('02-01', 5), step('03-01', 7.5)];
  const id = world.addSchedule({ pattern: 'weekly', amount: 2.5, steps, endDate: day('03-29') });
  for (const date of ['01-04', '01-11', '01-18']) world.takeOnTime(`${date} 08:00`);
  return { world, id, dose: world.at(moment).take('01-25 08:00') };
}

inEveryZone(() => {
  test('counting from a dose two days late shifts the pattern, the steps and the end', () => {
    const { world, id, dose } = takenAt('01-27 19:00');
    world.run(countFromDose(dose));
    expect(world.plan('01-25', '03-03')).toEqual([
      '01-25 2.5',
      ...['02-03', '02-10', '02-17', '02-24'].map((date) => `${date} 5`),
      '03-03 7.5',
    ]);
    expect(world.schedule(id).endDate).toBe(day('03-31'));
    expect(world.at('02-03 07:00').adherence()).toMatchObject({ taken: 4, missed: 0 });
  });
});

describe.each([
  ['01-27 19:00', '01-27 19:05', '02-03'],
  ['01-27 19:00', '01-30 12:00', '02-03'],
  ['01-27 19:00', '02-01 07:00', '02-03'],
  ['01-23 19:00', '01-23 19:05', '01-30'],
  ['01-23 19:00', '01-25 12:00', '01-30'],
  ['01-23 19:00', '01-28 12:00', '01-30'],
])('taken at %s and counted from at %s', (taken, counted, next) => {
  function moved() {
    const made = takenAt(taken);
    made.world.at(counted).run(countFromDose(made.dose));
    return made;
  }

  test(`the next dose is the first of 5 mg, on ${next}, and no dose is added or lost`, () => {
    const { world } = moved();
    expect([world.next(), world.earlier()]).toEqual([`${next} 08:00`, []]);
    expect(world.plan(next, next)).toEqual([`${next} 5`]);
    expect(world.plan('01-01', '12-31')).toHaveLength(13);
    expect(world.at(`${next} 07:00`).adherence()).toMatchObject({ taken: 4, missed: 0 });
  });

  test('it cannot be counted from twice', () => {
    const { world, dose } = moved();
    expect([offered(world), world.refusal(countFromDose(dose))]).toEqual([[], 'cannotMove']);
  });

  test('a later edit asks for nothing again', () => {
    const { world, id } = moved();
    world.editSchedule(id, { times: ['09:00'] });
    expect(world.next()).toBe(`${next} 09:00`);
    expect(world.plan('01-01', '12-31')).toHaveLength(13);
  });
});

describe('the offer', () => {
  test('moves nothing by itself, and lasts until the next dose', () => {
    const { world } = takenAt('01-27 19:00');
    expect([offered(world), world.next()]).toEqual([[2], '02-01 08:00']);
    expect(offered(world.at('02-01 07:00'))).toEqual([2]);
    world.takeOnTime('02-01 08:00');
    expect(offered(world)).toEqual([]);
  });

  test('is not made for a dose on its own day, a skip or a paused treatment', () => {
    const [skipped, paused] = [takenAt('01-27 19:00'), takenAt('01-27 19:00').world];
    skipped.world.editDose(skipped.dose, { status: 'skipped' });
    paused.run(pauseTreatment(paused.treatmentId));
    expect([takenAt('01-25 23:00').world, skipped.world, paused].flatMap(offered)).toEqual([]);
  });

  test.each([
    [{ pattern: 'everyNDays', intervalDays: 3 }, [1]],
    [{ pattern: 'monthly', intervalMonths: 1 }, [1]],
    [{ pattern: 'daily' }, []],
    [{ pattern: 'weekdays', weekdays: [1] }, []],
    [{ pattern: 'cycle', cycle: { onDays: 1, offDays: 6 } }, []],
  ] as const)('for %j taken a day late is %j', (fields, days) => {
    const world = new World();
    world.addSchedule(fields);
    world.at('01-05 07:00').take('01-04 08:00');
    expect(offered(world)).toEqual(days);
  });

  test.each(['01-23 19:00', '01-27 19:00'])('for a dose at %s ends with a move by hand', (at) => {
    const { world, id } = takenAt(at);
    world.editSchedule(id, { startDate: day('01-28') }, { goOn: false });
    expect(offered(world)).toEqual([]);
  });

  test('is not made for a dose taken a whole period early', () => {
    const world = new World();
    world.addSchedule({ pattern: 'weekly' });
    world.takeOnTime('01-04 08:00');
    world.take('01-11 08:00');
    expect(offered(world)).toEqual([]);
  });

  test("is not made when a day's doses were taken on different days", () => {
    const world = new World();
    world.addSchedule({ pattern: 'weekly', times: ['08:00', '20:00'] });
    world.at('01-10 09:00').take('01-11 08:00');
    world.take('01-11 20:00', { at: local('01-09 20:00') });
    expect(offered(world)).toEqual([]);
  });
});

test.each([
  // The pattern moves by a day more than the dose did, and then by a day less.
  ['01-31', '02-02', '02-28', '03-31', ['03-02 2', '04-02 2']],
  ['02-27', '03-01', '03-27', '04-27', ['04-01 2', '05-01 2']],
  ['01-30', '02-02', '02-28', '03-30', ['03-02 2', '04-02 2']],
])(
  'monthly from %s and moved to %s, the step and the end keep their doses',
  (start, taken, stepFrom, end, plan) => {
    const world = new World();
    const course = { startDate: day(start), endDate: day(end), steps: [step(stepFrom, 2)] };
    world.addSchedule({ pattern: 'monthly', intervalMonths: 1, ...course });
    world.run(countFromDose(world.at(`${taken} 09:00`).take(`${start} 08:00`)));
    expect(world.plan(taken, '12-31')).toEqual(plan);
  },
);

describe('with later schedules planned', () => {
  function takenLate(...later) {
    const world = new World();
    world.addSchedule({ pattern: 'weekly' });
    for (const fields of later) world.addSchedule(fields, { endEarlier: true });
    return { world, dose: world.at('01-13 19:00').take('01-11 08:00') };
  }
  const weekly = (amount: number, start: string) => ({
    pattern: 'weekly',
    amount,
    startDate: day(start),
  });

  test('those that take over move along, as steps do', () => {
    const { world, dose } = takenLate(weekly(2, '01-25'), weekly(3, '02-01'));
    world.run(countFromDose(dose));
    expect(world.plan('01-12', '02-10')).toEqual(['01-20 1', '01-27 2', '02-03 3', '02-10 3']);
  });

  test('nothing is offered that would run into one that cannot move', () => {
    const mondays = { pattern: 'weekdays', weekdays: [1], startDate: day('01-19') };
    expect(offered(takenLate(mondays).world)).toEqual([]);
  });
});

test('an edit on the day of a move adds no dose, though another schedule has one that day', () => {
  const { world, id, dose } = takenAt('01-27 19:00');
  world.addSchedule({ times: ['21:00'] });
  world.run(countFromDose(dose));
  world.editSchedule(id, { times: ['09:00'] });
  expect(world.unrecorded()).toEqual(['21:00']);
});

test('on a schedule entered today, a correction after moving keeps the past as it is', () => {
  const world = new World('01-07 12:00');
  const id = world.addSchedule({ pattern: 'weekly', startDate: day('01-04') });
  world.run(countFromDose(world.take('01-04 08:00', { at: local('01-06 19:00') })));
  world.editSchedule(id, { amount: 2 });
  expect([world.unrecorded('01-06'), world.next()]).toEqual([[], '01-13 08:00']);
  expect(world.rows('01-04')).toEqual(['08:00 taken']);
});

test("there is no move that would let a day's spare dose cover the next week's", () => {
  const world = new World();
  const id = world.addSchedule({ pattern: 'weekly', times: ['06:00', '07:00'] });
  world.at('01-10 19:00').take('01-11 06:00');
  world.editSchedule(id, { times: ['08:00'] });
  world.take('01-11 08:00');
  expect(offered(world)).toEqual([]);
});
