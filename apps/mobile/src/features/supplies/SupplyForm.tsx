import {
  addSupply,
  amountSchema,
  DOSE_UNITS,
  editSupply,
  nameSchema,
  positiveQuantitySchema,
  typedQuantitySchema,
  unitNameSchema,
  type SupplyItem,
  type Treatment,
} from '@treatment-log/domain';
import { z } from 'zod';
import { useTranslation } from 'react-i18next';

import { Panel } from '@/components/Panel';
import { Pills } from '@/components/fields/Pills';
import { choicesOf } from '@/components/fields/Segments';
import { FormChoice } from '@/components/form/FormChoice';
import { FormPage } from '@/components/form/FormPage';
import { FormText } from '@/components/form/FormText';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { choiceField, hiddenField, numberField, optionalField } from '@/hooks/field-schemas';
import { numberText } from '@/i18n/format';

import { COMMON_UNITS } from './supply-words';

const schemaFor = (isNew: boolean) =>
  z.object({
    name: nameSchema,
    quantity: isNew ? numberField(typedQuantitySchema) : hiddenField,
    unit: unitNameSchema,
    lowThreshold: optionalField(numberField(typedQuantitySchema)),
    perDoseUse: numberField(positiveQuantitySchema),
    forAmount: optionalField(numberField(amountSchema)),
    forUnit: choiceField(DOSE_UNITS),
  });

const USUAL_UNITS: Partial<Record<Treatment['form'], string>> = {
  tablet: 'tablets',
  capsule: 'capsules',
};

interface SupplyFormProps {
  treatment?: Treatment;
  supply?: SupplyItem;
}

export function SupplyForm({ treatment, supply }: SupplyFormProps) {
  const { t } = useTranslation();
  const form = useCheckedForm(
    {
      name: supply?.name ?? treatment?.name ?? '',
      quantity: '',
      unit: supply?.unit ?? (treatment ? (USUAL_UNITS[treatment.form] ?? 'doses') : ''),
      lowThreshold: numberText(supply?.lowThreshold),
      perDoseUse: numberText(supply?.perDoseUse ?? 1),
      forAmount: numberText(supply?.perAmount?.amount),
      forUnit: String(supply?.perAmount?.unit ?? treatment?.unit ?? 'mg'),
    },
    () => schemaFor(!supply),
  );
  const { control, values } = form;
  const save = form.handleSubmit(({ quantity, lowThreshold, forAmount, forUnit, ...fields }) => {
    const perAmount = forAmount === null ? null : { amount: forAmount, unit: forUnit };
    const draft = {
      ...fields,
      lowThreshold: lowThreshold ?? 0,
      perAmount,
      openedOn: null,
      useWithinDays: null,
    };
    return form.save(
      supply
        ? editSupply(supply.id, draft)
        : addSupply(treatment?.id ?? null, draft, quantity ?? 0),
    );
  });
  const optional = (label: string) => t('common.optional', { label });

  return (
    <FormPage
      title={t(supply ? 'supplies.editTitle' : 'supplies.add')}
      status={form.status}
      onSave={save}
    >
      <Panel>
        <FormText
          control={control}
          name="name"
          label={t('common.name')}
          hint={!treatment && t('supplies.byHand')}
        />
        {!supply && (
          <FormText
            control={control}
            name="quantity"
            inputMode="decimal"
            label={t('supplies.quantity')}
          />
        )}
        <FormText control={control} name="unit" autoCapitalize="none" label={t('common.unit')} />
        <Pills
          label={t('supplies.commonUnits')}
          choices={choicesOf<string>(COMMON_UNITS)}
          chosen={[values.unit]}
          onToggle={(unit) => form.setValue('unit', unit, { shouldDirty: true })}
        />
        <FormText
          control={control}
          name="lowThreshold"
          inputMode="decimal"
          label={optional(t('supplies.lowThreshold'))}
          hint={t('supplies.lowThresholdHint')}
        />
        {treatment && (
          <>
            <FormText
              control={control}
              name="perDoseUse"
              inputMode="decimal"
              label={t('supplies.perDoseUse')}
              hint={t('supplies.perDoseHint')}
            />
            <FormText
              control={control}
              name="forAmount"
              inputMode="decimal"
              label={optional(t('supplies.perAmount'))}
              hint={t('supplies.perAmountHint')}
            />
            {values.forAmount !== '' && (
              <FormChoice
                control={control}
                name="forUnit"
                label={t('supplies.perAmountUnit')}
                choices={choicesOf(DOSE_UNITS)}
              />
            )}
          </>
        )}
      </Panel>
    </FormPage>
  );
}
