import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyleHook, type ColorName } from '@/theme';

import { ColorDot } from './ColorDot';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

export interface ChipProps {
  label: string;
  /** Replaces `label` for screen readers. */
  'aria-label'?: string;
  /** `checkbox` for one of a multiple choice, `radio` for one of a single choice. */
  role?: 'button' | 'checkbox' | 'radio';
  isSelected?: boolean;
  isDisabled?: boolean;
  icon?: IconName;
  iconColor?: ColorName;
  /** A leading dot. On a selected `checkbox` chip it turns into a check mark. */
  dotColor?: string;
  trailingIcon?: IconName;
  onPress?: () => void;
  /** Adds an ×. Without `onPress`, the whole chip dismisses. */
  onDismiss?: () => void;
  /** Defaults to "Remove <label>". */
  dismissLabel?: string;
  testID?: string;
}

/** A pressable pill, drawn 36 points tall inside a 44-point target. Lay several out in `ChipRow`. */
export function Chip({
  label,
  'aria-label': ariaLabel = label,
  role = 'button',
  isSelected = false,
  isDisabled = false,
  icon,
  iconColor,
  dotColor,
  trailingIcon,
  onPress,
  onDismiss,
  dismissLabel = `Remove ${label}`,
  testID,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'text';
  const leadingIcon = isSelected && role === 'checkbox' ? 'checkmark' : icon;
  const endIcon = onDismiss ? 'close' : trailingIcon;
  const hasDismissButton = onDismiss !== undefined && onPress !== undefined;
  const selectionProps =
    role === 'button' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected };

  return (
    <View style={styles.container}>
      <PressableScale
        testID={testID}
        role={role}
        aria-label={onDismiss && !onPress ? dismissLabel : ariaLabel}
        {...selectionProps}
        disabled={isDisabled}
        onPress={() => (onPress ?? onDismiss)?.()}
        style={styles.target}
      >
        <View style={[styles.pill, isSelected && styles.selectedPill]}>
          {leadingIcon && <Icon name={leadingIcon} size={15} color={iconColor ?? color} />}
          {!leadingIcon && dotColor !== undefined && <ColorDot color={dotColor} />}
          <Text
            variant="label"
            weight="semibold"
            color={color}
            numberOfLines={1}
            style={styles.label}
          >
            {label}
          </Text>
          {endIcon && <Icon name={endIcon} size={14} color={color} />}
        </View>
      </PressableScale>
      {hasDismissButton && (
        <PressableScale
          aria-label={dismissLabel}
          disabled={isDisabled}
          onPress={() => onDismiss()}
          style={styles.dismissButton}
        />
      )}
    </View>
  );
}

/** A wrapping row of chips. */
export function ChipRow({ style, ...props }: ViewProps): ReactNode {
  return <View {...props} style={[useStyles().row, style]} />;
}

const useStyles = createStyleHook(({ colors, radius, sizes, spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  container: { maxWidth: '100%' },
  target: { minWidth: sizes.touchTarget, paddingVertical: spacing.xs },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: sizes.touchTarget - spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedPill: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  label: { flexShrink: 1 },
  dismissButton: { position: 'absolute', top: 0, right: 0, bottom: 0, width: sizes.touchTarget },
}));
