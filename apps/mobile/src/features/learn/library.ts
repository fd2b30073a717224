import { guideSchema, needsRedBadge, type Guide } from '@treatment-log/domain';

import { t } from '@/i18n';

import bundled from '../../../assets/guides.json';

export const GUIDES = guideSchema.array().parse(bundled);

export const regulatoryBadge = (guide: Guide) =>
  ({
    label: t(`learn.regulatory.${guide.regulatory}`),
    tone: needsRedBadge(guide) ? 'danger' : 'neutral',
  }) as const;
