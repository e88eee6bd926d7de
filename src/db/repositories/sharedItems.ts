import { and, desc, eq, isNotNull, isNull, ne, sql } from 'drizzle-orm';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { findLinks, getSiteHost, isSameLink } from '@/domain/links';
import type { DuplicateTask, PendingShare, ShareDraft } from '@/domain/shareDraft';
import { foldText } from '@/domain/text';

import type { Session } from '../database';
import { tasks, taskSearch } from '../schema';
import { findTask } from './taskQueries';

/** The queue of pending shares, and at most one saved row: the last share that launched the app. */
const sharedItems = sqliteTable('shared_items', {
  sequence: integer('sequence').primaryKey(),
  id: text('id').notNull(),
  contentKey: text('content_key').notNull(),
  draft: text('draft', { mode: 'json' }).$type<ShareDraft>().notNull(),
  hasFiles: integer('has_files', { mode: 'boolean' }).notNull(),
  isFromLaunch: integer('is_from_launch', { mode: 'boolean' }).notNull(),
  isEdited: integer('is_edited', { mode: 'boolean' }).notNull(),
  savedTaskId: text('saved_task_id'),
});

/** Returns the shares that are neither saved nor discarded, oldest first. */
export function findPendingShares(session: Session): Promise<PendingShare[]> {
  const { id, contentKey, draft, hasFiles, isFromLaunch, isEdited } = sharedItems;
  return session
    .select({ id, contentKey, draft, hasFiles, isFromLaunch, isEdited })
    .from(sharedItems)
    .where(isNull(sharedItems.savedTaskId))
    .orderBy(sharedItems.sequence);
}

export async function upsertPendingShare(session: Session, share: PendingShare): Promise<void> {
  await session
    .insert(sharedItems)
    .values(share)
    .onConflictDoUpdate({ target: sharedItems.id, set: share });
}

export async function deleteShare(session: Session, shareId: string): Promise<void> {
  await session.delete(sharedItems).where(eq(sharedItems.id, shareId));
}

/**
 * Takes `share` off the queue, in the transaction that inserts its task. Android replays a launch
 * share after process death, so that one is remembered for as long as its task exists.
 */
export async function markShareSaved(session: Session, share: PendingShare): Promise<void> {
  await deleteShare(session, share.id);
  if (!share.isFromLaunch) return;
  await session.delete(sharedItems).where(isNotNull(sharedItems.savedTaskId));
  await session.insert(sharedItems).values({ ...share, savedTaskId: share.id });
}

async function findTaskIdWithLink(
  session: Session,
  url: string,
  excludedTaskId: string,
): Promise<string | undefined> {
  const candidates = await session
    .select({
      id: tasks.id,
      text: sql<string>`concat_ws(char(10), ${tasks.title}, ${tasks.description}, ${tasks.notes})`,
    })
    .from(taskSearch)
    .innerJoin(tasks, eq(tasks.id, taskSearch.taskId))
    .where(
      and(
        sql`instr(${taskSearch.text}, ${foldText(getSiteHost(url))}) > 0`,
        ne(tasks.id, excludedTaskId),
      ),
    )
    .orderBy(eq(tasks.status, 'done'), desc(tasks.createdAt));
  return candidates.find((candidate) =>
    findLinks(candidate.text).some((link) => isSameLink(link.url, url)),
  )?.id;
}

/** Returns the task that was saved from the same share, or else one that holds `url`. */
export async function findDuplicateTask(
  session: Session,
  share: Pick<PendingShare, 'id' | 'contentKey'>,
  url: string | undefined,
): Promise<DuplicateTask | null> {
  const [savedRow] = await session
    .select({ taskId: sharedItems.savedTaskId })
    .from(sharedItems)
    .where(
      and(eq(sharedItems.contentKey, share.contentKey), ne(sharedItems.savedTaskId, share.id)),
    );
  const taskId = savedRow?.taskId ?? (url && (await findTaskIdWithLink(session, url, share.id)));
  const task = taskId ? await findTask(session, taskId) : null;
  return task && { task, reason: savedRow ? 'sameShare' : 'sameLink' };
}
