import { applyChange } from '../apply-change';
import { dateOf, type LocalDate, type LocalTime } from '../calendar';
import type { Command } from '../change';
import { lastTakenDose } from '../doses/lookups';
import { findById, type Records } from '../model/records';
import { historyOf } from '../occurrences/history';
import { nextUnrecorded, occurrencesOn } from '../occurrences/occurrences';
import { nextDatesOf } from './pattern';

export interface SchedulePreview {
  nextDates: LocalDate[];
  /** The treatment's times that would still be unrecorded today. */
  leftToday: LocalTime[];
  /** From the last taken dose to the next unrecorded one. */
  gapMs: number | null;
}

const DATES_SHOWN = 4;

/** What saving would lead to, found by running the very command that Save runs. */
export function previewSchedule(
  records: Records,
  save: Command,
  now: Date,
): SchedulePreview | null {
  const outcome = save(records, { now, newId: () => 'preview' });
  if (!outcome.ok) return null;
  const after = applyChange(records, outcome.change);
  const schedule = findById(after.schedules, outcome.id);
  const treatment = findById(after.treatments, schedule?.treatmentId);
  if (!schedule || !treatment) return null;

  const today = dateOf(now);
  const history = historyOf(after, treatment);
  const open = occurrencesOn(history, today).filter((occurrence) => !occurrence.dose);
  const lastTakenAt = lastTakenDose(after, treatment.id)?.at;
  const since = new Date(lastTakenAt ?? now);
  const next = nextUnrecorded(history, today, ({ at }) => at > since);
  return {
    nextDates: nextDatesOf(schedule, today, DATES_SHOWN),
    leftToday: open.map((occurrence) => occurrence.time),
    gapMs: lastTakenAt && next ? next.at.getTime() - since.getTime() : null,
  };
}
