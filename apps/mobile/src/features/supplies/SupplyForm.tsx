import {
  addSupply,
  countSupply,
  editSupply,
  historyOf,
  isPackUnit,
  lastUsableDay,
  sequence,
  SPARE_UNITS,
  spareUnitFor,
  suppliesOf,
  supplyUnitsFor,
  usualDose,
  type SupplyItem,
  type Treatment,
} from '@treatment-log/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TickBox } from '@/components/fields/TickBox';
import { FormPage } from '@/components/form/FormPage';
import { FormText } from '@/components/form/FormText';
import { Notice } from '@/components/Notice';
import { Panel } from '@/components/Panel';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { useToday } from '@/hooks/use-now';
import { useRecords } from '@/hooks/use-records';
import { showNumber } from '@/i18n/format';

import { RateFields } from './RateFields';
import { StockUnitField } from './StockUnitField';
import { SuggestedText } from './SuggestedText';
import { supplyFormSchema, type CheckedSupply } from './supply-schema';
import { suggestFor } from './supply-suggestions';
import { asksForQuantity, supplyValuesFrom, type SupplyValues } from './supply-values';
import { inUnitOf, showStock, showStockUnit } from './supply-words';
import { UseByFields } from './UseByFields';

interface SupplyFormProps {
  treatment?: Treatment;
  supply?: SupplyItem;
  /** A new supply starts as spares. */
  forSpares?: boolean;
}

export function SupplyForm({ treatment, supply, forSpares = false }: SupplyFormProps) {
  const { t } = useTranslation();
  const records = useRecords();
  const today = useToday();
  const history = treatment ? historyOf(records, treatment) : null;
  const [hasOthers] = useState(!treatment || suppliesOf(records, treatment.id).length > 0);
  const context = { history, stored: supply, hasOthers, today };
  const units = supplyUnitsFor(treatment, (history && usualDose(history, today))?.unit);
  const spareUnit = treatment ? spareUnitFor(records, treatment) : '';
  const firstUnit = forSpares ? spareUnit : hasOthers ? '' : (units[0] ?? '');
  const form = useCheckedForm(supplyValuesFrom(context, firstUnit, forSpares), (values) =>
    supplyFormSchema(values, context),
  );
  const { control, values } = form;
  const { suggestions } = suggestFor(values, context);

  function set(changed: Partial<SupplyValues>) {
    for (const name of Object.keys(changed) as (keyof SupplyValues)[]) {
      form.edit(name, changed[name] ?? null);
    }
  }
  const fields = { control, values, context, onSet: set };
  const setSpare = (isSpare: boolean) =>
    set({ isSpare, ...(isSpare && values.unit === '' && { unit: spareUnit }) });
  const presumesWholePack =
    history && !values.isSpare && values.perDoseUse === null && isPackUnit(values.unit);
  function commandFor({ draft, quantity }: CheckedSupply) {
    if (!supply) return addSupply(treatment?.id ?? null, draft, quantity ?? 0);
    const counting = quantity === null ? [] : [countSupply(supply.id, quantity)];
    return sequence(editSupply(supply.id, draft), ...counting);
  }

  return (
    <FormPage
      title={t(supply ? 'supplies.editTitle' : forSpares ? 'supplies.addSpares' : 'supplies.add')}
      status={form.status}
      onSave={form.handleSubmit((output) => form.save(commandFor(output)))}
    >
      <Panel>
        <SuggestedText
          control={control}
          name="name"
          suggestions={suggestions}
          autoCorrect={false}
          label={t('common.name')}
          hint={!treatment && t('supplies.byHand')}
        />
        <StockUnitField {...fields} offered={values.isSpare ? SPARE_UNITS : units} />
        {presumesWholePack && (
          <Notice
            tone="warning"
            icon="cube-outline"
            message={t('supplies.wholePack', {
              unit: showStockUnit(1, values),
              quarter: showNumber(1 / 4),
            })}
            action={
              hasOthers
                ? { title: t('supplies.keepAsSpares'), onPress: () => setSpare(true) }
                : undefined
            }
          />
        )}
        {asksForQuantity(values, context) && (
          <FormText
            control={control}
            name="quantity"
            inputMode="decimal"
            label={inUnitOf(values, t('supplies.quantity'))}
            hint={
              supply &&
              t('supplies.unitNotConverted', { stock: showStock(supply.quantity, supply) })
            }
          />
        )}
      </Panel>
      <Panel>
        {history && (hasOthers || values.isSpare) && (
          <TickBox
            label={t('supplies.areSpares')}
            hint={t('supplies.areSparesHint')}
            value={values.isSpare}
            onChange={setSpare}
          />
        )}
        {history && !values.isSpare && <RateFields {...fields} history={history} />}
        <SuggestedText
          control={control}
          name="lowThreshold"
          suggestions={suggestions}
          inputMode="decimal"
          label={inUnitOf(values, t('supplies.lowThreshold'))}
          hint={t('supplies.lowThresholdHint')}
        />
      </Panel>
      <UseByFields {...fields} useBy={form.output && lastUsableDay(form.output.draft)} />
    </FormPage>
  );
}
