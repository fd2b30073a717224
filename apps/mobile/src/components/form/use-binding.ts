import { useEffect, useRef } from 'react';
import {
  get,
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

// An error shown at once would move whatever is being tapped out from under the finger.
const TAP_MS = 250;

/** Names a field of a form that holds a `Value`. */
export interface Binding<Values extends FieldValues, Value, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, Value>;
  /** The user entered this, which may be the value that the field already had. */
  onInput?: (value: Value) => void;
}

/** A list or a date and time reports on its parts, but shows one message. */
function firstMessage(error: unknown): string | undefined {
  if (!error || typeof error !== 'object') return undefined;
  if ('message' in error && typeof error.message === 'string') return error.message;
  return Object.values(error).map(firstMessage).find(Boolean);
}

export function useBinding<Values extends FieldValues, Value, Output>({
  control,
  name,
  onInput,
}: Binding<Values, Value, Output>) {
  const { field, fieldState } = useController({ control, name });
  // The tap may remove this very field, which a late check would bring back into the form.
  const leaving = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(leaving.current), [name]);

  function type(value: Value) {
    field.onChange(value);
    onInput?.(value);
  }
  return {
    value: field.value as Value,
    error: firstMessage(fieldState.error),
    /** For a field whose parts each show their own. */
    errorOf: (part: keyof Value & string) => firstMessage(get(fieldState.error, part)),
    focusTarget: field.ref,
    /** For typing, which is checked once the field is left. */
    type,
    leave: () => void (leaving.current = setTimeout(field.onBlur, TAP_MS)),
    /** For picking, which is checked at once. */
    pick: (value: Value) => {
      type(value);
      field.onBlur();
    },
  };
}
