import { accept, type Command } from '../change';
import { entryTime } from '../entry-time';
import type { DoseEntry } from '../model/dose';
import { findById } from '../model/records';
import { refuse } from '../problems';
import { keepingOthers } from './keep-others';
import { isTakingSkipped, writeDose, type DoseInput } from './write-dose';

/** Makes a dose the skip that it was, with its time and reason. */
const backToSkipped =
  (skip: DoseEntry, despiteCount?: boolean): Command =>
  (records, context) => {
    const dose = findById(records.doses, skip.id);
    if (!dose) return refuse('notFound');
    const placement = { ...dose, at: skip.at, utcOffset: skip.utcOffset };
    return writeDose(records, dose, placement, { ...skip, at: undefined, despiteCount }, context);
  };

/** Only a one-off dose can move to another treatment. */
export const editDose =
  (id: string, input: DoseInput & { treatmentId?: string }): Command =>
  (records, context) => {
    const dose = findById(records.doses, id);
    if (!dose) return refuse('notFound');
    const { treatmentId = dose.treatmentId } = input;
    if (!dose.oneOff && treatmentId !== dose.treatmentId) return refuse('invalid', 'treatmentId');

    const anew = isTakingSkipped(dose, input.status);
    const time = anew ? entryTime(input.at ?? context.now) : input.at && entryTime(input.at, dose);
    const note = anew && input.note === dose.note ? '' : input.note;
    const placement = { ...dose, treatmentId, ...time };
    const outcome = writeDose(records, dose, placement, { ...input, note }, context);
    if (!outcome.ok) return outcome;
    const undo = anew ? backToSkipped(dose, input.despiteCount) : undefined;
    return accept(keepingOthers(records, outcome.change, context), { id, undo });
  };
