import { StyleSheet, View } from 'react-native';

import { useTintStyles } from '@/theme/palette';
import { RADIUS, SPACE, type Tone } from '@/theme/tokens';

import { Typography } from './Typography';

interface StatusBadgeProps {
  label: string;
  tone?: Tone;
}

export function StatusBadge({ label, tone = 'neutral' }: StatusBadgeProps) {
  const tint = useTintStyles()[tone];
  return (
    <View style={[styles.badge, tint]}>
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
