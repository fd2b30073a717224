import type { LocalDate } from '../calendar';
import type { ScheduledDose } from '../model/dose';
import { findById } from '../model/records';
import { hasEnded } from '../schedules/pattern';
import { compareText, groupBy } from '../sorted';
import { dosesRecordedFor, type TreatmentHistory } from './history';
import { pairTimes } from './pair-times';
import { recordedKeyOf, slotsOf, type Slot } from './slots';

export interface CoveredSlot extends Slot {
  dose: ScheduledDose | null;
}

export interface DayCover {
  slots: CoveredSlot[];
  /** Doses recorded for this date that cover none of its slots. */
  loose: ScheduledDose[];
}

/** The dose's schedule, unless it has been deleted or now ends before the dose's date. */
export function survivingSchedule({ schedules }: TreatmentHistory, dose: ScheduledDose) {
  const schedule = findById(schedules, dose.scheduleId);
  return schedule && !hasEnded(schedule, dose.occurrence.date) ? schedule : null;
}

type DayTime = Pick<Slot, 'scheduleId' | 'time'>;

const missingFrom = <Time extends DayTime>(day: readonly DayTime[], times: readonly Time[]) =>
  times.filter((a) => !day.some((b) => a.scheduleId === b.scheduleId && a.time === b.time));

/** Lets doses that saw the same day cover the times that theirs moved to. */
function coverMovedTimes(history: TreatmentHistory, slots: CoveredSlot[], doses: ScheduledDose[]) {
  const [sample] = doses;
  if (!sample) return;
  const { scheduleId, occurrence } = sample;
  // Any of the treatment's schedules can take over from one that has gone.
  const orphaned = !survivingSchedule(history, sample);
  const then: DayTime[] = occurrence.dayTimes.map((time) => ({ scheduleId, time }));
  if (orphaned) then.push(...occurrence.alongside);
  const now = orphaned ? slots : slots.filter((slot) => slot.scheduleId === scheduleId);

  const gone = missingFrom(now, then)
    .sort((a, b) => compareText(a.time, b.time))
    .map(({ time, scheduleId: owner }) => {
      const dose = doses.find((one) => one.scheduleId === owner && one.occurrence.time === time);
      return { time, dose, recorded: dose !== undefined };
    });
  const targets = missingFrom(then, now).map((slot) => ({
    slot,
    time: slot.time,
    recorded: slot.dose !== null,
  }));
  for (const [{ dose }, { slot }] of pairTimes(gone, targets)) {
    if (dose) slot.dose = dose;
  }
}

const dayAsSeenBy = ({ scheduleId, occurrence }: ScheduledDose) =>
  JSON.stringify([scheduleId, occurrence.dayTimes, occurrence.alongside]);

/** One date's slots in time order, each with the dose recorded for that date that covers it. */
export function coverSameDay(history: TreatmentHistory, date: LocalDate): DayCover {
  const doses = dosesRecordedFor(history, date);
  const byKey = new Map(doses.map((dose) => [recordedKeyOf(dose), dose]));
  const slots = history.schedules
    .flatMap((schedule) => slotsOf(schedule, date))
    .map((slot) => ({ ...slot, dose: byKey.get(slot.key) ?? null }))
    .sort((a, b) => compareText(a.time, b.time));
  const coversNothing = (dose: ScheduledDose) => !slots.some((slot) => slot.dose === dose);

  for (const group of groupBy(doses.filter(coversNothing), dayAsSeenBy).values()) {
    coverMovedTimes(history, slots, group);
  }
  return { slots, loose: doses.filter(coversNothing) };
}
