import { changeSettings, saveMetric, saveSymptom, summarise, trendOf } from '../src';
import { NO_READING } from './support/drafts';
import { local, World } from './support/world';
import { inEveryZone } from './support/zones';

const log = (world: World, moment: string, reading: object) =>
  world.at(moment).run(saveMetric(null, { ...NO_READING, ...reading })).id;
const trend = (world: World, subject, days = 7) => trendOf(world.records, subject, days, world.now);
const valuesOf = ({ lines }) => lines.map(({ points }) => points.map(({ value }) => value));

inEveryZone(() => {
  test('hydration is totalled per local day', () => {
    const world = new World();
    log(world, '01-04 00:00', { type: 'hydration', value: 250 });
    log(world, '01-04 23:59', { type: 'hydration', value: 500 });
    log(world, '01-05 00:00', { type: 'hydration', value: 300 });
    expect(valuesOf(trend(world, { metric: 'hydration' }))).toEqual([[750, 300]]);
  });

  test('7 days are today and the six before it', () => {
    const world = new World();
    log(world, '01-04 23:59', { type: 'weight', value: 91 });
    log(world, '01-05 00:00', { type: 'weight', value: 90 });
    log(world, '01-11 09:00', { type: 'waist', value: 80 });
    const from = local('01-05 00:00').getTime();
    expect(trend(world, { metric: 'weight' })).toEqual({
      from,
      to: local('01-12 00:00').getTime(),
      unit: 'kg',
      lines: [{ name: 'value', points: [{ time: from, value: 90 }] }],
    });
  });
});

test('editing 88 kg to 87 makes the change from 90 kg -3', () => {
  const world = new World();
  log(world, '01-04 08:00', { type: 'weight', value: 90 });
  const id = log(world, '01-05 08:00', { type: 'weight', value: 88 });
  world.run(saveMetric(id, { ...NO_READING, type: 'weight', value: 87 }));
  const [{ points }] = trend(world, { metric: 'weight' }).lines;
  expect(summarise(points)).toEqual({ min: 87, max: 90, average: 88.5, change: -3 });
});

test('values are in the chosen units', () => {
  const world = new World();
  world.run(changeSettings({ unitSystem: 'imperial' }));
  log(world, '01-04 08:00', { type: 'weight', value: 81.6466266 });
  const weight = trend(world, { metric: 'weight' });
  expect([weight.unit, valuesOf(weight)]).toEqual(['lb', [[180]]]);
});

test('blood pressure has two lines', () => {
  const world = new World();
  log(world, '01-04 08:00', { type: 'bloodPressure', systolic: 120, diastolic: 80 });
  log(world, '01-05 08:00', { type: 'bloodPressure', systolic: 130, diastolic: 85, pulse: 60 });
  const pressure = trend(world, { metric: 'bloodPressure' });
  expect(pressure.lines.map(({ name }) => name)).toEqual(['systolic', 'diastolic']);
  expect(valuesOf(pressure)).toEqual([
    [120, 130],
    [80, 85],
  ]);
});

test('symptom names match regardless of case and outer spaces', () => {
  const world = new World();
  ['Nausea', ' NAUSEA ', 'Headache', 'nausea'].forEach((name, severity) =>
    world.run(saveSymptom(null, { name, severity, notes: '' })),
  );
  expect(valuesOf(trend(world, { symptom: 'Nausea ' }))).toEqual([[0, 1, 3]]);
});

test('one point makes no trend, and equal points make a flat one', () => {
  const point = { time: 0, value: 5 };
  expect([summarise([]), summarise([point])]).toEqual([null, null]);
  expect(summarise([point, point])).toEqual({ min: 5, max: 5, average: 5, change: 0 });
});
