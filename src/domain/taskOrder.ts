import type { Task } from './task';

export type SortKey = Pick<Task, 'id' | 'sortIndex'>;

export type ColumnOrder = 'manual' | 'dueDate' | 'priority';

/** Where a task lands, as the ids of the visible cards above and below. Null marks an end. */
export interface Neighbors {
  previousTaskId: string | null;
  nextTaskId: string | null;
}

/** Sort indexes are integers. This spacing takes 20 drops into one gap before renumbering. */
export const SORT_INDEX_STEP = 2 ** 20;

/** Orders a column as SQL's `ORDER BY sort_index, id` does. */
export function compareSortKeys(left: SortKey, right: SortKey): number {
  if (left.sortIndex !== right.sortIndex) return left.sortIndex - right.sortIndex;
  if (left.id === right.id) return 0;
  return left.id < right.id ? -1 : 1;
}

/** Returns a sort index between the two bounds, or null when the column needs renumbering. */
export function getSortIndexBetween(lower: number | null, upper: number | null): number | null {
  if (lower === null) return upper === null ? 0 : upper - SORT_INDEX_STEP;
  if (upper === null) return lower + SORT_INDEX_STEP;
  return upper - lower < 2 ? null : Math.floor((lower + upper) / 2);
}

/** Returns the neighbours of `taskId` once it is at `index` among the other `visibleTasks`. */
export function getNeighborsAt(
  visibleTasks: readonly Pick<Task, 'id'>[],
  taskId: string,
  index: number,
): Neighbors {
  const otherTasks = visibleTasks.filter((task) => task.id !== taskId);
  const boundedIndex = Math.min(index, otherTasks.length);
  return {
    previousTaskId: otherTasks[boundedIndex - 1]?.id ?? null,
    nextTaskId: otherTasks[boundedIndex]?.id ?? null,
  };
}
