import {
  deleteDose,
  editDose,
  mergeRecords,
  recordOneOff,
  replaceRecords,
  type Command,
} from '@treatment-log/domain';

import { eraseRecords } from '@/store/erase-records';
import { loadRecords } from '@/store/load-records';
import { dispatch, recordsStore } from '@/store/records-store';

import { press, records, restart } from '../support/app';
import { disk, files, resetPhone } from '../support/doubles';
import {
  addRoutine,
  expectRows,
  lacks,
  launchWithRoutine,
  sees,
  stock,
  take,
  TAKEN,
  takeCommand,
} from '../support/routine';

const DAMAGED = /^Some stored records could not be read \(doses\)/;

let mockLastId = 0;
// Repeatable, so that each run of a change leads to the same records.
jest.mock('@/device/ids', () => ({ newId: () => `id-${++mockLastId}` }));

describe.each(['crashAt', 'failAt'] as const)('%s each write step', (fault) => {
  const run = async (command: Command) => expect((await dispatch(command)).ok).toBe(true);
  async function reloadFrom(stored: Map<string, string>) {
    disk.recover();
    disk.values = new Map(stored);
    await loadRecords();
    expect(recordsStore.getState()).toMatchObject({ phase: 'ready', damaged: [] });
  }

  it.each([
    ['record', () => dispatch(takeCommand('07:00'))],
    ['edit', () => dispatch(editDose(records().doses[0].id, { ...TAKEN, status: 'skipped' }))],
    ['delete', () => dispatch(deleteDose(records().doses[0].id))],
    ['merge', (file) => dispatch(mergeRecords(file))],
    ['replace', (file) => dispatch(replaceRecords(file))],
    ['delete all', () => eraseRecords()],
  ])('of %s leaves wholly the old records or the new', async (_, change) => {
    jest.useFakeTimers({ now: new Date('2027-01-04T09:00') });
    resetPhone();
    await reloadFrom(new Map());
    await addRoutine(run, { schedule: { times: ['07:00', '08:00'] } });
    await run(takeCommand());
    const stored = new Map(disk.values);
    await run(recordOneOff(records().treatments[0].id, TAKEN));
    const file = records();

    const attempt = async (step = Infinity) => {
      await reloadFrom(stored);
      mockLastId = 1_000_000;
      disk.steps = 0;
      disk[fault](step);
      const { ok } = await change(file);
      return { ok, shown: records(), steps: disk.steps };
    };
    await reloadFrom(stored);
    const old = records();
    const whole = await attempt();
    expect(whole.shown).not.toEqual(old);
    expect(whole.steps).toBeGreaterThan(1);

    for (let step = 1; step <= whole.steps; step++) {
      const { ok, shown } = await attempt(step);
      expect(shown).toEqual(ok ? whole.shown : old);
      await reloadFrom(disk.values);
      expect(records()).toEqual(shown);
    }
  });
});

describe('a damaged page of doses with no second copy', () => {
  beforeEach(async () => {
    await launchWithRoutine({ schedule: { times: ['07:00', '08:00'] } });
    await take('07:00');
    files.kept.clear();
  });

  it('is noted on Today, and a new dose and a restart lose nothing else', async () => {
    const { treatments, schedules } = records();
    const [page] = disk.keysOf('doses');
    disk.values.set(page, '[{"id":');
    await restart();
    sees(DAMAGED);
    await take();
    await restart();
    sees(DAMAGED);
    expectRows(/07:00.*Due/, /08:00.*Taken 09:00/);
    expect(records()).toMatchObject({ treatments, schedules });
    expect(stock()).toBe(8);
    expect(disk.values.get(page)).toBe('[{"id":');
  });

  it('returns once it can be read, without doubling a dose recorded again', async () => {
    disk.unreadable.add(disk.keysOf('doses')[0]);
    await restart({ at: '2027-01-04T09:10' });
    await take('07:00');
    await take();
    disk.unreadable.clear();
    await restart();
    lacks(DAMAGED);
    expect([records().doses.length, stock()]).toEqual([2, 8]);
  });
});

it('changes nothing while storage cannot be reached, and opens on another try', async () => {
  await launchWithRoutine();
  disk.unreachable = true;
  await restart();
  sees('Storage is not available');
  disk.unreachable = false;
  await press('Try again');
  expectRows(/08:00.*Due/);
});
