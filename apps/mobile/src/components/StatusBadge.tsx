import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/theme/palette';
import { RADIUS, SPACE, type Tone } from '@/theme/tokens';

import { Typography } from './Typography';

interface StatusBadgeProps {
  label: string;
  tone?: Tone;
}

export function StatusBadge({ label, tone = 'neutral' }: StatusBadgeProps) {
  const { tones, line } = usePalette();
  const { ink, tint } = tones[tone];
  return (
    <View
      style={[
        styles.badge,
        { backgroundColor: tint, borderColor: tone === 'neutral' ? line : ink },
      ]}
    >
      <Typography variant="tag" tone={tone}>
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    maxWidth: '100%',
    paddingHorizontal: SPACE.sm,
    paddingVertical: 2,
  },
});
