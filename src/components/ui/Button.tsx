import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { createStyleHook, useTheme } from '@/theme';

import { BUTTON_COLORS, type ButtonVariant } from './buttonColors';
import { Icon, type IconName } from './Icon';
import { PressableScale, type PressableScaleProps } from './PressableScale';
import { Text } from './Text';

interface ButtonProps extends Omit<PressableScaleProps, 'children' | 'disabled'> {
  label: string;
  variant?: ButtonVariant;
  /** `large`: a screen's main action. `medium`: inside a card. `small`: a pill in a row or header. */
  size?: 'large' | 'medium' | 'small';
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
}

/** A text button. It stretches in a column; in a row, give it `style={{ flex: 1 }}` to share width. */
export function Button({
  label,
  variant = 'primary',
  size = 'large',
  icon,
  isLoading = false,
  isDisabled = false,
  style,
  ...props
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const { foreground, background } = BUTTON_COLORS[variant];

  return (
    <PressableScale
      aria-label={label}
      aria-busy={isLoading}
      {...props}
      disabled={isDisabled || isLoading}
      isDimmed={isDisabled}
      style={[
        styles.button,
        styles[size],
        background ? { backgroundColor: colors[background] } : styles.unfilled,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isLoading && icon && <Icon name={icon} size={18} color={foreground} />}
      <Text
        variant={size === 'large' ? 'headline' : 'cardTitle'}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </PressableScale>
  );
}

const useStyles = createStyleHook(({ radius, sizes, spacing }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  large: { minHeight: 52, borderRadius: radius.card + 2 },
  medium: { borderRadius: radius.card },
  small: { borderRadius: radius.pill },
  unfilled: { paddingHorizontal: spacing.sm },
  label: { flexShrink: 1 },
}));
