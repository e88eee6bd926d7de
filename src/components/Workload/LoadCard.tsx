import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { useDateFormatter, useNow } from '@/components/Clock/ClockContext';
import { Card, Divider, SectionHeader } from '@/components/ui';
import { parseLocalDay } from '@/domain/dateFormat';
import { formatCount } from '@/domain/text';
import type { WorkloadReport } from '@/domain/workloadReport';
import type { ReviewedTask } from '@/domain/workloadReview';
import { createStyleHook, useMotion } from '@/theme';

import { LoadChart, LoadChartLegend } from './LoadChart';
import { ReportTaskRows } from './ReportTaskRows';

interface LoadCardProps {
  report: WorkloadReport;
  tasks: readonly ReviewedTask[];
  onOpenTask: (taskId: string) => void;
}

/** The 14-day chart, with the selected day's tasks below it. */
export function LoadCard({ report, tasks, onOpenTask }: LoadCardProps): ReactNode {
  const styles = useStyles();
  const motion = useMotion();
  const formatter = useDateFormatter();
  const now = useNow();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const day = selectedIndex === null ? undefined : report.days[selectedIndex];

  return (
    <Card isPadded={false}>
      <View style={styles.chart}>
        <SectionHeader title="Next 14 days" detail="Tap a day" />
        <LoadChart
          days={report.days}
          fullDayLoad={report.fullDayLoad}
          selectedIndex={selectedIndex}
          onSelect={setSelectedIndex}
        />
        <LoadChartLegend />
      </View>
      {day && (
        <Animated.View key={day.date} entering={motion.fadeIn}>
          <Divider />
          <View style={styles.dayHeader}>
            <SectionHeader
              title={formatter.formatRelativeDate(parseLocalDay(day.date), now)}
              detail={day.load > 0 ? formatCount(day.taskIndexes.length, 'task') : 'Nothing due'}
            />
          </View>
          <ReportTaskRows tasks={tasks} taskIndexes={day.taskIndexes} onOpenTask={onOpenTask} />
        </Animated.View>
      )}
    </Card>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  chart: { padding: spacing.lg, gap: spacing.sm },
  dayHeader: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
