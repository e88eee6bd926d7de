export const TASK_STATUSES = ['todo', 'in_progress', 'blocked', 'done'] as const;
export const OPEN_STATUSES = TASK_STATUSES.filter((status) => status !== 'done');
export const PRIORITIES = ['high', 'medium', 'low'] as const;
export const TASK_SOURCES = ['manual', 'share', 'ai', 'voice'] as const;
export const REPEAT_FREQUENCIES = ['daily', 'weekdays', 'weekly', 'monthly', 'yearly'] as const;

export type TaskStatus = (typeof TASK_STATUSES)[number];
export type Priority = (typeof PRIORITIES)[number];
export type TaskSource = (typeof TASK_SOURCES)[number];
export type RepeatFrequency = (typeof REPEAT_FREQUENCIES)[number];

export const STATUS_LABELS: Record<TaskStatus, string> = {
  todo: 'To Do',
  in_progress: 'In Progress',
  blocked: 'Blocked',
  done: 'Done',
};

export interface Subtask {
  id: string;
  taskId: string;
  title: string;
  done: boolean;
  sortIndex: number;
}

/** Every timestamp has the `Date.toISOString()` format, so string order is time order. */
export interface Task {
  id: string;
  title: string;
  description: string;
  notes: string;
  status: TaskStatus;
  priority: Priority;
  dueAt: string | null;
  tagIds: string[];
  categoryId: string | null;
  sortIndex: number;
  createdAt: string;
  updatedAt: string;
  completedAt: string | null;
  source: TaskSource;
  phase: string | null;
  dependsOn: string[];
  /** Ordered by `sortIndex`. */
  subtasks: Subtask[];
  repeatFrequency: RepeatFrequency | null;
  /** The due date that the series counts from. It keeps "the 31st" through short months. */
  repeatAnchorAt: string | null;
  /** True once completing this repeating task has created the next one. */
  hasSuccessor: boolean;
  /** When the snoozed reminder fires. */
  snoozedUntil: string | null;
}

/** One task's state around a write: `before` is null for an insert, `after` for a delete. */
export interface TaskChange {
  before: Task | null;
  after: Task | null;
}

/** Returns the changes that undo `changes`. */
export function invertChanges(changes: readonly TaskChange[]): TaskChange[] {
  return changes.map(({ before, after }) => ({ before: after, after: before }));
}

export function countDoneSubtasks(task: Pick<Task, 'subtasks'>): number {
  return task.subtasks.filter((subtask) => subtask.done).length;
}
