import type { Accepted, Command } from '@treatment-log/domain';
import { useRef, useState } from 'react';

import { describeProblem } from '@/i18n/problems';
import { dispatch, type Saved } from '@/store/records-store';

/**
 * One save for a form or sheet that then closes. Further taps are ignored while it runs and once
 * it has succeeded, so a double tap cannot save twice. After a failure it can be tried again.
 */
export function useSaving() {
  const locked = useRef(false);
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);

  async function attempt(action: () => Promise<Saved>, onSaved?: (saved: Accepted) => void) {
    if (locked.current) return;
    locked.current = true;
    setBusy(true);
    setFailure(null);
    const saved = await action();
    if (saved.ok) return onSaved?.(saved);
    locked.current = false;
    setBusy(false);
    setFailure(describeProblem(saved.problem));
  }

  return {
    busy,
    failure,
    attempt,
    save: (command: Command, onSaved?: (saved: Accepted) => void) =>
      attempt(() => dispatch(command), onSaved),
  };
}
