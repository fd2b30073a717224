import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/theme/palette';
import { RADIUS, type Tone } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'accent', size = 38 }: IconTileProps) {
  const backgroundColor = usePalette().tones[tone].tint;
  const borderRadius = (RADIUS.tile * size) / 38;
  return (
    <View style={[styles.tile, { backgroundColor, borderRadius, height: size, width: size }]}>
      <Icon name={icon} tone={tone} size={Math.round(size * 0.53)} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
