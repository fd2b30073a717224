import type { LocalDate } from '../calendar';
import type { TreatmentHistory } from '../history/history';
import type { ScheduledDose } from '../model/dose';
import { recordedKeyOf, type OccurrenceRef, type Slot } from '../patterns/slots';
import { earlyCover } from './early-cover';
import { coverSameDay, type DayCover } from './same-day-cover';
import { strandedCover } from './stranded-cover';

/** Which dose covers each of a date's slots. See README.md in this folder. */
export function coverOn(history: TreatmentHistory, date: LocalDate): DayCover {
  const sameDay = coverSameDay(history, date);
  const { doseByKey, slotByDoseId } = earlyCover(history);
  const stranded = strandedCover(history);
  if (doseByKey.size + stranded.doseByKey.size === 0) return sameDay;
  return {
    slots: sameDay.slots.map((slot) => ({
      ...slot,
      dose: slot.dose ?? doseByKey.get(slot.key) ?? stranded.doseByKey.get(slot.key) ?? null,
    })),
    otherDoses: sameDay.otherDoses.filter(
      ({ id }) => !slotByDoseId.has(id) && !stranded.slotByDoseId.has(id),
    ),
  };
}

export const slotMeantBy = (history: TreatmentHistory, dose: ScheduledDose): Slot | undefined =>
  coverSameDay(history, dose.occurrence.date).slots.find((slot) => slot.dose?.id === dose.id) ??
  earlyCover(history).slotByDoseId.get(dose.id);

/** The slot that a dose covers now, if any. */
export const slotCoveredBy = (history: TreatmentHistory, dose: ScheduledDose): Slot | undefined =>
  slotMeantBy(history, dose) ?? strandedCover(history).slotByDoseId.get(dose.id);

/**
 * The key of the occurrence that a dose covers now, or of its own if it covers none. A stranded
 * dose keeps its own, so that a merge never takes it for one that was taken on another day.
 */
export const coveredKeyOf = (history: TreatmentHistory, dose: ScheduledDose): string =>
  slotMeantBy(history, dose)?.key ?? recordedKeyOf(dose);

/** What a dose stores about its occurrence: how that day looks now, so later edits can be told. */
export function describeDay(
  history: TreatmentHistory,
  { scheduleId, date, time }: OccurrenceRef,
  recordedOn: LocalDate,
): ScheduledDose['occurrence'] {
  const { slots } = coverOn(history, date);
  // A time that a moved dose covers goes by that dose's own time, as that is what frees it again.
  const dayTimes = slots
    .filter((slot) => slot.scheduleId === scheduleId)
    .map((slot) =>
      slot.time !== time && slot.dose?.occurrence.date === date
        ? slot.dose.occurrence.time
        : slot.time,
    );
  const alongside = slots
    .filter((slot) => slot.scheduleId !== scheduleId)
    .map((slot) => ({ scheduleId: slot.scheduleId, time: slot.time }));
  return { date, time, dayTimes: [...new Set(dayTimes)].sort(), alongside, recordedOn };
}
