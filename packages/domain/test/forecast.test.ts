import * as fc from 'fast-check';

import {
  archiveTreatment,
  asScheduled,
  editTreatment,
  forecastOf,
  lowSupplies,
  neededNearUseBy,
  pauseTreatment,
  recordMany,
  shiftDate,
  statusOf,
  stockLevel,
  suppliesNearUseBy,
  suppliesTooLowFor,
} from './support/domain';
import { actions, fuzzing, perform, startingWorld } from './support/actions';
import { treatmentDraft } from './support/drafts';
import { day, World } from './support/world';

const forecast = (world: World, id?: string) =>
  forecastOf(world.records, world.supply(id), world.today);
const level = (world: World) => stockLevel(world.records, world.supply(), world.today);

/** On 4 January, before its dose. */
function planned(quantity: number, supply, ...schedules) {
  const world = new World();
  world.addSupply(quantity, supply);
  for (const schedule of schedules) world.addSchedule(schedule);
  return world;
}

const WEEKLY = { pattern: 'weekly' };
const BY_THE_MG = { perAmount: { amount: 1, unit: 'mg' } };
const step = (from: string, amount: number) => ({ from: day(from), amount, amountAt: {} });

describe('at one steady rate, days left follow the formula', () => {
  test.each([
    [0.3, 0.1, { pattern: 'daily' }, 3, 3, '01-06'],
    [4, 1, WEEKLY, 28, 4, '01-25'],
    [10, 0.25, { pattern: 'weekdays', weekdays: [1, 4] }, 140, 40, '05-20'],
    [5, 1, { times: ['08:00', '20:00'] }, 2, 5, '01-06'],
    [1, 0.333333, {}, 3, 3, '01-06'],
    [2, 0.666667, {}, 3, 3, '01-06'],
    [2.5, 1, WEEKLY, 17, 2, '01-11'],
  ])('%d at %d a dose on %j: %i days', (quantity, perDoseUse, regimen, daysLeft, doses, last) => {
    const world = planned(quantity, { perDoseUse }, regimen);
    expect(forecast(world)).toEqual({ daysLeft, doses, through: day(last), limit: 'stock' });
  });

  test.each([
    [10, 140],
    [0.4, 5],
  ])('%d mL on a Monday and a Thursday schedule: %i days', (quantity, daysLeft) => {
    const thursdays = { ...WEEKLY, startDate: day('01-07') };
    const world = planned(quantity, { perDoseUse: 0.25 }, WEEKLY, thursdays);
    expect(forecast(world).daysLeft).toBe(daysLeft);
  });

  test('beyond two years too, unless the plan changes later', () => {
    expect(forecast(planned(5000, {}, {}))).toMatchObject({ limit: 'horizon', daysLeft: 5000 });
    const ending = planned(5000, {}, { endDate: '2030-01-01' });
    expect(forecast(ending)).toMatchObject({ limit: 'horizon', daysLeft: null });
  });
});

describe('with a change ahead, days left reach to the first dose not covered', () => {
  const titrated = { doses: 9, through: day('03-01'), daysLeft: 63, limit: 'stock' };

  test('steps', () => {
    const steps = [step('02-01', 5), step('03-01', 7.5)];
    expect(forecast(planned(40, BY_THE_MG, { ...WEEKLY, amount: 2.5, steps }))).toEqual(titrated);
  });

  test('three schedules', () => {
    const world = planned(40, BY_THE_MG, { ...WEEKLY, amount: 2.5 });
    for (const { from, amount } of [step('02-01', 5), step('03-01', 7.5)]) {
      world.addSchedule({ ...WEEKLY, amount, startDate: from }, { endEarlier: true });
    }
    expect(forecast(world)).toEqual(titrated);
  });

  test.each([
    ['a later start', 10, { startDate: day('02-01') }, '02-10', 38],
    ['a start later this week', 4, { ...WEEKLY, startDate: day('01-07') }, '01-28', 31],
    ['a cycle', 24, { pattern: 'cycle', cycle: { onDays: 12, offDays: 16 } }, '02-12', 56],
  ])('%s', (_name, doses, regimen, last, daysLeft) => {
    const world = planned(doses, {}, regimen);
    expect(forecast(world)).toEqual({ doses, through: day(last), daysLeft, limit: 'stock' });
  });

  test('a second schedule that joins next month', () => {
    const world = planned(6, {}, WEEKLY, { ...WEEKLY, startDate: day('02-04') });
    expect(forecast(world)).toMatchObject({ through: day('02-04'), daysLeft: 35 });
  });
});

