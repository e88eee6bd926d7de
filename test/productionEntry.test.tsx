import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { ShareIntentModule } from 'expo-share-intent';
import { Platform } from 'react-native';

import '../index';

// Only the modules that need native code are replaced. The adapters and the app are the real ones.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-file-system', () => jest.requireActual('./mockExpoFileSystem'));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-audio', () => ({ RecordingPresets: { HIGH_QUALITY: {} } }));
jest.mock('expo-secure-store', () => ({ getItemAsync: async () => null }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-US' }],
  getCalendars: () => [{ timeZone: 'UTC', uses24hourClock: false }],
}));
jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: true }),
  addNetworkStateListener: () => ({ remove() {} }),
}));
jest.mock('expo-iap', () => ({
  initConnection: async () => true,
  getAvailablePurchases: async () => [],
  purchaseUpdatedListener: () => ({ remove() {} }),
}));
jest.mock('expo-share-intent', () => ({
  getScheme: () => 'lanewise',
  getShareExtensionKey: () => 'lanewiseShareKey',
  ShareIntentModule: {
    addListener: jest.fn(),
    getShareIntent() {},
    hasShareIntent: () => false,
    clearShareIntent() {},
  },
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2 },
  setNotificationHandler() {},
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
  getLastNotificationResponse: () => null,
  getPermissionsAsync: async () => ({ status: 'undetermined', canAskAgain: true }),
  getExactAlarmPermissionsAsync: async () => ({ granted: true }),
  getNotificationChannelAsync: async () => null,
  getAllScheduledNotificationsAsync: async () => [],
}));
jest.mock('expo-sqlite', () => ({
  async openDatabaseAsync() {
    const driver = jest.requireActual('./nodeSqlDriver').openNodeSqlDriver();
    return {
      execAsync: driver.exec,
      runAsync: driver.run,
      closeAsync: driver.close,
      prepareAsync: async (sql: string) => ({
        executeForRawResultAsync: async (params: unknown[]) => ({
          getAllAsync: () => driver.all(sql, params),
        }),
        finalizeAsync() {},
      }),
    };
  },
}));

const [Root] = jest.mocked(registerRootComponent).mock.lastCall!;
const [, emitShareEvent] = (ShareIntentModule!.addListener as jest.Mock).mock.calls.find(
  ([eventName]) => eventName === 'onChange',
);

it('starts on an empty board, with no dev menu', async () => {
  await render(<Root />);

  expect(await screen.findByText('No tasks yet — tap + to add one.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Dev menu')).toBeNull();
});

it('opens a share that arrives before the database is open', async () => {
  const payload = { text: 'Buy milk' };
  emitShareEvent({ value: Platform.OS === 'ios' ? JSON.stringify(payload) : payload });
  await render(<Root />);

  expect(await screen.findByDisplayValue('Buy milk')).toBeOnTheScreen();
});
