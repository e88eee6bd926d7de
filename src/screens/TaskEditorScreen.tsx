import type { ReactNode } from 'react';

import { DismissibleScreen } from '@/components/Tasks/DismissibleScreen';
import { TaskFallback } from '@/components/Tasks/TaskFallback';
import { TaskForm } from '@/components/Tasks/TaskForm';
import { Banner, Button, StackHeader } from '@/components/ui';
import { EMPTY_TASK_DRAFT, type TaskDraft } from '@/domain/taskDraft';
import { useInitialDraft, useTaskEditor } from '@/hooks/useTaskEditor';
import type { RootScreenProps } from '@/navigation/routes';

export function TaskEditorScreen({ route, navigation }: RootScreenProps<'TaskEditor'>): ReactNode {
  const { params } = route;
  return 'taskId' in params ? (
    <StoredTaskEditor key={params.taskId} taskId={params.taskId} onBack={navigation.goBack} />
  ) : (
    <TaskEditor taskId={null} initialDraft={{ ...EMPTY_TASK_DRAFT, ...params.draft }} />
  );
}

function StoredTaskEditor({ taskId, onBack }: { taskId: string; onBack: () => void }): ReactNode {
  const query = useInitialDraft(taskId);
  if (query.status !== 'ready' || !query.data)
    return <TaskFallback query={query} onBack={onBack} />;
  return <TaskEditor taskId={taskId} initialDraft={query.data} />;
}

interface TaskEditorProps {
  /** Null for a new task. */
  taskId: string | null;
  initialDraft: TaskDraft;
}

function TaskEditor({ taskId, initialDraft }: TaskEditorProps): ReactNode {
  const editor = useTaskEditor(taskId, initialDraft);
  const isNew = taskId === null;

  return (
    <DismissibleScreen
      isGuarded={editor.hasChanges}
      onDismiss={editor.closeEditor}
      header={
        <StackHeader
          title={isNew ? 'New task' : 'Edit task'}
          backVariant="close"
          onBack={editor.closeEditor}
        />
      }
      footer={
        <>
          {editor.saveError !== null && <Banner tone="danger" message={editor.saveError} />}
          <Button label="Save task" isLoading={editor.isSaving} onPress={editor.saveTask} />
        </>
      }
    >
      <TaskForm
        form={editor.form}
        labels={editor.labels}
        reminderBlocker={editor.reminderBlocker}
        shouldFocusTitle={isNew}
      />
    </DismissibleScreen>
  );
}
