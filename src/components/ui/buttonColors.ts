import type { ColorName } from '@/theme';

import type { TextColor } from './Text';

export type ButtonVariant =
  'primary' | 'tinted' | 'secondary' | 'plain' | 'danger' | 'dangerTinted';

export const BUTTON_COLORS: Record<
  ButtonVariant,
  { foreground: TextColor; background?: ColorName }
> = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  tinted: { foreground: 'primary', background: 'primaryTint' },
  secondary: { foreground: 'text', background: 'control' },
  plain: { foreground: 'primary' },
  danger: { foreground: 'onPrimary', background: 'danger' },
  dangerTinted: { foreground: 'danger', background: 'dangerTint' },
};
