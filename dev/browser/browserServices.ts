import { openExpoSqlDriver } from '@/services/expo/expoSqlDriver';
import type { SecureStorage } from '@/services/secureStorage';
import type { Services } from '@/services/services';

import { createFakeDevice, type FakeDevice } from '../../test/fakeDevice';
import { createFakeNetwork, type FakeNetwork } from '../../test/fakeNetwork';
import { createFakeScheduler, type FakeScheduler } from '../../test/fakeScheduler';
import { createFakeShareReceiver, type FakeShareReceiver } from '../../test/fakeShareReceiver';
import { createDevConfig } from '../devConfig';
import { createFakeBilling, type FakeBilling } from '../fakeBilling';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { createBrowserFileExchange } from './browserFileExchange';
import { createBrowserRecorder, type BrowserRecorder } from './browserRecorder';

const SCHEDULER_STORAGE_KEY = 'scheduler';

export interface BrowserServices extends Services {
  scheduler: FakeScheduler;
  shareReceiver: FakeShareReceiver;
  recorder: BrowserRecorder;
  device: FakeDevice;
  billing: FakeBilling;
  network: FakeNetwork;
}

/** Keeps the pending notifications and the permission across a reload, as the OS would. */
function createPersistentScheduler(): FakeScheduler {
  const scheduler = createFakeScheduler(
    JSON.parse(localStorage.getItem(SCHEDULER_STORAGE_KEY) ?? '{}'),
  );
  window.addEventListener('pagehide', () => {
    localStorage.setItem(SCHEDULER_STORAGE_KEY, JSON.stringify(scheduler.getSnapshot()));
  });
  return scheduler;
}

function createLocalSecureStorage(): SecureStorage {
  return {
    getItem: async (key) => localStorage.getItem(`secure.${key}`),
    setItem: async (key, value) => localStorage.setItem(`secure.${key}`, value),
    deleteItem: async (key) => localStorage.removeItem(`secure.${key}`),
  };
}

function createBrowserDevice(): FakeDevice {
  const device = createFakeDevice();
  const { locale, hour12 } = new Intl.DateTimeFormat([], { hour: 'numeric' }).resolvedOptions();
  device.updateSettings({ locale, uses24HourClock: !hour12 });
  return device;
}

/** Real SQLite, and a stand-in for everything else that a browser lacks. */
export function createBrowserServices(): BrowserServices {
  const secureStorage = createLocalSecureStorage();
  return {
    openDatabase: openExpoSqlDriver,
    scheduler: createPersistentScheduler(),
    shareReceiver: createFakeShareReceiver(),
    recorder: createBrowserRecorder(),
    files: createBrowserFileExchange(),
    device: createBrowserDevice(),
    DateTimePicker: BrowserDateTimePicker,
    billing: createFakeBilling(secureStorage),
    network: createFakeNetwork(),
    secureStorage,
    config: createDevConfig(location.hostname),
  };
}
