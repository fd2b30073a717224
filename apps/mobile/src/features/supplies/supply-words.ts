import { stockLevel, type LocalDate, type Records, type SupplyItem } from '@treatment-log/domain';

import { t } from '@/i18n';
import { showNumber } from '@/i18n/format';

export const COMMON_UNITS = ['doses', 'tablets', 'capsules', 'pens', 'needles', 'mL'] as const;

/** The user's own unit is shown as typed. The common ones have a singular. */
export function showStockUnit(count: number, { unit }: Pick<SupplyItem, 'unit'>) {
  const common = COMMON_UNITS.find((name) => name === unit);
  return common ? t(`supplies.units.${common}`, { count }) : unit;
}

export const showStock = (quantity: number, supply: SupplyItem) =>
  `${showNumber(quantity)} ${showStockUnit(quantity, supply)}`;

export const showStockLeft = (supply: SupplyItem) =>
  t('supplies.left', { quantity: showStock(supply.quantity, supply) });

export function stockBadges(records: Records, supply: SupplyItem, today: LocalDate) {
  const level = stockLevel(records, supply, today);
  return level === 'enough'
    ? []
    : [{ label: t(`supplies.level.${level}`), tone: 'warning' as const }];
}
