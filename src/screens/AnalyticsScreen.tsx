import type { ReactNode } from 'react';

import { AnalyticsSkeleton } from '@/components/Analytics/AnalyticsSkeleton';
import { BoardBreakdown } from '@/components/Analytics/BoardBreakdown';
import { formatRange } from '@/components/Analytics/chartTexts';
import { EmptyRange } from '@/components/Analytics/EmptyRange';
import { SummaryTiles } from '@/components/Analytics/SummaryTiles';
import { TrendCard } from '@/components/Analytics/TrendCard';
import { WeekdayCard } from '@/components/Analytics/WeekdayCard';
import { useDateFormatter } from '@/components/Clock/ClockContext';
import { EmptyState, LargeHeader, Screen, SegmentedControl } from '@/components/ui';
import { RANGE_OPTIONS } from '@/domain/analytics';
import { useAnalytics } from '@/hooks/useAnalytics';
import { createStyleHook } from '@/theme';

const RANGE_SEGMENTS = RANGE_OPTIONS.map((value) => ({ value, label: `${value} days` }));

export function AnalyticsScreen(): ReactNode {
  const styles = useStyles();
  const formatter = useDateFormatter();
  const { scrollRef, rangeDays, report, selectRange, openBoard } = useAnalytics();
  const data = report.status === 'ready' ? report.data : null;
  const status = data ? formatRange(data.trend, formatter) : `Last ${rangeDays} days`;

  return (
    <Screen
      isScrollable
      scrollRef={scrollRef}
      header={<LargeHeader title="Analytics" status={status} />}
      contentStyle={styles.content}
    >
      <SegmentedControl
        label="Range"
        options={RANGE_SEGMENTS}
        value={rangeDays}
        onChange={selectRange}
      />
      {report.status === 'loading' && <AnalyticsSkeleton />}
      {report.status === 'failed' && (
        <EmptyState
          illustration="error"
          title="Analytics couldn’t be loaded"
          message="Your tasks aren’t affected."
          action={{ label: 'Try again', icon: 'refresh', onPress: report.retry }}
        />
      )}
      {data?.completedCount === 0 && (
        <EmptyRange report={data} onSelectRange={selectRange} onOpenBoard={openBoard} />
      )}
      {data && data.completedCount > 0 && (
        <>
          <SummaryTiles report={data} />
          <TrendCard report={data} />
          <WeekdayCard report={data} />
        </>
      )}
      {data && <BoardBreakdown report={data} />}
    </Screen>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({ content: { gap: spacing.md } }));
