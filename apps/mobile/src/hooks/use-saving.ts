import type { Accepted, Command } from '@treatment-log/domain';
import { useEffect, useId, useRef, useState } from 'react';

import { t } from '@/i18n';
import { describeProblem } from '@/i18n/problems';
import { dispatch, recordsStore, SLOW_SAVE_MS, type Saved } from '@/store/records-store';

/** Most saves end sooner, and a spinner would only flash and hold them up. */
const BUSY_AFTER_MS = 300;

/** The screens that wait for a save, and will show its failure. */
const waiting = new Set<string>();

export const isSaving = () => waiting.size > 0;

/**
 * One save for a form or sheet that then closes. Further taps are ignored while it runs and once
 * it has succeeded, so a double tap cannot save twice. After a failure it can be tried again. One
 * that hangs stops being busy, so that the user can leave. Whoever has left learns from Today how
 * it stands. A screen that `staysOpen` can save again.
 */
export function useSaving({ staysOpen = false } = {}) {
  const id = useId();
  const locked = useRef(false);
  const left = useRef(false);
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);
  useEffect(() => {
    left.current = false;
    return () => {
      left.current = true;
      waiting.delete(id);
    };
  }, [id]);

  function stopWith(message: string) {
    setBusy(false);
    setFailure(message);
  }

  async function attempt(action: () => Promise<Saved>, onSaved?: (saved: Accepted) => void) {
    if (locked.current) return;
    locked.current = true;
    waiting.add(id);
    setFailure(null);
    let hung = false;
    const timers = [
      setTimeout(() => setBusy(true), BUSY_AFTER_MS),
      setTimeout(() => {
        hung = true;
        waiting.delete(id);
        stopWith(t('storage.slowSave'));
      }, SLOW_SAVE_MS),
    ];
    const saved = await action();
    timers.forEach(clearTimeout);
    waiting.delete(id);

    if (left.current && !saved.ok) return recordsStore.setState({ stalled: 'failed' });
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
