import {
  changeSettings,
  deleteDose,
  EMPTY_RECORDS,
  mergeRecords,
  recordOneOff,
  replaceRecords,
} from '@treatment-log/domain';

import { dismissDamage } from '@/store/dismiss-damage';

import { disk } from '../support/doubles';
import { stock, TAKEN, takeCommand } from '../support/routine';
import {
  exported,
  loseSecondCopy,
  records,
  run,
  start,
  startWithHistory,
  startWithRoutine,
  state,
} from './phone';

/** Takes pages away and launches. The result puts one back and launches again. */
async function lose(...keys: string[]) {
  const texts = new Map(keys.map((key) => [key, disk.values.get(key)]));
  for (const key of keys) disk.values.set(key, 'garbage');
  await start();
  return (key = keys[0]) => {
    disk.values.set(key, texts.get(key));
    return start();
  };
}

const pageOf = (kind: string) => disk.keysOf(kind)[0];

describe('with one dose taken of ten', () => {
  beforeEach(async () => {
    await startWithRoutine();
    await run(takeCommand('07:00'));
    loseSecondCopy();
  });

  test('doses taken and deleted while supplies were lost settle when they return', async () => {
    const mend = await lose(pageOf('supplies'));
    await run(takeCommand('08:00'));
    await run(takeCommand('08:30'));
    await run(deleteDose(records().doses[0].id));
    await mend();
    expect([state().damaged, stock()]).toEqual([[], 8]);
    await run(deleteDose(records().doses[0].id));
    expect(stock()).toBe(9);
  });

  test.each([
    ['a dose taken while supplies were lost draws', 'supplies', '08:00', 8],
    ['a dose recorded again while it was lost draws once', 'doses', '07:00', 9],
  ])('%s, even if the ledger is still lost', async (_, kind, time, left) => {
    const ledger = pageOf('adjustments');
    const mend = await lose(pageOf(kind), ledger);
    await run(takeCommand(time));
    await mend();
    expect([state().damaged, stock()]).toEqual([['adjustments'], left]);
    await mend(ledger);
    expect([state().damaged, stock(), records().doses.length]).toEqual([[], left, 10 - left]);
  });

  test('lost settings lead to Today, and what is chosen meanwhile outlasts their return', async () => {
    await run(changeSettings({ acceptedWelcome: true, unitSystem: 'imperial' }));
    const mend = await lose(pageOf('settings'));
    expect(state()).toMatchObject({ damaged: ['settings'] });
    expect(records().settings.acceptedWelcome).toBe(true);
    await run(changeSettings({ followUps: false }));
    await mend();
    expect(records().settings).toMatchObject({ unitSystem: 'imperial', followUps: false });
  });

  test('a dismissed notice stays away, and the page can still return', async () => {
    const mend = await lose(pageOf('doses'));
    await dismissDamage();
    await start();
    expect(state().damaged).toEqual([]);
    await mend();
    expect([records().doses.length, stock()]).toEqual([1, 9]);
  });

  test('after a Replace the notice ends, and the page brings nothing back', async () => {
    const page = pageOf('doses');
    const mend = await lose(page);
    await run(replaceRecords(EMPTY_RECORDS));
    expect(state().damaged).toEqual([]);
    await mend();
    expect([state().damaged, records().doses, disk.values.has(page)]).toEqual([[], [], false]);
  });

  test('undoing that Replace brings back the notice, and the page can return', async () => {
    const mend = await lose(pageOf('doses'));
    const { undo } = await run(replaceRecords(EMPTY_RECORDS));
    await run(undo);
    expect(state().damaged).toEqual(['doses']);
    await mend();
    expect([records().doses.length, stock()]).toEqual([1, 9]);
  });

  test('an export from before the lost dose does not end the notice', async () => {
    const older = exported();
    await run(takeCommand('08:00'));
    await lose(pageOf('doses'));
    await run(mergeRecords(older));
    expect([state().damaged, records().doses.length, stock()]).toEqual([['doses'], 1, 8]);
  });
});

describe('with a history', () => {
  let whole;
  beforeEach(async () => {
    await startWithHistory();
    loseSecondCopy();
    whole = records();
  });

  test.each(['treatments', 'schedules', 'doses', 'supplies', 'adjustments', 'metrics'])(
    'merging an export restores lost %s, and ends the notice for good',
    async (kind) => {
      const file = exported();
      await lose(pageOf(kind));
      expect(state().damaged).toEqual([kind]);
      await run(mergeRecords(file));
      expect(state().damaged).toEqual([]);
      await start();
      expect([state().damaged, records()]).toEqual([[], whole]);
    },
  );

  test('with the roots lost, everything is rebuilt from the pages', async () => {
    await lose(...disk.keysOf('root'), ...disk.keysOf('root-copy'));
    expect([state().damaged, records()]).toEqual([[], whole]);
    await start();
    expect([state().damaged, records()]).toEqual([[], whole]);
  });

  test('a rebuild shows everything even if it cannot be saved', async () => {
    disk.crashAt(1);
    await lose(...disk.keysOf('root'), ...disk.keysOf('root-copy'));
    expect([state().damaged, records()]).toEqual([[], whole]);
    disk.recover();
    await run(recordOneOff(whole.treatments[0].id, TAKEN));
    const saved = records();
    await start();
    expect([state().damaged, records()]).toEqual([[], saved]);
  });

  test('a rebuild from pages that were never swept brings back no deleted dose', async () => {
    const before = new Map(disk.values);
    await run(deleteDose(whole.doses[5].id));
    const { doses, supplies } = records();
    disk.values = new Map([...before, ...disk.values]);
    await lose(...disk.keysOf('root'), ...disk.keysOf('root-copy'));
    expect(records()).toMatchObject({ doses, supplies });
  });

  test('a page that returns while another is still lost leaves the stock as it was', async () => {
    const [first, , last] = disk.keysOf('doses');
    const mend = await lose(first, last);
    await run(changeSettings({ followUps: false }));
    await mend();
    expect([state().damaged, records().supplies]).toEqual([['doses'], whole.supplies]);
  });
});