test.each([
  [2, '01-11'],
  [3, '01-18'],
])('%i pens, weekly, cover through %s whichever day it is asked', (pens, last) => {
  const world = planned(pens, {}, WEEKLY);
  const dates = [forecast(world).through];
  world.takeOnTime('01-04 08:00');
  for (const now of ['01-04 09:00', '01-07 09:00', '01-10 23:00']) {
    dates.push(forecast(world.at(now)).through);
  }
  expect(dates).toEqual(Array(4).fill(day(last)));
});

test('too little for one dose is 0 days, and low whatever the threshold', () => {
  const world = planned(0.2, { perDoseUse: 0.25 }, WEEKLY);
  expect(forecast(world)).toEqual({ doses: 0, through: null, daysLeft: 0, limit: 'stock' });
  expect(level(world)).toBe('low');
});

describe('there is enough for the course', () => {
  test('when a taper ends first', () => {
    const taper = { amount: 4, steps: [step('01-07', 1)], endDate: day('01-12') };
    expect(forecast(planned(20, BY_THE_MG, taper))).toMatchObject({ limit: 'course', doses: 9 });
    expect(forecast(planned(18, BY_THE_MG, taper)).limit).toBe('course');
    expect(forecast(planned(17, BY_THE_MG, taper))).toMatchObject({ limit: 'stock', doses: 8 });
  });

  test('with no count of days', () => {
    const world = planned(30, {}, { endDate: day('01-10') });
    expect(forecast(world)).toMatchObject({ limit: 'course', daysLeft: null });
  });
});

test('there is no estimate without doses to come, or for spares', () => {
  const world = planned(10, {});
  expect(forecast(world)).toBeNull();
  world.addSchedule({ startDate: day('01-01'), endDate: day('01-03') });
  expect(forecast(world)).toBeNull();
  world.addSchedule();
  expect(forecast(world, world.addSupply(2, { perDoseUse: 0 }))).toBeNull();
  world.run(pauseTreatment(world.treatmentId));
  expect(forecast(world)).toBeNull();
});

describe('a use-by date', () => {
  const opened = { openedOn: day('01-04'), useWithinDays: 28 };

  test('ends the forecast, unless the stock ends first', () => {
    const through = day('02-01');
    const expected = { doses: 5, through, daysLeft: 35, limit: 'useBy' };
    expect(forecast(planned(10, opened, WEEKLY))).toEqual(expected);
    expect(forecast(planned(3, opened, WEEKLY))).toMatchObject({ doses: 3, limit: 'stock' });
  });

  test('is stated from three days before, for as long as there is stock', () => {
    const world = planned(1, opened);
    const stated = (now: string) =>
      suppliesNearUseBy(world.records, day(now)).map(({ useBy }) => useBy);
    expect(['01-28', '01-29', '02-09'].map(stated)).toEqual([[], [day('02-01')], [day('02-01')]]);
    world.takeOneOff();
    expect(stated('01-29')).toEqual([]);
  });
});

