import { dateOf, shiftDate, type LocalDate } from '../calendar';
import { accept, edited, newIdentity, type Command, type Context } from '../change';
import { withDeletions } from '../deletion';
import { dosesRecordedFor, historyOf, type TreatmentHistory } from '../history/history';
import { findById, type Records } from '../model/records';
import {
  endDateProblem,
  scheduleDraftSchema,
  type Schedule,
  type ScheduleDraft,
} from '../model/schedule';
import { entriesOn } from '../occurrences/agenda';
import { nextUnrecordedOf } from '../occurrences/search';
import { isWaived, slotsOf } from '../patterns/slots';
import { hasEnded } from '../patterns/versions';
import { refuse, refuseInvalid } from '../problems';
import { newVersion, reviseVersions } from './revise';
import { beginningOf, cutBefore, overlap, replacedBy, runningOn } from './span';

/** The user's answers to the questions that a save can raise. */
export interface ScheduleAnswers {
  /** After a later start date: the present plan goes on until then. */
  goOn?: boolean;
  /** Of two schedules that would overlap, the earlier ends on the day before the later starts. */
  endEarlier?: boolean;
}

/** A save in the making: the schedule being saved, and the treatment's others as they will be. */
interface Saving {
  own: Schedule;
  others: Schedule[];
}

function newSchedule(draft: ScheduleDraft, context: Context): Schedule {
  const { treatmentId, endDate, reminders } = draft;
  return {
    ...newIdentity(context),
    treatmentId,
    endDate,
    reminders,
    ...newVersion(draft, null, context.now),
    earlierVersions: [],
    uncut: null,
  };
}

function revised(stored: Schedule, draft: ScheduleDraft, context: Context): Schedule {
  const { endDate, reminders } = draft;
  const uncut = endDate === stored.endDate ? stored.uncut : null;
  const versions = reviseVersions(stored, draft, context.now);
  return edited(stored, { endDate, reminders, uncut, ...versions }, context);
}

/** The schedules whose doses a later start date would stop: this one, or those it was to replace. */
export function stoppedByLaterStart(
  history: TreatmentHistory,
  stored: Schedule | undefined,
  { startDate }: ScheduleDraft,
  today: LocalDate,
): Schedule[] {
  if (!stored || startDate <= today || startDate <= stored.startDate) return [];
  // A pause hides doses, which would still be lost once it ends.
  const running = {
    ...history,
    treatment: { ...history.treatment, status: 'active' as const, pauses: [] },
  };
  if (stored.startDate > today) return replacedBy(stored, history.schedules, today);
  const next = nextUnrecordedOf(running, stored, today);
  return next && next.date < startDate ? [stored] : [];
}

function start(
  history: TreatmentHistory,
  stored: Schedule | undefined,
  draft: ScheduleDraft,
  { goOn }: ScheduleAnswers,
  context: Context,
): Saving {
  const goingOn = goOn ? stoppedByLaterStart(history, stored, draft, dateOf(context.now)) : [];
  const others = history.schedules
    .filter((other) => other !== stored)
    .map((other) =>
      goingOn.includes(other) ? runningOn(other, shiftDate(draft.startDate, -1), context) : other,
    );
  if (!stored) return { own: newSchedule(draft, context), others };
  if (!goingOn.includes(stored)) return { own: revised(stored, draft, context), others };

  const outlasts = !hasEnded(stored, draft.startDate);
  const present = outlasts ? cutBefore(stored, draft.startDate, context) : stored;
  return { own: newSchedule(draft, context), others: [...others, present] };
}

function newlyOverlapping(stored: Schedule | undefined, { own, others }: Saving, today: LocalDate) {
  // An edit applies from today, unless it replaces the schedule outright.
  const from = own.effectiveFrom === null ? undefined : today;
  return others.filter(
    (other) =>
      overlap(own, other, today, from) &&
      !(stored && stored.id !== other.id && overlap(stored, other, today, from)),
  );
}

