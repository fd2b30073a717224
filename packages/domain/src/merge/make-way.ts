// One device can move a dose to an occurrence that another recorded with a second dose. Two entries
// for one occurrence would become one, so the moved dose makes way.
import { changedAt, namesAsApart } from '../edit-log';
import { clockOf } from '../entry-time';
import { isScheduled, type DoseEntry, type ScheduledDose } from '../model/dose';
import { recordedKeyOf } from '../patterns/slots';
import { groupBy } from '../sorted';
import { copiesOf, shownAs } from './copies';

const AS_ONE_OFF = { oneOff: true, scheduleId: null, scheduledFor: null, occurrence: null };

const wasMoved = (dose: DoseEntry) => changedAt(dose, (field) => field === 'occurrence') !== '';

/** When the app moves a dose to keep its cover, it leaves `scheduledFor` alone. */
const wasMovedByUser = (dose: DoseEntry) =>
  changedAt(dose, (field) => field === 'scheduledFor') !== '';

const isAnotherThan = (moved: DoseEntry) => (dose: DoseEntry) =>
  !wasMoved(dose) && (namesAsApart(dose, moved) || clockOf(dose).date !== clockOf(moved).date);

export function makingWay(doses: readonly DoseEntry[]): readonly DoseEntry[] {
  if (!doses.some(wasMoved)) return doses;
  const holders = groupBy(doses.filter(isScheduled), recordedKeyOf);
  return doses.map((dose) => {
    const rivalsOf = (copy: ScheduledDose) =>
      (holders.get(recordedKeyOf(copy)) ?? []).filter((holder) => holder !== dose);
    if (!isScheduled(dose) || !wasMoved(dose) || rivalsOf(dose).length === 0) return dose;
    if (!wasMovedByUser(dose)) {
      return rivalsOf(dose).some(isAnotherThan(dose)) ? shownAs<DoseEntry>(dose, AS_ONE_OFF) : dose;
    }
    const free = copiesOf<DoseEntry>(dose)
      .filter(isScheduled)
      .find((copy) => wasMovedByUser(copy) && rivalsOf(copy).length === 0);
    if (!free) return dose;
    const { scheduleId, scheduledFor, occurrence } = free;
    return shownAs(dose, { scheduleId, scheduledFor, occurrence });
  });
}
