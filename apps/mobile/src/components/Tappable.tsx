import type { KeyboardEvent, Ref } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

import { SIZE } from '@/theme/tokens';

import { claimTap } from './second-tap';

interface TappableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  /** Meant to be tapped many times in a row, as a stepper is. */
  repeatable?: boolean;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** Anything that can be pressed: big enough for a thumb, dimmed under it, and deaf to a double tap. */
export function Tappable({
  role = 'button',
  style,
  disabled,
  repeatable,
  onPress,
  ...props
}: TappableProps) {
  // In a browser the space bar presses only buttons, unless told otherwise.
  const onKeyDown = (event: KeyboardEvent) => {
    if (event.key !== ' ') return;
    event.preventDefault();
    onPress();
  };
  return (
    <Pressable
      {...props}
      {...(Platform.OS === 'web' && role !== 'button' && { onKeyDown })}
      role={role}
      disabled={disabled}
      onPress={(event) => (repeatable || claimTap(event)) && onPress()}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.off,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: SIZE.touch, minWidth: SIZE.touch },
  pressed: { opacity: 0.6 },
  off: { opacity: 0.45 },
});
