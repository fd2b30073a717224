import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { FieldWords } from '../fields/FieldFrame';
import { DateTimeField } from '../fields/DateTimeField';
import { useBinding, type Binding } from './use-binding';

interface FormDateProps<Values extends FieldValues, Output>
  extends Binding<Values, string, Output>, Omit<FieldWords, 'error'> {
  optional?: boolean;
}

export function FormDate<Values extends FieldValues, Output>(props: FormDateProps<Values, Output>) {
  const { t } = useTranslation();
  const { label, hint, optional = false } = props;
  const { value, error, pick } = useBinding<Values, string, Output>(props);
  const clear = {
    label: t('common.clear', { label: label.toLowerCase() }),
    onPress: () => pick(''),
  };
  return (
    <DateTimeField
      mode="date"
      label={optional ? t('common.optional', { label }) : label}
      hint={hint}
      error={error}
      value={value}
      onChange={pick}
      remove={optional && value !== '' && clear}
    />
  );
}
