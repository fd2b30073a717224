import { applyChange } from '../apply-change';
import {
  dateOf,
  datesBetween,
  laterOf,
  shiftDate,
  type LocalDate,
  type LocalTime,
} from '../calendar';
import type { Command } from '../change';
import { earlyCover } from '../cover/early-cover';
import { historyOf, type TreatmentHistory } from '../history/history';
import { lastTakenDose, wasTakenOffSchedule } from '../history/lookups';
import { findById, type Records } from '../model/records';
import type { Schedule } from '../model/schedule';
import { isMissed, isOpen, occurrencesOn, resolveDay } from '../occurrences/occurrences';
import { nextUnrecorded } from '../occurrences/search';
import { addedOn, datesFrom, firstOf, hasEnded } from '../patterns/versions';
import { tryOut } from '../sequence';

const DATES_SHOWN = 4;

export interface SchedulePreview {
  schedule: Schedule;
  before: TreatmentHistory;
  after: TreatmentHistory;
  /** The schedule's next dates with something to record, whether or not the treatment is paused. */
  nextDates: LocalDate[];
  /** The treatment's times that would still be unrecorded today. */
  leftToday: LocalTime[];
  /** Today gets no dose, because one was taken on it although none was scheduled. */
  waivesToday: boolean;
  /** From the last taken dose to the next unrecorded one. */
  gapMs: number | null;
  missesRemoved: number;
}

const datesNewlyCovered = (before: TreatmentHistory, after: TreatmentHistory) =>
  [...earlyCover(after).slotByDoseId.values()].flatMap(({ key, date }) =>
    earlyCover(before).doseByKey.has(key) ? [] : date,
  );

/** A miss goes only if its schedule goes or ends earlier than it did, or an early dose moves to it. */
function missesRemoved(before: TreatmentHistory, after: TreatmentHistory, now: Date) {
  const today = dateOf(now);
  const [from] = before.schedules
    .flatMap((old) => {
      const kept = findById(after.schedules, old.id);
      if (!kept) return [addedOn(old)];
      const endsEarlier =
        kept.endDate && hasEnded(kept, today) && !hasEnded(old, shiftDate(kept.endDate, 1));
      return endsEarlier && kept.endDate ? [laterOf(shiftDate(kept.endDate, 1), addedOn(old))] : [];
    })
    .concat(datesNewlyCovered(before, after))
    .sort();
  const missesIn = (history: TreatmentHistory) =>
    datesBetween(from ?? shiftDate(today, 1), today)
      .flatMap((date) => resolveDay(history, date).occurrences)
      .filter((occurrence) => isMissed(occurrence, now)).length;
  return Math.max(0, missesIn(before) - missesIn(after));
}

function* openDatesOf(history: TreatmentHistory, schedule: Schedule, from: LocalDate) {
  for (const date of datesFrom([schedule], from)) {
    const { occurrences } = resolveDay(history, date);
    if (occurrences.some((one) => one.scheduleId === schedule.id && isOpen(one))) yield date;
  }
}

/** What saving would lead to, found by running the very command that Save runs. */
export function previewSchedule(
  records: Records,
  save: Command,
  now: Date,
): SchedulePreview | null {
  const outcome = tryOut(records, save, now);
  if (!outcome) return null;
  const saved = applyChange(records, outcome.change);
  const schedule = findById(saved.schedules, outcome.id);
  const treatment = findById(saved.treatments, schedule?.treatmentId);
  if (!schedule || !treatment) return null;

  const today = dateOf(now);
  const [before, after] = [historyOf(records, treatment), historyOf(saved, treatment)];
  const lastTakenAt = lastTakenDose(saved, treatment.id, now)?.at;
  const since = new Date(lastTakenAt ?? now);
  const next = nextUnrecorded(after, today, ({ at }) => at > since);
  const nextDates = firstOf(openDatesOf(after, schedule, today), DATES_SHOWN);
  return {
    schedule,
    before,
    after,
    nextDates,
    leftToday: occurrencesOn(after, today)
      .filter(isOpen)
      .map(({ time }) => time),
    waivesToday: schedule.waivedOn === today && wasTakenOffSchedule(after, today),
    gapMs: lastTakenAt && next ? next.at.getTime() - since.getTime() : null,
    missesRemoved: missesRemoved(before, after, now),
  };
}
