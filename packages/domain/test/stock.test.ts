import {
  addSupply,
  countSupply,
  deleteDose,
  dosesThatFellShort,
  editDose,
  editSupply,
  recordOneOff,
  restockSupply,
  stockLevel,
  suppliesHeldByCount,
  type SupplyDraft,
} from './support/domain';
import { doseInput, supplyDraft } from './support/drafts';
import { local, World } from './support/world';

const VIAL = { perDoseUse: 0.25, perAmount: { amount: 50, unit: 'mg' } } as const;

const level = (world: World) => stockLevel(world.records, world.supply(), world.today);

/** `steps` runs each action in turn and returns the stock after each. */
function withStock(quantity: number, fields: Partial<SupplyDraft> = {}) {
  const world = new World();
  const id = world.addSupply(quantity, fields);
  let undo;
  const dose = () => world.records.doses.find(({ note }) => note !== 'Backfilled')!.id;
  return {
    world,
    id,
    steps: (...actions: (() => unknown)[]) =>
      actions.map((action) => {
        action();
        return world.stock();
      }),
    take:
      (fields = {}) =>
      () =>
        world.takeOneOff(fields),
    edit: (fields: object) => () => world.editDose(dose(), fields),
    remove:
      (despiteCount = false) =>
      () =>
        (undo = world.deleteDose(dose(), { despiteCount })),
    undo: () => world.run(undo),
    restock: (added: number) => () => world.run(restockSupply(id, added)),
    count: (counted: number, time: string) => () =>
      world.at(`01-04 ${time}`).run(countSupply(id, counted)),
    takeAt: (time: string) => () => world.at(`01-04 ${time}`).takeOneOff(),
    setRate: (rate: object) => () => world.run(editSupply(id, supplyDraft(rate))),
  };
}

describe('a dose', () => {
  test('taken, skipped, taken, annotated, deleted and restored', () => {
    const { steps, take, edit, remove, undo } = withStock(10);
    const [skip, retake] = [edit({ status: 'skipped' }), edit({ status: 'taken' })];
    const annotate = edit({ note: 'Sore', site: 'Left arm' });
    expect(steps(take(), skip, retake, annotate, remove(), undo)).toEqual([9, 10, 9, 9, 10, 9]);
  });

  test('returns what it took, not the new rate', () => {
    const { steps, take, setRate, remove } = withStock(10);
    expect(steps(take(), setRate({ perDoseUse: 2 }), remove())).toEqual([9, 9, 10]);
  });

  test('takes what there is, and returns only that', () => {
    const { world, steps, take, remove } = withStock(0.5);
    expect([steps(take()), level(world)]).toEqual([[0], 'empty']);
    expect(steps(remove())).toEqual([0.5]);
  });

  test('taken at zero stock never draws later', () => {
    const { steps, take, restock, edit, remove } = withStock(0);
    expect(steps(take(), restock(10), edit({ note: 'Sore' }), remove())).toEqual([0, 10, 10, 10]);
  });

  test('of 0.1, ten times over, leaves exactly 0 of 1', () => {
    const { world, steps, take } = withStock(1, { perDoseUse: 0.1 });
    expect(steps(...Array(10).fill(take()))).toEqual([
      0.9, 0.8, 0.7, 0.6, 0.5, 0.4, 0.3, 0.2, 0.1, 0,
    ]);
    expect(level(world)).toBe('empty');
  });

  test('of a third, three times over, leaves none of 1, and deleting them returns 1', () => {
    const { world, steps, take, remove } = withStock(1, { perAmount: { amount: 0.9, unit: 'mg' } });
    expect(steps(...Array(3).fill(take({ amount: 0.3 }))).at(-1)).toBe(0);
    expect(level(world)).toBe('empty');
    expect(steps(...Array(3).fill(remove())).at(-1)).toBe(1);
  });

  test('leaves spares alone, whatever happens to it', () => {
    const { world, steps, take, edit, remove, undo } = withStock(2, { ...VIAL, perDoseUse: 0 });
    expect(steps(take(), edit({ amount: 5 }), remove(), undo)).toEqual([2, 2, 2, 2]);
    expect(world.records.adjustments).toHaveLength(1);
  });

  test('draws on the vial by its amount and on the needles flat', () => {
    const { world, take, edit, remove } = withStock(10, VIAL);
    world.addSupply(20);
    const stocks = [take({ amount: 50 }), edit({ amount: 60 }), remove()].map((action) => {
      action();
      return world.records.supplies.map(({ quantity }) => quantity);
    });
    expect(stocks).toEqual([
      [9.75, 19],
      [9.7, 19],
      [10, 20],
    ]);
  });

  test.each([
    [100_000, 'mcg', 9.5],
    [100, 'IU', 9.75],
    [100, 'mL', 9.75],
  ])('of %d %s leaves %d of a 10 mL vial at 0.25 mL for 50 mg', (amount, unit, left) => {
    const { steps, take } = withStock(10, VIAL);
    expect(steps(take({ amount, unit }))).toEqual([left]);
  });

  test('with a changed amount moves the difference at its own rate', () => {
    const { steps, take, edit, setRate } = withStock(10, VIAL);
    const newRate = setRate({ ...VIAL, perDoseUse: 1 });
    const stocks = steps(
      take({ amount: 50 }),
      newRate,
      edit({ amount: 100 }),
      edit({ amount: 25 }),
    );
    expect(stocks).toEqual([9.75, 9.75, 9.5, 9.875]);
  });

  test('at an absurd rate empties the stock without corrupting it', () => {
    const { steps, take, edit } = withStock(10, { perAmount: { amount: 5e-324, unit: 'mg' } });
    expect(steps(take(), edit({ amount: 2 }))).toEqual([0, 0]);
  });

  test('from before the supply was added has nothing to return', () => {
    const world = new World();
    const dose = world.takeOneOff();
    world.addSupply(10);
    world.editDose(dose, { amount: 2 });
    world.deleteDose(dose);
    expect(world.stock()).toBe(10);
  });

  test('leaves alone a supply that has no treatment', () => {
    const world = new World();
    world.run(addSupply(null, supplyDraft(), 10));
    world.takeOneOff();
    expect(world.stock()).toBe(10);
  });
});

