import { applyChange, mergeRecords, readBackup } from '@treatment-log/domain';

import version1 from './fixtures/export-v1.json';
import version2 from './fixtures/export-v2.json';

test('a version 2 export, with edits, a deletion and a merged dose, opens whole', () => {
  const { format, version, exportedAt, ...records } = version2;
  expect([format, version]).toEqual(['treatment-log', 2]);
  expect(Object.values(records)).not.toContainEqual([]);
  expect(records.doses.filter((dose) => dose.mergedFrom)).toHaveLength(1);
  expect(readBackup(JSON.stringify(version2))).toMatchObject({ exportedAt, records });
});

test.each([version1, version2])('a version $version export merges into its own records', (file) => {
  const [ours, theirs] = [0, 1].map(() => readBackup(JSON.stringify(file)).records);
  const { change } = mergeRecords(theirs)(ours, { now: new Date(file.exportedAt) });
  expect(applyChange(ours, change)).toEqual(ours);
});
