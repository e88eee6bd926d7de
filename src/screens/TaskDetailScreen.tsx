import type { ReactNode } from 'react';

import { LinkedTasks } from '@/components/Tasks/LinkedTasks';
import { LinkedText } from '@/components/Tasks/LinkedText';
import { SubtaskList } from '@/components/Tasks/SubtaskList';
import { TaskFallback } from '@/components/Tasks/TaskFallback';
import { TaskHeading } from '@/components/Tasks/TaskHeading';
import { TaskHistory } from '@/components/Tasks/TaskHistory';
import { TaskProperties } from '@/components/Tasks/TaskProperties';
import { Button, IconButton, Screen, Section, StackHeader, StatusControl } from '@/components/ui';
import { useTaskDetail } from '@/hooks/useTaskDetail';
import type { RootScreenProps } from '@/navigation/routes';

export function TaskDetailScreen({ route, navigation }: RootScreenProps<'TaskDetail'>): ReactNode {
  const detail = useTaskDetail(route.params.taskId);
  const { task } = detail;
  if (!task) return <TaskFallback query={detail.query} onBack={navigation.goBack} />;

  return (
    <Screen
      isScrollable
      header={
        <StackHeader
          onBack={navigation.goBack}
          actions={
            <>
              <IconButton icon="trash-outline" label="Delete task" onPress={detail.confirmDelete} />
              <Button label="Edit" variant="tinted" size="small" onPress={detail.openEditor} />
            </>
          }
        />
      }
    >
      <TaskHeading task={task} tags={detail.tags} onOpenUrl={detail.openUrl} />
      <StatusControl value={task.status} onChange={detail.changeStatus} />
      <TaskProperties
        task={task}
        categoryName={detail.categoryName}
        reminderBlocker={detail.reminderBlocker}
        onEdit={detail.openEditor}
        onResolveBlocker={detail.resolveReminderBlocker}
      />
      <SubtaskList subtasks={task.subtasks} {...detail.subtaskHandlers} />
      <LinkedTasks title="Waits on" tasks={detail.dependencies} onOpenTask={detail.openTask} />
      <LinkedTasks title="Needed for" tasks={detail.dependents} onOpenTask={detail.openTask} />
      {task.notes.trim() !== '' && (
        <Section title="Notes">
          <LinkedText text={task.notes.trim()} onOpenUrl={detail.openUrl} />
        </Section>
      )}
      <TaskHistory task={task} />
    </Screen>
  );
}
