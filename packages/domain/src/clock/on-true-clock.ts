import { applyChange } from '../apply-change';
import { followedBy, stampAfter, type Command } from '../change';
import { correctClock } from './correct-clock';
import { latestStampOf, mayBeAhead } from './stamps';

/** Under a clock that is behind, a pause, an edit or a count would reach back over true history. */
const afterHistory =
  (command: Command): Command =>
  (records, context) => {
    if (!mayBeAhead(records, context.now)) return command(records, context);
    const now = new Date(stampAfter(latestStampOf(records), context.now));
    const outcome = command(records, { ...context, now });
    // That is no time for a dose, which gets the one that the user saw, or is refused.
    return outcome.ok && outcome.change.doses?.add?.length ? command(records, context) : outcome;
  };

/** Runs a command as if the clock had always been right, and saves any correction with it. */
export const onTrueClock =
  (command: Command): Command =>
  (records, context) => {
    const correction = correctClock(records, context);
    if (!correction.ok || Object.keys(correction.change).length === 0)
      return afterHistory(command)(records, context);
    const outcome = afterHistory(command)(applyChange(records, correction.change), context);
    return outcome.ok
      ? { ...outcome, change: followedBy(correction.change, outcome.change) }
      : outcome;
  };
