export type ColorScheme = 'light' | 'dark';

const LIGHT_COLORS = {
  background: '#F8F9FA',
  column: '#EEF1F4',
  card: '#FFFFFF',
  cardElevated: '#FFFFFF',
  sheet: '#F8F9FA',
  border: '#E1E5EA',
  text: '#16191D',
  textSecondary: '#5A6470',
  /** For graphics only: its contrast is too low for text. */
  accent: '#00AEEF',
  /** Graphics on `accent`, a tag colour or a switch track. */
  onAccent: '#FFFFFF',
  primary: '#006FA8',
  /** Text on a `primary`, `success`, `warning` or `danger` fill. */
  onPrimary: '#FFFFFF',
  primaryTint: '#E0F4FD',
  success: '#17713F',
  successTint: '#E1F6EA',
  warning: '#8F5400',
  warningTint: '#FFF1D6',
  danger: '#BC2C1F',
  dangerTint: '#FDE9E6',
  /** Chart fills. Like `accent`, they are never used for text. */
  successGraphic: '#2ECC71',
  warningGraphic: '#F39C12',
  dangerGraphic: '#E74C3C',
  /** Translucent fill of a neutral control, visible on every surface. */
  control: '#2A45600F',
  /** The unfilled part of a switch. */
  track: '#C9CFD6',
  /** The selected segment of a segmented control. */
  thumb: '#FFFFFF',
  scrim: '#16191D66',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  background: '#121212',
  column: '#191A1C',
  card: '#232528',
  cardElevated: '#2E3135',
  sheet: '#191A1C',
  border: '#33363B',
  text: '#F5F7F9',
  textSecondary: '#A3ABB5',
  accent: '#00AEEF',
  onAccent: '#FFFFFF',
  primary: '#38C2F5',
  onPrimary: '#04212E',
  primaryTint: '#0F3140',
  success: '#52D98C',
  successTint: '#153324',
  warning: '#F7BC55',
  warningTint: '#3A2C11',
  danger: '#FF8878',
  dangerTint: '#41201C',
  successGraphic: '#2ECC71',
  warningGraphic: '#F39C12',
  dangerGraphic: '#FF8878',
  control: '#DCE8F512',
  track: '#44484E',
  thumb: '#383C41',
  scrim: '#000000A6',
};

/** Values for the `boxShadow` style. */
const LIGHT_SHADOWS = {
  card: '0 1px 2px #16191D0D',
  thumb: '0 1px 3px #16191D29',
  floating: '0 6px 20px #16191D29',
  glow: '0 6px 20px #00AEEF59',
  focus: '0 0 0 3px #00AEEF24',
};

const DARK_SHADOWS: typeof LIGHT_SHADOWS = {
  card: '0 1px 2px #00000033',
  thumb: '0 1px 3px #00000066',
  floating: '0 8px 24px #00000080',
  glow: '0 6px 22px #00AEEF66',
  focus: '0 0 0 3px #00AEEF24',
};

export const BRAND_GRADIENT = ['#22C3FA', '#0077CC'] as const;

export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { chip: 6, card: 12, panel: 16, sheet: 24, pill: 999 } as const;

export const SIZES = { touchTarget: 44, maxContentWidth: 640, tabletBreakpoint: 768 } as const;

/** Each weight is its own font asset, so styles set `fontFamily` and never `fontWeight`. */
export const FONTS = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extrabold: 'Inter_800ExtraBold',
} as const;

export type FontWeight = keyof typeof FONTS;

const TYPOGRAPHY = {
  largeTitle: { fontFamily: FONTS.extrabold, fontSize: 28, lineHeight: 34, letterSpacing: -0.7 },
  title: { fontFamily: FONTS.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  prompt: { fontFamily: FONTS.medium, fontSize: 17, lineHeight: 24, letterSpacing: -0.2 },
  headline: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22, letterSpacing: -0.2 },
  cardTitle: { fontFamily: FONTS.semibold, fontSize: 15, lineHeight: 20, letterSpacing: -0.1 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18 },
  chip: { fontFamily: FONTS.semibold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16 },
  micro: { fontFamily: FONTS.semibold, fontSize: 11, lineHeight: 14 },
} as const;

export type TextVariant = keyof typeof TYPOGRAPHY;

/** The largest system text scale that the layouts support. */
export const MAX_FONT_SCALE = 2;

export const MOTION = {
  longPressMs: 250,
  fadeMs: 160,
  sheetMs: 250,
  spring: { damping: 22, stiffness: 260, mass: 1 },
  dragScale: 1.04,
  dragRotationDegrees: 2,
  pressScale: 0.97,
} as const;

const SHARED_TOKENS = {
  spacing: SPACING,
  radius: RADIUS,
  sizes: SIZES,
  fonts: FONTS,
  typography: TYPOGRAPHY,
  motion: MOTION,
};

export type Theme = typeof SHARED_TOKENS & {
  scheme: ColorScheme;
  colors: Colors;
  shadows: typeof LIGHT_SHADOWS;
};

export const THEMES: Record<ColorScheme, Theme> = {
  light: { ...SHARED_TOKENS, scheme: 'light', colors: LIGHT_COLORS, shadows: LIGHT_SHADOWS },
  dark: { ...SHARED_TOKENS, scheme: 'dark', colors: DARK_COLORS, shadows: DARK_SHADOWS },
};
