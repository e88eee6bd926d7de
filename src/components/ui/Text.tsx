import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { MAX_FONT_SCALE, type FontWeight, type TextVariant } from '@/constants/theme';
import { useTheme } from '@/theme';

export type TextColor =
  'text' | 'textSecondary' | 'primary' | 'onPrimary' | 'success' | 'warning' | 'danger';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: TextColor;
  /** Overrides the weight of `variant`. */
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
  /** Gives every digit the same width, for numbers that change or line up. */
  isTabular?: boolean;
}

/** Themed text. A nested `Text` does not inherit `variant` or `color`: repeat them. */
export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  isTabular = false,
  style,
  ...props
}: TextProps): ReactNode {
  const { colors, fonts, typography } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[
        typography[variant],
        { color: colors[color] },
        weight && { fontFamily: fonts[weight] },
        align && { textAlign: align },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
    />
  );
}
