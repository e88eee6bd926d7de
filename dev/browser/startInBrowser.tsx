import '@expo/metro-runtime';

import { NavigationContainerRefContext } from '@react-navigation/native';
import { registerRootComponent } from 'expo';
import { use, useEffect, type ReactNode } from 'react';

import { App } from '@/App';
import { useAppStore } from '@/hooks/useStore';

import { loadBoard } from '../loadBoard';
import { DevMenu } from '../menu/DevMenu';
import { StandInSections } from '../menu/StandInSections';
import { createBrowserServices } from './browserServices';
import type { DevControls, LaunchOptions, RunningAppControls } from './devControls';
import {
  emulateFontScale,
  emulateNativeApis,
  pressBack,
  setScreenReaderEnabled,
} from './emulateNativeApis';
import { emulateTouch } from './emulateTouch';

emulateNativeApis();
emulateTouch();

// One object, so that a test can replace a service through `window.lanewiseDev` before `launch`.
const services = Object.assign(createBrowserServices(), {
  launch,
  pressBack,
  setScreenReaderEnabled,
});
window.lanewiseDev = services as DevControls;

function RunningAppBridge(): null {
  const store = useAppStore();
  const navigation = use(NavigationContainerRefContext) as RunningAppControls['navigation'];
  useEffect(() => {
    const controls: RunningAppControls = {
      store,
      navigation,
      loadBoard: (board) => store.dispatch(loadBoard(board)),
    };
    Object.assign(window.lanewiseDev, controls);
  }, [store, navigation]);
  return null;
}

function renderApp(menu?: ReactNode): void {
  registerRootComponent(() => (
    <App services={services}>
      <RunningAppBridge />
      {menu}
    </App>
  ));
}

function launch({ apiBaseUrl, fontScale }: LaunchOptions): void {
  services.config.apiBaseUrl = apiBaseUrl;
  if (fontScale !== 1) emulateFontScale(fontScale);
  renderApp();
}

if (!new URLSearchParams(location.search).has('harness')) {
  renderApp(
    <DevMenu billing={services.billing} scheduler={services.scheduler}>
      {(closeMenu) => <StandInSections services={services} closeMenu={closeMenu} />}
    </DevMenu>,
  );
}
