import { ActivityIndicator } from 'react-native';

import { themedStyles, usePalette } from '@/theme/palette';
import { inkOf, RADIUS, SIZE, SPACE } from '@/theme/tokens';

import { Typography } from './Typography';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

interface PillButtonProps {
  title: string;
  /** What it acts on, said after the title so that the name stands alone. */
  about?: string;
  variant?: 'filled' | 'outlined' | 'text';
  tone?: 'accent' | 'danger';
  icon?: IconName;
  compact?: boolean;
  disabled?: boolean;
  busy?: boolean;
  onPress: () => void;
}

export function PillButton(props: PillButtonProps) {
  const { title, about, variant = 'filled', tone = 'accent', icon, compact, busy } = props;
  const styles = useStyles();
  const palette = usePalette();
  const ink = variant === 'filled' ? 'onFilled' : tone;
  return (
    <Tappable
      aria-label={about ? `${title}, ${about}` : title}
      aria-busy={busy}
      disabled={props.disabled || busy}
      onPress={props.onPress}
      style={[
        styles.pill,
        compact && styles.compact,
        variant === 'filled' ? styles[tone] : styles[variant],
        compact && variant === 'text' && styles.tight,
      ]}
    >
      {busy && <ActivityIndicator aria-hidden color={inkOf(palette, ink)} />}
      {icon && !busy && <Icon name={icon} tone={ink} />}
      <Typography variant={compact ? 'label' : 'strong'} tone={ink} centered>
        {title}
      </Typography>
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  pill: {
    alignItems: 'center',
    borderColor: 'transparent',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    flexDirection: 'row',
    gap: SPACE.sm,
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: SIZE.button,
    paddingHorizontal: SPACE.xl,
    paddingVertical: SPACE.sm,
  },
  compact: { minHeight: SIZE.touch, paddingHorizontal: SPACE.lg },
  tight: { paddingHorizontal: SPACE.sm },
  accent: { backgroundColor: palette.tones.accent.ink },
  danger: { backgroundColor: palette.tones.danger.ink },
  outlined: { backgroundColor: palette.card, borderColor: palette.line },
  text: {},
}));
