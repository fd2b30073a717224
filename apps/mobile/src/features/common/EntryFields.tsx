// The fields that many forms share.
import { DOSE_UNITS, doseUnitsFor, type Treatment } from '@treatment-log/domain';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { choicesOf } from '@/components/fields/Segments';
import { FormChoice } from '@/components/form/FormChoice';
import { FormText, type FormTextProps } from '@/components/form/FormText';
import { useBinding, type Binding } from '@/components/form/use-binding';
import { showUnit } from '@/i18n/format';

type TextFieldProps<Values extends FieldValues, Output> = Omit<
  FormTextProps<Values, Output>,
  'label'
> & { label?: string };

/** `unit` goes in the label, for a form that has no choice of unit beside it. */
export function AmountField<Values extends FieldValues, Output>({
  label,
  unit,
  ...field
}: TextFieldProps<Values, Output> & { unit?: string }) {
  const { t } = useTranslation();
  const name = label ?? t('common.amount');
  const shown = DOSE_UNITS.find((one) => one === unit);
  return (
    <FormText
      {...field}
      inputMode="decimal"
      label={shown ? t('common.withUnit', { label: name, unit: showUnit(shown, 2) }) : name}
    />
  );
}

interface UnitFieldProps<Values extends FieldValues, Output> extends Binding<
  Values,
  string,
  Output
> {
  /** The units that fit it are offered too. */
  form: Treatment['form'] | undefined;
  hint?: string | false;
}

const UNITS_ON_A_LINE = 6;

export function UnitField<Values extends FieldValues, Output>({
  form,
  ...field
}: UnitFieldProps<Values, Output>) {
  const { t } = useTranslation();
  const { value } = useBinding<Values, string, Output>(field);
  const units = doseUnitsFor(
    form,
    DOSE_UNITS.find((unit) => unit === value),
  );
  return (
    <FormChoice
      {...field}
      label={t('common.unit')}
      columns={units.length > UNITS_ON_A_LINE ? 4 : undefined}
      choices={choicesOf(units, (unit) => t(`units.${unit}`))}
    />
  );
}

export function NoteField<Values extends FieldValues, Output>({
  label,
  ...field
}: TextFieldProps<Values, Output>) {
  const { t } = useTranslation();
  return (
    <FormText
      {...field}
      multiline
      label={t('common.optional', { label: label ?? t('common.note') })}
    />
  );
}
