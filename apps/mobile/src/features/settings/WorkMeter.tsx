import { View } from 'react-native';

import { VStack } from '@/components/Stacks';
import { Typography } from '@/components/Typography';
import { themedStyles } from '@/theme/palette';
import { RADIUS, SPACE } from '@/theme/tokens';

interface WorkMeterProps {
  label: string;
  /** From 0 to 1. */
  share: number;
}

export function WorkMeter({ label, share }: WorkMeterProps) {
  const styles = useStyles();
  const percent = Math.round(share * 100);
  return (
    <VStack
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.frame}
    >
      <Typography variant="caption">{label}</Typography>
      <View style={styles.track}>
        <View style={[styles.done, { width: `${percent}%` }]} />
      </View>
    </VStack>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: { paddingVertical: SPACE.sm },
  track: { backgroundColor: palette.field, borderRadius: RADIUS.pill, overflow: 'hidden' },
  done: { backgroundColor: palette.tones.accent.ink, height: SPACE.sm },
}));
