import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { RequestFailureBanner } from '@/components/Assistant/RequestFailureBanner';
import { Banner, Button, Card, ListGroup, ListRow, Screen, Text } from '@/components/ui';
import { InsightList } from '@/components/Workload/InsightList';
import { LoadCard } from '@/components/Workload/LoadCard';
import { MoveList } from '@/components/Workload/MoveList';
import { NextTaskList } from '@/components/Workload/NextTaskList';
import { ReasonList } from '@/components/Workload/ReasonList';
import { RiskGauge } from '@/components/Workload/RiskGauge';
import { SentDataSheet } from '@/components/Workload/SentDataSheet';
import { type TaskGroup, TaskGroupSheet } from '@/components/Workload/TaskGroupSheet';
import type { RequestFailure } from '@/domain/requestFailure';
import { formatCount } from '@/domain/text';
import type { WorkloadAnalysis } from '@/domain/workloadReview';
import { useOpenTask } from '@/hooks/useOpenTask';
import { useWorkloadReview } from '@/hooks/useWorkloadReview';
import { createStyleHook } from '@/theme';

interface WorkloadResultProps {
  header: ReactNode;
  analysis: WorkloadAnalysis;
  /** Why the last refresh failed. */
  failure: RequestFailure | null;
  onRefresh: () => void;
}

export function WorkloadResult(props: WorkloadResultProps): ReactNode {
  const { header, analysis, failure, onRefresh } = props;
  const { report, sentTasks, openTaskCount } = analysis;
  const styles = useStyles();
  const openTask = useOpenTask();
  const { review, paceText, ...moves } = useWorkloadReview(analysis);
  const [openSheet, setOpenSheet] = useState<'group' | 'sentData' | null>(null);
  const [group, setGroup] = useState<TaskGroup>({ title: '', taskIndexes: [] });

  const closeSheet = (): void => setOpenSheet(null);
  const openGroup = (nextGroup: TaskGroup): void => {
    setGroup(nextGroup);
    setOpenSheet('group');
  };

  const staleFooter = review.isStale && (
    <View style={styles.staleFooter}>
      <Text variant="label" color="textSecondary" style={styles.staleText}>
        Your board has changed since this report.
      </Text>
      <Button label="Update" icon="refresh" size="small" variant="tinted" onPress={onRefresh} />
    </View>
  );

  return (
    <Screen header={header} footer={staleFooter} isScrollable>
      {failure && <RequestFailureBanner failure={failure} onRetry={onRefresh} />}
      {sentTasks.length < openTaskCount && (
        <Banner
          tone="primary"
          message={`This report covers the ${sentTasks.length.toLocaleString()} most urgent of your ${formatCount(openTaskCount, 'open task')}.`}
        />
      )}
      <Card>
        <RiskGauge level={report.level} position={report.gaugePosition} />
        <Text color="textSecondary" align="center">
          {report.summary}
        </Text>
      </Card>
      <LoadCard report={report} tasks={review.tasks} onOpenTask={openTask} />
      <ReasonList analysis={analysis} onOpenGroup={openGroup} />
      <NextTaskList nextTasks={review.nextTasks} onOpenTask={openTask} />
      <MoveList
        moves={review.moves}
        selectedTaskIds={moves.selectedTaskIds}
        level={report.level}
        levelAfterMoves={moves.levelAfterMoves}
        isApplying={moves.isApplying}
        onToggle={moves.toggleMove}
        onApply={() => void moves.applyMoves()}
      />
      <InsightList insights={report.insights} paceText={paceText} onOpenGroup={openGroup} />
      <ListGroup>
        <ListRow
          icon="lock-closed-outline"
          title="What was sent"
          value={`${formatCount(sentTasks.length, 'task')}, no notes`}
          onPress={() => setOpenSheet('sentData')}
        />
      </ListGroup>
      <Text variant="caption" color="textSecondary" align="center">
        Based on your open tasks. Not medical advice.
      </Text>

      <TaskGroupSheet
        isOpen={openSheet === 'group'}
        group={group}
        tasks={review.tasks}
        onOpenTask={openTask}
        onClose={closeSheet}
      />
      <SentDataSheet isOpen={openSheet === 'sentData'} analysis={analysis} onClose={closeSheet} />
    </Screen>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  staleFooter: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  staleText: { flex: 1 },
}));
