import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card, Text } from '@/components/ui';
import { createStyleHook } from '@/theme';

interface ChartCardProps {
  title: string;
  /** At the end of the title line. A string is shown as secondary text. */
  detail?: ReactNode;
  children: ReactNode;
}

export function ChartCard({ title, detail, children }: ChartCardProps): ReactNode {
  const styles = useStyles();
  return (
    <Card>
      <View style={styles.header}>
        <Text role="heading" variant="headline" style={styles.text}>
          {title}
        </Text>
        {typeof detail === 'string' ? (
          <Text variant="label" color="textSecondary" style={styles.text}>
            {detail}
          </Text>
        ) : (
          detail
        )}
      </View>
      {children}
    </Card>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  text: { maxWidth: '100%' },
}));
