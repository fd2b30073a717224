import type { GestureResponderEvent } from 'react-native';

import { DOUBLE_TAP } from '@/theme/tokens';

/** Covers the spot for a moment, so that a second tap misses the browser's own inputs too. */
export function claimTap(event: GestureResponderEvent | undefined) {
  const { pageX, pageY } = event?.nativeEvent ?? {};
  // A key press has no place.
  if (!pageX || !pageY) return true;
  const { ms, radius } = DOUBLE_TAP;
  const cover = document.body.appendChild(document.createElement('div'));
  cover.style.cssText = `position: fixed; z-index: 99999; padding: ${radius}px;
    left: ${pageX - radius}px; top: ${pageY - radius}px`;
  cover.onmousedown = (press) => press.preventDefault();
  setTimeout(() => cover.remove(), ms);
  return true;
}
