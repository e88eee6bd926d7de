import { and, count, gte, inArray, lt, type SQL, sql } from 'drizzle-orm';

import {
  type AnalyticsReport,
  buildAnalyticsReport,
  type CompletionTotals,
  getDayStart,
  getHistoryDays,
  type RangeDays,
} from '@/domain/analytics';
import { OPEN_STATUSES } from '@/domain/task';

import type { Session } from '../database';
import { tasks } from '../schema';
import { countLabelUses } from './labelEditing';
import { findLabels } from './labels';

/** A clock that was set back can put `completed_at` before `created_at`. That counts as 0. */
const CYCLE_TIME_MS = sql`
  max(0, round(1000 * (unixepoch(completed_at, 'subsec') - unixepoch(created_at, 'subsec'))))`;

function isCompletedInLastDays(dayCount: number, now: Date): SQL | undefined {
  return and(
    gte(tasks.completedAt, getDayStart(now, 1 - dayCount).toISOString()),
    lt(tasks.completedAt, getDayStart(now, 1).toISOString()),
  );
}

async function findCompletedAtValues(session: Session, condition?: SQL): Promise<string[]> {
  const [row] = await session
    .select({ json: sql<string>`json_group_array(completed_at)` })
    .from(tasks)
    .where(condition);
  return JSON.parse(row?.json ?? '[]');
}

async function sumCompletions(session: Session, condition?: SQL): Promise<CompletionTotals> {
  const [totals] = await session
    .select({
      cycleTimeMs: sql<number>`total(${CYCLE_TIME_MS})`,
      datedCount: count(tasks.dueAt),
      onTimeCount: sql<number>`count(*) FILTER (WHERE completed_at <= due_at)`,
    })
    .from(tasks)
    .where(condition);
  return totals ?? { cycleTimeMs: 0, datedCount: 0, onTimeCount: 0 };
}

async function countTasksBy<Value>(
  session: Session,
  column: typeof tasks.status | typeof tasks.priority,
  condition = sql`TRUE`,
): Promise<Map<Value, number>> {
  return new Map(
    await session.values<[Value, number]>(
      sql`SELECT ${column}, count(*) FROM tasks WHERE ${condition} GROUP BY ${column}`,
    ),
  );
}

/** Reports on the `rangeDays` local days that end with that of `now`. It reads indexes only. */
export async function findAnalyticsReport(
  session: Session,
  rangeDays: RangeDays,
  now: Date,
): Promise<AnalyticsReport> {
  const isInHistory = isCompletedInLastDays(getHistoryDays(rangeDays), now);
  const isOpen = inArray(tasks.status, OPEN_STATUSES);
  return buildAnalyticsReport(
    {
      completedAtValues: await findCompletedAtValues(session, isInHistory),
      totals: await sumCompletions(session, isCompletedInLastDays(rangeDays, now)),
      countsByStatus: await countTasksBy(session, tasks.status),
      openCountsByPriority: await countTasksBy(session, tasks.priority, isOpen),
      categories: (await findLabels(session)).categories,
      countsByCategoryId: await countLabelUses(session, 'category'),
    },
    rangeDays,
    now,
  );
}
