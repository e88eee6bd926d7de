import type { ReactNode } from 'react';
import { View } from 'react-native';

import {
  applyOpacity,
  createStyleHook,
  TAG_TINT_OPACITY,
  TONE_COLORS,
  useTheme,
  type Tone,
} from '@/theme';

import { ColorDot } from './ColorDot';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** A small tinted label that is not pressable. Put it in a row, or it stretches. */
export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const { foreground, background } = TONE_COLORS[tone];

  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={11} color={foreground} />}
      <Text variant="chip" color={foreground} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

/** A tag's name on a tint of its `color` (`#RRGGBB`). */
export function TagBadge({ name, color }: { name: string; color: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.badge, { backgroundColor: applyOpacity(color, TAG_TINT_OPACITY) }]}>
      <ColorDot color={color} />
      <Text variant="caption" numberOfLines={1} style={styles.label}>
        {name}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook(({ radius, spacing }) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: radius.chip,
  },
  label: { flexShrink: 1 },
}));
