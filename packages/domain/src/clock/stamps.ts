import { DAY_MS, laterOf, MINUTE_MS } from '../calendar';
import type { Tracked } from '../model/fields';
import type { Collections } from '../model/records';
import type { Settings } from '../model/settings';
import { sharedStart } from '../sorted';

export type Stamped = Collections & { settings?: Settings };

/** Two devices' clocks can differ by this much and both be right. */
const TOLERANCE_MS = 5 * MINUTE_MS;
/** No clock that is behind explains a stamp from here on. */
export const NEVER_RIGHT = '2200';
/** Before the app existed, so a clock that shows it has been reset. */
const RESET_BEFORE = new Date('2026-01-01');

export const limitOf = (now: Date) => new Date(now.getTime() + TOLERANCE_MS).toISOString();

type Entries = readonly Tracked[];
const lastLooks = new WeakMap<Tracked, { among: Entries; latest: string }>();

/** No entry was changed after this. If none was after `limit`, a save's own alone are looked at. */
function latestChangeIn(entries: Entries, limit: string) {
  const [first] = entries;
  if (!first) return '';
  const last = lastLooks.get(first);
  const known = last && last.latest <= limit ? sharedStart(last.among, entries) : 0;
  const latest = entries
    .slice(known)
    .reduce((at, { updatedAt }) => laterOf(at, updatedAt), last && known > 0 ? last.latest : '');
  lastLooks.set(first, { among: entries, latest });
  return latest;
}

/** The latest stamp, if it lies ahead of the clock. */
export function stampAheadIn(records: Collections, now: Date): string | null {
  const { treatments, schedules, supplies, doses, symptoms, metrics } = records;
  const limit = limitOf(now);
  const latest = [...treatments, ...schedules, ...supplies]
    .map(({ updatedAt }) => updatedAt)
    .concat([doses, symptoms, metrics].map((entries) => latestChangeIn(entries, limit)))
    .concat([records.adjustments, records.deletions].map((list) => list.at(-1)?.at ?? ''))
    .reduce(laterOf);
  return latest > limit ? latest : null;
}

export const mayBeAhead = (records: Collections, now: Date) => stampAheadIn(records, now) !== null;

export function eachStamp(records: Collections, visit: (stamp: string) => void) {
  const { treatments, schedules, supplies, doses, symptoms, metrics } = records;
  const visitRecord = ({ createdAt, updatedAt, edits, mergedFrom }: Tracked) => {
    visit(createdAt);
    visit(updatedAt);
    edits?.forEach(({ at }) => visit(at));
    (mergedFrom as Tracked[] | undefined)?.forEach(visitRecord);
  };
  for (const list of [treatments, schedules, supplies, doses, symptoms, metrics]) {
    list.forEach(visitRecord);
  }
  for (const list of [records.adjustments, records.deletions]) list.forEach(({ at }) => visit(at));
}

/** Days of records that all lie in the future tell of a clock that is behind now. */
function beganInThePast(
  { treatments, supplies, symptoms, metrics, settings }: Stamped,
  limit: string,
) {
  const hasNoRecords = [treatments, supplies, symptoms, metrics].every(
    ({ length }) => length === 0,
  );
  const first = [treatments[0], supplies[0]].some((one) => one && one.createdAt <= limit);
  return (hasNoRecords || first) && (settings?.acceptedAt ?? '') <= limit;
}

/**
 * The stamps that a clock which was ahead made, oldest first, and the instant after which they
 * belong. They form an island: they span less time than lies between them and the present. A
 * history that merely runs on past the present means that the clock is behind now, and stays.
 */
export function findIsland(records: Stamped, now: Date) {
  const limit = limitOf(now);
  const future = new Set<string>();
  let lastTrue = '';
  eachStamp(records, (stamp) => {
    if (stamp > limit) future.add(stamp);
    else if (stamp > lastTrue) lastTrue = stamp;
  });
  // A dose from between two spells of a wrong clock has been stamped forward, but kept its time.
  const present = now.toISOString();
  for (const { at, createdAt } of records.doses) {
    if (createdAt > limit && at <= present) lastTrue = laterOf(lastTrue, at);
  }

  const stamps = [...future].sort();
  const possible = stamps.filter((stamp) => stamp < NEVER_RIGHT);
  const [first = limit, last = limit] = [possible[0], possible.at(-1)];
  const gap = Date.parse(first) - now.getTime();
  const span = Date.parse(last) - Date.parse(first);
  const longest = beganInThePast(records, limit) ? Math.max(DAY_MS, gap) : DAY_MS;
  if (possible.length > 0 && (now < RESET_BEFORE || span > longest)) {
    return { stamps: stamps.slice(possible.length), after: Date.parse(last), isBehind: true };
  }
  // What is only hours ahead was made just now. Anything else may be as old as the last true stamp.
  const justNow = now.getTime() - stamps.length - 1;
  const earliest = lastTrue ? Date.parse(lastTrue) : justNow;
  const after = gap < DAY_MS ? Math.max(earliest, justNow) : earliest;
  return { stamps, after, isBehind: false };
}
