import type { ReactNode } from 'react';

import { DueDateField } from '@/components/Tasks/DueDateField';
import { OptionSheet, PriorityControl, Section, StatusControl } from '@/components/ui';
import type { Task, TaskStatus } from '@/domain/task';
import type { TaskDraft } from '@/domain/taskDraft';

export interface CardMenuProps {
  task: Task;
  isOpen: boolean;
  onClose: () => void;
  onMove: (status: TaskStatus) => void;
  onUpdate: (draft: Partial<TaskDraft>) => void;
  onDuplicate: () => void;
  onDelete: () => void;
}

/** Quick changes to one card. It stays open for the priority and the due date. */
export function CardMenu({
  task,
  isOpen,
  onClose,
  onMove,
  onUpdate,
  onDuplicate,
  onDelete,
}: CardMenuProps): ReactNode {
  return (
    <OptionSheet
      testID="card-menu"
      title={task.title}
      isOpen={isOpen}
      onClose={onClose}
      options={[
        { label: 'Duplicate', icon: 'copy-outline', onPress: onDuplicate },
        { label: 'Delete', icon: 'trash-outline', tone: 'danger', onPress: onDelete },
      ]}
    >
      <Section variant="label" title="Move to">
        <StatusControl value={task.status} onChange={onMove} />
      </Section>
      <Section variant="label" title="Priority">
        <PriorityControl value={task.priority} onChange={(priority) => onUpdate({ priority })} />
      </Section>
      <Section variant="label" title="Due">
        <DueDateField value={task.dueAt} onChange={(dueAt) => onUpdate({ dueAt })} />
      </Section>
    </OptionSheet>
  );
}
