import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppMark, Text } from '@/components/ui';
import type { SubscriptionSummary } from '@/domain/subscriptionSummary';
import { createStyleHook } from '@/theme';

/** The first row of the subscription card. `children` is its button, which wraps in large text. */
export function SubscriptionStatusRow({
  title,
  detail,
  children,
}: SubscriptionSummary & { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <AppMark size={44} />
      <View style={styles.body}>
        <View accessible style={styles.texts}>
          <Text variant="cardTitle">{title}</Text>
          <Text variant="label" weight="regular" color="textSecondary">
            {detail}
          </Text>
        </View>
        {children}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  texts: { flexGrow: 1, maxWidth: '100%' },
}));
