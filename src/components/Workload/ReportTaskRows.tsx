import type { ReactNode } from 'react';

import { useDateFormatter, useNow } from '@/components/Clock/ClockContext';
import { ListRow, PRIORITY_LABELS, StatusIcon } from '@/components/ui';
import type { ReviewedTask } from '@/domain/workloadReview';
import { TASK_STATE_LABELS } from '@/domain/workloadText';

import { PagedRows } from './PagedRows';

interface ReportTaskRowsProps {
  /** Indexed like the report's task indexes. */
  tasks: readonly ReviewedTask[];
  taskIndexes: readonly number[];
  onOpenTask: (taskId: string) => void;
}

/** The tasks behind a day, a reason or an insight. */
export function ReportTaskRows({ tasks, taskIndexes, onOpenTask }: ReportTaskRowsProps): ReactNode {
  const formatter = useDateFormatter();
  const now = useNow();

  const renderTask = ({ task, state }: ReviewedTask): ReactNode => {
    const dueText = task.dueAt ? formatter.formatRelativeDateTime(task.dueAt, now) : 'No due date';
    const isOpen = state === 'unchanged' || state === 'changed';
    return (
      <ListRow
        title={task.title}
        titleLineCount={2}
        subtitle={
          isOpen ? `${PRIORITY_LABELS[task.priority]} · ${dueText}` : TASK_STATE_LABELS[state]
        }
        leading={<StatusIcon status={state === 'done' ? 'done' : task.status} />}
        onPress={state === 'deleted' ? undefined : () => onOpenTask(task.id)}
      />
    );
  };

  const items = taskIndexes.flatMap((taskIndex) => tasks[taskIndex] ?? []);
  return <PagedRows items={items} renderItem={renderTask} />;
}
