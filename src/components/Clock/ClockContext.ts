import { createContext, use } from 'react';

import type { DateFormatter } from '@/domain/dateFormat';

export const NowContext = createContext<Date | null>(null);
export const DateFormatterContext = createContext<DateFormatter | null>(null);

/** Returns the time, and re-renders the caller every minute and on return to the foreground. */
export function useNow(): Date {
  const now = use(NowContext);
  if (!now) throw new Error('useNow requires a NowContext provider');
  return now;
}

/** Returns a formatter for the device's current locale, time zone and clock setting. */
export function useDateFormatter(): DateFormatter {
  const dateFormatter = use(DateFormatterContext);
  if (!dateFormatter) throw new Error('useDateFormatter requires a DateFormatterContext provider');
  return dateFormatter;
}
