import { DAY_MS, type LocalDate } from '../calendar';
import { clockOf, futureProblem } from '../entry-time';
import type { DoseEntry } from '../model/dose';
import type { Records } from '../model/records';
import type { Treatment } from '../model/treatment';
import { foldName } from '../names';
import { compareText, entriesFrom, firstIndexWhere } from '../sorted';
import { convertDose, exact, type DoseAmount } from '../units';
import { dosesOf } from './dose-index';
import type { TreatmentHistory } from './history';

type Doses = Pick<Records, 'doses'>;

/** Oldest first. */
export const dosesOfTreatment = (records: Doses, treatmentId: string) =>
  dosesOf(records.doses, treatmentId).byTime;

/** One-off doses count too. */
export const lastTakenDose = (records: Doses, treatmentId: string, now?: Date) =>
  dosesOfTreatment(records, treatmentId).findLast(
    // One that was saved under a clock that was ahead says nothing of the present.
    ({ status, at }) => status === 'taken' && !(now && futureProblem(new Date(at), now)),
  );

/** Newest first. */
export const recentDoses = (records: Doses, treatmentId: string, count: number) =>
  dosesOfTreatment(records, treatmentId).slice(-count).reverse();

/** The entries whose own clock showed a date, wherever they were made. */
export function entriesOn(doses: readonly DoseEntry[], date: LocalDate) {
  const midnight = Date.parse(date);
  const nearby = entriesFrom(doses, new Date(midnight - DAY_MS), new Date(midnight + 2 * DAY_MS));
  return nearby.filter((dose) => clockOf(dose).date === date);
}

/**
 * Whether a dose that is not one of a day's own was taken on it. The latest one before it counts
 * too if it was entered on that day, so that correcting its time asks for no second dose.
 */
export function wasTakenOffSchedule({ doses: { byTime } }: TreatmentHistory, date: LocalDate) {
  const end = new Date(Date.parse(date) + 2 * DAY_MS).toISOString();
  for (let index = firstIndexWhere(byTime, ({ at }) => at >= end) - 1; index >= 0; index--) {
    const dose = byTime[index];
    if (dose?.status !== 'taken' || dose.occurrence?.date === date) continue;
    const takenOn = clockOf(dose).date;
    if (takenOn > date) continue;
    return takenOn === date || clockOf({ ...dose, at: dose.createdAt }).date === date;
  }
  return false;
}

/** What was taken in the last 24 hours: one total for each kind of unit that was used. */
export function totalsOfLastDay(records: Doses, treatmentId: string, now: Date): DoseAmount[] {
  const doses = dosesOfTreatment(records, treatmentId);
  const since = new Date(now.getTime() - DAY_MS).toISOString();
  const totals: DoseAmount[] = [];
  for (const dose of doses.slice(firstIndexWhere(doses, ({ at }) => at > since))) {
    if (dose.status !== 'taken' || futureProblem(new Date(dose.at), now)) continue;
    const inUnitOf = ({ unit }: DoseAmount) => convertDose(dose.amount, dose.unit, unit);
    const total = totals.find((one) => inUnitOf(one) !== null);
    if (total) total.amount = exact(total.amount + (inUnitOf(total) ?? 0));
    else totals.push({ amount: dose.amount, unit: dose.unit });
  }
  return totals;
}

/** Far more than a rotation of sites, yet the same work after ten years as after one. */
const SITE_MEMORY = 200;

/** The sites used, most recent first. The body is shared, so all treatments of a form count. */
export function sitesLastUsed(
  records: Pick<Records, 'doses' | 'treatments'>,
  form: Treatment['form'],
) {
  const uses = records.treatments
    .filter((treatment) => treatment.form === form)
    .flatMap(({ id }) => recentDoses(records, id, SITE_MEMORY))
    .flatMap(({ site, at, status }) => (site && status === 'taken' ? [{ site, at }] : []))
    .sort((a, b) => compareText(b.at, a.at));
  const spellings = new Set<string>();
  const names = new Set<string>();
  const isNew = (seen: Set<string>, text: string) => seen.size < seen.add(text).size;
  return uses.filter(({ site }) => isNew(spellings, site) && isNew(names, foldName(site)));
}
