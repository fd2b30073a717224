import {
  countSupply,
  positiveQuantitySchema,
  restockSupply,
  typedQuantitySchema,
  type SupplyItem,
} from '@treatment-log/domain';
import { z } from 'zod';
import { useTranslation } from 'react-i18next';

import { choicesOf } from '@/components/fields/Segments';
import { FormChoice } from '@/components/form/FormChoice';
import { FormSheet } from '@/components/form/FormSheet';
import { FormText } from '@/components/form/FormText';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { choiceField, numberField } from '@/hooks/field-schemas';

const KINDS = ['restock', 'correction'] as const;

interface AdjustSheetProps {
  supply: SupplyItem;
  onClose: () => void;
}

export function AdjustSheet({ supply, onClose }: AdjustSheetProps) {
  const { t } = useTranslation();
  const form = useCheckedForm({ kind: 'restock', quantity: '' }, ({ kind }) =>
    z.object({
      kind: choiceField(KINDS),
      quantity: numberField(kind === 'restock' ? positiveQuantitySchema : typedQuantitySchema),
    }),
  );
  const counting = form.values.kind === 'correction';
  const save = form.handleSubmit(({ kind, quantity }) =>
    form.save((kind === 'restock' ? restockSupply : countSupply)(supply.id, quantity)),
  );
  return (
    <FormSheet
      title={t('supplies.adjustTitle', { name: supply.name })}
      status={form.status}
      onSave={save}
      onClose={onClose}
    >
      <FormChoice
        control={form.control}
        name="kind"
        label={t('supplies.kind')}
        choices={choicesOf(KINDS, (kind) => t(`supplies.kinds.${kind}`))}
      />
      <FormText
        control={form.control}
        name="quantity"
        inputMode="decimal"
        label={t('common.withUnit', {
          label: t(counting ? 'supplies.counted' : 'supplies.added'),
          unit: supply.unit,
        })}
        hint={counting && t('supplies.countHint')}
      />
    </FormSheet>
  );
}
