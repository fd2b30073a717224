import { isWaived, recordedKeyOf } from './support/domain';
import {
  CHANGES_TO_SUPPLIES,
  expectEachDoseDrawnOnce,
  expectEachDoseOnce,
  expectStockToAddUp,
  occurrencesInPlay,
  viewOf,
} from './support/invariants';
import { afterEachSave } from './support/random-runs';
import type { World } from './support/world';

/** A day that was waived for a dose taken on it follows that dose, so it is left out. */
const unrecordedKeys = (world: World) =>
  occurrencesInPlay(world).flatMap((one) => (one.dose || isWaived(one) ? [] : [one.key]));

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
    if (!['take', 'skip', 'takeEarlyOrLate', 'assignOneOff'].includes(action.kind)) return;
    const own = occurrencesInPlay(after).find(({ dose }) => dose?.id === outcome.id);
    expect(unrecordedKeys(after)).toEqual(unrecordedKeys(before).filter((key) => key !== own?.key));
  });
});

test('a batch records just those of its day that were open', () => {
  afterEachSave(({ before, after, action, outcome }) => {
    if (action.kind !== 'recordAll') return;
    const added = outcome.change.doses.add.map(recordedKeyOf);
    expect(after.unrecorded(added[0].slice(0, 10))).toEqual([]);
    expect(unrecordedKeys(after)).toEqual(
      unrecordedKeys(before).filter((key) => !added.includes(key)),
    );
  });
});

test("deleting or editing one dose never reopens another's occurrence", () => {
  afterEachSave(({ before, after, action, outcome }) => {
    if (!['deleteDose', 'editAmount', 'editStatus', 'editTime'].includes(action.kind)) return;
    const deleted = outcome.change.doses.remove?.[0];
    const others = occurrencesInPlay(before).filter(({ dose }) => dose && dose.id !== deleted?.id);
    const open = occurrencesInPlay(after).flatMap(({ dose, key }) => (dose ? [] : [key]));
    expect(others.map(({ key }) => key).filter((key) => open.includes(key))).toEqual([]);
  });
});

test('an undo straight after its change changes nothing', () => {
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
