import { readBackup } from '@treatment-log/domain';

import { launch } from './device/launch-storage';
import exported from './fixtures/export-v1.json';
import exportedV2 from './fixtures/export-v2.json';
import stored from './fixtures/stored-v1.json';
import storedV2 from './fixtures/stored-v2.json';
import { disk, resetPhone } from './support/doubles';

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

// Loading trusts a page with a checksum, so this also fails if a schema changes with no upgrade.
test.each([
  [1, stored, exported],
  [2, storedV2, exportedV2],
])(
  'version %i storage opens whole, with the same records as its export',
  async (_, values, file) => {
    resetPhone();
    disk.values = new Map(Object.entries(values));
    const opened = await launch();
    expect([opened.damaged, opened.returned]).toEqual([[], {}]);
    expect(opened.records).toEqual(readBackup(JSON.stringify(file)).records);
  },
);
