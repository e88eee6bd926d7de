import { type BoardFilter, matchesDoneFilter } from './boardFilter';
import { type Task, type TaskChange, TASK_STATUSES, type TaskStatus } from './task';
import { compareSortKeys } from './taskOrder';

export interface Board {
  /** Sorted. Open columns are complete and unfiltered; Done is the loaded prefix of its matches. */
  columns: Record<TaskStatus, Task[]>;
  filter: BoardFilter;
  /** Done tasks that match `filter`, loaded or not. */
  doneMatchCount: number;
  doneTotalCount: number;
}

export function hasUnloadedDoneTasks(board: Board): boolean {
  return board.columns.done.length < board.doneMatchCount;
}

/** Returns `board` after `changes`. Columns that no change touches keep their identity. */
export function applyTaskChanges(board: Board, changes: readonly TaskChange[]): Board {
  const result = { ...board, columns: { ...board.columns } };

  for (const status of TASK_STATUSES) {
    let removed = changes.flatMap(({ before }) => (before?.status === status ? before : []));
    let added = changes.flatMap(({ after }) => (after?.status === status ? after : []));

    if (status === 'done') {
      result.doneTotalCount += added.length - removed.length;
      removed = removed.filter((task) => matchesDoneFilter(task, board.filter));
      added = added.filter((task) => matchesDoneFilter(task, board.filter));
      result.doneMatchCount += added.length - removed.length;
      added = added.filter((task) => isInLoadedDoneRange(board, task));
    }

    if (removed.length > 0 || added.length > 0) {
      const removedIds = new Set(removed.map((task) => task.id));
      result.columns[status] = board.columns[status]
        .filter((task) => !removedIds.has(task.id))
        .concat(added)
        .sort(compareSortKeys);
    }
  }
  return result;
}

function isInLoadedDoneRange(board: Board, task: Task): boolean {
  if (!hasUnloadedDoneTasks(board)) return true;
  const lastLoadedTask = board.columns.done.at(-1);
  return lastLoadedTask !== undefined && compareSortKeys(task, lastLoadedTask) <= 0;
}
