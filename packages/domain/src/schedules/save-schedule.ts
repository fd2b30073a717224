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
import { nextUnrecordedOf } from '../occurrences/search';
import { hasEnded } from '../patterns/versions';
import { refuse, refuseInvalid } from '../problems';
import { keepingAsShown } from './keep-apart';
import { endingEarlier, newlyOverlapping, type Saving } from './overlap';
import { isNew, newVersion, reviseVersions } from './revise';
import { cutBefore, replacedBy, runningOn } from './span';
import { waivingToday } from './waive-today';

/** The user's answers to the questions that a save can raise. */
export interface ScheduleAnswers {
  /** After a later start date: the present plan goes on until then. */
  goOn?: boolean;
  /** Of two schedules that would overlap, the earlier ends on the day before the later starts. */
  endEarlier?: boolean;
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
    apartFrom: [],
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
  const replaced = replacedBy(stored, history.schedules, today);
  const hasDose = dosesRecordedFor(history, today).some((dose) => dose.scheduleId === stored.id);
  if (stored.startDate > today || (replaced.length > 0 && !hasDose)) return replaced;

  // A pause hides doses, which would still be lost once it ends.
  const running = {
    ...history,
    treatment: { ...history.treatment, status: 'active' as const, pauses: [] },
  };
  const next = nextUnrecordedOf(running, stored, today);
  return next && next.date < startDate ? [stored] : [];
}

function begin(
  history: TreatmentHistory,
  stored: Schedule | undefined,
  draft: ScheduleDraft,
  { goOn }: ScheduleAnswers,
  context: Context,
): Saving {
  const today = dateOf(context.now);
  const stopped = stoppedByLaterStart(history, stored, draft, today);
  const goingOn = goOn ? stopped : [];
  const others = history.schedules
    .filter((other) => other !== stored)
    .map((other) =>
      goingOn.includes(other) ? runningOn(other, shiftDate(draft.startDate, -1), context) : other,
    );
  if (!stored) return { stored, own: newSchedule(draft, context), others };

  // A plan that goes on, or a course that is over, stays as it is, and a new schedule follows it.
  const endsFirst = hasEnded(stored, draft.startDate);
  const isOver = endsFirst && stopped.length === 0 && stored.startDate <= today;
  if (!goingOn.includes(stored) && !(isOver && !isNew(stored, today))) {
    return { stored, own: revised(stored, draft, context), others };
  }
  const present = endsFirst ? stored : cutBefore(stored, draft.startDate, context);
  return { stored, own: newSchedule(draft, context), others: others.concat(present ?? []) };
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
  const begun = begin(history, stored, draft, answers, context);
  const overlapping = newlyOverlapping(begun, today);
  const saving = answers.endEarlier ? endingEarlier(begun, overlapping, context) : begun;
  const own = waivingToday(history, saving, today);
  return { ok: true as const, history, ...saving, own, overlapping };
}

/** Adds a schedule if `id` is null, and else edits it from today on. */
export const saveSchedule = (
  id: string | null,
  draft: ScheduleDraft,
  answers: ScheduleAnswers = {},
): Command =>
  keepingAsShown((records, context) => {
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
  });
