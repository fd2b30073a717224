import type { ScheduleDraft } from './domain';
import { afterMerging, ORDERS, sharedPartOf } from './devices';
import { expectStockToAddUp } from './invariants';
import { local, World } from './world';

/** Two phones that share a supply and a schedule, made on 4 January at 07:00. */
export function twoPhones(fields: Partial<ScheduleDraft> = {}, stock = 10) {
  const a = new World();
  const [supply, schedule] = [a.addSupply(stock), a.addSchedule(fields)];
  return { a, b: a.copy(), supply, schedule };
}

/** A phone after a merge at some moment. Both directions must give the same records. */
export function merged(a: World, b: World, moment: string) {
  a.now = b.now = local(moment);
  const [one, other] = [afterMerging(a, [b]), afterMerging(b, [a])];
  expect(sharedPartOf(other)).toEqual(sharedPartOf(one));
  expectStockToAddUp(one);
  expect(one.exported()).toEqual(one.records);
  return one;
}

/** A phone after merging three at some moment. Every order must give the same records. */
export function mergedInAnyOrder(phones: World[], moment: string) {
  const [one, ...others] = ORDERS.map((order) => {
    const [first, ...files] = order.map((at) => phones[at].at(moment));
    return afterMerging(first, files);
  });
  for (const other of others) expect(sharedPartOf(other)).toEqual(sharedPartOf(one));
  expectStockToAddUp(one);
  expect(one.exported()).toEqual(one.records);
  return one;
}

/** The records as an export of format version 1 holds them: with no edit log and no deletions. */
export function asVersion1(world: World) {
  const copy = world.copy('old');
  const text = JSON.stringify(copy.records, (key, value) => (key === 'edits' ? undefined : value));
  copy.records = { ...JSON.parse(text), deletions: [] };
  return copy;
}
