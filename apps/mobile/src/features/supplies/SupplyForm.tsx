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

import { Pills } from '@/components/fields/Pills';
import { choicesOf } from '@/components/fields/Segments';
import { TickBox } from '@/components/fields/TickBox';
import { FormDate } from '@/components/form/FormDate';
import { FormPage } from '@/components/form/FormPage';
import { FormText } from '@/components/form/FormText';
import { Notice } from '@/components/Notice';
import { Panel } from '@/components/Panel';
import { PillButton } from '@/components/PillButton';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { useToday } from '@/hooks/use-now';
import { useRecords } from '@/hooks/use-records';

import { describeUseBy } from './forecast-words';
import { RateFields } from './RateFields';
import { SuggestedText } from './SuggestedText';
import {
  asksForQuantity,
  readValues,
  startingValues,
  supplyFormSchema,
  valuesInUnit,
  type SupplyOutput,
  type SupplyValues,
} from './supply-values';
import { inUnitOf, showStock, showStockUnit } from './supply-words';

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
  const form = useCheckedForm(startingValues(context, firstUnit, forSpares), (values) =>
    supplyFormSchema(values, context),
  );
  const { control, values } = form;
  const { suggestions } = readValues(values, context);
  const [dated, setDated] = useState(values.openedOn !== '' || values.useWithinDays !== '');
  const useBy = form.output && lastUsableDay(form.output.draft);

  function set(fields: Partial<SupplyValues>) {
    for (const name of Object.keys(fields) as (keyof SupplyValues)[]) {
      form.setValue(name, fields[name] ?? null, { shouldDirty: true });
    }
  }
  const setUnit = (unit: string) => set(valuesInUnit(unit, values, context));
  const setSpare = (isSpare: boolean) =>
    set({ isSpare, ...(isSpare && values.unit === '' && { unit: spareUnit }) });
  const presumesWholePack =
    history && !values.isSpare && values.perDoseUse === null && isPackUnit(values.unit);
  function commandFor({ draft, quantity }: SupplyOutput) {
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
          label={t('common.name')}
          hint={!treatment && t('supplies.byHand')}
        />
        <FormText
          control={control}
          name="unit"
          onInput={setUnit}
          autoCapitalize="none"
          label={t('common.unit')}
        />
        <Pills
          label={t('supplies.commonUnits')}
          choices={choicesOf(values.isSpare ? SPARE_UNITS : units, (unit) =>
            showStockUnit(2, { unit }),
          )}
          chosen={[values.unit]}
          onToggle={setUnit}
        />
        {presumesWholePack && (
          <Notice
            tone="warning"
            icon="cube-outline"
            message={t('supplies.wholePack', { unit: showStockUnit(1, values) })}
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
        {history && !values.isSpare && (
          <RateFields
            control={control}
            values={values}
            context={context}
            history={history}
            onSet={set}
          />
        )}
        <SuggestedText
          control={control}
          name="lowThreshold"
          suggestions={suggestions}
          inputMode="decimal"
          label={inUnitOf(values, t('supplies.lowThreshold'))}
          hint={t('supplies.lowThresholdHint')}
        />
      </Panel>
      {dated ? (
        <Panel>
          <FormDate control={control} name="openedOn" optional label={t('supplies.openedOn')} />
          <FormText
            control={control}
            name="useWithinDays"
            inputMode="numeric"
            label={t('common.optional', { label: t('supplies.useWithinDays') })}
            hint={useBy ? describeUseBy(useBy, today) : t('supplies.useWithinHint')}
          />
        </Panel>
      ) : (
        <PillButton
          variant="text"
          icon="calendar-outline"
          title={t('supplies.showDates')}
          onPress={() => {
            setDated(true);
            set({ openedOn: today });
          }}
        />
      )}
    </FormPage>
  );
}
