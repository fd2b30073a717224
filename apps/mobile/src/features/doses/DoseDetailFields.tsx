import { takesSites, type Command, type Treatment } from '@treatment-log/domain';
import { useController } from 'react-hook-form';

import { AmountField, NoteField, UnitField } from '@/features/common/EntryFields';

import { CountOverride } from './CountOverride';
import { typedAmount, type DoseControl, type DoseValues } from './dose-values';
import { showVolume } from './dose-words';
import { SiteField } from './SiteField';

interface DoseDetailFieldsProps {
  control: DoseControl;
  values: DoseValues;
  treatment: Treatment | undefined;
  /** On a page the unit can be chosen, and a site given for any treatment. */
  onPage?: boolean;
  saveDespiteCount: Command | undefined;
  onAmountInput?: () => void;
  onUnitInput?: () => void;
}

/** What follows the time in every form for one dose. */
export function DoseDetailFields(props: DoseDetailFieldsProps) {
  const { control, values, treatment, onPage = false } = props;
  const { field: despiteCount } = useController({ control, name: 'despiteCount' });
  const dose = typedAmount(values);
  const asksSite = onPage || takesSites(treatment?.form) || values.site !== '';
  return (
    <>
      <AmountField
        control={control}
        name="amount"
        unit={onPage ? undefined : values.unit}
        hint={dose && treatment && showVolume(dose, treatment)}
        onInput={props.onAmountInput}
      />
      {onPage && (
        <UnitField
          control={control}
          name="unit"
          form={treatment?.form}
          onInput={props.onUnitInput}
        />
      )}
      <CountOverride
        saveDespiteCount={props.saveDespiteCount}
        value={despiteCount.value}
        onChange={despiteCount.onChange}
      />
      {values.status === 'taken' && asksSite && (
        <SiteField control={control} form={treatment?.form} />
      )}
      <NoteField control={control} name="note" />
    </>
  );
}
