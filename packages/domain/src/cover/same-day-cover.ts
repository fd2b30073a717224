import { minutesOf, type LocalDate } from '../calendar';
import { dosesRecordedFor, type TreatmentHistory } from '../history/history';
import type { ScheduledDose } from '../model/dose';
import { slotsOf, type Slot } from '../patterns/slots';
import { compareText, groupBy } from '../sorted';
import { pairTimes } from './pair-times';

export interface DayCover {
  slots: Slot[];
  /** Doses recorded for this date that cover none of its slots. */
  otherDoses: ScheduledDose[];
}

type DayTime = Pick<Slot, 'scheduleId' | 'time'>;

const isSameTime = (a: DayTime, b: DayTime) => a.scheduleId === b.scheduleId && a.time === b.time;

/** Lets doses that saw the same day cover the times that theirs moved to. */
function coverMovedTimes(slots: Slot[], doses: ScheduledDose[]) {
  const [sample] = doses;
  if (!sample) return;
  const { dayTimes, alongside } = sample.occurrence;
  const seen = [...dayTimes.map((time) => ({ scheduleId: sample.scheduleId, time })), ...alongside];

  const gone = seen
    .filter((then) => !slots.some((slot) => isSameTime(slot, then)))
    .sort((a, b) => compareText(a.time, b.time))
    .map((then) => {
      const dose = doses.find(({ scheduleId, occurrence: { time } }) =>
        isSameTime({ scheduleId, time }, then),
      );
      return { ...then, dose, recorded: dose !== undefined };
    });
  const appeared = slots
    .filter((slot) => !seen.some((then) => isSameTime(slot, then)))
    .map((slot) => ({ scheduleId: slot.scheduleId, time: slot.time, slot, recorded: !!slot.dose }));

  // A time moves within its schedule if it can, and else to one that replaces or shares that one.
  const within = [...groupBy(gone, ({ scheduleId }) => scheduleId)].flatMap(([id, own]) =>
    pairTimes(
      own,
      appeared.filter(({ scheduleId }) => scheduleId === id),
    ),
  );
  const paired = new Set<DayTime>(within.flat());
  const isUnpaired = (time: DayTime) => !paired.has(time);
  const across = pairTimes(gone.filter(isUnpaired), appeared.filter(isUnpaired));
  for (const [{ dose }, { slot }] of [...within, ...across]) {
    if (dose) slot.dose = dose;
  }
}

/**
 * Doses that saw different days are paired apart, and can leave one over. A day never asks for more
 * than its fullest plan less what is recorded, so such a dose takes the nearest open time.
 */
function coverExcess(slots: Slot[], doses: readonly ScheduledDose[], leftOver: ScheduledDose[]) {
  const seen = doses.map(
    ({ occurrence }) => occurrence.dayTimes.length + occurrence.alongside.length,
  );
  const owed = Math.max(slots.length, ...seen) - doses.length;
  for (const dose of leftOver) {
    const shiftTo = ({ time }: Slot) => Math.abs(minutesOf(time) - minutesOf(dose.occurrence.time));
    const open = slots.filter((slot) => !slot.dose).sort((a, b) => shiftTo(a) - shiftTo(b));
    if (open[0] && open.length > owed) open[0].dose = dose;
  }
}

const dayAsSeenBy = ({ scheduleId, occurrence }: ScheduledDose) =>
  JSON.stringify([scheduleId, occurrence.dayTimes, occurrence.alongside]);

/** One date's slots in time order, each with the dose recorded for that date that covers it. */
export function coverSameDay(history: TreatmentHistory, date: LocalDate): DayCover {
  const { schedules } = history;
  const slots: Slot[] = [];
  for (const schedule of schedules) slots.push(...slotsOf(schedule, date));
  if (schedules.length > 1) slots.sort((a, b) => compareText(a.time, b.time));

  const moved: ScheduledDose[] = [];
  const doses = dosesRecordedFor(history, date);
  for (const dose of doses) {
    const own = { scheduleId: dose.scheduleId, time: dose.occurrence.time };
    const slot = slots.find((one) => isSameTime(one, own));
    if (slot && !slot.dose) slot.dose = dose;
    else moved.push(dose);
  }
  if (moved.length === 0) return { slots, otherDoses: moved };
  for (const group of groupBy(moved, dayAsSeenBy).values()) coverMovedTimes(slots, group);
  const leftOver = () => moved.filter((dose) => !slots.some((slot) => slot.dose === dose));
  coverExcess(slots, doses, leftOver());
  return { slots, otherDoses: leftOver() };
}
