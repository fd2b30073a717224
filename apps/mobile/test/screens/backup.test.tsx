import { BACKUP_LIMIT_MB, restockSupply, saveSchedule, writeBackup } from '@treatment-log/domain';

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

async function pickFile(text: string | Buffer) {
  await press('Settings');
  files.willPick(text);
  await press('Import');
}

/** The export of another phone that started from these records. This one then stands at 09:10. */
async function otherPhone(act: () => Promise<unknown>) {
  const shared = { values: new Map(disk.values), kept: new Map(files.kept) };
  await act();
  const text = backupText();
  [disk.values, files.kept] = [shared.values, shared.kept];
  await restart({ at: '2027-01-04T09:10' });
  return text;
}

function changeSchedule(fields, id = records().schedules[0].id) {
  return given(saveSchedule(id, { ...records().schedules[0], ...fields }, { endEarlier: true }));
}

async function importFile(text: string, how: 'Merge' | 'Replace') {
  await pickFile(text);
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

  it('stays open while it works, to show a failure', async () => {
    await press('Settings');
    const release = disk.holdWrites();
    disk.failAt(1);
    await deleteAllData();
    await press('Close');
    release();
    await wait();
    sees(SAVE_FAILED);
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
  sees(/^Last shared/);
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
    const theirs = await otherPhone(() => given(takeCommand(time)));
    await take();

    await importFile(theirs, 'Merge');
    expect([records().doses.length, stock()]).toEqual([doses, left]);
    const merged = records();
    await importFile(theirs, 'Merge');
    expect(records()).toEqual(merged);
  });

  it('leaves a deleted dose deleted, unless it is asked to bring it back', async () => {
    await take();
    const text = backupText();
    await moveClockTo('2027-01-04T09:10');
    await deleteTakenDose();
    await importFile(text, 'Merge');
    expect([records().doses.length, stock()]).toEqual([0, 10]);

    await pickFile(text);
    sees('Otherwise they stay deleted: 1 dose');
    await press('Bring back', 'checkbox');
    sees('Now: 10 pens\nAfter: 9 pens');
    await press('Merge');
    expect([records().doses.length, stock()]).toEqual([1, 9]);
  });

  it('names a changed amount with both values, and each dose that would go', async () => {
    await take();
    const theirs = await otherPhone(async () => {
      await changeSchedule({ amount: 0.5 });
      await deleteTakenDose();
    });
    await pickFile(theirs);
    sees(/^Now: 0.25 mg · Every day.*\sAfter: 0.5 mg · Every day/);
    sees(/^Dose of Semaglutide, Mon.* 4 Jan/);
    sees('Would go: 0.25 mg · 09:00');
  });

  it('names a restock that both sides entered, and can count it once', async () => {
    const restock = () => given(restockSupply(records().supplies[0].id, 4));
    const theirs = await otherPhone(restock);
    await restock();
    await pickFile(theirs);
    sees(/^Entered on both sides: Pens, 4 pens on Mon/);
    sees('Now: 14 pens\nAfter: 18 pens');
    await press('Count repeated restocks once', 'checkbox');
    await press('Merge');
    expect(stock()).toBe(14);
  });

  it.each([
    { answer: 'End the first on', ends: ['2027-01-05', '2027-01-07', null] },
    { answer: 'Keep both', ends: ['2027-01-05', null, null] },
  ])('asks about schedules that would newly overlap: $answer', async ({ answer, ends }) => {
    const theirs = await otherPhone(() =>
      changeSchedule({ amount: 1, startDate: '2027-01-08' }, null),
    );
    await changeSchedule({ amount: 0.5, startDate: '2027-01-06' }, null);
    const before = records();
    await pickFile(theirs);
    await press('Merge');
    sees(/^From Fri.*, the merge would give Semaglutide both of these/);
    expect(records()).toBe(before);
    await press(answer);
    sees('Import finished');
    const inOrder = [...records().schedules].sort((a, b) => a.amount - b.amount);
    expect(inOrder.map(({ endDate }) => endDate)).toEqual(ends);
  });

  it('keeps its ticks when the user comes back from a question', async () => {
    const restock = () => given(restockSupply(records().supplies[0].id, 4));
    const theirs = await otherPhone(restock);
    await restock();
    await take();
    await pickFile(theirs);
    await press('Count repeated restocks once', 'checkbox');
    await press('Replace');
    await press('Go back');
    await press('Merge');
    expect(stock()).toBe(13);
  });
});

it('asks before a replace that loses something, and can undo it', async () => {
  const text = backupText();
  await take();
  const before = records();
  await pickFile(text);
  await press('Replace');
  sees('Would go: 0.25 mg · 09:00');
  expect(records()).toBe(before);
  await press('Replace');
  expect([records().doses.length, stock()]).toEqual([0, 10]);
  await press('Undo');
  await restart();
  expect(records()).toEqual(before);
});

it('shows the present again when the app opens after its clock was a year ahead', async () => {
  await restart({ at: '2028-01-04T09:00' });
  await changeSchedule({ amount: 0.5 });
  await restart({ at: '2027-01-05T06:00' });
  expectRows(/0.5 mg/, /0.5 mg/);
  expect(notifications.pending()).not.toEqual([]);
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
    [
      text.replace('"injection"', '7'),
      /treatment 1 \(Semaglutide, 4 January 2027\), the field “form”/,
    ],
    [Buffer.from(text.replace('Semaglutide', 'Crème'), 'latin1'), /not UTF-8/],
    [Buffer.from(`\uFEFF${text}`, 'utf16le'), /not UTF-8/],
  ] as const) {
    await press('Close');
    files.willPick(file);
    await press('Import');
    sees(cause);
  }
  expect({ records: records(), stored: disk.values }).toEqual(before);
});

it('reads characters of several bytes wherever they fall in a long file', async () => {
  const [treatment] = records().treatments;
  const notes = '€'.repeat(5000);
  const treatments = Array.from({ length: 60 }, (_, index) => ({
    ...treatment,
    id: `t${index}`,
    notes,
  }));
  const file = JSON.parse(backupText());
  await importFile(JSON.stringify({ ...file, treatments: [treatment, ...treatments] }), 'Merge');
  expect(records().treatments.filter((one) => one.notes === notes)).toHaveLength(60);
});

it('says when an export or an import could not be written', async () => {
  const text = backupText();
  await take();
  await press('Settings');
  files.full = true;
  await press('Export');
  sees(/^The export could not be made/);
  await press('Close');
  sees('No export shared yet');

  files.willPick(text);
  await press('Import');
  sees(/Lost: 1 dose/);
  await press('Replace');
  disk.failAt(1);
  await press('Replace');
  await wait();
  sees(SAVE_FAILED);
  expect(stock()).toBe(9);
});
