import { datesBetween, resolveDay, shiftDate } from './domain';
import type { World } from './world';

/** Every day on which a random run can have put a dose. */
export const daysInPlay = (world: World) => datesBetween('2027-03-08', shiftDate(world.today, 12));

export const occurrencesInPlay = (world: World) =>
  daysInPlay(world).flatMap((date) => world.agenda(date).occurrences);

/** What the screens would show. */
export const viewOf = (world: World) => ({
  days: daysInPlay(world).map((date) => {
    const { occurrences, otherDoses } = world.agenda(date);
    const rows = occurrences.map(({ key, dose }) => `${key} ${dose?.id} ${dose?.status}`);
    return [...rows, ...otherDoses.map(({ id }) => id)].join();
  }),
  earlier: world.earlier(),
  stock: world.records.supplies.map(({ quantity }) => quantity),
  adherence: world.records.treatments.length > 0 && world.adherence(30),
});

const millionths = (quantity: number) => Math.round(quantity * 1e6);

export function expectStockToAddUp({ records }: World) {
  for (const { id, quantity } of records.supplies) {
    const own = records.adjustments.filter(({ supplyId }) => supplyId === id);
    expect(own.reduce((total, { delta }) => total + millionths(delta), 0) / 1e6).toBe(quantity);
    expect(quantity).toBeGreaterThanOrEqual(0);
  }
}

const repeatsIn = (list: string[]) => list.filter((item, index) => list.indexOf(item) < index);

export function expectEachDoseOnce(world: World) {
  if (world.records.doses.length === 0) return;
  const recordedFor = world.records.doses.flatMap(({ scheduleId, occurrence }) =>
    occurrence ? [`${scheduleId} ${occurrence.date} ${occurrence.time}`] : [],
  );
  const shown = daysInPlay(world).flatMap((date) => {
    const { occurrences, otherDoses } = resolveDay(world.history, date);
    return [...occurrences.flatMap(({ dose }) => dose ?? []), ...otherDoses].map(({ id }) => id);
  });
  expect([...repeatsIn(recordedFor), ...repeatsIn(shown)]).toEqual([]);
}

/**
 * With ample stock, fixed rates and no count, each supply of the starting world holds what was put
 * in, less what the taken doses need.
 */
export function expectEachDoseDrawnOnce({ records }: World) {
  const taken = records.doses.filter(({ status }) => status === 'taken');
  const used = [taken.length, taken.reduce((total, { amount }) => total + 0.25 * amount, 0)];
  records.supplies.forEach(({ id, quantity }, index) => {
    const added = records.adjustments
      .filter(({ supplyId, reason }) => supplyId === id && reason === 'restock')
      .reduce((total, { delta }) => total + delta, 0);
    expect(quantity).toBeCloseTo(added - used[index], 6);
  });
}

export const CHANGES_TO_SUPPLIES = ['count', 'openNewOne', 'editRate', 'addSupply', 'deleteSupply'];
