import { subYears } from 'date-fns/subYears';

import { MINUTE_MS } from './calendar';
import type { Treatment } from './model/treatment';
import type { Problem } from './problems';

const CLOCK_TOLERANCE_MS = 5 * MINUTE_MS;

export const futureProblem = (at: Date, now: Date): Problem | null =>
  at.getTime() - now.getTime() > CLOCK_TOLERANCE_MS ? { code: 'futureTime' } : null;

export function doseTimeProblem(at: Date, treatment: Treatment | undefined, now: Date) {
  const tooOld = treatment && at < subYears(new Date(treatment.createdAt), 1);
  return tooOld ? ({ code: 'tooLongAgo' } satisfies Problem) : futureProblem(at, now);
}
