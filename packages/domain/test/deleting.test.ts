import {
  COLLECTION_NAMES,
  deleteDose,
  deleteSchedule,
  deleteSupply,
  deleteTreatment,
  endSchedule,
  restockSupply,
  replaceRecords,
} from './support/domain';
import { World } from './support/world';

function withDoseTaken(stock = 10) {
  const world = new World();
  const [supply, schedule] = [world.addSupply(stock), world.addSchedule()];
  return { world, supply, schedule, dose: world.takeOnTime('01-06 08:00') };
}

describe('undoing the delete of a dose', () => {
  test('keeps a restock made meanwhile: 9, 10, 15, 14', () => {
    const { world, supply, dose } = withDoseTaken();
    const [before, stocks] = [world.dose(dose), [world.stock()]];
    const undo = world.deleteDose(dose);
    stocks.push(world.stock());
    for (const command of [restockSupply(supply, 5), undo]) {
      world.run(command);
      stocks.push(world.stock());
    }
    expect(stocks).toEqual([9, 10, 15, 14]);
    expect(world.records.doses).toEqual([before]);
  });

  test('draws at most what is there: 0, 1, 0, 0', () => {
    const { world, dose } = withDoseTaken(1);
    const undo = world.deleteDose(dose);
    expect(world.stock()).toBe(1);
    world.takeOneOff();
    world.run(undo);
    expect([world.stock(), world.records.doses.length]).toEqual([0, 2]);
    world.deleteDose(dose);
    expect(world.stock()).toBe(0);
  });

  test.each(['08:00', '09:00'])('is refused once its occurrence, at %s, is recorded', (time) => {
    const { world, schedule, dose } = withDoseTaken();
    const undo = world.deleteDose(dose);
    world.editSchedule(schedule, { times: [time] });
    world.skip(`01-06 ${time}`);
    expect([world.refusal(undo), world.stock()]).toEqual(['alreadyLogged', 10]);
  });

  test('works once only, as the delete does', () => {
    const { world, dose } = withDoseTaken();
    const undo = world.deleteDose(dose);
    const codes = [deleteDose(dose), undo, undo].map((command) => world.refusal(command));
    expect([codes, world.stock()]).toEqual([['notFound', null, 'alreadyLogged'], 9]);
  });

  test('while its supply is away does not let the stock be returned twice', () => {
    const { world, supply, dose } = withDoseTaken();
    const undoDose = world.deleteDose(dose);
    const undoSupply = world.run(deleteSupply(supply)).undo;
    world.run(undoDose);
    world.run(undoSupply);
    world.deleteDose(dose);
    expect(world.stock()).toBe(10);
  });
});

test('deleting one moved dose leaves the other where it is', () => {
  const world = new World();
  const id = world.addSchedule({ times: ['08:00', '14:00'] });
  const [morning, afternoon] = [world.take('01-04 08:00'), world.take('01-04 14:00')];
  world.editSchedule(id, { times: ['15:00', '21:00'] });
  const undo = world.deleteDose(morning);
  expect([world.unrecorded(), world.occurrence('01-04 21:00').dose.id]).toEqual([
    ['15:00'],
    afternoon,
  ]);
  world.run(undo);
  expect(world.unrecorded()).toEqual([]);
});

test('deleting one early dose does not let the next slide into its day', () => {
  const world = new World();
  const id = world.addSchedule({ pattern: 'weekly' });
  const first = world.at('01-10 19:00').take('01-11 08:00');
  world.take('01-18 08:00');
  world.editSchedule(id, { startDate: '2027-01-13' });
  expect(world.next()).toBe('01-27 08:00');
  world.deleteDose(first);
  expect([world.unrecorded('01-13'), world.unrecorded('01-20')]).toEqual([['08:00'], []]);
});

test('deleting a schedule keeps its doses and drops its unrecorded past, until undone', () => {
  const { world, schedule, dose } = withDoseTaken();
  const { undo } = world.run(deleteSchedule(schedule));
  expect(world.agenda()).toEqual({ occurrences: [], otherDoses: [world.dose(dose)] });
  expect(world.adherence()).toMatchObject({ taken: 1, missed: 0 });
  world.run(undo);
  expect(world.rows()).toEqual(['08:00 taken']);
  expect(world.adherence()).toMatchObject({ taken: 1, missed: 2 });
});

test('ending a schedule keeps its past and today', () => {
  const { world, schedule } = withDoseTaken();
  world.run(endSchedule(schedule));
  expect([world.rows(), world.next()]).toEqual([['08:00 taken'], null]);
  expect(world.adherence()).toMatchObject({ taken: 1, missed: 2 });
});

describe('deleting a treatment', () => {
  test('takes all that is its own and nothing else, and undo brings all back', () => {
    const { world } = withDoseTaken();
    const doomed = world.treatmentId;
    world.treatmentId = world.addTreatment();
    world.addSupply(3);
    const before = world.records;
    const { undo } = world.run(deleteTreatment(doomed));
    const counts = COLLECTION_NAMES.map((name) => world.records[name].length);
    expect(counts).toEqual([1, 0, 0, 1, 1, 0, 0, 1]);
    world.run(undo);
    expect(world.records).toEqual(before);
  });

  test('stops an older undo from leaving orphans', () => {
    const { world, dose, schedule } = withDoseTaken();
    const undos = [world.deleteDose(dose), world.run(deleteSchedule(schedule)).undo];
    world.run(deleteTreatment(world.treatmentId));
    expect(undos.map((undo) => world.refusal(undo))).toEqual(['notFound', 'notFound']);
  });

  test('cannot be undone on top of an older copy that an import brought back', () => {
    const { world } = withDoseTaken();
    const file = world.exported();
    world.takeOnTime('01-07 08:00');
    const { undo } = world.run(deleteTreatment(world.treatmentId));
    world.run(replaceRecords(file));
    expect(world.refusal(undo)).toBe('alreadyLogged');
    expect(world.exported().supplies).toMatchObject([{ quantity: 9 }]);
  });
});
