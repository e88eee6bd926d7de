import { insertLabels } from '@/db/repositories/labels';
import { writeTaskChanges } from '@/db/repositories/taskWrites';
import { categories, tags, tasks } from '@/db/schema';
import type { Labels } from '@/domain/labels';
import type { Task } from '@/domain/task';
import type { AppThunk } from '@/store/store';
import { commitAndReload } from '@/store/thunks/board';

/** Replaces every task, tag and category with `data`. Settings stay. */
export const replaceAllData = (data: Partial<Labels> & { tasks: readonly Task[] }): AppThunk =>
  commitAndReload(async (session) => {
    for (const table of [tasks, tags, categories]) await session.delete(table);
    await insertLabels(session, { tags: data.tags ?? [], categories: data.categories ?? [] });
    await writeTaskChanges(
      session,
      data.tasks.map((after) => ({ before: null, after })),
    );
  });
