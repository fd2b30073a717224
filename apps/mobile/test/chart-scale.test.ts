import { EMPTY_RECORDS, trendOf } from '@treatment-log/domain';
import * as fc from 'fast-check';

import { valueTicks } from '@/features/progress/chart-scale';

function ticksFor(subject, values: number[]) {
  const { scale } = trendOf(EMPTY_RECORDS, subject, 7, '2027-01-04');
  const points = values.map((value) => ({ time: 0, value }));
  return valueTicks({ scale, lines: [{ name: 'value', points }] });
}

it('counts a rating from its lowest value', () => {
  expect(ticksFor({ metric: 'mood' }, [1, 5])).toEqual([1, 3, 5]);
  expect(ticksFor({ symptom: 'Nausea' }, [10, 10])).toEqual([9, 10]);
});

it.each([
  [{ symptom: 'Nausea' }, 0, 10, 1],
  [{ metric: 'energy' }, 1, 5, 1],
  [{ metric: 'sleep' }, 0, 24, 4],
  [{ metric: 'sleep' }, 0, 24, 1000],
])('the axis of %j encloses the values, from %d to %d at most', (subject, min, max, parts) => {
  const value = fc.integer({ min: min * parts, max: max * parts }).map((count) => count / parts);
  const encloses = fc.property(value, value, (a, b) => {
    const ticks = ticksFor(subject, [a, b]);
    const inOrder = [min, ticks[0], Math.min(a, b), Math.max(a, b), ticks.at(-1), max];
    expect(inOrder).toEqual([...inOrder].sort((x, y) => x - y));
    expect(new Set(ticks).size).toBe(Math.max(2, ticks.length));
  });
  fc.assert(encloses, { seed: 1, numRuns: 300 });
});
