import type { Services } from '@/services/services';

import { createFakeBilling, type FakeBilling } from '../dev/fakeBilling';
import { createFakeDateTimePicker, type FakeDateTimePicker } from './fakeDateTimePicker';
import { createFakeDevice, type FakeDevice } from './fakeDevice';
import { createFakeFileExchange, type FakeFileExchange } from './fakeFileExchange';
import { createFakeNetwork, type FakeNetwork } from './fakeNetwork';
import { createFakeRecorder, type FakeRecorder } from './fakeRecorder';
import { createFakeScheduler, type FakeScheduler } from './fakeScheduler';
import { createFakeSecureStorage, type FakeSecureStorage } from './fakeSecureStorage';
import { createFakeShareReceiver, type FakeShareReceiver } from './fakeShareReceiver';
import { openNodeSqlDriver } from './nodeSqlDriver';

export interface TestServices extends Services {
  scheduler: FakeScheduler;
  shareReceiver: FakeShareReceiver;
  recorder: FakeRecorder;
  files: FakeFileExchange;
  device: FakeDevice;
  DateTimePicker: FakeDateTimePicker;
  billing: FakeBilling;
  network: FakeNetwork;
  secureStorage: FakeSecureStorage;
}

/**
 * Returns a fake of every service: online, with every permission granted and no server configured.
 * The scheduler has the limits of `device.osName`. Every `openDatabase` call returns the same
 * in-memory database, which `close` leaves open, so rendering the app again acts as a restart.
 */
export function createTestServices(overrides: Partial<TestServices> = {}): TestServices {
  const device = overrides.device ?? createFakeDevice();
  const secureStorage = overrides.secureStorage ?? createFakeSecureStorage();
  const driver = openNodeSqlDriver();

  return {
    openDatabase: async () => ({ ...driver, close: async () => {} }),
    scheduler: createFakeScheduler({ platform: device.osName }),
    shareReceiver: createFakeShareReceiver(),
    recorder: createFakeRecorder(),
    files: createFakeFileExchange(),
    device,
    DateTimePicker: createFakeDateTimePicker(),
    billing: createFakeBilling(secureStorage),
    network: createFakeNetwork(),
    secureStorage,
    config: { apiBaseUrl: null, termsUrl: null, privacyUrl: null },
    ...overrides,
  };
}
