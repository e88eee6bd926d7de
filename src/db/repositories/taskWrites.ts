import { getTableColumns, sql } from 'drizzle-orm';

import type { Task, TaskChange } from '@/domain/task';
import { foldText } from '@/domain/text';

import type { Session } from '../database';
import { subtasks, taskDependencies, tasks, taskSearch, taskTags } from '../schema';
import { insertInChunks, isIn } from '../sql';

type Upsert = TaskChange & { after: Task };

type ChildTable = typeof subtasks | typeof taskTags | typeof taskDependencies | typeof taskSearch;

/** The `SET` clause of an upsert: every column but the primary key takes the new value. */
const UPSERT_ASSIGNMENTS = Object.fromEntries(
  Object.entries(getTableColumns(tasks))
    .filter(([, column]) => !column.primary)
    .map(([field, column]) => [field, sql.raw(`excluded.${column.name}`)]),
);

/** Stores `changes`, each for a different task. The caller holds a transaction. */
export async function writeTaskChanges(
  session: Session,
  changes: readonly TaskChange[],
): Promise<void> {
  const deletedIds = changes.flatMap(({ before, after }) => (before && !after ? before.id : []));
  if (deletedIds.length > 0) await session.delete(tasks).where(isIn(tasks.id, deletedIds));

  const upserts = changes.filter((change): change is Upsert => change.after !== null);
  await insertInChunks(
    upserts.map(({ after }) => after),
    (rows) =>
      session
        .insert(tasks)
        .values(rows)
        .onConflictDoUpdate({ target: tasks.id, set: UPSERT_ASSIGNMENTS }),
  );

  const getChanged = (...fields: (keyof Task)[]): Upsert[] =>
    upserts.filter(({ before, after }) => fields.some((field) => before?.[field] !== after[field]));

  await replaceChildRows(session, subtasks, getChanged('subtasks'), (task) => task.subtasks);
  await replaceChildRows(session, taskTags, getChanged('tagIds'), (task) =>
    task.tagIds.map((tagId, sortIndex) => ({ taskId: task.id, tagId, sortIndex })),
  );
  await replaceChildRows(session, taskDependencies, getChanged('dependsOn'), (task) =>
    task.dependsOn.map((dependsOnId, sortIndex) => ({ taskId: task.id, dependsOnId, sortIndex })),
  );
  await replaceChildRows(
    session,
    taskSearch,
    getChanged('title', 'description', 'notes', 'subtasks'),
    (task) => [{ taskId: task.id, text: getSearchText(task) }],
  );
}

async function replaceChildRows<Table extends ChildTable>(
  session: Session,
  table: Table,
  upserts: readonly Upsert[],
  getRows: (task: Task) => Table['$inferInsert'][],
): Promise<void> {
  const existingIds = upserts.flatMap(({ before }) => before?.id ?? []);
  if (existingIds.length > 0) await session.delete(table).where(isIn(table.taskId, existingIds));
  await insertInChunks(
    upserts.flatMap(({ after }) => getRows(after)),
    (rows) => session.insert(table).values(rows),
  );
}

function getSearchText(task: Task): string {
  const subtaskTitles = task.subtasks.map((subtask) => subtask.title);
  return foldText([task.title, task.description, task.notes, ...subtaskTitles].join('\n'));
}
