import * as fc from 'fast-check';

import { amountSchema, parseTypedNumber, typedNumberSchema, writeNumber } from './support/domain';

const ambiguous = (decimal: string, thousands: string) => ({
  code: 'ambiguousNumber',
  values: { decimal, thousands },
});

test.each([
  ['0,25', 0.25, 0.25],
  ['2.5', 2.5, 2.5],
  ['.5', 0.5, 0.5],
  ['0,125', 0.125, 0.125],
  [' 7 ', 7, 7],
  ['1000,125', 1000.125, 1000.125],
  ['1,000', ambiguous('1', '1000'), ambiguous('1', '1000')],
  ['5.000', ambiguous('5', '5000'), ambiguous('5', '5000')],
  ['2,500', ambiguous('2.5', '2500'), 2.5],
  ['1.125', 1.125, ambiguous('1,125', '1125')],
])('"%s" is %j where a point is used and %j where a comma is', (typed, point, comma) => {
  expect([parseTypedNumber(typed, '.'), parseTypedNumber(typed, ',')]).toEqual([point, comma]);
});

describe.each(['.', ','] as const)('where "%s" is the mark', (mark) => {
  test.each([
    '1.234,5',
    '1e3',
    '5mg',
    '-1',
    '+1',
    '.',
    '1 000',
    '0x10',
    'Infinity',
    '9'.repeat(400),
  ])('malformed number %# is refused', (typed) =>
    expect(parseTypedNumber(typed, mark)).toEqual({ code: 'notANumber' }),
  );

  test('a blank is missing, not zero', () => {
    expect(parseTypedNumber('  ', mark)).toEqual({ code: 'required' });
  });

  test('a written number has no grouping, exponent or binary noise', () => {
    const written = [1234567.5, 1e-7, 0.1 + 0.2].map((value) => writeNumber(value, mark));
    expect(written).toEqual([`1234567${mark}5`, `0${mark}0000001`, `0${mark}3`]);
  });

  test('a written number parses back', () => {
    const decimal = fc.tuple(fc.maxSafeNat(), fc.integer({ min: 1, max: 15 }), fc.nat(9));
    const property = fc.property(decimal, ([digits, length, decimals]) => {
      const value = Number(`${String(digits).slice(0, length)}e-${decimals}`);
      expect(parseTypedNumber(writeNumber(value, mark), mark)).toBe(value);
    });
    fc.assert(property, { seed: 1, numRuns: 1000 });
  });

  test("a field applies the parser and then the number's own rules", () => {
    const field = typedNumberSchema(mark).pipe(amountSchema);
    const results = ['0,25', '0', '1,000'].map((typed) => field.safeParse(typed).data);
    expect(results).toEqual([0.25, undefined, undefined]);
  });
});
