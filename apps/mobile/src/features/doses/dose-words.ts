import {
  stockLevel,
  suppliesOf,
  type OccurrenceStatus,
  type Treatment,
} from '@treatment-log/domain';

import { showSnack } from '@/components/snackbar-queue';
import { t } from '@/i18n';
import { recordsStore } from '@/store/records-store';
import type { Tone } from '@/theme/tokens';

const STATUS_TONES: Record<OccurrenceStatus, Tone> = {
  upcoming: 'neutral',
  due: 'accent',
  overdue: 'warning',
  taken: 'success',
  skipped: 'neutral',
};

export const doseBadge = (status: OccurrenceStatus) => ({
  label: t(`doses.status.${status}`),
  tone: STATUS_TONES[status],
});

export const namesOf = (items: { name: string }[]) => items.map(({ name }) => name).join(', ');

/** Confirms a dose, and warns if it left a supply at zero. */
export function announceTaken({ id, name }: Treatment) {
  const supplies = suppliesOf(recordsStore.getState().records, id);
  const names = namesOf(supplies.filter((supply) => stockLevel(supply) === 'empty'));
  const saved = t('doses.savedTaken', { name });
  showSnack({ message: names ? `${saved}. ${t('doses.ranOut', { names })}` : saved });
}
