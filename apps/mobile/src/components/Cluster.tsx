import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACE } from '@/theme/tokens';

interface GroupProps extends ViewProps {
  gap?: keyof typeof SPACE;
}

/** Children side by side, wrapping when the screen is narrow or the text is large. */
export function Cluster({ gap = 'sm', style, ...props }: GroupProps) {
  return <View {...props} style={[styles.cluster, { gap: SPACE[gap] }, style]} />;
}

/** Children one above the other. */
export function Pile({ gap = 'sm', style, ...props }: GroupProps) {
  return <View {...props} style={[{ gap: SPACE[gap] }, style]} />;
}

const styles = StyleSheet.create({
  cluster: { alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap' },
});
