import type { FieldValues } from 'react-hook-form';

import { FieldFrame, type FieldWords } from '../fields/FieldFrame';
import { Segments, type Choice } from '../fields/Segments';
import { useBinding, type Binding } from './use-binding';

interface FormChoiceProps<Values extends FieldValues, Output>
  extends Binding<Values, string, Output>, Omit<FieldWords, 'error'> {
  choices: Choice<string>[];
  columns?: 2 | 3 | 4;
  onPicked?: (value: string) => void;
}

export function FormChoice<Values extends FieldValues, Output>(
  props: FormChoiceProps<Values, Output>,
) {
  const { label, hint, choices, columns, onPicked } = props;
  const { value, error, focusTarget, pick } = useBinding<Values, string, Output>(props);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Segments
        ref={focusTarget}
        label={label}
        choices={choices}
        columns={columns}
        value={value}
        onChange={(picked) => {
          pick(picked);
          if (picked !== value) onPicked?.(picked);
        }}
      />
    </FieldFrame>
  );
}
