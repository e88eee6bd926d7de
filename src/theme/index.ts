export type { ColorName } from '@/constants/theme';

export { applyOpacity, TAG_TINT_OPACITY, TONE_COLORS, type Tone } from './colors';
export { createStyleHook } from './createStyleHook';
export { FADE, FIRM_SPRING, PROJECTION_SECONDS, SLIDE, SPRING, useMotion } from './motion';
export { ThemeProvider, type ThemePreference } from './ThemeProvider';
export { useAppFonts } from './useAppFonts';
export { useNavigationTheme } from './useNavigationTheme';
export { useTheme } from './useTheme';
