import type { Accepted, Command } from '@treatment-log/domain';
import { useEffect, useRef, useState } from 'react';

import { t } from '@/i18n';
import { describeProblem } from '@/i18n/problems';
import { dispatch, SLOW_SAVE_MS, type Saved } from '@/store/records-store';

/**
 * One save for a form or sheet that then closes. Further taps are ignored while it runs and once
 * it has succeeded, so a double tap cannot save twice. After a failure it can be tried again. One
 * that hangs stops being busy, so that the user can leave; Today then tells how it stands.
 * A screen that `staysOpen` can save again.
 */
export function useSaving({ staysOpen = false } = {}) {
  const locked = useRef(false);
  const left = useRef(false);
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);
  useEffect(() => {
    left.current = false;
    return () => void (left.current = true);
  }, []);

  function stopWith(message: string) {
    setBusy(false);
    setFailure(message);
  }

  async function attempt(action: () => Promise<Saved>, onSaved?: (saved: Accepted) => void) {
    if (locked.current) return;
    locked.current = true;
    setBusy(true);
    setFailure(null);
    let hung = false;
    const timer = setTimeout(() => {
      hung = true;
      stopWith(t('storage.slowSave'));
    }, SLOW_SAVE_MS);
    const saved = await action();
    clearTimeout(timer);

    // By now `onSaved` would close or leave some other screen.
    if (hung && left.current) return;
    if (saved.ok) {
      if (hung) setFailure(null);
      if (staysOpen) {
        locked.current = false;
        setBusy(false);
      }
      return onSaved?.(saved);
    }
    locked.current = false;
    stopWith(describeProblem(saved.problem));
  }

  return {
    busy,
    failure,
    attempt,
    save: (command: Command, onSaved?: (saved: Accepted) => void) =>
      attempt(() => dispatch(command), onSaved),
  };
}
