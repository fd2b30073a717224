import { dateOf, laterOf, shiftDate, type LocalDate } from '../calendar';
import { accept, edited, newIdentity, type Command } from '../change';
import { deletion } from '../deletion';
import { EARLIEST_DATE } from '../model/fields';
import { findById, type Records } from '../model/records';
import { scheduleDraftSchema, type ScheduleDraft } from '../model/schedule';
import { refuse, refuseInvalid } from '../problems';
import { hasEnded, nextDateOf } from './pattern';
import { newVersion, reviseVersions } from './versions';

function refuseDraft(records: Records, draft: ScheduleDraft) {
  const parsed = scheduleDraftSchema.safeParse(draft);
  if (!parsed.success) return refuseInvalid(parsed.error);
  if (hasEnded(draft, draft.startDate)) return refuse('endBeforeStart', 'endDate');
  return findById(records.treatments, draft.treatmentId) ? null : refuse('notFound');
}

/** The treatment's schedules that would still be running alongside a new one. */
export function overlappingSchedules(records: Records, draft: ScheduleDraft, today: LocalDate) {
  const from = laterOf(draft.startDate, today);
  return records.schedules.filter((schedule) => {
    if (schedule.treatmentId !== draft.treatmentId) return false;
    if (hasEnded(schedule, from) || hasEnded(draft, from)) return false;
    const startsAfterDraft =
      hasEnded(draft, schedule.startDate) && hasEnded(draft, nextDateOf(schedule, from) ?? from);
    return !startsAfterDraft;
  });
}

/** With `endOthers`, overlapping schedules end on the day before this one starts. */
export const addSchedule =
  (draft: ScheduleDraft, { endOthers = false } = {}): Command =>
  (records, context) => {
    const refusal = refuseDraft(records, draft);
    if (refusal) return refusal;

    const { treatmentId, endDate, reminders } = draft;
    const schedule = {
      ...newIdentity(context),
      treatmentId,
      endDate,
      reminders,
      ...newVersion(draft, null, context.now),
      earlierVersions: [],
    };
    const others = endOthers ? overlappingSchedules(records, draft, dateOf(context.now)) : [];
    const ending = { endDate: laterOf(shiftDate(draft.startDate, -1), EARLIEST_DATE) };
    const replace = others.map((other) => edited(other, ending, context));
    return accept({ schedules: { add: [schedule], replace } }, { id: schedule.id });
  };

export const editSchedule =
  (id: string, draft: ScheduleDraft): Command =>
  (records, context) => {
    const schedule = findById(records.schedules, id);
    if (!schedule) return refuse('notFound');
    const refusal = refuseDraft(records, draft);
    if (refusal) return refusal;

    const { endDate, reminders } = draft;
    const fields = { endDate, reminders, ...reviseVersions(schedule, draft, context.now) };
    return accept({ schedules: { replace: [edited(schedule, fields, context)] } }, { id });
  };

/** Ends it today, so that today's doses and the past stay as they are. */
export const endSchedule =
  (id: string): Command =>
  (records, context) => {
    const schedule = findById(records.schedules, id);
    if (!schedule) return refuse('notFound');
    const endDate = dateOf(context.now);
    if (hasEnded(schedule, endDate)) return accept({});
    return accept({ schedules: { replace: [edited(schedule, { endDate }, context)] } });
  };

/** Its doses stay. Its unrecorded past goes with it. */
export const deleteSchedule =
  (id: string): Command =>
  (records) => {
    const schedule = findById(records.schedules, id);
    return schedule
      ? deletion({ schedules: [schedule] }, schedule.treatmentId)
      : refuse('notFound');
  };
