import { MINUTE_MS } from '../calendar';
import type { Edits } from '../change';
import { editSorted, storedOf } from '../edit-sorted';
import { isScheduled, type DoseEntry, type ScheduledDose } from '../model/dose';
import { byEntryTime, compareText, groupBy, withoutIds, type Order } from '../sorted';

/** One treatment's doses, in the orders that the rules search. */
export interface TreatmentDoses {
  byTime: readonly DoseEntry[];
  byOccurrence: readonly ScheduledDose[];
  /** Those taken before their day, which an edit can move to another. */
  takenEarly: readonly ScheduledDose[];
}

type DoseIndex = ReadonlyMap<string, TreatmentDoses>;

const NO_DOSES: TreatmentDoses = { byTime: [], byOccurrence: [], takenEarly: [] };
const indexes = new WeakMap<readonly DoseEntry[], DoseIndex>();

// Fully ordered, so that a restart resolves moved doses exactly as before.
const byOccurrence: Order<ScheduledDose> = (a, b) =>
  compareText(a.occurrence.date, b.occurrence.date) ||
  compareText(a.createdAt, b.createdAt) ||
  compareText(a.id, b.id);

/** Only an instant this early on the UTC calendar can lie on an earlier day somewhere. */
const couldBeEarly = ({ at, occurrence }: ScheduledDose) => at < `${occurrence.date}T12`;

const isEarly = (dose: ScheduledDose) =>
  dose.status === 'taken' && couldBeEarly(dose) && isBeforeItsDay(dose);

function isBeforeItsDay({ at, utcOffset, occurrence: { date, recordedOn } }: ScheduledDose) {
  if (utcOffset === undefined) return recordedOn < date;
  return Date.parse(at) + utcOffset * MINUTE_MS < Date.parse(date);
}

const byTreatment = (doses: readonly DoseEntry[]) => groupBy(doses, (dose) => dose.treatmentId);

function listsOf(byTime: readonly DoseEntry[]): TreatmentDoses {
  const scheduled = byTime.filter(isScheduled).sort(byOccurrence);
  return { byTime, byOccurrence: scheduled, takenEarly: scheduled.filter(isEarly) };
}

function buildIndex(doses: readonly DoseEntry[]): DoseIndex {
  const index = new Map<string, TreatmentDoses>();
  for (const [treatmentId, own] of byTreatment(doses)) index.set(treatmentId, listsOf(own));
  indexes.set(doses, index);
  return index;
}

export const dosesOf = (doses: readonly DoseEntry[], treatmentId: string): TreatmentDoses =>
  (indexes.get(doses) ?? buildIndex(doses)).get(treatmentId) ?? NO_DOSES;

/** A dose that stays in a list is replaced there, so that it keeps its place among its equals. */
function editsBetween<Dose extends DoseEntry>(gone: readonly Dose[], come: readonly Dose[]) {
  const add = withoutIds(come, gone);
  return { add, replace: withoutIds(come, add), remove: withoutIds(gone, come) };
}

/** Derives the next list's index from the last, so that a save does not walk the whole history. */
export function carryDoseIndex(
  before: readonly DoseEntry[],
  after: readonly DoseEntry[],
  { add = [], replace = [], remove = [] }: Edits<DoseEntry>,
) {
  const previous = indexes.get(before);
  // After a change to most of the list, as by an import, building it anew is quicker.
  if (!previous || add.length > Math.max(1000, after.length / 2)) return;

  const index = new Map(previous);
  const leaving = byTreatment(storedOf(before, [...replace, ...remove]));
  const arriving = byTreatment([...replace, ...add]);
  for (const treatmentId of new Set([...leaving.keys(), ...arriving.keys()])) {
    const own = index.get(treatmentId) ?? NO_DOSES;
    const gone = listsOf(leaving.get(treatmentId) ?? []);
    const come = listsOf(arriving.get(treatmentId) ?? []);
    index.set(treatmentId, {
      byTime: editSorted(own.byTime, editsBetween(gone.byTime, come.byTime), byEntryTime),
      byOccurrence: editSorted(
        own.byOccurrence,
        editsBetween(gone.byOccurrence, come.byOccurrence),
        byOccurrence,
      ),
      takenEarly: editSorted(
        own.takenEarly,
        editsBetween(gone.takenEarly, come.takenEarly),
        byOccurrence,
      ),
    });
  }
  indexes.set(after, index);
}
