import {
  applyChange,
  dateOf,
  endEarlierOf,
  newOverlaps,
  sequence,
  tryOut,
  type Command,
  type NewOverlap,
  type Records,
} from '@treatment-log/domain';

import type { Examined } from './examine-file';

/** A merge on its way through the overlap questions. */
export interface Merging {
  command: Command;
  merged: Records;
  keptBoth?: string[];
}

const keyOf = ({ earlier, later }: NewOverlap) => `${earlier.id} ${later.id}`;

/** The next question, with the merge that each answer leads to. Null once none is left. */
export function nextQuestion({ ours, backup }: Examined, merging: Merging) {
  const { command, merged, keptBoth = [] } = merging;
  const now = new Date();
  const overlap = newOverlaps(merged, [ours, backup.records], dateOf(now)).find(
    (one) => !keptBoth.includes(keyOf(one)),
  );
  if (!overlap) return null;
  const ending = endEarlierOf(overlap);
  const endEarlier: Merging = {
    command: sequence(command, ending),
    merged: applyChange(merged, tryOut(merged, ending, now)?.change ?? {}),
    keptBoth,
  };
  return { overlap, endEarlier, keepBoth: { ...merging, keptBoth: [...keptBoth, keyOf(overlap)] } };
}
