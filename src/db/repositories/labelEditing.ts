import { count, eq, sql } from 'drizzle-orm';

import type { Category } from '@/domain/category';
import type { DeletedLabel, LabelKind } from '@/domain/labelEditing';
import type { Tag } from '@/domain/tag';
import { normalizeName } from '@/domain/text';

import type { Session } from '../database';
import { categories, tags, tasks, taskTags } from '../schema';
import { insertRows, isIn } from '../sql';

/** Returns the number of tasks, Done included, by label id. An unused label has no entry. */
export async function countLabelUses(
  session: Session,
  kind: LabelKind,
): Promise<Map<string | null, number>> {
  const labelId = kind === 'tag' ? taskTags.tagId : tasks.categoryId;
  const rows = await session
    .select({ labelId, taskCount: count() })
    .from(labelId.table)
    .groupBy(labelId);
  return new Map(rows.map((row) => [row.labelId, row.taskCount]));
}

export async function upsertTag(session: Session, { id, name, color }: Tag): Promise<void> {
  const row = { id, name, normalizedName: normalizeName(name), color };
  await insertRows(session, tags, [row], { shouldUpsert: true });
}

export async function upsertCategory(session: Session, { id, name }: Category): Promise<void> {
  const row = { id, name, normalizedName: normalizeName(name) };
  await insertRows(session, categories, [row], { shouldUpsert: true });
}

/** Deletes the tag and takes it off its tasks. Returns null when `id` does not exist. */
export async function deleteTag(session: Session, id: string): Promise<DeletedLabel | null> {
  const links = await session
    .select({ taskId: taskTags.taskId, sortIndex: taskTags.sortIndex })
    .from(taskTags)
    .where(eq(taskTags.tagId, id));
  const [row] = await session
    .delete(tags)
    .where(eq(tags.id, id))
    .returning({ name: tags.name, color: tags.color, rowId: sql<number>`rowid` });
  return row ? { kind: 'tag', id, ...row, links } : null;
}

/** Deletes the category and uncategorizes its tasks. Returns null when `id` does not exist. */
export async function deleteCategory(session: Session, id: string): Promise<DeletedLabel | null> {
  const taskRows = await session
    .select({ id: tasks.id })
    .from(tasks)
    .where(eq(tasks.categoryId, id));
  const [row] = await session
    .delete(categories)
    .where(eq(categories.id, id))
    .returning({ name: categories.name, rowId: sql<number>`rowid` });
  return row ? { kind: 'category', id, ...row, taskIds: taskRows.map((task) => task.id) } : null;
}

/** Reverses `deleteTag` or `deleteCategory`. No label may have been created since. */
export async function restoreLabel(session: Session, label: DeletedLabel): Promise<void> {
  if (label.kind === 'tag') {
    await upsertTag(session, label);
    await insertRows(
      session,
      taskTags,
      label.links.map((link) => ({ ...link, tagId: label.id })),
    );
  } else {
    await upsertCategory(session, label);
    await session.update(tasks).set({ categoryId: label.id }).where(isIn(tasks.id, label.taskIds));
  }

  // Labels are listed in rowid order.
  const table = label.kind === 'tag' ? tags : categories;
  await session.run(sql`UPDATE ${table} SET rowid = ${label.rowId} WHERE id = ${label.id}`);
}
