import * as fc from 'fast-check';

import {
  addSupply,
  countSupply,
  dosesOfTreatment,
  dosesThatFellShort,
  editSupply,
  fullQuantityOf,
  isOneContainer,
  ledgerOf,
  openNewOne,
  recountStock,
  restockSupply,
  sparesFor,
} from './support/domain';
import { actions, fuzzing, perform, startingWorld } from './support/actions';
import { supplyDraft } from './support/drafts';
import { day, local, World } from './support/world';

const ledger = (world: World, id?: string) => ledgerOf(world.records, world.supply(id), 20);
const shortDoses = (world: World) => dosesThatFellShort(world.records, world.supply()).length;

/** One on hand, and four doses taken. */
function runOut() {
  const world = new World();
  const id = world.addSupply(1);
  const doses = [1, 2, 3, 4].map(() => world.takeOneOff());
  return { world, id, doses };
}

describe('doses that found too little', () => {
  test('can have come out of a restock, and then return what they drew', () => {
    const { world, id, doses } = runOut();
    expect([world.stock(), shortDoses(world)]).toEqual([0, 3]);
    world.run(restockSupply(id, 30, { coversShortfall: true }));
    expect([world.stock(), shortDoses(world)]).toEqual([27, 0]);
    world.deleteDose(doses[3]);
    expect(world.stock()).toBe(28);
  });

  test('are asked about once', () => {
    const [restocked, counted] = [runOut(), runOut()];
    restocked.world.run(restockSupply(restocked.id, 30));
    counted.world.run(countSupply(counted.id, 30));
    for (const { world } of [restocked, counted]) {
      expect([world.stock(), shortDoses(world)]).toEqual([30, 0]);
    }
  });

  test('take no more than the restock holds', () => {
    const { world, id } = runOut();
    world.run(restockSupply(id, 1.5, { coversShortfall: true }));
    expect(world.stock()).toBe(0);
    expect(world.records.doses.map(({ draws }) => draws[0].used)).toEqual([1, 1, 0.5, 0]);
  });

  test('can have come out of a newly opened one', () => {
    const { world, id } = runOut();
    const opening = { quantity: 10, openedOn: world.today, spareId: null };
    world.run(openNewOne(id, { ...opening, coversShortfall: true }));
    expect([world.stock(), shortDoses(world)]).toEqual([7, 0]);
  });

  test('leave out those that a count already reflects', () => {
    const world = new World();
    world.addSupply(0);
    world.takeOneOff({ at: local('01-02 08:00') });
    expect(shortDoses(world)).toBe(0);
  });
});

describe('opening a new one', () => {
  function withSpares() {
    const world = new World();
    const id = world.addSupply(2, { perDoseUse: 0.3, openedOn: day('01-04'), useWithinDays: 28 });
    const spareId = world.addSupply(2, { perDoseUse: 0 });
    world.takeOneOff();
    const open = (fields = {}) =>
      openNewOne(id, { quantity: 3, openedOn: day('02-02'), spareId, ...fields });
    return { world: world.at('02-02 09:00'), spareId, open };
  }

  test('logs what was thrown away, sets the quantity and date, and takes one spare', () => {
    const { world, spareId, open } = withSpares();
    expect(fullQuantityOf(world.records, world.supply())).toBe(2);
    world.run(open());
    expect(world.supply()).toMatchObject({
      quantity: 3,
      openedOn: day('02-02'),
      useWithinDays: 28,
    });
    expect(ledger(world).slice(0, 2)).toMatchObject([
      { adjustment: { detail: 'opened', delta: 3 }, balance: 3 },
      { adjustment: { detail: 'discarded', delta: -1.7 }, balance: 0 },
    ]);
    expect(ledger(world, spareId)[0]).toMatchObject({ adjustment: { delta: -1 }, balance: 1 });
    expect(fullQuantityOf(world.records, world.supply())).toBe(3);
  });

  test('is for what is left in one container, and is offered whole spares only', () => {
    const { world, spareId } = withSpares();
    const add = (unit, perDoseUse = 1) => world.supply(world.addSupply(9, { unit, perDoseUse }));
    const supplies = [world.supply(), add('mL'), add('Doses'), add('needles'), add('mL', 0)];
    expect(supplies.map(isOneContainer)).toEqual([true, true, true, false, false]);
    expect(sparesFor(world.records, world.supply())).toEqual([world.supply(spareId)]);
  });

  test('is not refilled by deleting a dose from the old one', () => {
    const { world, open } = withSpares();
    world.run(open());
    world.deleteDose(world.records.doses[0].id);
    expect(world.stock()).toBe(3);
  });

  test.each([
    [{ openedOn: day('02-03') }, 'futureDate'],
    [{ openedOn: 'soon' }, 'invalid'],
    [{ quantity: 0 }, 'invalid'],
    [{ spareId: 'gone' }, 'notFound'],
  ])('with %j is refused', (fields, code) => {
    const { world, open } = withSpares();
    expect(world.refusal(open(fields))).toBe(code);
  });
});

