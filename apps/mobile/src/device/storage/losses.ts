import type { CollectionStates } from './draft-commit';
import type { Loss, SaveOptions } from './record-storage';
import { STORAGE_KEYS, type AsidePage } from './root';

export const isLost = ({ settled }: AsidePage) => settled !== 'restored';

export const lossesIn = (states: CollectionStates) =>
  STORAGE_KEYS.flatMap((key): Loss[] => {
    const lost = states[key]?.aside.filter(isLost) ?? [];
    if (lost.length === 0) return [];
    const counts = lost.map(({ seal, salvaged }) => seal[1] - salvaged.length);
    const count = counts.every((one) => one > 0) ? counts.reduce((a, b) => a + b) : null;
    return [{ key, count, dismissed: lost.every(({ settled }) => settled) }];
  });

export function settleAside(states: CollectionStates, how: SaveOptions['aside']): CollectionStates {
  if (!how) return states;
  const settle = (aside: readonly AsidePage[]) =>
    how === 'drop' ? [] : aside.map((entry): AsidePage => ({ settled: 'dismissed', ...entry }));
  return Object.fromEntries(
    Object.entries(states).map(([key, state]) => [key, { ...state, aside: settle(state.aside) }]),
  );
}
