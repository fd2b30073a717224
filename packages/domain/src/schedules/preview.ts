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
import { historyOf, type TreatmentHistory } from '../history/history';
import { lastTakenDose } from '../history/lookups';
import { findById, type Records } from '../model/records';
import type { Schedule, ScheduleDraft } from '../model/schedule';
import {
  isMissed,
  isOpen,
  occurrencesOn,
  resolveDay,
  type Occurrence,
} from '../occurrences/occurrences';
import { nextUnrecorded } from '../occurrences/search';
import { addedOn, datesBackFrom, datesFrom, firstOf, hasEnded } from '../patterns/versions';
import { tryOut } from '../sequence';
import { stoppedByLaterStart, workOutSave, type ScheduleAnswers } from './save-schedule';
import { beginningOf } from './span';

const DATES_SHOWN = 4;
const DOSES_BEFORE_CHANGEOVER = 2;
const DOSES_AFTER_CHANGEOVER = 4;

export interface SchedulePreview {
  schedule: Schedule;
  before: TreatmentHistory;
  after: TreatmentHistory;
  nextDates: LocalDate[];
  /** The treatment's times that would still be unrecorded today. */
  leftToday: LocalTime[];
  /** Today gets no dose, because one was taken on it although none was scheduled. */
  waivesToday: boolean;
  /** From the last taken dose to the next unrecorded one. */
  gapMs: number | null;
  missesRemoved: number;
}

/** Only the past of a schedule that ends earlier than it did, or goes, can lose its misses. */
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
    .sort();
  const missesIn = (history: TreatmentHistory) =>
    datesBetween(from ?? shiftDate(today, 1), today)
      .flatMap((date) => resolveDay(history, date).occurrences)
      .filter((occurrence) => isMissed(occurrence, now)).length;
  return Math.max(0, missesIn(before) - missesIn(after));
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
  const lastTakenAt = lastTakenDose(saved, treatment.id)?.at;
  const since = new Date(lastTakenAt ?? now);
  const next = nextUnrecorded(after, today, ({ at }) => at > since);
  const waivesToday = schedule.waivedOn === today;
  return {
    schedule,
    before,
    after,
    nextDates: firstOf(datesFrom([schedule], shiftDate(today, waivesToday ? 1 : 0)), DATES_SHOWN),
    leftToday: occurrencesOn(after, today)
      .filter(isOpen)
      .map(({ time }) => time),
    waivesToday,
    gapMs: lastTakenAt && next ? next.at.getTime() - since.getTime() : null,
    missesRemoved: missesRemoved(before, after, now),
  };
}

/** The treatment's doses on either side of a date, and the shortest time between two of them. */
export function changeoverAt(history: TreatmentHistory, date: LocalDate) {
  const on = (dates: Iterable<LocalDate>, count: number) =>
    firstOf(dates, count + 1)
      .sort()
      .flatMap((day) => resolveDay(history, day).occurrences);
  const { schedules } = history;
  const doses: Occurrence[] = [
    ...on(datesBackFrom(schedules, shiftDate(date, -1)), DOSES_BEFORE_CHANGEOVER).slice(
      -DOSES_BEFORE_CHANGEOVER,
    ),
    ...on(datesFrom(schedules, date), DOSES_AFTER_CHANGEOVER).slice(0, DOSES_AFTER_CHANGEOVER),
  ];
  const instants = doses
    .map(({ dose, at }) => (dose?.takenAt ? Date.parse(dose.takenAt) : at.getTime()))
    .sort((a, b) => a - b);
  const gaps = instants.slice(1).map((instant, index) => instant - (instants[index] ?? 0));
  return { doses, shortestGapMs: gaps.length > 0 ? Math.min(...gaps) : null };
}

export interface ScheduleQuestion {
  /** The answer that it asks for. */
  asks: keyof ScheduleAnswers;
  /** The schedules that would stop, or that the saved one would overlap. */
  about: Schedule[];
  changeover: LocalDate;
}

/** What the user must still be asked before this can be saved. */
export function questionBeforeSaving(
  records: Records,
  id: string | null,
  draft: ScheduleDraft,
  answers: ScheduleAnswers,
  now: Date,
): ScheduleQuestion | null {
  const save = workOutSave(records, id, draft, answers, { now, newId: () => 'preview' });
  if (!save.ok) return null;
  const today = dateOf(now);
  const stopped = stoppedByLaterStart(save.history, save.stored, draft, today);
  if (answers.goOn === undefined && stopped.length > 0) {
    return { asks: 'goOn', about: stopped, changeover: draft.startDate };
  }
  if (answers.endEarlier !== undefined || save.overlapping.length === 0) return null;
  const ownStart = beginningOf(save.own, today);
  const [changeover = ownStart] = save.overlapping
    .map((other) => laterOf(ownStart, beginningOf(other, today)))
    .sort();
  return { asks: 'endEarlier', about: save.overlapping, changeover };
}
