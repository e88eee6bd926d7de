import { count, gt, isNotNull, min } from 'drizzle-orm';

import { type CompletionHistory, PACE_HISTORY_MS } from '@/domain/pace';

import type { Session } from '../database';
import { tasks } from '../schema';

export async function findCompletionHistory(
  session: Session,
  now: Date,
): Promise<CompletionHistory> {
  const historyStart = new Date(now.getTime() - PACE_HISTORY_MS).toISOString();
  const [recent] = await session
    .select({ count: count() })
    .from(tasks)
    .where(gt(tasks.completedAt, historyStart));
  const [first] = await session
    .select({ completedAt: min(tasks.completedAt) })
    .from(tasks)
    .where(isNotNull(tasks.completedAt));
  return { recentCount: recent?.count ?? 0, firstCompletedAt: first?.completedAt ?? null };
}
