import { dateOf, earlierOf, laterOf, shiftDate, type LocalDate } from '../calendar';
import { accept, type Command } from '../change';
import { earliestDoseTime } from '../entry-time';
import type { TreatmentHistory } from '../history/history';
import { GAP_DAYS } from '../occurrences/earlier';
import type { Occurrence } from '../occurrences/occurrences';
import { occurrencesBetween } from '../occurrences/search';
import { keyOf, type OccurrenceRef } from '../patterns/slots';

/** The unrecorded past between two dates, from before the schedule was saved too. */
export function fillableBetween(
  history: TreatmentHistory,
  from: LocalDate,
  to: LocalDate,
  now: Date,
): Occurrence[] {
  const earliest = earliestDoseTime(history.treatment);
  const days = occurrencesBetween(
    history,
    laterOf(from, dateOf(earliest)),
    earlierOf(to, dateOf(now)),
  );
  return days.filter(({ dose, at }) => !dose && at >= earliest && at <= now);
}

const listAgain =
  (refs: readonly OccurrenceRef[]): Command =>
  ({ settings }) => {
    const keys = new Set(refs.map(keyOf));
    const leftUnrecorded = settings.leftUnrecorded.filter((key) => !keys.has(key));
    return accept({ settings: { ...settings, leftUnrecorded } });
  };

/** Takes missed doses off Today's line about gaps. They stay unrecorded, and still count as missed. */
export const leaveUnrecorded =
  (refs: readonly OccurrenceRef[]): Command =>
  ({ settings }, { now }) => {
    // A key starts with its date, and the line looks no further back than this.
    const oldest = shiftDate(dateOf(now), -GAP_DAYS);
    const keys = [...settings.leftUnrecorded, ...refs.map(keyOf)].filter((key) => key >= oldest);
    const leftUnrecorded = [...new Set(keys)];
    return accept({ settings: { ...settings, leftUnrecorded } }, { undo: listAgain(refs) });
  };
