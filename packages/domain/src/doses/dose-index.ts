import type { Edits } from '../change';
import { isScheduled, type DoseEntry, type ScheduledDose } from '../model/dose';
import { byEntryTime, compareText, groupBy, insertSorted, withoutIds, type Order } from '../sorted';

/** One treatment's doses, in the orders that the rules search. */
export interface TreatmentDoses {
  byTime: readonly DoseEntry[];
  byOccurrence: readonly ScheduledDose[];
  /** Those recorded before their day, which an edit can move to another. */
  recordedEarly: readonly ScheduledDose[];
}

type DoseIndex = ReadonlyMap<string, TreatmentDoses>;

const NO_DOSES: TreatmentDoses = { byTime: [], byOccurrence: [], recordedEarly: [] };
const indexes = new WeakMap<readonly DoseEntry[], DoseIndex>();

// Fully ordered, so that a restart resolves moved doses exactly as before.
const byOccurrence: Order<ScheduledDose> = (a, b) =>
  compareText(a.occurrence.date, b.occurrence.date) ||
  compareText(a.createdAt, b.createdAt) ||
  compareText(a.id, b.id);

const isEarly = ({ occurrence }: ScheduledDose) => occurrence.recordedOn < occurrence.date;

const byTreatment = (doses: readonly DoseEntry[]) => groupBy(doses, (dose) => dose.treatmentId);

function buildIndex(doses: readonly DoseEntry[]): DoseIndex {
  const index = new Map<string, TreatmentDoses>();
  for (const [treatmentId, byTime] of byTreatment(doses)) {
    const scheduled = byTime.filter(isScheduled).sort(byOccurrence);
    index.set(treatmentId, {
      byTime,
      byOccurrence: scheduled,
      recordedEarly: scheduled.filter(isEarly),
    });
  }
  indexes.set(doses, index);
  return index;
}

export const dosesOf = (doses: readonly DoseEntry[], treatmentId: string): TreatmentDoses =>
  (indexes.get(doses) ?? buildIndex(doses)).get(treatmentId) ?? NO_DOSES;

/** Derives the next list's index from the last, so that a save does not walk the whole history. */
export function carryDoseIndex(
  before: readonly DoseEntry[],
  after: readonly DoseEntry[],
  { add = [], replace = [], remove = [] }: Edits<DoseEntry>,
) {
  const previous = indexes.get(before);
  if (!previous) return;

  const index = new Map(previous);
  const leaving = [...replace, ...remove];
  for (const [treatmentId, own] of previous) {
    const byTime = withoutIds(own.byTime, leaving);
    if (byTime.length === own.byTime.length) continue;
    index.set(treatmentId, {
      byTime,
      byOccurrence: withoutIds(own.byOccurrence, leaving),
      recordedEarly: withoutIds(own.recordedEarly, leaving),
    });
  }
  for (const [treatmentId, arriving] of byTreatment([...replace, ...add])) {
    const own = index.get(treatmentId) ?? NO_DOSES;
    const scheduled = arriving.filter(isScheduled);
    index.set(treatmentId, {
      byTime: insertSorted(own.byTime, arriving, byEntryTime),
      byOccurrence: insertSorted(own.byOccurrence, scheduled, byOccurrence),
      recordedEarly: insertSorted(own.recordedEarly, scheduled.filter(isEarly), byOccurrence),
    });
  }
  indexes.set(after, index);
}
