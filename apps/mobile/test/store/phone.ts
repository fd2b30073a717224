import { EMPTY_RECORDS, readBackup, writeBackup, type Command } from '@treatment-log/domain';

import { loadRecords } from '@/store/load-records';
import { dispatch, recordsStore } from '@/store/records-store';

import { buildHistory } from '../../bench/history';
import { records } from '../support/app';
import { disk, files, resetPhone } from '../support/doubles';
import { addRoutine } from '../support/routine';

export { records };

export const state = () => recordsStore.getState();

/** Lets the second copy catch up. */
export const settle = () => jest.advanceTimersByTimeAsync(200);

/** Starts the store, with no screens, on whatever the phone holds. */
export async function start() {
  recordsStore.setState(recordsStore.getInitialState());
  await loadRecords();
  await settle();
}

export async function run(command: Command) {
  const saved = await dispatch(command);
  expect(saved).toMatchObject({ ok: true });
  await settle();
  return saved;
}

export async function startFresh() {
  jest.useFakeTimers({ now: new Date('2027-01-04T09:00') });
  resetPhone();
  await start();
}

/** Ten pens, and doses due at 07:00, 08:00 and 08:30. */
export async function startWithRoutine() {
  await startFresh();
  await addRoutine(run, { schedule: { times: ['07:00', '08:00', '08:30'] } });
}

/** Enough for several pages of doses. */
export async function startWithHistory(days = 25) {
  await startFresh();
  const history = buildHistory(days, new Date());
  const lists = Object.keys(EMPTY_RECORDS).map((name) => [name, { add: history[name] }]);
  const settings = { ...history.settings, unitSystem: 'imperial' };
  await run(() => ({ ok: true, change: { ...Object.fromEntries(lists), settings } }));
}

/** As in a browser, from now on. */
export function loseSecondCopy() {
  files.kept.clear();
  files.full = true;
}

/** Returns a way to put the phone's storage back as it is now. */
export function snapshot() {
  const [values, kept] = [new Map(disk.values), new Map(files.kept)];
  return () => {
    disk.recover();
    [disk.values, files.kept] = [new Map(values), new Map(kept)];
  };
}

/** What an export made now gives when it is imported. */
export function exported() {
  const read = readBackup(writeBackup(records(), new Date()));
  expect(read).not.toHaveProperty('code');
  return read.records;
}
