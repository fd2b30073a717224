import {
  changeSettings,
  costsAnything,
  deleteEntry,
  deleteSchedule,
  deleteTreatment,
  editTreatment,
  EMPTY_RECORDS,
  endEarlierOf,
  finish,
  mergeRecords,
  newOverlaps,
  previewMerge,
  replaceRecords,
  restockSupply,
  saveSymptom,
  workOutEffect,
} from './support/domain';
import { treatmentDraft } from './support/drafts';
import { sampleWorld } from './support/sample';
import { merged, twoPhones } from './support/two-phones';
import { World } from './support/world';

const preview = (ours: World, theirs: World, choices = {}) =>
  finish(previewMerge(ours.records, theirs.exported(), ours.now, choices));

describe('export, delete all, import', () => {
  test.each([
    ['replace', replaceRecords],
    ['merge', mergeRecords],
  ])('by %s gives the same records, Today, stock and adherence', (_how, command) => {
    const world = sampleWorld();
    const erased = Object.assign(world.copy(), { records: EMPTY_RECORDS });
    erased.run(command(world.exported()));
    expect(erased.records).toEqual(world.records);
    expect([erased.rows(), erased.stock()]).toEqual([['09:00 overdue'], 6]);
    expect(erased.adherence()).toMatchObject({ taken: 2, skipped: 1, missed: 2 });
  });
});

test("replacing drops what is ours and takes the file's preferences, not its welcome", () => {
  const ours = new World().copy('c');
  ours.addSupply(3);
  ours.run(changeSettings({ acceptedWelcome: true }));
  const file = sampleWorld().exported();
  ours.run(replaceRecords(file));
  expect(ours.records).toEqual({ ...file, settings: { ...file.settings, acceptedWelcome: true } });
});

test('undoing a replace keeps a dose that was recorded meanwhile', () => {
  const { a, b } = twoPhones({ times: ['08:00', '20:00'] });
  a.takeOnTime('01-04 08:00');
  const { undo } = a.run(replaceRecords(b.exported()));
  a.takeOnTime('01-04 20:00');
  a.run(undo);
  expect([a.rows(), a.stock()]).toEqual([['08:00 taken', '20:00 taken'], 8]);
});

test('a merge keeps our settings once we have records', () => {
  const ours = new World().copy('c');
  ours.at('01-10 10:00').merge(sampleWorld());
  expect(ours.records.settings.unitSystem).toBe('metric');
});

test("each field of an entry is the later edit's, and the other side's fields stay", () => {
  const ours = sampleWorld();
  const theirs = ours.copy();
  const [{ id, name, severity }] = ours.records.symptoms;
  ours.at('01-10 10:00').run(saveSymptom(id, { name, severity: 8, notes: 'Ours' }));
  theirs.at('01-10 11:00').run(saveSymptom(id, { name, severity, notes: 'Theirs' }));
  const { symptoms } = merged(ours, theirs, '01-10 12:00').records;
  expect(symptoms).toMatchObject([{ id, severity: 8, notes: 'Theirs' }]);
});

