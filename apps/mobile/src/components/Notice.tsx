import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/theme/palette';
import { RADIUS, SPACE, type Tone } from '@/theme/tokens';

import { Typography } from './Typography';
import { Icon, type IconName } from './Icon';
import { PillButton } from './PillButton';
import { Tappable } from './Tappable';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  /** With a title, a button under the message. Without one, the whole notice is the button. */
  action?: { title?: string; onPress: () => void };
}

export function Notice({ message, tone = 'accent', icon, action }: NoticeProps) {
  const style = [styles.notice, { backgroundColor: usePalette().tones[tone].tint }];
  const content = (
    <>
      <Icon name={icon ?? 'information-circle-outline'} tone={tone} />
      <View style={styles.words}>
        <Typography variant="caption" tone="plain">
          {message}
        </Typography>
        {action?.title && (
          <PillButton compact variant="outlined" title={action.title} onPress={action.onPress} />
        )}
      </View>
    </>
  );
  if (!action || action.title) return <View style={style}>{content}</View>;
  return (
    <Tappable aria-label={message} onPress={action.onPress} style={style}>
      {content}
      <Icon name="chevron-forward" size={18} tone={tone} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: RADIUS.field, flexDirection: 'row', gap: SPACE.sm, padding: SPACE.md },
  words: { alignItems: 'flex-start', flex: 1, gap: SPACE.sm },
});
