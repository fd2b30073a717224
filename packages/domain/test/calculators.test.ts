import {
  bodyMassIndex,
  concentrationOf,
  convertUnit,
  heightOf,
  parseBodySize,
  parseCalculatorInput,
  parseFeet,
  parseInches,
  roundResult,
  volumeFor,
  wholeDays,
} from './support/domain';

const vial = { amount: 10, unit: 'mg' } as const;

test.each([
  [2.5, 'mg', 0.5, 50],
  [250, 'mcg', 0.05, 5],
  [0.001, 'mcg', 0.0000002, 0.00002],
] as const)('10 mg in 2 mL with %d %s gives %d mL and %d units', (amount, unit, ml, units) => {
  const result = volumeFor({ amount, unit }, vial, 2)!;
  expect([result.ml, result.syringeUnits].map(roundResult)).toEqual([ml, units]);
});

test('IU never converts to a mass', () => {
  expect(volumeFor({ amount: 250, unit: 'IU' }, vial, 2)).toBeNull();
  expect(volumeFor({ amount: 250, unit: 'IU' }, { amount: 5000, unit: 'IU' }, 2)?.ml).toBe(0.1);
});

test('concentration, body mass index and days left follow their formulas', () => {
  expect(concentrationOf(10, 2)).toBe(5);
  expect(roundResult(bodyMassIndex(81, 180))).toBe(25);
  expect([wholeDays(0.3, 0.1), wholeDays(10, 3)]).toEqual([3, 3]);
});

test.each([
  ['dose', 0.25, 250],
  ['mass', 81.6466, 180],
  ['length', 2.54, 1],
  ['volume', 236.588, 8],
] as const)('%s converts between %d and %d', (pair, base, other) => {
  expect(roundResult(convertUnit(other, pair, 'base'))).toBe(base);
  expect(convertUnit(base, pair, 'other')).toBeCloseTo(other, 3);
});

test.each([
  ['', 'aboveZero'],
  ['0', 'aboveZero'],
  ['0,0', 'aboveZero'],
  ['abc', 'notANumber'],
  ['1,000', 'ambiguousNumber'],
  ['99999999999', 'outOfRange'],
])('"%s" is refused as %s', (typed, code) => {
  expect(parseCalculatorInput(typed, '.')).toMatchObject({ code });
});

test.each([
  [250, 'mg', 5, 2, true, true],
  [250, 'mcg', 5, 2, false, false],
  [2.5, 'mg', 5, 2, false, false],
  [5, 'mg', 5, 2, false, true],
  [6, 'mg', 5, 0.5, true, false],
  [700, 'mcg', 0.7, 0.3, false, false],
] as const)(
  '%d %s from %d mg in %d mL is over the vial: %s, and over the syringe: %s',
  (amount, unit, inVial, ml, overVial, overSyringe) => {
    const result = volumeFor({ amount, unit }, { amount: inVial, unit: 'mg' }, ml);
    expect(result).toMatchObject({ overVial, overSyringe });
  },
);

test.each([
  ['1,75', parseBodySize('height', 'metric'), { values: { min: 10, max: 300, unit: 'cm' } }],
  ['401', parseBodySize('weight', 'metric'), { values: { min: 20, max: 400, unit: 'kg' } }],
  ['44', parseBodySize('weight', 'imperial'), { values: { min: 44.1, max: 881.8, unit: 'lb' } }],
  ['0', parseBodySize('weight', 'metric'), { code: 'aboveZero' }],
  ['5.10', parseFeet, { code: 'notWhole' }],
  ['70', parseFeet, { code: 'outOfRange' }],
  ['12', parseInches, { code: 'outOfRange' }],
  ['ten', parseInches, { code: 'notANumber' }],
])('"%s" is refused as a body size', (typed, parse, problem) => {
  expect(parse(typed, '.')).toMatchObject(problem);
});

test('body sizes are read into kg and cm', () => {
  expect(parseBodySize('weight', 'imperial')('180', '.')).toBeCloseTo(81.6466, 4);
  expect(heightOf(parseFeet('5', '.'), parseInches('10', '.'))).toBeCloseTo(177.8, 9);
  expect(heightOf(parseFeet('6', '.'), parseInches('', '.'))).toBeCloseTo(182.88, 9);
});
