import {
  acknowledgeEnd,
  amountBefore,
  asScheduled,
  convertDose,
  coursesJustEnded,
  datesBetween,
  doseUnitsFor,
  gapsOf,
  recordMany,
  saveSchedule,
  totalsOfLastDay,
} from './support/domain';
import { scheduleDraft, step } from './support/drafts';
import { day, World } from './support/world';
import { inEveryZone } from './support/zones';

const eachDay = (from: string, to: string) =>
  datesBetween(day(from), day(to)).map((date) => `${date.slice(5)} 1`);

inEveryZone(() => {
  test('monthly from 31 January uses the last day of shorter months, and returns to the 31st', () => {
    const world = new World();
    world.addSchedule({ pattern: 'monthly', intervalMonths: 1, startDate: day('01-31') });
    expect(world.plan('01-01', '05-31')).toEqual(
      ['01-31', '02-28', '03-31', '04-30', '05-31'].map((date) => `${date} 1`),
    );
  });

  test('12 days on and 16 off from 4 January', () => {
    const world = new World();
    world.addSchedule({ pattern: 'cycle', cycle: { onDays: 12, offDays: 16 } });
    expect(world.plan('01-01', '03-28')).toEqual([
      ...eachDay('01-04', '01-15'),
      ...eachDay('02-01', '02-12'),
      ...eachDay('03-01', '03-12'),
    ]);
  });
});

test('on days off nothing is listed or missed, and the next dose is the day it starts again', () => {
  const world = new World();
  world.addSchedule({ pattern: 'cycle', cycle: { onDays: 2, offDays: 40 } });
  world.takeOnTime('01-04 08:00');
  world.takeOnTime('01-05 08:00');
  world.at('01-12 13:00');
  expect([world.rows(), world.earlier(), gapsOf(world.records, world.now)]).toEqual([[], [], []]);
  expect([world.next(), world.adherence().percent]).toEqual(['02-15 08:00', 100]);
});

test('every 3.5 days is refused with its own explanation', () => {
  const world = new World();
  const draft = scheduleDraft(world.treatmentId, { pattern: 'everyNDays', intervalDays: 3.5 });
  expect(world.refusal(saveSchedule(null, draft))).toBe('halfWeek');
});

describe('2 tablets at 08:00 and 1 at 21:00', () => {
  function withTwoAmounts(fields = {}) {
    const world = new World();
    const amounts = { amount: 2, amountAt: { '21:00': 1 }, unit: 'tablet' } as const;
    return { world, id: world.addSchedule({ times: ['08:00', '21:00'], ...amounts, ...fields }) };
  }

  test('leave 57 of 60 after one day', () => {
    const { world } = withTwoAmounts();
    world.addSupply(60, { unit: 'tablet', perAmount: { amount: 1, unit: 'tablet' } });
    const { occurrences } = world.at('01-04 21:00').agenda();
    world.run(recordMany(occurrences.map((one) => asScheduled(one, 'taken'))));
    expect(world.stock()).toBe(57);
  });

  test('keep their amounts when the times are typed in another order', () => {
    const { world } = withTwoAmounts({ times: ['21:00', '08:00'] });
    expect(world.plan('01-04', '01-04')).toEqual(['01-04 2', '01-04 1']);
  });

  test('say that an amount has changed only at the time whose amount did', () => {
    const { world } = withTwoAmounts({ steps: [step('01-06', 2, { '21:00': 0.5 })] });
    const moments = ['01-05 21:00', '01-06 08:00', '01-06 21:00', '01-07 21:00'];
    const before = moments.map((one) => amountBefore(world.history, world.occurrence(one))?.amount);
    expect(before).toEqual([undefined, undefined, 1, undefined]);
  });
});

