import { type AnalyticsReport, type DayCount } from '@/domain/analytics';
import { type DateFormatter, parseLocalDay } from '@/domain/dateFormat';
import { formatCount } from '@/domain/text';

export function getDayInstant(day: DayCount | undefined): Date {
  return parseLocalDay(day?.date ?? '');
}

/** Returns the index of the last day with the highest count. */
export function getPeakIndex(days: readonly DayCount[]): number {
  const counts = days.map(({ count }) => count);
  return counts.lastIndexOf(Math.max(...counts));
}

/** "Jan 5 – Jan 11" */
export function formatRange(trend: readonly DayCount[], formatter: DateFormatter): string {
  return [trend[0], trend.at(-1)]
    .map((day) => formatter.formatMonthDay(getDayInstant(day)))
    .join(' – ');
}

/** "Today", "Yesterday" or "Wed, Jan 6" */
export function formatTrendDay(
  trend: readonly DayCount[],
  index: number,
  formatter: DateFormatter,
): string {
  return formatter.formatRelativeDate(getDayInstant(trend[index]), getDayInstant(trend.at(-1)));
}

/** "4 more", "2 fewer" or "No change" */
export function formatChange(change: number): string {
  if (change === 0) return 'No change';
  return `${Math.abs(change).toLocaleString()} ${change > 0 ? 'more' : 'fewer'}`;
}

/** "4 more than the previous 7 days" */
export function describeChange({ completedChange, rangeDays }: AnalyticsReport): string {
  const preposition = completedChange === 0 ? 'from' : 'than';
  return `${formatChange(completedChange)} ${preposition} the previous ${rangeDays} days`;
}

/** Returns what a screen reader speaks for the trend chart. */
export function describeTrend(report: AnalyticsReport, formatter: DateFormatter): string {
  const { trend, completedCount, rangeDays } = report;
  const peakIndex = getPeakIndex(trend);
  return [
    'Completed per day.',
    `${formatCount(completedCount, 'task')} in the last ${rangeDays} days.`,
    `${describeChange(report)}.`,
    `Best day: ${formatTrendDay(trend, peakIndex, formatter)}, with ${trend[peakIndex]?.count}.`,
  ].join(' ');
}

/** "High 3, Medium 5, Low 2" */
export function describeCounts(items: readonly { label: string; count: number }[]): string {
  return items.map(({ label, count }) => `${label} ${count.toLocaleString()}`).join(', ');
}
