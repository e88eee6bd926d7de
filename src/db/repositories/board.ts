import type { Board } from '@/domain/board';
import { type BoardFilter, EMPTY_FILTER, isFilterActive } from '@/domain/boardFilter';

import type { Session } from '../database';
import { countDoneTasks, findDoneTasks, findOpenTasks } from './taskQueries';

/** Returns every open task and the first `doneLimit` done tasks that match `filter`. */
export async function findBoard(
  session: Session,
  filter: BoardFilter,
  doneLimit: number,
): Promise<Board> {
  const columns: Board['columns'] = {
    todo: [],
    in_progress: [],
    blocked: [],
    done: await findDoneTasks(session, filter, doneLimit),
  };
  for (const task of await findOpenTasks(session)) columns[task.status].push(task);

  const doneTotalCount = await countDoneTasks(session, EMPTY_FILTER);
  const doneMatchCount = isFilterActive(filter)
    ? await countDoneTasks(session, filter)
    : doneTotalCount;
  return { columns, filter, doneMatchCount, doneTotalCount };
}
