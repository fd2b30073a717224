import * as fc from 'fast-check';

import { actions, fuzzing, perform, startingWorld, type Action } from './support/actions';
import {
  CHANGES_TO_SUPPLIES,
  daysInPlay,
  expectEachDoseDrawnOnce,
  expectEachDoseOnce,
  expectStockToAddUp,
  occurrencesInPlay,
  viewOf,
} from './support/invariants';
import type { World } from './support/world';

/** Calls `check` after each saved action of each random run. */
function afterEachSave(
  check: (step: { before: World; after: World; action: Action; outcome }) => void,
  { without = [], stock = 4 } = {},
) {
  const property = fc.property(actions(30, without), (run) => {
    const after = startingWorld(stock);
    for (const action of run) {
      const before = Object.assign(after.copy(), { records: after.records });
      const outcome = perform(after, action);
      if (outcome) check({ before, after, action, outcome });
    }
  });
  fc.assert(property, fuzzing(60));
}

const unrecordedKeys = (world: World) =>
  occurrencesInPlay(world).flatMap(({ dose, key }) => (dose ? [] : [key]));

test('an occurrence has at most one entry, and a dose covers at most one occurrence', () => {
  afterEachSave(({ after }) => expectEachDoseOnce(after));
});

test('adjustments add up to the quantity, which is never negative', () => {
  afterEachSave(({ after }) => expectStockToAddUp(after));
});

test('each taken dose has drawn once, and any other not at all', () => {
  const options = { without: CHANGES_TO_SUPPLIES, stock: 1000 };
  afterEachSave(({ after }) => expectEachDoseDrawnOnce(after), options);
});

test('recording an occurrence changes that one alone', () => {
  afterEachSave(({ before, after, action, outcome }) => {
    if (action.kind !== 'take' && action.kind !== 'skip') return;
    const own = occurrencesInPlay(after).find(({ dose }) => dose?.id === outcome.id);
    expect(unrecordedKeys(after)).toEqual(unrecordedKeys(before).filter((key) => key !== own.key));
  });
});

test("a save that leaves a day's times unchanged adds no unrecorded dose to it", () => {
  const timesOn = (world: World, date: string) =>
    world
      .agenda(date)
      .occurrences.map(({ time }) => time)
      .join();
  afterEachSave(
    ({ before, after, outcome }) => {
      if (!outcome.change.schedules) return;
      for (const date of daysInPlay(after)) {
        if (timesOn(before, date) !== timesOn(after, date)) continue;
        // A dose recorded early for another day follows the edit, back to its own day too.
        const { occurrences } = before.agenda(date);
        const visitors = occurrences.filter(({ dose }) => dose && dose.occurrence.date !== date);
        const allowed = before.unrecorded(date).length + visitors.length;
        expect(after.unrecorded(date).length).toBeLessThanOrEqual(allowed);
      }
    },
    // A pause hides times, so that a day could seem unchanged.
    { without: ['pause'] },
  );
});

test('a new amount changes no row and no count', () => {
  afterEachSave(
    ({ before, after, action }) => {
      if (action.kind === 'stepUp') expect(viewOf(after)).toEqual(viewOf(before));
    },
    { without: ['travel'] },
  );
});

test('an undo straight after its delete changes nothing', () => {
  afterEachSave(({ before, after, outcome }) => {
    if (!outcome.undo) return;
    after.run(outcome.undo);
    expect(viewOf(after)).toEqual(viewOf(before));
  });
});

test('every state exports, reads back the same, and shows the same after a restart', () => {
  afterEachSave(({ after }) => {
    expect(after.exported()).toEqual(after.records);
    expect(viewOf(after.copy())).toEqual(viewOf(after));
  });
});
