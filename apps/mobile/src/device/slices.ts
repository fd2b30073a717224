import type { Work } from '@treatment-log/domain';

const SLICE_MS = 60;

/** Lets the screen draw and answer taps. */
export const breathe = () => new Promise((resume) => setTimeout(resume));

/** Does work in slices. Short work is done in one, with no wait. */
export async function inSlices<Result>(work: Work<Result>, onShare?: (share: number) => void) {
  for (let since = Date.now(); ;) {
    const step = work.next();
    if (step.done) return step.value;
    if (Math.abs(Date.now() - since) < SLICE_MS) continue;
    onShare?.(step.value);
    await breathe();
    since = Date.now();
  }
}
