import {
  addUsualSupply,
  expectedDoses,
  impliedRate,
  rateCorrection,
  readBackup,
  stockLevel,
  supplyUnitsFor,
  usualThreshold,
  writeBackup,
} from './support/domain';
import { day, World } from './support/world';

const TABLETS = { form: 'tablet', unit: 'tablet' };
const AT_200 = { concentration: 200, concentrationUnit: 'mg/mL' };
const TWICE_A_WEEK = { pattern: 'weekdays', weekdays: [1, 4] };

function treating(treatment) {
  const world = new World();
  world.treatmentId = world.addTreatment(treatment);
  return world;
}

const addUsual = (world: World, quantity: number) =>
  world.run(addUsualSupply(world.treatmentId, quantity, world.today));

/** As the form does when only the unit is picked. */
function addCountedIn(world: World, quantity: number, unit: string) {
  const [usual = null] = expectedDoses(world.history, world.today);
  world.addSupply(quantity, { unit, ...impliedRate(unit, world.history.treatment, usual) });
}

describe.each(['schedule', 'supply'])('with the %s added first', (first) => {
  function stockAfter(treatment, dose, addSupply) {
    const world = treating(treatment);
    const steps = [() => world.addSchedule(dose), () => addSupply(world)];
    for (const step of first === 'schedule' ? steps : steps.reverse()) step();
    world.take('01-04 08:00', dose);
    return [world.stock(), world.supply().unit];
  }

  test.each([
    [TABLETS, 2, 'tablet', 30, [28, 'tablets']],
    [TABLETS, 0.5, 'tablet', 30, [29.5, 'tablets']],
    [{ form: 'tablet' }, 500, 'mg', 30, [29, 'tablets']],
    [{ form: 'tablet' }, 2, 'tablet', 30, [28, 'tablets']],
    [AT_200, 50, 'mg', 10, [9.75, 'mL']],
    [{ ...AT_200, unit: 'mcg' }, 50_000, 'mcg', 10, [9.75, 'mL']],
    [{ ...AT_200, unit: 'mL' }, 0.4, 'mL', 10, [9.6, 'mL']],
    [{ ...AT_200, concentration: 300 }, 150, 'mg', 10, [9.5, 'mL']],
    [{ ...AT_200, unit: 'IU' }, 500, 'IU', 10, [9, 'doses']],
    [{ form: 'topical', unit: 'patch' }, 2, 'patch', 8, [6, 'patches']],
    [{}, 0.25, 'mg', 4, [3, 'doses']],
  ])('%j at %d %s, from %d with nothing else given', (treatment, amount, unit, quantity, left) => {
    expect(stockAfter(treatment, { amount, unit }, (w) => addUsual(w, quantity))).toEqual(left);
  });

  test.each([
    [{}, 2.5, 'mg', 'mg', 97.5],
    [{ unit: 'mcg' }, 250, 'mcg', 'mg', 99.75],
    [{ ...AT_200, unit: 'mL' }, 0.25, 'mL', 'mg', 50],
    [AT_200, 50, 'mg', 'ML', 99.75],
    [AT_200, 50, 'mg', 'needles', 99],
    [{ unit: 'IU' }, 50, 'IU', 'mg', 99],
  ])('%j at %d %s, from 100 %s', (treatment, amount, unit, supplyUnit, left) => {
    const add = (world) => addCountedIn(world, 100, supplyUnit);
    expect(stockAfter(treatment, { amount, unit }, add)).toEqual([left, supplyUnit]);
  });
});

test('the use scales with each dose', () => {
  const world = treating(TABLETS);
  world.addSchedule({ amount: 2, unit: 'tablet' });
  addUsual(world, 60);
  const after = (amount) => world.takeOneOff({ amount, unit: 'tablet' }) && world.stock();
  expect([2, 0.5].map(after)).toEqual([58, 57.5]);
});

