// Labels are tags and categories.
import { sql } from 'drizzle-orm';

import type { Category } from '@/domain/category';
import type { Labels } from '@/domain/labels';
import type { Tag } from '@/domain/tag';
import { normalizeName } from '@/domain/text';

import type { Session } from '../database';
import { categories, tags } from '../schema';
import { insertRows, isIn } from '../sql';

/** Returns every tag and category, in order of creation. */
export async function findLabels(session: Session): Promise<Labels> {
  return {
    tags: await session
      .select({ id: tags.id, name: tags.name, color: tags.color })
      .from(tags)
      .orderBy(sql`rowid`),
    categories: await session
      .select({ id: categories.id, name: categories.name })
      .from(categories)
      .orderBy(sql`rowid`),
  };
}

function addNormalizedName<Label extends Tag | Category>(
  label: Label,
): Label & { normalizedName: string } {
  return { ...label, normalizedName: normalizeName(label.name) };
}

export async function insertLabels(session: Session, labels: Labels): Promise<void> {
  await insertRows(session, tags, labels.tags.map(addNormalizedName));
  await insertRows(session, categories, labels.categories.map(addNormalizedName));
}

/** Deletes `labels` and removes them from their tasks. */
export async function deleteLabels(session: Session, labels: Labels): Promise<void> {
  const tagIds = labels.tags.map((tag) => tag.id);
  const categoryIds = labels.categories.map((category) => category.id);
  await session.delete(tags).where(isIn(tags.id, tagIds));
  await session.delete(categories).where(isIn(categories.id, categoryIds));
}
