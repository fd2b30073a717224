import { accept, type Command } from '../change';
import { isScheduled, type DoseEntry } from '../model/dose';
import { findById, type Records } from '../model/records';
import type { Treatment } from '../model/treatment';
import { historyOf } from '../occurrences/history';
import { coveredKeyOf } from '../occurrences/occurrences';
import { recordedKeyOf } from '../occurrences/slots';
import { refuse } from '../problems';
import { withoutIds } from '../sorted';
import { redrawStock, settleStock } from '../supplies/settle-stock';
import { dosesOf } from './dose-index';

/** Whether a dose recorded since the delete has taken this one's occurrence. */
function wasRecordedAgain(then: Records, now: Records, treatment: Treatment, dose: DoseEntry) {
  if (!isScheduled(dose)) return false;
  const scheduled = (records: Records) => dosesOf(records.doses, treatment.id).byOccurrence;
  const newcomers = withoutIds(scheduled(now), scheduled(then));

  const place = coveredKeyOf(historyOf({ ...now, doses: then.doses }, treatment), dose);
  const history = historyOf(now, treatment);
  return newcomers.some(
    (other) =>
      recordedKeyOf(other) === recordedKeyOf(dose) || coveredKeyOf(history, other) === place,
  );
}

export const deleteDose =
  (id: string, { despiteCount = false } = {}): Command =>
  (then, context) => {
    const dose = findById(then.doses, id);
    if (!dose) return refuse('notFound');
    const returned = settleStock(then, dose, null, despiteCount, context).change;

    const undo: Command = (records, undoContext) => {
      const treatment = findById(records.treatments, dose.treatmentId);
      if (!treatment) return refuse('notFound');
      if (findById(records.doses, id) || wasRecordedAgain(then, records, treatment, dose)) {
        return refuse('alreadyLogged');
      }
      const { draws, change } = redrawStock(records, dose, returned, undoContext);
      return accept({ ...change, doses: { add: [{ ...dose, draws }] } });
    };
    return accept({ ...returned, doses: { remove: [dose] } }, { undo });
  };
