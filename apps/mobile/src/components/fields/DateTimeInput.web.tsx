import { useState } from 'react';
import { View } from 'react-native';

import { usePalette } from '@/theme/palette';
import { TYPE } from '@/theme/tokens';

import { useFieldStyles } from './FieldFrame';
import type { DateTimeInputProps } from './date-time-props';

/** Stands for a half-typed date, which the browser reports as empty, so that it is refused. */
const UNFINISHED = 'unfinished';

const BARE = {
  background: 'none',
  border: 0,
  flex: 1,
  fontFamily: TYPE.body.fontFamily,
  fontSize: TYPE.body.fontSize,
  minWidth: 0,
  outline: 0,
  padding: 0,
  width: '100%',
} as const;

export function DateTimeInput({ mode, label, value, invalid, onChange }: DateTimeInputProps) {
  const field = useFieldStyles();
  const { scheme, text } = usePalette();
  const [focused, setFocused] = useState(false);

  function report(input: HTMLInputElement) {
    const typed = input.validity.badInput ? UNFINISHED : input.value;
    if (typed !== value) onChange(typed);
  }
  return (
    <View style={[field.box, invalid && field.wrong, focused && field.focused]}>
      <input
        type={mode}
        aria-label={label}
        aria-invalid={invalid}
        value={value === UNFINISHED ? '' : value}
        onChange={({ target }) => report(target)}
        onFocus={() => setFocused(true)}
        onBlur={({ target }) => {
          setFocused(false);
          report(target);
        }}
        style={{ ...BARE, color: text, colorScheme: scheme }}
      />
    </View>
  );
}
