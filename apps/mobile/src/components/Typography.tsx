import { StyleSheet, Text, type TextProps } from 'react-native';

import { useInkStyles } from '@/theme/palette';
import { TYPE, type Ink } from '@/theme/tokens';

interface TypographyProps extends TextProps {
  variant?: keyof typeof TYPE;
  tone?: Ink;
  centered?: boolean;
}

/** All text. Captions and small print are grey unless given a tone. */
export function Typography({ variant = 'body', tone, centered, style, ...props }: TypographyProps) {
  const shade = tone ?? (variant === 'caption' || variant === 'small' ? 'neutral' : 'plain');
  const ink = useInkStyles()[shade];
  return (
    <Text
      {...props}
      style={[styles.text, styles[variant], centered && styles.centered, ink, style]}
    />
  );
}

const styles = StyleSheet.create({
  ...TYPE,
  text: { flexShrink: 1, maxWidth: '100%', minWidth: 0 },
  centered: { textAlign: 'center' },
});
