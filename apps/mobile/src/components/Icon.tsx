import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, Text } from 'react-native';

import { useInkStyles } from '@/theme/palette';
import type { Ink } from '@/theme/tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Ink;
}

/**
 * An icon. It is always decoration: the control around it carries the name. Its font is loaded at
 * start-up, so it needs neither of the library's two wrappers.
 */
export function Icon({ name, size = 20, tone = 'plain' }: IconProps) {
  const ink = useInkStyles()[tone];
  return (
    <Text aria-hidden allowFontScaling={false} style={[styles.glyph, ink, { fontSize: size }]}>
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
}

const styles = StyleSheet.create({
  glyph: { fontFamily: Ionicons.getFontFamily(), userSelect: 'none' },
});
