import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createStyleHook } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface IconFactProps {
  icon: IconName;
  title: string;
  text: string;
  style?: StyleProp<ViewStyle>;
}

/** A tinted icon tile beside a title and its explanation. */
export function IconFact({ icon, title, text, style }: IconFactProps): ReactNode {
  const styles = useStyles();
  return (
    <View accessible style={[styles.row, style]}>
      <View style={styles.tile}>
        <Icon name={icon} color="primary" />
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
  row: { flexDirection: 'row', gap: spacing.md },
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.primaryTint,
  },
  texts: { flex: 1, gap: spacing.xxs },
}));
