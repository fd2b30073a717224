import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/theme/tokens';

import { RoundButton } from '../RoundButton';
import { FieldFrame, type FieldWords } from './FieldFrame';
import type { MomentInputProps } from './moment-props';
import { MomentInput } from './MomentInput';

export interface MomentFieldProps extends FieldWords, MomentInputProps {
  remove?: false | { label: string; onPress: () => void };
}

/** A date or a time. */
export function MomentField({ hint, error, remove, ...input }: MomentFieldProps) {
  return (
    <FieldFrame label={input.label} hint={hint} error={error}>
      <View style={styles.row}>
        <View style={styles.input}>
          <MomentInput invalid={!!error} {...input} />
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
