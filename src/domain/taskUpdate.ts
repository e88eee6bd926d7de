import type { Subtask, Task } from './task';
import { EMPTY_TASK_DRAFT } from './taskDraft';

/** The fields that an edit may set. `updateTaskFields` derives the rest. */
export type TaskFields = Pick<
  Task,
  | 'title'
  | 'description'
  | 'notes'
  | 'status'
  | 'priority'
  | 'dueAt'
  | 'tagIds'
  | 'categoryId'
  | 'sortIndex'
  | 'subtasks'
  | 'repeatFrequency'
  | 'snoozedUntil'
>;

export type TaskOrigin = Pick<Task, 'id' | 'source' | 'phase' | 'dependsOn'>;

/** Returns a new task with `fields` and defaults for the rest. */
export function buildTask(origin: TaskOrigin, fields: Partial<TaskFields>, now: Date): Task {
  const timestamp = now.toISOString();
  const { tagNames, categoryName, ...draftDefaults } = EMPTY_TASK_DRAFT;
  const defaults: Task = {
    ...origin,
    ...draftDefaults,
    tagIds: [],
    categoryId: null,
    sortIndex: 0,
    createdAt: timestamp,
    updatedAt: timestamp,
    completedAt: null,
    subtasks: [],
    repeatAnchorAt: null,
    hasSuccessor: false,
    snoozedUntil: null,
  };
  return updateTaskFields(defaults, fields, now);
}

/** Applies `fields` to `task` and keeps its timestamps, repeat rule and snooze consistent. */
export function updateTaskFields(task: Task, fields: Partial<TaskFields>, now: Date): Task {
  const updated: Task = { ...task, ...fields, updatedAt: now.toISOString() };
  const isDone = updated.status === 'done';
  const hasDueDateChanged = updated.dueAt !== task.dueAt;

  updated.completedAt = isDone ? (task.completedAt ?? updated.updatedAt) : null;
  if (isDone || hasDueDateChanged) updated.snoozedUntil = null;
  if (updated.dueAt === null) updated.repeatFrequency = null;
  if (hasDueDateChanged || updated.repeatFrequency !== task.repeatFrequency) {
    updated.repeatAnchorAt = updated.repeatFrequency === null ? null : updated.dueAt;
  }
  return updated;
}

/** Returns one open subtask of `taskId` per title, in order. */
export function buildSubtasks(
  taskId: string,
  titles: readonly string[],
  createId: () => string,
): Subtask[] {
  return titles.map((title, sortIndex) => ({
    id: createId(),
    taskId,
    title,
    done: false,
    sortIndex,
  }));
}

/** Returns a copy of `task` with a new id, open subtasks and `fields` applied. */
export function copyTask(
  task: Task,
  fields: Partial<TaskFields>,
  now: Date,
  createId: () => string,
): Task {
  const id = createId();
  const timestamp = now.toISOString();
  const subtaskTitles = task.subtasks.map((subtask) => subtask.title);
  const copy: Task = {
    ...task,
    id,
    createdAt: timestamp,
    completedAt: null,
    subtasks: buildSubtasks(id, subtaskTitles, createId),
    hasSuccessor: false,
    snoozedUntil: null,
  };
  return updateTaskFields(copy, fields, now);
}
