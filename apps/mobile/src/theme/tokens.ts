export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger';

export interface Palette {
  scheme: 'light' | 'dark';
  ground: string;
  card: string;
  field: string;
  /** The chosen segment on its track. */
  raised: string;
  line: string;
  text: string;
  onFilled: string;
  scrim: string;
  shadow: string;
  /** Each ink keeps a contrast of 4.5 on its tint, the card and the ground. */
  tones: Record<Tone, { ink: string; tint: string }>;
}

export const LIGHT: Palette = {
  scheme: 'light',
  ground: '#F2F2F7',
  card: '#FFFFFF',
  field: '#E5E5EA',
  raised: '#FFFFFF',
  line: '#D8D8DE',
  text: '#1C1C1E',
  onFilled: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.4)',
  shadow: '0 10px 28px rgba(28, 28, 30, 0.07)',
  tones: {
    neutral: { ink: '#5F5F64', tint: '#F2F2F7' },
    accent: { ink: '#0069D1', tint: '#E8F3FF' },
    success: { ink: '#1B7A34', tint: '#E8FBE8' },
    warning: { ink: '#A64F00', tint: '#FFF0E1' },
    danger: { ink: '#C81E24', tint: '#FFE8E8' },
  },
};

export const DARK: Palette = {
  scheme: 'dark',
  ground: '#000000',
  card: '#111113',
  field: '#1A1A1D',
  raised: '#3A3A3E',
  line: '#2E2E32',
  text: '#FFFFFF',
  onFilled: '#000000',
  scrim: 'rgba(0, 0, 0, 0.7)',
  shadow: '0 10px 28px rgba(0, 0, 0, 0.5)',
  tones: {
    neutral: { ink: '#AEAEB2', tint: '#1A1A1D' },
    accent: { ink: '#3DA5FF', tint: '#102B4D' },
    success: { ink: '#30D158', tint: '#173A1A' },
    warning: { ink: '#FF9230', tint: '#43240C' },
    danger: { ink: '#FF6B6D', tint: '#451518' },
  },
};

export type Ink = Tone | 'plain' | 'onFilled';

export function inkOf({ text, onFilled, tones }: Palette, ink: Ink) {
  if (ink === 'plain') return text;
  return ink === 'onFilled' ? onFilled : tones[ink].ink;
}

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { tile: 14, field: 18, card: 26, sheet: 32, pill: 999 } as const;
export const SIZE = {
  touch: 44,
  button: 48,
  field: 52,
  dock: 60,
  gutter: 18,
  column: 640,
} as const;

/** A tap this soon after another, and this near it, is the same tap made twice. */
export const DOUBLE_TAP = { ms: 450, radius: 24 } as const;

export const FONTS = { regular: 'Inter_400Regular', semibold: 'Inter_600SemiBold' } as const;

export const TYPE = {
  title: { fontFamily: FONTS.semibold, fontSize: 34, lineHeight: 38, letterSpacing: -0.8 },
  figure: { fontFamily: FONTS.semibold, fontSize: 36, lineHeight: 40, letterSpacing: -0.8 },
  heading: { fontFamily: FONTS.semibold, fontSize: 24, lineHeight: 29, letterSpacing: -0.5 },
  strong: { fontFamily: FONTS.semibold, fontSize: 17, lineHeight: 25, letterSpacing: -0.2 },
  body: { fontFamily: FONTS.regular, fontSize: 17, lineHeight: 25, letterSpacing: -0.2 },
  label: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  tag: { fontFamily: FONTS.semibold, fontSize: 12, lineHeight: 16 },
  small: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
} as const;

/** One centred column. */
export const COLUMN = {
  alignSelf: 'center',
  width: '100%',
  maxWidth: SIZE.column,
  paddingHorizontal: SIZE.gutter,
} as const;
