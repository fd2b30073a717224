import { disk, resetPhone } from '../support/doubles';
import { install, launch } from './launch-storage';
import { dose, history } from './sample-records';

const saved = history(400);
let page: string;
let pageText: string;
let onPage: typeof saved.doses;
let others: typeof saved.doses;

beforeEach(async () => {
  resetPhone();
  await install(saved);
  page = disk.keysOf('doses')[1]!;
  pageText = disk.values.get(page)!;
  onPage = JSON.parse(pageText);
  others = saved.doses.filter(({ id }) => !onPage.some((lost) => lost.id === id));
});

function mend() {
  disk.unreadable.clear();
  disk.values.set(page, pageText);
}

async function launchAndRecordDose() {
  const { storage, records } = await launch();
  await storage.save('doses', [...records.doses, dose(999)]);
}

describe.each([
  ['throws when read', () => disk.unreadable.add(page)],
  ['is missing', () => disk.values.delete(page)],
  ['is cut short', () => disk.values.set(page, pageText.slice(0, 5000))],
  ['is not a list', () => disk.values.set(page, '{"doses":1}')],
  ['is an empty list', () => disk.values.set(page, '[]')],
  ['holds other things', () => disk.values.set(page, '[null,7,{"id":"x"}]')],
  [
    'has the right size but another shape',
    () => disk.values.set(page, pageText.replaceAll('"at"', '"ta"')),
  ],
])('a page that %s', (_, damage) => {
  beforeEach(() => void damage());

  test('costs only its own records, and opening writes nothing', async () => {
    const { steps } = disk;
    const { records, damaged } = await launch();
    expect(records).toEqual({ ...saved, doses: others });
    expect(damaged).toEqual(['doses']);
    expect(disk.steps).toBe(steps);
  });

  test('loads normally once mended, if its collection was not saved meanwhile', async () => {
    await (await launch()).storage.save('settings', saved.settings);
    mend();
    const { records, damaged, returned } = await launch();
    expect({ records, damaged, returned }).toEqual({ records: saved, damaged: [], returned: {} });
  });

  test('is kept as it is through a new dose and a restart', async () => {
    const damagedText = disk.values.get(page);
    await launchAndRecordDose();
    const { records, damaged } = await launch();
    expect(records).toEqual({ ...saved, doses: [...others, dose(999)] });
    expect(damaged).toEqual(['doses']);
    expect(disk.values.get(page)).toBe(damagedText);
  });

  test('returns once mended, until a save absorbs it', async () => {
    await launchAndRecordDose();
    mend();
    const first = await launch();
    await first.storage.save('doses', first.records.doses);
    const { storage, records, returned, damaged } = await launch();
    expect({ returned, damaged }).toEqual({ returned: { doses: onPage }, damaged: [] });

    const doses = [...records.doses, ...onPage];
    await storage.saveAll({ doses }, { absorbReturned: true });
    const last = await launch();
    expect([last.records.doses, last.returned]).toEqual([doses, {}]);
    expect(disk.values.has(page)).toBe(false);
  });

  test('goes with everything else when all is cleared', async () => {
    await launchAndRecordDose();
    await (await launch()).storage.clearAll();
    expect(disk.keysOf('doses')).toEqual([]);
    expect((await launch()).damaged).toEqual([]);
  });
});

test('the good records of a page load, and one deleted afterwards never returns', async () => {
  disk.values.set(page, JSON.stringify(onPage.with(5, { ...onPage[5]!, amount: -1000 })));
  const { storage, records, damaged } = await launch();
  expect(records.doses).toEqual(saved.doses.filter(({ id }) => id !== onPage[5]!.id));
  expect(damaged).toEqual(['doses']);

  await storage.save('doses', others);
  expect((await launch()).returned).toEqual({});
  mend();
  expect((await launch()).returned).toEqual({ doses: [onPage[5]] });
});

test('a page that returns in part stays aside for the rest', async () => {
  disk.unreadable.add(page);
  await launchAndRecordDose();
  mend();
  disk.values.set(page, JSON.stringify([null, ...onPage.slice(1)]));
  const { storage, records, returned, damaged } = await launch();
  expect({ returned, damaged }).toEqual({
    returned: { doses: onPage.slice(1) },
    damaged: ['doses'],
  });

  await storage.saveAll(
    { doses: [...records.doses, ...onPage.slice(1)] },
    { absorbReturned: true },
  );
  mend();
  expect((await launch()).returned).toEqual({ doses: [onPage[0]] });
});

test('settings of the wrong shape never reach the app', async () => {
  const key = disk.keysOf('settings')[0]!;
  disk.values.set(key, disk.values.get(key)!.replace('metric', 'mxtric'));
  const { storage } = await launch();
  expect(await storage.load('settings')).toEqual({ value: null, damaged: true, returned: null });
});
