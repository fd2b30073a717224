import {
  COLLECTION_NAMES,
  EMPTY_RECORDS,
  findBrokenRecord,
  mergeRecords,
  replaceRecords,
} from './support/domain';
import { sampleWorld } from './support/sample';
import { World } from './support/world';

/** A phone that could not read the first record of one collection. */
function damagedIn(name: string) {
  const whole = sampleWorld();
  const damaged = whole.copy();
  damaged.records = { ...damaged.records, [name]: damaged.records[name].slice(1) };
  return { whole, damaged };
}

describe.each(COLLECTION_NAMES.filter((name) => name !== 'deletions'))(
  'with one of the %s lost',
  (name) => {
    test('an export still imports, with every record that survived', () => {
      const { damaged } = damagedIn(name);
      const file = damaged.exported();
      expect(findBrokenRecord(file)).toBeNull();
      for (const collection of COLLECTION_NAMES) {
        expect(file[collection]).toEqual(expect.arrayContaining([...damaged.records[collection]]));
      }
    });

    test('merging an older whole export mends it', () => {
      const { whole, damaged } = damagedIn(name);
      damaged.merge(whole);
      expect(damaged.records).toEqual(whole.records);
    });

    test('the real record takes the place of any stand-in', () => {
      const { whole, damaged } = damagedIn(name);
      damaged.run(replaceRecords(damaged.exported()));
      damaged.merge(whole);
      expect({ ...damaged.exported(), adjustments: [] }).toEqual({
        ...whole.records,
        adjustments: [],
      });
    });
  },
);

test('a lost treatment is stood in for by one that asks for no doses', () => {
  const { damaged } = damagedIn('treatments');
  damaged.run(replaceRecords(damaged.exported()));
  expect([damaged.next(), damaged.rows('01-04')]).toEqual([null, ['08:00 taken']]);
});

test.each([true, false])('doses that return while others are lost move no stock (%s)', (replay) => {
  const world = new World();
  world.addSupply(10);
  world.addSchedule();
  ['01-04 08:00', '01-05 08:00'].forEach((moment) => world.takeOnTime(moment));
  const returned = { ...EMPTY_RECORDS, doses: world.records.doses.slice(0, 1) };
  world.records = { ...world.records, doses: [] };
  world.run(mergeRecords(returned, { replay }));
  expect([world.records.doses.length, world.stock()]).toEqual([1, 8]);
});

test('a dose that was recorded again while lost has drawn once when it returns', () => {
  const world = new World();
  world.addSupply(10);
  world.addSchedule();
  ['01-04 08:00', '01-05 08:00'].forEach((moment) => world.takeOnTime(moment));
  const [first, second] = world.records.doses;
  world.records = { ...world.records, doses: [] };
  world.at('01-05 09:00').take('01-05 08:00');
  world.merge({ ...EMPTY_RECORDS, doses: [second] });
  expect([world.records.doses.length, world.stock()]).toEqual([1, 8]);
  world.merge({ ...EMPTY_RECORDS, doses: [first] });
  expect([world.records.doses.length, world.stock()]).toEqual([2, 8]);
});
