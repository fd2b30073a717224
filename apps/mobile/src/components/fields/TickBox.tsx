import { StyleSheet, View } from 'react-native';

import { spoken } from '@/i18n/format';
import { SPACE } from '@/theme/tokens';

import { Copy } from '../Copy';
import { Glyph } from '../Glyph';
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
      <Glyph
        name={value ? 'checkbox' : 'square-outline'}
        size={28}
        tone={value ? 'accent' : 'neutral'}
      />
      <View style={styles.words}>
        <Copy variant="strong">{label}</Copy>
        {hint && <Copy variant="caption">{hint}</Copy>}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACE.md },
  words: { flex: 1 },
});
