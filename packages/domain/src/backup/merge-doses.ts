import { isScheduled, type DoseEntry, type ScheduledDose } from '../model/dose';
import { findById, type Collections } from '../model/records';
import { historyOf } from '../occurrences/history';
import { coveredKeyOf } from '../occurrences/occurrences';
import { recordedKeyOf } from '../occurrences/slots';
import { withoutIds } from '../sorted';

/** Taken beats skipped, then the newer wins, and a tie keeps ours. */
const theirsWins = (ours: DoseEntry, theirs: DoseEntry) =>
  ours.status === theirs.status ? theirs.updatedAt > ours.updatedAt : theirs.status === 'taken';

/**
 * The doses that give way because both sides recorded the same occurrence. Each side's doses are
 * read against the merged schedules, so a time that one side moved is still the same occurrence.
 */
export function findDuplicateDoses(merged: Collections, ours: Collections, theirs: Collections) {
  const theirsOnly = withoutIds(theirs.doses, ours.doses).filter(isScheduled);
  if (theirsOnly.length === 0) return [];
  const oursOnly = withoutIds(ours.doses, theirs.doses).filter(isScheduled);
  if (oursOnly.length === 0) return [];

  const coveredBy = (side: Collections, dose: ScheduledDose) => {
    const treatment = findById(merged.treatments, dose.treatmentId);
    const history = treatment && historyOf({ ...merged, doses: side.doses }, treatment);
    return history ? coveredKeyOf(history, dose) : recordedKeyOf(dose);
  };

  const losers: DoseEntry[] = [];
  const matched = new Set<DoseEntry>();
  const match = (keyOf: (side: Collections, dose: ScheduledDose) => string) => {
    const unmatched = (doses: ScheduledDose[]) => doses.filter((dose) => !matched.has(dose));
    const oursByKey = new Map(unmatched(oursOnly).map((dose) => [keyOf(ours, dose), dose]));
    for (const dose of unmatched(theirsOnly)) {
      const twin = oursByKey.get(keyOf(theirs, dose));
      if (!twin) continue;
      matched.add(twin).add(dose);
      losers.push(theirsWins(twin, dose) ? twin : dose);
    }
  };
  match((_side, dose) => recordedKeyOf(dose));
  match(coveredBy);
  return losers;
}
