import type { ColorName } from '@/constants/theme';

export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'danger';

/** The text colour and the tinted background of each tone. */
export const TONE_COLORS = {
  neutral: { foreground: 'textSecondary', background: 'control' },
  primary: { foreground: 'primary', background: 'primaryTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
} as const satisfies Record<Tone, { foreground: ColorName; background: ColorName }>;

/** Opacity of a tag's colour behind the tag's name. */
export const TAG_TINT_OPACITY = 0.15;

/** Returns `hexColor` (`#RRGGBB`) with an alpha channel of `opacity` (0 to 1). */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return `${hexColor}${alpha.toString(16).padStart(2, '0')}`;
}
