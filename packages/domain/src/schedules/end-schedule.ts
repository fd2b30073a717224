import { dateOf, type LocalDate } from '../calendar';
import { accept, edited, followedBy, type Command } from '../change';
import { deletion } from '../deletion';
import { historiesOf } from '../history/history';
import { findById, type Records } from '../model/records';
import type { Schedule } from '../model/schedule';
import { resolveDay } from '../occurrences/occurrences';
import { hasEnded, nextDateOf, previousDateOf } from '../patterns/versions';
import { refuse } from '../problems';
import { sequence } from '../sequence';
import { replacedBy, roomLeftBy, runningOn } from './span';

export const isRunning = (schedule: Schedule, today: LocalDate) =>
  schedule.startDate <= today && !hasEnded(schedule, today);

/** Ends it today, so that today's doses and the past stay as they are. */
export const endSchedule =
  (id: string): Command =>
  (records, context) => {
    const schedule = findById(records.schedules, id);
    if (!schedule) return refuse('notFound');
    const endDate = dateOf(context.now);
    if (schedule.startDate > endDate) return refuse('endBeforeStart');
    if (hasEnded(schedule, endDate)) return accept({});
    return accept({
      schedules: { replace: [edited(schedule, { endDate, uncut: null }, context)] },
    });
  };

const siblingsOf = ({ schedules }: Records, { treatmentId }: Schedule) =>
  schedules.filter((schedule) => schedule.treatmentId === treatmentId);

/** The schedules that could run on if a planned one were deleted. */
export const schedulesReplacedBy = (records: Records, planned: Schedule, today: LocalDate) =>
  replacedBy(planned, siblingsOf(records, planned), today);

const restoreEnds =
  (replaced: readonly Schedule[]): Command =>
  (records, context) => {
    const replace = replaced.flatMap(({ id, endDate }) => {
      const schedule = findById(records.schedules, id);
      return schedule ? [edited(schedule, { endDate }, context)] : [];
    });
    return accept({ schedules: { replace } });
  };

/** Its doses stay, and its unrecorded past goes. With `runOn`, what it replaced takes its place. */
export const deleteSchedule =
  (id: string, { runOn = false } = {}): Command =>
  (records, context) => {
    const schedule = findById(records.schedules, id);
    if (!schedule) return refuse('notFound');
    const deleted = deletion({ schedules: [schedule] }, context, schedule.treatmentId);
    if (!runOn || !deleted.undo) return deleted;

    const replaced = schedulesReplacedBy(records, schedule, dateOf(context.now));
    const limit = roomLeftBy(schedule, siblingsOf(records, schedule));
    const replace = replaced.map((old) => runningOn(old, limit, context));
    return accept(followedBy(deleted.change, { schedules: { replace } }), {
      undo: sequence(deleted.undo, restoreEnds(replaced)),
    });
  };

/** The courses whose last dose was recorded today, with nothing to follow, and not yet seen. */
export const coursesJustEnded = (records: Records, today: LocalDate) =>
  historiesOf(records).flatMap((history) =>
    history.schedules.flatMap((schedule) => {
      const lastDate = schedule.endDate && previousDateOf(schedule, schedule.endDate);
      if (!lastDate || records.settings.endsSeen.includes(schedule.id)) return [];
      const last = resolveDay(history, lastDate).occurrences.findLast(
        ({ scheduleId }) => scheduleId === schedule.id,
      );
      const isFollowed = history.schedules.some(
        (other) => other.startDate > lastDate && nextDateOf(other, lastDate),
      );
      const isNews = last?.dose?.occurrence.recordedOn === today && !isFollowed;
      return isNews ? [{ treatment: history.treatment, schedule }] : [];
    }),
  );

const ENDS_REMEMBERED = 20;

export const acknowledgeEnd =
  (id: string): Command =>
  ({ settings }) =>
    accept({
      settings: { ...settings, endsSeen: [...settings.endsSeen, id].slice(-ENDS_REMEMBERED) },
    });
