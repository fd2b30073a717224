import { disk, resetPhone } from '../support/doubles';
import { install, launch, recordsOn } from './launch-storage';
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
  onPage = recordsOn(page);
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
  ['has one amount changed', () => disk.values.set(page, pageText.replace(':5,', ':7,'))],
  ['has lost its checksum', () => disk.values.set(page, JSON.stringify(onPage))],
  ['holds another page', () => disk.values.set(page, disk.values.get(disk.keysOf('doses')[0]))],
])('a page that %s', (_, damage) => {
  beforeEach(() => void damage());

  test('costs only its own records, and opening writes nothing', async () => {
    const { steps } = disk;
    const { records, damaged } = await launch();
    expect(records).toEqual({ ...saved, doses: others });
    expect(damaged).toEqual(['doses']);
    expect(disk.steps).toBe(steps);
  });

  test('loads normally once mended, if nothing was saved meanwhile', async () => {
    await launch();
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
    storage.absorb({ doses });
    await storage.save('settings', saved.settings);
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

describe('the loss of a page', () => {
  beforeEach(() => void disk.unreadable.add(page));
  const loss = (dismissed) => [{ key: 'doses', count: onPage.length, dismissed }];

  test('is counted, and can be dismissed without giving the page up', async () => {
    const { storage } = await launch();
    expect(storage.losses()).toEqual(loss(false));
    await storage.saveAll({}, { aside: 'dismiss' });
    expect((await launch()).storage.losses()).toEqual(loss(true));
    mend();
    expect((await launch()).returned).toEqual({ doses: onPage });
  });

  test('ends when its latest record is saved again, and not for older ones', async () => {
    const { storage, records } = await launch();
    await storage.save('doses', [...records.doses, ...onPage.slice(0, -1)]);
    expect(storage.losses()).toEqual(loss(false));
    await storage.save('doses', saved.doses);
    expect(storage.losses()).toEqual([]);
    expect((await launch()).damaged).toEqual([]);
  });

  test('is not ended by a version of that record from before its last edit', async () => {
    mend();
    const edited = { ...onPage[3], amount: 9, updatedAt: '2027-01-01T00:00:00.000Z' };
    const first = await launch();
    const doses = first.records.doses.map((one) => (one.id === edited.id ? edited : one));
    await first.storage.save('doses', doses);
    disk.values.delete(
      disk.keysOf('doses').findLast((key) => /"amount":9/.test(disk.values.get(key))),
    );

    const { storage } = await launch();
    await storage.save('doses', saved.doses);
    expect(storage.losses()).toMatchObject([{ key: 'doses' }]);
  });
});

test('settings that have changed on the disk never reach the app', async () => {
  const key = disk.keysOf('settings')[0]!;
  disk.values.set(key, disk.values.get(key)!.replace('metric', 'imperial'));
  const { storage } = await launch();
  expect(await storage.load('settings')).toEqual({ value: null, damaged: true, returned: null });
});
