import { count, sql } from 'drizzle-orm';

import { type AnalyticsData, type Completion, getHistoryStart } from '@/domain/analytics';

import type { Session } from '../database';
import { tasks } from '../schema';
import { countLabelUses } from './labelEditing';
import { findLabels } from './labels';

/** Reads only the index `tasks_by_completed_at`, and crosses the driver as one JSON cell. */
async function findCompletions(session: Session, since: Date): Promise<Completion[]> {
  const [row] = await session.values<[string]>(sql`
    SELECT json_group_array(
      json_object('createdAt', created_at, 'completedAt', completed_at, 'dueAt', due_at))
    FROM tasks WHERE completed_at >= ${since.toISOString()}`);
  return JSON.parse(row?.[0] ?? '[]');
}

/** Returns what the reports of every range need on the local day of `now`. */
export async function findAnalyticsData(session: Session, now: Date): Promise<AnalyticsData> {
  return {
    completions: await findCompletions(session, getHistoryStart(now)),
    taskCounts: await session
      .select({ status: tasks.status, priority: tasks.priority, count: count() })
      .from(tasks)
      .groupBy(tasks.status, tasks.priority),
    categories: (await findLabels(session)).categories,
    countsByCategoryId: await countLabelUses(session, 'category'),
  };
}
