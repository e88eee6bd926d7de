import type { ReactNode } from 'react';

import { useDateFormatter, useNow } from '@/components/Clock/ClockContext';
import { Text } from '@/components/ui';
import type { Task, TaskSource } from '@/domain/task';

const CREATION_LABELS: Record<TaskSource, string> = {
  manual: 'Created',
  share: 'Shared from another app',
  ai: 'Added by the assistant',
  voice: 'Added by voice',
};

/** The footnote that says how and when a task was created, edited and completed. */
export function TaskHistory({ task }: { task: Task }): ReactNode {
  const now = useNow();
  const dateFormatter = useDateFormatter();
  const formatEvent = (label: string, timestamp: string): string =>
    `${label} ${dateFormatter.formatDateTime(timestamp, now)}`;

  const lines = [formatEvent(CREATION_LABELS[task.source], task.createdAt)];
  if (task.completedAt !== null) lines.push(formatEvent('Completed', task.completedAt));
  else if (task.updatedAt !== task.createdAt) lines.push(formatEvent('Updated', task.updatedAt));

  return (
    <Text variant="caption" weight="regular" color="textSecondary">
      {lines.join('\n')}
    </Text>
  );
}
