import { addDays, getISODay, lightFormat, parseISO, startOfDay } from 'date-fns';

import { DAY_MS } from '@/constants/time';

import type { Category } from './category';
import { PRIORITIES, type Priority, TASK_STATUSES, type TaskStatus } from './task';

export const RANGE_OPTIONS = [7, 30, 90] as const;
export const MAX_RANGE_DAYS = 90;
const DAYS_PER_WEEK = 7;

export type RangeDays = (typeof RANGE_OPTIONS)[number];

/** Timestamps have the `Date.toISOString()` format, so string order is time order. */
export interface Completion {
  createdAt: string;
  completedAt: string;
  dueAt: string | null;
}

export interface AnalyticsData {
  /** Includes every completion since `getHistoryStart`. */
  completions: Completion[];
  taskCounts: { status: TaskStatus; priority: Priority; count: number }[];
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

/** Steps by calendar days, which last 23 to 25 hours around a DST transition. */
function getDayStart(now: Date, dayOffset: number): Date {
  return startOfDay(addDays(startOfDay(now), dayOffset));
}

/** Returns the start of the earliest day that a report of any range reads. */
export function getHistoryStart(now: Date): Date {
  return getDayStart(now, 1 - 2 * MAX_RANGE_DAYS);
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

/** Returns the mean of `completedAt - createdAt` in days, to one decimal place. */
export function getCycleTimeDays(completions: readonly Completion[]): number | null {
  if (completions.length === 0) return null;
  // A clock that was set back can put `completedAt` before `createdAt`.
  const totalMs = completions.reduce(
    (sum, { createdAt, completedAt }) =>
      sum + Math.max(0, Date.parse(completedAt) - Date.parse(createdAt)),
    0,
  );
  return Math.round((10 * totalMs) / (completions.length * DAY_MS)) / 10;
}

/** Returns the share of the completions with a `dueAt` that met it. */
export function getOnTimePercent(completions: readonly Completion[]): number | null {
  const datedCount = completions.filter(({ dueAt }) => dueAt !== null).length;
  const onTimeCount = completions.filter(
    ({ completedAt, dueAt }) => dueAt !== null && completedAt <= dueAt,
  ).length;
  return datedCount === 0 ? null : Math.round((100 * onTimeCount) / datedCount);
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
  const completedAtValues = data.completions.map(({ completedAt }) => completedAt);
  const days = getCompletionTrend(completedAtValues, 2 * MAX_RANGE_DAYS, now);
  const trend = days.slice(-rangeDays);

  const rangeStart = getDayStart(now, 1 - rangeDays).toISOString();
  const rangeEnd = getDayStart(now, 1).toISOString();
  const completions = data.completions.filter(
    ({ completedAt }) => completedAt >= rangeStart && completedAt < rangeEnd,
  );
  const openTaskCounts = data.taskCounts.filter(({ status }) => status !== 'done');

  return {
    rangeDays,
    history: days.slice(-MAX_RANGE_DAYS),
    trend,
    completedCount: completions.length,
    completedChange: completions.length - sumCounts(days.slice(-2 * rangeDays, -rangeDays)),
    cycleTimeDays: getCycleTimeDays(completions),
    onTimePercent: getOnTimePercent(completions),
    weekdayCounts: getWeekdayCounts(trend),
    statusCounts: TASK_STATUSES.map((status) => ({
      status,
      count: sumCounts(data.taskCounts.filter((row) => row.status === status)),
    })),
    priorityCounts: PRIORITIES.map((priority) => ({
      priority,
      count: sumCounts(openTaskCounts.filter((row) => row.priority === priority)),
    })),
    categoryCounts: getCategoryCounts(data),
  };
}

/** Returns the shortest range that holds a completion. */
export function findActiveRange(history: readonly DayCount[]): RangeDays | undefined {
  return RANGE_OPTIONS.find((rangeDays) => sumCounts(history.slice(-rangeDays)) > 0);
}
