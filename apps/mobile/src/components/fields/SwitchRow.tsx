import { Platform, StyleSheet, Switch } from 'react-native';

import { usePalette } from '@/theme/palette';
import { LIGHT } from '@/theme/tokens';

import type { IconName } from '../Icon';
import { ListRow } from '../ListRow';

interface SwitchRowProps {
  icon?: IconName;
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

const ON_THE_WEB = Platform.OS === 'web' && { activeThumbColor: LIGHT.card };

export function SwitchRow({
  icon = 'notifications-outline',
  label,
  hint,
  value,
  onChange,
}: SwitchRowProps) {
  const { accent, neutral } = usePalette().tones;
  return (
    <ListRow icon={icon} title={label} captions={[hint]}>
      <Switch
        {...ON_THE_WEB}
        // On phones, Switch ignores `aria-label`.
        accessibilityLabel={label}
        accessibilityHint={hint}
        value={value}
        onValueChange={onChange}
        thumbColor={LIGHT.card}
        trackColor={{ true: accent.ink, false: neutral.ink }}
        style={ON_THE_WEB && styles.large}
      />
    </ListRow>
  );
}

const styles = StyleSheet.create({ large: { height: 26 } });
