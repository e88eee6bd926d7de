import { and, desc, eq, inArray, ne, or, type SQL, sql } from 'drizzle-orm';

import { getTagTerm } from '@/domain/search';
import type { Tag } from '@/domain/tag';
import type { Task } from '@/domain/task';
import { foldText } from '@/domain/text';

import type { Session } from '../database';
import { tasks, taskSearch, taskTags } from '../schema';
import { isIn } from '../sql';
import { findTasksByIds } from './taskQueries';

export interface SearchResult {
  /** The folded terms that `tasks` match. */
  terms: readonly string[];
  tasks: Task[];
  /** The number of matching tasks, including those past the limit. */
  matchCount: number;
}

// `instr` has no wildcards, so `%` and `_` in a term need no escaping.
function getTermCondition(session: Session, term: string, tags: readonly Tag[]): SQL | undefined {
  const tagIds = tags
    .filter((tag) => foldText(tag.name).includes(getTagTerm(term)))
    .map((tag) => tag.id);
  const taggedTaskIds = session
    .select({ taskId: taskTags.taskId })
    .from(taskTags)
    .where(isIn(taskTags.tagId, tagIds));
  return or(
    sql`instr(${taskSearch.text}, ${term}) > 0`,
    tagIds.length > 0 ? inArray(taskSearch.taskId, taggedTaskIds) : undefined,
  );
}

/** The title is the first line of the search text. */
function getTitleCondition(term: string): SQL {
  return sql`instr(${taskSearch.text}, ${term}) BETWEEN 1 AND instr(${taskSearch.text}, char(10))`;
}

/**
 * Returns up to `limit` tasks that contain every one of the folded `terms` in their text or in the
 * name of one of their `tags`: open before done, then title matches, then the latest edit.
 */
export async function searchTasks(
  session: Session,
  terms: readonly string[],
  tags: readonly Tag[],
  limit: number,
): Promise<SearchResult> {
  if (terms.length === 0) return { terms, tasks: [], matchCount: 0 };

  const condition = and(...terms.map((term) => getTermCondition(session, term, tags)));
  const matchCount = await session.$count(taskSearch, condition);
  const pageLength = Math.min(limit, matchCount);

  // Done is by far the largest column, so it is ranked only when the open tasks leave room.
  const taskIds: string[] = [];
  for (const statusCondition of [ne(tasks.status, 'done'), eq(tasks.status, 'done')]) {
    if (taskIds.length === pageLength) break;
    const rows = await session
      .select({ id: tasks.id })
      .from(tasks)
      .innerJoin(taskSearch, eq(tasks.id, taskSearch.taskId))
      .where(and(statusCondition, condition))
      .orderBy(sql`${and(...terms.map(getTitleCondition))} DESC`, desc(tasks.updatedAt), tasks.id)
      .limit(pageLength - taskIds.length);
    taskIds.push(...rows.map(({ id }) => id));
  }
  const tasksById = new Map(
    (await findTasksByIds(session, taskIds)).map((task) => [task.id, task]),
  );

  return {
    terms,
    tasks: taskIds.flatMap((taskId) => tasksById.get(taskId) ?? []),
    matchCount,
  };
}
