import {
  changeSettings,
  deleteDose,
  deleteTreatment,
  editDose,
  recordOneOff,
} from '@treatment-log/domain';
import * as fc from 'fast-check';

import { dispatch } from '@/store/records-store';

import { disk, files } from '../support/doubles';
import { TAKEN } from '../support/routine';
import { records, settle, snapshot, start, startWithHistory, state } from './phone';

const pick = (list, n) => list[n % list.length];
const idIn = (name, n) => pick(records()[name], n)?.id;

const COMMANDS = {
  record: (n) => recordOneOff(idIn('treatments', n), TAKEN),
  edit: (n) => editDose(idIn('doses', n), { ...TAKEN, status: 'skipped' }),
  delete: (n) => deleteDose(idIn('doses', n)),
  deleteTreatment: (n) => deleteTreatment(idIn('treatments', n)),
  choose: (n) => changeSettings({ followUps: n % 2 === 0 }),
};

const DURING_A_SAVE = {
  nothing() {},
  crash: (n) => disk.crashAt(1 + (n % 7)),
  failure: (n) => disk.failAt(1 + (n % 7), { landed: n % 3 === 0 }),
  full: () => (disk.capacity = disk.used()),
};

const removeRoots = (values) => {
  for (const key of [...values.keys()]) if (key.includes('root')) values.delete(key);
};

const BETWEEN_LAUNCHES = {
  wipe: () => disk.values.clear(),
  wipeCopy: () => files.kept.clear(),
  spoil: (n) => disk.values.set(pick([...disk.values.keys()], n), 'garbage'),
  loseRoots: () => removeRoots(disk.values),
  loseEveryRoot: () => [disk.values, files.kept].forEach(removeRoots),
};

const oneOf = (choices) => fc.constantFrom(...Object.keys(choices));
const turn = fc.record({
  saves: fc.array(fc.tuple(oneOf(COMMANDS), oneOf(DURING_A_SAVE), fc.nat()), { maxLength: 3 }),
  mishap: oneOf(BETWEEN_LAUNCHES),
  n: fc.nat(),
});

async function expectSameAfterLaunch() {
  const shown = records();
  await start();
  expect([state().phase, state().damaged, records()]).toEqual(['ready', [], shown]);
}

test('through random saves, faults and losses, each launch shows what was last shown', async () => {
  await startWithHistory();
  const restore = snapshot();
  const holds = fc.asyncProperty(fc.array(turn, { minLength: 1, maxLength: 5 }), async (turns) => {
    restore();
    await start();
    for (const { saves, mishap, n } of turns) {
      for (const [command, fault, m] of saves) {
        DURING_A_SAVE[fault](m);
        await dispatch(COMMANDS[command](m));
        await settle();
        disk.recover();
        disk.capacity = Infinity;
      }
      await expectSameAfterLaunch();
      BETWEEN_LAUNCHES[mishap](n);
      await expectSameAfterLaunch();
    }
  });
  await fc.assert(holds, { seed: 20_270_106, numRuns: 25, endOnFailure: true });
});
