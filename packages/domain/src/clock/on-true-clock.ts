import { applyChange } from '../apply-change';
import { followedBy, type Command } from '../change';
import { correctClock } from './correct-clock';
import { latestStampOf } from './stamps';

/** Before the app existed, so a clock that shows it has been reset. */
const RESET_BEFORE = new Date('2026-01-01');

/**
 * Runs a command as if the clock had always been right, and saves any correction with it. Under a
 * reset clock it runs at the latest stamp, or a pause or an edit would reach back over all history.
 */
export const onTrueClock =
  (command: Command): Command =>
  (records, context) => {
    const latest = context.now < RESET_BEFORE && new Date(latestStampOf(records));
    if (latest && latest >= RESET_BEFORE) {
      const outcome = command(records, { ...context, now: latest });
      // That is no time for a dose, which the clock's own time then gets refused.
      return outcome.ok && outcome.change.doses?.add?.length ? command(records, context) : outcome;
    }

    const correction = correctClock(records, context);
    if (!correction.ok || Object.keys(correction.change).length === 0)
      return command(records, context);
    const outcome = command(applyChange(records, correction.change), context);
    return outcome.ok
      ? { ...outcome, change: followedBy(correction.change, outcome.change) }
      : outcome;
  };
