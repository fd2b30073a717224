import * as fc from 'fast-check';

import { disk, resetPhone } from '../support/doubles';
import { install, launch } from './launch-storage';
import { dose, history, many, oneMoreDose } from './sample-records';

beforeEach(resetPhone);

const pageLengths = () => disk.keysOf('doses').map((key) => disk.values.get(key)!.length);
const fewestPages = () =>
  Math.ceil(pageLengths().reduce((sum, length) => sum + length, 0) / 64_000);

async function bytesWrittenBy(save: () => Promise<void>) {
  disk.bytesWritten = 0;
  await save();
  return disk.bytesWritten;
}

test('110,000 doses save and load', async () => {
  const saved = history(110_000, 0);
  await install(saved);
  const { records, damaged } = await launch();
  expect(damaged).toEqual([]);
  expect(JSON.stringify(records.doses) === JSON.stringify(saved.doses)).toBe(true);
});

test('at ten years, no dose writes over 200 KB, however full the last pages are', async () => {
  await install(history(36_500, 45_000));
  let { storage, records } = await launch();
  for (let index = 50_000; index < 50_400; index++) {
    const values = oneMoreDose(records, index);
    expect(await bytesWrittenBy(() => storage.saveAll(values))).toBeLessThan(200_000);
    records = { ...records, ...values };
  }
});

test.each([
  ['inserting', [500, 0, dose(9000)]],
  ['replacing', [500, 1, dose(500, 'Edited')]],
  ['removing', [500, 1]],
] as const)(
  '%s one record in the middle writes about one page',
  async (_, [at, count, ...added]) => {
    await install(history(1000));
    const { storage, records } = await launch();
    const doses = records.doses.toSpliced(at, count, ...added);
    expect(await bytesWrittenBy(() => storage.save('doses', doses))).toBeLessThan(70_000);
  },
);

test('pages stay large through single appends, inserts and removals', async () => {
  const { storage } = await launch();
  let doses = many(0, dose);
  const editOften = async (times: number, edit: (index: number) => typeof doses) => {
    for (let index = 0; index < times; index++) await storage.save('doses', (doses = edit(index)));
  };

  await editOften(600, (index) => [...doses, dose(index)]);
  expect(pageLengths()).toHaveLength(fewestPages());
  await editOften(400, (index) => doses.toSpliced((index * 37) % 600, 0, dose(1000 + index)));
  expect(pageLengths().length).toBeLessThanOrEqual(2 * fewestPages());
  await editOften(900, (index) => doses.toSpliced((index * 37) % doses.length, 1));
  expect(pageLengths().length).toBeLessThanOrEqual(2 * fewestPages());
});

test('the longest notes, in the widest characters, can be read back', async () => {
  const doses = many(400, (index) =>
    dose(index, index % 2 ? '💊'.repeat(2500) : '薬'.repeat(5000)),
  );
  await install({ ...history(0), doses });
  expect((await launch()).records.doses).toEqual(doses);
});

test('a record that Android could not read back is refused', async () => {
  await install(history(3));
  const { storage, records } = await launch();
  await expect(storage.save('doses', [dose(0, '薬'.repeat(700_000))])).rejects.toThrow('too large');
  expect((await launch()).records).toEqual(records);
});

test('the root stays longer than the 1,024 characters that iOS could lose', async () => {
  await (await launch()).storage.clearAll();
  expect([...disk.values.values()].map((text) => text.length > 1024)).toEqual([true, true]);
});

test('random edits, failures and restarts agree with a plain array', async () => {
  const edit = fc.record({
    at: fc.nat(),
    removed: fc.oneof(fc.nat(1), fc.nat(150)),
    added: fc.oneof(fc.nat(1), fc.nat(150)),
    noteLength: fc.constantFrom(0, 40, 5000),
    then: fc.constantFrom('save', 'save', 'save', 'restart', 'fail', 'rotate'),
  });
  const agrees = fc.asyncProperty(fc.array(edit, { maxLength: 25, size: 'max' }), async (edits) => {
    resetPhone();
    let { storage } = await launch();
    let doses: readonly ReturnType<typeof dose>[] = [];
    for (const [turn, { at, removed, added, noteLength, then }] of edits.entries()) {
      const place = at % (doses.length + 1);
      const fresh = many(added, (index) => dose(index, 'n'.repeat(noteLength)), turn * 200);
      const next =
        then === 'rotate'
          ? [...doses.slice(place), ...doses.slice(0, place)]
          : doses.toSpliced(place, removed, ...fresh);
      if (then === 'fail') disk.failAt(1 + (at % 4), { landed: at % 3 === 0 });
      doses = await storage.save('doses', next).then(
        () => next,
        () => doses,
      );
      disk.recover();
      if (then === 'restart') {
        const restarted = await launch();
        expect(restarted.records.doses).toEqual(doses);
        storage = restarted.storage;
        doses = restarted.records.doses;
      }
    }
    expect((await launch()).records.doses).toEqual(doses);
    expect(Math.max(0, ...pageLengths())).toBeLessThanOrEqual(64_200);
  });
  await fc.assert(agrees, { seed: 20_260_101, numRuns: 60 });
});
