import {
  convertDose,
  doseUnitNamed,
  findById,
  spellsUnit,
  stockNeeded,
  type DoseAmount,
  type DoseUnit,
  type Records,
  type SupplyItem,
  type UseRate,
} from '@treatment-log/domain';

import { t } from '@/i18n';
import { showAmount, showNumber, showUnit } from '@/i18n/format';

type Counted = Pick<SupplyItem, 'unit'>;

const ITEMS = ['dose', 'vial', 'pen', 'syringe', 'needle', 'bottle', 'box'] as const;

/** Known units have both forms. Any other is shown as typed, less a plural's ending for one. */
export function showStockUnit(count: number, { unit }: Counted) {
  const doseUnit = doseUnitNamed(unit);
  if (doseUnit) return showUnit(doseUnit, count);
  const item = ITEMS.find((name) => spellsUnit(unit, name));
  if (item) return t(`supplies.units.${item}`, { count });
  if (count !== 1) return unit;
  return unit.replace(/ies$/, 'y').replace(/(ch|sh|ss|x)es$|([^su])s$/, '$1$2');
}

/** A quantity as it is shown: to three decimals, or three digits if that is finer. */
export const readable = (quantity: number) =>
  Number(Math.abs(quantity) < 0.1 ? quantity.toPrecision(3) : quantity.toFixed(3));

export const showQuantity = (quantity: number) => showNumber(readable(quantity));

export const showExactStock = (quantity: number, supply: Counted) =>
  `${showNumber(quantity)} ${showStockUnit(quantity, supply)}`;

export const showStock = (quantity: number, supply: Counted) =>
  showExactStock(readable(quantity), supply);

export const showStockLeft = (supply: SupplyItem) =>
  t('supplies.left', { quantity: showStock(supply.quantity, supply) });

/** A field's label with the supply's unit, once there is one. */
export const inUnitOf = (supply: Counted, label: string) =>
  supply.unit.trim() === ''
    ? label
    : t('common.withUnit', { label, unit: showStockUnit(2, supply).trim() });

/** For places that mix the supplies of several treatments. */
export function fullNameOf(records: Records, { name, treatmentId }: SupplyItem) {
  const treatment = findById(records.treatments, treatmentId)?.name;
  return !treatment || name.includes(treatment)
    ? name
    : t('supplies.ofTreatment', { name, treatment });
}

const MEASURES: readonly DoseUnit[] = ['mg', 'mcg', 'g', 'mL', 'IU'];

/** What a dose uses, in a sentence or two. `usual` is the treatment's dose, if it has one yet. */
export function describeUse(supply: UseRate & Counted, usual: DoseAmount | null) {
  const { perDoseUse, perAmount } = supply;
  const use = showStock(usual ? stockNeeded(supply, usual) : perDoseUse, supply);
  if (perDoseUse === 0) return t('supplies.use.none');
  if (supply.unit.trim() === '') return t('supplies.use.needsUnit');
  if (perAmount && !usual) {
    const unit = doseUnitNamed(supply.unit);
    const isOwnAmount = unit && convertDose(perAmount.amount, perAmount.unit, unit) === perDoseUse;
    if (isOwnAmount) return t('supplies.use.ownAmount');
    return t('supplies.use.byAmount', { use, amount: showAmount(perAmount) });
  }
  if (!perAmount || !usual || convertDose(1, usual.unit, perAmount.unit) === null) {
    return t('supplies.use.flat', { use });
  }
  const kind = MEASURES.includes(usual.unit) ? 'measured' : 'counted';
  const sentence = t(`supplies.use.${kind}`, { use, amount: showAmount(usual) });
  return `${sentence} ${t('supplies.use.inProportion')}`;
}
