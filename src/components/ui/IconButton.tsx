import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { SIZES } from '@/constants/theme';
import { createStyleHook, useTheme, type ColorName } from '@/theme';

import { BUTTON_COLORS, type ButtonVariant } from './buttonColors';
import { Icon, type IconName } from './Icon';
import { PressableScale, type PressableScaleProps } from './PressableScale';

export interface IconButtonProps extends Omit<PressableScaleProps, 'children' | 'disabled'> {
  icon: IconName;
  /** The accessibility label. */
  label: string;
  variant?: ButtonVariant;
  /** Overrides the icon colour of `variant`. */
  color?: ColorName;
  /** Diameter in points, 44 or more. */
  size?: number;
  isLoading?: boolean;
  isDisabled?: boolean;
}

/** A round button that shows only an icon. */
export function IconButton({
  icon,
  label,
  variant = 'secondary',
  color,
  size = SIZES.touchTarget,
  isLoading = false,
  isDisabled = false,
  style,
  ...props
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const { foreground, background } = BUTTON_COLORS[variant];
  const iconColor = color ?? foreground;

  return (
    <PressableScale
      aria-label={label}
      aria-busy={isLoading}
      pressedScale={0.92}
      {...props}
      disabled={isDisabled || isLoading}
      isDimmed={isDisabled}
      style={[
        styles.button,
        { width: size, height: size },
        background && { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[iconColor]} />
      ) : (
        <Icon name={icon} size={Math.round(size * 0.48)} color={iconColor} />
      )}
    </PressableScale>
  );
}

const useStyles = createStyleHook(({ radius }) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
}));
