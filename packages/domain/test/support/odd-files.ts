// Export files that no app wrote. Each starts from the sample's, made on 9 January 2027.
import * as fc from 'fast-check';

import { readBackup, shiftDate, writeBackup } from './domain';
import { sampleWorld } from './sample';

export function sampleFile() {
  const { records, now } = sampleWorld();
  return writeBackup(records, now);
}

export function editedFile(edit: (file) => unknown, text = sampleFile()) {
  const file = JSON.parse(text);
  edit(file);
  return JSON.stringify(file);
}

const many = (count: number, make: (index: number) => object) =>
  Array.from({ length: count }, (_, index) => make(index));

const withVersions =
  (count: number, firstDay: string, fields = {}) =>
  (file) => {
    const [schedule] = file.schedules;
    const version = (index: number) => ({
      ...schedule.earlierVersions[0],
      ...fields,
      effectiveFrom: index === 0 ? null : shiftDate(firstDay, index),
    });
    Object.assign(schedule, version(count), { earlierVersions: many(count, version) });
  };

const withSchedules =
  (count: number, fields = {}) =>
  (file) => {
    const [schedule] = file.schedules;
    file.schedules.push(...many(count, (index) => ({ ...schedule, id: `s${index}`, ...fields })));
  };

const withEarlyDoses = (count: number) => (file) => {
  const [dose] = file.doses;
  const early = (index: number) => ({
    ...dose,
    id: `early${index}`,
    draws: [],
    occurrence: { ...dose.occurrence, date: shiftDate('2027-01-12', 7 * index) },
  });
  file.doses.push(...many(count, early));
  file.schedules[0].pattern = 'weekly';
};

const SIX_TIMES = ['01:00', '05:00', '09:00', '13:00', '17:00', '21:00'];

/** Files that could stop the app from starting, each with the refusal that it gets, if any. */
export const EXTREME_FILES: [name: string, edit: (file) => unknown, refusal?: string][] = [
  ['8,000 future versions', withVersions(8000, '2027-02-01'), 'tooManyChanges'],
  ['3,999 future versions', withVersions(3999, '2027-02-01')],
  [
    '3,999 versions that never start',
    withVersions(3999, '2027-01-04', { startDate: '2199-01-01' }),
  ],
  [
    'an open pause while active, and 100 schedules',
    (file) => {
      withSchedules(100)(file);
      file.treatments[0].pauses[0].resumed = null;
    },
    'pausesAtOdds',
  ],
  [
    'a resume in the far future, and 100 schedules',
    (file) => {
      withSchedules(100)(file);
      file.treatments[0].pauses[0].resumed = {
        date: '2199-01-01',
        time: '00:00',
        at: '2199-01-01T00:00:00.000Z',
      };
    },
  ],
  ['199 schedules of six doses a day', withSchedules(199, { times: SIX_TIMES })],
  ['201 running schedules', withSchedules(200), 'tooMany'],
  ['999 schedules that end together', withSchedules(999, { endDate: '2027-01-07' })],
  ['2,000 early doses whose days are gone', withEarlyDoses(2000)],
  [
    'every change in the year 9999',
    (file) => {
      for (const name of ['treatments', 'schedules', 'doses', 'supplies', 'symptoms']) {
        for (const record of file[name]) record.updatedAt = '9999-12-31T23:59:59.999Z';
      }
    },
  ],
  ['a pause from 1970', (file) => (file.treatments[0].pauses[0].from = '1969-12-31')],
  ['3,999 pauses', ({ treatments: [one] }) => (one.pauses = many(3999, () => one.pauses[0]))],
  [
    'a start in 1970 and stock for ever',
    (file) => {
      file.schedules[0].earlierVersions[0].saved.date = '1970-01-01';
      file.schedules[0].earlierVersions[0].startDate = '1970-01-01';
      file.supplies[0].perDoseUse = 0.000001;
    },
  ],
  [
    '999 supplies',
    ({ supplies }) =>
      supplies.push(...many(999, (index) => ({ ...supplies[0], id: `s${index}`, quantity: 0 }))),
  ],
  [
    '999 treatments',
    ({ treatments }) =>
      treatments.push(...many(999, (index) => ({ ...treatments[0], id: `t${index}` }))),
  ],
  [
    '5,000 doses for one day',
    ({ doses }) =>
      doses.push(
        ...many(5000, (index) => ({
          ...doses[0],
          id: `d${index}`,
          scheduleId: `gone${index}`,
          draws: [],
        })),
      ),
    'tooMany',
  ],
  [
    'a dose recorded beside 20,000 others',
    ({ doses }) =>
      Object.assign(doses[0].occurrence, {
        time: '03:00',
        alongside: many(20_000, (index) => ({ scheduleId: `gone${index}`, time: '04:00' })),
      }),
  ],
];

const NESTED = 'NESTED';
const STRANGE_VALUES = [
  ...[undefined, null, true, 0, -1, 1.5, 1e308, 5e-324, '', 'x', [], {}, [null], NESTED],
  ...['1970-01-01', '2199-12-31', '00:00', '23:59', 'archived', 'weekly', 'skipped'],
  ...['0001-01-01T00:00:00.000Z', '2198-01-01T00:00:00.000Z', '9999-12-31T23:59:59.999Z'],
];

const pathsIn = (value: unknown): string[][] =>
  value && typeof value === 'object'
    ? Object.entries(value).flatMap(([key, inner]) => [
        [key],
        ...pathsIn(inner).map((path) => [key, ...path]),
      ])
    : [];

const shapeOf = (value: unknown) =>
  typeof value === 'string' ? value.replace(/\d/g, '0').replace(/^[a-z]+$/i, 'word') : typeof value;

/** Files with a few values changed. Most keep their shape, so that import accepts many. */
export function mangledFiles(text: string) {
  const original = JSON.parse(text);
  const mutation = fc.constantFrom(...pathsIn(original)).chain((path) => {
    const shape = shapeOf(path.reduce((outer, key) => outer[key], original));
    const alike = STRANGE_VALUES.filter((value) => shapeOf(value) === shape);
    const values = [...STRANGE_VALUES, ...Array(20).fill(alike).flat()];
    return fc.tuple(fc.constant(path), fc.constantFrom(...values));
  });
  return fc.array(mutation, { minLength: 1, maxLength: 3 }).map((mutations) => ({
    mutations,
    text: () =>
      editedFile((file) => {
        for (const [path, value] of mutations) {
          const parent = path.slice(0, -1).reduce((outer, key) => outer?.[key], file);
          if (parent && typeof parent === 'object') parent[path.at(-1)] = structuredClone(value);
        }
      }, text).replaceAll(`"${NESTED}"`, `${'['.repeat(20_000)}${']'.repeat(20_000)}`),
  }));
}

export const acceptedMangledFiles = (count: number) =>
  fc.sample(
    mangledFiles(sampleFile())
      .map((file) => file.text())
      .filter((text) => 'records' in readBackup(text)),
    { seed: 1, numRuns: count },
  );
