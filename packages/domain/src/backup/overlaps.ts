import { laterOf, type LocalDate } from '../calendar';
import { accept, type Command } from '../change';
import { withDeletions } from '../deletion';
import { idsOfRecord } from '../edit-log';
import { listingOf } from '../merge/twins';
import { findById, type Collections } from '../model/records';
import type { Schedule } from '../model/schedule';
import { hasEnded } from '../patterns/versions';
import { keepingAsShown } from '../schedules/keep-apart';
import { beginningOf, cutBefore } from '../schedules/span';
import { compareText, groupBy } from '../sorted';

export interface NewOverlap {
  earlier: Schedule;
  later: Schedule;
  /** The first day on which both run. */
  changeover: LocalDate;
}

function overlap(a: Schedule, b: Schedule, today: LocalDate) {
  const first = laterOf(beginningOf(a, today), beginningOf(b, today));
  return !hasEnded(a, first) && !hasEnded(b, first);
}

/** The pairs of schedules that overlap after a merge, and did on neither side. */
export function newOverlaps(merged: Collections, sides: readonly Collections[], today: LocalDate) {
  const listings = sides.map(({ schedules }) => listingOf(schedules));
  const onSides = (schedule: Schedule) =>
    listings.map((side) => idsOfRecord(schedule).flatMap((id) => side.get(id)?.record ?? [])[0]);

  return [...groupBy(merged.schedules, ({ treatmentId }) => treatmentId).values()].flatMap(
    (own) => {
      const inOrder = own
        .map((schedule) => ({
          schedule,
          start: beginningOf(schedule, today),
          was: onSides(schedule),
        }))
        .sort((a, b) => compareText(a.start, b.start));
      return inOrder.flatMap((later, index) =>
        inOrder.slice(0, index).flatMap((earlier): NewOverlap[] => {
          const isNoNews = earlier.was.some((a, side) => {
            const b = later.was[side];
            const asTheyWere = a === earlier.schedule && b === later.schedule;
            return a && b && (asTheyWere || overlap(a, b, today));
          });
          if (isNoNews || !overlap(earlier.schedule, later.schedule, today)) return [];
          return [{ earlier: earlier.schedule, later: later.schedule, changeover: later.start }];
        }),
      );
    },
  );
}

/** Ends the earlier on the day before the later starts. If it never ran, it goes; its doses stay. */
export const endEarlierOf = ({ earlier, changeover }: NewOverlap): Command =>
  keepingAsShown(({ schedules }, context) => {
    const schedule = findById(schedules, earlier.id);
    if (!schedule) return accept({});
    const cut = cutBefore(schedule, changeover, context);
    return accept(
      withDeletions({ schedules: cut ? { replace: [cut] } : { remove: [schedule] } }, context),
    );
  });
