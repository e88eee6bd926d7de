import Constants from 'expo-constants';
import { getCalendars, getLocales } from 'expo-localization';
import { Linking, Platform } from 'react-native';

import type { Device } from '../device';

export function createExpoDevice(): Device {
  return {
    appVersion: Constants.expoConfig?.version ?? 'unknown',
    osName: Platform.OS === 'ios' ? 'ios' : 'android',
    // On Android, `Platform.Version` is the API level.
    osVersion: Platform.OS === 'android' ? Platform.constants.Release : String(Platform.Version),
    getLocale: () => getLocales()[0].languageTag,
    uses24HourClock: () => getCalendars()[0].uses24hourClock ?? false,
    getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
    openUrl: (url) => Linking.openURL(url),
    openSystemSettings: () => Linking.openSettings(),
  };
}
