import { dateOf, shiftDate, type LocalDate } from '../calendar';
import { accept, followedBy, type Command } from '../change';
import { deletion } from '../deletion';
import { findById, type Records } from '../model/records';
import type { Schedule } from '../model/schedule';
import { hasEnded } from '../patterns/versions';
import { refuse } from '../problems';
import { sequence } from '../sequence';
import { keepingAsShown } from './keep-apart';
import { cutBefore, hasRunBy, replacedBy, roomLeftBy, runningOn } from './span';

/** Whether it has begun and not ended, and so can be ended. */
export const isRunning = (schedule: Schedule, today: LocalDate) =>
  hasRunBy(schedule, today) && !hasEnded(schedule, today);

/** Ends it today, so that today's doses and the past stay as they are. */
export const endSchedule = (id: string): Command =>
  keepingAsShown((records, context) => {
    const schedule = findById(records.schedules, id);
    if (!schedule) return refuse('notFound');
    const today = dateOf(context.now);
    if (hasEnded(schedule, today)) return accept({});
    const ended = cutBefore(schedule, shiftDate(today, 1), context);
    if (!ended) return refuse('endBeforeStart');
    return accept({ schedules: { replace: [{ ...ended, uncut: null }] } });
  });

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
      return (schedule && endDate && cutBefore(schedule, shiftDate(endDate, 1), context)) || [];
    });
    return accept({ schedules: { replace } });
  };

/** Its doses stay, and its unrecorded past goes. With `runOn`, what it replaced takes its place. */
export const deleteSchedule = (id: string, { runOn = false } = {}): Command =>
  keepingAsShown((records, context) => {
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
  });