test.each([
  [TABLETS, { amount: 2, unit: 'tablet' }, 60, 14],
  [TABLETS, { amount: 2, unit: 'tablet' }, 14, 4],
  [TABLETS, { amount: 2, unit: 'tablet' }, 4, 0],
  [TABLETS, { amount: 1, unit: 'tablet', startDate: day('02-01') }, 30, 7],
  [AT_200, { amount: 50, ...TWICE_A_WEEK }, 10, 0.5],
  [{}, { pattern: 'weekly' }, 4, 2],
])('%j on %j, with %d, is low at %d', (treatment, schedule, quantity, threshold) => {
  const world = treating(treatment);
  world.addSchedule(schedule);
  addUsual(world, quantity);
  expect(world.supply().lowThreshold).toBe(threshold);
});

test.each([
  [0.333333, 'weekly', 1, 0.67, 1],
  [0.333333, 'daily', 3, 2.34, 2],
  [0.142857, 'daily', 2, 1, 7],
  [0.166667, 'weekly', 1.002, 0.334, 5],
  [0.000333, 'weekly', 0.001665, 0.0007, 3],
  [0.125, 'daily', 1, 0.875, 1],
])('%d %s from %d is low at %d, after %i doses', (perDoseUse, pattern, quantity, tidy, doses) => {
  const world = treating({});
  world.addSchedule({ pattern });
  const rate = { perDoseUse, perAmount: null };
  const lowThreshold = usualThreshold(world.history, rate, quantity, world.today);
  world.addSupply(quantity, { ...rate, lowThreshold });
  while (stockLevel(world.records, world.supply(), world.today) === 'enough') world.takeOneOff();
  expect([lowThreshold, world.records.doses.length]).toEqual([tidy, doses]);
});

test('an injection is offered the units that fit it', () => {
  expect(supplyUnitsFor(treating(AT_200).history.treatment)).toEqual(
    expect.arrayContaining(['mg', 'mL', 'vials', 'pens', 'syringes', 'needles']),
  );
});

describe('a correction is offered', () => {
  function offer(treatment, schedule, supply) {
    const world = treating(treatment);
    world.addSupply(10, supply);
    world.addSchedule(schedule);
    const stored = world.supply();
    expect(stored).toMatchObject(supply);
    return rateCorrection(
      stored,
      world.history.treatment,
      expectedDoses(world.history, world.today),
    );
  }
  const per = (perDoseUse, amount, unit) => ({ perDoseUse, perAmount: { amount, unit } });

  test('where the stored rate disagrees with matching units', () => {
    const twoTablets = { amount: 2, unit: 'tablet' };
    expect(offer(TABLETS, twoTablets, { unit: 'tablets' })).toEqual(per(2, 2, 'tablet'));
    expect(offer(AT_200, { amount: 50 }, { unit: 'mL' })).toEqual(per(0.25, 50, 'mg'));
  });

  test('where a flat rate will be wrong from a later step on', () => {
    const steps = [{ from: day('02-01'), amount: 100, amountAt: {} }];
    const flat = { unit: 'mL', perDoseUse: 0.25 };
    expect(offer(AT_200, { amount: 50 }, flat)).toBeNull();
    expect(offer(AT_200, { amount: 50, steps }, flat)).toEqual(per(0.5, 100, 'mg'));
  });

  test('never for spares, or for units that say nothing of the dose', () => {
    expect(offer(AT_200, { amount: 50 }, { unit: 'mL', perDoseUse: 0 })).toBeNull();
    expect(offer(AT_200, { amount: 50 }, { unit: 'needles', perDoseUse: 2 })).toBeNull();
  });
});

test('a version 1 supply keeps its quantity and rate, and goes on drawing at it', () => {
  const world = treating(TABLETS);
  world.addSupply(30, { unit: 'tablets', lowThreshold: 3 });
  world.addSupply(10, { perDoseUse: 0.25, perAmount: { amount: 1, unit: 'tablet' } });
  const file = JSON.parse(writeBackup(world.records, world.now));
  const supplies = file.supplies.map(({ openedOn, useWithinDays, stockedFrom, ...old }) => old);

  world.records = readBackup(JSON.stringify({ ...file, version: 1, supplies })).records;
  expect(world.records.supplies).toMatchObject(supplies);
  world.takeOneOff({ amount: 2, unit: 'tablet' });
  expect(world.records.supplies.map(({ quantity }) => quantity)).toEqual([29, 9.5]);
});
