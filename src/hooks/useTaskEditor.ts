import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { v4 as createId } from 'uuid';

import { DISCARD_CHANGES_QUESTION, useTaskForm } from '@/components/Tasks/useTaskForm';
import { type Form, playSuccessHaptic } from '@/components/ui';
import { getDraftChanges, hasDraftChanges } from '@/domain/draftChanges';
import type { Labels } from '@/domain/labels';
import type { ReminderBlocker } from '@/domain/reminderStatus';
import { STATUS_LABELS } from '@/domain/task';
import { convertTaskToDraft, EMPTY_TASK_DRAFT, type TaskDraft } from '@/domain/taskDraft';
import { useLeaveGuard } from '@/navigation/useLeaveGuard';
import type { AppThunk } from '@/store/store';
import { createTasks, updateTasks } from '@/store/thunks/tasks';

import type { QueryState } from './useDatabaseQuery';
import { useDraftReminderBlocker } from './useReminderBlocker';
import { useSaveOnce } from './useSaveOnce';
import { useAppSelector } from './useStore';
import { useTask } from './useTask';

interface TaskEditorModel {
  form: Form<TaskDraft>;
  labels: Labels;
  reminderBlocker: ReminderBlocker | null;
  hasChanges: boolean;
  isSaving: boolean;
  saveError: string | null;
  saveTask: () => void;
  closeEditor: () => void;
}

/** Returns the task as it was first read. Later changes, even a delete, leave the form alone. */
export function useInitialDraft(taskId: string): QueryState<TaskDraft | null> {
  const query = useTask(taskId);
  const { tags, categories } = useAppSelector((state) => state.labels);
  const [draft, setDraft] = useState<TaskDraft | null>(null);

  if (draft) return { status: 'ready', data: draft };
  if (query.status !== 'ready') return query;

  const firstDraft = query.data && convertTaskToDraft(query.data, tags, categories);
  if (firstDraft) setDraft(firstDraft);
  return { status: 'ready', data: firstDraft };
}

/** Edits the task `taskId`, or creates one when it is null. */
export function useTaskEditor(taskId: string | null, initialDraft: TaskDraft): TaskEditorModel {
  const navigation = useNavigation();
  const labels = useAppSelector((state) => state.labels);
  const reminderBlocker = useDraftReminderBlocker();

  // A new task's prefilled fields count as unsaved changes, except for its status.
  const savedDraft = taskId ? initialDraft : { ...EMPTY_TASK_DRAFT, status: initialDraft.status };
  const { form, hasChanges } = useTaskForm(initialDraft, savedDraft);
  const disableGuard = useLeaveGuard(hasChanges, DISCARD_CHANGES_QUESTION);

  const [newTaskId] = useState(() => createId());
  const { isSaving, saveError, runSave } = useSaveOnce();

  function getSaveThunk(draft: TaskDraft): AppThunk<Promise<unknown>> {
    if (taskId === null) {
      const message = `Added to ${STATUS_LABELS[draft.status]}`;
      return createTasks([{ id: newTaskId, source: 'manual', draft }], {
        message,
        tone: 'success',
      });
    }
    const changes = getDraftChanges(initialDraft, draft);
    return updateTasks(hasDraftChanges(initialDraft, draft) ? [{ taskId, draft: changes }] : []);
  }

  async function submitDraft(): Promise<void> {
    const draft = form.validateValues();
    if (!draft) return;
    Keyboard.dismiss();
    if (!(await runSave(getSaveThunk(draft)))) return;
    if (draft.status === 'done' && initialDraft.status !== 'done') playSuccessHaptic();
    disableGuard();
    navigation.goBack();
  }

  return {
    form,
    labels,
    reminderBlocker,
    hasChanges,
    isSaving,
    saveError,
    saveTask: () => void submitDraft(),
    closeEditor: () => navigation.goBack(),
  };
}
