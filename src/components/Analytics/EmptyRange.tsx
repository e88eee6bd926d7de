import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui';
import { type AnalyticsReport, findActiveRange, type RangeDays } from '@/domain/analytics';

interface EmptyRangeProps {
  report: AnalyticsReport;
  onSelectRange: (rangeDays: RangeDays) => void;
  onOpenBoard: () => void;
}

/** Stands in for the charts of a range without completions, and offers a range that has some. */
export function EmptyRange({ report, onSelectRange, onOpenBoard }: EmptyRangeProps): ReactNode {
  const activeRange = findActiveRange(report.history);
  return (
    <EmptyState
      illustration="chart"
      title={`Nothing completed in the last ${report.rangeDays} days`}
      message="Move a task to Done, and your pace, best days and on-time rate will show up here."
      action={{ label: 'Go to Board', onPress: onOpenBoard }}
      secondaryAction={
        activeRange && {
          label: `Show the last ${activeRange} days`,
          onPress: () => onSelectRange(activeRange),
        }
      }
    />
  );
}
