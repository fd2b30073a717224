import { useEffect, useEffectEvent } from 'react';

let askToClose: (() => void) | null = null;
let waiting: (() => void) | null = null;

/** Runs at once if no sheet is open. Else it asks that sheet to close, and runs when it has. */
export function afterOpenSheet(run: () => void) {
  if (!askToClose) return run();
  waiting = run;
  askToClose();
}

function open(close: () => void) {
  askToClose = close;
  return () => {
    const run = waiting;
    askToClose = waiting = null;
    run?.();
  };
}

/** Makes a sheet the open one while it is shown. */
export function useAsOpenSheet(shown: boolean, onClose: () => void) {
  const close = useEffectEvent(onClose);
  useEffect(() => (shown ? open(() => close()) : undefined), [shown]);
}
