import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';

import { PaletteContext } from '@/theme/palette';
import { DARK, LIGHT } from '@/theme/tokens';

/** Follows the system's light or dark setting. */
export function ThemeRoot({ children }: PropsWithChildren) {
  const palette = useColorScheme() === 'dark' ? DARK : LIGHT;
  return (
    <PaletteContext value={palette}>
      <StatusBar style="auto" />
      <View role="main" style={[styles.root, { backgroundColor: palette.ground }]}>
        {children}
      </View>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
