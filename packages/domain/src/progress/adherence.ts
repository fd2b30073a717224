import { dateOf, datesBetween, shiftDate, type LocalDate } from '../calendar';
import type { TreatmentHistory } from '../history/history';
import { isMissed, resolveDay } from '../occurrences/occurrences';
import { addedOn } from '../patterns/versions';

export interface Adherence {
  taken: number;
  skipped: number;
  missed: number;
  /** Null with nothing to count. */
  percent: number | null;
  /** The day from which a dose can be missed, when that falls inside the range. */
  missesCountFrom: LocalDate | null;
}

/** The first day of a range of `days` days that ends today. */
const rangeStart = (days: number, now: Date) => shiftDate(dateOf(now), 1 - days);

/** Rounded, but never up to 100 or down to 0. */
function percentOf(part: number, whole: number) {
  const rounded = Math.round((100 * part) / whole);
  return part > 0 && part < whole ? Math.min(99, Math.max(1, rounded)) : rounded;
}

/** Scheduled doses count on their occurrence's date. One-off doses don't count. */
export function adherenceOf(history: TreatmentHistory, days: number, now: Date): Adherence {
  const from = rangeStart(days, now);
  const counts = { taken: 0, skipped: 0, missed: 0 };
  for (const date of datesBetween(from, dateOf(now))) {
    const { occurrences, otherDoses } = resolveDay(history, date);
    for (const dose of otherDoses) counts[dose.status]++;
    for (const occurrence of occurrences) {
      if (occurrence.dose) counts[occurrence.dose.status]++;
      else if (isMissed(occurrence, now)) counts.missed++;
    }
  }

  const total = counts.taken + counts.skipped + counts.missed;
  const [first] = history.schedules;
  const savedOn = first ? addedOn(first) : from;
  return {
    ...counts,
    percent: total === 0 ? null : percentOf(counts.taken, total),
    missesCountFrom: savedOn > from ? savedOn : null,
  };
}
