import * as fc from 'fast-check';

import * as domain from './support/domain';
import { fuzzing } from './support/actions';
import { editedFile, EXTREME_FILES, mangledFiles } from './support/odd-files';
import { sampleWorld } from './support/sample';
import type { World } from './support/world';

const { readBackup, writeBackup } = domain;
const world = sampleWorld();
const { scheduleId, date, time } = world.occurrence('01-09 09:00');
const snoozes = [{ scheduleId, date, time, until: '2027-01-09T13:30:00.000Z' }];
world.run(domain.changeSettings({ snoozes }));
const text = writeBackup(world.records, world.now);

const readEdited = (edit: (file) => unknown) => readBackup(editedFile(edit, text));

const INSTANTS = /"(\d{4}-\d\d-\d\dT[\d:.]+Z)"/g;
/** The file with each instant written on a clock an hour ahead, and then respelled. */
const withInstants = (spell: (local: string) => string) =>
  text.replace(
    INSTANTS,
    (_all, at) =>
      `"${spell(new Date(Date.parse(at) + domain.HOUR_MS).toISOString().slice(0, -1))}"`,
  );

describe('a file reads back as it was written', () => {
  const pretty = JSON.stringify(JSON.parse(text), null, 2);
  test.each([
    ['untouched', text],
    ['pretty-printed', pretty],
    ['with Windows line ends', `${pretty}\n`.replaceAll('\n', '\r\n')],
    ['with a byte order mark', `\uFEFF${text}`],
    [
      'with its keys sorted',
      JSON.stringify(Object.fromEntries(Object.entries(JSON.parse(text)).sort())),
    ],
    ['with offsets', withInstants((at) => `${at}+01:00`)],
    ['with a space for the T', withInstants((at) => `${at.replace('T', ' ')}+0100`)],
    ['with no zero milliseconds', text.replaceAll('.000Z', 'Z')],
    ['with microseconds', text.replace(/(\.\d{3})Z/g, '$1000Z')],
    ['read in the wrong code page', Buffer.from(text).toString('latin1')],
  ])('%s', (_how, version) => {
    expect(readBackup(version)).toEqual({
      exportedAt: world.now.toISOString(),
      records: world.records,
    });
  });
});

test('a long list reads whole, whatever brackets and quotes its notes hold', () => {
  const [symptom] = world.records.symptoms;
  const notes = '"}],{"id":\\\\" ] \\';
  const symptoms = Array.from({ length: 2000 }, (_, index) => ({
    ...symptom,
    id: `s${index}`,
    notes,
  }));
  const long = writeBackup({ ...world.records, symptoms }, world.now);
  for (const version of [long, JSON.stringify(JSON.parse(long), null, 2)]) {
    expect(readBackup(version).records.symptoms).toEqual(symptoms);
  }
});

test('an export says what it lacks', () => {
  const file = domain.finish(domain.workOutBackup(world.records, world.now, ['doses']));
  expect(readBackup(file).lacks).toEqual(['doses']);
});

test('checking pauses as it goes, and its progress never runs backwards', () => {
  const shares = [...domain.checkBackup(text)];
  expect(shares.length).toBeGreaterThan(5);
  expect(shares).toEqual([...shares].sort((a, b) => a - b));
});

test('no rule depends on the clock', () => {
  for (const at of ['1999-01-01T00:00:00.000Z', '2100-01-01T00:00:00.000Z']) {
    expect(readEdited(({ doses }) => Object.assign(doses[0], { at, takenAt: at }))).toHaveProperty(
      'records',
    );
  }
});

