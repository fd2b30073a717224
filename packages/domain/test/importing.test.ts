import {
  changeSettings,
  countSupply,
  deleteEntry,
  deleteSupply,
  editSupply,
  editTreatment,
  EMPTY_RECORDS,
  mergeRecords,
  previewImport,
  replaceRecords,
  restockSupply,
  saveSymptom,
} from '../src';
import { supplyDraft, treatmentDraft } from './support/drafts';
import { expectStockToAddUp } from './support/invariants';
import { sampleWorld } from './support/sample';
import { local, World } from './support/world';

describe('export, delete all, import', () => {
  test.each([
    ['replace', replaceRecords],
    ['merge', mergeRecords],
  ])('by %s gives the same records, Today, stock and adherence', (_how, command) => {
    const world = sampleWorld();
    const erased = Object.assign(world.copy(), { records: EMPTY_RECORDS });
    erased.run(command(world.exported()));
    expect({ ...erased.records, settings: null }).toEqual({ ...world.records, settings: null });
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

test('the preview counts what each kind of import would add, change and lose', () => {
  const ours = sampleWorld();
  const theirs = ours.copy();
  theirs.run(editTreatment(theirs.treatmentId, treatmentDraft({ name: 'Renamed' })));
  theirs.run(saveSymptom(null, { name: 'Headache', severity: 2, notes: '' }));
  theirs.run(deleteEntry('metrics', theirs.records.metrics[0].id));
  const common = { added: [['symptoms', 1]], changed: [['treatments', 1]] };
  expect(previewImport(ours.records, theirs.exported(), ours.now)).toEqual({
    merge: { ...common, lost: [] },
    replace: { ...common, lost: [['metrics', 1]] },
  });
});

describe('merging two copies', () => {
  function twoCopies(stock = 10) {
    const ours = new World();
    const [supply, schedule] = [
      ours.addSupply(stock),
      ours.addSchedule({ times: ['08:00', '20:00'] }),
    ];
    return { ours, theirs: ours.copy(), supply, schedule };
  }

  /** Merges in both directions, which must agree, and returns the doses' statuses and the stock. */
  function merged(ours: World, theirs: World) {
    const [one, other] = [
      [ours, theirs],
      [theirs, ours],
    ].map(([phone, file]) => {
      const result = phone.copy('merged').at('01-04 23:00');
      result.merge(file);
      expectStockToAddUp(result);
      return [result.records.doses.map(({ status }) => status).join(' '), result.stock()];
    });
    expect(other).toEqual(one);
    return one;
  }

  test('that each recorded a different dose leaves 8 of 10', () => {
    const { ours, theirs } = twoCopies();
    ours.takeOnTime('01-04 08:00');
    theirs.takeOnTime('01-04 20:00');
    expect(merged(ours, theirs)).toEqual(['taken taken', 8]);
  });

  test('that both recorded the same dose leaves 9, with a logged adjustment', () => {
    const { ours, theirs } = twoCopies();
    ours.takeOnTime('01-04 08:00');
    theirs.at('01-04 08:10').take('01-04 08:00');
    expect(merged(ours, theirs)).toEqual(['taken', 9]);
    ours.at('01-04 09:00').merge(theirs);
    expect(ours.records.adjustments.at(-1)).toMatchObject({ delta: 1, detail: 'merge' });
  });

  test('brings back a dose that was exported and deleted, with stock 9', () => {
    const { ours } = twoCopies();
    const dose = ours.takeOnTime('01-04 08:00');
    const file = ours.copy();
    ours.deleteDose(dose);
    expect(merged(ours, file)).toEqual(['taken', 9]);
  });

  test('lets taken beat a newer skip', () => {
    const { ours, theirs } = twoCopies();
    ours.takeOnTime('01-04 08:00');
    theirs.at('01-04 11:00').skip('01-04 08:00');
    expect(merged(ours, theirs)).toEqual(['taken', 9]);
  });

  test('keeps one entry for an occurrence even if an edited file moves a dose onto it', () => {
    const { ours } = twoCopies();
    const dose = ours.takeOnTime('01-04 08:00');
    const theirs = ours.copy();
    ours.takeOnTime('01-04 20:00');
    theirs.editDose(dose, { note: 'Edited' });
    const file = theirs.exported();
    file.doses[0].occurrence.time = '20:00';
    ours.merge(file);
    expect([ours.exported().doses.length, ours.stock()]).toEqual([1, 9]);
  });

  test('returns the stock of a dose since corrected to skipped', () => {
    const { ours } = twoCopies();
    const dose = ours.takeOnTime('01-04 08:00');
    const theirs = ours.copy();
    theirs.editDose(dose, { status: 'skipped' });
    expect(merged(ours, theirs)).toEqual(['skipped', 10]);
  });

  test('sees one occurrence in a time that one side moved', () => {
    const { ours, theirs, schedule } = twoCopies();
    ours.takeOnTime('01-04 08:00');
    theirs.editSchedule(schedule, { times: ['09:00', '20:00'] });
    theirs.takeOnTime('01-04 09:00');
    expect(merged(ours, theirs)).toEqual(['taken', 9]);
    ours.merge(theirs);
    expect(ours.unrecorded()).toEqual(['20:00']);
  });

  test.each([
    ['08:00', 7],
    ['20:00', 6],
  ])("with one side's count of 7 at noon and the other's dose at %s leaves %i", (time, stock) => {
    const { ours, theirs, supply } = twoCopies();
    ours.at('01-04 12:00').run(countSupply(supply, 7));
    theirs.takeOnTime(`01-04 ${time}`);
    expect(merged(ours, theirs)).toEqual(['taken', stock]);
  });

  test('starts from the later of two counts, and adds the restocks since', () => {
    const { ours, theirs, supply } = twoCopies();
    ours.at('01-04 09:00').run(countSupply(supply, 7));
    ours.run(restockSupply(supply, 100));
    theirs.at('01-04 12:00').run(countSupply(supply, 4));
    ours.at('01-04 13:00').run(restockSupply(supply, 5));
    expect(merged(ours, theirs)).toEqual(['', 9]);
  });

  test('keeps what the user chose to draw despite a count', () => {
    const { ours, theirs, supply } = twoCopies();
    ours.at('01-04 12:00').run(countSupply(supply, 7));
    ours.take('01-04 08:00', { at: local('01-04 08:00'), despiteCount: true });
    theirs.takeOnTime('01-04 20:00');
    expect(merged(ours, theirs)).toEqual(['taken taken', 5]);
  });

  test('keeps what the user chose to return despite a count', () => {
    const { ours, theirs, supply } = twoCopies();
    const dose = ours.takeOnTime('01-04 08:00');
    ours.at('01-04 12:00').run(countSupply(supply, 7));
    ours.deleteDose(dose, { despiteCount: true });
    theirs.at('01-04 13:00').run(restockSupply(supply, 10));
    expect(merged(ours, theirs)).toEqual(['', 18]);
  });

  test('that both took the last one stops at 0', () => {
    const { ours, theirs } = twoCopies(1);
    ours.takeOnTime('01-04 08:00');
    theirs.takeOnTime('01-04 20:00');
    expect(merged(ours, theirs)).toEqual(['taken taken', 0]);
  });

  test('draws on a supply that only one side had, for doses since it was added', () => {
    const { ours, supply } = twoCopies();
    ours.run(deleteSupply(supply));
    const theirs = ours.copy();
    theirs.takeOnTime('01-04 08:00');
    ours.at('01-04 12:00').addSupply(5);
    theirs.takeOnTime('01-04 20:00');
    expect(merged(ours, theirs)).toEqual(['taken taken', 4]);
  });

  test("keeps one side's edit of a supply through the other's later dose", () => {
    const { ours, theirs, supply } = twoCopies();
    theirs.run(editSupply(supply, supplyDraft({ name: 'New pens' })));
    ours.takeOnTime('01-04 08:00');
    ours.merge(theirs);
    expect(ours.supply()).toMatchObject({ name: 'New pens', quantity: 9 });
  });

  test.each([
    ['09:00', 'Ours'],
    ['10:00', 'Ours'],
    ['11:00', 'Theirs'],
  ])('of a symptom that we edited at 10:00 and they at %s keeps %s', (time, notes) => {
    const ours = sampleWorld();
    const theirs = ours.copy();
    const [{ id, name, severity }] = ours.records.symptoms;
    ours.at('01-10 10:00').run(saveSymptom(id, { name, severity, notes: 'Ours' }));
    theirs.at(`01-10 ${time}`).run(saveSymptom(id, { name, severity, notes: 'Theirs' }));
    theirs.run(changeSettings({ unitSystem: 'metric' }));
    ours.merge(theirs);
    expect(ours.records.symptoms).toMatchObject([{ id, notes }]);
    expect(ours.records.settings.unitSystem).toBe('imperial');
  });
});
