import { applyChange } from '../apply-change';
import { edited, followedBy, type Change, type Context } from '../change';
import { historyOf, type TreatmentHistory } from '../history/history';
import { isScheduled, type ScheduledDose } from '../model/dose';
import { findById, type Records } from '../model/records';
import { recordedKeyOf, type Slot } from '../patterns/slots';
import { groupBy } from '../sorted';
import { coverOn, describeDay, slotCoveredBy } from './cover';
import { earlyCover } from './early-cover';
import { coverSameDay } from './same-day-cover';

/** The slots that doses cover in place of their own, by dose id: on these doses' days, and early. */
function borrowedSlots(history: TreatmentHistory, doses: readonly ScheduledDose[]) {
  const slots = new Map<string, Slot>(earlyCover(history).slotByDoseId);
  for (const { occurrence } of doses) {
    for (const slot of coverSameDay(history, occurrence.date).slots) {
      if (slot.dose && recordedKeyOf(slot.dose) !== slot.key) slots.set(slot.dose.id, slot);
    }
  }
  return slots;
}

/** The dose as if it had been recorded for a slot. */
export const tiedTo = (history: TreatmentHistory, dose: ScheduledDose, slot: Slot) => ({
  ...dose,
  scheduleId: slot.scheduleId,
  occurrence: describeDay(history, slot, dose.occurrence.recordedOn),
});

/**
 * Cover is worked out on reading, so changing one dose could let others slide to new slots, and
 * reopen a slot that was done. If a change would do that, the doses are tied to where they are.
 */
export function keepingPlaces(before: Records, change: Change, context: Context): Change {
  const { add = [], replace = [], remove = [] } = change.doses ?? {};
  const changed = [...add, ...replace, ...remove].filter(isScheduled);
  const ties: ScheduledDose[] = [];
  let after: Records | undefined;

  for (const [treatmentId, doses] of groupBy(changed, (dose) => dose.treatmentId)) {
    const treatment = findById(before.treatments, treatmentId);
    if (!treatment) continue;
    const was = historyOf(before, treatment);
    const borrowed = borrowedSlots(was, doses);
    if (borrowed.size === 0) continue;

    const is = historyOf((after ??= applyChange(before, change)), treatment);
    const staying = is.doses.byOccurrence.flatMap((dose) => {
      const slot = borrowed.get(dose.id);
      return slot ? [{ dose, slot }] : [];
    });
    if (staying.every(({ dose, slot }) => slotCoveredBy(is, dose)?.key === slot.key)) continue;
    const isOwnedByAnother = ({ date, key }: Slot) =>
      coverOn(is, date).slots.some(({ dose }) => dose && recordedKeyOf(dose) === key);
    for (const { dose, slot } of staying.filter(({ slot }) => !isOwnedByAnother(slot))) {
      ties.push(edited(dose, tiedTo(was, dose, slot), context));
    }
  }
  return ties.length === 0 ? change : followedBy(change, { doses: { replace: ties } });
}
