import { useEffect, useMemo, useState } from 'react';

import { MINUTE_MS } from '@/constants/time';
import {
  createDateFormatter,
  type DateFormatOptions,
  type DateFormatter,
} from '@/domain/dateFormat';
import { getDateFormatOptions } from '@/services/dateFormatOptions';
import type { Device } from '@/services/device';

import { useForegroundEffect } from './useForegroundEffect';

function readClock(device: Device): DateFormatOptions & { now: Date } {
  return { ...getDateFormatOptions(device), now: new Date() };
}

/** Rereads the time and the device's date settings on each full minute and on foreground. */
export function useClock(device: Device): { now: Date; dateFormatter: DateFormatter } {
  const [{ now, locale, timeZone, uses24HourClock }, setClock] = useState(() => readClock(device));

  useForegroundEffect(() => setClock(readClock(device)));
  useEffect(() => {
    const delayMs = MINUTE_MS - (now.getTime() % MINUTE_MS);
    const timer = setTimeout(() => setClock(readClock(device)), delayMs);
    return () => clearTimeout(timer);
  }, [device, now]);

  const dateFormatter = useMemo(
    () => createDateFormatter({ locale, timeZone, uses24HourClock }),
    [locale, timeZone, uses24HourClock],
  );
  return { now, dateFormatter };
}
