import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState } from 'react';

/** Holds back any way of leaving a screen while `guarded`, until the user has answered. */
export function useLeaveGuard(guarded: boolean) {
  const navigation = useNavigation();
  const [heldBack, setHeldBack] = useState<NavigationAction | null>(null);
  usePreventRemove(guarded, ({ data }) => setHeldBack(data.action));

  return {
    asking: heldBack !== null,
    stay: () => setHeldBack(null),
    leave: () => {
      setHeldBack(null);
      if (heldBack) navigation.dispatch(heldBack);
    },
  };
}
