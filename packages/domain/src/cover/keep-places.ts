import { applyChange } from '../apply-change';
import { edited, followedBy, type Change, type Context } from '../change';
import { dosesRecordedFor, historyOf, type TreatmentHistory } from '../history/history';
import { keepingApart } from './keep-apart';
import { isScheduled, type ScheduledDose } from '../model/dose';
import { findById, type Records } from '../model/records';
import { recordedKeyOf, type Slot } from '../patterns/slots';
import { groupBy } from '../sorted';
import { coverOn, describeDay, slotCoveredBy } from './cover';
import { earlyCover } from './early-cover';
import { coverSameDay } from './same-day-cover';
import { strandedCover } from './stranded-cover';

/** The doses that cover a slot other than their own: on the days of `changed`, and on other days. */
function borrowedSlots(history: TreatmentHistory, changed: readonly ScheduledDose[]) {
  const dates = new Set(changed.map(({ occurrence }) => occurrence.date));
  return [
    ...earlyCover(history).slotByDoseId.values(),
    ...strandedCover(history).slotByDoseId.values(),
    ...[...dates].flatMap((date) => coverSameDay(history, date).slots),
  ].flatMap((slot) =>
    slot.dose && recordedKeyOf(slot.dose) !== slot.key ? [{ dose: slot.dose, slot }] : [],
  );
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
    if (borrowed.length === 0) continue;

    const is = historyOf((after ??= applyChange(before, change)), treatment);
    const staying = borrowed.flatMap(({ dose: { id, occurrence }, slot }) => {
      const dose = findById(dosesRecordedFor(is, occurrence.date), id);
      return dose ? [{ dose, slot }] : [];
    });
    if (staying.every(({ dose, slot }) => slotCoveredBy(is, dose)?.key === slot.key)) continue;
    const isOwnedByAnother = ({ date, key }: Slot) =>
      coverOn(is, date).slots.some(({ dose }) => dose && recordedKeyOf(dose) === key);
    for (const { dose, slot } of staying.filter(({ slot }) => !isOwnedByAnother(slot))) {
      ties.push(edited(dose, tiedTo(was, dose, slot), context));
    }
  }
  const tied = ties.length === 0 ? change : followedBy(change, { doses: { replace: ties } });
  return keepingApart(before, tied, context);
}
