import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACE } from '@/theme/tokens';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACE;
}

/** Children side by side, wrapping when the screen is narrow or the text is large. */
export function HStack({ gap = 'sm', style, ...props }: StackProps) {
  return <View {...props} style={[styles.row, { gap: SPACE[gap] }, style]} />;
}

/** Children one above the other. */
export function VStack({ gap = 'sm', style, ...props }: StackProps) {
  return <View {...props} style={[{ gap: SPACE[gap] }, style]} />;
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap' },
});
