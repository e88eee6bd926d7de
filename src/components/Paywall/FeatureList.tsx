import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MODE_ICONS } from '@/components/Assistant/modes';
import { Icon, Text } from '@/components/ui';
import { createStyleHook } from '@/theme';

const FEATURES = [
  {
    icon: MODE_ICONS.create,
    title: 'Say it, and it’s organized',
    detail: 'Plain words become dated, tagged tasks',
  },
  {
    icon: MODE_ICONS.plan,
    title: 'Plan a whole project',
    detail: 'Phases, dependencies and a timeline',
  },
  {
    icon: MODE_ICONS.analyze,
    title: 'See overload coming',
    detail: 'Burnout risk and what to do next',
  },
  { icon: MODE_ICONS.voice, title: 'No typing needed', detail: 'Hold to talk, confirm with a tap' },
];

export function FeatureList(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.list}>
      {FEATURES.map(({ icon, title, detail }) => (
        <View key={title} accessible style={styles.feature}>
          <View style={styles.iconTile}>
            <Icon name={icon} color="primary" />
          </View>
          <View style={styles.texts}>
            <Text variant="cardTitle">{title}</Text>
            <Text variant="label" weight="regular" color="textSecondary">
              {detail}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radius, spacing }) => ({
  list: { gap: spacing.md, paddingVertical: spacing.xs },
  feature: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  iconTile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.primaryTint,
  },
  texts: { flex: 1 },
}));
