import { EMPTY_RECORDS, upgradeRecord } from '@treatment-log/domain';

import { backend } from '@/device/storage/backend';
import { createPagedStorage } from '@/device/storage/paged-storage';

import fixture from '../fixtures/stored-v1.json';
import { disk, resetPhone } from '../support/doubles';
import { launch } from './launch-storage';
import { dose, many } from './sample-records';

const ROOTS = ['records/root/0', 'records/root-copy/0'];
const SUPPLIES = 'records/supplies/4';
const DOSES = 'records/doses/3';

/** Version 1's storage, with enough more pages of doses that the upgrade takes two commits. */
function installVersion1(alter = (root) => {}) {
  resetPhone();
  disk.values = new Map(Object.entries(fixture));
  const root = JSON.parse(fixture[ROOTS[0]]);
  for (let page = 0; page < 12; page++) {
    const text = JSON.stringify(many(2, (index) => dose(index), 50_000 + page * 2));
    root.pages.doses.push([root.nextSerial, text.length, 2]);
    disk.values.set(`records/doses/${root.nextSerial++}`, text);
  }
  alter(root);
  for (const key of ROOTS) disk.values.set(key, JSON.stringify(root).padEnd(1025));
}

const upgraded = (key, name) => JSON.parse(fixture[name]).map((one) => upgradeRecord(key, one, 1));
const withoutChecksum = () =>
  [...disk.values.keys()].filter(
    (key) => !key.includes('reserve') && !disk.values.get(key).startsWith('{"sha256"'),
  );

let whole;
let steps;
beforeAll(async () => {
  installVersion1();
  whole = (await launch()).records;
  steps = disk.steps;
});

async function expectWhole(expected = whole) {
  const { records, damaged, returned } = await launch();
  expect({ records, damaged, returned }).toEqual({ records: expected, damaged: [], returned: {} });
  expect(withoutChecksum()).toEqual([]);
}

test('every value is written again with a checksum, once', async () => {
  expect(whole.doses).toHaveLength(28);
  await expectWhole();
  expect(disk.steps).toBe(steps);
});

test('version 1 would see the new root as newer, and so leave it alone', () => {
  expect(JSON.parse(disk.values.get(ROOTS[0])).format).toBe(2);
});

test.each([
  ['a crash', (step) => disk.crashAt(step)],
  ['a failed write', (step) => disk.failAt(step)],
  ['a write that rejects but lands', (step) => disk.failAt(step, { landed: true })],
])('%s at any step of the upgrade loses nothing', async (_, arm) => {
  expect(steps).toBeGreaterThan(40);
  for (let step = 1; step <= steps; step++) {
    installVersion1();
    arm(step);
    await launch().catch(() => {});
    disk.recover();
    await expectWhole();
  }
});

test('a dose can be saved before the upgrade has been written', async () => {
  installVersion1();
  const storage = createPagedStorage(backend);
  await storage.open();
  const doses = [...(await storage.load('doses')).value, dose(60_000)];
  await storage.save('doses', doses);
  expect(withoutChecksum()).not.toEqual([]);
  await expectWhole({ ...whole, doses });
});

test('a root that has changed gives way to its spare', async () => {
  installVersion1();
  disk.values.set(ROOTS[0], disk.values.get(ROOTS[0]).replace('[[3,', '[[7,'));
  await expectWhole();
});

test('a page that is unreadable during the upgrade is upgraded when it returns', async () => {
  installVersion1();
  disk.unreadable.add(SUPPLIES);
  expect((await launch()).damaged).toEqual(['supplies']);
  disk.unreadable.clear();
  expect((await launch()).returned).toEqual({ supplies: upgraded('supplies', SUPPLIES) });
});

test('a page that version 1 set aside returns, without what it had already given', async () => {
  installVersion1((root) => {
    root.aside.push({ key: 'doses', seal: root.pages.doses.shift(), salvaged: ['a5'] });
  });
  const { returned, damaged } = await launch();
  expect(damaged).toEqual([]);
  expect(returned).toEqual({ doses: upgraded('doses', DOSES).slice(1) });
});

test('pages whose root version 1 had lost return', async () => {
  installVersion1((root) => {
    root.pages = {};
    root.orphans.push({ rootSerial: null, names: [...disk.values.keys()] });
  });
  expect({ ...EMPTY_RECORDS, ...(await launch()).returned }).toEqual(whole);
});

test('an invalid record is not given a checksum, and costs no other', async () => {
  installVersion1();
  disk.values.set(DOSES, fixture[DOSES].replace('"amount":1', '"amount":0'));
  const [first, ...others] = upgraded('doses', DOSES);
  const { storage, records, returned, damaged } = await launch();
  expect({ returned, damaged }).toEqual({ returned: { doses: others }, damaged: ['doses'] });

  // The others were taken in and then deleted, so they must not come again.
  storage.absorb({ doses: records.doses });
  await storage.renew();
  disk.values.set(DOSES, fixture[DOSES]);
  expect((await launch()).returned).toEqual({ doses: [first] });
});
