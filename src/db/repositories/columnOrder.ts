import { and, asc, desc, eq, ne, type SQL, sql } from 'drizzle-orm';

import type { TaskStatus } from '@/domain/task';
import { type ColumnOrder, SORT_INDEX_STEP, type SortKey } from '@/domain/taskOrder';

import type { Session } from '../database';
import { tasks } from '../schema';

const DUE_DATE_ORDER = sql`${tasks.dueAt} NULLS LAST`;
const PRIORITY_ORDER = sql`CASE ${tasks.priority} WHEN 'high' THEN 0 WHEN 'medium' THEN 1 ELSE 2 END`;

const ORDER_TERMS: Record<ColumnOrder, SQL[]> = {
  manual: [],
  dueDate: [DUE_DATE_ORDER],
  priority: [PRIORITY_ORDER],
};

/** Returns the id of every task in a column, in `order`. Ties keep their manual order. */
export async function getColumnTaskIds(
  session: Session,
  status: TaskStatus,
  order: ColumnOrder,
): Promise<string[]> {
  const rows = await session
    .select({ id: tasks.id })
    .from(tasks)
    .where(eq(tasks.status, status))
    .orderBy(...ORDER_TERMS[order], tasks.sortIndex, tasks.id);
  return rows.map((row) => row.id);
}

/** Spaces the sort indexes of `taskIds` evenly, in that order. Leaves `updatedAt` alone. */
export async function renumberTasks(session: Session, taskIds: readonly string[]): Promise<void> {
  await session.run(sql`
    UPDATE tasks SET sort_index = ordered.key * ${SORT_INDEX_STEP}
    FROM json_each(${JSON.stringify(taskIds)}) AS ordered WHERE tasks.id = ordered.value`);
}

async function findFirstSortKey(
  session: Session,
  conditions: (SQL | undefined)[],
  orderTerms: SQL[] = [asc(tasks.sortIndex), asc(tasks.id)],
): Promise<SortKey | null> {
  const [row] = await session
    .select({ id: tasks.id, sortIndex: tasks.sortIndex })
    .from(tasks)
    .where(and(...conditions))
    .orderBy(...orderTerms)
    .limit(1);
  return row ?? null;
}

/** Returns the sort key of `taskId`, or null if it is not in the column `status`. */
export function findSortKey(
  session: Session,
  status: TaskStatus,
  taskId: string,
): Promise<SortKey | null> {
  return findFirstSortKey(session, [eq(tasks.id, taskId), eq(tasks.status, status)]);
}

/** Returns the key that follows `key` in a column, or the column's first key if `key` is null. */
export function findNextSortKey(
  session: Session,
  status: TaskStatus,
  key: SortKey | null,
  ignoredTaskId?: string,
): Promise<SortKey | null> {
  return findFirstSortKey(session, [
    eq(tasks.status, status),
    ignoredTaskId === undefined ? undefined : ne(tasks.id, ignoredTaskId),
    key ? sql`(${tasks.sortIndex}, ${tasks.id}) > (${key.sortIndex}, ${key.id})` : undefined,
  ]);
}

/** Returns the key that precedes `key` in a column. */
export function findPreviousSortKey(
  session: Session,
  status: TaskStatus,
  key: SortKey,
  ignoredTaskId: string,
): Promise<SortKey | null> {
  return findFirstSortKey(
    session,
    [
      eq(tasks.status, status),
      ne(tasks.id, ignoredTaskId),
      sql`(${tasks.sortIndex}, ${tasks.id}) < (${key.sortIndex}, ${key.id})`,
    ],
    [desc(tasks.sortIndex), desc(tasks.id)],
  );
}
