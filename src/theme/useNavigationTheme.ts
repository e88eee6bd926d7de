import type { Theme as NavigationTheme } from '@react-navigation/native';

import { useTheme } from './useTheme';

/** Returns the active tokens as the `theme` of React Navigation's container. */
export function useNavigationTheme(): NavigationTheme {
  const { scheme, colors, fonts } = useTheme();
  return {
    dark: scheme === 'dark',
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.card,
      text: colors.text,
      border: colors.border,
      notification: colors.danger,
    },
    fonts: {
      regular: { fontFamily: fonts.regular, fontWeight: 'normal' },
      medium: { fontFamily: fonts.semibold, fontWeight: 'normal' },
      bold: { fontFamily: fonts.bold, fontWeight: 'normal' },
      heavy: { fontFamily: fonts.extrabold, fontWeight: 'normal' },
    },
  };
}
