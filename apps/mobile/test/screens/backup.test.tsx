import { BACKUP_LIMIT_MB, writeBackup } from '@treatment-log/domain';

import { control, fill, press, records, restart, wait } from '../support/app';
import { disk, files, notifications } from '../support/doubles';
import {
  backToToday,
  deleteAllData,
  deleteTakenDose,
  expectRows,
  given,
  launchWithRoutine,
  moveClockTo,
  rows,
  SAVE_FAILED,
  sees,
  stock,
  take,
  takeCommand,
} from '../support/routine';

const collections = () => ({ ...records(), settings: null });
const backupText = () => writeBackup(records(), new Date());

async function importFile(text: string, how: 'Merge' | 'Replace') {
  await press('Settings');
  files.willPick(text);
  await press('Import');
  await press(how);
  sees('Import finished');
  await backToToday();
}

beforeEach(() => launchWithRoutine({ schedule: { times: ['07:00', '08:00'] } }));

describe('Delete all data', () => {
  it('needs DELETE typed, and leaves no record, file or reminder', async () => {
    await take();
    await press('Settings');
    await press('Export');
    expect(notifications.pending()).not.toEqual([]);
    await press('Delete all data');
    await fill('Type DELETE', 'DELET');
    expect(control('Delete all data')).toBeDisabled();
    await fill('Type DELETE', 'DELETE');
    await press('Delete all data');

    sees('No treatments yet');
    expect(notifications.pending()).toEqual([]);
    expect(files.cache.size).toBe(0);
    expect([...disk.values.values()].join()).not.toMatch(/Semaglutide|Pens|takenAt/);
    await restart();
    sees('No treatments yet');
  });

  it('can be undone, reminders included', async () => {
    await take();
    const before = { records: records(), reminders: notifications.pending() };
    await press('Settings');
    await deleteAllData();
    await press('Undo');
    await restart();
    expect({ records: records(), reminders: notifications.pending() }).toEqual(before);
  });
});

it('gives the same records, Today and adherence after export, delete all and import', async () => {
  await take();
  await press('Skip, Semaglutide');
  await press('Save');
  const before = { records: collections(), rows: rows(), reminders: notifications.pending() };
  await press('Settings');
  await press('Export');
  sees(/^Last export made/);
  const [{ name, text }] = files.shared;
  expect(name).toBe('treatment-log-2027-01-04.json');
  await deleteAllData();

  const edited = JSON.stringify(JSON.parse(text), null, 2).replaceAll('\n', '\r\n');
  await importFile(`\uFEFF${edited}`, 'Replace');
  await restart();
  expect({ records: collections(), rows: rows(), reminders: notifications.pending() }).toEqual(
    before,
  );
  expect(stock()).toBe(9);
  await press('Progress', 'tab');
  sees('1 taken · 1 skipped · 0 missed');
});

describe('Merge', () => {
  it.each([
    { which: 'a different dose', time: '07:00', doses: 2, left: 8 },
    { which: 'the same dose', time: '08:00', doses: 1, left: 9 },
  ])('leaves $left in stock when the other copy recorded $which', async ({ time, doses, left }) => {
    const shared = new Map(disk.values);
    await given(takeCommand(time));
    const theirs = backupText();
    disk.values = shared;
    await restart({ at: '2027-01-04T09:10' });
    await take();

    await importFile(theirs, 'Merge');
    expect([records().doses.length, stock()]).toEqual([doses, left]);
    const merged = records();
    await importFile(theirs, 'Merge');
    expect(records()).toEqual(merged);
  });

  it('brings back a dose that was deleted after the export', async () => {
    await take();
    const text = backupText();
    await moveClockTo('2027-01-04T09:10');
    await deleteTakenDose();
    await importFile(text, 'Merge');
    expectRows(/07:00.*Due/, /08:00.*Taken 09:00/);
    expect(stock()).toBe(9);
  });
});

it('names the cause of a refused file, and changes nothing', async () => {
  const text = backupText();
  const before = { records: records(), stored: new Map(disk.values) };
  await press('Settings');
  files.willPick(text, BACKUP_LIMIT_MB * 1_000_000 + 1);
  await press('Import');
  sees(/^Nothing was imported. The file is larger than/);
  expect(files.reads).toBe(0);

  for (const [file, cause] of [
    [text.slice(0, -20), /not valid JSON/],
    ['[]', /not a Treatment Log export/],
    [JSON.stringify({ ...JSON.parse(text), version: 99 }), /version 99, from a newer app/],
    [text.replace('"injection"', '7'), /treatment 1 \(“Semaglutide”\), the field “form”/],
  ] as const) {
    files.willPick(file);
    await press('Import');
    sees(cause);
  }
  expect({ records: records(), stored: disk.values }).toEqual(before);
});

it('says when an export or an import could not be written', async () => {
  const text = backupText();
  await take();
  await press('Settings');
  files.full = true;
  await press('Export');
  sees(/^The export could not be made/);
  sees('No export made yet');

  files.willPick(text);
  await press('Import');
  sees(/Lost: 1 dose/);
  disk.failAt(1);
  await press('Replace');
  await wait();
  sees(SAVE_FAILED);
  expect(stock()).toBe(9);
});
