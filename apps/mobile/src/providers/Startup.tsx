import '@/i18n';

import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type PropsWithChildren } from 'react';
import { useStore } from 'zustand';

import { fileService } from '@/device/files';
import { loadRecords } from '@/store/load-records';
import { recordsStore } from '@/store/records-store';

import { ReminderKeeper } from './ReminderKeeper';
import { StartupProblem } from './StartupProblem';
import { StartupUnreachable } from './StartupUnreachable';
import { ThemeRoot } from './ThemeRoot';
import { useAppFonts } from './use-app-fonts';

void SplashScreen.preventAutoHideAsync();

/** Shows its children once the fonts and the records are loaded. */
export function Startup({ children }: PropsWithChildren) {
  const phase = useStore(recordsStore, (state) => state.phase);
  const fontsReady = useAppFonts();
  const waiting = phase === 'loading' || !fontsReady;

  useEffect(() => {
    if (recordsStore.getState().phase === 'loading') void loadRecords();
    // A cache that cannot be cleared now is tried again at the next launch.
    fileService.clearCache().catch(() => undefined);
  }, []);
  useEffect(() => {
    if (!waiting) SplashScreen.hide();
  }, [waiting]);

  if (waiting) return <ThemeRoot />;
  if (phase !== 'ready')
    return (
      <ThemeRoot>
        {phase === 'unreachable' ? (
          <StartupUnreachable />
        ) : (
          <StartupProblem kind={phase} onRetry={loadRecords} />
        )}
      </ThemeRoot>
    );
  return (
    <ThemeRoot>
      {children}
      <ReminderKeeper />
    </ThemeRoot>
  );
}
