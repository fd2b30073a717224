import type { Treatment } from '@treatment-log/domain';

import type { IconName } from '@/components/Icon';
import { t } from '@/i18n';

export const FORM_ICONS: Record<Treatment['form'], IconName> = {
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
