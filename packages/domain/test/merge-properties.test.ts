import * as fc from 'fast-check';

import { replaceRecords } from '../src';
import { actions, fuzzing, perform, startingWorld } from './support/actions';
import {
  CHANGES_TO_SUPPLIES,
  expectEachDoseDrawnOnce,
  expectEachDoseOnce,
  expectStockToAddUp,
  occurrencesInPlay,
  viewOf,
} from './support/invariants';
import type { World } from './support/world';

/** Calls `check` with two copies that share a past and have since gone their own ways. */
function forDivergingCopies(
  check: (ours: World, theirs: World) => void,
  { without = [], stock = 4 } = {},
) {
  const run = actions(12, without);
  const property = fc.property(run, run, run, (shared, ourRun, theirRun) => {
    const ours = startingWorld(stock);
    shared.forEach((action) => perform(ours, action));
    const theirs = ours.copy();
    theirs.now = new Date(theirs.now.getTime() + 1000);
    ourRun.forEach((action) => perform(ours, action));
    theirRun.forEach((action) => perform(theirs, action));
    ours.now = theirs.now = new Date(Math.max(ours.now.getTime(), theirs.now.getTime()));
    check(ours, theirs);
  });
  fc.assert(property, fuzzing(100));
}

test('merging your own export changes nothing', () => {
  forDivergingCopies((ours) => {
    const before = ours.records;
    ours.merge(ours);
    expect(ours.records).toEqual(before);
  });
});

test('merging a file twice changes nothing', () => {
  forDivergingCopies((ours, theirs) => {
    ours.merge(theirs);
    const once = ours.records;
    ours.merge(theirs);
    expect(ours.records).toEqual(once);
  });
});

test('the result adds up, shows each dose once, and exports', () => {
  forDivergingCopies((ours, theirs) => {
    ours.merge(theirs);
    expectStockToAddUp(ours);
    expectEachDoseOnce(ours);
    expect(ours.exported()).toEqual(ours.records);
  });
});

test('each surviving taken dose has drawn once, and any other not at all', () => {
  forDivergingCopies(
    (ours, theirs) => {
      ours.merge(theirs);
      expectEachDoseDrawnOnce(ours);
      ours.records.doses.forEach(({ id }) => ours.deleteDose(id));
      expectEachDoseDrawnOnce(ours);
    },
    { without: CHANGES_TO_SUPPLIES, stock: 1000 },
  );
});

test('an occurrence that either side shows as recorded is not asked for again', () => {
  forDivergingCopies(
    (ours, theirs) => {
      const recorded = [ours, theirs].flatMap(occurrencesInPlay).filter(({ dose }) => dose);
      ours.merge(theirs);
      const open = new Set(occurrencesInPlay(ours).flatMap(({ dose, key }) => (dose ? [] : [key])));
      expect(recorded.map(({ key }) => key).filter((key) => open.has(key))).toEqual([]);
    },
    { without: ['addSchedule', 'editTimes', 'editPattern', 'editEndDate', 'endSchedule'] },
  );
});

test('replacing shows what the other phone shows', () => {
  forDivergingCopies((ours, theirs) => {
    ours.run(replaceRecords(theirs.exported()));
    expect(ours.records).toEqual(theirs.records);
    expect(viewOf(ours)).toEqual(viewOf(theirs));
  });
});
