import type { TrendLine } from '@treatment-log/domain';

import type { Palette } from '@/theme/tokens';

/** A second line differs by its dashes too, never by colour alone. */
export const lineLook = ({ name }: TrendLine, { tones }: Palette) => ({
  strokeWidth: 2.5,
  stroke: name === 'diastolic' ? tones.neutral.ink : tones.accent.ink,
  strokeDasharray: name === 'diastolic' ? [6, 4] : undefined,
});
