import {
  stockLevel,
  type Forecast,
  type LocalDate,
  type Records,
  type SupplyItem,
} from '@treatment-log/domain';

import { t } from '@/i18n';
import { showDate } from '@/i18n/format';

/** How many doses the stock covers, and through which date. */
export function describeReach({ limit, doses, through }: Forecast) {
  if (limit === 'course' || limit === 'horizon') return t(`supplies.reach.${limit}`);
  if (!through) return t(`supplies.reach.${limit === 'stock' ? 'tooLittle' : 'tooLate'}`);
  return t(`supplies.reach.${limit}`, { count: doses, date: showDate(through) });
}

export const describeDaysLeft = ({ daysLeft }: Forecast) =>
  daysLeft !== null && t('supplies.daysLeft', { count: daysLeft });

export const describeUseBy = (useBy: LocalDate, today: LocalDate) =>
  t(useBy < today ? 'supplies.useByPassed' : 'supplies.useBy', { date: showDate(useBy) });

export function stockBadges(records: Records, supply: SupplyItem, today: LocalDate) {
  const level = stockLevel(records, supply, today);
  return level === 'enough'
    ? []
    : [{ label: t(`supplies.level.${level}`), tone: 'warning' as const }];
}
