import { datesBetween, shiftDate, statusOf } from './domain';
import type { World } from './world';

/** What the screens show around today. The fixtures of older formats hold their own release's. */
export function answersOf(world: World) {
  const { taken, skipped, missed, percent } = world.adherence();
  const days = datesBetween(shiftDate(world.today, -6), shiftDate(world.today, 3));
  return {
    rows: days.flatMap((date) =>
      world.agenda(date).occurrences.map((one) => {
        const { amount, unit } = one;
        return [date, one.time, amount, unit, statusOf(one, world.now), one.dose?.id].join(' ');
      }),
    ),
    earlier: world.earlier(),
    next: world.next(),
    stock: world.records.supplies.map(({ quantity }) => quantity),
    adherence: { taken, skipped, missed, percent },
  };
}
