import { NavigationContext } from 'expo-router/react-navigation';
import { use, useCallback, useSyncExternalStore } from 'react';

type Subscribe = (onChange: () => void) => () => void;

/**
 * Follows a value from outside React. A screen in the background sits out its changes, and catches
 * up when it is shown again. Unlike `useIsFocused`, leaving the screen costs no render.
 */
export function useWhileShown<Value>(subscribe: Subscribe, read: () => Value) {
  const screen = use(NavigationContext);
  const whileShown: Subscribe = useCallback(
    (onChange) => {
      if (!screen) return subscribe(onChange);
      const stops = [
        subscribe(() => screen.isFocused() && onChange()),
        screen.addListener('focus', onChange),
      ];
      return () => stops.forEach((stop) => stop());
    },
    [screen, subscribe],
  );
  return useSyncExternalStore(whileShown, read);
}
