import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MODE_ICONS } from '@/components/Assistant/modes';
import { IconFact } from '@/components/ui';
import { createStyleHook } from '@/theme';

const FEATURES = [
  {
    icon: MODE_ICONS.create,
    title: 'Say it, and it’s organized',
    text: 'Plain words become dated, tagged tasks',
  },
  {
    icon: MODE_ICONS.plan,
    title: 'Plan a whole project',
    text: 'Phases, dependencies and a timeline',
  },
  {
    icon: MODE_ICONS.analyze,
    title: 'See overload coming',
    text: 'Burnout risk and what to do next',
  },
  { icon: MODE_ICONS.voice, title: 'No typing needed', text: 'Hold to talk, confirm with a tap' },
];

export function FeatureList(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.list}>
      {FEATURES.map((feature) => (
        <IconFact key={feature.title} {...feature} style={styles.feature} />
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  list: { gap: spacing.md, paddingVertical: spacing.xs },
  feature: { alignItems: 'center' },
}));
