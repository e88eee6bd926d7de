/** Sizes and safe-area insets in points. */
export const SCREEN_SIZES = {
  small: { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
  phone: { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  large: { width: 430, height: 932, insets: { top: 59, bottom: 34 } },
  tablet: { width: 1024, height: 768, insets: { top: 24, bottom: 20 } },
};

export type ScreenSize = keyof typeof SCREEN_SIZES;
