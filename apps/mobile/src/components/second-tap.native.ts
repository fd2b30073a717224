import type { GestureResponderEvent } from 'react-native';

import { DOUBLE_TAP } from '@/theme/tokens';

let last = { pageX: NaN, pageY: NaN, timestamp: NaN };

/**
 * False for the second half of a double tap, whatever has come to lie under the finger by then.
 * A screen reader's press has no place, and always counts.
 */
export function claimTap(event: GestureResponderEvent | undefined) {
  const { pageX = NaN, pageY = NaN, timestamp = NaN } = event?.nativeEvent ?? {};
  const isSecond =
    Math.abs(timestamp - last.timestamp) < DOUBLE_TAP.ms &&
    Math.hypot(pageX - last.pageX, pageY - last.pageY) < DOUBLE_TAP.radius;
  if (!isSecond) last = { pageX, pageY, timestamp };
  return !isSecond;
}
