import type { LocalDate } from '../calendar';
import { dosesOf, type TreatmentDoses } from './dose-index';
import type { Records } from '../model/records';
import type { Schedule } from '../model/schedule';
import type { Treatment } from '../model/treatment';
import { firstIndexWhere } from '../sorted';

/** Everything that decides one treatment's occurrences. */
export interface TreatmentHistory {
  treatment: Treatment;
  schedules: readonly Schedule[];
  doses: TreatmentDoses;
}

interface Known {
  from: Records['schedules'];
  schedules: readonly Schedule[];
  /** An open sheet still reads the doses from before its save. */
  byDoses: WeakMap<TreatmentDoses, TreatmentHistory>;
}
const latest = new WeakMap<Treatment, Known>();

/** The same object for as long as its parts are unchanged, so results can be cached against it. */
export function historyOf(
  records: Pick<Records, 'schedules' | 'doses'>,
  treatment: Treatment,
): TreatmentHistory {
  let known = latest.get(treatment);
  if (known?.from !== records.schedules) {
    const schedules = records.schedules.filter((one) => one.treatmentId === treatment.id);
    latest.set(treatment, (known = { from: records.schedules, schedules, byDoses: new WeakMap() }));
  }
  const doses = dosesOf(records.doses, treatment.id);
  const history = known.byDoses.get(doses) ?? { treatment, schedules: known.schedules, doses };
  known.byDoses.set(doses, history);
  return history;
}

export const historiesOf = (records: Records) =>
  records.treatments.map((treatment) => historyOf(records, treatment));

export function dosesRecordedFor(
  { doses: { byOccurrence } }: Pick<TreatmentHistory, 'doses'>,
  date: LocalDate,
) {
  if (date > (byOccurrence.at(-1)?.occurrence.date ?? '')) return [];
  return byOccurrence.slice(
    firstIndexWhere(byOccurrence, (dose) => dose.occurrence.date >= date),
    firstIndexWhere(byOccurrence, (dose) => dose.occurrence.date > date),
  );
}

/** Remembers a result for each history and key. A history never changes, so none goes stale. */
export function perHistory<Key, Result>(compute: (history: TreatmentHistory, key: Key) => Result) {
  const caches = new WeakMap<TreatmentHistory, Map<Key, Result>>();
  return (history: TreatmentHistory, key: Key): Result => {
    let cache = caches.get(history);
    if (!cache) caches.set(history, (cache = new Map()));
    let result = cache.get(key);
    if (result === undefined) cache.set(key, (result = compute(history, key)));
    return result;
  };
}
