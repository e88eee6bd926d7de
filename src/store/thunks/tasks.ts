import { v4 as createId } from 'uuid';

import { findDependentTasks, findStoredTaskIds, findTask } from '@/db/repositories/taskQueries';
import { SNOOZE_DURATION_MS } from '@/domain/reminders';
import type { TaskChange, TaskSource, TaskStatus } from '@/domain/task';
import { subtaskTitleSchema, type TaskDraft } from '@/domain/taskDraft';
import type { Neighbors } from '@/domain/taskOrder';
import { buildSubtasks, buildTask, copyTask } from '@/domain/taskUpdate';

import { getStatusChangeToast } from '../statusChangeToast';
import type { AppThunk } from '../store';
import type { TaskWrite } from '../taskWrite';
import { commitTaskChanges, type UndoToast } from './commitTaskChanges';

type TaskThunk = AppThunk<Promise<TaskChange[]>>;

export interface NewTask {
  /** Chosen by the caller before it saves, so that saving twice creates one task. */
  id: string;
  source: TaskSource;
  draft: Partial<TaskDraft> & Pick<TaskDraft, 'title'>;
  subtaskTitles?: readonly string[];
  phase?: string | null;
  /** Ids of stored tasks or of tasks in the same call. */
  dependsOn?: string[];
}

export interface TaskUpdate {
  taskId: string;
  draft: Partial<TaskDraft>;
}

/** Returns the changes that put `newTasks`, in order, at the top of their columns. */
export async function getCreateChanges(
  write: TaskWrite,
  newTasks: readonly NewTask[],
): Promise<TaskChange[]> {
  const newTaskIds = newTasks.map(({ id }) => id);
  const storedIds = await findStoredTaskIds(write.session, newTaskIds);
  const tasks = newTasks
    .filter(({ id }) => !storedIds.has(id))
    .map(({ id, source, draft, subtaskTitles = [], phase = null, dependsOn = [] }) => {
      const titles = subtaskTitles.map((title) => subtaskTitleSchema.parse(title));
      const fields = {
        ...write.resolveDraft(draft),
        subtasks: buildSubtasks(id, titles, createId),
      };
      return buildTask({ id, source, phase, dependsOn }, fields, write.now);
    });

  for (const task of [...tasks].reverse()) {
    task.sortIndex = await write.allocateTopSortIndex(task.status);
  }
  return tasks.map((after) => ({ before: null, after }));
}

/** Creates `newTasks` in one transaction. With `toast`, the user can undo it. */
export const createTasks = (newTasks: readonly NewTask[], toast?: UndoToast): TaskThunk =>
  commitTaskChanges((write) => getCreateChanges(write, newTasks), {
    getUndoToast: () => toast ?? null,
  });

/** Edits distinct tasks in one transaction. Without `toast`, a status change offers Undo. */
export const updateTasks = (updates: readonly TaskUpdate[], toast?: UndoToast): TaskThunk =>
  commitTaskChanges(
    async (write) => {
      const changes: TaskChange[] = [];
      for (const { taskId, draft } of updates) {
        const task = await write.getTask(taskId);
        changes.push(...(await write.getUpdateChanges(task, write.resolveDraft(draft))));
      }
      return changes;
    },
    { getUndoToast: (changes, state) => toast ?? getStatusChangeToast(changes, state) },
  );

export const updateTask = (
  taskId: string,
  draft: Partial<TaskDraft>,
  toast?: UndoToast,
): TaskThunk => updateTasks([{ taskId, draft }], toast);

/** Moves a task next to `neighbors` in the column `status`, or to its top without them. */
export const moveTask = (taskId: string, status: TaskStatus, neighbors?: Neighbors): TaskThunk =>
  commitTaskChanges(
    async (write) => {
      const sortIndex = neighbors
        ? await write.allocateSortIndex(taskId, status, neighbors)
        : await write.allocateTopSortIndex(status);
      return write.getUpdateChanges(await write.getTask(taskId), { status, sortIndex });
    },
    {
      isOptimistic: true,
      getUndoToast: (changes, state) =>
        getStatusChangeToast(changes, state) ?? { message: 'Task moved', tone: 'info' },
    },
  );

/** Deletes a task and every `dependsOn` reference to it. Deleting it again does nothing. */
export const deleteTask = (taskId: string): TaskThunk =>
  commitTaskChanges(
    async ({ session }) => {
      const task = await findTask(session, taskId);
      if (!task) return [];
      const dependentChanges = (await findDependentTasks(session, taskId)).map((before) => ({
        before,
        after: { ...before, dependsOn: before.dependsOn.filter((id) => id !== taskId) },
      }));
      return [{ before: task, after: null }, ...dependentChanges];
    },
    { getUndoToast: () => ({ message: 'Task deleted', tone: 'info' }) },
  );

/** Copies a task to just below itself. The copy of a done task goes to the top of To Do. */
export const duplicateTask = (taskId: string): TaskThunk =>
  commitTaskChanges(
    async (write) => {
      const task = await write.getTask(taskId);
      const status = task.status === 'done' ? 'todo' : task.status;
      const copy = copyTask(task, { status }, write.now, createId);
      const neighbors = { previousTaskId: taskId, nextTaskId: null };
      const sortIndex = await write.allocateSortIndex(copy.id, status, neighbors);
      return [{ before: null, after: { ...copy, sortIndex, source: 'manual' } }];
    },
    {
      getUndoToast: ([change]) => ({
        message: 'Task duplicated',
        tone: 'success',
        viewTaskId: change?.after?.id,
      }),
    },
  );

/** Adds a reminder in 15 minutes. A task that is done or has no due date is left alone. */
export const snoozeTask = (taskId: string): TaskThunk =>
  commitTaskChanges(
    async (write) => {
      const task = await write.getTask(taskId);
      if (task.status === 'done' || task.dueAt === null) return [];
      const snoozedUntil = new Date(write.now.getTime() + SNOOZE_DURATION_MS).toISOString();
      return write.getUpdateChanges(task, { snoozedUntil });
    },
    {
      getUndoToast: () => ({ message: 'Snoozed for 15 minutes', tone: 'info', viewTaskId: taskId }),
    },
  );
