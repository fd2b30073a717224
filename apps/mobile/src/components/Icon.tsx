import Ionicons from '@expo/vector-icons/Ionicons';

import { usePalette } from '@/theme/palette';
import { inkOf, type Ink } from '@/theme/tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Ink;
}

/** An icon. It is always decoration: the control around it carries the name. */
export function Icon({ name, size = 20, tone = 'plain' }: IconProps) {
  const palette = usePalette();
  return <Ionicons aria-hidden name={name} size={size} color={inkOf(palette, tone)} />;
}
