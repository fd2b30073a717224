import * as fc from 'fast-check';

import {
  changeSettings,
  saveMetric,
  saveSymptom,
  dateOf,
  displayUnit,
  summarise,
  trendOf,
  trendShortfall,
} from './support/domain';
import { NO_READING } from './support/drafts';
import { local, World } from './support/world';
import { inEveryZone } from './support/zones';

const log = (world: World, moment: string, reading: object) =>
  world.at(moment).run(saveMetric(null, { ...NO_READING, ...reading })).id;
const trend = (world: World, subject, days = 7) =>
  trendOf(world.records, subject, days, dateOf(world.now));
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
      scale: { min: 0, max: Infinity },
      entryCount: 1,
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

const summaryOf = (values: number[]) => summarise(values.map((value) => ({ time: 0, value })));

test('the average and the change are as exact as the values', () => {
  expect(summaryOf([7.75, 7.75])).toMatchObject({ max: 7.75, average: 7.75 });
  expect(summaryOf([14.125, 14.25])).toMatchObject({ average: 14.188, change: 0.125 });
  expect(summaryOf([1, 1, 2])).toMatchObject({ average: 1.3 });
});

const typedValue = fc
  .tuple(fc.integer({ min: 0, max: 1_000_000 }), fc.integer({ min: 0, max: 5 }))
  .map(([digits, decimals]) => Number(`${digits}e-${decimals}`))
  .filter((value) => value <= 10_000);

test('the average never lies outside the values', () => {
  const closeValues = fc
    .tuple(typedValue, typedValue)
    .chain((pair) => fc.array(fc.constantFrom(...pair), { minLength: 2 }));
  const between = fc.property(closeValues, (values) => {
    const { min, average, max } = summaryOf(values);
    return min <= average && average <= max;
  });
  fc.assert(between, { seed: 1 });
});

test.each(['metric', 'imperial'])('a value typed in %s units reads back as typed', (system) => {
  const readsBack = fc.property(
    fc.constantFrom('kg', 'cm', 'mL', 'h'),
    typedValue,
    (unit, typed) => {
      const { toShown, toStored } = displayUnit(unit, system);
      return toShown(toStored(typed)) === typed;
    },
  );
  fc.assert(readsBack, { seed: 1, examples: [['cm', 14.125]] });
});

test('a value typed in the other units is shown with two decimals', () => {
  expect(displayUnit('kg', 'imperial').toShown(80)).toBe(176.37);
  expect(displayUnit('kg', 'metric').toShown(200 * 0.45359237)).toBe(90.72);
});

test('entries that make no trend give their reason', () => {
  const world = new World();
  const shortfall = (metric, days) =>
    trendShortfall(world.records, { metric }, trend(world, { metric }, days));
  log(world, '01-04 08:00', { type: 'weight', value: 90 });
  log(world, '01-05 08:00', { type: 'weight', value: 89 });
  log(world, '01-20 08:00', { type: 'hydration', value: 250 });
  log(world, '01-20 09:00', { type: 'hydration', value: 250 });
  expect(shortfall('weight', 7)).toEqual({ outsideRange: 2, onOneDay: false });
  expect(shortfall('weight', 30)).toBeNull();
  expect(shortfall('hydration', 7)).toEqual({ outsideRange: 0, onOneDay: true });
  expect(shortfall('waist', 7)).toEqual({ outsideRange: 0, onOneDay: false });
});
