import {
  dosesThatFellShort,
  fullQuantityOf,
  lastUsableDay,
  openNewOne,
  positiveQuantitySchema,
  sparesFor,
  type SupplyItem,
} from '@treatment-log/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormDate } from '@/components/form/FormDate';
import { FormSheet } from '@/components/form/FormSheet';
import { FormText } from '@/components/form/FormText';
import { numberField } from '@/hooks/field-schemas';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { useToday } from '@/hooks/use-now';
import { useRecords } from '@/hooks/use-records';
import { numberText } from '@/i18n/format';

import { describeUseBy } from './forecast-words';
import { likelySpare, SpareChoice, spareField } from './SpareChoice';
import { shortfallField, StockOutcome, withThreshold } from './StockOutcome';
import { openedOnField } from './supply-schema';
import { inUnitOf, showStock } from './supply-words';

const quantityField = numberField(positiveQuantitySchema);

interface NewOneSheetProps {
  supply: SupplyItem;
  onClose: () => void;
}

export function NewOneSheet({ supply, onClose }: NewOneSheetProps) {
  const { t } = useTranslation();
  const records = useRecords();
  const today = useToday();
  const spares = sparesFor(records, supply).filter(({ quantity }) => quantity > 0);
  const shortDoses = dosesThatFellShort(records, supply).length;
  const form = useCheckedForm(
    {
      quantity: numberText(fullQuantityOf(records, supply) || null),
      openedOn: today,
      spareId: likelySpare(spares),
      covers: '',
    },
    () =>
      z.object({
        quantity: quantityField,
        openedOn: openedOnField(today),
        spareId: spareField(spares),
        covers: shortfallField(shortDoses > 0),
      }),
  );
  const { control, values } = form;
  const [warns, setWarns] = useState(true);
  const save = form.handleSubmit(({ covers, ...newOne }) =>
    form.save(
      withThreshold(openNewOne(supply.id, { ...newOne, coversShortfall: covers }), supply, warns),
    ),
  );
  const quantity = quantityField.safeParse(values.quantity).data;
  const openedOn = openedOnField(today).safeParse(values.openedOn).data ?? null;
  const useBy = lastUsableDay({ ...supply, openedOn });

  return (
    <FormSheet title={t('supplies.openNew')} status={form.status} onSave={save} onClose={onClose}>
      <FormText
        control={control}
        name="quantity"
        inputMode="decimal"
        label={inUnitOf(supply, t('supplies.inNewOne'))}
        hint={
          supply.quantity > 0 &&
          t('supplies.discards', { quantity: showStock(supply.quantity, supply) })
        }
      />
      <FormDate
        control={control}
        name="openedOn"
        label={t('supplies.openedOn')}
        hint={useBy !== null && describeUseBy(useBy, today)}
      />
      {spares.length > 0 && <SpareChoice control={control} name="spareId" spares={spares} />}
      <StockOutcome
        control={control}
        name="covers"
        supply={supply}
        shortDoses={shortDoses}
        answer={values.covers}
        warns={warns}
        onWarns={setWarns}
        commandFor={
          quantity === undefined
            ? undefined
            : (coversShortfall) =>
                openNewOne(supply.id, { quantity, openedOn: today, spareId: null, coversShortfall })
        }
      />
    </FormSheet>
  );
}
