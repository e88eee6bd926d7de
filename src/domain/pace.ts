import { DAY_MS } from '@/constants/time';

import type { Task } from './task';
import { formatCount } from './text';

const WEEK_MS = 7 * DAY_MS;
export const PACE_HISTORY_MS = 4 * WEEK_MS;
const MIN_COMPLETION_COUNT = 5;
/** Due work within this share of the usual pace counts as a usual week. */
const USUAL_PACE_TOLERANCE = 0.2;

export interface CompletionHistory {
  /** Completions in the last `PACE_HISTORY_MS`. */
  recentCount: number;
  /** The first completion ever. */
  firstCompletedAt: string | null;
}

export interface Pace {
  weeklyCompletionCount: number;
  /** Open tasks that are overdue or due within a week. */
  dueCount: number;
}

/** Returns null until there are five completions and a week of history. */
export function getPace(
  { recentCount, firstCompletedAt }: CompletionHistory,
  openTasks: readonly Pick<Task, 'dueAt'>[],
  now: Date,
): Pace | null {
  const historyMs = firstCompletedAt === null ? 0 : now.getTime() - Date.parse(firstCompletedAt);
  if (recentCount < MIN_COMPLETION_COUNT || historyMs < WEEK_MS) return null;

  const weekCount = Math.min(historyMs, PACE_HISTORY_MS) / WEEK_MS;
  const weekEnd = new Date(now.getTime() + WEEK_MS).toISOString();
  return {
    weeklyCompletionCount: Math.round(recentCount / weekCount),
    dueCount: openTasks.filter(({ dueAt }) => dueAt !== null && dueAt <= weekEnd).length,
  };
}

export function describePace(pace: Pace | null): string {
  if (!pace) return 'After a week of finishing tasks, you’ll see your usual pace here.';

  const { weeklyCompletionCount, dueCount } = pace;
  const usual = `You usually finish ${formatCount(weeklyCompletionCount, 'task')} a week.`;
  if (dueCount === 0) return `${usual} Nothing is due in the next 7 days.`;

  const due = `${formatCount(dueCount, 'is', 'are')} overdue or due in the next 7 days`;
  const excessCount = dueCount - weeklyCompletionCount;
  if (Math.abs(excessCount) <= weeklyCompletionCount * USUAL_PACE_TOLERANCE) {
    return `${usual} ${due}, about your usual pace.`;
  }
  return excessCount > 0
    ? `${usual} ${due}, ${excessCount.toLocaleString()} more than that.`
    : `${usual} ${due}, so you have room.`;
}
