import { applyChange } from '../apply-change';
import { accept, edited, type Command, type Context } from '../change';
import { coveredKeyOf, coverOn, slotCoveredBy } from '../cover/cover';
import { tiedTo } from '../cover/keep-places';
import { forgetting, withDeletions } from '../deletion';
import { storedOf } from '../edit-sorted';
import { dosesOf } from '../history/dose-index';
import { historyOf } from '../history/history';
import { isScheduled, type DoseEntry, type ScheduledDose } from '../model/dose';
import { findById, type Records } from '../model/records';
import type { Treatment } from '../model/treatment';
import { recordedKeyOf } from '../patterns/slots';
import { refuse } from '../problems';
import { isSame } from '../same';
import { withoutIds } from '../sorted';
import { redrawStock, settleStock } from '../supplies/settle-stock';
import { keepingOthers } from './keep-others';
import { writeEach } from './write-dose';

/** Deletes those of the doses that are still there, and returns what each drew. */
export const removeDoses =
  (doses: readonly { id: string }[], { despiteCount = false } = {}): Command =>
  (records, context) => {
    const present = storedOf(records.doses, doses);
    if (present.length === 0) return refuse('notFound');
    const outcome = writeEach(records, present, (dose, { supplies }) => {
      const { change } = settleStock(supplies, dose, null, despiteCount, context);
      return accept({ ...change, doses: { remove: [dose] } });
    });
    if (!outcome.ok) return outcome;
    return accept(withDeletions(keepingOthers(records, outcome.change, context), context));
  };

/** The dose as it can come back, in the place that it had. Null if another has taken that place. */
function inOldPlace(
  [then, now]: [Records, Records],
  treatment: Treatment,
  dose: ScheduledDose,
  context: Context,
): ScheduledDose | null {
  const scheduled = (records: Records) => dosesOf(records.doses, treatment.id).byOccurrence;
  const slot = slotCoveredBy(historyOf({ ...now, doses: then.doses }, treatment), dose);
  const [ownKey, history] = [recordedKeyOf(dose), historyOf(now, treatment)];
  const place = slot?.key ?? ownKey;
  const newcomers = withoutIds(scheduled(now), scheduled(then));
  if (newcomers.some((other) => coveredKeyOf(history, other) === place)) return null;

  const ownKeyIsTaken = scheduled(now).some((other) => recordedKeyOf(other) === ownKey);
  if (!slot || place === ownKey) return ownKeyIsTaken ? null : dose;
  const restored = historyOf(applyChange(now, { doses: { add: [dose] } }), treatment);
  if (!ownKeyIsTaken && coveredKeyOf(restored, dose) === place) return dose;
  const holder = coverOn(history, slot.date).slots.find(({ key }) => key === place)?.dose;
  if (holder && recordedKeyOf(holder) === place) return null;
  return edited(dose, tiedTo(history, dose, slot), context);
}

export const deleteDose =
  (id: string, options?: { despiteCount: boolean }): Command =>
  (then, context) => {
    const outcome = removeDoses([{ id }], options)(then, context);
    const deleted = outcome.ok && outcome.change.doses?.remove?.[0];
    if (!deleted) return outcome;

    const undo: Command = (now, undoContext) => {
      const treatment = findById(now.treatments, deleted.treatmentId);
      if (!treatment) return refuse('notFound');
      const dose: DoseEntry | null = isScheduled(deleted)
        ? inOldPlace([then, now], treatment, deleted, undoContext)
        : deleted;
      if (!dose || findById(now.doses, id)) return refuse('alreadyLogged');
      const { draws, change } = redrawStock(now.supplies, dose, outcome.change, undoContext);
      const back = isSame(draws, dose.draws) ? dose : edited(dose, { draws }, undoContext);
      const restoring = { ...change, ...forgetting(outcome.change), doses: { add: [back] } };
      return accept(keepingOthers(now, restoring, undoContext));
    };
    return { ...outcome, undo };
  };
