import type { FieldValues } from 'react-hook-form';

import { TextBox, type TextBoxProps } from '../fields/TextBox';
import { useBinding, type Binding } from './use-binding';

export type FormTextProps<Values extends FieldValues, Output> = Binding<Values, string, Output> &
  Omit<TextBoxProps, 'value' | 'onChange' | 'error'>;

export function FormText<Values extends FieldValues, Output>({
  control,
  name,
  onInput,
  ...box
}: FormTextProps<Values, Output>) {
  const { value, error, focusTarget, type, leave } = useBinding<Values, string, Output>({
    control,
    name,
    onInput,
  });
  // Passing through an empty field is no mistake yet.
  const onBlur = value === '' ? undefined : leave;
  return (
    <TextBox
      {...box}
      ref={focusTarget}
      value={value}
      error={error}
      onChange={type}
      onBlur={onBlur}
    />
  );
}
