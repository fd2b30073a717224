import { EMPTY_RECORDS } from '@treatment-log/domain';

import { storage } from '@/device/storage';

import { disk, resetPhone } from '../support/doubles';
import { install, launch } from './launch-storage';
import { dose, history } from './sample-records';

const ROOT = 'records/root/0';
const COPY = 'records/root-copy/0';
const saved = history(250);

beforeEach(async () => {
  resetPhone();
  await install(saved);
});

test('a fresh install is empty and undamaged, and opening it writes nothing', async () => {
  resetPhone();
  expect(await launch()).toMatchObject({ records: EMPTY_RECORDS, damaged: [] });
  expect(disk.steps).toBe(0);
});

test('open rejects while the storage cannot be reached, and can be tried again', async () => {
  disk.unreachable = true;
  await expect(storage.open()).rejects.toThrow();
  disk.unreachable = false;
  expect(await storage.open()).toBe('ready');
  expect((await storage.load('doses')).value).toEqual(saved.doses);
});

test('keys that are not ours are left alone', async () => {
  disk.values.set('another-library', 'x');
  await (await launch()).storage.clearAll();
  expect([...disk.values.keys()].sort()).toEqual(['another-library', COPY, ROOT]);
});

test.each([ROOT, COPY])('data is left untouched if %s has a newer format', async (key) => {
  disk.values.set(key, '{"format":2}');
  disk.values.set('records/doses/900', '[]');
  const { steps } = disk;
  expect(await storage.open()).toBe('newerVersion');
  expect((await storage.load('doses')).value).toBeNull();
  await expect(storage.save('doses', [])).rejects.toThrow();
  await expect(storage.clearAll()).rejects.toThrow();
  expect(disk.steps).toBe(steps);
});

test.each([ROOT, COPY])('nothing is lost or written when only %s is damaged', async (key) => {
  disk.values.set(key, '{"format":1,"pa');
  const { steps } = disk;
  expect(await launch()).toMatchObject({ records: saved, damaged: [] });
  expect(disk.steps).toBe(steps);
});

describe('a copy that missed the last commit', () => {
  const remaining = saved.doses.slice(1);
  beforeEach(async () => {
    const { storage, records } = await launch();
    disk.failAt(3);
    await storage.save('doses', records.doses.slice(1));
    expect(disk.values.get(COPY)).not.toBe(disk.values.get(ROOT));
  });

  test('catches up at the next launch', async () => {
    await launch();
    disk.values.delete(ROOT);
    expect(await launch()).toMatchObject({ records: { doses: remaining }, damaged: [] });
  });

  test('brings back no deleted record, and sweeps no page that it does not know', async () => {
    disk.values.set(ROOT, 'garbage');
    const pages = disk.keysOf('doses');
    const { storage, records, damaged } = await launch();
    expect(records.doses).not.toContainEqual(saved.doses[0]);
    expect(damaged).toEqual(['doses']);
    await storage.save('settings', saved.settings);
    expect(disk.keysOf('doses')).toEqual(pages);
  });
});

describe.each([
  ['unreadable', (key: string) => disk.unreadable.add(key)],
  ['malformed', (key: string) => disk.values.set(key, '[')],
  ['missing', (key: string) => disk.values.delete(key)],
])('with the root and its copy both %s', (_, damage) => {
  beforeEach(() => [ROOT, COPY].forEach(damage));

  test('the pages are damage, and no save or launch touches them', async () => {
    const before = new Map(disk.values);
    const { storage, records, damaged } = await launch();
    expect(records).toEqual(EMPTY_RECORDS);
    expect(damaged).toEqual(['doses', 'supplies', 'adjustments', 'settings']);
    expect(disk.values).toEqual(before);

    await storage.save('doses', [dose(999)]);
    expect(await launch()).toMatchObject({ records: { doses: [dose(999)] }, damaged });
    for (const [key, text] of before) expect(disk.values.get(key)).toBe(text);
  });

  test('clearing removes them', async () => {
    await (await launch()).storage.clearAll();
    expect(disk.values.size).toBe(2);
    expect((await launch()).damaged).toEqual([]);
  });
});

test('everything returns when a lost root can be read again', async () => {
  disk.unreadable = new Set([ROOT, COPY]);
  await (await launch()).storage.save('doses', [dose(999)]);
  disk.unreadable.clear();
  await launch();

  const { storage, returned, damaged } = await launch();
  const { doses, adjustments, supplies, settings } = saved;
  expect(returned).toEqual({ doses, adjustments, supplies, settings });
  expect(damaged).toEqual([]);

  const merged = { ...saved, doses: [...doses, dose(999)] };
  await storage.saveAll(merged, { absorbReturned: true });
  const last = await launch();
  expect([last.records, last.returned]).toEqual([merged, {}]);
  expect(disk.values.has(ROOT)).toBe(false);
});
