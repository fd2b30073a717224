import { accept, type Command } from '../change';
import { difference } from '../difference';
import type { Records } from '../model/records';
import { finish } from '../work';
import { pullBack } from './pull-back';
import { putForward } from './put-forward';
import { hasJumpedBack, stillInDoubt, withSetBack } from './set-back';
import { limitOf, mayBeAhead } from './stamps';

/** Our own records, corrected for what the clock shows now. The same object if nothing is amiss. */
export function withTrueClock(records: Records, now: Date): Records {
  const { settings } = records;
  const old = settings.setBack;
  // A clock that goes back further still is corrected from the records as they first were.
  if (old && (hasJumpedBack(old, now) || limitOf(now) < old.at)) {
    const restored = { ...putForward(records, old), settings: withSetBack(settings, undefined) };
    return withTrueClock(restored, now);
  }
  const pulled = mayBeAhead(records, now) ? pullBack(records, now) : null;
  const setBack = pulled?.setBack ?? stillInDoubt(records, now);
  const lists = pulled?.lists ?? records;
  if (lists === records && setBack === old) return records;
  return { ...lists, settings: withSetBack(settings, setBack) };
}

export const isClockInDoubt = (records: Records, now: Date) =>
  mayBeAhead(records, now) || records.settings.setBack !== undefined;

/** Cheap while the clock has been right, so it can run before every command. */
export const correctClock: Command = (records, { now }) => {
  const corrected = withTrueClock(records, now);
  if (corrected === records) return accept({});
  const { settings } = corrected;
  const change = finish(difference(records, corrected));
  return accept(settings === records.settings ? change : { ...change, settings });
};
