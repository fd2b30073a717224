import { isSameUnit } from '@treatment-log/domain';
import { useTranslation } from 'react-i18next';

import { Pills } from '@/components/fields/Pills';
import { choicesOf } from '@/components/fields/Segments';
import { FormText } from '@/components/form/FormText';

import type { SupplyFieldsProps } from './supply-schema';
import { showStockUnit } from './supply-words';
import { useUnitChange } from './use-unit-change';

interface StockUnitFieldProps extends SupplyFieldsProps {
  offered: string[];
}

/** What a supply is counted in: any text, or one of the units offered. */
export function StockUnitField({ control, values, context, offered, onSet }: StockUnitFieldProps) {
  const { t } = useTranslation();
  const valuesIn = useUnitChange(values, context);
  const setUnit = (unit: string) => onSet(valuesIn(unit));
  return (
    <>
      <FormText
        control={control}
        name="unit"
        onInput={setUnit}
        autoCapitalize="none"
        autoCorrect={false}
        label={t('common.unit')}
      />
      <Pills
        label={t('supplies.commonUnits')}
        choices={choicesOf(offered, (unit) => showStockUnit(2, { unit }))}
        chosen={offered.filter((unit) => isSameUnit(unit, values.unit))}
        onToggle={setUnit}
      />
    </>
  );
}
