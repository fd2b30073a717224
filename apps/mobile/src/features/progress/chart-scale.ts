import { exact, roundTo, type Trend } from '@treatment-log/domain';

const STEPS = [1, 2, 5, 10];
const INTERVALS = 3;

/**
 * Round values, lowest first, that enclose every point and stay within the unit's scale. A flat
 * line gets room on each side.
 */
export function valueTicks({ lines, scale }: Pick<Trend, 'lines' | 'scale'>): number[] {
  const values = lines.flatMap(({ points }) => points.map(({ value }) => value));
  const min = values.reduce((a, b) => Math.min(a, b));
  const max = values.reduce((a, b) => Math.max(a, b));
  const [low, high] =
    min === max ? [Math.max(scale.min, min - 1), Math.min(scale.max, max + 1)] : [min, max];

  const rough = (high - low) / INTERVALS;
  const magnitude = 10 ** Math.floor(Math.log10(rough));
  const fitting = magnitude * (STEPS.find((step) => step * magnitude >= rough) ?? 1);
  const step = values.every(Number.isInteger) ? Math.max(1, fitting) : fitting;
  const first = Math.floor(exact((low - scale.min) / step));
  const length = Math.ceil(exact((high - scale.min) / step)) - first + 1;
  return Array.from({ length }, (_, index) =>
    Math.min(scale.max, exact(scale.min + (first + index) * step)),
  );
}

/** Maps one interval onto another. */
export const linearScale =
  ([from, to]: [number, number], [start, end]: [number, number]) =>
  (value: number) =>
    roundTo(start + ((value - from) / (to - from)) * (end - start), 1);
