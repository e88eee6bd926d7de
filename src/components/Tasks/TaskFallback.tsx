import type { ReactNode } from 'react';

import { EmptyState, LoadingState, Screen, Skeleton, StackHeader } from '@/components/ui';
import { RADIUS } from '@/constants/theme';
import type { QueryState } from '@/hooks/useDatabaseQuery';

interface TaskFallbackProps {
  /** The query for the task. `ready` means that the task does not exist. */
  query: QueryState<unknown>;
  onBack: () => void;
}

/** The whole screen while a task is loading, unreadable or deleted. */
export function TaskFallback({ query, onBack }: TaskFallbackProps): ReactNode {
  return (
    <Screen isScrollable header={<StackHeader onBack={onBack} />}>
      {query.status === 'loading' && (
        <LoadingState label="Loading task">
          <Skeleton width="70%" height={28} />
          <Skeleton width="35%" height={22} />
          <Skeleton height={44} radius={RADIUS.card} />
          <Skeleton height={146} radius={RADIUS.panel} />
        </LoadingState>
      )}
      {query.status === 'failed' && (
        <EmptyState
          illustration="error"
          title="This task couldn’t be opened"
          message="Nothing was changed."
          action={{ label: 'Try again', onPress: query.retry }}
        />
      )}
      {query.status === 'ready' && (
        <EmptyState
          illustration="search"
          title="This task no longer exists"
          message="It was deleted from your board."
          action={{ label: 'Go back', onPress: onBack }}
        />
      )}
    </Screen>
  );
}