describe('a refusal names its cause', () => {
  test.each([
    ['', 'notJson'],
    [text.slice(0, -1), 'notJson'],
    [`${text}]`, 'notJson'],
    [text.replace('}],"schedules"', '},],"schedules"'), 'notJson'],
    ['null', 'notABackup'],
    ['{"version":1}', 'notABackup'],
    [`${'['.repeat(50_000)}${']'.repeat(50_000)}`, 'notABackup'],
  ])('for text %#', (content, code) => expect(readBackup(content)).toEqual({ code }));

  test('for a newer version, whatever its shape', () => {
    const newer = readEdited((file) => Object.assign(file, { version: 3, doses: null }));
    expect(newer).toEqual({ code: 'newerVersion', version: 3 });
  });

  test('for a missing collection', () => {
    const fault = readEdited((file) => delete file.doses);
    expect(fault).toMatchObject({ code: 'badField', issue: { path: ['doses'] } });
  });

  test.each([
    ['treatments', 1, 'form', 'pill'],
    ['schedules', 1, 'startDate', '2027-02-30'],
    ['doses', 2, 'amount', '1'],
    ['doses', 1, 'takenAt', null],
    ['supplies', 1, 'quantity', -1],
    ['symptoms', 1, 'severity', 11],
    ['metrics', 1, 'value', 401],
    ['metrics', 2, 'systolic', 70],
  ])('and the record, for %s %i with %s set to %j', (collection, position, field, value) => {
    expect(readEdited((file) => (file[collection][position - 1][field] = value))).toMatchObject({
      code: 'badField',
      issue: { path: [field] },
      place: { collection, position },
    });
  });

  test("and the record by its kind, its treatment's name and its date", () => {
    const { place } = readEdited(({ doses }) => (doses[1].amount = 0));
    expect(place).toEqual({
      collection: 'doses',
      position: 2,
      name: 'Medicine',
      date: '2027-01-05',
    });
  });

  test('for an instant that names no zone', () => {
    const fault = readEdited(({ symptoms }) => (symptoms[0].at = '2027-01-09 13:00:00'));
    expect(fault).toMatchObject({ code: 'badField', issue: { path: ['at'] } });
  });

  test('at the first of millions of empty records', () => {
    const endless = text.replace('"doses":[', `"doses":[${'{},'.repeat(3_000_000)}`);
    const work = domain.checkBackup(endless);
    expect(domain.finish(work)).toMatchObject({
      code: 'badField',
      place: { collection: 'doses', position: 1 },
    });
  });

  test.each([
    ['versionsOutOfOrder', 'schedules', 1, (file) => (file.schedules[0].effectiveFrom = null)],
    ['pausesAtOdds', 'treatments', 1, (file) => (file.treatments[0].status = 'paused')],
    ['repeatedId', 'symptoms', 2, (file) => file.symptoms.push(file.symptoms[0])],
    ['repeatedOccurrence', 'doses', 5, (file) => file.doses.push({ ...file.doses[0], id: 'twin' })],
    ['missingTreatment', 'doses', 3, (file) => (file.doses[2].treatmentId = 'gone')],
    ['missingSupply', 'adjustments', 1, (file) => file.supplies.pop()],
    ['unbalancedStock', 'supplies', 1, (file) => (file.supplies[0].quantity = 99)],
    [
      'foreignSchedule',
      'doses',
      1,
      (file) => {
        file.treatments.push({ ...file.treatments[0], id: 'other' });
        file.doses[0].treatmentId = 'other';
      },
    ],
  ])('and the record, for %s', (code, collection, position, edit) => {
    expect(readEdited(edit)).toMatchObject({ code, place: { collection, position } });
  });
});

describe('a file is refused, or else can be imported, used and exported again', () => {
  function work(phone: World) {
    const { now, today } = phone;
    phone.run(domain.correctClock);
    const { records } = phone;
    for (const history of domain.historiesOf(records).slice(0, 2))
      domain.adherenceOf(history, 30, now);
    for (const supply of records.supplies.slice(0, 2)) domain.forecastOf(records, supply, today);
    domain.trendOf(records, { metric: 'weight' }, 365, today);
    domain.gapsOf(records, now);
    void [phone.earlier(), phone.next(), phone.reminders(60)];

    const [schedule, dose] = [records.schedules[0], records.doses.at(-1)];
    const open = phone.agenda().occurrences.slice(0, 2);
    const commands = [
      domain.recordMany(open.map((one) => domain.asScheduled(one, 'taken'))),
      dose && domain.deleteDose(dose.id),
      schedule && domain.saveSchedule(schedule.id, phone.draftOf(schedule.id, { amount: 3 })),
      domain.pauseTreatment(phone.treatmentId),
    ];
    commands.forEach((command) => command && phone.attempt(command));
  }

  function expectToBeHandled(
    content: string,
    commands = [domain.mergeRecords, domain.replaceRecords],
  ) {
    const backup = readBackup(content);
    if ('code' in backup) return backup.code;
    for (const command of commands) {
      const phone = world.copy();
      phone.run(command(backup.records));
      work(phone);
      expect(phone.exported()).toEqual(phone.records);
    }
  }

  test('with wrong types, missing fields, far dates and deep nesting', () => {
    const refusals = [];
    const property = fc.property(
      mangledFiles(text),
      (file) => void refusals.push(expectToBeHandled(file.text())),
    );
    fc.assert(property, fuzzing(400));
    expect(refusals.filter((code) => !code).length).toBeGreaterThan(refusals.length / 10);
  });

  test('with a stretch cut out or the end cut off', () => {
    const cut = fc.tuple(fc.nat(text.length), fc.constantFrom(1, 5, 50, Infinity));
    const property = fc.property(cut, ([from, length]) => {
      expectToBeHandled(text.slice(0, from) + text.slice(from + length));
    });
    fc.assert(property, fuzzing(200));
  });

  test.each(EXTREME_FILES.map(([name, edit, refusal]) => ({ name, edit, refusal })))(
    'with $name',
    ({ edit, refusal }) => {
      expect(expectToBeHandled(editedFile(edit, text), [domain.replaceRecords])).toBe(refusal);
    },
  );
});
