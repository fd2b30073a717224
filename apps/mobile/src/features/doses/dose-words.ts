import type { OccurrenceStatus } from '@treatment-log/domain';

import { t } from '@/i18n';
import type { Tone } from '@/theme/tokens';

const STATUS_TONES: Record<OccurrenceStatus, Tone> = {
  upcoming: 'neutral',
  due: 'accent',
  overdue: 'warning',
  whilePaused: 'neutral',
  taken: 'success',
  skipped: 'neutral',
};

export const doseBadge = (status: OccurrenceStatus) => ({
  label: t(`doses.status.${status}`),
  tone: STATUS_TONES[status],
});

export const namesOf = (items: { name: string }[]) => items.map(({ name }) => name).join(', ');