/** One that starts on the same day would end before it starts, so it goes, and its doses stay. */
function endingEarlier(saving: Saving, overlapping: Schedule[], context: Context): Saving {
  const today = dateOf(context.now);
  const ownStart = beginningOf(saving.own, today);
  const startOf = (other: Schedule) => beginningOf(other, today);
  const [nextStart] = overlapping
    .map(startOf)
    .filter((date) => date > ownStart)
    .sort();
  return {
    own: nextStart ? cutBefore(saving.own, nextStart, context) : saving.own,
    others: saving.others.flatMap((other) => {
      if (!overlapping.includes(other) || startOf(other) > ownStart) return [other];
      return startOf(other) < ownStart ? [cutBefore(other, ownStart, context)] : [];
    }),
  };
}

/** The doses taken today, if today had no occurrence. */
function takenOffSchedule(history: TreatmentHistory, today: LocalDate) {
  const slots = history.schedules.flatMap((schedule) => slotsOf(schedule, today));
  if (!slots.every(isWaived) || dosesRecordedFor(history, today).length > 0) return [];
  return entriesOn(history.doses.byTime, today).filter(({ status }) => status === 'taken');
}

/** An edit or a replacement adds no dose to a day that had none, and on which one was taken. */
function waivingToday(history: TreatmentHistory, { own, others }: Saving, today: LocalDate) {
  const taken = takenOffSchedule(history, today);
  const wasRunning = ({ id }: Schedule) => history.schedules.some((old) => old.id === id);
  const isRunning = (id: string) =>
    others.some((other) => other.id === id && !hasEnded(other, today));
  const replaces =
    wasRunning(own) ||
    history.schedules.some((old) => !hasEnded(old, today) && !isRunning(old.id)) ||
    taken.some(({ scheduleId }) => scheduleId !== null && !isRunning(scheduleId));
  const waives = taken.length > 0 && replaces && slotsOf(own, today).length > 0;
  return waives ? { ...own, waivedOn: today } : own;
}

/** Works a save out in full. `overlapping` is what it would newly overlap if all were kept. */
export function workOutSave(
  records: Records,
  id: string | null,
  draft: ScheduleDraft,
  answers: ScheduleAnswers,
  context: Context,
) {
  const parsed = scheduleDraftSchema.safeParse(draft);
  if (!parsed.success) return refuseInvalid(parsed.error);
  if (endDateProblem(draft.endDate, draft.startDate)) return refuse('endBeforeStart', 'endDate');
  const treatment = findById(records.treatments, draft.treatmentId);
  const history = treatment && historyOf(records, treatment);
  const stored = findById(history?.schedules ?? [], id);
  if (!history || (id !== null && !stored)) return refuse('notFound');

  const today = dateOf(context.now);
  const begun = start(history, stored, draft, answers, context);
  const overlapping = newlyOverlapping(stored, begun, today);
  const saving = answers.endEarlier ? endingEarlier(begun, overlapping, context) : begun;
  const own = waivingToday(history, saving, today);
  return { ok: true as const, history, stored, own, others: saving.others, overlapping };
}

/** Adds a schedule if `id` is null, and else edits it from today on. */
export const saveSchedule =
  (id: string | null, draft: ScheduleDraft, answers: ScheduleAnswers = {}): Command =>
  (records, context) => {
    const save = workOutSave(records, id, draft, answers, context);
    if (!save.ok) return save;
    const [before, after] = [save.history.schedules, [...save.others, save.own]];
    const changed = after.filter((schedule) => !before.includes(schedule));
    const schedules = {
      add: changed.filter((schedule) => !findById(before, schedule.id)),
      replace: changed.filter((schedule) => findById(before, schedule.id)),
      remove: before.filter((schedule) => !findById(after, schedule.id)),
    };
    return accept(withDeletions({ schedules }, context), { id: save.own.id });
  };
