import { SHOWN_KINDS, type ImportEffect, type ShownKind } from '@treatment-log/domain';

import { t } from '@/i18n';
import { spoken } from '@/i18n/format';

export const showCounts = (counts: Partial<Record<ShownKind, number>>) =>
  spoken(
    ...SHOWN_KINDS.map((name) => {
      const count = counts[name] ?? 0;
      return (
        count > 0 && t('backup.counted', { count, kind: t(`backup.kinds.${name}`, { count }) })
      );
    }),
  );

/** Such as "Added: 2 doses, 1 symptom". */
export const describeEffect = (effect: ImportEffect) =>
  (['added', 'changed', 'lost'] as const).flatMap((how) => {
    const counts = SHOWN_KINDS.map((name) => [name, effect[name][how].length] as const);
    if (counts.every(([, count]) => count === 0)) return [];
    return t(`backup.effect.${how}`, { list: showCounts(Object.fromEntries(counts)) });
  });