describe('a count', () => {
  const yesterday = { at: local('01-03 08:00'), note: 'Backfilled' };

  test('already reflects the doses before it', () => {
    const { steps, takeAt, take, count, remove } = withStock(10);
    const stocks = steps(takeAt('08:00'), count(7, '12:00'), take(yesterday), remove());
    expect(stocks).toEqual([9, 7, 7, 7]);
  });

  test('does not reflect a dose seconds after it', () => {
    const { steps, takeAt, count } = withStock(10);
    expect(steps(count(8, '10:00:30'), takeAt('10:00:45'))).toEqual([8, 7]);
  });

  test('crossed by a time edit returns or draws that dose', () => {
    const { steps, takeAt, count, edit } = withStock(10);
    const moveTo = (time: string) => edit({ at: local(`01-04 ${time}`) });
    const stocks = steps(count(7, '12:00'), takeAt('13:00'), moveTo('11:00'), moveTo('12:30'));
    expect(stocks).toEqual([7, 6, 7, 6]);
  });

  test('gives way when the user ticks the box, and the dose still draws only once', () => {
    const { steps, take, count, edit, remove, undo } = withStock(10);
    const ticked = take({ at: local('01-04 08:00'), despiteCount: true });
    const later = edit({ at: local('01-04 12:01') });
    const stocks = steps(count(7, '12:00'), ticked, remove(true), undo, later);
    expect(stocks).toEqual([7, 6, 7, 6, 6]);
  });

  test('does not reflect a dose that the user drew on top of it, so deleting that returns it', () => {
    const { steps, take, count, remove } = withStock(10);
    const ticked = take({ at: local('01-04 08:00'), despiteCount: true });
    expect(steps(count(7, '12:00'), ticked, remove())).toEqual([7, 6, 7]);
    expect(steps(ticked, count(5, '13:00'), remove())).toEqual([6, 5, 5]);
  });

  test('made between a delete and its undo stands', () => {
    const { steps, takeAt, count, remove, undo } = withStock(10);
    expect(steps(takeAt('08:00'), remove(), count(7, '12:00'), undo)).toEqual([9, 10, 7, 7]);
  });

  test('is what the opening stock is, as of the start of its day', () => {
    const world = new World('01-04 10:00');
    world.addSupply(8);
    const after = (moment: string) => world.takeOneOff({ at: local(moment) }) && world.stock();
    expect(['2026-12-31 08:00', '01-04 08:00'].map(after)).toEqual([8, 7]);
  });

  test('is not what a restock is', () => {
    const { world, steps, take, restock } = withStock(10);
    world.at('01-06 09:00');
    expect(steps(restock(5), take({ at: local('01-05 08:00') }))).toEqual([15, 14]);
  });

  test('makes the form show its box only where it holds stock back', () => {
    const { world, id, count } = withStock(10);
    const dose = world.takeOneOff();
    count(7, '12:00')();
    const held = (command) =>
      suppliesHeldByCount(world.records, command, world.now).map((s) => s.id);
    const adding = (fields = {}) =>
      recordOneOff(world.treatmentId, doseInput({ ...fields, despiteCount: true }));
    expect(held(adding(yesterday))).toEqual([id]);
    expect(held(deleteDose(dose, { despiteCount: true }))).toEqual([id]);
    expect(held(adding())).toEqual([]);
  });
});

