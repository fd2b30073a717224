// Stamps ahead of the clock do not say which was wrong: the clock then, or the clock now. So a
// correction can be taken back until time has told.
import { DAY_MS } from '../calendar';
import { findById, type Records } from '../model/records';
import type { SetBack, Settings } from '../model/settings';
import { isSame } from '../same';
import { limitOf } from './stamps';

/** Nobody lives with a wrong date for longer. */
const LONGEST_DOUBT_MS = 14 * DAY_MS;

export function withSetBack(settings: Settings, setBack: SetBack | undefined): Settings {
  const { setBack: old, ...rest } = settings;
  if (isSame(old, setBack)) return settings;
  return setBack ? { ...rest, setBack } : rest;
}

/** The clock is back where it was, without having been seen on the way there. */
export const hasJumpedBack = ({ until }: SetBack, now: Date) => limitOf(now) >= until;

/** What still has to be kept of a correction. A deleted record leaves nothing in it. */
export function stillInDoubt(records: Records, now: Date): SetBack | undefined {
  const { setBack } = records.settings;
  if (!setBack) return undefined;
  const [at, until] = [Date.parse(setBack.at), Date.parse(setBack.until)];
  if (now.getTime() - at > Math.min(LONGEST_DOUBT_MS, (until - at) / 2)) return undefined;

  const treatments = setBack.treatments.filter(({ id }) => findById(records.treatments, id));
  const schedules = setBack.schedules.filter(({ id }) => findById(records.schedules, id));
  const isWhole =
    treatments.length === setBack.treatments.length &&
    schedules.length === setBack.schedules.length;
  return isWhole ? setBack : { ...setBack, treatments, schedules };
}
