import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/theme/tokens';

import { RoundButton } from '../RoundButton';
import { FieldFrame, type FieldWords } from './FieldFrame';
import type { DateTimeInputProps } from './date-time-props';
import { DateTimeInput } from './DateTimeInput';

export interface DateTimeFieldProps extends FieldWords, DateTimeInputProps {
  remove?: false | { label: string; onPress: () => void };
}

/** A date or a time. */
export function DateTimeField({ hint, error, remove, ...input }: DateTimeFieldProps) {
  return (
    <FieldFrame label={input.label} hint={hint} error={error}>
      <View style={styles.row}>
        <View style={styles.input}>
          <DateTimeInput invalid={!!error} {...input} />
        </View>
        {remove && <RoundButton icon="close" variant="bare" {...remove} />}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACE.xs },
  input: { flex: 1 },
});
