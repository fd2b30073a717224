import { readBackup, upgradeRecord } from './support/domain';
// Random runs and the sample export of release 0.1.0 (f234ead), with that release's own answers.
import histories from './fixtures/histories-v1.json';
import { answersOf } from './support/answers';
import { World } from './support/world';

function opened({ zone, now, file }) {
  setZone(zone);
  const { records } = readBackup(JSON.stringify(file));
  const treatmentId = file.treatments[0].id;
  return Object.assign(new World(), { records, treatmentId, now: new Date(now) });
}

describe.each(histories.map((history, index) => [index, history]))('history %i', (_n, history) => {
  test('keeps every field of every record', () => {
    const { format, version, exportedAt, ...records } = history.file;
    expect(opened(history).records).toMatchObject(records);
  });

  test('shows the same days, stock and adherence, also once exported again', () => {
    const world = opened(history);
    expect(answersOf(world)).toEqual(history.answers);
    world.records = world.exported();
    expect(answersOf(world)).toEqual(history.answers);
  });
});

test('a record of the current format is left alone', () => {
  const treatment = { asNeeded: true };
  expect(upgradeRecord('treatments', treatment, 2)).toBe(treatment);
});

test.each([[null], [7], [[]], [{ earlierVersions: [null] }], [{ earlierVersions: 3 }]])(
  'a version 1 file with %j for a schedule is refused, naming the place',
  (schedule) => {
    const file = { ...histories[0].file, schedules: [schedule] };
    expect(readBackup(JSON.stringify(file))).toMatchObject({
      code: 'badField',
      place: { collection: 'schedules', position: 1 },
    });
  },
);
