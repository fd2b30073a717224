import type { Records } from '@treatment-log/domain';

/** Records are immutable, so whatever kept its identity needs no saving. */
export const changedParts = (before: Records, after: Records): Partial<Records> =>
  Object.fromEntries(
    Object.entries(after).filter(([key, value]) => value !== before[key as keyof Records]),
  );
