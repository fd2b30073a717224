import { StyleSheet, View } from 'react-native';

import { spoken } from '@/i18n/format';
import { SPACE, type Tone } from '@/theme/tokens';

import { Typography } from '../Typography';
import { Icon } from '../Icon';
import { Tappable } from '../Tappable';

interface TickBoxProps {
  label: string;
  detail?: string;
  hint?: string;
  hintTone?: Tone;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function TickBox({ label, detail, hint, hintTone, value, onChange }: TickBoxProps) {
  return (
    <Tappable
      role="checkbox"
      aria-checked={value}
      aria-label={spoken(label, detail, hint)}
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
        {detail && <Typography variant="caption">{detail}</Typography>}
        {hint && (
          <Typography variant="caption" tone={hintTone}>
            {hint}
          </Typography>
        )}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACE.md, paddingVertical: SPACE.xs },
  words: { flex: 1 },
});