describe('Today, for a course that ends on 10 January,', () => {
  const COURSE = { endDate: day('01-10') };
  const warnings = (world: World) => lowSupplies(world.records, world.today).length;

  test('never warns of 7 for its 7 doses, or of having no spares', () => {
    const world = planned(7, { lowThreshold: 2 }, COURSE);
    world.addSupply(0, { perDoseUse: 0 });
    for (const date of ['04', '05', '06', '07', '08', '09', '10']) {
      world.takeOnTime(`01-${date} 08:00`);
      expect(warnings(world)).toBe(0);
    }
    expect([warnings(world.at('01-20 09:00')), level(world)]).toEqual([0, 'empty']);
  });

  test('warns of too few until it is over, paused or not', () => {
    const world = planned(2, { lowThreshold: 2 }, COURSE);
    expect(warnings(world)).toBe(1);
    world.run(pauseTreatment(world.treatmentId));
    expect([warnings(world), warnings(world.at('01-11 09:00'))]).toEqual([1, 0]);
  });

  test('warns afterwards if the treatment is taken as needed', () => {
    const world = planned(0, {}, COURSE).at('01-20 09:00');
    world.run(editTreatment(world.treatmentId, treatmentDraft({ asNeeded: true })));
    expect(warnings(world)).toBe(1);
  });

  test('drops a use-by date afterwards, which the sheet keeps', () => {
    const world = planned(20, { openedOn: day('01-01'), useWithinDays: 7 }, COURSE);
    const counts = (today: string) =>
      [neededNearUseBy, suppliesNearUseBy].map((near) => near(world.records, day(today)).length);
    expect(['01-09', '01-20'].map(counts)).toEqual([
      [1, 1],
      [0, 1],
    ]);
  });
});

describe('a supply is low', () => {
  test('at its threshold, unless its treatment is archived', () => {
    const world = planned(3, { lowThreshold: 2 });
    const low = () => lowSupplies(world.records, world.today);
    expect(low()).toEqual([]);
    world.takeOneOff();
    expect(low()).toMatchObject([{ quantity: 2 }]);
    world.run(archiveTreatment(world.treatmentId));
    expect(low()).toEqual([]);
  });

  test('when taken as needed and there is too little for another dose like the last', () => {
    const world = planned(5, BY_THE_MG);
    world.run(editTreatment(world.treatmentId, treatmentDraft({ asNeeded: true })));
    const levels = [2, 2].map((amount) => world.takeOneOff({ amount }) && level(world));
    expect(levels).toEqual(['enough', 'low']);
  });

  test('for doses that it could cover one by one, but not together', () => {
    const world = planned(3, BY_THE_MG);
    world.addSupply(0, { perDoseUse: 0 });
    const dose = { treatmentId: world.treatmentId, amount: 2, unit: 'mg' };
    const another = { ...dose, treatmentId: world.addTreatment() };
    expect(suppliesTooLowFor(world.records, [dose, another])).toEqual([]);
    expect(suppliesTooLowFor(world.records, [dose, dose])).toEqual([
      { supply: world.supply(), needed: 4 },
    ]);
  });
});

/** Takes every dose as scheduled until one finds too little, judged by this test's own sums. */
function live(world: World, id: string, days: number) {
  const { perDoseUse, perAmount } = world.supply(id);
  const lived = { doses: 0, through: null, fellShort: false };
  for (let date = world.today, left = days; left-- > 0; date = shiftDate(date, 1)) {
    world.at(`${date} 23:59`);
    for (const occurrence of world.agenda(date).occurrences) {
      if (['taken', 'skipped', 'whilePaused'].includes(statusOf(occurrence, world.now))) continue;
      const before = world.stock(id);
      world.run(recordMany([asScheduled(occurrence, 'taken')]));
      const needed = perDoseUse * (perAmount ? occurrence.amount / perAmount.amount : 1);
      if (before - world.stock(id) < needed - 0.0001) return { ...lived, fellShort: true };
      lived.doses++;
      lived.through = date;
    }
  }
  return lived;
}

test('after any history, living the plan first falls short just after the date given', () => {
  const limits = new Set();
  const property = fc.property(actions(15), fc.nat(9), (run, pick) => {
    const world = startingWorld();
    for (const action of run) perform(world, action);
    const { supplies } = world.records;
    const id = supplies[pick % supplies.length]?.id;
    const told = id && forecast(world, id);
    if (!id || told?.limit === 'horizon') return;
    limits.add(told?.limit);
    expect(live(world, id, 800)).toEqual({
      doses: told?.doses ?? 0,
      through: told?.through ?? null,
      fellShort: told?.limit === 'stock',
    });
  });
  fc.assert(property, fuzzing(80));
  expect([...limits]).toEqual(expect.arrayContaining(['stock', 'course', undefined]));
});
