import { Stack, type ErrorBoundaryProps } from 'expo-router';
import { useStore } from 'zustand';

import { Startup } from '@/providers/Startup';
import { StartupProblem } from '@/providers/StartupProblem';
import { ThemeRoot } from '@/providers/ThemeRoot';
import { recordsStore } from '@/store/records-store';

export function ErrorBoundary({ retry }: ErrorBoundaryProps) {
  return (
    <ThemeRoot>
      <StartupProblem kind="crashed" onRetry={retry} />
    </ThemeRoot>
  );
}

export default function AppFrame() {
  const accepted = useStore(recordsStore, ({ records }) => records.settings.acceptedWelcome);
  return (
    <Startup>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={accepted}>
          <Stack.Screen name="(records)" />
        </Stack.Protected>
        <Stack.Protected guard={!accepted}>
          <Stack.Screen name="welcome" />
        </Stack.Protected>
      </Stack>
    </Startup>
  );
}
