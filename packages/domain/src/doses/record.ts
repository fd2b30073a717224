import { dateOf } from '../calendar';
import { accept, newIdentity, type Command, type Context, type Outcome } from '../change';
import { describeDay } from '../cover/cover';
import { entryTime } from '../entry-time';
import { historyOf } from '../history/history';
import type { Records } from '../model/records';
import type { Occurrence } from '../occurrences/occurrences';
import { findOccurrence, isRecordable } from '../occurrences/search';
import { keyOf, type OccurrenceRef } from '../patterns/slots';
import { refuse } from '../problems';
import { removeDoses } from './delete-dose';
import { editDose } from './edit-dose';
import { keepingOthers } from './keep-others';
import { writeDose, writeEach, type DoseInput } from './write-dose';

/** The fields that make a dose the dose of an occurrence. */
export const forOccurrence = (records: Records, occurrence: Occurrence, now: Date) => ({
  treatmentId: occurrence.treatment.id,
  scheduleId: occurrence.scheduleId,
  scheduledFor: occurrence.at.toISOString(),
  occurrence: describeDay(historyOf(records, occurrence.treatment), occurrence, dateOf(now)),
  oneOff: false,
  apartFrom: [],
});

function writeFor(records: Records, occurrence: Occurrence, input: DoseInput, context: Context) {
  const { now } = context;
  if (!isRecordable(records, occurrence, now)) return refuse('tooEarly');
  // A late skip belongs to its own day, not to the day on which the gap was filled.
  const defaultAt = input.status === 'skipped' && occurrence.at < now ? occurrence.at : now;
  const placement = {
    ...newIdentity(context),
    ...forOccurrence(records, occurrence, now),
    ...entryTime(input.at ?? defaultAt),
  };
  return writeDose(records, null, placement, input, context);
}

/** Undoing new doses deletes them, and returns whatever they drew. */
function withUndo(records: Records, outcome: Outcome, context: Context): Outcome {
  if (!outcome.ok) return outcome;
  const doses = outcome.change.doses?.add ?? [];
  const drewDespiteCount = outcome.change.adjustments?.add?.some((line) => line.detail) ?? false;
  const undo = removeDoses(doses, { despiteCount: drewDespiteCount });
  return accept(keepingOthers(records, outcome.change, context), { id: outcome.id, undo });
}

/** Records an occurrence as taken or skipped. Taking a skipped one edits its entry. */
export const recordOccurrence =
  (ref: OccurrenceRef, input: DoseInput): Command =>
  (records, context) => {
    const occurrence = findOccurrence(records, ref);
    if (!occurrence) return refuse('notScheduled');
    const { dose } = occurrence;
    if (dose?.status === 'skipped' && input.status === 'taken') {
      return editDose(dose.id, input)(records, context);
    }
    if (dose) return refuse('alreadyLogged');
    return withUndo(records, writeFor(records, occurrence, input, context), context);
  };

export interface Recording {
  ref: OccurrenceRef;
  input: DoseInput;
}

/** One change with one undo. A dose that was recorded meanwhile, or has gone, is left as it is. */
export const recordMany =
  (recordings: readonly Recording[]): Command =>
  (records, context) => {
    const distinct = new Map(recordings.map((one) => [keyOf(one.ref), one]));
    const found = [...distinct.values()].flatMap(({ ref, input }) => {
      const occurrence = findOccurrence(records, ref);
      return occurrence ? [{ occurrence, input }] : [];
    });
    const open = found.filter(({ occurrence }) => !occurrence.dose);
    if (open.length === 0) return refuse(found.length > 0 ? 'alreadyLogged' : 'notScheduled');
    const outcome = writeEach(records, open, ({ occurrence, input }, withStock) =>
      writeFor(withStock, occurrence, input, context),
    );
    return withUndo(records, outcome, context);
  };

/** An occurrence at its scheduled amount. Without `at`, it is taken at the instant of saving. */
export const asScheduled = (
  occurrence: Occurrence,
  status: DoseInput['status'],
  at?: Date,
  more?: Partial<DoseInput>,
): Recording => ({
  ref: occurrence,
  input: {
    status,
    amount: occurrence.amount,
    unit: occurrence.unit,
    site: null,
    note: '',
    at,
    ...more,
  },
});

export const recordOneOff =
  (treatmentId: string, input: DoseInput): Command =>
  (records, context) => {
    const placement = {
      ...newIdentity(context),
      treatmentId,
      scheduleId: null,
      scheduledFor: null,
      occurrence: null,
      oneOff: true,
      apartFrom: [],
      ...entryTime(input.at ?? context.now),
    };
    return withUndo(records, writeDose(records, null, placement, input, context), context);
  };
