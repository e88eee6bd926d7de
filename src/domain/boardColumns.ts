import type { Board } from './board';
import { createDueClassifier, type DueFilter, filterTasks } from './boardFilter';
import { type Task, TASK_STATUSES, type TaskStatus } from './task';

export interface VisibleColumn {
  status: TaskStatus;
  tasks: Task[];
  /** The number of matching tasks, which for Done includes those not loaded yet. */
  taskCount: number;
}

/** Returns the four columns as the board's filter shows them at `now`. */
export function getVisibleColumns(board: Board, now: Date): VisibleColumn[] {
  return TASK_STATUSES.map((status) => {
    if (status === 'done') {
      return { status, tasks: board.columns.done, taskCount: board.doneMatchCount };
    }
    const tasks = filterTasks(board.columns[status], board.filter, now);
    return { status, tasks, taskCount: tasks.length };
  });
}

export function countDueTasks(tasks: readonly Task[], now: Date): Record<DueFilter, number> {
  const classifyDue = createDueClassifier(now);
  const counts = { today: 0, overdue: 0 };
  for (const task of tasks) {
    const dueState = classifyDue(task);
    if (dueState) counts[dueState] += 1;
  }
  return counts;
}

/** Returns `values` without `value` if it is present, and with it otherwise. */
export function toggleValue<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}
