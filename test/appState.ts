import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

const listeners = new Set<(appState: AppStateStatus) => void>();

/** Makes the preset's `AppState` mock keep its listeners and start as `active`. */
export function resetAppStateMock(): void {
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((eventName, listener) => {
    if (eventName === 'change') listeners.add(listener);
    return { remove: () => void listeners.delete(listener) };
  });
}

/** Reports an app state change to the mounted listeners. */
export async function setAppState(appState: AppStateStatus): Promise<void> {
  AppState.currentState = appState;
  await act(async () => [...listeners].forEach((listener) => listener(appState)));
}
