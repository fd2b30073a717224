import type { LocalDate } from '../calendar';
import { accept, type Command } from '../change';
import { historiesOf, type TreatmentHistory } from '../history/history';
import { findById, type Records } from '../model/records';
import type { Schedule } from '../model/schedule';
import { resolveDay } from '../occurrences/occurrences';
import { nextDateOf, previousDateOf } from '../patterns/versions';
import { refuse } from '../problems';

const ENDS_REMEMBERED = 20;

/** With its date, so that a course that is extended is told of again. */
const endKeyOf = ({ id, endDate }: Schedule) => `${endDate} ${id}`;

function endedOn(history: TreatmentHistory, schedule: Schedule, today: LocalDate) {
  const lastDate = schedule.endDate && previousDateOf(schedule, schedule.endDate);
  if (!lastDate) return false;
  const last = resolveDay(history, lastDate).occurrences.findLast(
    ({ scheduleId }) => scheduleId === schedule.id,
  );
  const follows = (other: Schedule) => other.startDate > lastDate && nextDateOf(other, lastDate);
  return last?.dose?.occurrence.recordedOn === today && !history.schedules.some(follows);
}

/** The courses whose last dose was recorded today, with nothing to follow, and not yet seen. */
export const coursesJustEnded = (records: Records, today: LocalDate) =>
  historiesOf(records).flatMap((history) =>
    history.schedules
      .filter((schedule) => !records.settings.endsSeen.includes(endKeyOf(schedule)))
      .filter((schedule) => endedOn(history, schedule, today))
      .map((schedule) => ({ treatment: history.treatment, schedule })),
  );

export const acknowledgeEnd =
  (id: string): Command =>
  ({ schedules, settings }) => {
    const schedule = findById(schedules, id);
    if (!schedule) return refuse('notFound');
    const endsSeen = [...settings.endsSeen, endKeyOf(schedule)].slice(-ENDS_REMEMBERED);
    return accept({ settings: { ...settings, endsSeen } });
  };
