import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spoken } from '@/i18n/format';
import { useTintStyles } from '@/theme/palette';
import { RADIUS, SPACE, type Tone } from '@/theme/tokens';

import { Typography } from './Typography';
import { Icon, type IconName } from './Icon';
import { PillButton } from './PillButton';
import { RoundButton } from './RoundButton';
import { Tappable } from './Tappable';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  /** With a title, a button under the message. Without one, the whole notice is the button. */
  action?: { title?: string; onPress: () => void };
  /** Adds a button that closes it. */
  onDismiss?: () => void;
}

export function Notice({ message, tone = 'accent', icon, action, onDismiss }: NoticeProps) {
  const { t } = useTranslation();
  const tint = useTintStyles()[tone];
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
  return (
    <View style={[styles.notice, tint]}>
      {action && !action.title ? (
        <Tappable aria-label={message} onPress={action.onPress} style={styles.body}>
          {content}
          {!onDismiss && <Icon name="chevron-forward" size={18} tone={tone} />}
        </Tappable>
      ) : (
        <View style={styles.body}>{content}</View>
      )}
      {onDismiss && (
        <RoundButton
          icon="close"
          variant="bare"
          label={spoken(t('common.dismiss'), message)}
          onPress={onDismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { alignItems: 'flex-start', borderRadius: RADIUS.field, flexDirection: 'row' },
  body: { flex: 1, flexDirection: 'row', gap: SPACE.sm, padding: SPACE.md },
  words: { alignItems: 'flex-start', flex: 1, gap: SPACE.sm },
});
