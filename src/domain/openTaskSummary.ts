import type { OpenTaskSummary } from './aiRequest';
import { countDoneSubtasks, PRIORITIES, type Task } from './task';

/** The server's limit on `openTasks`. */
export const MAX_ANALYZED_TASK_COUNT = 2_000;

/** Sorts after every ISO timestamp. */
const NO_DUE_DATE = 'never';

function compareUrgency(left: Task, right: Task): number {
  const [leftDueAt, rightDueAt] = [left.dueAt ?? NO_DUE_DATE, right.dueAt ?? NO_DUE_DATE];
  if (leftDueAt !== rightDueAt) return leftDueAt < rightDueAt ? -1 : 1;
  return PRIORITIES.indexOf(left.priority) - PRIORITIES.indexOf(right.priority);
}

/** Returns the open tasks to send, most urgent first: by due date, then by priority. */
export function getTasksToAnalyze(openTasks: readonly Task[]): Task[] {
  return [...openTasks].sort(compareUrgency).slice(0, MAX_ANALYZED_TASK_COUNT);
}

/** Returns the only fields of an open task that leave the device. */
export function summarizeOpenTask(task: Task): OpenTaskSummary {
  if (task.status === 'done') throw new Error(`Task id=${task.id} is not open`);
  return {
    title: task.title,
    status: task.status,
    priority: task.priority,
    dueAt: task.dueAt,
    subtaskCount: task.subtasks.length,
    doneSubtaskCount: countDoneSubtasks(task),
  };
}

/** Tells whether an analysis of `left` and of `right` would receive the same input. */
export function hasSameSummary(left: Task, right: Task): boolean {
  return (
    left === right ||
    (left.title === right.title &&
      left.status === right.status &&
      left.priority === right.priority &&
      left.dueAt === right.dueAt &&
      left.subtasks.length === right.subtasks.length &&
      countDoneSubtasks(left) === countDoneSubtasks(right))
  );
}
