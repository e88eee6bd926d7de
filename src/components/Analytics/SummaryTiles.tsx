import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Card, Text } from '@/components/ui';
import type { AnalyticsReport } from '@/domain/analytics';
import { createStyleHook } from '@/theme';

/** The window width in which the longest label fits a third of the row, at the default text size. */
const MIN_EQUAL_TILES_WIDTH = 360;
const ONE_DECIMAL = { minimumFractionDigits: 1, maximumFractionDigits: 1 };

export function SummaryTiles({ report }: { report: AnalyticsReport }): ReactNode {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const hasEqualTiles = width >= MIN_EQUAL_TILES_WIDTH * fontScale;
  const { completedCount, cycleTimeDays, onTimePercent } = report;
  const tiles = [
    { label: 'Completed', value: completedCount.toLocaleString() },
    { label: 'Days to Done', value: cycleTimeDays?.toLocaleString(undefined, ONE_DECIMAL) },
    { label: 'On time', value: onTimePercent === null ? undefined : `${onTimePercent}%` },
  ];

  return (
    <View style={styles.row}>
      {tiles.map(({ label, value }) => (
        <Card
          key={label}
          accessible
          aria-label={`${label}: ${value ?? 'none had a due date'}`}
          style={[styles.tile, hasEqualTiles && styles.equalTile]}
        >
          <Text variant="title" color={value ? 'text' : 'textSecondary'}>
            {value ?? '–'}
          </Text>
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
        </Card>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1, gap: 0, padding: spacing.md },
  equalTile: { flexBasis: 0 },
}));
