import { accept, edited, type Command } from '../change';
import { doseDetailsSchema, type DoseDetails, type DoseEntry } from '../model/dose';
import { findById } from '../model/records';
import { findOccurrence, isRecordable } from '../occurrences/search';
import type { OccurrenceRef } from '../patterns/slots';
import { refuse, refuseInvalid } from '../problems';
import { sequence } from '../sequence';
import { editDose } from './edit-dose';
import { keepingOthers } from './keep-others';
import { forOccurrence, recordOccurrence } from './record';
import { isTakingSkipped, type DoseInput } from './write-dose';

const AS_ONE_OFF = { scheduleId: null, scheduledFor: null, occurrence: null, oneOff: true };

const rewriteDose =
  (id: string, fields: Partial<DoseEntry>): Command =>
  (records, context) => {
    const dose = findById(records.doses, id);
    if (!dose) return refuse('notFound');
    const change = { doses: { replace: [edited(dose, fields, context)] } };
    return accept(keepingOthers(records, change, context), { id });
  };

const placeDose =
  (id: string, ref: OccurrenceRef, fields?: Partial<DoseEntry>): Command =>
  (records, context) => {
    const dose = findById(records.doses, id);
    const occurrence = findOccurrence(records, ref);
    if (!dose) return refuse('notFound');
    if (occurrence?.treatment.id !== dose.treatmentId) return refuse('notScheduled');
    if (occurrence.dose) return refuse('alreadyLogged');
    if (!isRecordable(records, occurrence, context.now)) return refuse('tooEarly');
    const place = forOccurrence(records, occurrence, context.now);
    return rewriteDose(id, { ...fields, ...place })(records, context);
  };

const remarksSchema = doseDetailsSchema.pick({ site: true, note: true });

/**
 * Makes a one-off dose the dose of an occurrence. Its time, amount and stock stay as they are, and
 * it gains any site or note that the user had entered for that occurrence.
 */
export const assignDose =
  (id: string, ref: OccurrenceRef, entered?: Pick<DoseDetails, 'site' | 'note'>): Command =>
  (records, context) => {
    const dose = findById(records.doses, id);
    if (!dose) return refuse('notFound');
    if (!dose.oneOff) return refuse('alreadyLogged');
    const { site, note } = dose;
    const remarks = remarksSchema.safeParse({
      site: entered?.site ?? site,
      note: [note, entered?.note].filter(Boolean).join('\n'),
    });
    if (!remarks.success) return refuseInvalid(remarks.error);
    const outcome = placeDose(id, ref, remarks.data)(records, context);
    const undo = rewriteDose(id, { ...AS_ONE_OFF, site, note });
    return outcome.ok ? { ...outcome, undo } : outcome;
  };

/** Edits a dose that the user says was really another occurrence's. A skip stays where it is. */
export const editAsDoseOf = (dose: DoseEntry, ref: OccurrenceRef, input: DoseInput): Command =>
  isTakingSkipped(dose, input.status)
    ? recordOccurrence(ref, input)
    : sequence(editDose(dose.id, input), placeDose(dose.id, ref));
