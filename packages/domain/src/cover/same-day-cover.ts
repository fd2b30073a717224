import type { LocalDate } from '../calendar';
import { dosesRecordedFor, perHistory } from '../history/history';
import type { ScheduledDose } from '../model/dose';
import { slotsOf, type Slot } from '../patterns/slots';
import { compareText, groupBy } from '../sorted';
import { pairTimes } from './pair-times';

export interface CoveredSlot extends Slot {
  dose: ScheduledDose | null;
}

export interface DayCover {
  slots: CoveredSlot[];
  /** Doses recorded for this date that cover none of its slots. */
  otherDoses: ScheduledDose[];
}

type DayTime = Pick<Slot, 'scheduleId' | 'time'>;

const isSameTime = (a: DayTime, b: DayTime) => a.scheduleId === b.scheduleId && a.time === b.time;

/** Lets doses that saw the same day cover the times that theirs moved to. */
function coverMovedTimes(slots: CoveredSlot[], doses: ScheduledDose[]) {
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

const dayAsSeenBy = ({ scheduleId, occurrence }: ScheduledDose) =>
  JSON.stringify([scheduleId, occurrence.dayTimes, occurrence.alongside]);

/** One date's slots in time order, each with the dose recorded for that date that covers it. */
export const coverSameDay = perHistory((history, date: LocalDate): DayCover => {
  const doses = dosesRecordedFor(history, date);
  const slots: CoveredSlot[] = [];
  for (const schedule of history.schedules) {
    for (const slot of slotsOf(schedule, date)) {
      const dose = doses.find(({ scheduleId, occurrence: { time } }) =>
        isSameTime({ scheduleId, time }, slot),
      );
      slots.push(Object.assign(slot, { dose: dose ?? null }));
    }
  }
  if (history.schedules.length > 1) slots.sort((a, b) => compareText(a.time, b.time));

  const coversNothing = (dose: ScheduledDose) => !slots.some((slot) => slot.dose === dose);
  const moved = doses.filter(coversNothing);
  if (moved.length === 0) return { slots, otherDoses: moved };
  for (const group of groupBy(moved, dayAsSeenBy).values()) coverMovedTimes(slots, group);
  return { slots, otherDoses: moved.filter(coversNothing) };
});
