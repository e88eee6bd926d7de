import type { Task, TaskChange } from '@/domain/task';
import { foldText } from '@/domain/text';

import type { Session } from '../database';
import { subtasks, taskDependencies, tasks, taskSearch, taskTags } from '../schema';
import { insertRows, isIn } from '../sql';

type Upsert = TaskChange & { after: Task };

type ChildTable = typeof subtasks | typeof taskTags | typeof taskDependencies | typeof taskSearch;

/** Stores `changes`, each for a different task. The caller holds a transaction. */
export async function writeTaskChanges(
  session: Session,
  changes: readonly TaskChange[],
): Promise<void> {
  const deletedIds = changes.flatMap(({ before, after }) => (before && !after ? before.id : []));
  if (deletedIds.length > 0) await session.delete(tasks).where(isIn(tasks.id, deletedIds));

  const upserts = changes.filter((change): change is Upsert => change.after !== null);
  await insertRows(
    session,
    tasks,
    upserts.map(({ after }) => after),
    { shouldUpsert: true },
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
  getRows: (task: Task) => Table['$inferSelect'][],
): Promise<void> {
  const existingIds = upserts.flatMap(({ before }) => before?.id ?? []);
  if (existingIds.length > 0) await session.delete(table).where(isIn(table.taskId, existingIds));
  await insertRows(
    session,
    table,
    upserts.flatMap(({ after }) => getRows(after)),
  );
}

function getSearchText(task: Task): string {
  const subtaskTitles = task.subtasks.map((subtask) => subtask.title);
  return foldText([task.title, task.description, task.notes, ...subtaskTitles].join('\n'));
}
