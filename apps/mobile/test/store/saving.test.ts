import {
  changeSettings,
  deleteDose,
  editDose,
  EMPTY_RECORDS,
  mergeRecords,
  recordMany,
  recordOneOff,
  replaceRecords,
} from '@treatment-log/domain';

import { dismissDamage } from '@/store/dismiss-damage';
import { eraseRecords } from '@/store/erase-records';
import { loadRecords } from '@/store/load-records';
import { dispatch, recordsStore } from '@/store/records-store';

import { disk } from '../support/doubles';
import { stock, TAKEN, takeCommand } from '../support/routine';
import { records, run, settle, snapshot, start, startWithRoutine, state } from './phone';

let mockLastId = 0;
// Repeatable, so that each run of a change leads to the same records.
jest.mock('@/device/ids', () => ({ newId: () => `id-${++mockLastId}` }));

beforeEach(startWithRoutine);

describe('two saves started while writes are held', () => {
  async function saveTogether(...commands) {
    const release = disk.holdWrites();
    const saves = commands.map((command) => dispatch(command));
    await settle();
    expect(records().doses).toEqual([]);
    release();
    const outcomes = await Promise.all(saves);
    await start();
    return outcomes;
  }

  test('are both kept, the second on top of the first', async () => {
    await saveTogether(takeCommand('07:00'), takeCommand('08:00'));
    expect([records().doses.length, stock()]).toEqual([2, 8]);
  });

  test('cannot record one dose twice', async () => {
    const outcomes = await saveTogether(takeCommand(), takeCommand());
    expect(outcomes).toMatchObject([{ ok: true }, { problem: { code: 'alreadyLogged' } }]);
    expect([records().doses.length, stock()]).toEqual([1, 9]);
  });
});

describe('before the records have loaded', () => {
  const imperial = changeSettings({ unitSystem: 'imperial' });

  test('nothing can be saved', async () => {
    const { steps } = disk;
    recordsStore.setState(recordsStore.getInitialState());
    for (const saved of [await dispatch(imperial), await eraseRecords(), await dismissDamage()]) {
      expect(saved).toMatchObject({ problem: { cause: 'notLoaded' } });
    }
    expect([disk.steps, records()]).toEqual([steps, EMPTY_RECORDS]);
  });

  test('a save made while they load waits, and builds on them', async () => {
    const take = takeCommand();
    recordsStore.setState(recordsStore.getInitialState());
    const [, saved] = await Promise.all([loadRecords(), dispatch(take)]);
    expect([saved.ok, stock()]).toEqual([true, 9]);
  });

  test('a save made while they fail to load is refused', async () => {
    recordsStore.setState(recordsStore.getInitialState());
    disk.unreachable = true;
    const [, saved] = await Promise.all([loadRecords(), dispatch(imperial)]);
    expect(saved).toMatchObject({ problem: { cause: 'notLoaded' } });
  });
});

test('a failed save names its cause', async () => {
  const causeOf = async (command) => (await dispatch(command)).problem.cause;
  disk.failAt(1);
  expect(await causeOf(takeCommand())).toBe('storage');
  expect(await causeOf(() => JSON.parse('{'))).toBe('app');
  disk.capacity = disk.used();
  expect(await causeOf(takeCommand())).toBe('full');
});

describe.each(['crashAt', 'failAt'] as const)('%s each write step', (fault) => {
  const batch = (...times) => {
    const day = { scheduleId: records().schedules[0].id, date: '2027-01-04' };
    return recordMany(times.map((time) => ({ ref: { ...day, time }, input: TAKEN })));
  };

  it.each(
    [
      ['record', () => dispatch(takeCommand('07:00'))],
      ['a batch', () => dispatch(batch('07:00', '08:30'))],
      ['the undo of a batch', ({ undo }) => dispatch(undo), ['07:00', '08:00', '08:30']],
      ['edit', () => dispatch(editDose(records().doses[0].id, { ...TAKEN, status: 'skipped' }))],
      ['delete', () => dispatch(deleteDose(records().doses[0].id))],
      ['merge', ({ file }) => dispatch(mergeRecords(file))],
      ['replace', ({ file }) => dispatch(replaceRecords(file))],
      ['delete all', () => eraseRecords()],
    ].map(([name, change, taken = ['08:00']]) => [name, change, taken]),
  )('of %s leaves wholly the old records or the new', async (_, change, taken) => {
    const { undo } = await run(batch(...taken));
    const old = records();
    const restore = snapshot();
    await run(recordOneOff(records().treatments[0].id, TAKEN));
    const file = records();
    const now = new Date();

    const attempt = async (step = Infinity) => {
      restore();
      await start();
      jest.setSystemTime(now);
      mockLastId = 1_000_000;
      disk.steps = 0;
      disk[fault](step);
      const { ok } = await change({ file, undo });
      return { ok, shown: records(), steps: disk.steps };
    };
    const whole = await attempt();
    expect(whole.shown).not.toEqual(old);
    expect(whole.steps).toBeGreaterThan(1);

    for (let step = 1; step <= whole.steps; step++) {
      const { ok, shown } = await attempt(step);
      expect(shown).toEqual(ok ? whole.shown : old);
      disk.recover();
      await start();
      expect(state()).toMatchObject({ phase: 'ready', damaged: [] });
      expect(records()).toEqual(shown);
    }
  });
});
