import type { Device } from '@/services/device';

interface DeviceSettings {
  locale: string;
  uses24HourClock: boolean;
  /** Null reports the time zone of the process. */
  timeZone: string | null;
}

export interface FakeDevice extends Device {
  readonly openedUrls: string[];
  getSystemSettingsOpenCount(): number;
  updateSettings(settings: Partial<DeviceSettings>): void;
}

export function createFakeDevice(osName: Device['osName'] = 'ios'): FakeDevice {
  const openedUrls: string[] = [];
  const settings: DeviceSettings = { locale: 'en-US', uses24HourClock: false, timeZone: null };
  let systemSettingsOpenCount = 0;

  return {
    appVersion: '1.0.0',
    osName,
    osVersion: osName === 'ios' ? '26.0' : '16',
    getLocale: () => settings.locale,
    uses24HourClock: () => settings.uses24HourClock,
    getTimeZone: () => settings.timeZone ?? Intl.DateTimeFormat().resolvedOptions().timeZone,
    openUrl: async (url) => void openedUrls.push(url),
    openSystemSettings: async () => void (systemSettingsOpenCount += 1),

    openedUrls,
    getSystemSettingsOpenCount: () => systemSettingsOpenCount,
    updateSettings: (changes) => void Object.assign(settings, changes),
  };
}
