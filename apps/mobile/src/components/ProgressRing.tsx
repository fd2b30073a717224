import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { usePalette } from '@/theme/palette';

import { Icon, type IconName } from './Icon';

const DIAMETER = 56;
const STROKE = 7;
const CENTRE = DIAMETER / 2;
const RING = { cx: CENTRE, cy: CENTRE, r: CENTRE - STROKE / 2, fill: 'none', strokeWidth: STROKE };
const LENGTH = 2 * Math.PI * RING.r;

interface ProgressRingProps {
  /** From 0 to 1. */
  share: number;
  icon: IconName;
}

/** Decoration: the words beside it give the same figure. */
export function ProgressRing({ share, icon }: ProgressRingProps) {
  const { line, tones } = usePalette();
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={DIAMETER} height={DIAMETER} style={styles.ring}>
        <Circle {...RING} stroke={line} />
        {share > 0 && (
          <Circle
            {...RING}
            stroke={tones.accent.ink}
            strokeDasharray={[share * LENGTH, LENGTH]}
            strokeLinecap="round"
          />
        )}
      </Svg>
      <Icon name={icon} size={24} tone="accent" />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', height: DIAMETER, justifyContent: 'center', width: DIAMETER },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
