import { useIsFocused } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  View,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomInset } from '@/hooks/use-keyboard';
import { themedStyles } from '@/theme/palette';
import { COLUMN, SPACE } from '@/theme/tokens';

import { Snackbar } from './Snackbar';

export const SCROLL_PROPS: ScrollViewProps = {
  keyboardShouldPersistTaps: 'handled',
  ...Platform.select<ScrollViewProps>({
    // A page with only text has nothing else that a browser's keyboard could scroll it from.
    web: { tabIndex: 0 },
    // iOS's number pad has no key that closes it.
    default: { keyboardDismissMode: 'on-drag' },
  }),
};

interface PageProps extends PropsWithChildren {
  /** Stays put above the content. */
  header?: ReactNode;
  /** Stays put under the content, and above the keyboard. */
  footer?: ReactNode;
  /** Room to leave under the content, in place of the safe area. */
  clearance?: number;
  /** The children bring their own scrolling list. */
  list?: boolean;
}

export function Page({ header, footer, clearance, list, children }: PageProps) {
  const styles = useStyles();
  const [{ top }, bottom] = [useSafeAreaInsets(), useBottomInset()];
  const paddingBottom = clearance ?? (footer ? SPACE.lg : bottom + SPACE.xl);
  const focused = useIsFocused();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.ground, { paddingTop: top }]}>
      {header}
      {list ? (
        children
      ) : (
        <ScrollView {...SCROLL_PROPS} contentContainerStyle={[styles.content, { paddingBottom }]}>
          {children}
        </ScrollView>
      )}
      {focused && <Snackbar clearance={footer ? 0 : paddingBottom - SPACE.sm} />}
      {footer && (
        <View style={[styles.footer, { paddingBottom: Math.max(bottom, SPACE.md) }]}>{footer}</View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((palette) => ({
  ground: { backgroundColor: palette.ground, flex: 1 },
  content: { ...COLUMN, gap: SPACE.lg, paddingTop: SPACE.sm },
  footer: { ...COLUMN, gap: SPACE.sm, paddingTop: SPACE.sm },
}));
