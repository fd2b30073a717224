import { dateOf, daysBetween, laterOf, shiftDate, type LocalDate } from '../calendar';
import { accept, edited, type Command } from '../change';
import { slotCoveredBy } from '../cover/cover';
import { clockOf } from '../entry-time';
import { historyOf, type TreatmentHistory } from '../history/history';
import type { ScheduledDose } from '../model/dose';
import { findById } from '../model/records';
import type { Pattern, Schedule } from '../model/schedule';
import { resolveDay } from '../occurrences/occurrences';
import { firstDateFrom } from '../patterns/pattern';
import { datesFrom, firstOf, hasEnded, previousDateOf, versionOn } from '../patterns/versions';
import { refuse } from '../problems';
import { keepingAsShown } from './keep-apart';
import { newVersion, reviseVersions, versionsBy } from './revise';
import { shifted, shiftedFollowers } from './shift';

const MOVABLE: Record<Pattern, boolean> = {
  daily: false,
  weekdays: false,
  everyNDays: true,
  weekly: true,
  monthly: true,
  cycle: false,
};

export interface Move {
  schedule: Schedule;
  dose: ScheduledDose;
  takenOn: LocalDate;
  /** How many days after its own the dose was taken; negative if early. */
  days: number;
  regimen: Schedule;
  /** The planned schedules that follow it, shifted too: they are its later steps. */
  followers: Schedule[];
}

/** A schedule's latest dose, if it was taken on another day than the one that it covers. */
function slippedDoseOf(history: TreatmentHistory, { id }: Schedule) {
  const dose = history.doses.byOccurrence.findLast(({ scheduleId }) => scheduleId === id);
  const slot = dose?.status === 'taken' ? slotCoveredBy(history, dose) : undefined;
  if (!dose || slot?.scheduleId !== id) return null;
  const [ownDate, takenOn] = [slot.date, clockOf(dose).date];
  // A dose that covers another day than it was recorded for has been moved by hand already.
  if (ownDate === takenOn || ownDate !== dose.occurrence.date) return null;

  const isDayDone = resolveDay(history, ownDate)
    .occurrences.filter(({ scheduleId }) => scheduleId === id)
    .every((one) => one.dose && (!one.dose.takenAt || clockOf(one.dose).date === takenOn));
  return isDayDone ? { dose, ownDate, takenOn } : null;
}

function moveOf(history: TreatmentHistory, schedule: Schedule, today: LocalDate): Move | null {
  const isMovable = MOVABLE[schedule.pattern] && schedule.intervalDays !== 1;
  const slipped = isMovable && !hasEnded(schedule, today) && slippedDoseOf(history, schedule);
  if (!slipped) return null;
  const { dose, ownDate, takenOn } = slipped;
  // The pattern has been moved since, by hand or from this very dose.
  if (versionOn(schedule, ownDate).startDate !== schedule.startDate) return null;

  const previous = previousDateOf(schedule, shiftDate(ownDate, -1));
  const handover = schedule.endDate && shiftDate(schedule.endDate, 1);
  const inTurn = history.schedules.filter((one) => one === schedule || one.startDate === handover);
  const [next] = firstOf(datesFrom(inTurn, shiftDate(ownDate, 1)), 1);
  if (!next || next <= takenOn || next < today || (previous && previous >= takenOn)) return null;
  const days = daysBetween(ownDate, takenOn);
  const regimen = shifted(schedule, ownDate, days);
  const movedNext = firstDateFrom(regimen, shiftDate(takenOn, 1));
  if (movedNext < today || movedNext <= ownDate) return null;
  // An early dose is to cover the day taken, which a dose that covers nothing would claim.
  const hasOtherDoses = (date: LocalDate) => resolveDay(history, date).otherDoses.length > 0;
  if (days < 0 && [takenOn, ownDate].some(hasOtherDoses)) return null;

  const followers = shiftedFollowers(schedule, regimen, history.schedules);
  return followers && { schedule, dose, takenOn, days, regimen, followers };
}

/** Each schedule whose latest dose was taken on another day than its own, until its next dose. */
export const movesOnOffer = (history: TreatmentHistory, today: LocalDate): Move[] =>
  history.treatment.status === 'active'
    ? history.schedules.flatMap((schedule) => moveOf(history, schedule, today) ?? [])
    : [];

/** Shifts the pattern, the later steps and the end date, so that they count from a dose. */
export const countFromDose = (doseId: string): Command =>
  keepingAsShown((records, context) => {
    const today = dateOf(context.now);
    const treatment = findById(records.treatments, findById(records.doses, doseId)?.treatmentId);
    const moves = treatment ? movesOnOffer(historyOf(records, treatment), today) : [];
    const move = moves.find(({ dose }) => dose.id === doseId);
    if (!move) return refuse('cannotMove');

    // An early dose's own day goes, and it covers the day taken. A late dose keeps its own day.
    const { schedule, takenOn, days, regimen } = move;
    const effectiveFrom = days < 0 ? takenOn : laterOf(takenOn, today);
    const moved = edited(
      schedule,
      {
        ...newVersion(regimen, effectiveFrom, context.now),
        waivedOn: takenOn,
        ...(days > 0 && { countsFrom: takenOn }),
        earlierVersions: versionsBy(schedule, shiftDate(effectiveFrom, -1)),
        endDate: regimen.endDate,
      },
      context,
    );
    const followers = records.schedules.flatMap((stored) => {
      const plan = findById(move.followers, stored.id);
      if (!plan) return [];
      const versions = reviseVersions(stored, plan, context.now);
      return edited(stored, { ...versions, endDate: plan.endDate }, context);
    });
    return accept({ schedules: { replace: [moved, ...followers] } }, { id: schedule.id });
  });
