import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button, PRIORITY_BAR_COLORS, PRIORITY_LABELS, StatusIcon, Text } from '@/components/ui';
import { STATUS_LABELS } from '@/domain/task';
import { type AnalyticsReport, sumCounts } from '@/domain/analytics';
import { formatCount } from '@/domain/text';
import { createStyleHook } from '@/theme';

import { BarList, type BarRow } from './BarList';
import { ChartCard } from './ChartCard';
import { describeCounts } from './chartTexts';
import { HorizontalBar } from './HorizontalBar';

const COLLAPSED_CATEGORY_COUNT = 6;
const STATUS_BAR_COLORS = {
  todo: 'textSecondary',
  in_progress: 'accent',
  blocked: 'dangerGraphic',
  done: 'successGraphic',
} as const;

interface ReportProps {
  report: AnalyticsReport;
}

/** The cards that count the whole board, whatever the range. An empty board has none. */
export function BoardBreakdown({ report }: ReportProps): ReactNode {
  const styles = useStyles();
  if (sumCounts(report.statusCounts) === 0) return null;
  return (
    <>
      <Text role="heading" variant="label" color="textSecondary" style={styles.heading}>
        Your board right now
      </Text>
      <StatusCard report={report} />
      <PriorityCard report={report} />
      <CategoryCard report={report} />
    </>
  );
}

function StatusCard({ report }: ReportProps): ReactNode {
  const styles = useStyles();
  const taskCount = sumCounts(report.statusCounts);
  const rows = report.statusCounts.map(({ status, count }) => ({
    status,
    count,
    label: STATUS_LABELS[status],
    color: STATUS_BAR_COLORS[status],
  }));

  return (
    <ChartCard title="By status" detail={formatCount(taskCount, 'task')}>
      <View accessible role="img" aria-label={describeCounts(rows)} style={styles.statusChart}>
        <HorizontalBar segments={rows} maxCount={taskCount} />
        <View style={styles.legend}>
          {rows.map(({ status, label, count }) => (
            <View key={status} style={styles.legendItem}>
              <StatusIcon status={status} size={14} />
              <Text variant="label" color="textSecondary">
                {label}
              </Text>
              <Text variant="label" weight="semibold" isTabular>
                {count.toLocaleString()}
              </Text>
            </View>
          ))}
        </View>
      </View>
    </ChartCard>
  );
}

function PriorityCard({ report }: ReportProps): ReactNode {
  const rows = report.priorityCounts.map(({ priority, count }) => ({
    key: priority,
    count,
    label: PRIORITY_LABELS[priority],
    color: PRIORITY_BAR_COLORS[priority],
  }));
  return (
    <ChartCard title="Open by priority" detail={formatCount(sumCounts(rows), 'task')}>
      <BarList rows={rows} />
    </ChartCard>
  );
}

function CategoryCard({ report }: ReportProps): ReactNode {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const rows = report.categoryCounts.map(({ id, name, count }): BarRow => ({
    key: id ?? '',
    count,
    label: name,
    color: id === null ? 'textSecondary' : 'accent',
  }));
  const collapsedRows = rows.filter(({ key }, index) => index < COLLAPSED_CATEGORY_COUNT || !key);

  return (
    <ChartCard title="By category" detail={formatCount(sumCounts(rows), 'task')}>
      <BarList rows={isExpanded ? rows : collapsedRows} />
      {collapsedRows.length < rows.length && (
        <Button
          label={isExpanded ? 'Show fewer' : `Show ${rows.length - collapsedRows.length} more`}
          variant="plain"
          size="small"
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.expandButton}
        />
      )}
    </ChartCard>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  heading: { marginTop: spacing.sm, marginBottom: -spacing.xs },
  statusChart: { gap: spacing.md },
  legend: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6, minWidth: '50%' },
  expandButton: { marginVertical: -spacing.sm },
}));
