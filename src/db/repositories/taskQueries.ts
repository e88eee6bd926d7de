import { and, count, eq, getTableColumns, inArray, type SQL, sql } from 'drizzle-orm';

import type { BoardFilter } from '@/domain/boardFilter';
import { type Subtask, type Task, TASK_STATUSES } from '@/domain/task';
import type { SortKey } from '@/domain/taskOrder';

import type { Session } from '../database';
import { taskDependencies, tasks, taskTags } from '../schema';
import { isIn } from '../sql';

function selectJsonArray<Item>(subquery: string): SQL<Item[]> {
  return sql.raw(`(${subquery})`).mapWith((json: string): Item[] => JSON.parse(json));
}

/** A task with its related rows, in one query. */
const TASK_SELECTION = {
  ...getTableColumns(tasks),
  tagIds: selectJsonArray<string>(
    'SELECT json_group_array(t.tag_id ORDER BY t.sort_index) FROM task_tags t WHERE t.task_id = tasks.id',
  ),
  dependsOn: selectJsonArray<string>(
    'SELECT json_group_array(d.depends_on_id ORDER BY d.sort_index) FROM task_dependencies d WHERE d.task_id = tasks.id',
  ),
  subtasks: selectJsonArray<Subtask>(
    `SELECT json_group_array(json_object(
       'id', s.id, 'taskId', s.task_id, 'title', s.title,
       'done', json(iif(s.done, 'true', 'false')), 'sortIndex', s.sort_index
     ) ORDER BY s.sort_index, s.id) FROM subtasks s WHERE s.task_id = tasks.id`,
  ),
};

const NO_LIMIT = -1;

/** Returns the tasks that satisfy `condition`, ordered by column and position. */
export function findTasks(session: Session, condition?: SQL, limit = NO_LIMIT): Promise<Task[]> {
  return session
    .select(TASK_SELECTION)
    .from(tasks)
    .where(condition)
    .orderBy(tasks.status, tasks.sortIndex, tasks.id)
    .limit(limit);
}

export async function findTask(session: Session, taskId: string): Promise<Task | null> {
  const [task] = await findTasks(session, eq(tasks.id, taskId));
  return task ?? null;
}

export function findTasksByIds(session: Session, taskIds: readonly string[]): Promise<Task[]> {
  return findTasks(session, isIn(tasks.id, taskIds));
}

export function findOpenTasks(session: Session): Promise<Task[]> {
  const openStatuses = TASK_STATUSES.filter((status) => status !== 'done');
  return findTasks(session, inArray(tasks.status, openStatuses));
}

/** Returns the tasks whose `dependsOn` includes `taskId`. */
export function findDependentTasks(session: Session, taskId: string): Promise<Task[]> {
  const dependentIds = session
    .select({ taskId: taskDependencies.taskId })
    .from(taskDependencies)
    .where(eq(taskDependencies.dependsOnId, taskId));
  return findTasks(session, inArray(tasks.id, dependentIds));
}

/** The SQL twin of `matchesDoneFilter`. */
function getDoneCondition({ tagIds, priorities, due }: BoardFilter): SQL | undefined {
  if (due !== null) return sql`FALSE`;
  const hasSelectedTag = sql`EXISTS (
    SELECT 1 FROM ${taskTags} WHERE ${taskTags.taskId} = ${tasks.id} AND ${inArray(taskTags.tagId, tagIds)}
  )`;
  return and(
    eq(tasks.status, 'done'),
    priorities.length > 0 ? inArray(tasks.priority, priorities) : undefined,
    tagIds.length > 0 ? hasSelectedTag : undefined,
  );
}

/** Returns up to `limit` done tasks that match `filter` and sort after `cursor`. */
export function findDoneTasks(
  session: Session,
  filter: BoardFilter,
  limit: number,
  cursor?: SortKey,
): Promise<Task[]> {
  const isAfterCursor =
    cursor && sql`(${tasks.sortIndex}, ${tasks.id}) > (${cursor.sortIndex}, ${cursor.id})`;
  return findTasks(session, and(getDoneCondition(filter), isAfterCursor), limit);
}

export async function countDoneTasks(session: Session, filter: BoardFilter): Promise<number> {
  const [row] = await session
    .select({ taskCount: count() })
    .from(tasks)
    .where(getDoneCondition(filter));
  return row?.taskCount ?? 0;
}
