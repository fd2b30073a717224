import type { Treatment } from '@treatment-log/domain';

import type { GlyphName } from '@/components/Glyph';
import { t } from '@/i18n';

export const FORM_ICONS: Record<Treatment['form'], GlyphName> = {
  injection: 'eyedrop-outline',
  tablet: 'ellipse-outline',
  capsule: 'medical-outline',
  topical: 'hand-left-outline',
  liquid: 'water-outline',
  other: 'medkit-outline',
};

export const treatmentBadge = ({ status }: Treatment) => ({
  label: t(`treatments.status.${status}`),
  tone: status === 'active' ? ('accent' as const) : ('neutral' as const),
});
