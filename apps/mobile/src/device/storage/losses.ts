import type { CollectionStates } from './draft-commit';
import type { Loss, SaveOptions } from './record-storage';
import { isLost, STORAGE_KEYS, type AsidePage } from './root';

export const lossesIn = (states: CollectionStates) =>
  STORAGE_KEYS.flatMap((key): Loss[] => {
    const lost = states[key]?.aside.filter(isLost) ?? [];
    if (lost.length === 0) return [];
    const counts = lost.map(({ seal, salvaged }) => seal[1] - salvaged.length);
    const count = counts.every((one) => one > 0) ? counts.reduce((a, b) => a + b) : null;
    return [{ key, count, dismissed: lost.every(({ settled }) => settled) }];
  });

const SETTLE: Record<NonNullable<SaveOptions['aside']>, (entry: AsidePage) => AsidePage> = {
  dismiss: (entry) => ({ settled: 'dismissed', ...entry }),
  retire: (entry) => ({ ...entry, retired: true }),
  revive: (entry) => ({ ...entry, retired: false }),
};

export function settleAside(states: CollectionStates, how: SaveOptions['aside']): CollectionStates {
  if (!how) return states;
  const settled = Object.entries(states).map(([key, state]) => [
    key,
    { ...state, aside: state.aside.map(SETTLE[how]) },
  ]);
  return Object.fromEntries(settled);
}
