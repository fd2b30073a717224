import { COLLECTION_NAMES } from '@treatment-log/domain';
import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { DataSettings } from '@/features/settings/DataSettings';
import { recordsStore } from '@/store/records-store';
import { syncReminders } from '@/store/reminders-store';

import { StartupProblem } from './StartupProblem';
import { ThemeRoot } from './ThemeRoot';

/** If the records are what breaks a screen, trying again cannot help, so they can be got at here. */
export function StartupCrash({ retry }: ErrorBoundaryProps) {
  const loaded = useStore(recordsStore, ({ phase }) => phase === 'ready');
  useEffect(
    () =>
      recordsStore.subscribe(({ records }, before) => {
        if (COLLECTION_NAMES.every((name) => records[name] === before.records[name])) return;
        void syncReminders();
        void retry();
      }),
    [retry],
  );
  return (
    <ThemeRoot>
      <StartupProblem kind="crashed" onRetry={retry}>
        {loaded && <DataSettings />}
      </StartupProblem>
    </ThemeRoot>
  );
}
