import { useIsFocused } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { themedStyles } from '@/theme/palette';
import { COLUMN, SPACE } from '@/theme/tokens';

import { Snackbar } from './Snackbar';

// A page with only text has nothing else that a browser's keyboard could scroll it from.
export const KEYBOARD_SCROLLABLE = Platform.OS === 'web' ? ({ tabIndex: 0 } as const) : {};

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
  const insets = useSafeAreaInsets();
  const paddingBottom = clearance ?? (footer ? SPACE.lg : insets.bottom + SPACE.xl);
  const focused = useIsFocused();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.ground, { paddingTop: insets.top }]}>
      {header}
      {list ? (
        children
      ) : (
        <ScrollView
          {...KEYBOARD_SCROLLABLE}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom }]}
        >
          {children}
        </ScrollView>
      )}
      {focused && <Snackbar clearance={footer ? 0 : paddingBottom - SPACE.sm} />}
      {footer && (
        <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, SPACE.md) }]}>
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((palette) => ({
  ground: { backgroundColor: palette.ground, flex: 1 },
  content: { ...COLUMN, gap: SPACE.lg, paddingTop: SPACE.sm },
  footer: { ...COLUMN, gap: SPACE.sm, paddingTop: SPACE.sm },
}));
