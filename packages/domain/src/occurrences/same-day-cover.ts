import type { LocalDate } from '../calendar';
import type { ScheduledDose } from '../model/dose';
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
export function coverSameDay(history: TreatmentHistory, date: LocalDate): DayCover {
  const doses = dosesRecordedFor(history, date);
  const byKey = new Map(doses.map((dose) => [recordedKeyOf(dose), dose]));
  const slots = history.schedules
    .flatMap((schedule) => slotsOf(schedule, date))
    .map((slot) => ({ ...slot, dose: byKey.get(slot.key) ?? null }))
    .sort((a, b) => compareText(a.time, b.time));
  const coversNothing = (dose: ScheduledDose) => !slots.some((slot) => slot.dose === dose);

  for (const group of groupBy(doses.filter(coversNothing), dayAsSeenBy).values()) {
    coverMovedTimes(slots, group);
  }
  return { slots, loose: doses.filter(coversNothing) };
}
