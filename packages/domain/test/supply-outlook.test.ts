import { archiveTreatment, endSchedule, lowSupplies, pauseTreatment, supplyOutlook } from '../src';
import { day, World } from './support/world';

const outlook = (world: World) => supplyOutlook(world.records, world.supply(), world.today);

test.each([
  [0.3, 0.1, { pattern: 'daily' }, 3, '01-07'],
  [4, 1, { pattern: 'weekly' }, 28, '02-01'],
  [10, 0.25, { pattern: 'weekdays', weekdays: [1, 4] }, 140, '05-24'],
  [5, 1, { times: ['08:00', '20:00'] }, 2, '01-06'],
])('%d at %d a dose on %j lasts %i days', (quantity, perDoseUse, regimen, daysLeft, date) => {
  const world = new World();
  world.addSupply(quantity, { perDoseUse });
  world.addSchedule(regimen);
  expect(outlook(world)).toEqual({ daysLeft, runsOutOn: day(date) });
});

test('there is no estimate without a schedule that still has doses to come', () => {
  const world = new World();
  world.addSupply(10);
  expect(outlook(world)).toBeNull();
  world.run(endSchedule(world.addSchedule({ startDate: day('02-01') })));
  expect(outlook(world)).toBeNull();
  world.addSchedule();
  world.run(pauseTreatment(world.treatmentId));
  expect(outlook(world)).toBeNull();
});

test('steps that follow one another do not add up', () => {
  const world = new World();
  world.addSupply(4);
  world.addSchedule({ pattern: 'weekly' });
  for (const start of ['01-08', '02-01']) {
    world.addSchedule({ pattern: 'weekly', startDate: day(start) }, { endEarlier: true });
  }
  expect(outlook(world)?.daysLeft).toBe(28);
});

test('weekly schedules for Monday and Thursday add up from the Monday on', () => {
  const world = new World();
  world.addSupply(10, { perDoseUse: 0.25 });
  world.addSchedule({ pattern: 'weekly' });
  world.addSchedule({ pattern: 'weekly', startDate: day('01-07') });
  expect(outlook(world)?.daysLeft).toBe(140);
});

test('a supply is low at its threshold, unless its treatment is archived', () => {
  const world = new World();
  const id = world.addSupply(3, { lowThreshold: 2 });
  expect(lowSupplies(world.records)).toEqual([]);
  world.takeOneOff();
  expect(lowSupplies(world.records)).toMatchObject([{ id, quantity: 2 }]);
  world.run(archiveTreatment(world.treatmentId));
  expect(lowSupplies(world.records)).toEqual([]);
});
