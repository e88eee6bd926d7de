import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/ui';
import { type ColorName, createStyleHook } from '@/theme';

import { describeCounts } from './chartTexts';
import { HorizontalBar } from './HorizontalBar';

/** The width of a tabular digit at the default text size. */
const DIGIT_WIDTH = 9;
/** From this text scale, each label has a line of its own above its bar. */
const STACKING_FONT_SCALE = 1.3;

export interface BarRow {
  key: string;
  label: string;
  count: number;
  color: ColorName;
}

/** A horizontal bar chart, scaled to its largest row. Screen readers get it as one summary. */
export function BarList({ rows }: { rows: readonly BarRow[] }): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const maxCount = Math.max(...rows.map(({ count }) => count));
  const countWidth = maxCount.toLocaleString().length * DIGIT_WIDTH * fontScale;
  const labelStyle = fontScale < STACKING_FONT_SCALE ? styles.inlineLabel : styles.stackedLabel;

  return (
    <View accessible role="img" aria-label={describeCounts(rows)} style={styles.list}>
      {rows.map((row) => (
        <View key={row.key} style={styles.row}>
          <Text variant="label" style={labelStyle}>
            {row.label}
          </Text>
          <HorizontalBar hasTrack segments={[row]} maxCount={maxCount} style={styles.bar} />
          <Text
            variant="label"
            weight="semibold"
            align="right"
            isTabular
            style={{ minWidth: countWidth }}
          >
            {row.count.toLocaleString()}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  list: { gap: 10 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  inlineLabel: { width: '38%' },
  stackedLabel: { width: '100%' },
  bar: { flex: 1 },
}));
