import Constants from 'expo-constants';
import { getCalendars, getLocales } from 'expo-localization';
import { Linking, Platform } from 'react-native';

import { DAY_MS } from '@/constants/time';

import type { Device } from '../device';

/**
 * Hermes caches the UTC offset for `Date`'s local methods, and React Native never resets it. Hermes
 * notices a new zone only when it looks up an instant that is not cached, so this looks one up.
 */
function refreshLocalTimeOffset(): void {
  new Date(Date.now() + 2_000 * DAY_MS).getTimezoneOffset();
}

export function createExpoDevice(): Device {
  let lastTimeZone: string | null = null;

  function getTimeZone(): string {
    const timeZone = getCalendars()[0].timeZone ?? 'UTC';
    if (lastTimeZone !== null && timeZone !== lastTimeZone) refreshLocalTimeOffset();
    lastTimeZone = timeZone;
    return timeZone;
  }

  return {
    appVersion: Constants.expoConfig?.version ?? 'unknown',
    osName: Platform.OS === 'ios' ? 'ios' : 'android',
    // On Android, `Platform.Version` is the API level.
    osVersion: Platform.OS === 'android' ? Platform.constants.Release : String(Platform.Version),
    getLocale: () => getLocales()[0].languageTag,
    uses24HourClock: () => getCalendars()[0].uses24hourClock ?? false,
    getTimeZone,
    openUrl: (url) => Linking.openURL(url),
    openSystemSettings: () => Linking.openSettings(),
  };
}
