import {
  bodyMassIndex,
  concentrationOf,
  convertUnit,
  parseCalculatorInput,
  roundResult,
  volumeFor,
  wholeDays,
} from '../src';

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
