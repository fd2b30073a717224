import Ionicons from '@expo/vector-icons/Ionicons';

import { usePalette } from '@/theme/palette';
import { inkOf, type Ink } from '@/theme/tokens';

export type GlyphName = keyof typeof Ionicons.glyphMap;

interface GlyphProps {
  name: GlyphName;
  size?: number;
  tone?: Ink;
}

/** An icon. It is always decoration: the control around it carries the name. */
export function Glyph({ name, size = 20, tone = 'plain' }: GlyphProps) {
  const palette = usePalette();
  return <Ionicons aria-hidden name={name} size={size} color={inkOf(palette, tone)} />;
}
