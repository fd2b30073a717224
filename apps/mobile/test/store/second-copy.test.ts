import { deleteDose, recordOneOff } from '@treatment-log/domain';
import { Platform } from 'react-native';

import { eraseRecords } from '@/store/erase-records';
import { loadRecords } from '@/store/load-records';
import { dispatch } from '@/store/records-store';

import { disk, files } from '../support/doubles';
import { TAKEN } from '../support/routine';
import { records, run, settle, snapshot, start, startWithHistory, state } from './phone';

jest.mock('expo-constants', () => ({
  __esModule: true,
  default: { expoConfig: require('../../app.json').expo },
}));

const oneOff = () => recordOneOff(records().treatments[0].id, TAKEN);

async function expectAfterLaunch(expected) {
  await start();
  expect(state()).toMatchObject({ phase: 'ready', damaged: [] });
  expect(records()).toEqual(expected);
}

beforeEach(() => startWithHistory());

test('it lies where no cloud backup reaches', () => {
  const folder = Platform.OS === 'ios' ? /\/RCTAsyncLocalStorage_V1\// : /\/Documents\//;
  expect(files.kept.size).toBeGreaterThan(8);
  for (const uri of files.kept.keys()) expect(uri).toMatch(folder);
});

test('a save does not wait for it, and it then holds that commit alone', async () => {
  const before = new Map(files.kept);
  await dispatch(oneOff());
  expect(files.kept).toEqual(before);
  await settle();
  const stored = [...disk.values].filter(([key]) => !/root-copy|reserve/.test(key));
  expect(new Set(files.kept.values())).toEqual(new Set(stored.map(([, text]) => text)));
});

test('a launch on sound storage does not read it', async () => {
  await expectAfterLaunch(records());
  expect(files.reads).toBe(0);
});

test('wiping AsyncStorage loses nothing, however often', async () => {
  for (const command of [oneOff(), deleteDose(records().doses[3].id), oneOff()]) {
    await run(command);
    disk.values.clear();
    await expectAfterLaunch(records());
  }
  // AsyncStorage has been filled again, and stands by itself.
  files.kept.clear();
  await expectAfterLaunch(records());
});

test('pages come back under their own names, which on iOS replaces their old files', async () => {
  const names = new Set(disk.values.keys());
  disk.values.clear();
  await start();
  expect(new Set(disk.values.keys())).toEqual(names);
});

test('a stop at any step of mending a wipe loses nothing', async () => {
  const whole = records();
  disk.values.clear();
  const restore = snapshot();
  disk.steps = 0;
  await start();
  const { steps } = disk;
  expect(steps).toBeGreaterThan(8);
  for (let step = 1; step <= steps; step++) {
    restore();
    disk.crashAt(step);
    await expectAfterLaunch(whole);
    disk.recover();
    await expectAfterLaunch(whole);
  }
});

test('a wipe while the first copy is half made is reported as damage', async () => {
  files.kept.clear();
  await loadRecords();
  await jest.advanceTimersToNextTimerAsync();
  files.full = true;
  await settle();
  disk.values.clear();
  await start();
  expect(state().damaged).toContain('doses');
});

test('a page is mended from it, and it is mended from nothing damaged', async () => {
  const whole = records();
  const [page] = disk.keysOf('doses');
  disk.unreadable.add(page);
  disk.values.set(disk.keysOf('settings')[0], 'garbage');
  await expectAfterLaunch(whole);
  disk.values.clear();
  await expectAfterLaunch(whole);
});

test('saves go on while it cannot be written, and it catches up afterwards', async () => {
  files.full = true;
  await run(oneOff());
  files.full = false;
  await start();
  disk.values.clear();
  await expectAfterLaunch(records());
});

test('it goes with "Delete all data"', async () => {
  await eraseRecords();
  expect(files.kept.size).toBe(0);
  await settle();
  expect([...files.kept.values()].join()).not.toMatch(/"id"/);
  disk.values.clear();
  await expectAfterLaunch(records());
});
