import { applyChange } from '../apply-change';
import { followedBy, stampAfter, type Change, type Command } from '../change';
import { correctClock } from './correct-clock';
import { stampAheadIn } from './stamps';

/** A new entry keeps the time that the user saw, and a snooze has to come by this clock. */
const goesByTheClock = ({ settings, ...lists }: Change) =>
  Object.keys(lists).length === 0 ||
  [lists.doses, lists.symptoms, lists.metrics].some((edits) => edits?.add?.length);

/** Under a clock that is behind, a pause, an edit or a count would reach back over true history. */
const afterHistory =
  (command: Command): Command =>
  (records, context) => {
    const ahead = stampAheadIn(records, context.now);
    if (!ahead) return command(records, context);
    const now = new Date(stampAfter(ahead, context.now));
    const outcome = command(records, { ...context, now });
    return outcome.ok && goesByTheClock(outcome.change) ? command(records, context) : outcome;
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