describe('weekly 2.5 mg, 5 mg from 1 February and 7.5 mg from 1 March', () => {
  const steps = [step('02-01', 5), step('03-01', 7.5)];
  function withSteps() {
    const world = new World();
    return { world, id: world.addSchedule({ pattern: 'weekly', amount: 2.5, steps }) };
  }
  const amountsOn = (world: World, ...dates: string[]) =>
    dates.map((date) => world.agenda(date).occurrences[0].amount);
  const AROUND_STEPS = ['01-18', '01-25', '02-01', '02-22', '03-01'];

  test.each(['01-04', '01-12', '02-01', '02-10', '03-05'])(
    'keep their amounts and dates when the time is edited on %s',
    (date) => {
      const { world, id } = withSteps();
      world.at(`${date} 07:00`).editSchedule(id, { times: ['09:00'] });
      expect(amountsOn(world, ...AROUND_STEPS)).toEqual([2.5, 2.5, 5, 5, 7.5]);
    },
  );

  test('leave today and the past alone when a later step is edited', () => {
    const { world, id } = withSteps();
    world.at('02-08 13:00').editSchedule(id, { steps: [step('03-01', 10)] });
    expect(amountsOn(world, '01-25', '02-01', '02-08', '03-01')).toEqual([2.5, 5, 5, 10]);
    expect(world.adherence().missed).toBe(6);
  });

  test('keep the later step when the present amount is edited', () => {
    const { world, id } = withSteps();
    world.at('02-10 07:00').editSchedule(id, { amount: 4 });
    expect(amountsOn(world, '02-08', '02-15', '03-01')).toEqual([5, 4, 7.5]);
  });

  test('say at the first dose of a step what the amount was before', () => {
    const { world } = withSteps();
    const before = ['01-04', '01-25', '02-01', '02-08', '03-01'].map((date) =>
      amountBefore(world.history, world.occurrence(`${date} 08:00`)),
    );
    expect(before).toEqual([
      null,
      null,
      { amount: 2.5, unit: 'mg' },
      null,
      { amount: 5, unit: 'mg' },
    ]);
  });
});

test('the pattern runs on through a step that begins between two doses', () => {
  const world = new World();
  world.addSchedule({ pattern: 'everyNDays', intervalDays: 3, steps: [step('01-08', 2)] });
  expect(world.plan('01-04', '01-13')).toEqual(['01-04 1', '01-07 1', '01-10 2', '01-13 2']);
});

describe('the end of a course', () => {
  const ended = (world: World) =>
    coursesJustEnded(world.records, world.today).map(({ schedule }) => schedule.id);
  function withLastDay() {
    const world = new World();
    const id = world.addSchedule({ times: ['08:00', '20:00'], endDate: day('01-05') });
    world.takeOnTime('01-05 08:00');
    return { world, id };
  }

  test('is told once, when its last dose is recorded', () => {
    const { world, id } = withLastDay();
    expect(ended(world)).toEqual([]);
    world.takeOnTime('01-05 20:00');
    expect(ended(world)).toEqual([id]);
    world.run(acknowledgeEnd(id));
    expect(ended(world)).toEqual([]);
  });

  test('is told again if the course was extended', () => {
    const { world, id } = withLastDay();
    world.takeOnTime('01-05 20:00');
    world.run(acknowledgeEnd(id));
    world.editSchedule(id, { endDate: day('01-06') });
    world.takeOnTime('01-06 20:00');
    expect(ended(world)).toEqual([id]);
  });

  test('is not told when another schedule follows', () => {
    const { world } = withLastDay();
    world.addSchedule({ startDate: day('01-06') });
    world.takeOnTime('01-05 20:00');
    expect(ended(world)).toEqual([]);
  });
});

test("a form offers the spec's five units and those that fit the treatment", () => {
  const five = ['mg', 'mcg', 'mL', 'IU', 'tablet'];
  expect(doseUnitsFor('injection')).toEqual(five);
  expect(doseUnitsFor('topical')).toEqual([...five, 'patch', 'pump', 'g']);
  expect(doseUnitsFor('tablet', 'drop')).toEqual([...five, 'drop']);
});

test('of the added units only g converts', () => {
  const units = ['g', 'capsule', 'patch', 'pump', 'drop'] as const;
  expect(units.map((unit) => convertDose(2, unit, 'mg'))).toEqual([2000, null, null, null, null]);
});

test('the total of the last 24 hours adds up what converts, and leaves out skips', () => {
  const world = new World();
  world.at('01-04 08:00').takeOneOff({ amount: 400 });
  world.at('01-04 14:00').takeOneOff({ amount: 500 });
  world.takeOneOff({ amount: 1, unit: 'g' });
  world.takeOneOff({ amount: 2, unit: 'tablet' });
  world.editDose(world.takeOneOff(), { status: 'skipped' });
  expect(totalsOfLastDay(world.records, world.treatmentId, world.at('01-05 08:01').now)).toEqual([
    { amount: 1500, unit: 'mg' },
    { amount: 2, unit: 'tablet' },
  ]);
});

test('a course that ended before its step starts again at the amount that it had', () => {
  const world = new World();
  const steps = [step('02-01', 1)];
  const id = world.addSchedule({ pattern: 'weekly', amount: 0.25, steps });
  world.at('01-11 09:00').editSchedule(id, { endDate: day('01-11') });
  world.at('04-01 09:00').editSchedule(id, { endDate: null });
  expect(world.plan('04-01', '04-12')).toEqual(['04-05 0.25', '04-12 0.25']);
});
