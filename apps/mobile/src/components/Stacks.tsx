import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACE } from '@/theme/tokens';

interface StackProps extends ViewProps {
  gap?: 'xs' | 'sm' | 'md' | 'lg';
}

/** Children side by side, wrapping when the screen is narrow or the text is large. */
export function HStack({ gap = 'sm', style, ...props }: StackProps) {
  return <View {...props} style={[styles.row, styles[gap], style]} />;
}

/** Children one above the other. */
export function VStack({ gap = 'sm', style, ...props }: StackProps) {
  return <View {...props} style={[styles[gap], style]} />;
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap' },
  xs: { gap: SPACE.xs },
  sm: { gap: SPACE.sm },
  md: { gap: SPACE.md },
  lg: { gap: SPACE.lg },
});
