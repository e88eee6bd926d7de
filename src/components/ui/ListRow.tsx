import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { createStyleHook, useTheme, type ColorName } from '@/theme';

import { Icon, type IconName } from './Icon';
import { PressableScale, type PressableScaleProps } from './PressableScale';
import { Text, type TextColor } from './Text';

type AccessibilityProps = Pick<
  PressableScaleProps,
  | 'role'
  | 'aria-label'
  | 'aria-checked'
  | 'aria-expanded'
  | 'accessibilityActions'
  | 'onAccessibilityAction'
  | 'testID'
>;

export interface ListRowProps extends AccessibilityProps {
  title: string;
  /** Truncates `title`. By default it wraps. */
  titleLineCount?: number;
  subtitle?: string;
  /** Text at the end of the row. It wraps under `title` when both do not fit. */
  value?: string;
  /** Shows `value` in bold, in this colour. */
  valueColor?: TextColor;
  icon?: IconName;
  iconColor?: ColorName;
  /** A custom graphic in the position of `icon`. */
  leading?: ReactNode;
  /** Replaces the chevron. Not pressable by itself in a row that has `onPress`. */
  trailing?: ReactNode;
  /** Colours the title and icon of an action row, and drops its chevron. */
  tone?: 'primary' | 'danger';
  hasChevron?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  onPress?: () => void;
}

/**
 * A row of a `ListGroup`. With `onPress` it is a button whose label is `title`; screen readers get
 * `value` and `subtitle` as its value.
 */
export function ListRow({
  title,
  titleLineCount,
  subtitle,
  value,
  valueColor,
  icon,
  iconColor,
  leading,
  trailing,
  tone,
  onPress,
  hasChevron = onPress !== undefined && tone === undefined && trailing === undefined,
  isLoading = false,
  isDisabled = false,
  ...accessibilityProps
}: ListRowProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();

  const content = (
    <>
      {leading}
      {icon && <Icon name={icon} color={iconColor ?? tone ?? 'textSecondary'} />}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text
            color={tone}
            weight={tone === 'primary' ? 'semibold' : undefined}
            numberOfLines={titleLineCount}
            style={styles.shrinkable}
          >
            {title}
          </Text>
          {value !== undefined && (
            <Text
              variant={valueColor ? 'cardTitle' : 'label'}
              color={valueColor ?? 'textSecondary'}
              numberOfLines={2}
              style={styles.shrinkable}
            >
              {value}
            </Text>
          )}
        </View>
        {subtitle !== undefined && (
          <Text variant="label" weight="regular" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      {isLoading ? <ActivityIndicator aria-hidden color={colors.textSecondary} /> : trailing}
      {hasChevron && !isLoading && <Icon name="chevron-forward" size={16} color="textSecondary" />}
    </>
  );

  if (!onPress) {
    return (
      <View accessible={trailing === undefined} {...accessibilityProps} style={styles.row}>
        {content}
      </View>
    );
  }

  // A switch or checkbox reports its state as its value, so its details become the hint.
  const details = [value, subtitle].filter(Boolean).join(', ') || undefined;
  const isCheckable = accessibilityProps['aria-checked'] !== undefined;
  return (
    <PressableScale
      aria-label={title}
      aria-valuetext={isCheckable ? undefined : details}
      accessibilityHint={isCheckable ? details : undefined}
      aria-busy={isLoading}
      {...accessibilityProps}
      disabled={isDisabled || isLoading}
      isDimmed={isDisabled}
      pressedScale={1}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </PressableScale>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 48,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  shrinkable: { flexShrink: 1, maxWidth: '100%' },
}));
