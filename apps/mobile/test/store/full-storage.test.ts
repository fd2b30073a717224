import { changeSettings, deleteDose, deleteTreatment, recordOneOff } from '@treatment-log/domain';

import { eraseRecords } from '@/store/erase-records';
import { dispatch } from '@/store/records-store';

import { disk, files } from '../support/doubles';
import { TAKEN } from '../support/routine';
import { records, run, snapshot, start, startWithHistory, state } from './phone';

const oneOff = () => recordOneOff(records().treatments[0].id, TAKEN);

async function expectKeptThroughLaunch() {
  const shown = records();
  await start();
  expect([state().damaged, records()]).toEqual([[], shown]);
}

beforeEach(async () => {
  await startWithHistory();
  disk.capacity = disk.used();
});

test('a new dose is refused and changes nothing, until there is room', async () => {
  const before = new Map(disk.values);
  expect(await dispatch(oneOff())).toMatchObject({ problem: { cause: 'full' } });
  expect(disk.values).toEqual(before);
  disk.capacity += 200_000;
  await run(oneOff());
  await expectKeptThroughLaunch();
});

test('entries can be deleted one after another, and a new dose cannot take that room', async () => {
  for (const index of [0, 100, 200, 50]) {
    await run(deleteDose(records().doses[index].id));
    expect(await dispatch(oneOff())).toMatchObject({ problem: { cause: 'full' } });
  }
  await expectKeptThroughLaunch();
});

test('an export can be noted', async () => {
  await run(changeSettings({ lastExportAt: new Date().toISOString() }));
  await expectKeptThroughLaunch();
});

test('the second copy gives up its room before a dose is refused', async () => {
  const room = disk.capacity;
  // The two share one disk.
  Object.defineProperty(disk, 'capacity', {
    configurable: true,
    get: () => (files.kept.size > 0 ? room : Infinity),
  });
  const saved = await dispatch(oneOff());
  Object.defineProperty(disk, 'capacity', { value: Infinity, writable: true });
  expect(saved.ok).toBe(true);

  await start();
  disk.values.clear();
  await expectKeptThroughLaunch();
});

test('"Delete all data" works even if nothing at all can be written', async () => {
  disk.capacity = 0;
  expect((await eraseRecords()).ok).toBe(true);
  expect([disk.values.size, files.kept.size, records().doses]).toEqual([0, 0, []]);

  disk.capacity = Infinity;
  await run(changeSettings({ followUps: false }));
  await expectKeptThroughLaunch();
  expect(records().settings.acceptedWelcome).toBe(true);
});

describe('deleting treatments with long histories', () => {
  const deleteFirst = () => dispatch(deleteTreatment(records().treatments[0].id));
  let ids;
  beforeEach(async () => {
    await startWithHistory(150);
    ids = records().treatments.map(({ id }) => id);
    disk.capacity = disk.used();
  });

  test('works, and their records have left the disk after the next launch', async () => {
    const isStored = (id) => [...disk.values.values()].join().includes(`"treatmentId":"${id}"`);
    expect([await deleteFirst(), await deleteFirst()]).toMatchObject([{ ok: true }, { ok: true }]);
    expect(ids.map(isStored)).toEqual([true, true, true, true, true]);
    await expectKeptThroughLaunch();
    expect(ids.map(isStored)).toEqual([false, false, true, true, true]);
    await expectKeptThroughLaunch();
  });

  test('is all or nothing with a crash at any step', async () => {
    const [old, restore] = [records(), snapshot()];
    for (let step = 1, saved = false; !saved; step++) {
      restore();
      await start();
      disk.crashAt(step);
      saved = (await deleteFirst()).ok;
      expect(records().doses.length < old.doses.length).toBe(saved);
      disk.recover();
      await expectKeptThroughLaunch();
    }
  });
});
