import { isPackUnit, type SupplyItem } from '@treatment-log/domain';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormChoice } from '@/components/form/FormChoice';
import type { Binding } from '@/components/form/use-binding';
import { choiceField } from '@/hooks/field-schemas';

import { showQuantity } from './supply-words';

const NOT_A_SPARE = 'none';

/** Spare needles are spares too, so nothing is chosen unless only one supply fits. */
export function likelySpare(spares: SupplyItem[]) {
  const packs = spares.filter(({ unit }) => isPackUnit(unit));
  const [first, ...rivals] = packs.length > 0 ? packs : spares;
  return rivals.length > 0 ? '' : (first?.id ?? NOT_A_SPARE);
}

export const spareField = (spares: SupplyItem[]) =>
  choiceField([...spares.map(({ id }) => id), NOT_A_SPARE]).transform((id) =>
    id === NOT_A_SPARE ? null : id,
  );

interface SpareChoiceProps<Values extends FieldValues, Output> extends Binding<
  Values,
  string,
  Output
> {
  spares: SupplyItem[];
}

/** Which spares a new one was taken from, if any. */
export function SpareChoice<Values extends FieldValues, Output>({
  spares,
  ...binding
}: SpareChoiceProps<Values, Output>) {
  const { t } = useTranslation();
  const choices = spares.map(({ id, name, quantity }) => ({
    value: id,
    label: t('supplies.spareChoice', { name, quantity: showQuantity(quantity) }),
  }));
  return (
    <FormChoice
      {...binding}
      label={t('supplies.takenFrom')}
      columns={2}
      choices={[...choices, { value: NOT_A_SPARE, label: t('supplies.notASpare') }]}
    />
  );
}
