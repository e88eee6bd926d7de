import type { ReactNode } from 'react';

import { ListGroup, ListRow, Section, StatusIcon } from '@/components/ui';
import { STATUS_LABELS, type Task } from '@/domain/task';

interface LinkedTasksProps {
  title: string;
  tasks: readonly Task[];
  onOpenTask: (taskId: string) => void;
}

/** A section that links to the tasks on one side of a dependency. Empty, it renders nothing. */
export function LinkedTasks({ title, tasks, onOpenTask }: LinkedTasksProps): ReactNode {
  if (tasks.length === 0) return null;
  return (
    <Section title={title}>
      <ListGroup>
        {tasks.map((task) => (
          <ListRow
            key={task.id}
            leading={<StatusIcon status={task.status} size={20} />}
            title={task.title}
            titleLineCount={2}
            subtitle={STATUS_LABELS[task.status]}
            onPress={() => onOpenTask(task.id)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