describe('a supply of 29 entered at 10:00, after the 08:00 dose', () => {
  function enteredAfterDose(takenAt = '08:00') {
    const world = new World('01-04 07:00');
    world.addSchedule({ times: ['08:00', '09:00'] });
    const dose = world.at(`01-04 ${takenAt}`).take('01-04 08:00', { amount: 1 });
    world.at('01-04 10:00').addSupply(29, { perAmount: { amount: 1, unit: 'mg' } });
    world.at('01-04 10:30');
    return { world, dose };
  }

  test.each(['07:55', '08:00', '08:20'])('taken at %s, stays when that is entered anew', (at) => {
    const { world, dose } = enteredAfterDose(at);
    world.deleteDose(dose);
    world.take('01-04 08:00', { amount: 1, at: local('01-04 08:00') });
    expect(world.stock()).toBe(29);
  });

  test('is drawn on by a dose of that morning that was not yet recorded', () => {
    const { world } = enteredAfterDose();
    world.take('01-04 09:00', { amount: 1, at: local('01-04 09:00') });
    expect(world.stock()).toBe(28);
  });

  test('stays when its time is corrected, unless to after 10:00', () => {
    const { world, dose } = enteredAfterDose();
    const stocks = ['08:30', '09:45', '10:15', '08:30'].map((time) => {
      world.editDose(dose, { at: local(`01-04 ${time}`) });
      return world.stock();
    });
    expect(stocks).toEqual([29, 29, 28, 29]);
  });

  test('is drawn on by a skip of that morning that is changed to taken', () => {
    const { world } = enteredAfterDose();
    const skipped = world.skip('01-04 09:00');
    const second = world.at('01-04 11:00').addSupply(10);
    const stocks = ['01-04 09:00', '01-03 09:00'].map((moment) => {
      world.editDose(skipped, { status: 'taken', at: local(moment) });
      return world.stock(second);
    });
    expect(stocks).toEqual([9, 10]);
  });

  test('offers the box for a changed amount, and gives back what that took', () => {
    const { world, dose } = enteredAfterDose();
    const doubling = editDose(dose, doseInput({ amount: 2, despiteCount: true }));
    expect(suppliesHeldByCount(world.records, doubling, world.now)).toHaveLength(1);
    world.run(doubling);
    expect([world.stock(), dosesThatFellShort(world.records, world.supply())]).toEqual([28, []]);
    world.editDose(dose, { amount: 1 });
    expect(world.stock()).toBe(29);
  });
});
