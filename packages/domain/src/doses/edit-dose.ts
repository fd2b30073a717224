import { accept, type Command } from '../change';
import { entryTime } from '../entry-time';
import type { DoseEntry } from '../model/dose';
import { findById } from '../model/records';
import { refuse } from '../problems';
import { keepingDraws } from '../supplies/keep-draws';
import { keepingOthers } from './keep-others';
import { isTakingSkipped, writeDose, type DoseInput } from './write-dose';

/** Makes a dose the skip that it was, with its time and reason. */
const backToSkipped =
  (skip: DoseEntry, despiteCount?: boolean): Command =>
  (records, context) => {
    const dose = findById(records.doses, skip.id);
    if (!dose) return refuse('notFound');
    const placement = { ...dose, at: skip.at, utcOffset: skip.utcOffset };
    const input = { ...skip, at: undefined, despiteCount };
    const outcome = writeDose(records, dose, placement, input, context);
    if (!outcome.ok) return outcome;
    return { ...outcome, change: keepingDraws(records, outcome.change, context) };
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
