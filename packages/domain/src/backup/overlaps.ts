import { dateOf, laterOf, type LocalDate } from '../calendar';
import { accept, type Command } from '../change';
import { withDeletions } from '../deletion';
import { idsOfRecord } from '../edit-log';
import { listingOf } from '../merge/twins';
import { findById, type Collections } from '../model/records';
import type { Schedule } from '../model/schedule';
import { beginningOf, cutBefore, overlap } from '../schedules/span';
import { compareText, groupBy } from '../sorted';

export interface NewOverlap {
  earlier: Schedule;
  later: Schedule;
  /** The first day on which both run. */
  changeover: LocalDate;
  /** Both start on that day, so the earlier could not end before it, and would go. */
  sameStart: boolean;
}

/** The pairs of schedules that overlap after a merge, and did on neither side. */
export function newOverlaps(merged: Collections, sides: readonly Collections[], today: LocalDate) {
  const listings = sides.map(({ schedules }) => listingOf(schedules));
  const onSides = (schedule: Schedule) =>
    listings.map((side) => idsOfRecord(schedule).flatMap((id) => side.get(id)?.record ?? [])[0]);

  return [...groupBy(merged.schedules, ({ treatmentId }) => treatmentId).values()].flatMap((own) => {
    const inOrder = own
      .map((schedule) => ({ schedule, start: beginningOf(schedule, today), was: onSides(schedule) }))
      .sort((a, b) => compareText(a.start, b.start));
    return inOrder.flatMap((later, index) =>
      inOrder.slice(0, index).flatMap((earlier): NewOverlap[] => {
        const isNoNews = earlier.was.some((a, side) => {
          const b = later.was[side];
          const asTheyWere = a === earlier.schedule && b === later.schedule;
          return a && b && (asTheyWere || overlap(a, b, today));
        });
        if (isNoNews || !overlap(earlier.schedule, later.schedule, today)) return [];
        const [changeover, sameStart] = [laterOf(earlier.start, later.start), earlier.start === later.start];
        return [{ earlier: earlier.schedule, later: later.schedule, changeover, sameStart }];
      }),
    );
  });
}

/** Ends the earlier of two on the day before the later starts. Its doses stay. */
export const endEarlierOf =
  ({ earlier, later, changeover, sameStart }: NewOverlap): Command =>
  ({ schedules }, context) => {
    const [a, b] = [findById(schedules, earlier.id), findById(schedules, later.id)];
    if (!a || !b || !overlap(a, b, dateOf(context.now))) return accept({});
    if (sameStart) return accept(withDeletions({ schedules: { remove: [a] } }, context));
    return accept({ schedules: { replace: [cutBefore(a, changeover, context)] } });
  };
