import { laterOf } from '../calendar';
import { clockOf } from '../entry-time';
import { perHistory } from '../history/history';
import type { ScheduledDose } from '../model/dose';
import { slotsOf, type Slot } from '../patterns/slots';
import { datesFrom, firstOf } from '../patterns/versions';
import { asOf, displacedDoses, type Home } from './displaced-doses';
import { coverSameDay } from './same-day-cover';

/** Nobody takes more days' doses ahead than this, and it bounds the work for an edited file. */
const MOST_DATES_TRIED = 14;

export interface EarlyCover {
  doseByKey: ReadonlyMap<string, ScheduledDose>;
  slotByDoseId: ReadonlyMap<string, Slot>;
}

/**
 * A dose taken early, for a day that an edit then removed, covers the schedule's first open
 * occurrence from the day of that edit on. Edits made after the dose's own day do not move it.
 */
export const earlyCover = perHistory<void, EarlyCover>((history) => {
  const doseByKey = new Map<string, ScheduledDose>();
  const slotByDoseId = new Map<string, Slot>();
  /** Slots that a dose covered until a later edit removed their day. */
  const spent = new Set<string>();

  function firstOpenSlot(dose: ScheduledDose, { schedule, from }: Home) {
    const takenOn = clockOf(dose).date;
    const then = asOf(schedule, dose.occurrence.date);
    const dates = datesFrom([then], laterOf(takenOn, from ?? ''));
    for (const date of firstOf(dates, MOST_DATES_TRIED)) {
      const slots = coverSameDay(history, date).slots.filter((s) => s.scheduleId === schedule.id);
      const open = slots.find((slot) => !slot.dose && !doseByKey.has(slot.key));
      if (open) return open;
      const gone = slots.length === 0 && slotsOf(then, date).find(({ key }) => !spent.has(key));
      if (!gone) continue;
      spent.add(gone.key);
      break;
    }
    return [];
  }

  for (const { dose, homes } of displacedDoses(history)) {
    if (!coverSameDay(history, dose.occurrence.date).otherDoses.includes(dose)) continue;
    const [slot] = homes.flatMap((home) => firstOpenSlot(dose, home));
    if (!slot) continue;
    doseByKey.set(slot.key, dose);
    slotByDoseId.set(dose.id, { ...slot, dose });
  }
  return { doseByKey, slotByDoseId };
});
