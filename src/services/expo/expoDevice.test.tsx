import { getCalendars } from 'expo-localization';
import { Platform } from 'react-native';

import { createExpoDevice } from './expoDevice';

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-GB' }],
  getCalendars: jest.fn(),
}));

it('reports the app version, the platform and the locale', () => {
  const device = createExpoDevice();
  expect(device).toMatchObject({ appVersion: '1.2.3', osName: Platform.OS });
  expect(device.getLocale()).toBe('en-GB');
});

it('follows a change of the time zone and the clock setting', () => {
  const device = createExpoDevice();
  for (const [timeZone, uses24hourClock] of [
    ['America/Toronto', false],
    ['Europe/Berlin', true],
  ]) {
    (getCalendars as jest.Mock).mockReturnValue([{ timeZone, uses24hourClock }]);
    expect([device.getTimeZone(), device.uses24HourClock()]).toEqual([timeZone, uses24hourClock]);
  }
});
