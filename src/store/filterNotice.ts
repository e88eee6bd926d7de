import { filterTasks } from '@/domain/boardFilter';
import type { TaskChange } from '@/domain/task';

import type { RootState } from './store';

/** Appends a notice to `message` if `changes` only create tasks that the board's filter hides. */
export function appendFilterNotice(
  message: string,
  changes: TaskChange[],
  state: RootState,
): string {
  const createdTasks = changes.flatMap(({ before, after }) => (!before && after ? [after] : []));
  const isHidden =
    changes.length > 0 &&
    createdTasks.length === changes.length &&
    filterTasks(createdTasks, state.board.filter, new Date()).length === 0;
  return isHidden ? `${message}, hidden by filters` : message;
}
