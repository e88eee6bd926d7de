import type { ImageStyle, TextStyle, ViewStyle } from 'react-native';

import type { ColorScheme, Theme } from '@/constants/theme';

import { useTheme } from './useTheme';

type NamedStyles = Record<string, ViewStyle | TextStyle | ImageStyle>;

/**
 * Returns a hook for the styles of `buildStyles`, which runs once per colour scheme.
 *
 * @example
 * const useStyles = createStyleHook(({ colors, spacing }) => ({
 *   container: { backgroundColor: colors.card, padding: spacing.md },
 * }));
 */
export function createStyleHook<Styles extends NamedStyles>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByScheme: Partial<Record<ColorScheme, Styles>> = {};
  const getStyles = (theme: Theme): Styles => (stylesByScheme[theme.scheme] ??= buildStyles(theme));

  return function useStyles() {
    return getStyles(useTheme());
  };
}
