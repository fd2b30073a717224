import { applyChange } from './apply-change';
import { accept, followedBy, type Change, type Command } from './change';
import type { Records } from './model/records';

/** Runs each command on the result of the last, as one change. It has the first command's id. */
export const sequence =
  (...commands: Command[]): Command =>
  (start, context) => {
    let records = start;
    let change: Change = {};
    let id: string | undefined;
    for (const command of commands) {
      const outcome = command(records, context);
      if (!outcome.ok) return outcome;
      records = applyChange(records, outcome.change);
      change = followedBy(change, outcome.change);
      id ??= outcome.id;
    }
    return accept(change, { id });
  };

/** What a command would do, without saving it. Null if it would be refused. */
export function tryOut(records: Records, command: Command, now: Date) {
  let ids = 0;
  const outcome = command(records, { now, newId: () => `preview-${ids++}` });
  return outcome.ok ? outcome : null;
}
