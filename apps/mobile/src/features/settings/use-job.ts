import { useEffect, useState } from 'react';

export type Job<Result> = (onProgress: (share: number) => void) => Promise<Result>;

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
