import { v4 as createId } from 'uuid';

import type { Subtask, TaskChange } from '@/domain/task';
import { subtaskTitleSchema } from '@/domain/taskDraft';

import type { AppThunk } from '../store';
import { type CommitOptions, commitTaskChanges } from './commitTaskChanges';

type SubtaskThunk = AppThunk<Promise<TaskChange[]>>;

/** Replaces a task's subtasks with `getNext(current)`, numbered in the order returned. */
const editSubtasks = (
  taskId: string,
  getNext: (subtasks: Subtask[]) => Subtask[],
  options?: CommitOptions,
): SubtaskThunk =>
  commitTaskChanges(
    async (write) => {
      const task = await write.getTask(taskId);
      const subtasks = getNext(task.subtasks).map((subtask, sortIndex) => ({
        ...subtask,
        sortIndex,
      }));
      return write.getUpdateChanges(task, { subtasks });
    },
    { isOptimistic: true, ...options },
  );

const editSubtask = (
  taskId: string,
  subtaskId: string,
  getFields: (subtask: Subtask) => Partial<Subtask>,
): SubtaskThunk =>
  editSubtasks(taskId, (subtasks) =>
    subtasks.map((subtask) =>
      subtask.id === subtaskId ? { ...subtask, ...getFields(subtask) } : subtask,
    ),
  );

export const addSubtask = (taskId: string, title: string): SubtaskThunk =>
  editSubtasks(taskId, (subtasks) => [
    ...subtasks,
    {
      id: createId(),
      taskId,
      title: subtaskTitleSchema.parse(title),
      done: false,
      sortIndex: subtasks.length,
    },
  ]);

export const toggleSubtask = (taskId: string, subtaskId: string): SubtaskThunk =>
  editSubtask(taskId, subtaskId, ({ done }) => ({ done: !done }));

export const renameSubtask = (taskId: string, subtaskId: string, title: string): SubtaskThunk =>
  editSubtask(taskId, subtaskId, () => ({ title: subtaskTitleSchema.parse(title) }));

export const deleteSubtask = (taskId: string, subtaskId: string): SubtaskThunk =>
  editSubtasks(taskId, (subtasks) => subtasks.filter(({ id }) => id !== subtaskId), {
    getUndoToast: () => ({ message: 'Subtask deleted', tone: 'info' }),
  });

export const moveSubtask = (taskId: string, subtaskId: string, toIndex: number): SubtaskThunk =>
  editSubtasks(taskId, (subtasks) => {
    const reordered = subtasks.filter(({ id }) => id !== subtaskId);
    reordered.splice(toIndex, 0, ...subtasks.filter(({ id }) => id === subtaskId));
    return reordered;
  });
