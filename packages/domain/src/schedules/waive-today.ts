import type { LocalDate } from '../calendar';
import { dosesRecordedFor, type TreatmentHistory } from '../history/history';
import { entriesOn } from '../history/lookups';
import type { Schedule } from '../model/schedule';
import { isWaived, slotsOf } from '../patterns/slots';
import { hasEnded } from '../patterns/versions';
import type { Saving } from './overlap';

/** The doses taken today, if today had no occurrence. */
function takenOffSchedule(history: TreatmentHistory, today: LocalDate) {
  const slots = history.schedules.flatMap((schedule) => slotsOf(schedule, today));
  if (!slots.every(isWaived) || dosesRecordedFor(history, today).length > 0) return [];
  return entriesOn(history.doses.byTime, today).filter(({ status }) => status === 'taken');
}

/** An edit or a replacement adds no dose to a day that had none, and on which one was taken. */
export function waivingToday(
  history: TreatmentHistory,
  { stored, own, others }: Saving,
  today: LocalDate,
): Schedule {
  const taken = takenOffSchedule(history, today);
  const runsOn = (id: string) => others.some((other) => other.id === id && !hasEnded(other, today));
  const replaces =
    stored !== undefined ||
    history.schedules.some((old) => !hasEnded(old, today) && !runsOn(old.id)) ||
    taken.some(({ scheduleId }) => scheduleId !== null && !runsOn(scheduleId));
  const waives = taken.length > 0 && replaces && slotsOf(own, today).length > 0;
  return waives ? { ...own, waivedOn: today } : own;
}
