import { dateOf, shiftDate, timeOf, type LocalDate } from '../calendar';
import { findById, type Records } from '../model/records';
import { historiesOf, type TreatmentHistory } from '../history/history';
import { LOOKAHEAD_DAYS, occurrencesOn, type Occurrence } from '../occurrences/occurrences';
import { lookAhead, nextUnrecordedOf } from '../occurrences/search';
import { hasEnded } from '../patterns/versions';
import { groupBy } from '../sorted';

export interface PlannedReminder {
  /** Made of all that the reminder says, so an unchanged id means an unchanged reminder. */
  id: string;
  at: Date;
  /** How many doses it is for. The notice that ends the plan has none. */
  doseCount: number;
}

export interface ReminderPlan {
  reminders: PlannedReminder[];
  /** The last day with a reminder before any dose goes without one. */
  reachesUntil: LocalDate | null;
}

const reminderFor = (at: Date, doseCount: number): PlannedReminder => ({
  id: `${at.getTime()}-${timeOf(at)}-${doseCount}`,
  at,
  doseCount,
});

const wantsReminder = ({ schedules }: TreatmentHistory, occurrence: Occurrence) =>
  !occurrence.dose && findById(schedules, occurrence.scheduleId)?.reminders === true;

/** The next 30 days and each schedule's next dose, and each schedule's first dose beyond those. */
function upcoming(history: TreatmentHistory, now: Date) {
  const schedules = history.schedules.filter((schedule) => schedule.reminders);
  if (schedules.length === 0 || history.treatment.status !== 'active')
    return { due: [], beyond: [] };

  const today = dateOf(now);
  const due = lookAhead(history, today).filter(
    (one) => one.at > now && wantsReminder(history, one),
  );
  const beyond: Occurrence[] = [];
  for (const schedule of schedules) {
    let next = nextUnrecordedOf(history, schedule, shiftDate(today, LOOKAHEAD_DAYS + 1));
    if (next && !due.some(({ scheduleId }) => scheduleId === schedule.id)) {
      const { at, date } = next;
      due.push(next);
      next = nextUnrecordedOf(history, schedule, date, (later) => later.at > at);
    }
    if (next) beyond.push(next);
  }
  return { due, beyond };
}

/**
 * The soonest `capacity` reminders, one for each minute with unrecorded doses. A closed app cannot
 * add more, so the first dose left out gets a notice to open it.
 */
export function planReminders(records: Records, now: Date, capacity: number): ReminderPlan {
  const all = historiesOf(records).map((history) => upcoming(history, now));
  const byMinute = groupBy(
    all.flatMap(({ due }) => due),
    ({ at }) => String(at.getTime()),
  );
  const minutes = [...byMinute.keys()].map(Number).sort((a, b) => a - b);
  const reminders = minutes
    .slice(0, capacity)
    .map((minute) => reminderFor(new Date(minute), byMinute.get(String(minute))?.length ?? 0));

  const firstLeftOut = Math.min(
    minutes[capacity] ?? Infinity,
    ...all.flatMap(({ beyond }) => beyond.map(({ at }) => at.getTime())),
  );
  const lastCovered = reminders.findLast(({ at }) => at.getTime() < firstLeftOut);
  if (firstLeftOut < Infinity) reminders.push(reminderFor(new Date(firstLeftOut), 0));
  return { reminders, reachesUntil: lastCovered ? dateOf(lastCovered.at) : null };
}

/** Whether a reminder whose time has come still stands for an unrecorded dose. */
export function isReminderOpen(records: Records, id: string): boolean {
  const at = new Date(Number.parseInt(id, 10));
  if (Number.isNaN(at.getTime())) return false;
  return historiesOf(records).some((history) =>
    occurrencesOn(history, dateOf(at)).some(
      (one) => one.at.getTime() === at.getTime() && wantsReminder(history, one),
    ),
  );
}

/** Whether any schedule that can still come due has its reminder on. */
export const hasRemindersOn = (records: Records, today: LocalDate) =>
  records.schedules.some(
    (schedule) =>
      schedule.reminders &&
      !hasEnded(schedule, today) &&
      findById(records.treatments, schedule.treatmentId)?.status === 'active',
  );