describe('the ledger', () => {
  test('lists every change, the opening stock too, with its note and the running count', () => {
    const world = new World();
    const id = world.addSupply(10);
    world.takeOneOff();
    world.run(restockSupply(id, 5, { note: 'Lot 7' }));
    world.run(countSupply(id, 12, { note: 'Dropped two' }));
    expect(
      ledger(world).map(({ adjustment: a, balance }) => [a.reason, a.delta, balance, a.note]),
    ).toEqual([
      ['correction', -2, 12, 'Dropped two'],
      ['restock', 5, 14, 'Lot 7'],
      ['dose', -1, 9, undefined],
      ['restock', 10, 10, undefined],
    ]);
  });

  test('says what happened to which dose, even once that is deleted', () => {
    const world = new World();
    world.addSupply(10, { perAmount: { amount: 1, unit: 'mg' } });
    const dose = world.takeOneOff();
    world.at('01-05 09:00').editDose(dose, { amount: 2 });
    for (const status of ['skipped', 'taken']) world.editDose(dose, { status });
    world.run(world.deleteDose(dose));
    expect(ledger(world).filter((line) => line.dose?.id === dose)).toHaveLength(6);

    world.deleteDose(dose);
    const lines = ledger(world).slice(0, -1).reverse();
    expect(lines.map(({ adjustment }) => adjustment.edit?.event)).toEqual([
      undefined,
      'amount',
      'skipped',
      'taken',
      'deleted',
      'restored',
      'deleted',
    ]);
    for (const line of lines) {
      expect([line.dose, line.doseAt]).toEqual([undefined, { date: day('01-04'), time: '07:00' }]);
    }
  });
});

test.each([-1, NaN, Infinity, 1_000_001])('%d is refused as a quantity', (quantity) => {
  const world = new World();
  const id = world.addSupply(10);
  const commands = [
    addSupply(null, supplyDraft(), quantity),
    restockSupply(id, quantity),
    countSupply(id, quantity),
  ];
  expect(commands.map((command) => world.refusal(command))).toEqual(Array(3).fill('invalid'));
});

/** As in the app, only the latest undo is on offer, and once. A new one can cover doses too. */
function performer(world: World) {
  let undo;
  return (action) => {
    const [supply] = world.records.supplies;
    if (action.kind === 'undo') {
      if (undo) world.attempt(undo);
      undo = undefined;
    } else if (action.kind === 'openNewOne') {
      const opening = { quantity: action.hours, openedOn: world.today, spareId: null };
      world.run(openNewOne(supply.id, { ...opening, coversShortfall: action.flag }));
    } else undo = perform(world, action)?.undo ?? undo;
  };
}

test('the recount that a merge makes agrees with recording, on records never merged', () => {
  // A supply that is deleted and put back has missed the doses in between, which a recount draws.
  const property = fc.property(
    actions(40, ['deleteSupply']),
    fc.constantFrom(1, 4),
    (run, stock) => {
      const world = startingWorld(stock);
      const act = performer(world);
      for (const action of run) {
        act(action);
        const { supplies, adjustments } = world.records;
        const doses = dosesOfTreatment(world.records, world.treatmentId);
        for (const supply of supplies) {
          const own = adjustments.filter(({ supplyId }) => supplyId === supply.id);
          const { quantity, countedAt } = supply;
          expect(recountStock(supply, own, doses)).toEqual({
            quantity,
            countedAt,
            draws: new Map(),
          });
        }
      }
    },
  );
  fc.assert(property, fuzzing(150));
});

test('a new one is not offered the quantity that the supply had in another unit', () => {
  const world = new World();
  const id = world.addSupply(40, { unit: 'doses' });
  world.run(editSupply(id, { name: 'Vial' }));
  expect(fullQuantityOf(world.records, world.supply())).toBe(40);
  world.run(editSupply(id, { unit: 'mg' }));
  expect(fullQuantityOf(world.records, world.supply())).toBeUndefined();
});
