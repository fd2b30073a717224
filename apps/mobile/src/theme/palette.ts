import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { DARK, LIGHT, type Palette } from './tokens';

export const PaletteContext = createContext(LIGHT);

export const usePalette = () => useContext(PaletteContext);

/** Builds a style sheet once for each theme, and returns the hook that picks between them. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (palette: Palette) => Styles,
) {
  const sheets = { light: StyleSheet.create(build(LIGHT)), dark: StyleSheet.create(build(DARK)) };
  return function useStyles() {
    return sheets[usePalette().scheme];
  };
}
