import {
  type NavigationContainerRef,
  NavigationContainerRefContext,
} from '@react-navigation/native';
import { act, render, waitFor } from '@testing-library/react-native';
import { use, useEffect } from 'react';
import { Platform } from 'react-native';

import { App } from '@/App';
import { useAppStore } from '@/hooks/useStore';
import type { RootStackParamList } from '@/navigation/routes';
import type { AppStore } from '@/store/store';

import { createTestServices, type TestServices } from './createTestServices';
import { createTestStore, inspectStore, type TestOptions, type TestStore } from './createTestStore';
import { createFakeDevice } from './fakeDevice';
import { waitForNextFrame } from './frames';

type Navigation = NavigationContainerRef<RootStackParamList>;

interface AppHandles {
  store: AppStore;
  navigation: Navigation;
}

export interface RenderedApp extends TestStore {
  navigation: Navigation;
  navigate: (...args: Parameters<Navigation['navigate']>) => Promise<void>;
  /** Unmounts the app and launches it again on the same database and fakes. */
  restart(): Promise<RenderedApp>;
}

function HandleProbe({ onReady }: { onReady: (handles: AppHandles) => void }) {
  const store = useAppStore();
  const navigation = use(NavigationContainerRefContext) as Navigation;
  useEffect(() => {
    onReady({ store, navigation });
  }, [onReady, store, navigation]);
  return null;
}

/** Returns fakes for the platform of the running Jest preset. */
export function createPlatformServices(overrides: Partial<TestServices> = {}): TestServices {
  const device = createFakeDevice(Platform.OS === 'android' ? 'android' : 'ios');
  return createTestServices({ device, ...overrides });
}

/** Renders the whole app on real SQLite and resolves once it has launched. */
export async function renderApp({
  services = createPlatformServices(),
  ...data
}: TestOptions = {}): Promise<RenderedApp> {
  if (Object.keys(data).length > 0) await createTestStore({ services, ...data });

  let handles: AppHandles | undefined;
  const { unmount } = await render(
    <App services={services}>
      <HandleProbe onReady={(readyHandles) => (handles = readyHandles)} />
    </App>,
  );
  await waitFor(() => expect(handles).toBeDefined());

  const { store, navigation } = handles!;
  const testStore = inspectStore(store, services);
  const waitForIdle = async () => {
    await act(testStore.waitForIdle);
    // A sheet mounts one frame after the render that opens it.
    await act(waitForNextFrame);
  };
  await waitForIdle();

  return {
    ...testStore,
    navigation,
    waitForIdle,
    navigate: async (...args) => {
      await act(async () => navigation.navigate(...args));
      await waitForIdle();
    },
    restart: async () => {
      await unmount();
      return renderApp({ services });
    },
  };
}
