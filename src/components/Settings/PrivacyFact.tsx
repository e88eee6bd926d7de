import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, Text, type IconName } from '@/components/ui';
import { createStyleHook } from '@/theme';

interface PrivacyFactProps {
  icon: IconName;
  title: string;
  text: string;
}

/** A row of the Privacy screen. */
export function PrivacyFact({ icon, title, text }: PrivacyFactProps): ReactNode {
  const styles = useStyles();
  return (
    <View accessible style={styles.row}>
      <View style={styles.tile}>
        <Icon name={icon} size={18} color="primary" />
      </View>
      <View style={styles.texts}>
        <Text variant="cardTitle">{title}</Text>
        <Text variant="label" weight="regular" color="textSecondary">
          {text}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radius, spacing }) => ({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
  },
  tile: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card - 2,
    backgroundColor: colors.primaryTint,
  },
  texts: { flex: 1, gap: spacing.xxs },
}));
