import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync, useFonts } from 'expo-font';

import { FONTS } from '@/theme/tokens';

const FONT_FILES = {
  [FONTS.regular]: Inter_400Regular,
  [FONTS.semibold]: Inter_600SemiBold,
  ...Ionicons.font,
};

// Asked for before the first render. A failure shows in `useFonts`.
loadAsync(FONT_FILES).catch(() => undefined);

/**
 * Whether text can be laid out. A phone has to read the files first. A browser needs only to know
 * of them, and draws the letters when they arrive.
 */
export function useAppFonts() {
  const [loaded, error] = useFonts(FONT_FILES);
  return loaded || error !== null;
}
