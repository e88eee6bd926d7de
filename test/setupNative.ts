import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

import { resetAppStateMock } from './appState';

jest.mock('react-native-gesture-handler/lib/module/handlers/gestures/installUIRuntimeBindings');
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

setUpTests();

// The preset ends native animations on a timer, after which the tab navigator sets state outside `act`.
jest.mocked(NativeModules.NativeAnimatedModule.startAnimatingNode).mockImplementation(() => {});

// @gorhom/bottom-sheet logs these on every mount under Jest, which has no native views.
const BOTTOM_SHEET_WARNINGS = /Dependencies should only be used on the web|scrollable node handle/;
const logWarning = console.warn;
console.warn = (...messages) => {
  if (!BOTTOM_SHEET_WARNINGS.test(String(messages[0]))) logWarning(...messages);
};
configure({ asyncUtilTimeout: 10_000 });
beforeEach(resetAppStateMock);
