import type { ReactNode } from 'react';

import { RequestFailureBanner } from '@/components/Assistant/RequestFailureBanner';
import { RequestProgressCard } from '@/components/Assistant/RequestProgressCard';
import {
  EmptyState,
  IconButton,
  LoadingState,
  Screen,
  Skeleton,
  StackHeader,
} from '@/components/ui';
import { RADIUS } from '@/constants/theme';
import { useWorkloadAnalysis } from '@/hooks/useWorkloadAnalysis';
import type { RootScreenProps } from '@/navigation/routes';

import { PremiumGate } from './PremiumGate';
import { WorkloadResult } from './workload/WorkloadResult';

export function WorkloadReportScreen({
  navigation,
  route,
}: RootScreenProps<'WorkloadReport'>): ReactNode {
  return (
    <PremiumGate onClose={navigation.goBack}>
      <WorkloadReport
        question={route.params.question}
        onBack={navigation.goBack}
        onAddTask={() => navigation.navigate('TaskEditor', { draft: {} })}
      />
    </PremiumGate>
  );
}

interface WorkloadReportProps {
  question: string;
  onBack: () => void;
  onAddTask: () => void;
}

function WorkloadReport({ question, onBack, onAddTask }: WorkloadReportProps): ReactNode {
  const { analysis, request, hasOpenTasks, refresh, cancel } = useWorkloadAnalysis(question);
  const canRefresh = hasOpenTasks && analysis !== null && request.status !== 'pending';
  const header = (
    <StackHeader
      title="Workload"
      onBack={onBack}
      actions={canRefresh && <IconButton icon="refresh" label="Refresh report" onPress={refresh} />}
    />
  );

  if (hasOpenTasks && analysis && request.status !== 'pending') {
    return (
      <WorkloadResult
        header={header}
        analysis={analysis}
        failure={request.status === 'failed' ? request.failure : null}
        onRefresh={refresh}
      />
    );
  }

  function renderContent(): ReactNode {
    if (!hasOpenTasks) {
      return (
        <EmptyState
          illustration="done"
          title="No open tasks"
          message="There’s nothing on your plate to analyze."
          action={{ label: 'Add a task', icon: 'add', onPress: onAddTask }}
        />
      );
    }
    switch (request.status) {
      case 'pending':
        return (
          <>
            <RequestProgressCard
              mode="analyze"
              progress={request.progress}
              onCancel={analysis ? cancel : onBack}
            />
            <LoadingState label="Loading the report">
              <Skeleton height={190} radius={RADIUS.panel} />
              <Skeleton height={190} radius={RADIUS.panel} />
            </LoadingState>
          </>
        );
      case 'failed':
        return (
          <>
            <RequestFailureBanner failure={request.failure} onRetry={refresh} />
            <EmptyState
              illustration={request.failure === 'offline' ? 'offline' : 'error'}
              title="No report yet"
              message="Nothing on your board was changed."
            />
          </>
        );
      case 'idle':
        return (
          <EmptyState
            illustration="chart"
            title="Ready when you are"
            message="Sends the titles, dates and priorities of your open tasks. Never notes."
            action={{ label: 'Analyze workload', icon: 'pulse', onPress: refresh }}
          />
        );
    }
  }

  return (
    <Screen header={header} isScrollable>
      {renderContent()}
    </Screen>
  );
}
