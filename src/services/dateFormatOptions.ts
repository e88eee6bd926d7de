import type { DateFormatOptions } from '@/domain/dateFormat';

import type { Device } from './device';

export function getDateFormatOptions(device: Device): DateFormatOptions {
  return {
    locale: device.getLocale(),
    timeZone: device.getTimeZone(),
    uses24HourClock: device.uses24HourClock(),
  };
}
