import { dateOf, earlierOf, shiftDate, type LocalDate } from '../calendar';
import type { TreatmentHistory } from '../history/history';
import type { Records } from '../model/records';
import type { Schedule, ScheduleDraft } from '../model/schedule';
import { resolveDay, type Occurrence } from '../occurrences/occurrences';
import { datesBackFrom, datesFrom, firstOf } from '../patterns/versions';
import { changeoverWith } from './overlap';
import { stoppedByLaterStart, workOutSave, type ScheduleAnswers } from './save-schedule';

const DOSES_BEFORE_CHANGEOVER = 2;
const DOSES_AFTER_CHANGEOVER = 4;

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
  const changeover = save.overlapping
    .map((other) => changeoverWith(save, other, today))
    .reduce(earlierOf);
  return { asks: 'endEarlier', about: save.overlapping, changeover };
}
