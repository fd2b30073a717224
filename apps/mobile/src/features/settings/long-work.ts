import type { Work } from '@treatment-log/domain';
import { useEffect, useState } from 'react';

const SLICE_MS = 60;

/** Does work in slices, and lets the screen draw between them. */
export async function inSlices<Result>(work: Work<Result>, onShare: (share: number) => void) {
  for (let since = Date.now(); ;) {
    const step = work.next();
    if (step.done) return step.value;
    if (Math.abs(Date.now() - since) < SLICE_MS) continue;
    onShare(step.value);
    await new Promise((resume) => setTimeout(resume));
    since = Date.now();
  }
}

export type Job<Result> = (onShare: (share: number) => void) => Promise<Result>;

class Abandoned extends Error {}

/** Runs a job for as long as it is wanted. Its result is undefined until then. */
export function useJob<Result>(job: Job<Result>) {
  const [state, setState] = useState<{ job?: Job<Result>; share: number; result?: Result }>({
    share: 0,
  });
  useEffect(() => {
    let isWanted = true;
    const report = (share: number, result?: Result) => {
      if (!isWanted) throw new Abandoned();
      setState({ job, share, result });
    };
    job(report)
      .then((result) => report(1, result))
      .catch((error: unknown) => {
        // Thrown while rendering, so that the error screen shows and no bar stands still for ever.
        if (isWanted)
          setState(() => {
            throw error;
          });
      });
    return () => void (isWanted = false);
  }, [job]);
  return state.job === job ? state : { share: 0, result: undefined };
}
