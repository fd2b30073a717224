import { themedStyles } from '@/theme/palette';
import { RADIUS } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

interface RoundButtonProps {
  icon: IconName;
  label: string;
  variant?: 'card' | 'field' | 'filled' | 'bare';
  disabled?: boolean;
  repeatable?: boolean;
  onPress: () => void;
}

export function RoundButton({ icon, label, variant = 'card', ...props }: RoundButtonProps) {
  const styles = useStyles();
  return (
    <Tappable {...props} aria-label={label} style={[styles.round, styles[variant]]}>
      <Icon name={icon} size={22} tone={variant === 'filled' ? 'onFilled' : 'plain'} />
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  round: { alignItems: 'center', borderRadius: RADIUS.pill, justifyContent: 'center' },
  card: { backgroundColor: palette.card },
  field: { backgroundColor: palette.field },
  filled: { backgroundColor: palette.tones.accent.ink },
  bare: {},
}));
