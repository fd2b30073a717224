import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

function watchKeyboard(onChange: () => void) {
  const listeners = [
    Keyboard.addListener('keyboardDidShow', onChange),
    Keyboard.addListener('keyboardDidHide', onChange),
  ];
  return () => listeners.forEach((listener) => listener.remove());
}

/** Never true in a browser, which makes room for its keyboard by itself. */
export const useKeyboardShown = () =>
  useSyncExternalStore(watchKeyboard, () => Keyboard.isVisible());

/** The room that the home bar needs, which is none while the keyboard covers it. */
export function useBottomInset() {
  const { bottom } = useSafeAreaInsets();
  return useKeyboardShown() ? 0 : bottom;
}
