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
  /** The unit can be chosen, and a site given for any treatment: the forms, not the sheet. */
  full?: { onUnitPicked?: () => void };
  /** The save as it would run if told to change the stock despite a count. */
  despiteCount: Command | undefined;
}

/** What follows the time in every form for one dose. */
export function DoseDetailFields(props: DoseDetailFieldsProps) {
  const { control, values, treatment, full } = props;
  const { field: override } = useController({ control, name: 'despiteCount' });
  const dose = typedAmount(values);
  const asksSite = !!full || takesSites(treatment?.form) || values.site !== '';
  return (
    <>
      <AmountField
        control={control}
        name="amount"
        unit={full ? undefined : values.unit}
        hint={dose && treatment && showVolume(dose, treatment)}
      />
      {full && (
        <UnitField
          control={control}
          name="unit"
          form={treatment?.form}
          onPicked={full.onUnitPicked}
        />
      )}
      <CountOverride
        ticked={props.despiteCount}
        value={override.value}
        onChange={override.onChange}
      />
      {values.status === 'taken' && asksSite && (
        <SiteField control={control} form={treatment?.form} />
      )}
      <NoteField control={control} name="note" />
    </>
  );
}
