import {
  deleteEntry,
  displayUnit,
  METRIC_RANGES,
  PRESSURE_RANGES,
  rangeProblem,
  saveMetric,
  saveSymptom,
  symptomNames,
} from './support/domain';
import { NO_READING } from './support/drafts';
import { local, World } from './support/world';

const saves = (reading: object) =>
  new World().attempt(saveMetric(null, { ...NO_READING, ...reading })).ok;
const symptom = (fields = {}) => ({ name: 'Nausea', severity: 3, notes: '', ...fields });

const GIRTHS = ['waist', 'hip', 'chest', 'arm', 'thigh'];

describe.each([
  ['weight', 'metric', 20, 400, 'kg'],
  ['weight', 'imperial', 44.1, 881.8, 'lb'],
  ...GIRTHS.map((type) => [type, 'metric', 10, 300, 'cm']),
  ...GIRTHS.map((type) => [type, 'imperial', 4, 118.1, 'in']),
  ['hydration', 'metric', 0, 10_000, 'mL'],
  ['hydration', 'imperial', 0, 338.1, 'oz'],
  ...['metric', 'imperial'].flatMap((system) => [
    ['mood', system, 1, 5, 'score'],
    ['energy', system, 1, 5, 'score'],
    ['sleep', system, 0, 24, 'h'],
  ]),
])('%s in %s units runs from %d to %d %s', (type, system, min, max, unit) => {
  const range = METRIC_RANGES[type];
  const { toStored, toShown } = displayUnit(range.unit, system);

  test.each([min, max])('%d is saved and reads back', (typed) => {
    expect(rangeProblem(typed, range, system)).toBeNull();
    expect(saves({ type, value: toStored(typed) })).toBe(true);
    expect(toShown(toStored(typed))).toBe(typed);
  });

  test.each([min - 0.1, max + 0.1])('%d is refused in those units', (typed) => {
    const problem = { code: 'outOfRange', values: { min, max, unit } };
    expect(rangeProblem(typed, range, system)).toEqual(problem);
    expect(saves({ type, value: toStored(typed) })).toBe(false);
  });
});

test('180 lb is stored unrounded in kg and reads back as 180', () => {
  const world = new World();
  const { toStored, toShown } = displayUnit('kg', 'imperial');
  world.run(saveMetric(null, { ...NO_READING, type: 'weight', value: toStored(180) }));
  const [{ value, unit }] = world.exported().metrics;
  expect([value, unit, toShown(value)]).toEqual([expect.closeTo(81.6466266, 9), 'kg', 180]);
});

test('a rating is a whole number, and a value is required', () => {
  expect([saves({ type: 'mood', value: 2.5 }), saves({ type: 'weight' })]).toEqual([false, false]);
});

describe('blood pressure', () => {
  test.each([
    [120, 80, null, true],
    [60, 30, 30, true],
    [260, 160, 220, true],
    [80, 90, null, false],
    [90, 90, null, false],
    [59, 30, null, false],
    [261, 80, null, false],
    [120, 29, null, false],
    [260, 161, null, false],
    [120, 80, 29, false],
    [120, 80, 221, false],
    [120.5, 80, null, false],
    [120, null, null, false],
  ])('%s/%s with pulse %s is saved: %s', (systolic, diastolic, pulse, saved) => {
    expect(saves({ type: 'bloodPressure', systolic, diastolic, pulse })).toBe(saved);
  });

  test.each(['metric', 'imperial'] as const)('has the same limits in %s units', (system) => {
    const limits = Object.values(PRESSURE_RANGES).map((r) => rangeProblem(0, r, system)?.values);
    expect(limits).toEqual([
      { min: 60, max: 260, unit: 'mmHg' },
      { min: 30, max: 160, unit: 'mmHg' },
      { min: 30, max: 220, unit: 'bpm' },
    ]);
  });
});

describe('a symptom', () => {
  test.each([
    [{ severity: 0 }, undefined],
    [{ severity: 10 }, undefined],
    [{ at: local('01-04 07:05') }, undefined],
    [{ severity: 11 }, 'severity'],
    [{ severity: 2.5 }, 'severity'],
    [{ name: '  ' }, 'name'],
    [{ at: local('01-04 07:06') }, 'at'],
  ])('with %j has a problem at %s', (fields, field) => {
    const outcome = new World().attempt(saveSymptom(null, symptom(fields)));
    expect(outcome).toMatchObject(field ? { ok: false, field } : { ok: true });
  });

  test('keeps its time through an edit, and comes back after a delete', () => {
    const world = new World();
    const { id } = world.run(saveSymptom(null, symptom()));
    const [{ at }] = world.records.symptoms;
    world.at('01-06 09:00').run(saveSymptom(id, symptom({ severity: 5 })));
    const { undo } = world.run(deleteEntry('symptoms', id));
    expect(world.refusal(saveSymptom(id, symptom()))).toBe('notFound');
    world.run(undo);
    const updatedAt = local('01-06 09:00').toISOString();
    expect(world.records.symptoms).toMatchObject([{ id, at, severity: 5, updatedAt }]);
  });

  test('is suggested once, most recent first, as last spelled', () => {
    const world = new World();
    for (const name of ['nausea', 'Headache', ' Nausea ']) {
      world.run(saveSymptom(null, symptom({ name })));
    }
    expect(symptomNames(world.records.symptoms)).toEqual(['Nausea', 'Headache']);
  });
});
