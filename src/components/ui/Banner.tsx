import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyleHook, TONE_COLORS, useTheme, type Tone } from '@/theme';

import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle',
  primary: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  /** Overrides the icon of `tone`. */
  icon?: IconName;
  /** The next step, as a text button under the message. */
  action?: { label: string; onPress: () => void };
  /** Adds a button labelled "Dismiss". */
  onDismiss?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** An inline notice that stays until its cause is gone: offline, denied, failed. */
export function Banner({
  message,
  title,
  tone = 'warning',
  icon = TONE_ICONS[tone],
  action,
  onDismiss,
  style,
}: BannerProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const { foreground, background } = TONE_COLORS[tone];

  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }, style]}>
      <View style={styles.icon}>
        <Icon name={icon} size={18} color={foreground} />
      </View>
      <View style={styles.body}>
        <View accessible role="alert" aria-live="polite" style={styles.texts}>
          {title !== undefined && (
            <Text variant="label" weight="bold" color={foreground}>
              {title}
            </Text>
          )}
          <Text variant="label" color={foreground}>
            {message}
          </Text>
        </View>
        {action && (
          <PressableScale
            aria-label={action.label}
            onPress={() => action.onPress()}
            style={styles.action}
          >
            <Text variant="label" weight="bold" color={foreground} style={styles.actionLabel}>
              {action.label}
            </Text>
            <Icon name="chevron-forward" size={13} color={foreground} />
          </PressableScale>
        )}
      </View>
      {onDismiss && (
        <IconButton
          icon="close"
          label="Dismiss"
          variant="plain"
          color={foreground}
          onPress={() => onDismiss()}
          style={styles.dismissButton}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ radius, sizes, spacing }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 10,
    paddingHorizontal: spacing.md,
    borderRadius: radius.card,
  },
  icon: { paddingTop: 13 },
  body: { flex: 1 },
  texts: { gap: spacing.xxs, paddingVertical: 13 },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xxs,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    marginTop: -spacing.lg,
  },
  actionLabel: { flexShrink: 1 },
  dismissButton: { marginHorizontal: -10 },
}));
