import { StyleSheet, View } from 'react-native';

import { spoken } from '@/i18n/format';
import { SPACE } from '@/theme/tokens';

import { Typography } from '../Typography';
import { Icon } from '../Icon';
import { Tappable } from '../Tappable';

interface TickBoxProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function TickBox({ label, hint, value, onChange }: TickBoxProps) {
  return (
    <Tappable
      role="checkbox"
      aria-checked={value}
      aria-label={spoken(label, hint)}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Icon
        name={value ? 'checkbox' : 'square-outline'}
        size={28}
        tone={value ? 'accent' : 'neutral'}
      />
      <View style={styles.words}>
        <Typography variant="strong">{label}</Typography>
        {hint && <Typography variant="caption">{hint}</Typography>}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACE.md },
  words: { flex: 1 },
});
