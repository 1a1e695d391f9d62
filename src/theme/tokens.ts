export const darkColors = {
  background: '#0F172A',
  surface: '#1A2336',
  surfaceRaised: '#243044',
  inputBackground: '#0A101E',
  border: '#2A364B',
  text: '#F8FAFC',
  textSecondary: '#A3B1C6',
  textTertiary: '#8E9CB2',
  primaryFill: '#2563EB',
  onPrimaryFill: '#FFFFFF',
  primary: '#6BA6FF',
  success: '#4ADE80',
  warning: '#FBBF24',
  danger: '#FB8A8A',
  violet: '#B9A2FF',
  cyan: '#4FD8EB',
  scrim: '#020617',
};

export type Colors = typeof darkColors;
export type ColorName = keyof Colors;

export const lightColors: Colors = {
  background: '#F1F5F9',
  surface: '#FFFFFF',
  surfaceRaised: '#E6ECF4',
  inputBackground: '#F4F7FB',
  border: '#DCE3ED',
  text: '#0F172A',
  textSecondary: '#475569',
  textTertiary: '#5B6B82',
  primaryFill: '#2563EB',
  onPrimaryFill: '#FFFFFF',
  primary: '#1D4ED8',
  success: '#136B36',
  warning: '#92500A',
  danger: '#B91C1C',
  violet: '#6D28D9',
  cyan: '#0D677F',
  scrim: '#0F172A',
};

/** Green is live or verified, amber needs attention, red failed or destroys, blue is the action. */
export type Tone = Extract<
  ColorName,
  'primary' | 'success' | 'warning' | 'danger' | 'violet' | 'cyan' | 'textSecondary'
>;

const TINT_OPACITY = 0.14;

/** Appends an alpha channel to the six-digit `hexColor`; `opacity` is from 0 to 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, '0');
}

export function getTintedFill(hexColor: string): string {
  return applyOpacity(hexColor, TINT_OPACITY);
}

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, screen: 16, card: 14 };
export const radius = { badge: 6, input: 10, button: 12, card: 16, sheet: 24, pill: 999 };
export const breakpoints = { medium: 400, expanded: 700 };

export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 640;
/** Limits the OS's text scaling in headers, tabs and badges, whose space is fixed. */
export const MAX_COMPACT_FONT_SCALE = 1.3;
export const MOTION_DURATION_MS = 200;

export const fontFamilies = {
  sans: {
    regular: 'Inter_400Regular',
    medium: 'Inter_500Medium',
    semibold: 'Inter_600SemiBold',
    bold: 'Inter_700Bold',
  },
  /** A phone does not slant a loaded font for `fontStyle: 'italic'`. */
  sansItalic: 'Inter_400Regular_Italic',
  mono: {
    regular: 'JetBrainsMono_400Regular',
    medium: 'JetBrainsMono_400Regular',
    semibold: 'JetBrainsMono_700Bold',
    bold: 'JetBrainsMono_700Bold',
  },
};

export type FontWeight = keyof typeof fontFamilies.sans;

export const textVariants = {
  largeTitle: { fontSize: 30, lineHeight: 38, letterSpacing: -0.6, weight: 'bold' },
  title: { fontSize: 22, lineHeight: 28, letterSpacing: -0.3, weight: 'bold' },
  headline: { fontSize: 17, lineHeight: 22, letterSpacing: -0.2, weight: 'semibold' },
  body: { fontSize: 15, lineHeight: 21, letterSpacing: 0, weight: 'regular' },
  footnote: { fontSize: 13, lineHeight: 18, letterSpacing: 0, weight: 'regular' },
  caption: { fontSize: 12, lineHeight: 16, letterSpacing: 0, weight: 'regular' },
} as const;

export type TextVariant = keyof typeof textVariants;
