import * as fc from 'fast-check';

import { actions, fuzzing, perform, startingWorld } from './support/actions';
import { occurrencesInPlay } from './support/invariants';
import type { World } from './support/world';

// The general runs seldom move two doses at once, and then delete just the one that matters.
const KINDS = ['take', 'recordAll', 'takeEarlyOrLate', 'editTimes', 'editStart', 'addSchedule'];

function reopenedByDeleting(world: World, id: string) {
  const without = world.copy();
  without.deleteDose(id);
  const open = occurrencesInPlay(without).flatMap(({ dose, key }) => (dose ? [] : key));
  return occurrencesInPlay(world).flatMap(({ dose, key }) =>
    dose && dose.id !== id && open.includes(key) ? key : [],
  );
}

test("among doses that edits have moved, deleting any one reopens no other's occurrence", () => {
  const first = fc.constantFrom({}, { times: ['08:00'], pattern: 'weekly' });
  const kinds = fc.array(fc.constantFrom(...KINDS), { minLength: 8, maxLength: 8 });
  const property = fc.property(first, kinds, actions(8), (schedule, kindAt, run) => {
    const world = startingWorld(4, schedule);
    for (const [index, action] of run.entries()) {
      const kind = kindAt[index % kindAt.length];
      if (!perform(world, { ...action, kind })?.change.schedules) continue;
      expect(world.records.doses.flatMap(({ id }) => reopenedByDeleting(world, id))).toEqual([]);
    }
  });
  fc.assert(property, fuzzing(100));
});
