import type { DateFormatter } from '@/domain/dateFormat';
import { countDays, type DayRange } from '@/domain/planTimeline';

/** Returns "Jan 12 – Feb 4", or "Jan 12" for a single day. */
export function formatDayRange(range: DayRange, dateFormatter: DateFormatter): string {
  const start = dateFormatter.formatMonthDay(range.start);
  return countDays(range) === 1 ? start : `${start} – ${dateFormatter.formatMonthDay(range.end)}`;
}
