import { addDays } from 'date-fns/addDays';
import { getISODay } from 'date-fns/getISODay';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';

import { DAY_MS, DAYS_PER_WEEK } from '@/constants/time';

import type { Category } from './category';
import { PRIORITIES, type Priority, TASK_STATUSES, type TaskStatus } from './task';

export const RANGE_OPTIONS = [7, 30, 90] as const;
export const MAX_RANGE_DAYS = 90;

export type RangeDays = (typeof RANGE_OPTIONS)[number];

/** Sums over the tasks that were completed in a range. */
export interface CompletionTotals {
  /** The sum of `completedAt - createdAt`. */
  cycleTimeMs: number;
  datedCount: number;
  /** Those completed at or before their `dueAt`. */
  onTimeCount: number;
}

export interface AnalyticsData {
  /** Covers the last `getHistoryDays` days. */
  completedAtValues: string[];
  totals: CompletionTotals;
  countsByStatus: ReadonlyMap<TaskStatus, number>;
  openCountsByPriority: ReadonlyMap<Priority, number>;
  categories: Category[];
  /** The key null counts the tasks without a category. */
  countsByCategoryId: ReadonlyMap<string | null, number>;
}

export interface DayCount {
  /** A local calendar day, as `YYYY-MM-DD`. */
  date: string;
  count: number;
}

export interface AnalyticsReport {
  rangeDays: RangeDays;
  /** The last `MAX_RANGE_DAYS` days, oldest first. `trend` is its tail. */
  history: DayCount[];
  trend: DayCount[];
  completedCount: number;
  /** `completedCount` minus that of the `rangeDays` days before the range. */
  completedChange: number;
  /** The mean time from creation to completion, to one decimal place. */
  cycleTimeDays: number | null;
  onTimePercent: number | null;
  /** Monday first. Each `date` is the latest day with that weekday. */
  weekdayCounts: DayCount[];
  statusCounts: { status: TaskStatus; count: number }[];
  /** Counts open tasks only. */
  priorityCounts: { priority: Priority; count: number }[];
  /** Largest first, with "Uncategorized" last. Unused categories are omitted. */
  categoryCounts: { id: string | null; name: string; count: number }[];
}

/** Returns the start of the local day `dayOffset` days from `now`. A day lasts 23 to 25 hours. */
export function getDayStart(now: Date, dayOffset: number): Date {
  return startOfDay(addDays(startOfDay(now), dayOffset));
}

/** Returns how many days a report reads: its `history`, and the range before `rangeDays`. */
export function getHistoryDays(rangeDays: RangeDays): number {
  return Math.max(MAX_RANGE_DAYS, 2 * rangeDays);
}

export function sumCounts(items: readonly { count: number }[]): number {
  return items.reduce((sum, { count }) => sum + count, 0);
}

/** Counts `completedAtValues` on each of the last `rangeDays` local days, oldest first. */
export function getCompletionTrend(
  completedAtValues: readonly string[],
  rangeDays: number,
  now: Date,
): DayCount[] {
  const countsByDayStart = new Map<number, number>();
  for (const completedAt of completedAtValues) {
    const dayStartMs = new Date(completedAt).setHours(0, 0, 0, 0);
    countsByDayStart.set(dayStartMs, (countsByDayStart.get(dayStartMs) ?? 0) + 1);
  }
  return Array.from({ length: rangeDays }, (_, index) => {
    const dayStart = getDayStart(now, index + 1 - rangeDays);
    const count = countsByDayStart.get(dayStart.getTime()) ?? 0;
    return { date: lightFormat(dayStart, 'yyyy-MM-dd'), count };
  });
}

function getWeekdayCounts(trend: readonly DayCount[]): DayCount[] {
  const weekdayCounts = Array.from({ length: DAYS_PER_WEEK }, () => ({ date: '', count: 0 }));
  for (const { date, count } of trend) {
    const index = getISODay(parseISO(date)) - 1;
    weekdayCounts[index] = { date, count: count + (weekdayCounts[index]?.count ?? 0) };
  }
  return weekdayCounts;
}

function getCategoryCounts(data: AnalyticsData): AnalyticsReport['categoryCounts'] {
  const getCount = (id: string | null): number => data.countsByCategoryId.get(id) ?? 0;
  return [
    ...data.categories
      .map(({ id, name }) => ({ id, name, count: getCount(id) }))
      .sort((left, right) => right.count - left.count),
    { id: null, name: 'Uncategorized', count: getCount(null) },
  ].filter(({ count }) => count > 0);
}

export function buildAnalyticsReport(
  data: AnalyticsData,
  rangeDays: RangeDays,
  now: Date,
): AnalyticsReport {
  const days = getCompletionTrend(data.completedAtValues, getHistoryDays(rangeDays), now);
  const trend = days.slice(-rangeDays);
  const completedCount = sumCounts(trend);
  const { cycleTimeMs, datedCount, onTimeCount } = data.totals;

  return {
    rangeDays,
    history: days.slice(-MAX_RANGE_DAYS),
    trend,
    completedCount,
    completedChange: completedCount - sumCounts(days.slice(-2 * rangeDays, -rangeDays)),
    cycleTimeDays:
      completedCount > 0 ? Math.round((10 * cycleTimeMs) / (completedCount * DAY_MS)) / 10 : null,
    onTimePercent: datedCount > 0 ? Math.round((100 * onTimeCount) / datedCount) : null,
    weekdayCounts: getWeekdayCounts(trend),
    statusCounts: TASK_STATUSES.map((status) => ({
      status,
      count: data.countsByStatus.get(status) ?? 0,
    })),
    priorityCounts: PRIORITIES.map((priority) => ({
      priority,
      count: data.openCountsByPriority.get(priority) ?? 0,
    })),
    categoryCounts: getCategoryCounts(data),
  };
}

/** Returns the shortest range that holds a completion. */
export function findActiveRange(history: readonly DayCount[]): RangeDays | undefined {
  return RANGE_OPTIONS.find((rangeDays) => sumCounts(history.slice(-rangeDays)) > 0);
}
