import { useState, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { themedStyles, usePalette } from '@/theme/palette';
import { SPACE, TYPE } from '@/theme/tokens';

import { FieldFrame, useFieldStyles, type FieldWords } from './FieldFrame';

export interface TextBoxProps
  extends
    FieldWords,
    Pick<
      TextInputProps,
      'inputMode' | 'multiline' | 'autoCapitalize' | 'autoCorrect' | 'autoFocus'
    > {
  value: string;
  onChange: (text: string) => void;
  onBlur?: () => void;
  ref?: Ref<TextInput>;
}

export function TextBox({ label, hint, error, onChange, onBlur, ...input }: TextBoxProps) {
  const field = useFieldStyles();
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <TextInput
        {...input}
        aria-label={label}
        aria-invalid={!!error}
        autoComplete="off"
        keyboardAppearance={usePalette().scheme}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          onBlur?.();
        }}
        style={[
          field.box,
          styles.text,
          input.multiline && styles.tall,
          !!error && field.wrong,
          focused && field.focused,
        ]}
      />
    </FieldFrame>
  );
}

const useStyles = themedStyles((palette) => ({
  text: {
    color: palette.text,
    fontFamily: TYPE.body.fontFamily,
    fontSize: TYPE.body.fontSize,
    paddingVertical: SPACE.md,
  },
  tall: { maxHeight: 200, minHeight: 76, textAlignVertical: 'top' },
}));
