import { and, count, eq, inArray, type SQL, sql } from 'drizzle-orm';

import type { BoardFilter } from '@/domain/boardFilter';
import { OPEN_STATUSES, type Task } from '@/domain/task';
import { compareSortKeys, type SortKey } from '@/domain/taskOrder';

import type { Session } from '../database';
import { subtasks, taskDependencies, tasks, taskTags } from '../schema';
import { createRowCodec, isIn } from '../sql';

const taskCodec = createRowCodec(tasks);
const subtaskCodec = createRowCodec(subtasks);

/**
 * Four JSON cells: a task's own fields, its tag ids, its dependencies and its subtasks. The lists are
 * unordered, because an ordered aggregate builds a temporary b-tree for every task.
 */
const TASK_CELLS = sql.raw(`
  ${taskCodec.expression},
  (SELECT json_group_array(json_array(task_tags.sort_index, tag_id))
    FROM task_tags WHERE task_id = tasks.id),
  (SELECT json_group_array(json_array(task_dependencies.sort_index, depends_on_id))
    FROM task_dependencies WHERE task_id = tasks.id),
  (SELECT json_group_array(${subtaskCodec.expression}) FROM subtasks WHERE task_id = tasks.id)`);

type TaskRow = [fields: string, tagIds: string, dependsOn: string, subtasks: string];

function parseOrderedIds(json: string): string[] {
  const entries: [sortIndex: number, id: string][] = JSON.parse(json);
  return entries.sort((first, second) => first[0] - second[0]).map(([, id]) => id);
}

function parseTaskRow([fields, tagIds, dependsOn, subtaskRows]: TaskRow): Task {
  const task = taskCodec.decodeRow(JSON.parse(fields)) as Task;
  task.tagIds = parseOrderedIds(tagIds);
  task.dependsOn = parseOrderedIds(dependsOn);
  task.subtasks = JSON.parse(subtaskRows).map(subtaskCodec.decodeRow).sort(compareSortKeys);
  return task;
}

const NO_LIMIT = -1;

/** Returns the tasks that satisfy `condition`, ordered by column and position. */
export async function findTasks(
  session: Session,
  condition: SQL = sql`TRUE`,
  limit = NO_LIMIT,
): Promise<Task[]> {
  const rows = await session.values<TaskRow>(
    sql`SELECT ${TASK_CELLS} FROM tasks WHERE ${condition} ORDER BY status, sort_index, id LIMIT ${limit}`,
  );
  return rows.map(parseTaskRow);
}

export async function findTask(session: Session, taskId: string): Promise<Task | null> {
  const [task] = await findTasks(session, eq(tasks.id, taskId));
  return task ?? null;
}

export function findTasksByIds(session: Session, taskIds: readonly string[]): Promise<Task[]> {
  return findTasks(session, isIn(tasks.id, taskIds));
}

/** Returns those of `taskIds` that exist. */
export async function findStoredTaskIds(
  session: Session,
  taskIds: readonly string[],
): Promise<Set<string>> {
  const rows = await session.select({ id: tasks.id }).from(tasks).where(isIn(tasks.id, taskIds));
  return new Set(rows.map(({ id }) => id));
}

export function findOpenTasks(session: Session): Promise<Task[]> {
  return findTasks(session, inArray(tasks.status, OPEN_STATUSES));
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
