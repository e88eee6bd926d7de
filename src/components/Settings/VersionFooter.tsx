import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppMark, Text } from '@/components/ui';
import { createStyleHook } from '@/theme';

export function VersionFooter({ version }: { version: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.footer}>
      <AppMark size={20} />
      <Text variant="label" color="textSecondary">{`Lanewise ${version}`}</Text>
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingTop: spacing.sm,
  },
}));
