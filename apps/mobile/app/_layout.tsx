import { Stack } from 'expo-router';
import { useStore } from 'zustand';

import { Startup } from '@/providers/Startup';
import { recordsStore } from '@/store/records-store';

export { StartupCrash as ErrorBoundary } from '@/providers/StartupCrash';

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
