import {
  countSupply,
  dosesThatFellShort,
  noteSchema,
  positiveQuantitySchema,
  restockSupply,
  typedQuantitySchema,
  type SupplyItem,
} from '@treatment-log/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { choicesOf } from '@/components/fields/Segments';
import { FormChoice } from '@/components/form/FormChoice';
import { FormSheet } from '@/components/form/FormSheet';
import { FormText } from '@/components/form/FormText';
import { numberField } from '@/hooks/field-schemas';
import { NoteField } from '@/features/common/EntryFields';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { useRecords } from '@/hooks/use-records';

import { shortfallField, StockOutcome, withThreshold } from './StockOutcome';
import { inUnitOf } from './supply-words';

const KINDS = ['restock', 'correction'] as const;

const quantityField = (kind: string) =>
  numberField(kind === 'restock' ? positiveQuantitySchema : typedQuantitySchema);

interface AdjustSheetProps {
  supply: SupplyItem;
  onClose: () => void;
}

export function AdjustSheet({ supply, onClose }: AdjustSheetProps) {
  const { t } = useTranslation();
  const shortDoses = dosesThatFellShort(useRecords(), supply).length;
  const form = useCheckedForm({ kind: 'restock', quantity: '', covers: '', note: '' }, ({ kind }) =>
    z.object({
      kind: z.string(),
      quantity: quantityField(kind),
      covers: shortfallField(kind === 'restock' && shortDoses > 0),
      note: noteSchema,
    }),
  );
  const { control, values } = form;
  const [warns, setWarns] = useState(true);
  const counting = values.kind === 'correction';
  const commandFor = (quantity: number, coversShortfall: boolean, note = '') =>
    counting
      ? countSupply(supply.id, quantity, { note })
      : restockSupply(supply.id, quantity, { note, coversShortfall });
  const typed = quantityField(values.kind).safeParse(values.quantity).data;
  const save = form.handleSubmit(({ quantity, covers, note }) =>
    form.save(withThreshold(commandFor(quantity, covers, note), supply, warns)),
  );

  return (
    <FormSheet
      title={t('supplies.adjustTitle', { name: supply.name })}
      status={form.status}
      onSave={save}
      onClose={onClose}
    >
      <FormChoice
        control={control}
        name="kind"
        label={t('supplies.kind')}
        choices={choicesOf(KINDS, (kind) => t(`supplies.kinds.${kind}`))}
      />
      <FormText
        control={control}
        name="quantity"
        inputMode="decimal"
        label={inUnitOf(supply, t(counting ? 'supplies.counted' : 'supplies.added'))}
        hint={counting && t('supplies.countHint')}
      />
      <StockOutcome
        control={control}
        name="covers"
        supply={supply}
        shortDoses={counting ? 0 : shortDoses}
        answer={values.covers}
        warns={warns}
        onWarns={setWarns}
        commandFor={typed === undefined ? undefined : (covers) => commandFor(typed, covers)}
      />
      <NoteField control={control} name="note" />
    </FormSheet>
  );
}
