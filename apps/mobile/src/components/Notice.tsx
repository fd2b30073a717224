import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/theme/palette';
import { RADIUS, SPACE, type Tone } from '@/theme/tokens';

import { Copy } from './Copy';
import { Glyph, type GlyphName } from './Glyph';
import { Tappable } from './Tappable';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: GlyphName;
  /** Makes the whole notice a button. Without a title it shows a chevron. */
  action?: { title?: string; onPress: () => void };
}

export function Notice({ message, tone = 'accent', icon, action }: NoticeProps) {
  const backgroundColor = usePalette().tones[tone].tint;
  const content = (
    <>
      <Glyph name={icon ?? 'information-circle-outline'} tone={tone} />
      <View style={styles.words}>
        <Copy variant="caption" tone="plain">
          {message}
        </Copy>
        {action?.title && (
          <Copy variant="label" tone={tone}>
            {action.title}
          </Copy>
        )}
      </View>
      {action && !action.title && <Glyph name="chevron-forward" size={18} tone={tone} />}
    </>
  );
  if (!action) return <View style={[styles.notice, { backgroundColor }]}>{content}</View>;
  return (
    <Tappable
      aria-label={action.title ? `${action.title}. ${message}` : message}
      onPress={action.onPress}
      style={[styles.notice, { backgroundColor }]}
    >
      {content}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  notice: {
    borderRadius: RADIUS.field,
    flexDirection: 'row',
    gap: SPACE.sm,
    padding: SPACE.md,
  },
  words: { flex: 1, gap: SPACE.xs },
});
