import { accept, edited, type Command } from '../change';
import { keepingPlaces } from '../cover/keep-places';
import { findById } from '../model/records';
import { findOccurrence, isRecordable } from '../occurrences/search';
import type { OccurrenceRef } from '../patterns/slots';
import { refuse } from '../problems';
import { forOccurrence } from './record';

const AS_ONE_OFF = { scheduleId: null, scheduledFor: null, occurrence: null, oneOff: true };

const unassignDose =
  (id: string): Command =>
  (records, context) => {
    const dose = findById(records.doses, id);
    if (!dose) return refuse('notFound');
    const change = { doses: { replace: [edited(dose, AS_ONE_OFF, context)] } };
    return accept(keepingPlaces(records, change, context), { id });
  };

/** Makes a one-off dose the dose of an occurrence. Its time, amount and stock stay as they are. */
export const assignDose =
  (id: string, ref: OccurrenceRef): Command =>
  (records, context) => {
    const dose = findById(records.doses, id);
    const occurrence = findOccurrence(records, ref);
    if (!dose) return refuse('notFound');
    if (occurrence?.treatment.id !== dose.treatmentId) return refuse('notScheduled');
    if (occurrence.dose || !dose.oneOff) return refuse('alreadyLogged');
    if (!isRecordable(records, occurrence, context.now)) return refuse('tooEarly');

    const assigned = edited(dose, forOccurrence(records, occurrence, context.now), context);
    const change = keepingPlaces(records, { doses: { replace: [assigned] } }, context);
    return accept(change, { id, undo: unassignDose(id) });
  };