describe('the preview', () => {
  test('gives what would be added, changed and lost', () => {
    const ours = sampleWorld();
    const theirs = ours.copy();
    theirs.run(editTreatment(theirs.treatmentId, treatmentDraft({ name: 'Renamed' })));
    theirs.run(saveSymptom(null, { name: 'Headache', severity: 2, notes: '' }));
    theirs.run(deleteEntry('metrics', theirs.records.metrics[0].id));
    expect(preview(ours, theirs).effect).toMatchObject({
      treatments: { changed: [{ before: { name: 'Medicine' }, after: { name: 'Renamed' } }] },
      symptoms: { added: [{ name: 'Headache' }], changed: [], lost: [] },
      metrics: { added: [], lost: [{ type: 'weight' }] },
      doses: { added: [], changed: [], lost: [] },
    });
  });

  test('tells a replace that loses something from one that only adds', () => {
    const { a, b } = twoPhones();
    b.run(saveSymptom(null, { name: 'Headache', severity: 2, notes: '' }));
    const costs = (from: World, to: World) =>
      costsAnything(finish(workOutEffect(from.records, to.records)));
    expect([costs(a, b), costs(b, a)]).toEqual([false, true]);
  });

  test('does not count a dose that both sides recorded as lost', () => {
    const { a, b } = twoPhones();
    b.takeOnTime('01-04 08:00');
    a.at('01-04 09:00').take('01-04 08:00');
    expect(preview(a, b).effect.doses).toMatchObject({ added: [], changed: [{}], lost: [] });
  });

  test('counts what stays deleted, and can bring it back for good', () => {
    const { a } = twoPhones();
    a.takeOnTime('01-04 08:00');
    const file = a.copy();
    a.run(deleteTreatment(a.treatmentId));
    const stillDeleted = a.copy('c');
    expect(preview(a, file).stayDeleted).toEqual({
      treatments: 1,
      schedules: 1,
      doses: 1,
      supplies: 1,
    });
    a.run(preview(a, file, { bringBack: true }).command);
    const phone = merged(a, stillDeleted, '01-04 09:00');
    expect([phone.rows(), phone.stock()]).toEqual([['08:00 taken'], 9]);
  });

  test('finds a restock that both sides entered, and can count it once for good', () => {
    const { a, b, supply } = twoPhones();
    b.at('01-05 09:00').run(restockSupply(supply, 30));
    b.run(restockSupply(supply, 4));
    a.at('01-05 10:00').run(restockSupply(supply, 30));
    const asOffered = preview(a, b);
    expect(asOffered.repeatedRestocks).toMatchObject([{ delta: 30 }]);
    expect(asOffered.merged.supplies).toMatchObject([{ quantity: 74 }]);
    const before = a.copy('c');
    a.run(preview(a, b, { restocksOnce: true }).command);
    expect(merged(a, before, '01-05 11:00').stock()).toBe(44);
  });

  test('keeps a dose that was recorded while it was shown', () => {
    const { a, b } = twoPhones({ times: ['08:00', '20:00'] });
    b.takeOnTime('01-04 08:00');
    const { command } = preview(a.at('01-04 20:00'), b);
    a.take('01-04 20:00');
    a.run(command);
    expect([a.records.doses.length, a.stock()]).toEqual([2, 8]);
  });
});

describe('schedules that a merge makes overlap', () => {
  const overlapsOf = (phone: World, ...sides: World[]) =>
    newOverlaps(
      phone.records,
      sides.map(({ records }) => records),
      phone.today,
    );

  test.each([
    ['01-06', ['01-06 2', '01-07 2', '01-08 2']],
    ['01-08', ['01-06 0.5', '01-07 0.5', '01-08 2']],
  ])('can be parted where the later starts, on %s', (start, plan) => {
    const { a, b } = twoPhones();
    a.at('01-06 07:00').addSchedule({ amount: 0.5 }, { endEarlier: true });
    b.at('01-06 07:10').addSchedule({ amount: 2, startDate: `2027-01-06` }, { endEarlier: true });
    b.editSchedule(b.records.schedules[1].id, { startDate: `2027-${start}` }, { goOn: false });
    const phone = merged(a, b, '01-06 07:30');
    const [overlap, ...others] = overlapsOf(phone, a, b);
    expect([overlap.changeover, others]).toEqual([`2027-${start}`, []]);
    phone.run(endEarlierOf(overlap));
    expect(merged(phone, a, '01-06 07:40').plan('01-06', '01-08')).toEqual(plan);
  });

  test('include one that is brought back, but not two that a side already kept', () => {
    const { a, b, schedule } = twoPhones();
    b.addSchedule({ times: ['20:00'] });
    expect(overlapsOf(merged(a, b, '01-04 07:30'), a, b)).toEqual([]);

    const file = a.copy('c');
    a.run(deleteSchedule(schedule));
    a.addSchedule({ times: ['09:00'] });
    const before = a.copy('d');
    a.run(preview(a, file, { bringBack: true }).command);
    expect(overlapsOf(a, before, file)).toHaveLength(1);
  });
});
