import * as fc from 'fast-check';

import * as domain from '../src';
import { fuzzing } from './support/actions';
import { sampleWorld } from './support/sample';
import type { World } from './support/world';

const { readBackup, writeBackup } = domain;
const world = sampleWorld();
const text = writeBackup(world.records, world.now);

function readEdited(edit: (file) => unknown) {
  const file = JSON.parse(text);
  edit(file);
  return readBackup(JSON.stringify(file));
}

describe('a file reads back as it was written', () => {
  const pretty = JSON.stringify(JSON.parse(text), null, 2);
  test.each([
    ['untouched', text],
    ['pretty-printed', pretty],
    ['with Windows line ends', `${pretty}\n`.replaceAll('\n', '\r\n')],
    ['with a byte order mark', `\uFEFF${text}`],
    ['read in the wrong code page', Buffer.from(text).toString('latin1')],
  ])('%s', (_how, version) => {
    expect(readBackup(version)).toEqual({
      exportedAt: world.now.toISOString(),
      records: world.records,
    });
  });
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
    ['null', 'notABackup'],
    ['{"version":1}', 'notABackup'],
    [`${'['.repeat(50_000)}${']'.repeat(50_000)}`, 'notABackup'],
  ])('for text %#', (content, code) => expect(readBackup(content)).toEqual({ code }));

  test('for a newer version, whatever its shape', () => {
    const newer = readEdited((file) => Object.assign(file, { version: 2, doses: null }));
    expect(newer).toEqual({ code: 'newerVersion', version: 2 });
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
    const record = world.records[collection][position - 1];
    expect(readEdited((file) => (file[collection][position - 1][field] = value))).toMatchObject({
      code: 'badField',
      issue: { path: [field] },
      place: { collection, position, label: record.name ?? record.id },
    });
  });

  test.each([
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

describe('a mangled file is refused, or else can be imported and shown', () => {
  const NESTED = 'NESTED';
  const STRANGE_VALUES = [
    ...[undefined, null, true, 0, -1, 1.5, 1e308, 5e-324, '', 'x', [], {}, [null], NESTED],
    ...['1970-01-01', '2199-12-31', '00:00', '23:59', 'archived', 'weekly', 'skipped'],
    ...['0001-01-01T00:00:00.000Z', '9999-12-31T23:59:59.999Z'],
  ];

  const pathsIn = (value: unknown): string[][] =>
    value && typeof value === 'object'
      ? Object.entries(value).flatMap(([key, inner]) => [
          [key],
          ...pathsIn(inner).map((path) => [key, ...path]),
        ])
      : [];

  function show(phone: World) {
    const { records, now, today } = phone;
    for (const history of domain.historiesOf(records)) domain.adherenceOf(history, 30, now);
    for (const supply of records.supplies) domain.supplyOutlook(records, supply, today);
    for (const schedule of records.schedules) {
      domain.previewSchedule(records, domain.editSchedule(schedule.id, schedule), now);
    }
    domain.trendOf(records, { metric: 'weight' }, 365, domain.dateOf(now));
    return [phone.rows(), phone.earlier(), phone.next(), phone.reminders(60)];
  }

  function expectToBeHandled(content: string) {
    const backup = readBackup(content);
    if ('code' in backup) return expect(backup.code).toEqual(expect.any(String));
    for (const command of [domain.mergeRecords, domain.replaceRecords]) {
      const phone = world.copy();
      phone.run(command(backup.records));
      show(phone);
      expect(phone.exported()).toEqual(phone.records);
    }
  }

  function withValues(mutations: [string[], unknown][]) {
    const file = JSON.parse(text);
    for (const [path, value] of mutations) {
      const parent = path.slice(0, -1).reduce((outer, key) => outer?.[key], file);
      if (parent && typeof parent === 'object') parent[path.at(-1)] = structuredClone(value);
    }
    return JSON.stringify(file).replaceAll(
      `"${NESTED}"`,
      `${'['.repeat(20_000)}${']'.repeat(20_000)}`,
    );
  }

  test('with wrong types, missing fields and deep nesting', () => {
    const mutation = fc.tuple(
      fc.constantFrom(...pathsIn(JSON.parse(text))),
      fc.constantFrom(...STRANGE_VALUES),
    );
    const property = fc.property(
      fc.array(mutation, { minLength: 1, maxLength: 2 }),
      (mutations) => {
        expectToBeHandled(withValues(mutations));
      },
    );
    fc.assert(property, fuzzing(400));
  });

  test('with a stretch cut out or the end cut off', () => {
    const cut = fc.tuple(fc.nat(text.length), fc.constantFrom(1, 5, 50, Infinity));
    const property = fc.property(cut, ([from, length]) => {
      expectToBeHandled(text.slice(0, from) + text.slice(from + length));
    });
    fc.assert(property, fuzzing(200));
  });

  test.each([
    [['treatments.0.pauses.0.resumed', null]],
    [
      ['schedules.0.createdAt', '0001-01-01T00:00:00.000Z'],
      ['schedules.0.startDate', '2199-12-31'],
      ['schedules.0.earlierVersions', []],
    ],
    [
      ['doses.3.at', '9999-12-31T23:59:59.999Z'],
      ['doses.3.takenAt', '9999-12-31T23:59:59.999Z'],
    ],
  ])('with times that would make a search endless %#', (...mutations) => {
    const content = withValues(mutations.map(([path, value]) => [path.split('.'), value]));
    expect(readBackup(content)).toHaveProperty('records');
    expectToBeHandled(content);
  });
});
