import { dateOf, instantOf, noonOf, shiftDate } from '../calendar';
import { displayUnit, type ShownUnit } from '../journal/metric-units';
import { storedUnitOf, type MetricType } from '../model/metric';
import type { Records } from '../model/records';
import { foldName } from '../names';
import { entriesFrom, groupBy } from '../sorted';
import { roundTo, sum } from '../units';
import { rangeStart } from './adherence';

export const TREND_RANGES = [7, 30, 90, 365] as const;

export type TrendSubject = { metric: MetricType } | { symptom: string };

export interface TrendPoint {
  time: number;
  value: number;
}

export interface TrendLine {
  name: 'value' | 'systolic' | 'diastolic';
  points: TrendPoint[];
}

export interface Trend {
  /** The time axis: the whole range, however few the points. */
  from: number;
  to: number;
  unit: ShownUnit | 'severity';
  lines: TrendLine[];
}

function pointsOf<Entry extends { at: string }>(
  entries: Entry[],
  read: (e: Entry) => number | null,
) {
  return entries.map((entry) => ({ time: Date.parse(entry.at), value: read(entry) ?? 0 }));
}

const totalPerDay = (points: TrendPoint[]) =>
  [...groupBy(points, ({ time }) => dateOf(new Date(time)))].map(([date, day]) => ({
    time: noonOf(date).getTime(),
    value: sum(day.map(({ value }) => value)),
  }));

/** A metric or symptom over the last `days` days, in the user's units. */
export function trendOf(records: Records, subject: TrendSubject, days: number, now: Date): Trend {
  const from = instantOf(rangeStart(days, now), '00:00');
  const to = instantOf(shiftDate(dateOf(now), 1), '00:00');
  const axis = { from: from.getTime(), to: to.getTime() };

  if ('symptom' in subject) {
    const name = foldName(subject.symptom);
    const entries = entriesFrom(records.symptoms, from, to).filter(
      (e) => foldName(e.name) === name,
    );
    const points = pointsOf(entries, ({ severity }) => severity);
    return { ...axis, unit: 'severity', lines: [{ name: 'value', points }] };
  }

  const entries = entriesFrom(records.metrics, from, to).filter((e) => e.type === subject.metric);
  const { unit, toShown } = displayUnit(storedUnitOf(subject.metric), records.settings.unitSystem);
  const names =
    subject.metric === 'bloodPressure'
      ? (['systolic', 'diastolic'] as const)
      : (['value'] as const);
  const lines = names.map((name) => {
    const stored = pointsOf(entries, (entry) => entry[name]);
    const points = subject.metric === 'hydration' ? totalPerDay(stored) : stored;
    return { name, points: points.map(({ time, value }) => ({ time, value: toShown(value) })) };
  });
  return { ...axis, unit, lines };
}

/** Null with fewer than two points, which make no trend. */
export function summarise(points: readonly TrendPoint[]) {
  const values = points.map(({ value }) => value);
  const [first, last] = [values[0], values.at(-1)];
  if (values.length < 2 || first === undefined || last === undefined) return null;
  return {
    min: values.reduce((a, b) => Math.min(a, b)),
    max: values.reduce((a, b) => Math.max(a, b)),
    average: roundTo(sum(values) / values.length, 1),
    change: roundTo(last - first, 2),
  };
}
