import { dateOf, earlierOf, laterOf, shiftDate, type LocalDate } from '../calendar';
import type { Context } from '../change';
import { EARLIEST_DATE } from '../model/fields';
import type { Schedule } from '../model/schedule';
import { hasEnded } from '../patterns/versions';
import { isNew } from './revise';
import { beginningOf, cutBefore } from './span';

/** A save in the making: the schedule being saved, and the treatment's others as they will be. */
export interface Saving {
  /** The schedule that the form was opened on. */
  stored: Schedule | undefined;
  own: Schedule;
  others: Schedule[];
}

/** An edit applies from today, unless it replaces the schedule outright. */
const appliesFrom = ({ own }: Saving, today: LocalDate) =>
  isNew(own, today) ? EARLIEST_DATE : today;

/** A start date that is newly set takes effect no earlier than the save does. */
function ownStartOf(saving: Saving, today: LocalDate) {
  const { startDate } = saving.own;
  const isKept = startDate === saving.stored?.startDate;
  return isKept ? startDate : laterOf(startDate, appliesFrom(saving, today));
}

/** The first day on which the saved schedule and another would both run. */
export const changeoverWith = (saving: Saving, other: Schedule, today: LocalDate) =>
  [ownStartOf(saving, today), beginningOf(other, today), appliesFrom(saving, today)].reduce(
    laterOf,
  );

export function newlyOverlapping(saving: Saving, today: LocalDate) {
  const { stored, own, others } = saving;
  const overlap = (a: Schedule, b: Schedule) => {
    const starts = [beginningOf(a, today), beginningOf(b, today), appliesFrom(saving, today)];
    const first = starts.reduce(laterOf);
    return !hasEnded(a, first) && !hasEnded(b, first);
  };
  return others.filter(
    (other) => overlap(own, other) && !(stored && stored.id !== other.id && overlap(stored, other)),
  );
}

/** Of each two that overlap, ends the earlier. One that would never have run goes; its doses stay. */
export function endingEarlier(saving: Saving, overlapping: Schedule[], context: Context): Saving {
  const today = dateOf(context.now);
  const { stored, own } = saving;
  const startsLater = (other: Schedule) => beginningOf(other, today) > ownStartOf(saving, today);
  const others = saving.others.flatMap((other) =>
    overlapping.includes(other) && !startsLater(other)
      ? (cutBefore(other, changeoverWith(saving, other, today), context) ?? [])
      : other,
  );
  const [nextStart] = overlapping
    .filter(startsLater)
    .map((other) => beginningOf(other, today))
    .sort();
  if (!nextStart) return { stored, own, others };

  // The past days that an edited schedule had stay its own, and it gains none.
  const afterOldEnd = stored?.endDate ? shiftDate(stored.endDate, 1) : today;
  const keptUntil = earlierOf(appliesFrom(saving, today), afterOldEnd);
  return { stored, own: cutBefore(own, laterOf(nextStart, keptUntil), context) ?? own, others };
}
