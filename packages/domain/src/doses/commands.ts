import { dateOf } from '../calendar';
import { accept, edited, newIdentity, type Command, type Context, type Outcome } from '../change';
import { doseTimeProblem } from '../entry-time';
import { doseDetailsSchema, type DoseDetails, type DoseEntry } from '../model/dose';
import { findById, type Records } from '../model/records';
import { findOccurrence, isRecordable } from '../occurrences/agenda';
import { historyOf } from '../occurrences/history';
import { resolveDay, type Occurrence } from '../occurrences/occurrences';
import type { OccurrenceRef } from '../occurrences/slots';
import { refuse, refuseInvalid } from '../problems';
import { settleStock } from '../supplies/settle-stock';

export interface DoseInput extends DoseDetails {
  /** Left out, a new dose is at the instant of saving and an edited one keeps its time. */
  at?: Date;
  /** Move stock even for a dose from before the latest count. */
  despiteCount?: boolean;
}

type Placement = Omit<DoseEntry, keyof DoseDetails | 'takenAt' | 'draws'>;

/** The one way that a dose is written: checked, and together with its stock. */
function writeDose(
  records: Records,
  before: DoseEntry | null,
  placement: Placement,
  input: DoseInput,
  context: Context,
): Outcome {
  const details = doseDetailsSchema.safeParse(input);
  if (!details.success) return refuseInvalid(details.error);
  const treatment = findById(records.treatments, placement.treatmentId);
  if (!treatment) return refuse('notFound');

  const { at } = placement;
  const timeIsNew = at !== before?.at && (input.status === 'taken' || input.at !== undefined);
  const problem = timeIsNew && doseTimeProblem(new Date(at), treatment, context.now);
  if (problem) return { ok: false, problem, field: 'at' };

  const takenAt = input.status === 'taken' ? at : null;
  const draft = { ...placement, takenAt, ...details.data, draws: [] };
  const stock = settleStock(records, before, draft, input.despiteCount ?? false, context);
  const dose = { ...draft, draws: stock.draws };
  const doses = before ? { replace: [dose] } : { add: [dose] };
  return accept({ ...stock.change, doses }, { id: dose.id });
}

/** How the occurrence's day looks now, so that later edits can be told from it. */
function describeDay(records: Records, occurrence: Occurrence, now: Date) {
  const { date, time, scheduleId, treatment } = occurrence;
  const day = resolveDay(historyOf(records, treatment), date).occurrences;
  // A time that a moved dose covers goes by that dose's own time, as that is what frees it again.
  const dayTimes = day
    .filter((other) => other.scheduleId === scheduleId)
    .map(({ dose, time }) => (dose?.occurrence.date === date ? dose.occurrence.time : time));
  const alongside = day
    .filter((other) => other.scheduleId !== scheduleId)
    .map((other) => ({ scheduleId: other.scheduleId, time: other.time }));
  return {
    date,
    time,
    dayTimes: [...new Set(dayTimes)].sort(),
    alongside,
    recordedOn: dateOf(now),
  };
}

/** Records an occurrence as taken or skipped. Taking a skipped one edits its entry. */
export const recordOccurrence =
  (ref: OccurrenceRef, input: DoseInput): Command =>
  (records, context) => {
    const { now } = context;
    const occurrence = findOccurrence(records, ref);
    if (!occurrence) return refuse('notScheduled');
    const { dose } = occurrence;
    if (dose?.status === 'skipped' && input.status === 'taken') {
      return editDose(dose.id, { ...input, at: input.at ?? now })(records, context);
    }
    if (dose) return refuse('alreadyLogged');
    if (!isRecordable(records, occurrence, now)) return refuse('tooEarly');

    // A late skip belongs to its own day, not to the day on which the gap was filled.
    const defaultAt = input.status === 'skipped' && occurrence.at < now ? occurrence.at : now;
    const placement = {
      ...newIdentity(context),
      treatmentId: occurrence.treatment.id,
      scheduleId: occurrence.scheduleId,
      scheduledFor: occurrence.at.toISOString(),
      occurrence: describeDay(records, occurrence, now),
      oneOff: false,
      at: (input.at ?? defaultAt).toISOString(),
    };
    return writeDose(records, null, placement, input, context);
  };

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
      at: (input.at ?? context.now).toISOString(),
    };
    return writeDose(records, null, placement, input, context);
  };

/** Only a one-off dose can move to another treatment. */
export const editDose =
  (id: string, input: DoseInput & { treatmentId?: string }): Command =>
  (records, context) => {
    const dose = findById(records.doses, id);
    if (!dose) return refuse('notFound');
    const { treatmentId = dose.treatmentId } = input;
    if (!dose.oneOff && treatmentId !== dose.treatmentId) return refuse('invalid', 'treatmentId');
    const at = input.at?.toISOString() ?? dose.at;
    return writeDose(records, dose, edited(dose, { treatmentId, at }, context), input, context);
  };
