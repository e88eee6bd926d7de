import type { ReactNode } from 'react';

import { Card, Sheet } from '@/components/ui';
import type { ReviewedTask } from '@/domain/workloadReview';

import { ReportTaskRows } from './ReportTaskRows';

/** The tasks behind a reason or an insight. */
export interface TaskGroup {
  title: string;
  taskIndexes: readonly number[];
}

interface TaskGroupSheetProps {
  isOpen: boolean;
  group: TaskGroup;
  tasks: readonly ReviewedTask[];
  onOpenTask: (taskId: string) => void;
  onClose: () => void;
}

export function TaskGroupSheet(props: TaskGroupSheetProps): ReactNode {
  const { isOpen, group, tasks, onOpenTask, onClose } = props;
  const handleOpenTask = (taskId: string): void => {
    onClose();
    onOpenTask(taskId);
  };
  return (
    <Sheet isOpen={isOpen} title={group.title} onClose={onClose}>
      <Card isPadded={false}>
        <ReportTaskRows tasks={tasks} taskIndexes={group.taskIndexes} onOpenTask={handleOpenTask} />
      </Card>
    </Sheet>
  );
}
