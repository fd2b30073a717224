import { isScheduled, type DoseEntry } from '../model/dose';
import { findById, type Collections } from '../model/records';
import { coveredKeyOf } from '../cover/cover';
import { historyOf } from '../history/history';
import { recordedKeyOf } from '../patterns/slots';
import { groupBy, withoutIds } from '../sorted';
import { idsOf } from './integrity';

/** Taken beats skipped, then the newer wins, and a tie keeps ours. */
const theirsWins = (ours: DoseEntry, theirs: DoseEntry) =>
  ours.status === theirs.status ? theirs.updatedAt > ours.updatedAt : theirs.status === 'taken';

/**
 * The doses that give way because both sides recorded the same occurrence. Each side's doses are
 * read against the merged schedules, so a time that one side moved is still the same occurrence.
 */
export function findDuplicateDoses(merged: Collections, ours: Collections, theirs: Collections) {
  const ourIds = idsOf(ours.doses);
  const losers: DoseEntry[] = [];
  const matched = new Set<string>();
  const keepOne = (our: DoseEntry, their: DoseEntry) => {
    matched.add(our.id).add(their.id);
    losers.push(theirsWins(our, their) ? our : their);
  };

  for (const [a, b] of groupBy(merged.doses.filter(isScheduled), recordedKeyOf).values()) {
    if (!a || !b) continue;
    if (ourIds.has(a.id)) keepOne(a, b);
    else keepOne(b, a);
  }

  const onlyOn = (side: Collections, other: Collections) => {
    const places = new Map<string, DoseEntry>();
    for (const dose of withoutIds(side.doses, other.doses).filter(isScheduled)) {
      const treatment = findById(merged.treatments, dose.treatmentId);
      if (!treatment || matched.has(dose.id)) continue;
      places.set(coveredKeyOf(historyOf({ ...merged, doses: side.doses }, treatment), dose), dose);
    }
    return places;
  };
  // Placing doses is the costly part, and needless unless both sides have some of their own.
  if ([ours, theirs].some(({ doses }) => doses.length === merged.doses.length)) return losers;
  const oursOnly = onlyOn(ours, theirs);
  for (const [key, dose] of onlyOn(theirs, ours)) {
    const twin = oursOnly.get(key);
    if (twin) keepOne(twin, dose);
  }
  return losers;
}
