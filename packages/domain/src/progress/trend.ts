import { dateOf, instantOf, noonOf, shiftDate, type LocalDate } from '../calendar';
import { displayUnit, type ShownUnit } from '../journal/metric-units';
import { METRIC_RANGES, storedUnitOf, type MetricType } from '../model/metric';
import type { Records } from '../model/records';
import { SEVERITY_RANGE } from '../model/symptom';
import { foldName } from '../names';
import { entriesFrom, groupBy } from '../sorted';
import { exact, roundTo, sum } from '../units';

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
  /** The ends of the unit's scale, past which no value can lie. */
  scale: { min: number; max: number };
  lines: TrendLine[];
  /** The entries behind the points. Hydration makes one point of a day's entries. */
  entryCount: number;
}

const OPEN_SCALE = { min: 0, max: Infinity };
const CLOSED_SCALES: Partial<Record<Trend['unit'], Trend['scale']>> = {
  severity: SEVERITY_RANGE,
  score: METRIC_RANGES.mood,
  h: METRIC_RANGES.sleep,
};

const isSymptom = (name: string) => (entry: { name: string }) =>
  foldName(entry.name) === foldName(name);
const isMetric = (type: MetricType) => (entry: { type: MetricType }) => entry.type === type;

/** The one picked, unless it is a symptom whose entries have gone. Else the latest metric or symptom. */
export function subjectToShow(
  { metrics, symptoms }: Records,
  picked: TrendSubject | null,
): TrendSubject {
  if (picked && ('metric' in picked || symptoms.findLast(isSymptom(picked.symptom)))) return picked;
  const [metric, symptom] = [metrics.at(-1), symptoms.at(-1)];
  return symptom && !metric ? { symptom: symptom.name } : { metric: metric?.type ?? 'weight' };
}

const pointAt = ({ at }: { at: string }, value: number | null) => ({
  time: Date.parse(at),
  value: value ?? 0,
});

const totalPerDay = (points: TrendPoint[]) =>
  [...groupBy(points, ({ time }) => dateOf(new Date(time)))].map(([date, day]) => ({
    time: noonOf(date).getTime(),
    value: sum(day.map(({ value }) => value)),
  }));

function symptomLines({ symptoms }: Records, name: string, from: Date, to: Date) {
  const entries = entriesFrom(symptoms, from, to).filter(isSymptom(name));
  const points = entries.map((entry) => pointAt(entry, entry.severity));
  const lines: TrendLine[] = [{ name: 'value', points }];
  return { unit: 'severity' as const, lines, entryCount: entries.length };
}

function metricLines({ metrics, settings }: Records, type: MetricType, from: Date, to: Date) {
  const entries = entriesFrom(metrics, from, to).filter(isMetric(type));
  const { unit, toShown } = displayUnit(storedUnitOf(type), settings.unitSystem);
  const names: TrendLine['name'][] =
    type === 'bloodPressure' ? ['systolic', 'diastolic'] : ['value'];
  const lines = names.map((name) => {
    const stored = entries.map((entry) => pointAt(entry, entry[name]));
    const points = type === 'hydration' ? totalPerDay(stored) : stored;
    return { name, points: points.map(({ time, value }) => ({ time, value: toShown(value) })) };
  });
  return { unit, lines, entryCount: entries.length };
}

/** A metric or symptom over the last `days` days, in the user's units. */
export function trendOf(
  records: Records,
  subject: TrendSubject,
  days: number,
  today: LocalDate,
): Trend {
  const from = instantOf(shiftDate(today, 1 - days), '00:00');
  const to = instantOf(shiftDate(today, 1), '00:00');
  const found =
    'symptom' in subject
      ? symptomLines(records, subject.symptom, from, to)
      : metricLines(records, subject.metric, from, to);
  const { min, max } = CLOSED_SCALES[found.unit] ?? OPEN_SCALE;
  return { ...found, from: from.getTime(), to: to.getTime(), scale: { min, max } };
}

/** Why entries that exist make no trend. Null when they do make one. */
export function trendShortfall(records: Records, subject: TrendSubject, trend: Trend) {
  if (trend.lines.some(({ points }) => points.length > 1)) return null;
  const ever =
    'symptom' in subject
      ? records.symptoms.filter(isSymptom(subject.symptom))
      : records.metrics.filter(isMetric(subject.metric));
  return { outsideRange: ever.length - trend.entryCount, onOneDay: trend.entryCount > 1 };
}

const decimalsOf = (value: number) => String(value).split('.')[1]?.length ?? 0;

/** Null with fewer than two points, which make no trend. */
export function summarise(points: readonly TrendPoint[]) {
  const values = points.map(({ value }) => value);
  const [first, last] = [values[0], values.at(-1)];
  if (values.length < 2 || first === undefined || last === undefined) return null;
  // Rounded more coarsely than the values, their average could fall outside them.
  const decimals = values.reduce((most, value) => Math.max(most, decimalsOf(value)), 1);
  return {
    min: values.reduce((a, b) => Math.min(a, b)),
    max: values.reduce((a, b) => Math.max(a, b)),
    average: roundTo(sum(values) / values.length, decimals),
    change: exact(last - first),
  };
}
