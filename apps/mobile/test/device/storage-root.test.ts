import { EMPTY_RECORDS } from '@treatment-log/domain';

import { storage } from '@/device/storage';
import { backend } from '@/device/storage/backend';
import { withChecksum } from '@/device/storage/checksum';
import { RESERVE_KEY } from '@/device/storage/key-names';

import { disk, resetPhone } from '../support/doubles';
import { install, launch } from './launch-storage';
import { dose, history, supply } from './sample-records';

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
  expect([...disk.values.keys()].sort()).toEqual(['another-library', RESERVE_KEY, COPY, ROOT]);
});

test.each([
  ['the root has', [ROOT], (json) => withChecksum(backend, json)],
  ['its spare has', [COPY], (json) => withChecksum(backend, json)],
  ['both, with no checksum, have', [ROOT, COPY], (json) => json],
])('data is left untouched if %s a newer format', async (_, keys, write) => {
  for (const key of keys) disk.values.set(key, await write('{"format":3}'));
  disk.values.set('records/doses/900', '[]');
  const { steps } = disk;
  expect(await storage.open()).toBe('newerVersion');
  await expect(storage.load('doses')).rejects.toThrow();
  await expect(storage.save('doses', [])).rejects.toThrow();
  await expect(storage.renew()).rejects.toThrow();
  await expect(storage.clearAll()).rejects.toThrow();
  expect(disk.steps).toBe(steps);
});

describe.each([ROOT, COPY])('%s', (key) => {
  test.each([
    ['cut short', (text) => text.slice(0, 100)],
    ['changed to claim a newer format', (text) => text.replace('"format":2', '"format":3')],
    ['changed to name another page', (text) => text.replace('"doses":[[0', '"doses":[[1')],
  ])('%s is mended from the other', async (_, damage) => {
    disk.values.set(key, damage(disk.values.get(key)));
    expect(disk.values.get(COPY)).not.toBe(disk.values.get(ROOT));
    expect(await launch()).toMatchObject({ records: saved, damaged: [] });
    expect(disk.values.get(COPY)).toBe(disk.values.get(ROOT));
  });
});

describe('a spare that missed the last commit', () => {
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

  test('gives way to the pages, which hold that commit', async () => {
    disk.values.set(ROOT, 'garbage');
    const { returned, damaged } = await launch();
    expect(new Set(returned.doses)).toEqual(new Set(remaining));
    expect(damaged).toEqual([]);
  });
});

describe.each([
  ['unreadable', (key: string) => disk.unreadable.add(key)],
  ['malformed', (key: string) => disk.values.set(key, '[')],
  ['missing', (key: string) => disk.values.delete(key)],
])('with the root and its spare both %s', (_, damage) => {
  const { doses, adjustments, supplies, settings } = saved;
  beforeEach(() => [ROOT, COPY].forEach(damage));

  test('everything returns from the pages, until a save absorbs it', async () => {
    await launch({ insist: true });
    disk.unreadable.clear();
    const { storage, returned, damaged } = await launch();
    expect(returned).toEqual({ doses, adjustments, supplies, settings });
    expect(damaged).toEqual([]);

    storage.absorb(returned);
    await storage.renew();
    const last = await launch();
    expect([last.records, last.returned]).toEqual([saved, {}]);
  });

  test('a page that is damaged too is reported', async () => {
    disk.values.set(disk.keysOf('supplies')[0], 'garbage');
    expect((await launch({ insist: true })).damaged).toEqual(['supplies']);
  });

  test('clearing removes the pages', async () => {
    await (await launch({ insist: true })).storage.clearAll();
    expect(disk.keysOf('doses')).toEqual([]);
  });
});

test('of two pages that no root accounts for, the later has the say', async () => {
  const [oldKey] = disk.keysOf('supplies');
  const oldText = disk.values.get(oldKey);
  await (await launch()).storage.save('supplies', [supply(7)]);
  disk.values.set(oldKey, oldText);
  [ROOT, COPY].forEach((key) => disk.values.delete(key));
  expect((await launch()).returned.supplies).toEqual([supply(7)]);
});

describe('a failed read', () => {
  test.each([
    ['the roots', () => [ROOT, COPY]],
    ['the settings', () => disk.keysOf('settings')],
  ])('of %s stops the first try only', async (_, keys) => {
    disk.unreadable = new Set(keys());
    await expect(storage.open()).rejects.toThrow();
    expect(await storage.open({ insist: true })).toBe('ready');
  });

  test('of everything stops every try, and clearing still works', async () => {
    disk.unreadable = new Set(disk.values.keys());
    const { steps } = disk;
    await expect(storage.open({ insist: true })).rejects.toThrow();
    await expect(storage.save('doses', [dose(1)])).rejects.toThrow();
    expect(disk.steps).toBe(steps);

    disk.unreadable = new Set(disk.keysOf('doses'));
    await storage.clearAll();
    expect(await launch()).toMatchObject({ records: EMPTY_RECORDS, damaged: [] });
  });
});
