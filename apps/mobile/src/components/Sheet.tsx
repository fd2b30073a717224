import { useIsFocused } from 'expo-router';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Platform,
  ScrollView,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomInset } from '@/hooks/use-keyboard';
import { isSaving } from '@/hooks/use-saving';
import { themedStyles } from '@/theme/palette';
import { RADIUS, SIZE, SPACE } from '@/theme/tokens';

import { Typography } from './Typography';
import { useAsOpenSheet } from './open-sheet';
import { SCROLL_PROPS } from './Page';
import { RoundButton } from './RoundButton';
import { claimTap } from './second-tap';

const SLIDE = { toValue: 0, duration: 180, useNativeDriver: true };
// A browser slides it on the main thread, where a stutter would make a quick tap miss.
const SLIDE_FROM = Platform.OS === 'web' ? 0 : SIZE.dock;

export interface SheetProps extends PropsWithChildren {
  title: string;
  /** Stays in view under the content, and above the keyboard. */
  footer?: ReactNode;
  /** Also called by Android's back button, the Escape key and a tap outside. */
  onClose: () => void;
}

/** Open for as long as it is rendered. Never put one in another: closing both can freeze iOS. */
export function Sheet({ title, footer, onClose, children }: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [{ top }, bottom] = [useSafeAreaInsets(), useBottomInset()];
  const shown = useIsFocused();
  // Closed during a save, it could not show a failure.
  const close = () => isSaving() || onClose();
  useAsOpenSheet(shown, close);
  const [translateY] = useState(() => new Animated.Value(SLIDE_FROM));
  useEffect(() => {
    if (SLIDE_FROM) Animated.timing(translateY, SLIDE).start();
  }, [translateY]);
  // It would open beneath a keyboard that is already up.
  useEffect(() => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
  }, []);

  const paddingBottom = Math.max(bottom, SPACE.lg);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      visible={shown}
      onRequestClose={close}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View
          style={[styles.outside, { minHeight: top + SPACE.lg }]}
          onStartShouldSetResponder={() => true}
          onResponderRelease={(event) => claimTap(event) && close()}
        />
        <Animated.View
          onAccessibilityEscape={close}
          style={[styles.sheet, { paddingBottom, transform: [{ translateY }] }]}
        >
          <View style={styles.handle} />
          <View style={styles.header}>
            <Typography role="heading" variant="heading" style={styles.title}>
              {title}
            </Typography>
            <RoundButton icon="close" variant="field" label={t('common.close')} onPress={close} />
          </View>
          <ScrollView
            // Another question starts at its top.
            key={title}
            {...SCROLL_PROPS}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles((palette) => ({
  scrim: { backgroundColor: palette.scrim, flex: 1 },
  outside: { flexGrow: 1 },
  sheet: {
    alignSelf: 'center',
    backgroundColor: palette.card,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    flexShrink: 1,
    maxWidth: SIZE.column,
    width: '100%',
  },
  handle: {
    alignSelf: 'center',
    backgroundColor: palette.line,
    borderRadius: RADIUS.pill,
    height: 5,
    marginVertical: SPACE.sm,
    width: 40,
  },
  content: { gap: SPACE.lg, paddingBottom: SPACE.sm, paddingHorizontal: SIZE.gutter },
  header: {
    alignItems: 'flex-start',
    flexDirection: 'row',
    gap: SPACE.md,
    paddingBottom: SPACE.sm,
    paddingHorizontal: SIZE.gutter,
  },
  title: { flex: 1, paddingTop: SPACE.sm },
  footer: { gap: SPACE.sm, paddingHorizontal: SIZE.gutter, paddingTop: SPACE.sm },
}));
