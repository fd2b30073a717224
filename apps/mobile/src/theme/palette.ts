import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { LIGHT, type Palette, type Tone } from './tokens';

export const PaletteContext = createContext(LIGHT);

export const usePalette = () => useContext(PaletteContext);

/** Builds a style sheet once for each theme, when it is first needed, and returns the hook that picks between them. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (palette: Palette) => Styles,
) {
  const sheets: Partial<Record<Palette['scheme'], Styles>> = {};
  const sheetFor = (palette: Palette) =>
    (sheets[palette.scheme] ??= StyleSheet.create(build(palette)));
  return function useStyles() {
    return sheetFor(usePalette());
  };
}

/** A style for each colour of text. Ready-made styles are much cheaper to apply than inline ones. */
export const useInkStyles = themedStyles(({ text, onFilled, tones }) => ({
  plain: { color: text },
  onFilled: { color: onFilled },
  neutral: { color: tones.neutral.ink },
  accent: { color: tones.accent.ink },
  success: { color: tones.success.ink },
  warning: { color: tones.warning.ink },
  danger: { color: tones.danger.ink },
}));

/** Likewise for each tone's ground, with the border that goes with it. */
export const useTintStyles = themedStyles(({ line, tones }) => {
  const tinted = ({ tint, ink }: Palette['tones'][Tone]) => ({
    backgroundColor: tint,
    borderColor: ink,
  });
  return {
    neutral: tinted({ ...tones.neutral, ink: line }),
    accent: tinted(tones.accent),
    success: tinted(tones.success),
    warning: tinted(tones.warning),
    danger: tinted(tones.danger),
  };
});
