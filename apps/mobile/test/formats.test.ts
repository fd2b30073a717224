import { readBackup } from '@treatment-log/domain';

import { backend } from '@/device/storage/backend';

import { launch } from './device/launch-storage';
import exported from './fixtures/export-v1.json';
import stored from './fixtures/stored-v1.json';

// Users hold data like these files. A later format adds fixtures; it never rewrites these.
const { format, version, exportedAt, ...records } = exported;

test('the version 1 fixtures hold every kind of record, a schedule version and a pause', () => {
  expect([format, version]).toEqual(['treatment-log', 1]);
  expect(Object.values(records)).not.toContainEqual([]);
  expect(records.schedules[0]?.earlierVersions).toHaveLength(1);
  expect(records.treatments[0]?.pauses).toHaveLength(1);
});

test('a version 1 export opens whole', () => {
  expect(readBackup(JSON.stringify(exported))).toMatchObject({ exportedAt, records });
});

test('version 1 storage opens whole, with the same records as its export', async () => {
  await backend.setMany(Object.entries(stored));
  const opened = await launch();
  expect(opened.damaged).toEqual([]);
  expect(opened.records).toEqual(readBackup(JSON.stringify(exported)).records);
});
