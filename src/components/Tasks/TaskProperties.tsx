import type { ReactNode } from 'react';

import { useDateFormatter, useNow } from '@/components/Clock/ClockContext';
import { ListGroup, ListRow } from '@/components/ui';
import { isOverdue } from '@/domain/dueDate';
import { formatFireTime, getReminderStatus, type ReminderBlocker } from '@/domain/reminderStatus';
import type { Task } from '@/domain/task';

import { NO_REMINDER_TEXTS } from './reminderTexts';
import { REPEAT_LABELS } from './RepeatField';

interface ReminderRowProps {
  task: Task;
  reminderBlocker: ReminderBlocker | null;
  onResolveBlocker: (blocker: ReminderBlocker) => void;
}

interface TaskPropertiesProps extends ReminderRowProps {
  categoryName: string | null;
  onEdit: () => void;
}

/** The card with a task's due date, reminders, repeat, category and phase. */
export function TaskProperties({
  categoryName,
  onEdit,
  ...rowProps
}: TaskPropertiesProps): ReactNode {
  const { task } = rowProps;
  return (
    <ListGroup>
      <DueRow task={task} onPress={onEdit} />
      {task.dueAt !== null && <ReminderRow {...rowProps} />}
      {task.repeatFrequency !== null && (
        <ListRow
          icon="repeat"
          title="Repeat"
          value={REPEAT_LABELS[task.repeatFrequency]}
          valueColor="text"
          onPress={onEdit}
        />
      )}
      <ListRow
        icon="folder-outline"
        title="Category"
        value={categoryName ?? 'None'}
        valueColor={categoryName === null ? undefined : 'text'}
        onPress={onEdit}
      />
      {task.phase !== null && (
        <ListRow icon="layers-outline" title="Phase" value={task.phase} valueColor="text" />
      )}
    </ListGroup>
  );
}

interface DueRowProps {
  task: Task;
  onPress: () => void;
}

function DueRow({ task: { dueAt, status }, onPress }: DueRowProps): ReactNode {
  const now = useNow();
  const dateFormatter = useDateFormatter();
  if (dueAt === null) {
    return <ListRow icon="calendar-outline" title="Due" value="No date" onPress={onPress} />;
  }

  const isTaskOverdue = isOverdue({ status, dueAt }, now);
  return (
    <ListRow
      icon={isTaskOverdue ? 'alert-circle' : 'calendar-outline'}
      iconColor={isTaskOverdue ? 'danger' : undefined}
      title={isTaskOverdue ? 'Overdue' : 'Due'}
      value={dateFormatter.formatRelativeDateTime(dueAt, now)}
      valueColor={isTaskOverdue ? 'danger' : 'text'}
      onPress={onPress}
    />
  );
}

function ReminderRow({ task, reminderBlocker, onResolveBlocker }: ReminderRowProps): ReactNode {
  const now = useNow();
  const dateFormatter = useDateFormatter();
  const reminders = getReminderStatus(task, reminderBlocker, now);

  if (reminders.kind === 'scheduled') {
    const times = reminders.fireTimes.map((fireAt) => formatFireTime(fireAt, now, dateFormatter));
    return <ListRow icon="notifications-outline" title="Reminders" value={times.join(' · ')} />;
  }

  const { value, reason } = NO_REMINDER_TEXTS[reminders.kind];
  const blocker = reminders.kind === reminderBlocker ? reminderBlocker : null;
  return (
    <ListRow
      icon="notifications-off-outline"
      iconColor={blocker ? 'warning' : undefined}
      title="Reminders"
      value={value}
      valueColor={blocker ? 'warning' : undefined}
      subtitle={reason}
      onPress={blocker ? () => onResolveBlocker(blocker) : undefined}
    />
  );
}
