import { EMPTY_RECORDS, writeBackup } from '@treatment-log/domain';

import { press, records, restart, wait } from '../support/app';
import { files, notifications } from '../support/doubles';
import { deleteAllData, expectRows, launchWithRoutine, sees } from '../support/routine';

let mockBroken = false;
// Stands for any fault that certain records bring out in Today.
jest.mock('@/features/storage/DamageNotice', () => ({
  DamageNotice() {
    const { records } = jest.requireActual('@/store/records-store').recordsStore.getState();
    if (mockBroken && records.treatments.length > 0) throw new Error('Broken');
    return null;
  },
}));

beforeEach(async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  mockBroken = false;
  await launchWithRoutine();
  mockBroken = true;
  await restart();
  sees('Something went wrong');
});

it('tries again', async () => {
  mockBroken = false;
  await press('Try again');
  expectRows(/Due/);
});

it('exports the records', async () => {
  await press('Export');
  expect(JSON.parse(files.shared[0].text).treatments).toEqual(records().treatments);
  sees(/^Last shared/);
});

it('imports a file, and opens the app', async () => {
  files.willPick(writeBackup(EMPTY_RECORDS, new Date()));
  await press('Import');
  await wait(1000);
  await press('Replace');
  await press('Replace');
  sees('No treatments yet');
});

it('erases the records and their reminders, and opens the app with Undo', async () => {
  expect(notifications.scheduled.size).toBeGreaterThan(0);
  await deleteAllData();
  sees('No treatments yet');
  sees('Undo');
  expect(notifications.scheduled.size).toBe(0);
});
