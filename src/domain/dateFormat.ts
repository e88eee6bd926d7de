import { DAY_MS } from '@/constants/time';

export interface DateFormatOptions {
  locale: string;
  timeZone: string;
  uses24HourClock: boolean;
}

/** An ISO timestamp or a `Date`. */
type Instant = string | Date;

export interface DateFormatter {
  /** "5:00 PM" */
  formatTime(instant: Instant): string;
  /** "Wed" */
  formatWeekday(instant: Instant): string;
  /** "W" */
  formatNarrowWeekday(instant: Instant): string;
  /** "Jan 13" */
  formatMonthDay(instant: Instant): string;
  /** "Monday, January 11" */
  formatLongDate(instant: Instant): string;
  /** "Wed, Jan 13", with the year when it is not that of `now`. */
  formatDate(instant: Instant, now: Date): string;
  /** "Wed, Jan 13, 4:00 PM" */
  formatDateTime(instant: Instant, now: Date): string;
  /** "Yesterday", "Today", "Tomorrow" or as `formatDate`. */
  formatRelativeDate(instant: Instant, now: Date): string;
  /** "Today, 6:00 PM" or "Wed, Jan 13, 4:00 PM" */
  formatRelativeDateTime(instant: Instant, now: Date): string;
  /** For cards: "Today, 6:00 PM" within a day of `now`, otherwise "Wed, Jan 13". */
  formatDueDate(instant: Instant, now: Date): string;
  /** Calendar days from `now` to `instant`: -1 for yesterday, 0 for today. */
  getDayOffset(instant: Instant, now: Date): number;
}

const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** Returns local noon of a `YYYY-MM-DD` date, which no DST transition moves to another day. */
export function parseLocalDay(date: string): Date {
  return new Date(`${date}T12:00:00`);
}

type FormatFunction = (instant: Instant) => string;

export function createDateFormatter(options: DateFormatOptions): DateFormatter {
  const createFormat = (fields: Intl.DateTimeFormatOptions, locale?: string): FormatFunction => {
    // Constructing an Intl.DateTimeFormat is slow, so each is built on first use.
    let format: Intl.DateTimeFormat | undefined;
    return (instant) => {
      format ??= new Intl.DateTimeFormat(locale ?? options.locale, {
        ...fields,
        timeZone: options.timeZone,
      });
      return format.format(new Date(instant));
    };
  };

  const formatTime = createFormat({
    hour: 'numeric',
    minute: '2-digit',
    hourCycle: options.uses24HourClock ? 'h23' : 'h12',
  });
  const dayFields = { weekday: 'short', month: 'short', day: 'numeric' } as const;
  const formatDay = createFormat(dayFields);
  const formatDayWithYear = createFormat({ ...dayFields, year: 'numeric' });
  const formatNumericDate = createFormat(
    { year: 'numeric', month: 'numeric', day: 'numeric' },
    'en-US',
  );

  /** Returns midnight UTC of the calendar day that `instant` has in `options.timeZone`. */
  const getCalendarDay = (instant: Instant): Date => {
    const [month = 1, day = 1, year = 0] = formatNumericDate(instant).split('/').map(Number);
    return new Date(Date.UTC(year, month - 1, day));
  };
  const getDayOffset = (instant: Instant, now: Date): number =>
    (getCalendarDay(instant).getTime() - getCalendarDay(now).getTime()) / DAY_MS;
  const getRelativeDayName = (instant: Instant, now: Date): string | undefined =>
    RELATIVE_DAY_NAMES[getDayOffset(instant, now)];
  const formatDate = (instant: Instant, now: Date): string =>
    getCalendarDay(instant).getUTCFullYear() === getCalendarDay(now).getUTCFullYear()
      ? formatDay(instant)
      : formatDayWithYear(instant);
  const formatRelativeDate = (instant: Instant, now: Date): string =>
    getRelativeDayName(instant, now) ?? formatDate(instant, now);

  return {
    formatTime,
    formatWeekday: createFormat({ weekday: 'short' }),
    formatNarrowWeekday: createFormat({ weekday: 'narrow' }),
    formatMonthDay: createFormat({ month: 'short', day: 'numeric' }),
    formatLongDate: createFormat({ weekday: 'long', month: 'long', day: 'numeric' }),
    formatDate,
    formatDateTime: (instant, now) => `${formatDate(instant, now)}, ${formatTime(instant)}`,
    formatRelativeDate,
    formatRelativeDateTime: (instant, now) =>
      `${formatRelativeDate(instant, now)}, ${formatTime(instant)}`,
    formatDueDate: (instant, now) => {
      const dayName = getRelativeDayName(instant, now);
      return dayName ? `${dayName}, ${formatTime(instant)}` : formatDate(instant, now);
    },
    getDayOffset,
  };
}
